import { buildItinerary, buildTestStop } from '@test/itineraries';

import { findStop } from '../selectors';
import { applyWarningFix, reverseItinerary } from './itinerary-edits';
import { reorderStops } from './stop-edits';
import { getTrackDirections } from './track-directions';

const buildStopAt = (id: string, lng: number) => buildTestStop(id, { lat: -30, lng });

const WEST = buildStopAt('west', 139);
const EAST = buildStopAt('east', 143);
/** Forward is from west to east. */
const TRACK = buildTestStop('track', {
  track: { lengthKm: 200, points: [140, 142].map((lng) => ({ lat: -30, lng })) },
});

it('starts a reversed itinerary at the exit of the track that ended it', () => {
  const result = reverseItinerary(buildItinerary([[WEST, TRACK]]));

  expect(getTrackDirections(result).get('track')).toBe('backward');
});

it('leaves a track automatic when a reversed itinerary reaches its exit first', () => {
  const result = reverseItinerary(buildItinerary([[WEST, TRACK, EAST]]));

  expect(findStop(result, 'track')?.stop.trackDirection).toBe('auto');
});

it('keeps the direction of a track when its day is reordered', () => {
  const itinerary = buildItinerary([[WEST, TRACK, EAST, 'A']]);

  const result = reorderStops(itinerary, 'day-0', ['west', 'east', 'track', 'A']);

  expect(getTrackDirections(result).get('track')).toBe('forward');
});

it('keeps the direction of a track when a fuel stop is added on the way to it', () => {
  const fix = { kind: 'addFuelStop', label: '', beforeStopId: 'track', place: EAST } as const;

  const result = applyWarningFix(buildItinerary([[WEST, TRACK]]), fix);

  expect(getTrackDirections(result).get('track')).toBe('forward');
});
