import {
  buildWaypoints,
  getNewStopIndex,
  listStops,
  type Itinerary,
  type Stop,
  type StopDestination,
} from '@/entities/itinerary';
import type { Coordinates, Waypoint } from '@/shared/api';

/** Where to look for places to suggest. */
export type SuggestionArea =
  | { kind: 'leg'; start: Coordinates; end: Waypoint }
  | { kind: 'nearby'; name: string; centre: Coordinates }
  | { kind: 'anywhere' };

/** Returns the stops that would be driven before and after a stop added at `destination`. */
export function findAdjacentStops(
  itinerary: Itinerary,
  { dayId, index }: StopDestination,
): { previous?: Stop; next?: Stop } {
  const day = itinerary.days.find(({ id }) => id === dayId);
  if (!day) return {};
  const earlierStopCount = itinerary.days.slice(0, day.index).flatMap(({ stops }) => stops).length;
  const nextIndex = earlierStopCount + (index ?? getNewStopIndex(itinerary, day));
  const stops = listStops(itinerary);
  return { previous: stops[nextIndex - 1], next: stops[nextIndex] };
}

export function getSuggestionArea(
  itinerary: Itinerary,
  destination: StopDestination,
): SuggestionArea {
  const { previous, next } = findAdjacentStops(itinerary, destination);
  const adjacentStop = previous ?? next;
  if (!adjacentStop) return { kind: 'anywhere' };
  const waypoints = buildWaypoints(listStops(itinerary));
  const { lat, lng } = waypoints.get(adjacentStop.id) ?? adjacentStop;
  const end = previous && next && waypoints.get(next.id);
  return end
    ? { kind: 'leg', start: { lat, lng }, end }
    : { kind: 'nearby', name: adjacentStop.name, centre: { lat, lng } };
}

/** Returns "Between Gloucester and Polblue", "After Scone" or "The start of your trip". */
export function describeDestination(itinerary: Itinerary, destination: StopDestination): string {
  const { previous, next } = findAdjacentStops(itinerary, destination);
  if (!previous) return 'The start of your trip';
  return next ? `Between ${previous.name} and ${next.name}` : `After ${previous.name}`;
}
