import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ZonedTime } from '@/entities/itinerary';
import {
  describeWeatherCode,
  formatRainfall,
  formatTemperature,
  formatWindSpeed,
  type SnapshotState,
  type WeatherSnapshot,
} from '@/entities/weather';
import { useUnits } from '@/shared/preferences';
import { Card, Icon, Notice, Skeleton, Text } from '@/shared/ui';

import { formatLocalTime, listUpcomingDays } from '../lib/local-time';
import { ForecastStrip } from './ForecastStrip';
import { Measurements } from './Measurements';
import { OpenMeteoCredit } from './OpenMeteoCredit';
import { SnapshotHeading } from './SnapshotHeading';

type WeatherCardProps = SnapshotState<WeatherSnapshot> & { now: ZonedTime };

export function WeatherCard({ snapshot, ...props }: WeatherCardProps): ReactNode {
  const units = useUnits();
  const { status, now, refetchSnapshot } = props;
  if (!snapshot && status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label="Loading the weather">
        <Skeleton className="h-64 rounded-card" />
      </View>
    );
  }
  if (!snapshot) {
    const isOffline = status === 'offline';
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        title="Weather unavailable"
        message={isOffline ? 'It will load when you have a signal.' : 'The forecast didn’t load.'}
        action={isOffline ? undefined : { label: 'Try again', onPress: refetchSnapshot }}
      />
    );
  }

  const { icon, label } = describeWeatherCode(snapshot.code, snapshot.isNight);
  const days = listUpcomingDays(snapshot.days, now);
  const today = days.find((day) => day.isToday);
  return (
    <Card role="region" aria-label="Weather" className="gap-3 p-3.5">
      <View className="flex-row items-center gap-2.5 border-b border-border pb-3">
        <Icon name={icon} size={36} color="unsealed" />
        <Text variant="display">{formatTemperature(snapshot.tempC, units)}</Text>
        <SnapshotHeading title={label} fetchedAt={snapshot.fetchedAt} {...props} />
      </View>
      <Measurements
        items={[
          { icon: 'weather-windy', label: 'Wind', value: formatWindSpeed(snapshot.windKmh, units) },
          {
            icon: 'water-outline',
            label: 'Rain',
            value: formatRainfall(snapshot.rainMmPerHour, units, '/h'),
          },
          {
            icon: 'weather-sunset-up',
            label: 'Sunrise',
            value: formatLocalTime(today?.sunriseAt, now),
          },
          {
            icon: 'weather-sunset-down',
            label: 'Sunset',
            value: formatLocalTime(today?.sunsetAt, now),
          },
        ]}
      />
      <ForecastStrip days={days} />
      <OpenMeteoCredit />
    </Card>
  );
}
