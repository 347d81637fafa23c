import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/lib';
import { Icon, Text } from '@/shared/ui';

/** Renders nothing when there is no rating. */
export function RatingSummary({
  ratingAvg,
  ratingCount,
}: {
  ratingAvg: number;
  ratingCount: number;
}): ReactNode {
  if (ratingCount === 0) return null;
  const average = ratingAvg.toFixed(1);
  return (
    <View
      accessible
      aria-label={`${average} stars from ${formatCount(ratingCount, 'rating')}`}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={15} />
      <Text variant="label" weight="semibold">
        {average}
      </Text>
      <Text variant="label" color="textSecondary">{`(${ratingCount})`}</Text>
    </View>
  );
}
