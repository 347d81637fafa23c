import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS } from '@/entities/place';
import type { PlaceRead } from '@/shared/api';
import { formatCount, joinDetails } from '@/shared/lib';
import { Badge, Icon, Text, Touchable } from '@/shared/ui';

import type { PlaceSummary } from '../model/place-summary';

type PlaceHeadingProps = {
  place: PlaceSummary;
  details: PlaceRead | undefined;
  onShowReviews: () => void;
};

function ReviewsLink({ place, onPress }: { place: PlaceRead; onPress: () => void }): ReactNode {
  const average = place.ratingAvg.toFixed(1);
  const reviewCount = formatCount(place.ratingCount, 'review');
  return (
    <Touchable
      role="link"
      aria-label={`${average} stars from ${reviewCount}`}
      hitSlop={13}
      onPress={onPress}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={15} />
      <Text variant="label" weight="semibold">{`${average} ·`}</Text>
      <Text variant="label" className="underline">
        {reviewCount}
      </Text>
    </Touchable>
  );
}

export function PlaceHeading({ place, details, onShowReviews }: PlaceHeadingProps): ReactNode {
  const town = details?.nearestTown;
  const locality = place.parkName ?? (town && town !== place.name && `near ${town}`);
  return (
    <View className="gap-0.5">
      <Text role="heading" variant="display">
        {place.name}
      </Text>
      <Text color="textSecondary">
        {joinDetails(
          CATEGORY_LABELS[place.category],
          locality ? `${locality}, ${place.state}` : place.state,
        )}
      </Text>
      {details && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5 pt-2">
          {details.verified && (
            <Badge
              label="Verified place"
              icon="check-decagram-outline"
              tone="success"
              size="large"
            />
          )}
          {details.origin === 'community' && (
            <Badge label="Community spot" icon="account-group-outline" tone="accent" size="large" />
          )}
          {details.ratingCount > 0 && <ReviewsLink place={details} onPress={onShowReviews} />}
        </View>
      )}
    </View>
  );
}
