import type { ReactNode } from 'react';
import { View } from 'react-native';

import { buildStraightLeg, type Timeline } from '@/entities/itinerary';
import { describePin } from '@/pages/route-map/lib/describe-pin';
import { RouteMapScreen } from '@/pages/route-map/ui/RouteMapScreen';
import { RouteStopList } from '@/pages/route-map/ui/RouteStopList';
import { SelectedPinCard } from '@/pages/route-map/ui/SelectedPinCard';
import { FontScaleLimit, Screen } from '@/shared/ui';

import { buildLongItinerary, buildSampleTimeline, ITINERARIES } from '../fixtures/itineraries';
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

/** The content of the expanded sheet, with the second stop selected. */
function SheetContent({ timeline }: { timeline: Timeline }): ReactNode {
  const { stops, totals } = timeline;
  const pin = stops[1] && describePin(timeline, stops[1].stop.id, null, 'metric');
  return (
    <Screen>
      <FontScaleLimit>
        <View className="p-4">
          {pin && <SelectedPinCard pin={pin} onOpenPlace={ignoreEvent} onClose={ignoreEvent} />}
        </View>
      </FontScaleLimit>
      <RouteStopList stops={stops} totals={totals} hasDayHeadings onStopPress={ignoreEvent} />
    </Screen>
  );
}

export const states: GalleryStates = {
  full: () => <RouteMap timeline={buildSampleTimeline(ITINERARIES.barrington)} />,
  'one-day': () => <RouteMap timeline={buildSampleTimeline(ITINERARIES.barrington)} dayIndex={1} />,
  'stop-list': () => <SheetContent timeline={buildSampleTimeline(ITINERARIES.barrington)} />,
  'stop-list-long-names': () => (
    <SheetContent timeline={buildSampleTimeline(ITINERARIES.longNames)} />
  ),
  routing: () => (
    <RouteMap timeline={buildSampleTimeline(ITINERARIES.barrington, { getLeg: () => undefined })} />
  ),
  'sixty-stops': () => <RouteMap timeline={buildSampleTimeline(buildLongItinerary(15, 4))} />,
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
