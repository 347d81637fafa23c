import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TimelineStop } from '@/entities/itinerary';
import { Badge, Text, Touchable } from '@/shared/ui';
import { LegSummary, StopNumber } from '@/widgets/route-overview';

type RouteStopRowProps = {
  timelineStop: TimelineStop;
  hasDayHeading: boolean;
  onPress: () => void;
};

export function RouteStopRow({
  timelineStop,
  hasDayHeading,
  onPress,
}: RouteStopRowProps): ReactNode {
  const { stop, leg, number, dayIndex, isOvernight } = timelineStop;
  return (
    <View>
      {hasDayHeading && (
        <Text role="heading" variant="section" className="pb-1 pt-4">{`Day ${dayIndex + 1}`}</Text>
      )}
      {leg && (
        <View className="ml-[11px] border-l-2 border-border pl-[13px]">
          <LegSummary leg={leg} />
          {leg.roadNames.length > 0 && (
            <Text variant="caption" color="textSecondary" className="-mt-1.5 pb-2 pl-2">
              {`via ${leg.roadNames.join(', ')}`}
            </Text>
          )}
        </View>
      )}
      <Touchable
        aria-label={`Show stop ${number}, ${stop.name}, on the map`}
        className="min-h-11 flex-row items-center gap-2.5"
        onPress={() => onPress()}
      >
        <View className="w-6 items-center">
          <StopNumber number={number} />
        </View>
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-1">
          <Text variant="card" className="shrink grow">
            {stop.name}
          </Text>
          {stop.hasFuel && <Badge icon="gas-station-outline" label="Fuel" />}
          {isOvernight && <Badge icon="weather-night" label="Overnight" tone="overnight" />}
        </View>
      </Touchable>
    </View>
  );
}
