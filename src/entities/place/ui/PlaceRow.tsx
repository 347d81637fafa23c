import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PlaceRead } from '@/shared/api';
import { useUnits } from '@/shared/preferences';
import { Card, Text, Thumbnail, Touchable } from '@/shared/ui';

import { buildPhotoUrl } from '../lib/build-photo-url';
import { describePlace } from '../lib/describe-place';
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
    <Card className="flex-row items-center pr-3">
      <Touchable onPress={() => onPress()} className="flex-1 flex-row items-center gap-3 p-2">
        <Thumbnail
          landscape={place.landscape}
          category={place.category}
          photoUrl={place.photoId ? buildPhotoUrl(place.photoId, 'thumbnail') : undefined}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="card" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {describePlace(place, units)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <RatingSummary ratingAvg={place.ratingAvg} ratingCount={place.ratingCount} />
            {badge}
          </View>
        </View>
      </Touchable>
      {trailing}
    </Card>
  );
}
