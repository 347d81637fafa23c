import { buildItinerary, getStopIdsByDay } from '@test/itineraries';

import { reverseItinerary, setStartDate, setTitle } from './itinerary-edits';

it('keeps each night at its camp when the trip is reversed', () => {
  const itinerary = buildItinerary([
    ['A', 'B', 'camp1'],
    ['C', 'camp2'],
    ['D', 'E'],
  ]);

  expect(getStopIdsByDay(reverseItinerary(itinerary))).toEqual([
    ['E', 'D', 'camp2'],
    ['C', 'camp1'],
    ['B', 'A'],
  ]);
});

it('keeps a rest day at its camp when the trip is reversed', () => {
  const itinerary = buildItinerary([['A', 'camp'], [], ['B']]);

  expect(getStopIdsByDay(reverseItinerary(itinerary))).toEqual([['B', 'camp'], [], ['A']]);
});

it('collapses the white space of a title', () => {
  expect(setTitle(buildItinerary([[]]), '  Cape \n York ').title).toBe('Cape York');
});

it.each(['  ', 't'.repeat(81)])('refuses the title "%s"', (title) => {
  expect(() => setTitle(buildItinerary([[]]), title)).toThrow('80 characters');
});

it.each(['2027-02-30', '14/05/2027', '0027-05-14'])('refuses the start date %s', (startDate) => {
  expect(() => setStartDate(buildItinerary([[]]), startDate)).toThrow('start date');
});
