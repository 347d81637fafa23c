import * as Haptics from 'expo-haptics';
import { useCallback, useEffect, useMemo, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDragStore } from './drag-store';
import type { EditActions } from './editor-actions';
import type { EditorRow } from './rows';
import { resolveDrop } from './stop-moves';

type ListProps = Required<
  Pick<
    DraggableFlatListProps<EditorRow>,
    'data' | 'onAnimValInit' | 'onDragBegin' | 'onPlaceholderIndexChange' | 'onDragEnd'
  >
>;
type ListValues = Parameters<ListProps['onAnimValInit']>[0];

type StopDrag = {
  listProps: ListProps;
  /** Records where the touch that starts a drag lies in the window. */
  setTouchOrigin: (pageY: number) => void;
};

/** How far above the list a touch must be to count as over the remove target. */
const REMOVE_TARGET_MARGIN = 8;

function clearDrag(): void {
  useDragStore.setState(useDragStore.getInitialState());
}

function setIsOverRemoveTarget(isOverRemoveTarget: boolean): void {
  if (!useDragStore.getState().drop) return;
  useDragStore.setState({ isOverRemoveTarget });
  if (isOverRemoveTarget) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
}

/**
 * Connects the draggable list inside `containerRef` to the drag store and to `actions`. The list's
 * data omits `rows[0]`, the first day heading, so that no stop can be dragged above it.
 */
export function useStopDrag(
  rows: EditorRow[],
  containerRef: RefObject<View | null>,
  actions: EditActions,
): StopDrag {
  const [listValues, setListValues] = useState<ListValues | null>(null);
  const touchTranslation = listValues?.touchTranslate;
  const isDraggingCell = listValues?.isDraggingCell;
  const removeTargetTranslation = useSharedValue(-Infinity);

  useAnimatedReaction(
    () =>
      isDraggingCell?.value && touchTranslation
        ? touchTranslation.get() < removeTargetTranslation.get()
        : null,
    (isOver, wasOver) => {
      if (isOver !== null && isOver !== wasOver) scheduleOnRN(setIsOverRemoveTarget, isOver);
    },
    [isDraggingCell, touchTranslation],
  );

  // The list does not call onDragEnd when it unmounts during a drag.
  useEffect(() => clearDrag, []);

  const setTouchOrigin = useCallback(
    (pageY: number) => {
      removeTargetTranslation.set(-Infinity);
      containerRef.current?.measureInWindow((_x, listTop) =>
        removeTargetTranslation.set(listTop - REMOVE_TARGET_MARGIN - pageY),
      );
    },
    [containerRef, removeTargetTranslation],
  );

  const listProps: ListProps = {
    data: useMemo(() => rows.slice(1), [rows]),
    onAnimValInit: setListValues,
    onDragBegin: (index) => {
      useDragStore.setState({ drop: resolveDrop(rows, index + 1, index + 1) });
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    },
    onPlaceholderIndexChange: (index) => {
      const draggedKey = useDragStore.getState().drop?.row.key;
      const fromIndex = rows.findIndex(({ key }) => key === draggedKey);
      useDragStore.setState({ drop: resolveDrop(rows, fromIndex, index + 1) });
      void Haptics.selectionAsync();
    },
    onDragEnd: ({ from, to }) => {
      const { isOverRemoveTarget } = useDragStore.getState();
      const drop = resolveDrop(rows, from + 1, to + 1);
      clearDrag();
      if (!drop) return;
      if (isOverRemoveTarget) actions.removeStop(drop.row.stop.id);
      else actions.moveStop(drop.row.stop.id, drop.destination);
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    },
  };
  return { listProps, setTouchOrigin };
}
