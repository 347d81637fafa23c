import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

import { openPaywall, useCapabilityGuard } from '@/entities/entitlement';
import {
  buildCopyTitle,
  copyItinerary,
  deleteItinerary,
  type Itinerary,
} from '@/entities/itinerary';
import { useStartItinerary } from '@/features/start-itinerary';
import { confirmAction, showToast } from '@/shared/ui';

import { createEditActions } from './edit-actions';
import type { PageActions } from './editor-actions';

export function usePageActions(itinerary: Itinerary, onReplan: () => void): PageActions {
  const itineraryId = itinerary.id;
  const navigation = useNavigation();
  const startItinerary = useStartItinerary();
  const guardSaving = useCapabilityGuard('saveItineraries');
  const guardSharing = useCapabilityGuard('community');
  const replanItinerary = useLatestCallback(onReplan);

  const duplicateItinerary = useLatestCallback(() => {
    const copy = copyItinerary(itinerary, {
      title: buildCopyTitle(itinerary.title),
      planRequest: null,
    });
    // A free user has one draft, which a copy would replace.
    guardSaving(() => void startItinerary(copy, { replacesScreen: true }));
  });

  const confirmDeletion = useLatestCallback(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this trip?',
      message: `“${itinerary.title}” will be deleted with its stops and notes.`,
      confirmLabel: 'Delete trip',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    const restoreItinerary = deleteItinerary(itineraryId);
    showToast({
      message: 'Trip deleted',
      icon: 'trash-can-outline',
      action: { label: 'Undo', onPress: restoreItinerary },
    });
  });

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
      duplicateItinerary,
      deleteItinerary: () => void confirmDeletion(),
      replanItinerary,
      goBack: () => navigation.goBack(),
    }),
    [itineraryId, navigation, guardSharing, duplicateItinerary, confirmDeletion, replanItinerary],
  );
}
