import {
  shortenPlaceName,
  type RouteWarning,
  type Timeline,
} from '@/entities/itinerary/index.core';
import { formatCount, formatDistance, type Units } from '@/shared/lib';

import type { ExportWarning } from './export-model';

const MIN_REPORTED_SURFACE_KM = 1;
const MAX_LISTED_RANGE_COUNT = 12;

const WARNING_ICONS: Record<RouteWarning['kind'], ExportWarning['icon']> = {
  lateArrival: 'sunset',
  longDay: 'clock',
  fuelStopNeeded: 'fuel',
  noFuel: 'fuel',
  fuelUnknown: 'fuel',
  closure: 'closure',
  permit: 'permit',
  ferry: 'ferry',
  offRoad: 'approximate',
  noRoute: 'approximate',
};

/** Returns "Day 2" or "Days 1–2, 5" for ascending zero-based `dayIndexes`. */
function formatDayRanges(noun: 'Day' | 'Night', dayIndexes: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  const dayNumbers = new Set(dayIndexes.map((dayIndex) => dayIndex + 1));
  for (const dayNumber of dayNumbers) {
    const range = ranges.at(-1);
    if (range?.last === dayNumber - 1) range.last = dayNumber;
    else ranges.push({ first: dayNumber, last: dayNumber });
  }
  if (ranges.length > MAX_LISTED_RANGE_COUNT)
    return formatCount(dayNumbers.size, noun.toLowerCase());
  const rangeTexts = ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`));
  return `${dayNumbers.size > 1 ? `${noun}s` : noun} ${rangeTexts.join(', ')}`;
}

/** Lists a warning that recurs, such as a ferry's, once with all of its days. */
function groupRouteWarnings(warnings: RouteWarning[]): ExportWarning[] {
  const groups = new Map<string, { warning: RouteWarning; dayIndexes: number[] }>();
  for (const warning of warnings) {
    const key = `${warning.title}\n${warning.detail}`;
    groups.set(key, {
      warning,
      dayIndexes: [...(groups.get(key)?.dayIndexes ?? []), warning.dayIndex],
    });
  }
  return [...groups.values()].map(({ warning: { kind, title, detail, source }, dayIndexes }) => ({
    icon: WARNING_ICONS[kind],
    title,
    daysText: formatDayRanges('Day', dayIndexes),
    detail,
    sourceText: source && `Source: ${source.name}`,
  }));
}

function findSurfaceWarning({ totals, days }: Timeline, units: Units): ExportWarning[] {
  const parts = [
    { distanceKm: totals.unsealedKm, description: 'of unsealed road' },
    { distanceKm: totals.unrecordedKm, description: 'with no surface recorded' },
  ].filter(({ distanceKm }) => distanceKm >= MIN_REPORTED_SURFACE_KM);
  if (parts.length === 0) return [];
  const affectedDays = days.filter((day) => day.totals.unsealedKm + day.totals.unrecordedKm > 0);
  const trackText =
    totals.trackKm >= MIN_REPORTED_SURFACE_KM
      ? `Includes ${formatDistance(totals.trackKm, units)} of 4WD track. `
      : '';
  return [
    {
      icon: 'road',
      title: parts
        .map((part) => `${formatDistance(part.distanceKm, units)} ${part.description}`)
        .join(', and '),
      daysText: formatDayRanges(
        'Day',
        affectedDays.map(({ day }) => day.index),
      ),
      detail: `${trackText}Rain can close dirt roads. Ask locally, and allow extra time.`,
      sourceText: null,
    },
  ];
}

function findWaterWarning({ days }: Timeline): ExportWarning[] {
  const nights = days.flatMap(({ day, overnightStop: stop }) =>
    stop && stop.category !== 'town' && !stop.hasDrinkingWater
      ? [{ dayIndex: day.index, name: shortenPlaceName(stop.name) }]
      : [],
  );
  if (nights.length === 0) return [];
  const names = [...new Set(nights.map((night) => night.name))];
  return [
    {
      icon: 'water',
      title: `No drinking water recorded at ${names.length > 2 ? formatCount(names.length, 'camp') : names.join(' or ')}`,
      daysText: formatDayRanges(
        'Night',
        nights.map((night) => night.dayIndex),
      ),
      detail: 'Carry enough for each day and some to spare, and treat any creek water.',
      sourceText: null,
    },
  ];
}

/** Returns the editor's warnings, then two summaries that only a checklist needs. */
export function buildWarnings(timeline: Timeline, units: Units): ExportWarning[] {
  return [
    ...groupRouteWarnings(timeline.warnings),
    ...findSurfaceWarning(timeline, units),
    ...findWaterWarning(timeline),
  ];
}
