import { buildItinerary, buildTestStop, getStopIdsByDay } from '@test/itineraries';

import { addDay, addRestDay, moveDay, removeDay, splitDay } from './day-edits';
import { addStop } from './stop-edits';

it('inserts an empty day between two days', () => {
  expect(getStopIdsByDay(addDay(buildItinerary([['A'], ['B']]), 1))).toEqual([['A'], [], ['B']]);
});

it('refuses a day beyond the 400th', () => {
  expect(() => addDay(buildItinerary(Array(400).fill([])))).toThrow('400 days');
});

it('removes a day with its stops', () => {
  expect(getStopIdsByDay(removeDay(buildItinerary([['A'], ['B']]), 'day-0'))).toEqual([['B']]);
});

it('refuses to remove the only day', () => {
  expect(() => removeDay(buildItinerary([['A']]), 'day-0')).toThrow('at least one day');
});

it('moves a day with its stops', () => {
  const result = moveDay(buildItinerary([['A'], ['B'], ['C']]), 'day-0', 2);

  expect(getStopIdsByDay(result)).toEqual([['B'], ['C'], ['A']]);
});

it('splits a day after the given stop', () => {
  const result = splitDay(buildItinerary([['A', 'B', 'C'], ['D']]), 'B');

  expect(getStopIdsByDay(result)).toEqual([['A', 'B'], ['C'], ['D']]);
});

it('turns a rest day into a driving day when it gets a stop', () => {
  const itinerary = addRestDay(buildItinerary([['A']]));

  const result = addStop(itinerary, buildTestStop('B'), { dayId: itinerary.days[1].id });

  expect(result.days[1].isRestDay).toBe(false);
});
