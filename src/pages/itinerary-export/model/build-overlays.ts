import { buildMapOverlay, type Timeline, type TimelineDay } from '@/entities/itinerary/index.core';
import type { MapOverlay } from '@/shared/map';

// The stops of other days that a day's map draws on each side, which bounds its cost.
const CONTEXT_STOP_COUNT = 3;
const MAX_OVERVIEW_PIN_COUNT = 12;

/** Numbers only the day ends of a long itinerary, or every nth of them, to keep the route visible. */
export function buildOverviewOverlay(timeline: Timeline): MapOverlay {
  const { routeLines, stopPins = [] } = buildMapOverlay(timeline);
  if (stopPins.length <= MAX_OVERVIEW_PIN_COUNT) return { routeLines, stopPins };
  const dayStartPins = stopPins
    .slice(0, -1)
    .filter((_, index) => index === 0 || timeline.stops[index]?.isOvernight);
  const step = Math.ceil(dayStartPins.length / MAX_OVERVIEW_PIN_COUNT);
  return {
    routeLines,
    stopPins: [...dayStartPins.filter((_, index) => index % step === 0), ...stopPins.slice(-1)],
  };
}

/** Numbers the day's stops and its origin. Returns null for a day with no stops. */
export function buildDayOverlay(
  { day, stops, origin }: TimelineDay,
  timeline: Timeline,
): MapOverlay | null {
  const [firstStop] = stops;
  if (!firstStop) return null;
  const startIndex = firstStop.number - 1;
  const nearbyStops = timeline.stops.slice(
    Math.max(0, startIndex - CONTEXT_STOP_COUNT),
    startIndex + stops.length + CONTEXT_STOP_COUNT,
  );
  const { routeLines, stopPins } = buildMapOverlay(
    { ...timeline, stops: nearbyStops },
    { dayIndex: day.index },
  );
  // A track's pin is part-way along it, not at the end where the day starts.
  const originPinId = origin?.track ? undefined : origin?.id;
  return {
    routeLines,
    stopPins: stopPins?.map((pin) => (pin.id === originPinId ? { ...pin, isDimmed: false } : pin)),
  };
}
