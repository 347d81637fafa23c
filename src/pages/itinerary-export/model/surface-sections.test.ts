import { buildItinerary, buildTestTimeline } from '@test/itineraries';

import { listSurfaceSectionsBetween } from './surface-sections';

it('clips the legs at both ends of the range', () => {
  const { stops } = buildTestTimeline(buildItinerary([['A', 'B', 'C', 'D']]), {
    B: { distanceKm: 100 },
    C: { distanceKm: 80, unsealedKm: 80 },
  });

  expect(listSurfaceSectionsBetween(stops, 70, 120)).toEqual([
    { kind: 'sealed', distanceKm: 30 },
    { kind: 'unsealed', distanceKm: 20 },
  ]);
});
