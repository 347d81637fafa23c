import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/ui';
import { Rail, StopNumber } from '@/widgets/route-overview';

import { useDragStore } from '../../model/drag-store';

export function DropPlaceholder(): ReactNode {
  const { drop, isOverRemoveTarget } = useDragStore();
  if (!drop || isOverRemoveTarget) return null;
  const hasLeg = drop.row.leg !== null && drop.number > 1;
  return (
    <View aria-hidden className="flex-1 px-4">
      {hasLeg && (
        <View className="h-11 flex-row items-center gap-1.5">
          <View className="ml-[11px] mr-[23px] w-0.5 self-stretch bg-border" />
          <Icon name="car-estate" size={17} color="textSecondary" />
          <View className="h-2 w-[92px] rounded-full bg-border" />
        </View>
      )}
      <View className={`flex-1 flex-row gap-2.5 ${hasLeg ? '' : 'py-1.5'}`}>
        <Rail hasLineAbove={hasLeg} hasLineBelow>
          <StopNumber number={drop.number} isPlaceholder />
        </Rail>
        <View className="flex-1 rounded-card border-[1.5px] border-dashed border-accent bg-accentContainer px-3.5 py-2">
          <Text variant="label" weight="semibold" color="accent">
            Drop here
          </Text>
        </View>
      </View>
    </View>
  );
}
