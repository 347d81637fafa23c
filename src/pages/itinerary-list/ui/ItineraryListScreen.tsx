import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { Itinerary } from '@/entities/itinerary';
import { SyncNotices } from '@/features/sync-itineraries';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  MenuSheet,
  Notice,
  Screen,
  useTabBarInset,
} from '@/shared/ui';
import { ItineraryRow } from '@/widgets/itinerary-row';

export type ItineraryListScreenProps = {
  itineraries: Itinerary[];
  canSave: boolean;
  onPlan: () => void;
  onBrowseTemplates: () => void;
  onStartBlank: () => void;
  onUnlockSaving: () => void;
  onOpen: (itinerary: Itinerary) => void;
  onExport: (itinerary: Itinerary) => void;
  onDuplicate: (itinerary: Itinerary) => void;
  onDelete: (itinerary: Itinerary) => void;
};

export function ItineraryListScreen({
  itineraries,
  canSave,
  ...handlers
}: ItineraryListScreenProps): ReactNode {
  const paddingBottom = useTabBarInset();
  const [isNewMenuOpen, setIsNewMenuOpen] = useState(false);
  const [menuItinerary, setMenuItinerary] = useState<Itinerary | null>(null);

  const emptyState = (
    <EmptyState
      cover={{ landscape: 'golden-plains', category: 'track' }}
      title="No trips yet"
      message="Say where and for how long, and Saltbush lays out the route. Your trips stay on this phone, signal or not."
      action={{
        label: 'Plan a trip',
        icon: 'map-marker-path',
        variant: 'primary',
        onPress: handlers.onPlan,
      }}
    >
      <Button
        label="Start from scratch"
        variant="text"
        size="medium"
        onPress={handlers.onStartBlank}
      />
    </EmptyState>
  );
  const draftNotice = (
    <Notice
      tone="accent"
      icon="content-save-outline"
      title="One draft at a time"
      message="Basic saves as many trips as you like."
      action={{ label: 'See plans', onPress: handlers.onUnlockSaving }}
    />
  );

  return (
    <Screen>
      <Header
        title="Trips"
        trailing={
          <Button
            label="New trip"
            icon="plus"
            size="small"
            onPress={() => setIsNewMenuOpen(true)}
          />
        }
      />
      <FlatList
        data={itineraries}
        renderItem={({ item }) => (
          <ItineraryRow
            itinerary={item}
            onPress={() => handlers.onOpen(item)}
            trailing={
              <IconButton
                icon="dots-horizontal"
                label={`Options for ${item.title}`}
                onPress={() => setMenuItinerary(item)}
              />
            }
          />
        )}
        ListHeaderComponent={<SyncNotices />}
        ListEmptyComponent={emptyState}
        ListFooterComponent={!canSave && itineraries.length === 1 ? draftNotice : null}
        contentContainerStyle={{ gap: 10, paddingHorizontal: 16, paddingBottom }}
      />
      <MenuSheet
        isOpen={isNewMenuOpen}
        title="New trip"
        onClose={() => setIsNewMenuOpen(false)}
        items={[
          {
            icon: 'map-marker-path',
            title: 'Plan it for me',
            subtitle: 'Saltbush lays out the route',
            onPress: handlers.onPlan,
          },
          {
            icon: 'map-outline',
            title: 'Use a ready-made trip',
            subtitle: 'One for every state and territory',
            onPress: handlers.onBrowseTemplates,
          },
          {
            icon: 'pencil-outline',
            title: 'Start from scratch',
            subtitle: 'Add your own stops',
            onPress: handlers.onStartBlank,
          },
        ]}
      />
      <MenuSheet
        isOpen={menuItinerary !== null}
        title={menuItinerary?.title ?? ''}
        onClose={() => setMenuItinerary(null)}
        items={
          menuItinerary
            ? [
                {
                  icon: 'tray-arrow-up',
                  title: 'Export',
                  onPress: () => handlers.onExport(menuItinerary),
                },
                {
                  icon: 'content-copy',
                  title: 'Duplicate',
                  onPress: () => handlers.onDuplicate(menuItinerary),
                },
                {
                  icon: 'trash-can-outline',
                  title: 'Delete',
                  isDestructive: true,
                  onPress: () => handlers.onDelete(menuItinerary),
                },
              ]
            : []
        }
      />
    </Screen>
  );
}
