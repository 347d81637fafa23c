import {
  addMinutes,
  countCalendarDaysBetween,
  formatClockTime,
  formatDayDate,
  formatTimeZone,
  getCalendarDate,
  getMinuteOfDay,
  shortenPlaceName,
  type Timeline,
  type TimelineDay,
  type ZonedTime,
} from '@/entities/itinerary/index.core';
import { formatCoordinates } from '@/shared/lib';

import type { DayEndPosition, ExportIntentions, ScheduledTime } from './export-model';
import { formatWaypointName } from './place-names';

const OVERDUE_DELAY_MIN = 5 * 60;

function formatDay({ day, date }: TimelineDay): string {
  return date ? formatDayDate(date) : `Day ${day.index + 1}`;
}

/** Returns "Broken Hill time" for `Australia/Broken_Hill`. */
function formatZoneCity(timeZone: string): string {
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')} time`;
}

/** Without a date, daylight saving is unknown, so the zone's abbreviation is left out. */
function describeTime(time: ZonedTime, { day, date, departure }: TimelineDay): ScheduledTime {
  const timeText = formatClockTime(time);
  const zoneCity = formatZoneCity(time.timeZone);
  if (date) {
    return {
      dayText: formatDayDate(getCalendarDate(time)),
      timeText,
      zoneText: `${formatTimeZone(time)}, ${zoneCity}`,
    };
  }
  const dayNumber = day.index + 1 + countCalendarDaysBetween(departure ?? time, time);
  return { dayText: `Day ${dayNumber}`, timeText, zoneText: zoneCity };
}

/** The finish is the last arrival, rounded up to the hour. With no arrival, both times are blank. */
function describeFinish(
  finalDay: TimelineDay,
  timeZone: string,
): Pick<ExportIntentions, 'finish' | 'overdue'> {
  const arrival = finalDay.stops.at(-1)?.arrival;
  if (!arrival) {
    const blankTime = {
      dayText: formatDay(finalDay),
      timeText: null,
      zoneText: formatZoneCity(timeZone),
    };
    return { finish: blankTime, overdue: blankTime };
  }
  const finish = addMinutes(arrival, (60 - (getMinuteOfDay(arrival) % 60)) % 60);
  return {
    finish: describeTime(finish, finalDay),
    overdue: describeTime(addMinutes(finish, OVERDUE_DELAY_MIN), finalDay),
  };
}

function listDayEndPositions({ days, stops }: Timeline): DayEndPosition[] {
  const crossesZones = stops.some((entry) => entry.zoneShiftMin !== 0);
  const exitsByStopId = new Map(stops.map(({ stop, exit }) => [stop.id, exit]));
  return days.flatMap((day) => {
    const lastEntry = day.stops.at(-1);
    const stop = lastEntry?.stop ?? day.origin;
    if (!stop) return [];
    const arrival = lastEntry?.arrival ?? null;
    const zoneSuffix = arrival && crossesZones ? ` ${formatTimeZone(arrival)}` : '';
    const dueText = arrival && formatClockTime(arrival, day.departure) + zoneSuffix;
    return [
      {
        dayText: formatDay(day),
        name: formatWaypointName(stop),
        coordinatesText: formatCoordinates(exitsByStopId.get(stop.id) ?? stop),
        dueText,
      },
    ];
  });
}

/** Returns null for an itinerary with no stops. */
export function buildIntentions(timeline: Timeline): ExportIntentions | null {
  const firstDay = timeline.days.find((day) => day.stops.length > 0);
  const finalDay = timeline.days.at(-1);
  const firstStop = timeline.stops[0]?.stop;
  const finish = timeline.stops.at(-1)?.exit;
  if (!firstDay?.departure || !finalDay || !firstStop || !finish) return null;
  return {
    originName: shortenPlaceName(firstStop.name),
    hasDates: firstDay.date !== null,
    departure: describeTime(firstDay.departure, firstDay),
    ...describeFinish(finalDay, finish.timeZone),
    positions: listDayEndPositions(timeline),
    roadNames: [...new Set(timeline.stops.flatMap(({ leg }) => leg?.roadNames ?? []))],
  };
}
