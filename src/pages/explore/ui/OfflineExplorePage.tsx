import { refresh as refreshConnectivity } from '@react-native-community/netinfo';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useItineraries } from '@/entities/itinerary';
import { useViewedPlaces } from '@/entities/place';
import { showToast } from '@/shared/ui';

import { OfflineExploreScreen } from './OfflineExploreScreen';

async function checkConnectivity(): Promise<void> {
  await refreshConnectivity();
  if (!onlineManager.isOnline())
    showToast({ message: 'Still no signal.', icon: 'cloud-off-outline' });
}

function dismissKeyboard(): void {
  Keyboard.dismiss();
}

export function OfflineExplorePage(): ReactNode {
  const navigation = useNavigation();
  const itineraries = useItineraries();
  const viewedPlaces = useViewedPlaces().map(({ place }) => place);
  // The search field that this page covers may have the focus.
  useFocusEffect(dismissKeyboard);
  return (
    <OfflineExploreScreen
      itineraries={itineraries}
      viewedPlaces={viewedPlaces}
      onRetry={() => void checkConnectivity()}
      onOpenItinerary={(itineraryId) => navigation.navigate('ItineraryEditor', { itineraryId })}
      onOpenPlace={(placeId) => navigation.navigate('PlaceDetail', { placeId })}
    />
  );
}
