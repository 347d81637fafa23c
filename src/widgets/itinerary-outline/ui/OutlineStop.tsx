import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatSurface, formatTotals, type TimelineStop } from '@/entities/itinerary';
import { CATEGORY_LABELS } from '@/entities/place';
import { joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Badge, Card, Icon, Notice, Skeleton, Text, Thumbnail } from '@/shared/ui';

type OutlineStopProps = { timelineStop: TimelineStop; onPlacePress: (placeId: string) => void };

export function OutlineStop({ timelineStop, onPlacePress }: OutlineStopProps): ReactNode {
  const units = useUnits();
  const { stop, number, leg, isOvernight, warnings } = timelineStop;
  const { placeId } = stop;
  return (
    <View className="gap-2 pb-2">
      {leg && (
        <View className="min-h-[18px] flex-row items-center gap-1.5 pl-11">
          <Icon name={leg.ferryKm > 0 ? 'ferry' : 'car-estate'} size={16} color="textSecondary" />
          {leg.status === 'pending' ? (
            <Skeleton className="h-2.5 w-24 rounded-full" />
          ) : (
            <Text variant="caption" weight="medium" className="flex-1">
              {joinDetails(formatTotals(leg, units), formatSurface(leg, units))}
            </Text>
          )}
        </View>
      )}
      <View className="flex-row items-center gap-2.5">
        <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent px-1">
          <Text variant="caption" weight="bold" color="onAccent">
            {number}
          </Text>
        </View>
        <Card
          className="flex-1 gap-2 p-2"
          onPress={placeId ? () => onPlacePress(placeId) : undefined}
        >
          <View className="flex-row items-center gap-3">
            <Thumbnail landscape={stop.landscape} category={stop.category} size={52} />
            <View className="flex-1 gap-0.5">
              <Text variant="card" numberOfLines={2}>
                {stop.name}
              </Text>
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Text variant="label" color="textSecondary">
                  {placeId ? CATEGORY_LABELS[stop.category] : 'Dropped pin'}
                </Text>
                {isOvernight && <Badge label="Overnight" tone="overnight" icon="weather-night" />}
              </View>
            </View>
          </View>
          {stop.note !== '' && (
            <Text variant="label" className="px-1">
              {stop.note}
            </Text>
          )}
          {warnings.map((warning) => (
            <Notice
              key={warning.id}
              title={warning.title}
              message={warning.detail}
              tone={warning.severity === 'info' ? 'neutral' : 'warning'}
            />
          ))}
        </Card>
      </View>
    </View>
  );
}
