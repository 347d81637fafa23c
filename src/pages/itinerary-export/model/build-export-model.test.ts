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

describe('days', () => {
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

  it('lists the position of a night after a day with no stops', () => {
    const { intentions } = buildModel(buildItinerary([['A', 'B'], [], ['C']]));

    expect(intentions.positions.map((position) => position.name)).toEqual(['B', 'B', 'C']);
  });
});
