import fc from 'fast-check';

import { listStops, moveStop } from '@/entities/itinerary';
import { buildItinerary, buildTestTimeline, getStopIdsByDay } from '@test/itineraries';

import { getNumberAfterDrop } from './drag-store';
import { buildRows } from './rows';
import { findAdjacentDestination, resolveDrop } from './stop-moves';

/** Drags the row of `stopId` to `toIndex`, in the list of all days or of the day at `dayIndex`. */
function dropStop(
  days: string[][],
  stopId: string,
  toIndex: number,
  dayIndex: number | null = null,
) {
  const itinerary = buildItinerary(days);
  const rows = buildRows(buildTestTimeline(itinerary), dayIndex);
  const drop = resolveDrop(
    rows,
    rows.findIndex(({ key }) => key === stopId),
    toIndex,
  )!;
  return { drop, result: moveStop(itinerary, stopId, drop.destination) };
}

describe('resolveDrop', () => {
  it('appends to the previous day when dropped just above a day heading', () => {
    const { result } = dropStop(
      [
        ['A', 'B'],
        ['C', 'D'],
      ],
      'D',
      3,
    );

    expect(getStopIdsByDay(result)).toEqual([['A', 'B', 'D'], ['C']]);
  });

  it('prepends to a day when dropped just below its heading', () => {
    const { result } = dropStop([['A', 'B'], ['C']], 'A', 3);

    expect(getStopIdsByDay(result)).toEqual([['B'], ['A', 'C']]);
  });

  it.each([2, 3])('fills an empty day from either side of its prompt: index %i', (toIndex) => {
    expect(getStopIdsByDay(dropStop([['A'], []], 'A', toIndex).result)).toEqual([[], ['A']]);
  });

  it('counts the stops of earlier days when only one day is listed', () => {
    expect(dropStop([['A'], ['B', 'C']], 'C', 1, 1).drop.number).toBe(2);
  });

  it('previews the numbers that the stops have after any drop', () => {
    const days = [['A', 'B', 'C'], [], ['D'], ['E', 'F']];
    const stopIds = days.flat();

    fc.assert(
      fc.property(
        fc.constantFrom(...stopIds),
        fc.integer({ min: 1, max: 10 }),
        (draggedId, toIndex) => {
          const { drop, result } = dropStop(days, draggedId, toIndex);

          const previewedNumbers = listStops(result).map(({ id }) =>
            id === draggedId ? drop.number : getNumberAfterDrop(stopIds.indexOf(id) + 1, drop),
          );

          expect(previewedNumbers).toEqual([1, 2, 3, 4, 5, 6]);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('findAdjacentDestination', () => {
  const itinerary = buildItinerary([['A', 'B'], ['C']]);

  it.each([
    ['A', 1, { dayId: 'day-0', index: 1 }],
    ['B', 1, { dayId: 'day-1', index: 0 }],
    ['C', -1, { dayId: 'day-0', index: 2 }],
    ['A', -1, null],
    ['C', 1, null],
  ] as const)('moves %s by %i to %j', (stopId, step, expected) => {
    expect(findAdjacentDestination(itinerary, stopId, step)).toEqual(expected);
  });
});
