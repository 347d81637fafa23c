import dayjs from 'dayjs';

import { formatDuration } from '@/shared/lib';

import type { Itinerary } from '../model/itinerary';
import {
  addCalendarDays,
  countCalendarDaysBetween,
  getMinuteOfDay,
  type ZonedTime,
} from './zoned-time';

// Hermes names most Australian zones "GMT+10", so the abbreviations are listed by UTC offset.
const ZONE_ABBREVIATIONS: Record<number, string> = {
  480: 'AWST',
  525: 'ACWST',
  570: 'ACST',
  600: 'AEST',
  630: 'ACDT',
  660: 'AEDT',
};

const DATE_FORMATS = { short: 'ddd D MMM', long: 'dddd D MMMM', full: 'dddd D MMMM YYYY' };

function padMinutes(totalMinutes: number): string {
  return String(totalMinutes % 60).padStart(2, '0');
}

/** Returns "8:05 am". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  return `${hour % 12 || 12}:${padMinutes(minuteOfDay)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns "3:46 pm", or "1:30 am next day" when `time` is on a later date than `dayDeparture`. */
export function formatClockTime(time: ZonedTime, dayDeparture?: ZonedTime | null): string {
  const clockTime = formatMinuteOfDay(getMinuteOfDay(time));
  const dayOffset = dayDeparture ? countCalendarDaysBetween(dayDeparture, time) : 0;
  if (dayOffset <= 0) return clockTime;
  return dayOffset === 1 ? `${clockTime} next day` : `${clockTime}, ${dayOffset} days later`;
}

/** Returns "ACDT", or "UTC+10:30" for an island or overseas zone. */
export function formatTimeZone({ timeZone, utcOffsetMin }: ZonedTime): string {
  const isListed = timeZone.startsWith('Australia/') && timeZone !== 'Australia/Lord_Howe';
  const abbreviation = isListed ? ZONE_ABBREVIATIONS[utcOffsetMin] : undefined;
  const magnitudeMin = Math.abs(utcOffsetMin);
  const sign = utcOffsetMin < 0 ? '-' : '+';
  return abbreviation ?? `UTC${sign}${Math.floor(magnitudeMin / 60)}:${padMinutes(magnitudeMin)}`;
}

/** Returns "Clocks go back 30 min". */
export function formatZoneShift(zoneShiftMin: number): string {
  const direction = zoneShiftMin < 0 ? 'back' : 'forward';
  return `Clocks go ${direction} ${formatDuration(Math.abs(zoneShiftMin))}`;
}

/** Returns "Fri 14 May" (short), "Friday 14 May" (long) or "Friday 14 May 2027" (full). */
export function formatDayDate(date: string, style: keyof typeof DATE_FORMATS = 'short'): string {
  return dayjs(date).format(DATE_FORMATS[style]);
}

/** Returns "14–16 May 2027", or null when the itinerary has no start date. */
export function formatDateRange({ startDate, days }: Itinerary): string | null {
  if (startDate === null) return null;
  const start = dayjs(startDate);
  const end = dayjs(addCalendarDays(startDate, days.length - 1));
  const endText = end.format('D MMM YYYY');
  if (days.length === 1) return endText;
  if (start.isSame(end, 'month')) return `${start.format('D')}–${endText}`;
  return `${start.format(start.isSame(end, 'year') ? 'D MMM' : 'D MMM YYYY')} – ${endText}`;
}
