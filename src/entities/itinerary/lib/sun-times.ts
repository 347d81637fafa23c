import { getTimes } from 'suncalc';

import { resolveLocalTime, toZonedTime, type ZonedTime } from './zoned-time';

type SunLocation = { lat: number; lng: number; timeZone: string };

const NOON_MINUTE = 12 * 60;

/** Returns null where the sun does not rise or set on the calendar `date`. */
export function computeSunTime(
  event: 'sunrise' | 'sunset',
  date: string,
  { lat, lng, timeZone }: SunLocation,
): ZonedTime | null {
  // suncalc picks the solar day nearest to the given instant.
  const noon = new Date(resolveLocalTime(date, NOON_MINUTE, timeZone).epochMs);
  const epochMs = getTimes(noon, lat, lng)[event].getTime();
  return Number.isNaN(epochMs) ? null : toZonedTime(epochMs, timeZone);
}
