import { buildItinerary, buildTestStop, buildTestTimeline } from '@test/itineraries';

import { formatClockTime } from '../../lib/format-time';
import { buildMapOverlay } from '../../lib/map-overlay';
import type { ZonedTime } from '../../lib/zoned-time';

const formatTime = (time: ZonedTime | null) => time && formatClockTime(time);

describe('legs between days', () => {
  const timeline = buildTestTimeline(buildItinerary([['A', 'B'], [], ['C']]), {
    B: { distanceKm: 100 },
    C: { distanceKm: 50 },
  });

  it('counts a leg on the day that it ends', () => {
    expect(timeline.days.map((day) => day.totals.distanceKm)).toEqual([100, 0, 50]);
    expect(timeline.totals.distanceKm).toBe(150);
  });

  it('draws the leg from the previous night on its day’s map', () => {
    const { routeLines } = buildMapOverlay(timeline, { dayIndex: 2 });

    expect(routeLines?.map((line) => line.isDimmed)).toEqual([true, false]);
  });

  it('spends the night of an empty day where the previous day ended', () => {
    expect(timeline.days.map((day) => day.overnightStop?.id)).toEqual(['B', 'B', undefined]);
  });
});

it('measures 0 km between two visits to one place, with no route request', () => {
  const itinerary = buildItinerary([['B'], [buildTestStop('B', { id: 'B2' })]]);

  const { totals } = buildTestTimeline(itinerary, { B2: null });

  expect(totals).toMatchObject({ distanceKm: 0, durationMin: 0, isApproximate: false });
});

it('adds drive times and stays to the departure time', () => {
  const itinerary = buildItinerary([['A', buildTestStop('B', { stayDurationMin: 45 }), 'C']]);

  const { stops } = buildTestTimeline(itinerary, {
    B: { durationMin: 54 },
    C: { durationMin: 37 },
  });

  expect(stops.map(({ arrival }) => formatTime(arrival))).toEqual([null, '8:54 am', '10:16 am']);
});

describe('with an approximate leg', () => {
  const timeline = buildTestTimeline(buildItinerary([['A', 'B', 'C'], ['D']]), {
    B: null,
    D: { durationMin: 60 },
  });

  it('gives no arrival time until the next day', () => {
    expect(timeline.stops.map(({ arrival }) => formatTime(arrival))).toEqual([
      null,
      null,
      null,
      '9:00 am',
    ]);
  });

  it('marks its day and the trip approximate, with no drive time', () => {
    expect(timeline.days.map((day) => day.totals.isApproximate)).toEqual([true, false]);
    expect(timeline.totals).toMatchObject({ isApproximate: true, durationMin: null });
  });
});

it('arrives in Broken Hill at 9:30 am after 120 minutes from Wilcannia at 8:00 am', () => {
  const brokenHill = buildTestStop('Broken Hill', { timeZone: 'Australia/Broken_Hill' });
  const itinerary = buildItinerary([['Wilcannia', brokenHill]], { startDate: '2027-01-15' });

  const [, entry] = buildTestTimeline(itinerary, { 'Broken Hill': { durationMin: 120 } }).stops;

  expect(formatTime(entry.arrival)).toBe('9:30 am');
  expect(entry.zoneShiftMin).toBe(-30);
});

it('keeps dates and departure times across the start of daylight saving', () => {
  const itinerary = buildItinerary([['A'], ['B'], ['C']], { startDate: '2027-10-02' });

  const { days } = buildTestTimeline(itinerary);

  expect(days.map((day) => `${day.date} ${formatTime(day.departure)}`)).toEqual([
    '2027-10-02 8:00 am',
    '2027-10-03 8:00 am',
    '2027-10-04 8:00 am',
  ]);
});

it('gives the sunset and the next sunrise where the day ends', () => {
  const itinerary = buildItinerary([['gloucester', 'polblue'], []], { startDate: '2027-05-14' });

  const [day] = buildTestTimeline(itinerary).days;

  expect(formatTime(day.sunset)).toMatch(/^5:(0[5-9]|10) pm$/);
  expect(formatTime(day.nextSunrise)).toMatch(/^6:3[3-8] am$/);
});

it('gives no sun times without a start date', () => {
  expect(buildTestTimeline(buildItinerary([['polblue']])).days[0].sunset).toBeNull();
});

describe('a day that ends on a track from the Northern Territory into Western Australia', () => {
  const points = [
    { lat: -19.9, lng: 130.5 },
    { lat: -19.9, lng: 128 },
  ];
  const track = buildTestStop('Tanami', {
    lat: -19.9,
    lng: 129.25,
    timeZone: 'Australia/Darwin',
    category: 'track',
    track: { lengthKm: 270, points },
  });
  const buildDay = (stop) =>
    buildTestTimeline(buildItinerary([[stop]], { startDate: '2027-07-01' }), {
      Tanami: { durationMin: 300 },
    }).days[0];

  it('arrives in the zone of the far end', () => {
    expect(formatTime(buildDay(track).stops[0].arrival)).toBe('11:30 am');
  });

  it('has the sunset of the far end', () => {
    const camp = buildTestStop('Camp', { ...points[1], timeZone: 'Australia/Perth' });

    expect(buildDay(track).sunset).toEqual(buildDay(camp).sunset);
  });
});
