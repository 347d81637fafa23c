import { findTimeZone } from '../../lib/find-time-zone';
import type { Position, Stop } from '../itinerary';
import { resolveTrackDirection } from '../waypoints';
import type { ZonedPosition } from './timeline';

// A track's points keep their identity across edits, so each is looked up once.
const zonedPositionsByPoint = new WeakMap<Position, ZonedPosition>();

function addTimeZone(point: Position): ZonedPosition {
  const position = zonedPositionsByPoint.get(point) ?? { ...point, timeZone: findTimeZone(point) };
  zonedPositionsByPoint.set(point, position);
  return position;
}

/** Returns where a drive from `origin` enters and leaves `stop`. They differ only for a track. */
export function getStopEnds(
  stop: Stop,
  origin: Position | null,
): { entry: ZonedPosition; exit: ZonedPosition } {
  const firstPoint = stop.track?.points[0];
  const lastPoint = stop.track?.points.at(-1);
  if (!firstPoint || !lastPoint) return { entry: stop, exit: stop };
  return resolveTrackDirection(stop, origin) === 'forward'
    ? { entry: addTimeZone(firstPoint), exit: addTimeZone(lastPoint) }
    : { entry: addTimeZone(lastPoint), exit: addTimeZone(firstPoint) };
}
