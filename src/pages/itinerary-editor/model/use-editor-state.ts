import { useMemo, useState } from 'react';

import type { StopDestination } from '@/entities/itinerary';

import type { EditorActions, EditorSheet, PageActions } from './editor-actions';

type EditorState = {
  actions: EditorActions;
  sheet: EditorSheet | null;
  /** Null while all days are selected. */
  dayIndex: number | null;
  /** Where a tap on the map adds a custom location. Null when a tap adds nothing. */
  pinDestination: StopDestination | null;
};

/** Holds the editor's view state, and extends `pageActions` with the actions that change it. */
export function useEditorState(pageActions: PageActions, dayCount: number): EditorState {
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [dayIndex, setDayIndex] = useState<number | null>(null);
  const [pinDestination, setPinDestination] = useState<StopDestination | null>(null);
  if (dayIndex !== null && dayIndex >= dayCount) setDayIndex(dayCount - 1);

  const actions = useMemo<EditorActions>(
    () => ({
      ...pageActions,
      openSheet: setSheet,
      closeSheet: () => setSheet(null),
      closeAndEdit: (edit, confirmation) => {
        setSheet(null);
        pageActions.applyEdit(edit, confirmation);
      },
      selectDay: setDayIndex,
      startPinDrop: (destination) => {
        setSheet(null);
        setPinDestination(destination);
      },
      endPinDrop: () => setPinDestination(null),
    }),
    [pageActions],
  );
  return { actions, sheet, dayIndex, pinDestination };
}
