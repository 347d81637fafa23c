import { clipPolygon, clipPolyline } from 'lineclip';

import type { Box } from '../tiles/projection';

/** Path units per pixel. Integer coordinates keep paths short, in SVG and in a PDF made from it. */
export const PATH_SCALE = 8;

export type Vertex = [x: number, y: number];

/** Returns SVG path data for `vertices`, in path units. */
export function formatPath(vertices: Vertex[]): string {
  if (vertices.length < 2) return '';
  let path = '';
  let previousX = 0;
  let previousY = 0;
  for (const vertex of vertices) {
    const x = Math.round(vertex[0] * PATH_SCALE);
    const y = Math.round(vertex[1] * PATH_SCALE);
    path += path ? ` ${x - previousX} ${y - previousY}` : `M${x} ${y}l`;
    previousX = x;
    previousY = y;
  }
  return path;
}

export function formatClippedLine(vertices: Vertex[], box: Box): string {
  return clipPolyline(vertices, box).map(formatPath).join('');
}

export function formatClippedRing(vertices: Vertex[], box: Box): string {
  return formatPath(clipPolygon(vertices, box));
}
