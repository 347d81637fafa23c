import { getDistance } from 'geolib';

import type { Position, Stop } from './itinerary';

/** The end of a leg, which passes through `viaPoints` in order on the way. */
export type StopWaypoint = Position & { viaPoints: Position[] };

/** The order in which a track's points are driven. */
export type TrackDirection = 'forward' | 'backward';

export function measureStraightKm(start: Position, end: Position): number {
  return getDistance([start.lng, start.lat], [end.lng, end.lat]) / 1000;
}

export function resolveTrackDirection(stop: Stop, origin: Position | null): TrackDirection {
  if (stop.trackDirection !== 'auto') return stop.trackDirection;
  const firstPoint = stop.track?.points[0];
  const lastPoint = stop.track?.points.at(-1);
  if (!origin || !firstPoint || !lastPoint) return 'forward';
  const isLastNearer = measureStraightKm(origin, lastPoint) < measureStraightKm(origin, firstPoint);
  return isLastNearer ? 'backward' : 'forward';
}

/** Returns where the leg from `origin` to `stop` ends. A track is driven to its far end. */
export function buildWaypoint(stop: Stop, origin: Position | null): StopWaypoint {
  const points = [...(stop.track?.points ?? [])];
  if (resolveTrackDirection(stop, origin) === 'backward') points.reverse();
  const { lat, lng } = points.pop() ?? stop;
  return { lat, lng, viaPoints: points };
}

/** Returns the waypoint of each of `stops`, which are in driving order, by stop id. */
export function buildWaypoints(stops: Stop[]): Map<string, StopWaypoint> {
  const waypoints = new Map<string, StopWaypoint>();
  let waypoint: StopWaypoint | null = null;
  for (const stop of stops) {
    waypoint = buildWaypoint(stop, waypoint);
    waypoints.set(stop.id, waypoint);
  }
  return waypoints;
}
