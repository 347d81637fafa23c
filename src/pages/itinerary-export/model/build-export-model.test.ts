import {
  buildItinerary,
  buildLongItinerary,
  buildTestStop,
  buildTestTimeline,
} from '@test/itineraries';

import { buildExportModel } from './build-export-model';

function buildModel(itinerary, legs = {}) {
  return buildExportModel(buildTestTimeline(itinerary, legs), {
    units: 'metric',
    includesNotes: true,
    includesIntentions: true,
  });
}

const TRACK = buildTestStop('Track', {
  category: 'track',
  lat: -33,
  lng: 145,
  trackDirection: 'forward',
  track: {
    lengthKm: 200,
    points: [
      { lat: -33, lng: 144 },
      { lat: -33, lng: 146 },
    ],
  },
});

function listPinNumbers({ stopPins }) {
  return stopPins.filter((pin) => !pin.isDimmed).map((pin) => Number(pin.label));
}

it.each([
  ['2026-11-03-ab12cd34-d94a92c6', 'Road data: OpenStreetMap, 3 November 2026.'],
  ['undated-ab12cd34-d94a92c6', 'Road data: OpenStreetMap.'],
])('credits the road data of version %s', (dataVersion, expectedText) => {
  const model = buildModel(buildItinerary([['A', 'B']]), { B: { dataVersion } });

  expect(model.roadDataText).toBe(expectedText);
});

it('numbers the start and each day end on the cover map of a long itinerary', () => {
  expect(listPinNumbers(buildModel(buildLongItinerary(3, 5)).mapOverlay)).toEqual([1, 5, 10, 15]);
});

describe('days', () => {
  it('numbers the previous overnight stop on the map of a day', () => {
    const model = buildModel(buildItinerary([['A', 'B'], ['C'], ['D']]));

    expect(listPinNumbers(model.days[1].mapOverlay)).toEqual([2, 3]);
  });

  it('gives the 4WD track distance of a leg', () => {
    const leg = { distanceKm: 50, unsealedKm: 20, trackKm: 6 };

    const model = buildModel(buildItinerary([['A', 'B']]), { B: leg });

    expect(model.days[0].stops[1].leg.surfaceText).toBe('20 km unsealed · 6 km 4WD track');
  });

  it('states that the leg of a track ends at its far end', () => {
    expect(buildModel(buildItinerary([['A', TRACK]])).days[0].stops[1].trackText).toBe(
      '200 km long. The distance and time are to its far end.',
    );
  });

  it('titles a day from the previous night to its last stop', () => {
    const model = buildModel(
      buildItinerary([
        ['gloucester', 'polblue'],
        ['moonanFlat', 'scone'],
      ]),
    );

    expect(model.days[1]).toMatchObject({ title: 'Polblue to Scone', subtitle: 'via Moonan Flat' });
  });

  it('keeps a day with no stops', () => {
    const model = buildModel(buildItinerary([['polblue'], [], ['scone']]));

    expect(model.days[1]).toMatchObject({
      label: 'Day 2',
      subtitle: 'Staying at Polblue Campground',
    });
  });

  it('shows an arrival in the time zone of its stop', () => {
    const brokenHill = buildTestStop('B', { timeZone: 'Australia/Broken_Hill' });
    const itinerary = buildItinerary([['A', brokenHill]], { startDate: '2027-01-15' });

    const model = buildModel(itinerary, { B: { durationMin: 120 } });

    expect(model.days[0].stops[1]).toMatchObject({
      timeText: '9:30 am',
      zoneChangeText: 'Clocks go back 30 min · ACDT',
    });
  });

  it('gives a day the same amount of map data in a longer itinerary', () => {
    const countRouteLines = (dayCount) =>
      buildModel(buildLongItinerary(dayCount, 4)).days[2].mapOverlay.routeLines.length;

    expect(countRouteLines(60)).toBe(countRouteLines(6));
  });
});

describe('unsealed distance', () => {
  it.each([
    ['None', { distanceKm: 50 }],
    ['20 km', { distanceKm: 50, unsealedKm: 20 }],
    ['0 km', { distanceKm: 50, unrecordedKm: 20 }],
    ['Unknown', null],
  ])('reads %s for the leg %j', (expectedText, leg) => {
    expect(buildModel(buildItinerary([['A', 'B']]), { B: leg }).totals.unsealedText).toBe(
      expectedText,
    );
  });
});

describe('fuel plan', () => {
  const itinerary = buildItinerary([
    ['A', 'B'],
    [buildTestStop('C', { hasFuel: true }), 'D'],
  ]);
  const legs = { B: { distanceKm: 100 }, C: { distanceKm: 50 }, D: { distanceKm: 900 } };

  it('measures a gap across days', () => {
    const labels = buildModel(itinerary, legs).fuelPlan.gaps.map((gap) => gap.label);

    expect(labels).toEqual(['150 km between fills', '900 km to the finish']);
  });

  it('gives each fill the distance that its tank must cover', () => {
    const stops = buildModel(itinerary, legs).days.flatMap((day) => day.stops);

    expect(stops.map((stop) => stop.fillText)).toEqual([
      'Start full · next fill 150 km',
      null,
      'Fill up · 900 km to the finish',
      null,
    ]);
  });

  it('excludes a ferry from the distance of each marker', () => {
    const ferryLegs = { ...legs, B: { distanceKm: 500, ferryKm: 400 } };

    expect(buildModel(itinerary, ferryLegs).fuelPlan.gaps[0]).toMatchObject({
      label: '150 km between fills',
      overnightMarkers: [{ detailText: 'Night 1 · km 100' }],
      end: { detailText: 'Fill up · km 150' },
    });
  });

  it('flags only the gap beyond the range', () => {
    expect(buildModel(itinerary, legs).fuelPlan.gaps.map((gap) => gap.exceedsRange)).toEqual([
      false,
      true,
    ]);
  });

  it('does not say to fill up at a first stop that sells no fuel', () => {
    expect(buildModel(itinerary, legs).fuelPlan.gaps[0].start.detailText).toBe('Start full · km 0');
  });

  it('gives no distance from the start when a leg is approximate', () => {
    expect(buildModel(itinerary, { ...legs, B: null }).fuelPlan.gaps[0].end.detailText).toBe(
      'Fill up',
    );
  });
});

describe('warnings', () => {
  it('lists a recurring warning once, with its days', () => {
    const ferry = { distanceKm: 10, ferryKm: 5 };
    const itinerary = buildItinerary([['A', 'B'], ['C'], ['D'], ['E']]);

    const { warnings } = buildModel(itinerary, { B: ferry, C: ferry, E: ferry });

    expect(warnings.filter((warning) => warning.icon === 'ferry')).toMatchObject([
      { daysText: 'Days 1–2, 4' },
    ]);
  });
});

describe('intentions', () => {
  const datedItinerary = buildItinerary([['A', 'B']], { startDate: '2027-05-14' });

  it('sets the overdue time five hours after the hour that follows the last arrival', () => {
    const { intentions } = buildModel(datedItinerary, { B: { durationMin: 404 } });

    expect(intentions.overdue).toEqual({
      dayText: 'Fri 14 May',
      timeText: '8:00 pm',
      zoneText: 'AEST, Sydney time',
    });
  });

  it('dates an overdue time after midnight on the next day', () => {
    const { intentions } = buildModel(datedItinerary, { B: { durationMin: 720 } });

    expect(intentions.overdue).toMatchObject({ dayText: 'Sat 15 May', timeText: '1:00 am' });
  });

  it('leaves the overdue time blank when the last arrival is unknown', () => {
    expect(buildModel(datedItinerary, { B: null }).intentions.overdue.timeText).toBeNull();
  });

  it('counts days and omits daylight saving when there is no start date', () => {
    const { intentions } = buildModel(buildItinerary([['A'], ['B']]), { B: { durationMin: 720 } });

    expect(intentions.overdue).toMatchObject({ dayText: 'Day 3', zoneText: 'Sydney time' });
  });

  it('gives the far end as the position of a day that ends with a track', () => {
    const { intentions } = buildModel(buildItinerary([['A', TRACK]]));

    expect(intentions.positions[0]).toMatchObject({
      name: 'Track (far end)',
      coordinatesText: '-33.00000, 146.00000',
    });
  });

  it('lists the position of a night after a day with no stops', () => {
    const { intentions } = buildModel(buildItinerary([['A', 'B'], [], ['C']]));

    expect(intentions.positions.map((position) => position.name)).toEqual(['B', 'B', 'C']);
  });
});
