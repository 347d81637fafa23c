import { buildItinerary, buildTestStop, getStopIdsByDay, PLACES } from '@test/itineraries';

import { snapshotPlace } from '../place-snapshot';
import { findStop } from '../selectors';
import {
  addStop,
  moveStop,
  removeStop,
  reorderStops,
  replaceStopPlace,
  setStayDuration,
  setStopNote,
} from './stop-edits';

describe('moveStop', () => {
  it('appends a stop dropped just above the next day’s header, and renumbers both days', () => {
    const itinerary = buildItinerary([
      ['A', 'B'],
      ['C', 'D'],
    ]);

    const result = moveStop(itinerary, 'D', { dayId: 'day-0', index: 2 });

    expect(getStopIdsByDay(result)).toEqual([['A', 'B', 'D'], ['C']]);
    expect(result.days.map((day) => day.stops.map((stop) => stop.order))).toEqual([[0, 1, 2], [0]]);
  });

  it('keeps the day that its only stop leaves', () => {
    const result = moveStop(buildItinerary([['A'], []]), 'A', { dayId: 'day-1', index: 0 });

    expect(getStopIdsByDay(result)).toEqual([[], ['A']]);
  });

  it('moves a stop within its day', () => {
    const result = moveStop(buildItinerary([['A', 'B', 'C']]), 'C', { dayId: 'day-0', index: 0 });

    expect(getStopIdsByDay(result)).toEqual([['C', 'A', 'B']]);
  });

  it('returns the same itinerary when the stop is dropped where it was', () => {
    const itinerary = buildItinerary([['A', 'B']]);

    expect(moveStop(itinerary, 'B', { dayId: 'day-0', index: 1 })).toBe(itinerary);
  });

  it('refuses a day that no longer exists', () => {
    expect(() => moveStop(buildItinerary([['A']]), 'A', { dayId: 'removed', index: 0 })).toThrow(
      'no longer',
    );
  });
});

it('keeps stops in the order in which they are added', () => {
  const result = ['Sydney', 'Dubbo', 'Katoomba'].reduce(
    (itinerary, id) => addStop(itinerary, buildTestStop(id), { dayId: 'day-0' }),
    buildItinerary([[]]),
  );

  expect(getStopIdsByDay(result)).toEqual([['Sydney', 'Dubbo', 'Katoomba']]);
});

describe('addStop with no index', () => {
  const addToFirstDay = (days: string[][]) =>
    getStopIdsByDay(addStop(buildItinerary(days), buildTestStop('new'), { dayId: 'day-0' }))?.[0];

  it('keeps a campsite as the overnight stop when a later day continues from it', () => {
    expect(addToFirstDay([['A', 'polblue'], ['B']])).toEqual(['A', 'new', 'polblue']);
  });

  it('appends after a campsite that ends the route', () => {
    expect(addToFirstDay([['A', 'polblue'], []])).toEqual(['A', 'polblue', 'new']);
  });

  it('appends after a town that starts the route', () => {
    expect(addToFirstDay([['scone'], ['B']])).toEqual(['scone', 'new']);
  });

  it('appends after a lookout', () => {
    expect(addToFirstDay([['A', 'cobark'], ['B']])).toEqual(['A', 'cobark', 'new']);
  });
});

it('removes only the chosen visit to a place that is visited twice', () => {
  const itinerary = buildItinerary([
    ['A', 'B'],
    [buildTestStop('B', { id: 'B2' }), 'C'],
  ]);

  expect(getStopIdsByDay(removeStop(itinerary, 'B2'))).toEqual([['A', 'B'], ['C']]);
});

it('refuses a stop beyond the 1,500th', () => {
  const itinerary = buildItinerary([Array.from({ length: 1500 }, (_, index) => `stop-${index}`)]);

  expect(() => addStop(itinerary, buildTestStop('A'), { dayId: 'day-0' })).toThrow('1,500 stops');
});

it('reorders a day by stop ids', () => {
  const result = reorderStops(buildItinerary([['A', 'B', 'C']]), 'day-0', ['A', 'C', 'B']);

  expect(getStopIdsByDay(result)).toEqual([['A', 'C', 'B']]);
});

it('ignores an order that was computed before a stop was added', () => {
  const itinerary = buildItinerary([['A', 'B', 'C']]);

  expect(reorderStops(itinerary, 'day-0', ['B', 'A'])).toBe(itinerary);
});

it('keeps the note and a custom length of stay when the place is replaced', () => {
  const itinerary = buildItinerary([[buildTestStop('A', { note: 'Lunch', stayDurationMin: 95 })]]);

  const result = replaceStopPlace(itinerary, 'A', snapshotPlace(PLACES.scone));

  expect(findStop(result, 'A')?.stop).toMatchObject({
    name: 'Scone',
    note: 'Lunch',
    stayDurationMin: 95,
  });
});

it('keeps the identity of every other stop and day when a note changes', () => {
  const itinerary = buildItinerary([['A', 'B'], ['C']]);

  const result = setStopNote(itinerary, 'A', 'Fill the jerry cans');

  expect(result.days[0].stops[1]).toBe(itinerary.days[0].stops[1]);
  expect(result.days[1]).toBe(itinerary.days[1]);
});

it('removes half an emoji from a note and keeps whole ones', () => {
  const result = setStopNote(buildItinerary([['A']]), 'A', '🦘🦘'.slice(0, 3));

  expect(findStop(result, 'A')?.stop.note).toBe('🦘');
});

it('refuses a note of more than 2,000 characters', () => {
  expect(() => setStopNote(buildItinerary([['A']]), 'A', 'n'.repeat(2001))).toThrow('2,000');
});

it.each([-1, 1441, NaN])('refuses a stay of %d minutes', (stayDurationMin) => {
  expect(() => setStayDuration(buildItinerary([['A']]), 'A', stayDurationMin)).toThrow('24 hours');
});
