import type { ComponentProps, ReactNode } from 'react';

import {
  addDay,
  addRestDay,
  buildStraightLeg,
  removeDay,
  setDepartureMinute,
} from '@/entities/itinerary';
import { createEditActions } from '@/pages/itinerary-editor/model/edit-actions';
import type { PageActions } from '@/pages/itinerary-editor/model/editor-actions';
import { ItineraryEditorScreen } from '@/pages/itinerary-editor/ui/ItineraryEditorScreen';
import { MissingItineraryScreen } from '@/widgets/route-overview';

import { buildLongItinerary, buildSampleTimeline, ITINERARIES } from '../fixtures/itineraries';
import { ignoreEvent, type GalleryStates } from '../gallery-state';

const ACTIONS: PageActions = {
  ...createEditActions(ITINERARIES.barrington.id),
  openPlace: ignoreEvent,
  openRouteMap: ignoreEvent,
  openSettings: ignoreEvent,
  exportItinerary: ignoreEvent,
  saveItinerary: ignoreEvent,
  shareItinerary: ignoreEvent,
  duplicateItinerary: ignoreEvent,
  deleteItinerary: ignoreEvent,
  replanItinerary: ignoreEvent,
  goBack: ignoreEvent,
};

const { barrington } = ITINERARIES;

function Editor(props: Partial<ComponentProps<typeof ItineraryEditorScreen>>): ReactNode {
  return (
    <ItineraryEditorScreen
      timeline={buildSampleTimeline(barrington)}
      history={{ canUndo: false, canRedo: false }}
      replanState={{ isUnedited: false, isPending: false }}
      isDraft={false}
      isOffline={false}
      actions={ACTIONS}
      {...props}
    />
  );
}

export const states: GalleryStates = {
  full: () => <Editor />,
  empty: () => <Editor timeline={buildSampleTimeline(ITINERARIES.empty)} />,
  'planned-draft': () => <Editor isDraft replanState={{ isUnedited: true, isPending: false }} />,
  'late-arrival': () => (
    <Editor
      history={{ canUndo: true, canRedo: false }}
      timeline={buildSampleTimeline(
        setDepartureMinute(addDay(removeDay(barrington, 'day-1')), 'day-0', 930),
      )}
    />
  ),
  'rest-day': () => <Editor timeline={buildSampleTimeline(addRestDay(barrington, 1))} />,
  'fuel-gap': () => (
    <Editor
      timeline={buildSampleTimeline(barrington, {
        vehicle: { fuelRangeKm: 100, fuelReservePercent: 15 },
      })}
    />
  ),
  routing: () => <Editor timeline={buildSampleTimeline(barrington, { getLeg: () => undefined })} />,
  offline: () => (
    <Editor
      isOffline
      timeline={buildSampleTimeline(barrington, {
        getLeg: (request) => buildStraightLeg(request, 'approximate'),
      })}
    />
  ),
  'long-names': () => (
    <Editor
      history={{ canUndo: true, canRedo: true }}
      timeline={buildSampleTimeline(ITINERARIES.longNames)}
    />
  ),
  '600-stops': () => <Editor timeline={buildSampleTimeline(buildLongItinerary(100, 6))} />,
  missing: () => <MissingItineraryScreen onBack={ignoreEvent} />,
};
