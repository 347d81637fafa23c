import type { ReactElement, ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import type { Itinerary } from '@/entities/itinerary';
import { PlaceRow } from '@/entities/place';
import { ApiError, type PlaceRead } from '@/shared/api';
import { Badge, ErrorState, Header, Screen, SectionHeader, useTabBarInset } from '@/shared/ui';
import { ItineraryRow } from '@/widgets/itinerary-row';

const OFFLINE_ERROR = new ApiError('offline', 'The device has no connection', null);

type OfflineExploreScreenProps = {
  itineraries: Itinerary[];
  viewedPlaces: PlaceRead[];
  onRetry: () => void;
  onOpenItinerary: (itineraryId: string) => void;
  onOpenPlace: (placeId: string) => void;
};

export function OfflineExploreScreen({
  itineraries,
  viewedPlaces,
  ...handlers
}: OfflineExploreScreenProps): ReactNode {
  const tabBarInset = useTabBarInset();
  const sections = [
    { title: 'Saved on this phone', data: itineraries },
    { title: 'Places you’ve opened', data: viewedPlaces },
  ].filter(({ data }) => data.length > 0);

  function renderRow(item: Itinerary | PlaceRead): ReactElement {
    return 'days' in item ? (
      <ItineraryRow itinerary={item} onPress={() => handlers.onOpenItinerary(item.id)} />
    ) : (
      <PlaceRow place={item} onPress={() => handlers.onOpenPlace(item.id)} />
    );
  }

  return (
    <Screen>
      <Header
        title="Explore"
        trailing={<Badge label="Offline" icon="cloud-off-outline" tone="warning" size="large" />}
      />
      <SectionList<Itinerary | PlaceRead, { title: string }>
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} className="py-2.5" />
        )}
        renderItem={({ item }) => <View className="pb-2.5">{renderRow(item)}</View>}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: tabBarInset }}
        ListHeaderComponent={<ErrorState error={OFFLINE_ERROR} onRetry={handlers.onRetry} />}
      />
    </Screen>
  );
}
