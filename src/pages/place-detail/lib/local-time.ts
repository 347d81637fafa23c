import {
  countCalendarDaysBetween,
  formatClockTime,
  formatDayDate,
  formatTimeZone,
  getCalendarDate,
  toZonedTime,
  type ZonedTime,
} from '@/entities/itinerary';
import { MISSING_VALUE, type ForecastDay } from '@/entities/weather';

export function formatLocalTime(epochMs: number | null | undefined, now: ZonedTime): string {
  return epochMs ? formatClockTime(toZonedTime(epochMs, now.timeZone)) : MISSING_VALUE;
}

/** Returns "9:30 am", with its date if that is not today and its zone if that is not the device's. */
export function formatFetchTime(fetchedAt: number, now: ZonedTime): string {
  const time = toZonedTime(fetchedAt, now.timeZone);
  const isToday = countCalendarDaysBetween(time, now) === 0;
  const isDeviceZone = time.utcOffsetMin === -new Date(fetchedAt).getTimezoneOffset();
  const datePrefix = isToday ? '' : `${formatDayDate(getCalendarDate(time))}, `;
  return `${datePrefix}${formatClockTime(time)}${isDeviceZone ? '' : ` ${formatTimeZone(time)}`}`;
}

export type UpcomingDay = ForecastDay & { date: string; isToday: boolean };

/** Returns the days from today on, because a stored forecast may be days old. */
export function listUpcomingDays(days: ForecastDay[], now: ZonedTime): UpcomingDay[] {
  const today = getCalendarDate(now);
  return days
    .map((day) => {
      const date = getCalendarDate(toZonedTime(day.noonAt, now.timeZone));
      return { ...day, date, isToday: date === today };
    })
    .filter(({ date }) => date >= today);
}
