import { buildItinerary, buildTestTimeline } from '@test/itineraries';

import { formatSurface, formatTotals } from './format-route';

const ITINERARY = buildItinerary([['gloucester', 'polblue']]);

it('writes routed totals with the drive time', () => {
  const { totals } = buildTestTimeline(ITINERARY, { polblue: { distanceKm: 69, durationMin: 91 } });

  expect(formatTotals(totals, 'metric')).toBe('69 km · 1 h 31 min');
});

it('writes a straight line as "approx." with no drive time', () => {
  const { totals } = buildTestTimeline(ITINERARY, { polblue: null });

  expect(formatTotals(totals, 'metric')).toBe('approx. 51 km');
});

it.each([
  [{}, 'Sealed'],
  [{ unsealedKm: 50 }, 'Unsealed'],
  [{ unrecordedKm: 50 }, 'Surface not recorded'],
  [{ unsealedKm: 9, unrecordedKm: 4 }, '9 km unsealed · 4 km not recorded'],
  [{ isApproximate: true }, 'Surface unknown'],
])('describes the surface of 50 km with %j as "%s"', (fields, expected) => {
  const { totals } = buildTestTimeline(ITINERARY, { polblue: { distanceKm: 50, ...fields } });

  expect(formatSurface(totals, 'metric')).toBe(expected);
});

it('describes an unsealed leg of 80 m as unsealed', () => {
  const legs = { polblue: { distanceKm: 0.08, unsealedKm: 0.08 } };

  expect(formatSurface(buildTestTimeline(ITINERARY, legs).totals, 'metric')).toBe('Unsealed');
});
