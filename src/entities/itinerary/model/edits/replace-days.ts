import { shallow } from 'zustand/vanilla/shallow';

import type { Day, Itinerary } from '../itinerary';
import { assertCountLimits } from '../limits';

/** Returns `target` with `changes`, or `target` itself when every value is already the same. */
export function mergeChanges<Target extends object>(
  target: Target,
  changes: Partial<Target>,
): Target {
  const merged = { ...target, ...changes };
  return shallow(target, merged) ? target : merged;
}

function renumberDay(day: Day, index: number): Day {
  const stops = day.stops.map((stop, order) => (stop.order === order ? stop : { ...stop, order }));
  return mergeChanges(day, {
    index,
    stops: shallow(day.stops, stops) ? day.stops : stops,
    isRestDay: day.isRestDay && stops.length === 0,
  });
}

/**
 * Every structural edit ends here. Rewrites `index` and `order` to 0..n-1, checks the limits, and
 * keeps the identity of each day and stop that did not change.
 */
export function replaceDays(itinerary: Itinerary, days: Day[]): Itinerary {
  const renumberedDays = days.map(renumberDay);
  if (shallow(itinerary.days, renumberedDays)) return itinerary;
  const result = { ...itinerary, days: renumberedDays };
  assertCountLimits(result);
  return result;
}

/** Replaces the day `dayId` with the days that `buildDays` returns. Ignores an unknown `dayId`. */
export function replaceDay(
  itinerary: Itinerary,
  dayId: string,
  buildDays: (day: Day) => Day | Day[],
): Itinerary {
  return replaceDays(
    itinerary,
    itinerary.days.flatMap((day) => (day.id === dayId ? buildDays(day) : day)),
  );
}

/** Returns `items` with `item` at `index`, which is clamped to the list. */
export function insertItem<Item>(items: Item[], item: Item, index = items.length): Item[] {
  const boundedIndex = Math.max(0, index);
  return [...items.slice(0, boundedIndex), item, ...items.slice(boundedIndex)];
}
