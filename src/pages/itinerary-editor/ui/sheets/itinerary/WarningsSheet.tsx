import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatDayDate, type RouteWarning, type Timeline } from '@/entities/itinerary';
import { joinDetails } from '@/shared/lib';
import { Button, EmptyState, Notice, Sheet, Text } from '@/shared/ui';
import { WarningStrip } from '@/widgets/route-overview';

import type { ItinerarySheetProps } from '../sheet-props';

const PAGE_SIZE = 30;

/** Returns "Day 2 · Sat 15 May · Drive to Scone". */
function describeTarget({ dayIndex, target, stopId }: RouteWarning, timeline: Timeline): string {
  const day = timeline.days[dayIndex];
  const stopName = day?.stops.find(({ stop }) => stop.id === stopId)?.stop.name;
  return joinDetails(
    `Day ${dayIndex + 1}`,
    day?.date && formatDayDate(day.date),
    target === 'stop' && stopName,
    target === 'leg' && `Drive to ${stopName}`,
  );
}

export function WarningsSheet({ isOpen, timeline, actions }: ItinerarySheetProps): ReactNode {
  const { itinerary, warnings, totals } = timeline;
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Sheet isOpen={isOpen} title="Things to check" onClose={actions.closeSheet}>
      {warnings.length === 0 && (
        <EmptyState
          icon="clipboard-check-outline"
          title="Nothing flagged"
          message="We look for late arrivals, long days, fuel gaps, and the seasonal closures and permits that we know of."
        />
      )}
      {warnings.slice(0, shownCount).map((warning) => (
        <View key={warning.id} className="gap-1.5">
          <Text variant="caption" weight="semibold" color="textSecondary" className="px-1">
            {describeTarget(warning, timeline)}
          </Text>
          <WarningStrip warning={warning} className="rounded-button" onFix={actions.applyFix} />
        </View>
      ))}
      {warnings.length > shownCount && (
        <Button
          label="Show more"
          variant="outline"
          size="medium"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {itinerary.startDate === null && (
        <Notice
          tone="neutral"
          icon="calendar-outline"
          message="Sunsets and seasonal closures depend on when you go."
          action={{ label: 'Add dates', onPress: () => actions.openSheet({ kind: 'startDate' }) }}
        />
      )}
      {totals.isApproximate && (
        <Notice
          tone="neutral"
          message="Drives marked approx. can’t be checked for time, fuel or closures."
        />
      )}
      <Text variant="label" color="textSecondary" className="px-1">
        Rain, fire and works close roads at any time of year. Check with the park or road authority
        before you go.
      </Text>
    </Sheet>
  );
}
