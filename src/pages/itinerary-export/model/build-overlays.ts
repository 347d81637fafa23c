import { buildMapOverlay, type Timeline, type TimelineDay } from '@/entities/itinerary/index.core';
import type { MapOverlay } from '@/shared/map';

// The stops of other days that a day's map draws on each side, which bounds its cost.
const CONTEXT_STOP_COUNT = 3;
const MAX_OVERVIEW_PIN_COUNT = 12;

/** Numbers only every nth stop of a long itinerary, so that the pins do not hide the route. */
export function buildOverviewOverlay(timeline: Timeline): MapOverlay {
  const { routeLines, stopPins = [] } = buildMapOverlay(timeline);
  const step = Math.ceil(stopPins.length / MAX_OVERVIEW_PIN_COUNT);
  return {
    routeLines,
    stopPins: stopPins.filter((_, index) => index % step === 0 || index === stopPins.length - 1),
  };
}

export function buildDayOverlay(
  { day, stops, origin }: TimelineDay,
  timeline: Timeline,
): MapOverlay | null {
  const [firstStop] = stops;
  if (!firstStop) {
    const originStops = timeline.stops.filter((entry) => entry.stop === origin);
    return (
      origin &&
      buildMapOverlay({ ...timeline, stops: originStops.map((entry) => ({ ...entry, leg: null })) })
    );
  }
  const startIndex = firstStop.number - 1;
  const nearbyStops = timeline.stops.slice(
    Math.max(0, startIndex - CONTEXT_STOP_COUNT),
    startIndex + stops.length + CONTEXT_STOP_COUNT,
  );
  return buildMapOverlay({ ...timeline, stops: nearbyStops }, { dayIndex: day.index });
}
