import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { State } from '@/shared/api';
import { toggleItem } from '@/shared/lib';
import { Chip } from '@/shared/ui';

import { STATE_NAMES, STATES } from '../config/labels';

// Large text wraps the chips into two equal rows.
const STATE_GROUPS = [STATES.slice(0, 4), STATES.slice(4)];

export function StateChips({
  states,
  onChange,
}: {
  states: State[];
  onChange: (states: State[]) => void;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-[3px] gap-y-2">
      {STATE_GROUPS.map((group, index) => (
        <View key={index} className="grow flex-row gap-[3px]">
          {group.map((state) => (
            <Chip
              key={state}
              label={state}
              accessibilityHint={STATE_NAMES[state]}
              isCompact
              isSelected={states.includes(state)}
              onPress={() => onChange(toggleItem(states, state))}
              className="min-w-9 grow"
            />
          ))}
        </View>
      ))}
    </View>
  );
}
