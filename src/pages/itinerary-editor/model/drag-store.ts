import { create } from 'zustand';

import type { Drop } from './stop-moves';

type DragState = {
  /** What releasing the dragged stop would do. Null while no stop is dragged. */
  drop: Drop | null;
  isOverRemoveTarget: boolean;
};

/** Rows subscribe through selectors, so that a drag re-renders only the parts that it changes. */
export const useDragStore = create<DragState>(() => ({ drop: null, isOverRemoveTarget: false }));

export function useIsDragging(): boolean {
  return useDragStore(({ drop }) => drop !== null);
}

/** Returns the number that the stop now numbered `number` has after `drop`. */
export function getNumberAfterDrop(number: number, drop: Drop | null): number {
  if (!drop) return number;
  if (number > drop.row.number && number <= drop.number) return number - 1;
  if (number < drop.row.number && number >= drop.number) return number + 1;
  return number;
}

/** Returns the number of stops that `drop` adds to the day at `dayIndex`: -1, 0 or 1. */
export function getStopCountChange(dayIndex: number, drop: Drop | null): number {
  return drop ? Number(drop.dayIndex === dayIndex) - Number(drop.row.dayIndex === dayIndex) : 0;
}
