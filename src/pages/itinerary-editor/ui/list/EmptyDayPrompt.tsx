import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shortenPlaceName } from '@/entities/itinerary';
import { Button, Icon, Text, TitleBlock, useHasLargeText } from '@/shared/ui';

import type { EditorActions } from '../../model/editor-actions';
import type { EmptyDayRow } from '../../model/rows';

type EmptyDayPromptProps = { row: EmptyDayRow; actions: EditorActions };

export function EmptyDayPrompt({ row, actions }: EmptyDayPromptProps): ReactNode {
  const { dayId, dayIndex, isRestDay } = row;
  const originName = row.originName && shortenPlaceName(row.originName);
  const basis = useHasLargeText() ? 'basis-full' : 'basis-0';

  if (isRestDay) {
    return (
      <View className="mx-4 flex-row items-center gap-3 rounded-card bg-secondaryContainer p-4">
        <Icon name="campfire" size={26} color="secondary" />
        <Text variant="card" color="secondary" className="flex-1">
          {originName ? `Rest day at ${originName}` : 'Rest day'}
        </Text>
      </View>
    );
  }
  return (
    <View className="mx-4 min-h-[82px] flex-row flex-wrap content-center items-center gap-2 rounded-card border-[1.5px] border-dashed border-outline py-3 pl-4 pr-3.5">
      <View className={`grow flex-row ${basis}`}>
        <TitleBlock
          title={originName ? `Where to from ${originName}?` : 'Where do you start?'}
          subtitle={originName ? 'Add a stop, or drag one here.' : 'Add a town, a camp or a pin.'}
          numberOfLines={2}
        />
      </View>
      <Button
        label="Add stop"
        aria-label={`Add stop to Day ${dayIndex + 1}`}
        icon="plus"
        size="small"
        onPress={() => actions.openSheet({ kind: 'addStop', destination: { dayId, index: 0 } })}
      />
    </View>
  );
}
