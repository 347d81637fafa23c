import { buildItinerary, buildTestTimeline, getStopIdsByDay } from '@test/itineraries';

import { setDepartureMinute } from '../edits/day-edits';
import { applyWarningFix } from '../edits/itinerary-edits';

const LEGS = { polblue: { durationMin: 90 } };

/** The sun sets at about 5:08 pm on the default date. */
function buildDay(departureHour: number, startDate: string | null = '2027-05-14') {
  const itinerary = buildItinerary([['gloucester', 'polblue']], { startDate });
  return setDepartureMinute(itinerary, 'day-0', departureHour * 60);
}

it.each([
  [14, []],
  [15, ['Arrives near sunset']],
  [16, ['Arrives after sunset']],
  [23, ['Arrives after sunset']],
])('warns of a 90-minute drive that leaves at %d:00 with %j', (departureHour, expectedTitles) => {
  const [, entry] = buildTestTimeline(buildDay(departureHour), LEGS).stops;

  expect(entry.warnings.map(({ title }) => title)).toEqual(expectedTitles);
});

it('clears a late arrival with its "Leave earlier" fix', () => {
  const itinerary = buildDay(16);
  const [{ fix }] = buildTestTimeline(itinerary, LEGS).warnings;

  expect(fix?.label).toBe('Leave earlier');
  expect(buildTestTimeline(applyWarningFix(itinerary, fix!), LEGS).warnings).toEqual([]);
});

it('splits at a campsite when leaving earlier would mean driving before sunrise', () => {
  const itinerary = buildItinerary([['gloucester', 'polblue', 'cobark', 'scone']], {
    startDate: '2027-05-14',
  });
  const { warnings } = buildTestTimeline(itinerary, { ...LEGS, scone: { durationMin: 480 } });

  const { fix } = warnings.find(({ kind }) => kind === 'lateArrival')!;

  expect(getStopIdsByDay(applyWarningFix(itinerary, fix!))).toEqual([
    ['gloucester', 'polblue'],
    ['cobark', 'scone'],
  ]);
});

it('warns of an evening arrival without a start date', () => {
  expect(buildTestTimeline(buildDay(18, null), LEGS).warnings).toMatchObject([
    { title: 'May arrive after dark' },
  ]);
});

it('warns on the day itself of more than 8 hours of driving', () => {
  const [day] = buildTestTimeline(buildDay(7), { polblue: { durationMin: 481 } }).days;

  expect(day.warnings).toMatchObject([{ kind: 'longDay', stopId: null }]);
});

it('counts time on a ferry as a ferry, not as driving', () => {
  const legs = { polblue: { durationMin: 500, ferryMin: 400, ferryKm: 50 } };

  expect(buildTestTimeline(buildDay(7), legs).warnings).toMatchObject([{ kind: 'ferry' }]);
});
