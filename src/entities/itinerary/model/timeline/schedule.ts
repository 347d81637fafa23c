import { getSunTimes } from '../../lib/sun-times';
import {
  addCalendarDays,
  addMinutes,
  getUtcOffsetMin,
  resolveLocalTime,
  type ZonedTime,
} from '../../lib/zoned-time';
import type { Day, Itinerary } from '../itinerary';
import { getStopEnds } from './stop-ends';
import type { TimelineDay, TimelineLeg, TimelineStop } from './timeline';
import { sumLegs } from './totals';

type DayContext = {
  legsByStopId: Map<string, TimelineLeg>;
  /** The last stop of the previous non-empty day. */
  origin: TimelineStop | null;
  isFinalDay: boolean;
};

function scheduleStops(day: Day, dayDeparture: ZonedTime, context: DayContext): TimelineStop[] {
  let previous = context.origin;
  let clock: ZonedTime | null = dayDeparture;
  return day.stops.map((stop, index) => {
    const leg = context.legsByStopId.get(stop.id) ?? null;
    const { entry, exit } = getStopEnds(stop, previous?.exit ?? null);
    const isLastStop = index === day.stops.length - 1;
    const durationMin = leg?.durationMin ?? null;
    const arrival =
      clock && durationMin !== null ? addMinutes(clock, durationMin, exit.timeZone) : null;
    if (leg) clock = arrival && !isLastStop ? addMinutes(arrival, stop.stayDurationMin) : null;
    const { epochMs } = arrival ?? dayDeparture;
    const previousZone = (previous?.exit ?? entry).timeZone;
    previous = {
      stop,
      number: (previous?.number ?? 0) + 1,
      dayIndex: day.index,
      leg,
      exit,
      distanceFromStartKm: (previous?.distanceFromStartKm ?? 0) + (leg?.distanceKm ?? 0),
      arrival,
      departure: clock,
      zoneShiftMin:
        previousZone === exit.timeZone
          ? 0
          : getUtcOffsetMin(epochMs, exit.timeZone) - getUtcOffsetMin(epochMs, previousZone),
      isOvernight: isLastStop && !context.isFinalDay,
      warnings: [],
    };
    return previous;
  });
}

/** Returns each day with its legs, times and totals, and no warnings yet. */
export function scheduleDays(
  itinerary: Itinerary,
  legsByStopId: Map<string, TimelineLeg>,
): TimelineDay[] {
  // An undated itinerary uses today's UTC offsets, and has no sun times.
  const isDated = itinerary.startDate !== null;
  const startDate = itinerary.startDate ?? new Date().toISOString().slice(0, 10);
  let lastStop: TimelineStop | null = null;

  return itinerary.days.map((day) => {
    const date = addCalendarDays(startDate, isDated ? day.index : 0);
    const isFinalDay = day.index === itinerary.days.length - 1;
    const origin = lastStop;
    const start = day.stops[0] && (origin?.exit ?? getStopEnds(day.stops[0], null).entry);
    const departure = start && resolveLocalTime(date, day.departureMinute, start.timeZone);
    const context = { legsByStopId, origin, isFinalDay };
    const stops = departure ? scheduleStops(day, departure, context) : [];
    lastStop = stops.at(-1) ?? origin;
    const endStop = lastStop?.stop ?? null;
    const sunLocation = isDated && lastStop ? lastStop.exit : null;
    return {
      day,
      date: isDated ? date : null,
      origin: origin?.stop ?? null,
      departure: departure ?? null,
      stops,
      totals: sumLegs(stops.map(({ leg }) => leg)),
      overnightStop: isFinalDay ? null : endStop,
      sunrise: isDated && start ? getSunTimes(date, start).sunrise : null,
      sunset: sunLocation && getSunTimes(date, sunLocation).sunset,
      nextSunrise: sunLocation && getSunTimes(addCalendarDays(date, 1), sunLocation).sunrise,
      warnings: [],
    };
  });
}
