import { findStop, type Itinerary, type StopDestination } from '@/entities/itinerary';

import type { EditorRow, StopRow } from './rows';

export type Drop = {
  row: StopRow;
  destination: Required<StopDestination>;
  /** The day index and stop number that the stop has after the drop. */
  dayIndex: number;
  number: number;
};

/**
 * Resolves a drag of `rows[fromIndex]` to `toIndex`, its index after the move. The stop joins the
 * day of the row above it. `rows[0]` is a day heading, which stays first.
 */
export function resolveDrop(rows: EditorRow[], fromIndex: number, toIndex: number): Drop | null {
  const row = rows[fromIndex];
  if (row?.kind !== 'stop') return null;
  const rowsAbove = rows.filter((other) => other !== row).slice(0, Math.max(1, toIndex));
  const { dayId, dayIndex } = rowsAbove.at(-1) ?? row;
  const stopsAbove = rowsAbove.filter(({ kind }) => kind === 'stop');
  const firstNumber = (rows.find((other) => other.kind === 'stop') ?? row).number;
  return {
    row,
    destination: { dayId, index: stopsAbove.filter((other) => other.dayId === dayId).length },
    dayIndex,
    number: firstNumber + stopsAbove.length,
  };
}

/** Returns the destination one step earlier (-1) or later (1), or null at an end of the itinerary. */
export function findAdjacentDestination(
  itinerary: Itinerary,
  stopId: string,
  step: -1 | 1,
): Required<StopDestination> | null {
  const found = findStop(itinerary, stopId);
  if (!found) return null;
  const index = found.stop.order + step;
  if (index >= 0 && index < found.day.stops.length) return { dayId: found.day.id, index };
  const adjacentDay = itinerary.days[found.day.index + step];
  if (!adjacentDay) return null;
  return { dayId: adjacentDay.id, index: step === 1 ? 0 : adjacentDay.stops.length };
}
