import type { LegFuelStop } from '@/shared/api';
import { buildItinerary, buildTestStop, buildTestTimeline } from '@test/itineraries';

import { applyWarningFix } from '../edits/itinerary-edits';
import type { Itinerary } from '../itinerary';
import { listStops } from '../selectors';

const VEHICLE = { fuelRangeKm: 500, fuelReservePercent: 20 };
const A_TO_B = buildItinerary([['A', 'B']]);

function buildFuelStop(name: string, distanceKm: number): LegFuelStop {
  const surfaces = { unsealedKm: 0, unrecordedKm: 0, ferryKm: 0, trackKm: 0 };
  return {
    ...buildTestStop(name),
    placeId: name,
    state: 'NSW',
    hasDiesel: null,
    offsetKm: 0,
    fromStart: { distanceKm, sealedKm: distanceKm, ...surfaces },
  };
}

/** The usable range is 400 km. */
function assessFuel(itinerary: Itinerary, legs: Parameters<typeof buildTestTimeline>[1]) {
  const timeline = buildTestTimeline(itinerary, legs, { vehicle: VEHICLE });
  const warnings = timeline.warnings.filter(({ kind }) => /fuel/i.test(kind));
  return { ...timeline.fuelPlan, warnings, titles: warnings.map(({ title }) => title) };
}

it.each([
  [400, 'withinRange'],
  [401, 'noFuel'],
])('rates %d km against the range less the reserve as %s', (distanceKm, expectedStatus) => {
  expect(assessFuel(A_TO_B, { B: { distanceKm } }).status).toBe(expectedStatus);
});

it.each([
  [{ unsealedKm: 100 }, 125],
  [{ unrecordedKm: 100 }, 125],
  [{ unsealedKm: 100, trackKm: 100 }, 175],
  [{ ferryKm: 90 }, 10],
])('counts 100 km with %j as %d sealed km', (surfaces, expectedKm) => {
  expect(assessFuel(A_TO_B, { B: { distanceKm: 100, ...surfaces } }).gaps[0].equivalentKm).toBe(
    expectedKm,
  );
});

it('excludes a ferry from the distance of a gap', () => {
  const { gaps } = assessFuel(A_TO_B, { B: { distanceKm: 740, ferryKm: 435 } });

  expect(gaps).toMatchObject([{ startKm: 0, endKm: 740, distanceKm: 305 }]);
});

it('measures gaps across days, between the stops that sell fuel', () => {
  const itinerary = buildItinerary([
    ['A', 'B'],
    ['scone', 'C'],
  ]);
  const legs = { B: { distanceKm: 200 }, scone: { distanceKm: 150 }, C: { distanceKm: 80 } };

  expect(assessFuel(itinerary, legs).gaps).toMatchObject([
    { startKm: 0, distanceKm: 350 },
    { startKm: 350, distanceKm: 80 },
  ]);
});

describe('with fuel beside a leg that is beyond the range', () => {
  const fuelStops = [
    buildFuelStop('Early', 100),
    buildFuelStop('Late', 350),
    buildFuelStop('Unreachable', 450),
  ];
  const { titles, warnings } = assessFuel(A_TO_B, { B: { distanceKm: 600, fuelStops } });

  it('suggests the last fuel within range', () => {
    expect(titles).toEqual(['Fill up at Late']);
  });

  it('inserts that fuel stop as the fix', () => {
    const stops = listStops(applyWarningFix(A_TO_B, warnings[0].fix!));

    expect(stops).toMatchObject([{ name: 'A' }, { name: 'Late', hasFuel: true }, { name: 'B' }]);
  });
});

it('says to carry extra where no fuel stop can close the gap', () => {
  const fuelStops = [buildFuelStop('Yuendumu', 290)];

  const { titles, warnings } = assessFuel(A_TO_B, { B: { distanceKm: 1060, fuelStops } });

  expect(titles).toEqual(['Fill up at Yuendumu', 'No fuel for 770 km']);
  expect(warnings[1].detail).toContain('between Yuendumu and B. Carry extra for at least 370 km');
});

it('does not suggest a second fill in the town of the last one', () => {
  const fuelStops = [buildFuelStop('Next door', 1)];

  expect(assessFuel(A_TO_B, { B: { distanceKm: 600, fuelStops } }).titles).toEqual([
    'No fuel for 600 km',
  ]);
});

it('says when the suggested fuel stop has no diesel', () => {
  const fuelStops = [{ ...buildFuelStop('Store', 300), hasDiesel: false }];

  const { warnings } = assessFuel(A_TO_B, { B: { distanceKm: 600, fuelStops } });

  expect(warnings[0].detail).toContain('no diesel');
});

describe('with fuel part-way along a track', () => {
  const track = { lengthKm: 700, points: [124, 128].map((lng) => ({ lat: -17, lng })) };
  const itinerary = buildItinerary([['A', buildTestStop('B', { track })]]);
  const assessTrack = (distanceKm: number) =>
    assessFuel(itinerary, { B: { distanceKm, fuelStops: [buildFuelStop('Mt Barnett', 350)] } });

  it('ends a gap at a fill that the range needs', () => {
    expect(assessTrack(720).gaps).toMatchObject([
      { to: { name: 'Mt Barnett' }, startKm: 0, distanceKm: 350, status: 'withinRange' },
      { to: { name: 'B' }, startKm: 350, distanceKm: 370, status: 'withinRange' },
    ]);
  });

  it('names that fill on the leg, as information', () => {
    expect(assessTrack(720).warnings).toMatchObject([
      { title: 'Fill up at Mt Barnett', severity: 'info', fix: null },
    ]);
  });

  it('reports a gap after that fill that still exceeds the range', () => {
    expect(assessTrack(800).gaps.map(({ status }) => status)).toEqual(['withinRange', 'noFuel']);
  });

  it('counts no fill that the range does not need', () => {
    expect(assessTrack(390).gaps).toHaveLength(1);
  });
});

it('never calls a trip within range while a leg is approximate', () => {
  expect(assessFuel(A_TO_B, { B: null }).status).toBe('unknown');
});

it('warns when the straight line alone is beyond the range', () => {
  const itinerary = buildItinerary([['A', buildTestStop('B', { lng: 130 })]]);

  expect(assessFuel(itinerary, { B: null }).titles).toEqual(['Beyond your fuel range']);
});
