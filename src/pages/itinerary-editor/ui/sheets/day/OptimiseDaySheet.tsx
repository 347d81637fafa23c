import type { ReactNode } from 'react';
import { View } from 'react-native';

import { reorderStops } from '@/entities/itinerary';
import { formatDistance, formatDuration, type Units } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import {
  Badge,
  Button,
  EmptyState,
  ErrorState,
  Notice,
  Sheet,
  SkeletonRows,
  Text,
} from '@/shared/ui';
import { StopNumber } from '@/widgets/route-overview';

import {
  MAX_OPTIMISED_STOP_COUNT,
  useDayOptimisation,
  type OptimisedDay,
} from '../../../api/use-day-optimisation';
import type { DaySheetProps } from '../sheet-props';

function describeResult({ durationMin, distanceKm, savedKm }: OptimisedDay, units: Units): string {
  const result = `The day becomes ${formatDuration(durationMin)} and ${formatDistance(distanceKm, units)}`;
  if (Math.abs(savedKm) < 1) return `${result}.`;
  return `${result}, which is ${formatDistance(Math.abs(savedKm), units)} ${savedKm > 0 ? 'shorter' : 'longer'}.`;
}

function OptimisationPreview({ timeline, timelineDay, actions }: DaySheetProps): ReactNode {
  const units = useUnits();
  const {
    data: optimisedDay,
    error,
    refetch,
  } = useDayOptimisation(timeline.itinerary, timelineDay);
  if (error) {
    return (
      <ErrorState
        isCompact
        error={error}
        offlineMessage="Comparing road times needs a signal. You can still drag stops into order."
        onRetry={() => void refetch()}
      />
    );
  }
  if (!optimisedDay) return <SkeletonRows count={2} />;
  if (optimisedDay.savedMin === 0) {
    return (
      <EmptyState
        icon="check"
        title="Already the quickest order"
        message="We found no order of these stops that saves time."
      />
    );
  }

  const saving = formatDuration(optimisedDay.savedMin);
  const stopIds = optimisedDay.stops.map(({ id }) => id);
  const firstNumber = timelineDay.stops[0]?.number ?? 1;

  function applyOrder(): void {
    actions.closeAndEdit((itinerary) => reorderStops(itinerary, timelineDay.day.id, stopIds), {
      message: `${saving} less driving`,
    });
  }

  return (
    <>
      <Notice
        tone="success"
        icon="clock-fast"
        title={`Saves ${saving}`}
        message={describeResult(optimisedDay, units)}
      />
      <View className="gap-3 px-1">
        {optimisedDay.stops.map((stop, index) => (
          <View key={stop.id} className="flex-row items-center gap-3">
            <StopNumber number={firstNumber + index} />
            <Text variant="card" weight="medium" className="flex-1">
              {stop.name}
            </Text>
            {stop.order !== index && <Badge label={`Was ${firstNumber + stop.order}`} />}
          </View>
        ))}
      </View>
      <Button label="Use this order" onPress={applyOrder} />
    </>
  );
}

export function OptimiseDaySheet(props: DaySheetProps): ReactNode {
  const { day } = props.timelineDay;
  return (
    <Sheet
      isOpen={props.isOpen}
      title={`Optimise Day ${day.index + 1}`}
      subtitle="By road time, with the same start and finish."
      onClose={props.actions.closeSheet}
    >
      {day.stops.length > MAX_OPTIMISED_STOP_COUNT ? (
        <Notice
          message={`We can optimise up to ${MAX_OPTIMISED_STOP_COUNT} stops. Split the day first.`}
        />
      ) : (
        <OptimisationPreview {...props} />
      )}
    </Sheet>
  );
}
