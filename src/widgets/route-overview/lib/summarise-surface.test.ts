import type { RouteTotals } from '@/entities/itinerary';

import { describeLegSurface, summariseSurface } from './summarise-surface';

function buildTotals(unsealedKm: number, unrecordedKm: number): RouteTotals {
  const sealedKm = 100 - unsealedKm - unrecordedKm;
  return {
    distanceKm: 100,
    sealedKm,
    unsealedKm,
    unrecordedKm,
    ferryKm: 0,
    trackKm: 0,
    durationMin: 90,
    isApproximate: false,
  };
}

describe('summariseSurface', () => {
  it('gives a range whose upper bound includes the unrecorded distance', () => {
    expect(summariseSurface(buildTotals(3, 29), 'metric')).toBe('3–32 km unsealed');
  });

  it('does not report an unrecorded distance as sealed', () => {
    expect(summariseSurface(buildTotals(0, 29), 'metric')).toBe('29 km not recorded');
  });

  it('omits a range narrower than 1 km', () => {
    expect(summariseSurface(buildTotals(20.3, 0.3), 'metric')).toBe('21 km unsealed');
  });
});

describe('describeLegSurface', () => {
  it('names the surface of an unsealed leg that includes a short track', () => {
    const leg = { ...buildTotals(100, 0), trackKm: 5 };

    expect(describeLegSurface(leg, 'metric')).toMatch(/^Unsealed\n5\skm 4WD track$/);
  });

  it('names only the track when the rest of the leg is sealed', () => {
    const leg = { ...buildTotals(5, 0), trackKm: 5 };

    expect(describeLegSurface(leg, 'metric')).toMatch(/^5\skm 4WD track$/);
  });
});
