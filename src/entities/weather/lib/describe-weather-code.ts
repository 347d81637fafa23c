import type { IconName } from '@/shared/ui';

type Condition = { label: string; icon: IconName };

const CONDITIONS: (Condition & { codes: number[]; nightIcon?: IconName })[] = [
  { codes: [0], label: 'Clear', icon: 'weather-sunny', nightIcon: 'weather-night' },
  { codes: [1], label: 'Mostly clear', icon: 'weather-sunny', nightIcon: 'weather-night' },
  {
    codes: [2],
    label: 'Partly cloudy',
    icon: 'weather-partly-cloudy',
    nightIcon: 'weather-night-partly-cloudy',
  },
  { codes: [3], label: 'Overcast', icon: 'weather-cloudy' },
  { codes: [45, 48], label: 'Fog', icon: 'weather-fog' },
  { codes: [51, 53, 55], label: 'Drizzle', icon: 'weather-rainy' },
  { codes: [56, 57, 66, 67], label: 'Freezing rain', icon: 'weather-snowy-rainy' },
  { codes: [61], label: 'Light rain', icon: 'weather-rainy' },
  { codes: [63], label: 'Rain', icon: 'weather-pouring' },
  { codes: [65], label: 'Heavy rain', icon: 'weather-pouring' },
  { codes: [71, 73, 75, 77, 85, 86], label: 'Snow', icon: 'weather-snowy' },
  { codes: [80, 81], label: 'Showers', icon: 'weather-rainy' },
  { codes: [82], label: 'Heavy showers', icon: 'weather-pouring' },
  { codes: [95, 97], label: 'Thunderstorm', icon: 'weather-lightning-rainy' },
  { codes: [96, 99], label: 'Storm with hail', icon: 'weather-hail' },
];

/** Returns the label and icon of a WMO weather `code`, or neutral ones if it is unknown. */
export function describeWeatherCode(code: number | null, isNight = false): Condition {
  const condition = CONDITIONS.find(({ codes }) => code !== null && codes.includes(code));
  if (!condition) return { label: 'Weather', icon: 'thermometer' };
  return { label: condition.label, icon: (isNight && condition.nightIcon) || condition.icon };
}
