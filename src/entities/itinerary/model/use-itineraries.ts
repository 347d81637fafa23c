import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { itineraryStore } from './instances';
import type { Itinerary } from './itinerary';
import { EMPTY_HISTORY, selectListedRecords, selectRecord } from './store/itinerary-store';
import type { RecordState } from './store/record-store';

/** Re-renders when the selected value changes, compared shallowly. */
export function useRecordState<Value>(selectValue: (state: RecordState) => Value): Value {
  return useStore(itineraryStore.state, useShallow(selectValue));
}

/** Returns the current account's itineraries, most recently edited first. */
export function useItineraries(): Itinerary[] {
  return useRecordState((state) => selectListedRecords(state).map(({ itinerary }) => itinerary));
}

export function useItinerary(id: string): Itinerary | null {
  return useRecordState((state) => selectRecord(state, id)?.itinerary ?? null);
}

export function useIsDraft(id: string): boolean {
  return useRecordState((state) => selectRecord(state, id)?.isDraft ?? false);
}

export type UndoState = { canUndo: boolean; canRedo: boolean };

export function useUndoState(id: string): UndoState {
  return useRecordState((state) => {
    const { past, future } = state.histories[id] ?? EMPTY_HISTORY;
    return { canUndo: past.length > 0, canRedo: future.length > 0 };
  });
}

/** Returns how many of the current account's itineraries have edits that the server lacks. */
export function useUnsyncedCount(): number {
  return useRecordState(
    (state) => selectListedRecords(state).filter((record) => record.pendingChange).length,
  );
}
