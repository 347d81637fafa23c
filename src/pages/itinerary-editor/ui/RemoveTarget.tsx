import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/ui';

import { useDragStore } from '../model/drag-store';

/** Covers its parent while a stop is dragged. */
export function RemoveTarget(): ReactNode {
  const { drop, isOverRemoveTarget } = useDragStore();
  if (!drop) return null;
  const color = isOverRemoveTarget ? 'error' : 'textSecondary';
  return (
    <View className="absolute inset-0 bg-background px-4 pb-1.5">
      <View
        className={`flex-1 flex-row items-center justify-center gap-2 rounded-button border-[1.5px] border-dashed px-4 ${isOverRemoveTarget ? 'border-error bg-errorContainer' : 'border-outline bg-surfaceVariant'}`}
      >
        <Icon name="trash-can-outline" color={color} />
        <Text weight="semibold" color={color} numberOfLines={1} className="shrink">
          {isOverRemoveTarget ? `Let go to remove ${drop.row.stop.name}` : 'Drag here to remove'}
        </Text>
      </View>
    </View>
  );
}
