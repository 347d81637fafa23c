import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoStrip } from '@/entities/community';
import { buildPhotoUrl, describePlace } from '@/entities/place';
import { getSessionToken, type PlaceSubmission } from '@/shared/api';
import { formatCoordinates } from '@/shared/lib';
import { getBounds, MapView } from '@/shared/map';
import { useUnits } from '@/shared/preferences';
import { Text } from '@/shared/ui';

export function CasePlace({ place }: { place: PlaceSubmission }): ReactNode {
  const units = useUnits();
  const overlay = useMemo(() => ({ placePins: [place], selectedPinId: place.id }), [place]);
  // The photos of a pending place are private.
  const photoSources = useMemo(
    () =>
      place.photoIds.map((photoId) => ({
        uri: buildPhotoUrl(photoId, 'full'),
        headers: { Authorization: `Bearer ${getSessionToken()}` },
      })),
    [place.photoIds],
  );
  return (
    <>
      <MapView
        isInteractive={false}
        overlay={overlay}
        focus={getBounds([place])}
        accessibilityLabel={`Map of ${place.name}`}
        className="h-44 rounded-thumbnail"
      />
      <View>
        <Text variant="section">{place.name}</Text>
        <Text variant="label" color="textSecondary">
          {describePlace(place, units)}
        </Text>
        <Text selectable variant="label" color="textSecondary">
          {formatCoordinates(place)}
        </Text>
      </View>
      <PhotoStrip sources={photoSources} />
    </>
  );
}
