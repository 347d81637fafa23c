import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { Itinerary } from '@/entities/itinerary';
import { ApiError } from '@/shared/api';
import { Badge, ErrorState, Header, Screen, SectionHeader, useTabBarInset } from '@/shared/ui';
import { ItineraryRow } from '@/widgets/itinerary-row';

const OFFLINE_ERROR = new ApiError('offline', 'The device has no connection', null);

type OfflineExploreScreenProps = {
  itineraries: Itinerary[];
  onRetry: () => void;
  onOpenItinerary: (itineraryId: string) => void;
};

export function OfflineExploreScreen({
  itineraries,
  onRetry,
  onOpenItinerary,
}: OfflineExploreScreenProps): ReactNode {
  const tabBarInset = useTabBarInset();
  return (
    <Screen>
      <Header
        title="Explore"
        trailing={<Badge label="Offline" icon="cloud-off-outline" tone="warning" size="large" />}
      />
      <FlatList
        data={itineraries}
        renderItem={({ item }) => (
          <ItineraryRow itinerary={item} onPress={() => onOpenItinerary(item.id)} />
        )}
        contentContainerStyle={{ gap: 10, paddingHorizontal: 16, paddingBottom: tabBarInset }}
        ListHeaderComponent={
          <>
            <ErrorState error={OFFLINE_ERROR} onRetry={onRetry} />
            {itineraries.length > 0 && <SectionHeader title="Saved on this phone" />}
          </>
        }
      />
    </Screen>
  );
}
