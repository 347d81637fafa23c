import type { LegRoad } from '@/shared/api';
import { buildItinerary, buildTestStop, buildTestTimeline } from '@test/itineraries';

import { ACCESS_RULES } from '../../config/access-rules';
import { setStartDate } from '../edits/itinerary-edits';
import type { Itinerary } from '../itinerary';

const TOPS = { lat: -31.99, lng: 151.46 };
const LITTLE_MURRAY = buildTestStop('Little Murray Campground', { ...TOPS, category: 'campsite' });
const TRACK = { distanceKm: 20, sealedKm: 0, trackKm: 20 };
const FRENCH_LINE = { ...TRACK, name: 'French Line', lat: -26.2, lng: 137 };

function listWarnings(itinerary: Itinerary, kind: string, roads: LegRoad[] = []) {
  return buildTestTimeline(itinerary, { B: { roads } }).warnings.filter(
    (warning) => warning.kind === kind,
  );
}

const buildDrive = (startDate: string) => buildItinerary([['A', 'B']], { startDate });

it.each([
  ['2027-05-31', 0],
  ['2027-06-01', 1],
  ['2027-09-30', 1],
  ['2027-10-01', 0],
])('gives Little Murray on %s %d closure warnings', (startDate, expectedCount) => {
  expect(listWarnings(buildItinerary([[LITTLE_MURRAY]], { startDate }), 'closure')).toHaveLength(
    expectedCount,
  );
});

it.each([
  ['2027-11-30', 0],
  ['2027-12-01', 1],
  ['2028-01-01', 1],
  ['2028-03-15', 1],
  ['2028-03-16', 0],
])('gives a leg along the French Line on %s %d closure warnings', (startDate, expectedCount) => {
  expect(listWarnings(buildDrive(startDate), 'closure', [FRENCH_LINE])).toHaveLength(expectedCount);
});

it('recomputes dated warnings, and keeps the days, when a trip moves 30 days later', () => {
  const days = [['gloucester'], ['cobark'], [LITTLE_MURRAY], ['moonanFlat'], ['scone']];
  const itinerary = buildItinerary(days, { startDate: '2027-05-14' });

  const moved = setStartDate(itinerary, '2027-06-13');

  expect(moved.days).toBe(itinerary.days);
  expect(listWarnings(itinerary, 'closure')).toEqual([]);
  expect(listWarnings(moved, 'closure')).toMatchObject([{ dayIndex: 2, target: 'stop' }]);
});

it('warns of a closure that begins during a stay', () => {
  const itinerary = buildItinerary([[LITTLE_MURRAY], []], { startDate: '2027-05-31' });

  expect(listWarnings(itinerary, 'closure')).toHaveLength(1);
});

it('mentions a closure as information on an undated trip', () => {
  expect(listWarnings(buildItinerary([[LITTLE_MURRAY]]), 'closure')).toMatchObject([
    { severity: 'info' },
  ]);
});

it('leaves the Gloucester to Scone road out of the winter closure', () => {
  const road = { ...TRACK, ...TOPS, name: 'Barrington Tops Forest Road' };

  expect(listWarnings(buildDrive('2027-07-01'), 'closure', [road])).toEqual([]);
});

it('does not take a Kakadu town street with no recorded surface for a closed road', () => {
  const street = { name: null, lat: -12.67, lng: 132.83, distanceKm: 2, sealedKm: 0, trackKm: 0 };

  expect(listWarnings(buildDrive('2027-01-20'), 'closure', [street])).toEqual([]);
});

it('names a permit with its source in any season', () => {
  expect(listWarnings(buildDrive('2027-07-01'), 'permit', [FRENCH_LINE])).toMatchObject([
    { title: 'You need a Desert Parks Pass', target: 'leg', source: { url: expect.any(String) } },
  ]);
});

it('never says that a road is open', () => {
  expect(ACCESS_RULES.filter(({ title, detail }) => /open/i.test(title + detail))).toEqual([]);
});
