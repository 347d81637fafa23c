export { describeWeatherCode } from './lib/describe-weather-code';
export {
  formatCompassPoint,
  formatRainfall,
  formatTemperature,
  formatWaveHeight,
  formatWindSpeed,
  MISSING_VALUE,
} from './lib/format-measurements';
export type { ForecastDay, SeaSnapshot, WeatherSnapshot } from './model/snapshots';
export { useSeaConditions, useWeather, type SnapshotState } from './model/use-snapshots';
