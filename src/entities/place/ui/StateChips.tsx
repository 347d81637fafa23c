import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { State } from '@/shared/api';
import { toggleItem } from '@/shared/lib';
import { Chip } from '@/shared/ui';

import { STATE_NAMES, STATES } from '../config/labels';

export function StateChips({
  states,
  onChange,
}: {
  states: State[];
  onChange: (states: State[]) => void;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1">
      {STATES.map((state) => (
        <Chip
          key={state}
          label={state}
          accessibilityHint={STATE_NAMES[state]}
          isCompact
          isSelected={states.includes(state)}
          onPress={() => onChange(toggleItem(states, state))}
          className="grow"
        />
      ))}
    </View>
  );
}
