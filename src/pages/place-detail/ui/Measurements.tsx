import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, useHasLargeText, type IconName } from '@/shared/ui';

/** One row of labelled values, or two columns of them with large text. */
export function Measurements({
  items,
}: {
  items: { icon: IconName; label: string; value: string }[];
}): ReactNode {
  const minWidth = useHasLargeText() ? '46%' : undefined;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      {items.map(({ icon, label, value }) => (
        <View key={label} accessible className="gap-0.5" style={{ minWidth }}>
          <View className="flex-row items-center gap-1">
            <Icon name={icon} size={15} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
          <Text weight="semibold">{value}</Text>
        </View>
      ))}
    </View>
  );
}
