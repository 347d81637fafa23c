import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS, RatingSummary } from '@/entities/place';
import type { PlaceRead } from '@/shared/api';
import { joinDetails } from '@/shared/lib';
import { Badge, Text } from '@/shared/ui';

import type { PlaceSummary } from '../model/place-summary';

type PlaceHeadingProps = { place: PlaceSummary; details: PlaceRead | undefined };

export function PlaceHeading({ place, details }: PlaceHeadingProps): ReactNode {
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
          <RatingSummary ratingAvg={details.ratingAvg} ratingCount={details.ratingCount} />
        </View>
      )}
    </View>
  );
}
