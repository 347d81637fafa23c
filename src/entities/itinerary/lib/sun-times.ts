import { getTimes } from 'suncalc';

import { resolveLocalTime, toZonedTime, type ZonedTime } from './zoned-time';

type SunLocation = { lat: number; lng: number; timeZone: string };

/** Null where the sun does not rise or set. */
type SunTimes = { sunrise: ZonedTime | null; sunset: ZonedTime | null };

const NOON_MINUTE = 12 * 60;

// A stop keeps its identity across edits, so most days of a long itinerary hit this cache.
const sunTimesByLocation = new WeakMap<SunLocation, Map<string, SunTimes>>();

function computeSunTimes(date: string, { lat, lng, timeZone }: SunLocation): SunTimes {
  // suncalc picks the solar day nearest to the given instant.
  const noon = new Date(resolveLocalTime(date, NOON_MINUTE, timeZone).epochMs);
  const { sunrise, sunset } = getTimes(noon, lat, lng);
  const convertTime = (time: Date): ZonedTime | null =>
    Number.isNaN(time.getTime()) ? null : toZonedTime(time.getTime(), timeZone);
  return { sunrise: convertTime(sunrise), sunset: convertTime(sunset) };
}

/** `date` is a calendar date in the zone of `location`. */
export function getSunTimes(date: string, location: SunLocation): SunTimes {
  const sunTimesByDate = sunTimesByLocation.get(location) ?? new Map<string, SunTimes>();
  const sunTimes = sunTimesByDate.get(date) ?? computeSunTimes(date, location);
  sunTimesByLocation.set(location, sunTimesByDate.set(date, sunTimes));
  return sunTimes;
}
