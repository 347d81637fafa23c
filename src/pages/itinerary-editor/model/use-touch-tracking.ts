import * as Haptics from 'expo-haptics';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { useDragStore, useIsDragging } from './drag-store';
import { computeScrollVelocity, isOverRemoveTarget } from './drag-zones';
import type { EditorRow } from './rows';

type TrackingProps = Required<
  Pick<DraggableFlatListProps<EditorRow>, 'onAnimValInit' | 'autoscrollThreshold' | 'windowSize'>
>;
type ListValues = Parameters<TrackingProps['onAnimValInit']>[0];

type TouchTracking = {
  trackingProps: TrackingProps;
  /** Records where the touch that starts a drag lies in the window. */
  setTouchOrigin: (pageY: number) => void;
};

const BASE_WINDOW_SIZE = 7;
const MAX_FRAME_MS = 100;

function setIsOverRemoveTarget(isOver: boolean): void {
  const state = useDragStore.getState();
  if (!state.drop || state.isOverRemoveTarget === isOver) return;
  useDragStore.setState({ isOverRemoveTarget: isOver });
  if (isOver) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
}

/** Follows the touch of a drag on every frame, to auto-scroll and to detect the remove target. */
export function useTouchTracking(
  containerRef: RefObject<View | null>,
  listRef: RefObject<FlatList<EditorRow> | null>,
): TouchTracking {
  const isDragging = useIsDragging();
  const [listValues, setListValues] = useState<ListValues | null>(null);
  const [scrolledScreenCount, setScrolledScreenCount] = useState(0);
  const originYRef = useRef<number | null>(null);

  const setTouchOrigin = useCallback(
    (pageY: number) => {
      originYRef.current = null;
      setScrolledScreenCount(0);
      containerRef.current?.measureInWindow((_x, listTop) => {
        originYRef.current = pageY - listTop;
      });
    },
    [containerRef],
  );

  useEffect(() => {
    if (!isDragging || !listValues) return;
    const { isDraggingCell, touchTranslate, scrollOffset, scrollViewSize, containerSize } =
      listValues;
    const startOffset = scrollOffset.value;
    let offset = startOffset;
    let previousTimeMs: number | undefined;

    function trackTouch(originY: number, elapsedMs: number): void {
      const translation = touchTranslate.value;
      const listHeight = containerSize.value;
      const touchY = originY + translation;
      setIsOverRemoveTarget(isOverRemoveTarget(touchY));
      const distance = computeScrollVelocity(touchY, translation, listHeight) * elapsedMs;
      if (distance === 0) return;
      offset = Math.max(0, Math.min(offset + distance, scrollViewSize.value - listHeight));
      listRef.current?.scrollToOffset({ offset, animated: false });
      setScrolledScreenCount(Math.floor(Math.abs(offset - startOffset) / listHeight));
    }

    function handleFrame(timeMs: number): void {
      const elapsedMs = Math.min(timeMs - (previousTimeMs ?? timeMs), MAX_FRAME_MS);
      previousTimeMs = timeMs;
      if (originYRef.current !== null && isDraggingCell.value)
        trackTouch(originYRef.current, elapsedMs);
      frameId = requestAnimationFrame(handleFrame);
    }

    let frameId = requestAnimationFrame(handleFrame);
    return () => cancelAnimationFrame(frameId);
  }, [isDragging, listValues, listRef]);

  const trackingProps: TrackingProps = {
    onAnimValInit: setListValues,
    // Disables the library's auto-scroll, which follows the row's edges instead of the touch.
    autoscrollThreshold: -1,
    // The render window grows with the scrolled distance, so that the dragged row stays mounted.
    windowSize: BASE_WINDOW_SIZE + (isDragging ? 2 * scrolledScreenCount : 0),
  };
  return { trackingProps, setTouchOrigin };
}
