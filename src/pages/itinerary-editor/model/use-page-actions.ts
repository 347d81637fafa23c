import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

import { openPaywall, useCapabilityGuard } from '@/entities/entitlement';
import {
  confirmAndDeleteItinerary,
  duplicateItinerary,
  type Itinerary,
} from '@/entities/itinerary';
import { useStartItinerary } from '@/features/start-itinerary';
import { showToast } from '@/shared/ui';

import { createEditActions } from './edit-actions';
import type { PageActions } from './editor-actions';

export function usePageActions(itinerary: Itinerary, onReplan: () => void): PageActions {
  const itineraryId = itinerary.id;
  const navigation = useNavigation();
  const startItinerary = useStartItinerary();
  const guardSaving = useCapabilityGuard('saveItineraries');
  const guardSharing = useCapabilityGuard('community');
  const replanItinerary = useLatestCallback(onReplan);

  // A free user has one draft, which a copy would replace.
  const startDuplicate = useLatestCallback(() =>
    guardSaving(() => void startItinerary(duplicateItinerary(itinerary), { replacesScreen: true })),
  );
  const deleteItinerary = useLatestCallback(
    () => void confirmAndDeleteItinerary(itinerary, navigation.goBack),
  );

  return useMemo(
    () => ({
      ...createEditActions(itineraryId),
      openPlace: (placeId) => navigation.navigate('PlaceDetail', { placeId }),
      openRouteMap: (dayIndex) =>
        navigation.navigate('RouteMap', { itineraryId, dayIndex: dayIndex ?? undefined }),
      openSettings: () => navigation.navigate('Settings'),
      exportItinerary: () => navigation.navigate('ItineraryExport', { itineraryId }),
      // The store saves a draft as soon as the tier allows it.
      saveItinerary: () =>
        openPaywall('saveItineraries', () => showToast({ message: 'Trip saved' })),
      shareItinerary: () =>
        guardSharing(() => navigation.navigate('ShareItinerary', { itineraryId })),
      duplicateItinerary: startDuplicate,
      deleteItinerary,
      replanItinerary,
      goBack: () => navigation.goBack(),
    }),
    [itineraryId, navigation, guardSharing, startDuplicate, deleteItinerary, replanItinerary],
  );
}
