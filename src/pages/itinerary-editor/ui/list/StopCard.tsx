import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { formatZoneShift } from '@/entities/itinerary';
import { joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { SHADOWS } from '@/shared/theme';
import { Badge, Icon, Text, Thumbnail, Touchable } from '@/shared/ui';

import { describeStop, describeStopTime } from '../../lib/describe-stop';
import { useDragStore } from '../../model/drag-store';
import type { EditorActions } from '../../model/editor-actions';
import type { StopRow } from '../../model/rows';
import { WarningStrip } from '../WarningStrip';
import { DetailLine } from './DetailLine';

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

/** The stop's time, or while it is dragged over another day, that move. */
function StopTime({ row, isDragged }: Pick<StopCardProps, 'row' | 'isDragged'>): ReactNode {
  const dayIndex = useDragStore(({ drop }) => (isDragged && drop ? drop : row).dayIndex);
  if (dayIndex !== row.dayIndex) {
    return (
      <DetailLine
        icon={dayIndex < row.dayIndex ? 'arrow-up' : 'arrow-down'}
        text={`From Day ${row.dayIndex + 1} to Day ${dayIndex + 1}`}
        color="accent"
      />
    );
  }
  const isLate = row.warnings.some(({ kind }) => kind === 'lateArrival');
  const color = (row.arrival ?? row.departure) ? 'text' : 'textSecondary';
  return (
    <DetailLine
      icon="clock-outline"
      text={describeStopTime(row)}
      color={isLate ? 'warning' : color}
    />
  );
}

export function StopCard({ row, isDragged, actions, onDragStart }: StopCardProps): ReactNode {
  const { stop, number, isOvernight, zoneShiftMin } = row;
  const description = describeStop(row, useUnits());
  const zoneShift = zoneShiftMin !== 0 && formatZoneShift(zoneShiftMin);
  const warnings = row.warnings.filter(({ target }) => target === 'stop');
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
          className="flex-1 flex-row gap-3 py-2 pl-2"
          onPress={() => actions.openSheet({ kind: 'stop', stopId: stop.id })}
        >
          <Thumbnail landscape={stop.landscape} category={stop.category} size={56} />
          <View className="flex-1">
            <StopTime row={row} isDragged={isDragged} />
            <Text variant="card" numberOfLines={2}>
              {stop.name}
            </Text>
            <View className="min-h-5 flex-row flex-wrap content-center items-center gap-x-1">
              <Text variant="caption" color="textSecondary" className="shrink">
                {isOvernight && !stop.track ? `${description} ·` : description}
              </Text>
              {isOvernight && <Badge label="Overnight" icon="weather-night" tone="overnight" />}
            </View>
            {zoneShift && <DetailLine icon="earth" text={zoneShift} color="overnight" />}
            {stop.note !== '' && (
              <DetailLine icon="note-text-outline" text={stop.note} className="pt-0.5" />
            )}
          </View>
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
      {warnings.map((warning) => (
        <WarningStrip
          key={warning.id}
          warning={warning}
          onFix={actions.applyFix}
          className={warning === warnings.at(-1) ? 'rounded-b-[15px]' : 'mb-px'}
        />
      ))}
    </View>
  );
}
