import { moveStop, setTitle, type ItineraryEdit } from '@/entities/itinerary';
import {
  buildItinerary,
  buildLongItinerary,
  buildTestStop,
  buildTestTimeline,
} from '@test/itineraries';

import { buildRows, createRowBuilder } from './rows';

/** Returns the keys of the rows that `edit` replaces in a 600-stop itinerary. */
function listChangedKeys(edit: ItineraryEdit) {
  const itinerary = buildLongItinerary(100, 6);
  const buildStableRows = createRowBuilder();
  const previousRows = new Set(buildStableRows(buildTestTimeline(itinerary), null));
  const rows = buildStableRows(buildTestTimeline(edit(itinerary)), null);
  return rows.filter((row) => !previousRows.has(row)).map(({ key }) => key);
}

describe('createRowBuilder', () => {
  it('keeps every row after an edit that no row displays', () => {
    expect(listChangedKeys((itinerary) => setTitle(itinerary, 'West'))).toEqual([]);
  });

  it('replaces only rows of the reordered day', () => {
    const changedKeys = listChangedKeys((itinerary) =>
      moveStop(itinerary, 'stop-304', { dayId: 'day-50', index: 3 }),
    );

    expect(changedKeys).toEqual(['day-50', 'stop-304', 'stop-303', 'stop-305']);
  });
});

describe('buildRows', () => {
  it('gives the day heading the departure when a track opens the itinerary', () => {
    const track = { lengthKm: 100, points: [140, 141].map((lng) => ({ lat: -30, lng })) };
    const timeline = buildTestTimeline(buildItinerary([[buildTestStop('A', { track })]]));

    expect(buildRows(timeline, null)[0]).toMatchObject({ departure: timeline.days[0].departure });
  });
});
