import { KM_PER_MILE, type Units } from '@/shared/lib';

export const MISSING_VALUE = '–';

const MM_PER_INCH = 25.4;
const METRES_PER_FOOT = 0.3048;
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export function formatTemperature(tempC: number | null, units: Units): string {
  if (tempC === null) return MISSING_VALUE;
  return units === 'metric' ? `${Math.round(tempC)}°` : `${Math.round(tempC * 1.8 + 32)}°F`;
}

export function formatWindSpeed(speedKmh: number | null, units: Units): string {
  if (speedKmh === null) return MISSING_VALUE;
  return units === 'metric'
    ? `${Math.round(speedKmh)} km/h`
    : `${Math.round(speedKmh / KM_PER_MILE)} mph`;
}

export function formatRainfall(rainMm: number | null, units: Units, suffix = ''): string {
  if (rainMm === null) return MISSING_VALUE;
  if (units === 'imperial') return `${Number((rainMm / MM_PER_INCH).toFixed(2))} in${suffix}`;
  return `${Number(rainMm.toFixed(rainMm < 1 ? 1 : 0))} mm${suffix}`;
}

export function formatWaveHeight(heightM: number | null, units: Units): string {
  if (heightM === null) return MISSING_VALUE;
  return units === 'metric'
    ? `${heightM.toFixed(1)} m`
    : `${(heightM / METRES_PER_FOOT).toFixed(1)} ft`;
}

export function formatCompassPoint(bearingDegrees: number): string {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length] ?? MISSING_VALUE;
}
