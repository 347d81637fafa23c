import {
  buildWaypoints,
  listStops,
  type Itinerary,
  type StopDestination,
} from '@/entities/itinerary';
import type { Coordinates, Waypoint } from '@/shared/api';

import { findAdjacentStops } from './destination';

/** Where to look for places to suggest. */
export type SuggestionArea =
  | { kind: 'leg'; start: Coordinates; end: Waypoint }
  | { kind: 'nearby'; name: string; centre: Coordinates }
  | { kind: 'anywhere' };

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
