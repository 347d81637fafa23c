import { formatDuration } from '@/shared/lib';

import { formatClockTime } from '../../lib/format-time';
import {
  addMinutes,
  countMinutesBetween,
  getCalendarDate,
  getMinuteOfDay,
  resolveLocalTime,
  type ZonedTime,
} from '../../lib/zoned-time';
import { isOvernightCategory } from '../selectors';
import { createWarning } from './create-warning';
import type { RouteWarning, TimelineDay, TimelineStop, WarningFix } from './timeline';

/** Collisions with animals peak from about an hour before sunset. */
const DUSK_MARGIN_MIN = 60;
const UNDATED_LATEST_ARRIVAL_MINUTE = 18 * 60;
const UNDATED_EARLIEST_DEPARTURE_MINUTE = 7 * 60;
const DEPARTURE_STEP_MIN = 15;
const LONG_DAY_DRIVE_MIN = 8 * 60;

function getDriveMin({ leg }: TimelineStop): number {
  return leg?.durationMin ? leg.durationMin - leg.ferryMin : 0;
}

/** Splits after the last of `candidates` that is a campsite or town, or else after the last. */
function suggestSplit(day: TimelineDay, candidates: TimelineStop[]): WarningFix | null {
  const innerStops = candidates.filter(
    (entry) => entry.leg?.distanceKm && entry !== day.stops.at(-1),
  );
  const overnightStops = innerStops.filter(({ stop }) => isOvernightCategory(stop));
  const splitStop = overnightStops.at(-1) ?? innerStops.at(-1);
  if (!splitStop) return null;
  return { kind: 'splitDay', label: 'Split the day', afterStopId: splitStop.stop.id };
}

/** Returns null when the day would have to start before sunrise. */
function suggestEarlierDeparture(day: TimelineDay, excessMin: number): WarningFix | null {
  const stepCount = Math.floor((day.day.departureMinute - excessMin) / DEPARTURE_STEP_MIN);
  const departureMinute = stepCount * DEPARTURE_STEP_MIN;
  const { sunrise } = day;
  const earliestMinute = sunrise ? getMinuteOfDay(sunrise) : UNDATED_EARLIEST_DEPARTURE_MINUTE;
  if (departureMinute < earliestMinute) return null;
  return { kind: 'leaveEarlier', label: 'Leave earlier', dayId: day.day.id, departureMinute };
}

function describeLateArrival(
  arrival: ZonedTime,
  sunset: ZonedTime | null,
): { title: string; detail: string } {
  if (!sunset) return { title: 'May arrive after dark', detail: 'Add dates to check sunset' };
  return {
    title: arrival.epochMs > sunset.epochMs ? 'Arrives after sunset' : 'Arrives near sunset',
    detail: `Sun sets at ${formatClockTime(sunset)}`,
  };
}

export function findLateArrival(day: TimelineDay): RouteWarning[] {
  // After an approximate leg no arrival is known, so this is the last one that is.
  const entry = day.stops.filter((stop) => stop.arrival && getDriveMin(stop) > 0).at(-1);
  if (!entry?.arrival || !day.departure) return [];
  const deadline = day.sunset
    ? addMinutes(day.sunset, -DUSK_MARGIN_MIN)
    : resolveLocalTime(
        getCalendarDate(day.departure),
        UNDATED_LATEST_ARRIVAL_MINUTE,
        entry.exit.timeZone,
      );
  const excessMin = countMinutesBetween(deadline, entry.arrival);
  if (excessMin <= 0) return [];
  const timelyStops = day.stops.filter(
    ({ arrival }) => arrival && arrival.epochMs <= deadline.epochMs,
  );
  return [
    createWarning(entry, {
      kind: 'lateArrival',
      severity: 'caution',
      target: 'stop',
      ...describeLateArrival(entry.arrival, day.sunset),
      fix: suggestEarlierDeparture(day, excessMin) ?? suggestSplit(day, timelyStops),
    }),
  ];
}

/** `plannedDriveMin` raises the limit for a user who asked the planner for longer days. */
export function findLongDay(day: TimelineDay, plannedDriveMin = 0): RouteWarning[] {
  const limitMin = Math.max(LONG_DAY_DRIVE_MIN, plannedDriveMin);
  let driveMin = 0;
  const stopsWithinLimit: TimelineStop[] = [];
  for (const entry of day.stops) {
    driveMin += getDriveMin(entry);
    if (driveMin <= limitMin) stopsWithinLimit.push(entry);
  }
  const lastStop = day.stops.at(-1);
  if (!lastStop || driveMin <= limitMin) return [];
  return [
    createWarning(lastStop, {
      kind: 'longDay',
      severity: 'caution',
      target: 'day',
      title: 'A long day’s drive',
      detail: `${formatDuration(driveMin)}${day.totals.isApproximate ? ' or more' : ''} at the wheel. Rest every 2 hours.`,
      fix: suggestSplit(day, stopsWithinLimit),
    }),
  ];
}
