import { buildItinerary, buildTestTimeline } from '@test/itineraries';

const A_TO_B = buildItinerary([['A', 'B']]);

it('shows how far a stop is from the road', () => {
  expect(buildTestTimeline(A_TO_B, { B: { snapDistanceKm: 3 } }).warnings).toMatchObject([
    { title: '3 km from the road', target: 'stop', stopId: 'B' },
  ]);
});

it('says why no road reaches a stop', () => {
  const legs = { B: { isApproximate: true, approximateReason: 'acrossSea' as const } };

  expect(buildTestTimeline(A_TO_B, legs).warnings[0].detail).toContain('crosses the sea');
});

it('does not report a missing road for a leg that is only waiting for a signal', () => {
  expect(buildTestTimeline(A_TO_B, { B: null }).warnings).toEqual([]);
});
