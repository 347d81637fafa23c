import { useEffect, useRef, type RefObject } from 'react';
import type { FlatListProps } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { EditorRow } from './rows';

type ScrollFailureHandler = FlatListProps<EditorRow>['onScrollToIndexFailed'];

/** The time that the list takes to mount and measure a row. */
const LAYOUT_DELAY_MS = 250;
/** A new day adds two rows. More than that is a replaced plan or a restored day. */
const MAX_ADDED_ROW_COUNT = 2;

/** Scrolls to a stop or day when it is added. Returns the list's `onScrollToIndexFailed`. */
export function useScrollToAddedRow(
  rows: EditorRow[],
  listRef: RefObject<FlatList<EditorRow> | null>,
): ScrollFailureHandler {
  const rowsRef = useRef(rows);
  const animated = !useReducedMotion();

  useEffect(() => {
    const previousKeys = new Set(rowsRef.current.map(({ key }) => key));
    rowsRef.current = rows;
    const addedRows = rows.filter(({ key }) => !previousKeys.has(key));
    const addedKey = addedRows.find(({ kind }) => kind !== 'emptyDay')?.key;
    if (addedKey === undefined || addedRows.length > MAX_ADDED_ROW_COUNT) return;
    setTimeout(() => {
      const index = rowsRef.current.findIndex(({ key }) => key === addedKey);
      if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated });
    }, LAYOUT_DELAY_MS);
  }, [rows, listRef, animated]);

  return ({ index, averageItemLength }) =>
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated });
}
