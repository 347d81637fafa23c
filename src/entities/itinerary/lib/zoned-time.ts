const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** An instant, with the UTC offset that `timeZone` has at that instant. */
export type ZonedTime = { epochMs: number; timeZone: string; utcOffsetMin: number };

// On Hermes each Intl call crosses into platform code, so formatters and offsets are cached.
// Day.js's timezone plugin is not used: it parses `toLocaleString` output, which Hermes cannot.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();
const midnightOffsets = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

function computeUtcOffsetMin(epochMs: number, timeZone: string): number {
  // A pin at sea has a nautical zone, which iOS does not list. `Etc/GMT-10` means UTC+10.
  const nauticalZone = /^Etc\/GMT([+-]\d+)?$/.exec(timeZone);
  if (nauticalZone) return -60 * Number(nauticalZone[1] ?? 0);
  const fields = getFormatter(timeZone).format(epochMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields.map(Number);
  // With `hour12: false`, some engines write midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

function getMidnightOffsetMin(epochDay: number, timeZone: string): number {
  const key = `${timeZone} ${epochDay}`;
  const offsetMin = midnightOffsets.get(key) ?? computeUtcOffsetMin(epochDay * DAY_MS, timeZone);
  midnightOffsets.set(key, offsetMin);
  return offsetMin;
}

export function getUtcOffsetMin(epochMs: number, timeZone: string): number {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offsetMin = getMidnightOffsetMin(epochDay, timeZone);
  const hasTransition = offsetMin !== getMidnightOffsetMin(epochDay + 1, timeZone);
  return hasTransition ? computeUtcOffsetMin(epochMs, timeZone) : offsetMin;
}

export function toZonedTime(epochMs: number, timeZone: string): ZonedTime {
  return { epochMs, timeZone, utcOffsetMin: getUtcOffsetMin(epochMs, timeZone) };
}

/** Returns the instant at which clocks in `timeZone` read `minuteOfDay` on the calendar `date`. */
export function resolveLocalTime(date: string, minuteOfDay: number, timeZone: string): ZonedTime {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const estimateMs = wallClockMs - getUtcOffsetMin(wallClockMs, timeZone) * MINUTE_MS;
  return toZonedTime(wallClockMs - getUtcOffsetMin(estimateMs, timeZone) * MINUTE_MS, timeZone);
}

export function addMinutes(time: ZonedTime, minutes: number, timeZone = time.timeZone): ZonedTime {
  return toZonedTime(time.epochMs + minutes * MINUTE_MS, timeZone);
}

export function countMinutesBetween(start: ZonedTime, end: ZonedTime): number {
  return (end.epochMs - start.epochMs) / MINUTE_MS;
}

export function getMinuteOfDay({ epochMs, utcOffsetMin }: ZonedTime): number {
  return Math.floor(((epochMs + utcOffsetMin * MINUTE_MS) % DAY_MS) / MINUTE_MS);
}

/** Returns the date, `YYYY-MM-DD`, that it is in the time's own zone. */
export function getCalendarDate({ epochMs, utcOffsetMin }: ZonedTime): string {
  return new Date(epochMs + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}

/** Calendar arithmetic in UTC, so the device's time zone has no effect. */
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countCalendarDaysBetween(start: ZonedTime, end: ZonedTime): number {
  return (Date.parse(getCalendarDate(end)) - Date.parse(getCalendarDate(start))) / DAY_MS;
}
