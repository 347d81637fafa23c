import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { formatZoneShift } from '@/entities/itinerary';
import { joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { SHADOWS } from '@/shared/theme';
import { Icon, Touchable } from '@/shared/ui';
import {
  describeStop,
  describeStopTime,
  DetailLine,
  StopSummary,
  TargetWarnings,
} from '@/widgets/route-overview';

import { useDragStore } from '../../model/drag-store';
import type { EditorActions } from '../../model/editor-actions';
import type { StopRow } from '../../model/rows';

export type StopCardProps = {
  row: StopRow;
  isDragged: boolean;
  actions: EditorActions;
  onDragStart: (pageY: number) => void;
};

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
  { name: 'moveToDay', label: 'Move to another day' },
  { name: 'remove', label: 'Remove' },
];

const DRAGGED_STYLE = { ...SHADOWS.raised, transform: [{ translateX: 6 }, { rotate: '-2deg' }] };

function DayChange({ fromIndex, toIndex }: { fromIndex: number; toIndex: number }): ReactNode {
  return (
    <DetailLine
      icon={toIndex < fromIndex ? 'arrow-up' : 'arrow-down'}
      text={`From Day ${fromIndex + 1} to Day ${toIndex + 1}`}
      color="accent"
    />
  );
}

export function StopCard({ row, isDragged, actions, onDragStart }: StopCardProps): ReactNode {
  const { stop, number, isOvernight, zoneShiftMin } = row;
  const description = describeStop(row, useUnits());
  const zoneShift = zoneShiftMin !== 0 && formatZoneShift(zoneShiftMin);
  const dropDayIndex = useDragStore(({ drop }) => (isDragged && drop ? drop : row).dayIndex);
  const spokenDetails = joinDetails(
    describeStopTime(row),
    description,
    isOvernight && 'Overnight',
    zoneShift,
    stop.note,
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'moveEarlier') actions.moveStopByStep(stop.id, -1);
    else if (nativeEvent.actionName === 'moveLater') actions.moveStopByStep(stop.id, 1);
    else if (nativeEvent.actionName === 'remove') actions.removeStop(stop.id);
    else actions.openSheet({ kind: 'moveStop', stopId: stop.id });
  }

  return (
    <View
      collapsable={false}
      className={`flex-1 rounded-card border bg-surface ${isDragged ? 'border-accent' : 'border-border'}`}
      style={isDragged ? DRAGGED_STYLE : SHADOWS.card}
    >
      <View className="flex-row">
        <Touchable
          aria-label={`Stop ${number}, ${stop.name}: ${spokenDetails}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          className="flex-1 py-2 pl-2"
          onPress={() => actions.openSheet({ kind: 'stop', stopId: stop.id })}
        >
          <StopSummary
            details={row}
            noteLineCount={3}
            overline={
              dropDayIndex === row.dayIndex ? undefined : (
                <DayChange fromIndex={row.dayIndex} toIndex={dropDayIndex} />
              )
            }
          />
        </Touchable>
        {/* A responder rather than a Touchable, whose press delay would let the list scroll first. */}
        <View
          accessible
          role="button"
          aria-label={`Reorder ${stop.name}`}
          accessibilityActions={[{ name: 'activate' }, ...ACCESSIBILITY_ACTIONS]}
          onAccessibilityAction={handleAccessibilityAction}
          onAccessibilityTap={() => actions.openSheet({ kind: 'moveStop', stopId: stop.id })}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => onDragStart(nativeEvent.pageY)}
          className="h-[72px] w-12 touch-none select-none items-center justify-center"
        >
          {isDragged && <View className="absolute h-11 w-11 rounded-full bg-accentContainer" />}
          <Icon name="drag-horizontal-variant" color={isDragged ? 'accent' : 'textSecondary'} />
        </View>
      </View>
      <TargetWarnings target="stop" warnings={row.warnings} onFix={actions.applyFix} />
    </View>
  );
}
