import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { RouteTotals } from '@/entities/itinerary';
import { formatDistance, formatDuration, type Units } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { FontScaleLimit, Icon, Skeleton, Text, Touchable, useHasLargeText } from '@/shared/ui';

import { formatUnsealedRange } from '../lib/summarise-surface';

type RouteSummaryBarProps = { totals: RouteTotals; isRouting: boolean; onPress?: () => void };

/** `value` is null while a leg is approximate. */
type Statistic = { label: string; value: string | null };

function listStatistics(totals: RouteTotals, units: Units): Statistic[] {
  const { distanceKm, durationMin, isApproximate } = totals;
  return [
    { label: isApproximate ? 'Total, approx.' : 'Total', value: formatDistance(distanceKm, units) },
    { label: 'Drive time', value: durationMin === null ? null : formatDuration(durationMin) },
    { label: 'Unsealed', value: isApproximate ? null : formatUnsealedRange(totals, units) },
  ];
}

export function RouteSummaryBar({ totals, isRouting, onPress }: RouteSummaryBarProps): ReactNode {
  const statistics = listStatistics(totals, useUnits());
  const hasLargeText = useHasLargeText();
  const description = statistics.map(({ label, value }) => `${label} ${value ?? 'unknown'}`);
  const barProps = {
    'aria-label': `Route summary: ${description.join(', ')}`,
    className:
      'flex-row items-center gap-2.5 rounded-button bg-surfaceVariant py-[9px] pl-3.5 pr-2',
  };
  const columns = statistics.map(({ label, value }, index) => (
    <Fragment key={index}>
      {index > 0 && !hasLargeText && <View className="w-px self-stretch bg-outline" />}
      <View className="shrink grow justify-between">
        {value === null && isRouting ? (
          <Skeleton className="my-1 h-3 w-14 rounded-full" />
        ) : (
          <Text variant="card" weight="bold">
            {value ?? '–'}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
    </Fragment>
  ));
  const content = (
    <View className={`flex-1 flex-row gap-x-2.5 gap-y-1 ${hasLargeText ? 'flex-wrap' : ''}`}>
      <FontScaleLimit>{columns}</FontScaleLimit>
    </View>
  );

  if (!onPress) {
    return (
      <View accessible role="summary" {...barProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable accessibilityHint="Opens the route map" onPress={() => onPress()} {...barProps}>
      {content}
      <View className="-ml-2">
        <Icon name="chevron-right" color="textSecondary" />
      </View>
    </Touchable>
  );
}
