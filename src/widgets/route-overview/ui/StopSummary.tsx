import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatZoneShift } from '@/entities/itinerary';
import { useUnits } from '@/shared/preferences';
import { Badge, RowThumbnail, Text } from '@/shared/ui';

import { describeStop, describeStopTime } from '../lib/describe-stop';
import type { StopDetails } from '../model/stop-details';
import { DetailLine } from './DetailLine';

type StopSummaryProps = {
  details: StopDetails;
  /** Replaces the time above the name. */
  overline?: ReactNode;
  /** Truncates the note. Default: the whole note. */
  noteLineCount?: number;
};

function StopTime({ details }: { details: StopDetails }): ReactNode {
  const isLate = details.warnings.some(({ kind }) => kind === 'lateArrival');
  const color = (details.arrival ?? details.departure) ? 'text' : 'textSecondary';
  return (
    <DetailLine
      icon="clock-outline"
      text={describeStopTime(details)}
      color={isLate ? 'warning' : color}
    />
  );
}

/** The content of a stop's card: its thumbnail, time, name, category and note. */
export function StopSummary({ details, overline, noteLineCount }: StopSummaryProps): ReactNode {
  const { stop, isOvernight, zoneShiftMin } = details;
  const description = describeStop(details, useUnits());
  return (
    <View className="flex-row gap-3">
      <RowThumbnail landscape={stop.landscape} category={stop.category} size={56} />
      <View className="flex-1">
        {overline ?? <StopTime details={details} />}
        <Text variant="card" numberOfLines={3}>
          {stop.name}
        </Text>
        <View className="min-h-5 flex-row flex-wrap content-center items-center gap-x-1.5">
          <Text variant="caption" color="textSecondary" className="shrink">
            {description}
          </Text>
          {isOvernight && <Badge label="Overnight" icon="weather-night" tone="overnight" />}
        </View>
        {zoneShiftMin !== 0 && (
          <DetailLine icon="earth" text={formatZoneShift(zoneShiftMin)} color="overnight" />
        )}
        {stop.note !== '' && (
          <DetailLine
            icon="note-text-outline"
            text={stop.note}
            numberOfLines={noteLineCount}
            className="pt-0.5"
          />
        )}
      </View>
    </View>
  );
}
