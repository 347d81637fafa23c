import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { describeWeatherCode, formatRainfall, formatTemperature } from '@/entities/weather';
import { useUnits } from '@/shared/preferences';
import { Icon, Text, useHasLargeText } from '@/shared/ui';

import type { UpcomingDay } from '../lib/local-time';

function ForecastColumn({ day }: { day: UpcomingDay }): ReactNode {
  const units = useUnits();
  const { icon, label } = describeWeatherCode(day.code);
  const weekday = day.isToday ? 'Today' : dayjs(day.date).format('ddd');
  const maxTemperature = formatTemperature(day.maxTempC, units);
  const minTemperature = formatTemperature(day.minTempC, units);
  const rainfall = formatRainfall(day.rainMm, units);
  return (
    <View
      accessible
      aria-label={`${weekday}: ${label}, ${minTemperature} to ${maxTemperature}, rain ${rainfall}`}
      className="min-w-9 items-center gap-0.5"
    >
      <Text variant="caption" color="textSecondary">
        {weekday}
      </Text>
      <Icon name={icon} size={22} color={day.rainMm ? 'sea' : 'unsealed'} />
      <Text variant="label" weight="semibold">
        {maxTemperature}
      </Text>
      <Text variant="caption" color="textSecondary">
        {minTemperature}
      </Text>
      {Boolean(day.rainMm) && (
        <Text variant="badge" color="sea">
          {rainfall}
        </Text>
      )}
    </View>
  );
}

export function ForecastStrip({ days }: { days: UpcomingDay[] }): ReactNode {
  const hasLargeText = useHasLargeText();
  if (days.length === 0) return null;
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      className="border-t border-border"
      contentContainerClassName={`grow justify-between pt-3 ${hasLargeText ? 'gap-4' : 'gap-1'}`}
    >
      {days.map((day) => (
        <ForecastColumn key={day.date} day={day} />
      ))}
    </ScrollView>
  );
}
