import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { openPaywall, useCapabilityGuard, useHasCapability } from '@/entities/entitlement';
import {
  confirmAndDeleteItinerary,
  createItinerary,
  duplicateItinerary,
  useItineraries,
} from '@/entities/itinerary';
import { useStartItinerary } from '@/features/start-itinerary';

import { ItineraryListScreen } from './ItineraryListScreen';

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
      onDuplicate={(itinerary) => guardSaving(() => startItinerary(duplicateItinerary(itinerary)))}
      onDelete={confirmAndDeleteItinerary}
    />
  );
}
