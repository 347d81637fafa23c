import encodedOutlines from '@assets/time-zone-outlines.json';
import { decode } from '@mapbox/polyline';
import isPointInPolygon from 'point-in-polygon';

import type { Position } from '../model/itinerary';

type Outline = { timeZone: string; vertices: [lat: number, lng: number][] };

let outlines: Outline[] | undefined;

function measureDegreesToOutline({ lat, lng }: Position, { vertices }: Outline): number {
  return vertices.reduce(
    (minDegrees, vertex) => Math.min(minDegrees, Math.hypot(vertex[0] - lat, vertex[1] - lng)),
    Infinity,
  );
}

function findNearestOutline(position: Position, candidates: Outline[]): Outline {
  const distances = candidates.map((outline) => measureDegreesToOutline(position, outline));
  return candidates[distances.indexOf(Math.min(...distances))]!;
}

/** Returns the Australian time zone that contains `position`, or at sea the nearest one. */
export function findTimeZone(position: Position): string {
  outlines ??= encodedOutlines.map(({ timeZone, polyline }) => ({
    timeZone,
    vertices: decode(polyline),
  }));
  const point = [position.lat, position.lng];
  const outline = outlines.find(({ vertices }) => isPointInPolygon(point, vertices));
  return (outline ?? findNearestOutline(position, outlines)).timeZone;
}
