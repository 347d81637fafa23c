import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  formatClockTime,
  formatDayDate,
  formatTotals,
  shortenPlaceName,
} from '@/entities/itinerary';
import { joinDetails, type Units } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Badge, Icon, Text, Touchable } from '@/shared/ui';
import { DetailLine, NightDivider, TargetWarnings } from '@/widgets/route-overview';

import { getStopCountChange, useDragStore } from '../../model/drag-store';
import type { EditorActions } from '../../model/editor-actions';
import type { DayRow } from '../../model/rows';

type DayHeadingProps = { row: DayRow; actions: EditorActions };

function summariseDay({ hasStops, isRestDay, totals }: DayRow, units: Units): string {
  if (hasStops) return formatTotals(totals, units);
  return isRestDay ? 'No driving' : 'No stops yet';
}

function describeDeparture({ departure, originName }: DayRow): string | null {
  if (!departure) return null;
  const time = formatClockTime(departure);
  return originName ? `Leave ${shortenPlaceName(originName)} at ${time}` : `Leave at ${time}`;
}

export const DayHeading = memo(function DayHeading({ row, actions }: DayHeadingProps): ReactNode {
  const { dayId, dayIndex, previousNight, note, warnings } = row;
  const stopCountChange = useDragStore(({ drop }) => getStopCountChange(dayIndex, drop));
  const summary = summariseDay(row, useUnits());
  const title = `Day ${dayIndex + 1}`;
  const date = row.date && formatDayDate(row.date);
  const departure = describeDeparture(row);

  return (
    <View className="px-4">
      {previousNight && <NightDivider night={previousNight} />}
      <Touchable
        aria-label={`${title}: ${joinDetails(date, summary, departure, note)}`}
        accessibilityHint="Opens the day’s options"
        className={`gap-1 pt-3 ${departure && warnings.length === 0 ? '' : 'pb-[9px]'}`}
        onPress={() => actions.openSheet({ kind: 'day', dayId })}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="flex-row items-center gap-0.5">
            <Text variant="section">
              {title}
              {date && <Text color="textSecondary">{`  ${date}`}</Text>}
            </Text>
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </View>
          {/* The summary keeps its space under the badge: a row must not resize during a drag. */}
          <Text
            variant="label"
            color="textSecondary"
            style={{ opacity: stopCountChange === 0 ? 1 : 0 }}
          >
            {summary}
          </Text>
          {stopCountChange !== 0 && (
            <View className="absolute right-0">
              <Badge
                label={stopCountChange > 0 ? '+1 stop' : '−1 stop'}
                tone={stopCountChange > 0 ? 'accent' : 'neutral'}
              />
            </View>
          )}
        </View>
        {note !== '' && <DetailLine icon="note-text-outline" text={note} numberOfLines={2} />}
        {departure && (
          <View className="flex-row items-center gap-2.5 pt-0.5">
            <View className="h-6 w-6 items-center justify-center rounded-full bg-surfaceVariant">
              <Icon name="clock-outline" size={15} color="textSecondary" />
            </View>
            <Text variant="caption" weight="medium" color="textSecondary" className="flex-1">
              {departure}
            </Text>
          </View>
        )}
      </Touchable>
      <TargetWarnings target="day" warnings={warnings} onFix={actions.applyFix} />
    </View>
  );
});
