import type { ComponentProps, ReactNode } from 'react';

import {
  addDay,
  addRestDay,
  buildStraightLeg,
  removeDay,
  setDepartureMinute,
} from '@/entities/itinerary';
import { createEditActions } from '@/pages/itinerary-editor/model/edit-actions';
import type {
  EditorActions,
  EditorSheet,
  PageActions,
} from '@/pages/itinerary-editor/model/editor-actions';
import { ItineraryEditorScreen } from '@/pages/itinerary-editor/ui/ItineraryEditorScreen';
import { EditorSheets } from '@/pages/itinerary-editor/ui/sheets/EditorSheets';
import { MissingItineraryScreen } from '@/widgets/route-overview';

import { buildLongItinerary, buildSampleTimeline, ITINERARIES } from '../fixtures/itineraries';
import { PLACES } from '../fixtures/places';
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

const SHEET_ACTIONS: EditorActions = {
  ...ACTIONS,
  openSheet: ignoreEvent,
  closeSheet: ignoreEvent,
  closeAndEdit: ignoreEvent,
  selectDay: ignoreEvent,
  startPinDrop: ignoreEvent,
  endPinDrop: ignoreEvent,
};

const SHORT_RANGE_VEHICLE = { fuelRangeKm: 100, fuelReservePercent: 15 };
const dayId = 'day-0';
const stopId = PLACES.cobark.name;

function renderSheet(sheet: EditorSheet): ReactNode {
  const timeline = buildSampleTimeline(setDepartureMinute(barrington, dayId, 930), {
    vehicle: SHORT_RANGE_VEHICLE,
  });
  return <EditorSheets sheet={sheet} timeline={timeline} isDraft actions={SHEET_ACTIONS} />;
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
        vehicle: SHORT_RANGE_VEHICLE,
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
  '30-stops': () => <Editor isDraft timeline={buildSampleTimeline(buildLongItinerary(10, 3))} />,
  '600-stops': () => <Editor timeline={buildSampleTimeline(buildLongItinerary(100, 6))} />,
  missing: () => <MissingItineraryScreen onBack={ignoreEvent} />,
  'sheet-options': () => renderSheet({ kind: 'options' }),
  'sheet-title': () => renderSheet({ kind: 'title' }),
  'sheet-start-date': () => renderSheet({ kind: 'startDate' }),
  'sheet-road-preference': () => renderSheet({ kind: 'roadPreference' }),
  'sheet-fuel-plan': () => renderSheet({ kind: 'fuelPlan' }),
  'sheet-warnings': () => renderSheet({ kind: 'warnings' }),
  'sheet-day': () => renderSheet({ kind: 'day', dayId }),
  'sheet-departure': () => renderSheet({ kind: 'departure', dayId }),
  'sheet-move-day': () => renderSheet({ kind: 'moveDay', dayId }),
  'sheet-split-day': () => renderSheet({ kind: 'splitDay', dayId }),
  'sheet-stop': () => renderSheet({ kind: 'stop', stopId }),
  'sheet-move-stop': () => renderSheet({ kind: 'moveStop', stopId }),
  'sheet-leg': () => renderSheet({ kind: 'leg', stopId }),
  'sheet-add-stop': () => renderSheet({ kind: 'addStop', destination: { dayId } }),
  'sheet-custom-location': () => renderSheet({ kind: 'customLocation', destination: { dayId } }),
};
