import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatClockTime, shortenPlaceName } from '@/entities/itinerary';
import { Icon, Text } from '@/shared/ui';

import type { Night } from '../model/night';

export function NightDivider({ night }: { night: Night }): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5 pt-2.5">
      <View className="h-6 w-6 items-center justify-center rounded-full bg-overnightContainer">
        <Icon name="weather-night" size={15} color="overnight" />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <View className="max-w-full grow flex-row items-center gap-2.5">
          <Text
            variant="caption"
            weight="semibold"
            color="overnight"
            numberOfLines={2}
            className="shrink"
          >
            {`Night ${night.number} at ${shortenPlaceName(night.stopName)}`}
          </Text>
          <View className="h-px grow bg-border" />
        </View>
        {night.sunrise && (
          <Text variant="caption" color="textSecondary">
            {`Sunrise ${formatClockTime(night.sunrise)}`}
          </Text>
        )}
      </View>
    </View>
  );
}
