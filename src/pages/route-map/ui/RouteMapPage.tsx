import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useItinerary, useTimeline } from '@/entities/itinerary';
import { MissingItineraryScreen } from '@/widgets/route-overview';

import { RouteMapScreen } from './RouteMapScreen';

export function RouteMapPage({
  route,
}: StaticScreenProps<{ itineraryId: string; dayIndex?: number }>): ReactNode {
  const navigation = useNavigation();
  const timeline = useTimeline(useItinerary(route.params.itineraryId));
  if (!timeline) return <MissingItineraryScreen onBack={navigation.goBack} />;
  return (
    <RouteMapScreen
      timeline={timeline}
      initialDayIndex={route.params.dayIndex ?? null}
      onOpenPlace={(placeId) => navigation.navigate('PlaceDetail', { placeId })}
      onBack={navigation.goBack}
    />
  );
}
