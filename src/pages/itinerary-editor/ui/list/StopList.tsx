import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import type { Timeline } from '@/entities/itinerary';

import { useFrozenValue } from '../../lib/use-frozen-value';
import { useIsDragging } from '../../model/drag-store';
import type { EditorActions } from '../../model/editor-actions';
import { createRowBuilder, type EditorRow } from '../../model/rows';
import { useScrollToAddedRow } from '../../model/use-scroll-to-added-row';
import { useStopDrag } from '../../model/use-stop-drag';
import { useTouchTracking } from '../../model/use-touch-tracking';
import { DayHeading } from './DayHeading';
import { DragSpacer } from './DragSpacer';
import { DropPlaceholder } from './DropPlaceholder';
import { EmptyDayPrompt } from './EmptyDayPrompt';
import { StopListItem } from './StopListItem';

type StopListProps = {
  timeline: Timeline;
  /** Null lists every day. */
  dayIndex: number | null;
  actions: EditorActions;
  header: ReactNode;
  footer: ReactNode;
};

// The library's default spring delays onDragEnd by about 600 ms.
const DROP_SPRING = { damping: 40, mass: 0.4, stiffness: 1000, energyThreshold: 1e-4 };
const FILL_STYLE = { flex: 1 };

function getRowKey(row: EditorRow): string {
  return row.key;
}

function renderPlaceholder(): ReactElement {
  return <DropPlaceholder />;
}

export function StopList(props: StopListProps): ReactNode {
  // A route or a sync that arrived during a drag would move the rows under the finger.
  const { timeline, dayIndex, actions, header, footer } = useFrozenValue(props, useIsDragging());
  const containerRef = useRef<View>(null);
  const listRef = useRef<FlatList<EditorRow>>(null);
  const [buildRows] = useState(createRowBuilder);
  const rows = useMemo(() => buildRows(timeline, dayIndex), [buildRows, timeline, dayIndex]);
  const [firstRow] = rows;
  const dragProps = useStopDrag(rows, actions);
  const { trackingProps, setTouchOrigin } = useTouchTracking(containerRef, listRef);
  const handleScrollToIndexFailed = useScrollToAddedRow(dragProps.data, listRef);

  const renderRow = useCallback(
    ({ item: row, drag, isActive }: RenderItemParams<EditorRow>) => {
      if (row.kind === 'day') return <DayHeading row={row} actions={actions} />;
      if (row.kind === 'emptyDay') return <EmptyDayPrompt row={row} actions={actions} />;
      const startDrag = (pageY: number): void => {
        setTouchOrigin(pageY);
        drag();
      };
      return (
        <StopListItem row={row} isDragged={isActive} actions={actions} onDragStart={startDrag} />
      );
    },
    [actions, setTouchOrigin],
  );

  return (
    <View
      ref={containerRef}
      collapsable={false}
      role="list"
      aria-label="Days and stops"
      className="flex-1 overflow-hidden"
    >
      <DraggableFlatList
        ref={listRef}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        renderPlaceholder={renderPlaceholder}
        ListHeaderComponent={
          <View>
            {header}
            {firstRow?.kind === 'day' && <DayHeading row={firstRow} actions={actions} />}
          </View>
        }
        ListFooterComponent={
          <View>
            {footer}
            <DragSpacer />
          </View>
        }
        containerStyle={FILL_STYLE}
        style={FILL_STYLE}
        initialNumToRender={8}
        dragItemOverflow
        activationDistance={10}
        animationConfig={DROP_SPRING}
        onScrollToIndexFailed={handleScrollToIndexFailed}
        {...dragProps}
        {...trackingProps}
      />
    </View>
  );
}
