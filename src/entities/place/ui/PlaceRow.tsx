import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PlaceRead } from '@/shared/api';
import { useUnits } from '@/shared/preferences';
import { Card, RowThumbnail, TitleBlock, Touchable } from '@/shared/ui';

import { describePlace } from '../lib/describe-place';
import { getPlaceCover } from '../lib/get-place-cover';
import { RatingSummary } from './RatingSummary';

type PlaceRowProps = {
  place: PlaceRead;
  onPress: () => void;
  /** Shown beside the rating. */
  badge?: ReactNode;
  /** A separate control at the end of the row. */
  trailing?: ReactNode;
};

export function PlaceRow({ place, onPress, badge, trailing }: PlaceRowProps): ReactNode {
  const units = useUnits();
  return (
    <Card className="flex-row items-center pr-2.5">
      <Touchable onPress={() => onPress()} className="flex-1 flex-row items-center gap-3 p-2">
        <RowThumbnail {...getPlaceCover(place, 'thumbnail')} />
        <TitleBlock title={place.name} subtitle={describePlace(place, units)} numberOfLines={3}>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <RatingSummary ratingAvg={place.ratingAvg} ratingCount={place.ratingCount} />
            {badge}
          </View>
        </TitleBlock>
      </Touchable>
      {trailing}
    </Card>
  );
}
