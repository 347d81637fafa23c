import type { ReactNode } from 'react';

import { buildStraightLeg, type Timeline } from '@/entities/itinerary';
import { RouteMapScreen } from '@/pages/route-map/ui/RouteMapScreen';

import { buildSampleTimeline, ITINERARIES } from '../fixtures/itineraries';
import { ignoreEvent, type GalleryStates } from '../gallery-state';

function RouteMap({ timeline, dayIndex }: { timeline: Timeline; dayIndex?: number }): ReactNode {
  return (
    <RouteMapScreen
      timeline={timeline}
      initialDayIndex={dayIndex ?? null}
      onOpenPlace={ignoreEvent}
      onBack={ignoreEvent}
    />
  );
}

export const states: GalleryStates = {
  full: () => <RouteMap timeline={buildSampleTimeline(ITINERARIES.barrington)} />,
  'one-day': () => <RouteMap timeline={buildSampleTimeline(ITINERARIES.barrington)} dayIndex={1} />,
  empty: () => <RouteMap timeline={buildSampleTimeline(ITINERARIES.empty)} />,
  offline: () => (
    <RouteMap
      timeline={buildSampleTimeline(ITINERARIES.barrington, {
        getLeg: (request) => buildStraightLeg(request, 'approximate'),
      })}
    />
  ),
  'long-names': () => <RouteMap timeline={buildSampleTimeline(ITINERARIES.longNames)} />,
};
