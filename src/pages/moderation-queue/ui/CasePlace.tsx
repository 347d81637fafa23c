import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoStrip } from '@/entities/community';
import { buildPhotoUrl, describePlace } from '@/entities/place';
import { getSessionToken, type PlaceSubmission } from '@/shared/api';
import { buildMapUrl, formatCoordinates } from '@/shared/lib';
import { getBounds, MapView } from '@/shared/map';
import { useUnits } from '@/shared/preferences';
import { IconButton, openLink, Text, TitleBlock } from '@/shared/ui';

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
      <View className="flex-row items-center gap-3">
        <TitleBlock variant="section" title={place.name} subtitle={describePlace(place, units)}>
          <Text selectable variant="label" color="textSecondary">
            {formatCoordinates(place)}
          </Text>
        </TitleBlock>
        <IconButton
          icon="open-in-new"
          label={`Open ${place.name} in Maps`}
          variant="outline"
          onPress={() => openLink(buildMapUrl(place))}
        />
      </View>
      <PhotoStrip sources={photoSources} />
    </>
  );
}
