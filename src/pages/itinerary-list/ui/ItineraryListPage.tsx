import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { openPaywall, useCapabilityGuard, useHasCapability } from '@/entities/entitlement';
import {
  buildCopyTitle,
  copyItinerary,
  createItinerary,
  deleteItinerary,
  useItineraries,
  type Itinerary,
} from '@/entities/itinerary';
import { useStartItinerary } from '@/features/start-itinerary';
import { confirmAction, showToast } from '@/shared/ui';

import { ItineraryListScreen } from './ItineraryListScreen';

async function confirmAndDeleteItinerary({ id, title }: Itinerary): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this trip?',
    message: `“${title}” and its notes will be deleted.`,
    confirmLabel: 'Delete trip',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const restoreItinerary = deleteItinerary(id);
  showToast({
    message: 'Trip deleted',
    icon: 'trash-can-outline',
    action: { label: 'Undo', onPress: restoreItinerary },
  });
}

export function ItineraryListPage(): ReactNode {
  const navigation = useNavigation();
  const itineraries = useItineraries();
  const canSave = useHasCapability('saveItineraries');
  const guardSaving = useCapabilityGuard('saveItineraries');
  const startItinerary = useStartItinerary();
  return (
    <ItineraryListScreen
      itineraries={itineraries}
      canSave={canSave}
      onPlan={() => navigation.navigate('ItineraryPlanner')}
      onBrowseTemplates={() => navigation.navigate('ItineraryTemplates')}
      onStartBlank={() => startItinerary(createItinerary())}
      onUnlockSaving={() => openPaywall('saveItineraries')}
      onOpen={({ id }) => navigation.navigate('ItineraryEditor', { itineraryId: id })}
      onExport={({ id }) => navigation.navigate('ItineraryExport', { itineraryId: id })}
      onDuplicate={(itinerary) =>
        guardSaving(() =>
          startItinerary(copyItinerary(itinerary, { title: buildCopyTitle(itinerary.title) })),
        )
      }
      onDelete={confirmAndDeleteItinerary}
    />
  );
}
