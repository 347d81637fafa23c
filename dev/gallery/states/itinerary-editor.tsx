import type { ComponentProps, ReactNode } from 'react';

import {
  addDay,
  addRestDay,
  buildStraightLeg,
  moveStop,
  setDepartureMinute,
  type Timeline,
} from '@/entities/itinerary';
import { createEditActions } from '@/pages/itinerary-editor/model/edit-actions';
import type {
  EditorActions,
  EditorSheet,
  PageActions,
} from '@/pages/itinerary-editor/model/editor-actions';
import { ItineraryEditorScreen } from '@/pages/itinerary-editor/ui/ItineraryEditorScreen';
import { ListFooter } from '@/pages/itinerary-editor/ui/list/ListFooter';
import { StopList } from '@/pages/itinerary-editor/ui/list/StopList';
import { EditorSheets } from '@/pages/itinerary-editor/ui/sheets/EditorSheets';
import { Screen } from '@/shared/ui';
import { MissingItineraryScreen } from '@/widgets/route-overview';

import { DESERT_TIMELINE, TRACK_FUEL_STOP } from '../fixtures/desert-timeline';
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
      undoState={{ canUndo: false, canRedo: false }}
      replanState={{ isUnedited: false, isPending: false }}
      isDraft={false}
      isOffline={false}
      actions={ACTIONS}
      {...props}
    />
  );
}

const EDITOR_ACTIONS: EditorActions = {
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

const WARNED_TIMELINE = buildSampleTimeline(setDepartureMinute(barrington, dayId, 930), {
  vehicle: SHORT_RANGE_VEHICLE,
});
const OFFLINE_TIMELINE = buildSampleTimeline(barrington, {
  getLeg: (request) => buildStraightLeg(request, 'approximate'),
});
const BACKTRACKING_TIMELINE = buildSampleTimeline(
  moveStop(barrington, PLACES.moonanFlat.name, { dayId, index: 1 }),
);
const LONG_NAMES_TIMELINE = buildSampleTimeline(ITINERARIES.longNames);

/** Shows the list at the height of the expanded sheet. */
function renderList(timeline: Timeline): ReactNode {
  const props = { timeline, dayIndex: null, actions: EDITOR_ACTIONS };
  return (
    <Screen>
      <StopList {...props} header={null} footer={<ListFooter {...props} isDraft />} />
    </Screen>
  );
}

function renderSheet(sheet: EditorSheet, timeline = WARNED_TIMELINE): ReactNode {
  return <EditorSheets sheet={sheet} timeline={timeline} isDraft actions={EDITOR_ACTIONS} />;
}

export const states: GalleryStates = {
  full: () => <Editor />,
  empty: () => <Editor timeline={buildSampleTimeline(ITINERARIES.empty)} />,
  'planned-draft': () => (
    <Editor
      isDraft
      timeline={DESERT_TIMELINE}
      replanState={{ isUnedited: true, isPending: false }}
    />
  ),
  replanning: () => <Editor replanState={{ isUnedited: true, isPending: true }} />,
  routing: () => <Editor timeline={buildSampleTimeline(barrington, { getLeg: () => undefined })} />,
  offline: () => <Editor isOffline timeline={OFFLINE_TIMELINE} />,
  'long-names': () => (
    <Editor undoState={{ canUndo: true, canRedo: true }} timeline={LONG_NAMES_TIMELINE} />
  ),
  '30-stops': () => <Editor isDraft timeline={buildSampleTimeline(buildLongItinerary(10, 3))} />,
  '600-stops': () => <Editor timeline={buildSampleTimeline(buildLongItinerary(100, 6))} />,
  missing: () => <MissingItineraryScreen onBack={ignoreEvent} />,
  'list-fixes': () => renderList(WARNED_TIMELINE),
  'list-warnings': () => renderList(DESERT_TIMELINE),
  'list-empty-days': () => renderList(buildSampleTimeline(addRestDay(addDay(barrington, 1), 1))),
  'list-long-names': () => renderList(LONG_NAMES_TIMELINE),
  'sheet-options': () => renderSheet({ kind: 'options' }),
  'sheet-title': () => renderSheet({ kind: 'title' }),
  'sheet-notes': () => renderSheet({ kind: 'notes' }),
  'sheet-start-date': () => renderSheet({ kind: 'startDate' }),
  'sheet-road-preference': () => renderSheet({ kind: 'roadPreference' }),
  'sheet-fuel-plan': () => renderSheet({ kind: 'fuelPlan' }),
  'sheet-fuel-plan-no-fuel': () => renderSheet({ kind: 'fuelPlan' }, DESERT_TIMELINE),
  'sheet-fuel-plan-offline': () => renderSheet({ kind: 'fuelPlan' }, OFFLINE_TIMELINE),
  'sheet-warnings': () => renderSheet({ kind: 'warnings' }),
  'sheet-warnings-empty': () => renderSheet({ kind: 'warnings' }, LONG_NAMES_TIMELINE),
  'sheet-day': () => renderSheet({ kind: 'day', dayId }),
  'sheet-day-empty': () => renderSheet({ kind: 'day', dayId: 'day-1' }, LONG_NAMES_TIMELINE),
  'sheet-departure': () => renderSheet({ kind: 'departure', dayId }),
  'sheet-move-day': () => renderSheet({ kind: 'moveDay', dayId }),
  'sheet-split-day': () => renderSheet({ kind: 'splitDay', dayId }),
  'sheet-optimise-day': () => renderSheet({ kind: 'optimiseDay', dayId }, BACKTRACKING_TIMELINE),
  'sheet-stop': () => renderSheet({ kind: 'stop', stopId }),
  'sheet-stop-track': () => renderSheet({ kind: 'stop', stopId: 'track' }, DESERT_TIMELINE),
  'sheet-stop-pin': () => renderSheet({ kind: 'stop', stopId: 'pin' }, DESERT_TIMELINE),
  'sheet-stop-long-name': () =>
    renderSheet({ kind: 'stop', stopId: PLACES.longName.name }, LONG_NAMES_TIMELINE),
  'sheet-replace-stop': () => renderSheet({ kind: 'replaceStop', stopId }),
  'sheet-move-stop': () => renderSheet({ kind: 'moveStop', stopId }),
  'sheet-leg': () => renderSheet({ kind: 'leg', stopId }),
  'sheet-leg-track': () => renderSheet({ kind: 'leg', stopId: 'track' }, DESERT_TIMELINE),
  'sheet-leg-offline': () => renderSheet({ kind: 'leg', stopId }, OFFLINE_TIMELINE),
  'sheet-fuel-stop': () =>
    renderSheet(
      { kind: 'fuelStop', placeId: TRACK_FUEL_STOP.placeId, dayIndex: null },
      DESERT_TIMELINE,
    ),
  'sheet-add-stop': () => renderSheet({ kind: 'addStop', destination: { dayId } }),
  'sheet-custom-location': () => renderSheet({ kind: 'customLocation', destination: { dayId } }),
};
