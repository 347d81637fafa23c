import simplify from 'simplify-js';

import { getPolylineBounds } from '../bounds';
import { decodePolyline } from '../overlay';
import {
  getViewBox,
  getWorldSize,
  overlapsBox,
  projectBounds,
  projectPosition,
  type Point,
  type View,
} from '../tiles/projection';
import type { Vertex } from './path-data';

// Both in pixels, and well within the width of a route line.
const MIN_POINT_SPACING = 1.5;
const TOLERANCE = 0.45;

/** Returns the simplified vertices of an encoded polyline, or none if it is outside `view`. */
export function projectPolyline(polyline: string, view: View): Vertex[] {
  const bounds = getPolylineBounds(polyline);
  if (!bounds || !overlapsBox(projectBounds(bounds, view), getViewBox(view))) return [];

  // A road has many points a pixel. Thinning them first saves most of the projection.
  const minSpacingDegrees = (MIN_POINT_SPACING * 360) / getWorldSize(view.zoom);
  const points: Point[] = [];
  let previous = { lat: Infinity, lng: Infinity };
  decodePolyline(polyline).forEach(({ lat, lng }, index, positions) => {
    const spacingDegrees = Math.abs(lat - previous.lat) + Math.abs(lng - previous.lng);
    if (spacingDegrees < minSpacingDegrees && index < positions.length - 1) return;
    previous = { lat, lng };
    points.push(projectPosition(previous, view));
  });
  return simplify(points, TOLERANCE).map(({ x, y }) => [x, y]);
}
