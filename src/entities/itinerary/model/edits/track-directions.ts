import type { Itinerary, Position, Stop } from '../itinerary';
import { listStops } from '../selectors';
import { buildWaypoint, resolveTrackDirection, type TrackDirection } from '../waypoints';
import { mergeChanges, replaceDays } from './replace-days';

export function getOppositeDirection(direction: TrackDirection): TrackDirection {
  return direction === 'forward' ? 'backward' : 'forward';
}

/** Returns the direction in which each track is driven, by stop id. */
export function getTrackDirections(itinerary: Itinerary): Map<string, TrackDirection> {
  const directions = new Map<string, TrackDirection>();
  let origin: Position | null = null;
  for (const stop of listStops(itinerary)) {
    if (stop.track) directions.set(stop.id, resolveTrackDirection(stop, origin));
    origin = buildWaypoint(stop, origin);
  }
  return directions;
}

/** Leaves `stop` on `auto` when the end nearer to `origin` already gives `direction`. */
export function directTrack(stop: Stop, direction: TrackDirection, origin: Position | null): Stop {
  const nearerEndDirection = resolveTrackDirection({ ...stop, trackDirection: 'auto' }, origin);
  return mergeChanges(stop, {
    trackDirection: direction === nearerEndDirection ? 'auto' : direction,
  });
}

/** `directions` is keyed by stop id. */
export function setTrackDirections(
  itinerary: Itinerary,
  directions: ReadonlyMap<string, TrackDirection>,
): Itinerary {
  let origin: Position | null = null;
  const days = itinerary.days.map((day) => {
    const stops = day.stops.map((stop) => {
      const direction = directions.get(stop.id);
      const directedStop = direction ? directTrack(stop, direction, origin) : stop;
      origin = buildWaypoint(directedStop, origin);
      return directedStop;
    });
    return stops.every((stop, index) => stop === day.stops[index]) ? day : { ...day, stops };
  });
  return replaceDays(itinerary, days);
}
