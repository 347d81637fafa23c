import { replaceEqualDeep } from '@tanstack/react-query';

import type { Day, Timeline, TimelineDay, TimelineStop, ZonedTime } from '@/entities/itinerary';
import { getNight, getStopDetails, type Night, type StopDetails } from '@/widgets/route-overview';

type RowBase = { key: string; dayId: string; dayIndex: number };

/** It includes the previous night, so that no stop can be dropped between that and the heading. */
export type DayRow = RowBase &
  Pick<TimelineDay, 'date' | 'totals' | 'warnings'> &
  Pick<Day, 'note' | 'isRestDay'> & {
    kind: 'day';
    hasStops: boolean;
    previousNight: Night | null;
    /** Null on an empty day, and when the first stop's card shows it. */
    departure: ZonedTime | null;
    originName: string | null;
  };

export type EmptyDayRow = RowBase & {
  kind: 'emptyDay';
  isRestDay: boolean;
  originName: string | null;
};

/** A stop with the leg that ends at it. */
export type StopRow = RowBase & StopDetails & { kind: 'stop' };

/** Each row holds only what it displays, so that an edit elsewhere leaves it equal. */
export type EditorRow = DayRow | EmptyDayRow | StopRow;

function buildStopRow(entry: TimelineStop, timelineDay: TimelineDay): StopRow {
  return {
    ...getStopDetails(entry, timelineDay),
    kind: 'stop',
    key: entry.stop.id,
    dayId: timelineDay.day.id,
  };
}

function buildDayRows(timelineDay: TimelineDay, previousDay: TimelineDay | undefined): EditorRow[] {
  const { day, date, totals, warnings, origin, departure, stops } = timelineDay;
  const dayFields = {
    dayId: day.id,
    dayIndex: day.index,
    isRestDay: day.isRestDay,
    originName: origin?.name ?? null,
  };
  const dayRow: DayRow = {
    ...dayFields,
    kind: 'day',
    key: day.id,
    date,
    totals,
    warnings,
    note: day.note,
    hasStops: stops.length > 0,
    previousNight: getNight(previousDay),
    departure: stops[0]?.leg ? departure : null,
  };
  if (stops.length > 0) return [dayRow, ...stops.map((entry) => buildStopRow(entry, timelineDay))];
  return [dayRow, { ...dayFields, kind: 'emptyDay', key: `${day.id}-empty` }];
}

/** Returns the rows of the day at `dayIndex`, or of every day when it is null. */
export function buildRows(timeline: Timeline, dayIndex: number | null): EditorRow[] {
  const days = dayIndex === null ? timeline.days : timeline.days.slice(dayIndex, dayIndex + 1);
  return days.flatMap((day, index) => buildDayRows(day, days[index - 1]));
}

/** Returns a `buildRows` whose rows keep their identity from one call to the next while equal. */
export function createRowBuilder(): typeof buildRows {
  let previousRows = new Map<string, EditorRow>();
  return (timeline, dayIndex) => {
    const rows = buildRows(timeline, dayIndex).map((row) =>
      replaceEqualDeep(previousRows.get(row.key), row),
    );
    previousRows = new Map(rows.map((row) => [row.key, row]));
    return rows;
  };
}
