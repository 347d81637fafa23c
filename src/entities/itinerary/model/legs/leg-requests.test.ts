import { buildItinerary, buildPlace, buildTestStop } from '@test/itineraries';

import { setRoadPreference } from '../edits/itinerary-edits';
import { reverseTrack } from '../edits/stop-edits';
import { createItineraryFromPlan } from '../factories';
import { listLegRequests } from './leg-requests';

const [WEST, MIDDLE, EAST] = [140, 141, 142].map((lng) => ({ lat: -30, lng }));
const SECTION = { lengthKm: 200, points: [WEST, MIDDLE, EAST] };
const TRACK = buildTestStop('track', { ...MIDDLE, category: 'track', track: SECTION });
const EASTERN_STOP = buildTestStop('east', { lat: -30, lng: 143 });

it('enters a track at the nearer end and leaves from the other', () => {
  expect(listLegRequests(buildItinerary([[EASTERN_STOP, TRACK, 'A']]))).toMatchObject([
    { end: { ...WEST, viaPoints: [EAST, MIDDLE] } },
    { start: WEST },
  ]);
});

it('drives a reversed track from its far end', () => {
  const itinerary = reverseTrack(buildItinerary([[EASTERN_STOP, TRACK]]), 'track');

  expect(listLegRequests(itinerary)[0].end).toEqual({ ...EAST, viaPoints: [WEST, MIDDLE] });
});

it('drives a track that is the first stop', () => {
  expect(listLegRequests(buildItinerary([[TRACK]]))).toMatchObject([
    { start: WEST, end: { ...EAST, viaPoints: [MIDDLE] } },
  ]);
});

it('keeps the direction in which a plan drives a track', () => {
  const place = buildPlace({ ...MIDDLE, name: 'Track', category: 'track', track: SECTION });
  const stops = [{ place, waypoint: { ...WEST, viaPoints: [EAST, MIDDLE] } }];

  const itinerary = createItineraryFromPlan({ title: 'Plan', days: [{ stops }] });

  expect(listLegRequests(itinerary)).toMatchObject([{ start: EAST, end: WEST }]);
});

it('keys a leg by its road preference', () => {
  const itinerary = buildItinerary([['A', 'B']]);

  const [sealedRequest] = listLegRequests(setRoadPreference(itinerary, 'preferSealed'));

  expect(sealedRequest.key).not.toBe(listLegRequests(itinerary)[0].key);
});
