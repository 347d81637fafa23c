import * as Haptics from 'expo-haptics';
import { useEffect, useMemo } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

import { hideToast } from '@/shared/ui';

import { useDragStore } from './drag-store';
import type { EditActions } from './editor-actions';
import type { EditorRow } from './rows';
import { resolveDrop } from './stop-moves';

type DragProps = Pick<
  DraggableFlatListProps<EditorRow>,
  'data' | 'onDragBegin' | 'onPlaceholderIndexChange' | 'onDragEnd'
>;

function clearDrag(): void {
  useDragStore.setState(useDragStore.getInitialState());
}

/**
 * Returns the props that connect a draggable list to the drag store and to `actions`. Its data omits
 * `rows[0]`, the first day heading, so that no stop can be dragged above it.
 */
export function useStopDrag(rows: EditorRow[], actions: EditActions): DragProps {
  // The list does not call onDragEnd when it unmounts during a drag.
  useEffect(() => clearDrag, []);

  return {
    data: useMemo(() => rows.slice(1), [rows]),
    onDragBegin: (index) => {
      hideToast();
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
}
