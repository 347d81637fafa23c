import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/lib';
import { Card, Text } from '@/shared/ui';

import { StarRow } from './Stars';

type RatingCardProps = PropsWithChildren<{
  item: { ratingAvg: number; ratingCount: number };
  noun: 'rating' | 'review';
}>;

/** An item's average rating, above the control in `children` with which the viewer rates it. */
export function RatingCard({ item, noun, children }: RatingCardProps): ReactNode {
  const average = item.ratingAvg.toFixed(1);
  return (
    <Card className="px-3.5">
      {item.ratingCount > 0 ? (
        <View className="flex-row flex-wrap items-center gap-x-3 py-3">
          <Text variant="display">{average}</Text>
          <StarRow stars={Number(average)} size={19} />
          <Text variant="label" color="textSecondary" className="grow text-right">
            {formatCount(item.ratingCount, noun)}
          </Text>
        </View>
      ) : (
        <Text color="textSecondary" className="py-3 text-center">{`No ${noun}s yet`}</Text>
      )}
      {children && (
        <View className="items-center gap-0.5 border-t border-border pb-2 pt-3">{children}</View>
      )}
    </Card>
  );
}
