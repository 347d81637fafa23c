import type { Coordinates } from '@/shared/api';

import type { MapBounds } from '../overlay';

export type Point = { x: number; y: number };
export type Box = [left: number, top: number, right: number, bottom: number];

/** A rectangle of the Web Mercator world, which is `getWorldSize(zoom)` pixels wide. */
export type View = { zoom: number; left: number; top: number; width: number; height: number };

export function getWorldSize(zoom: number): number {
  return 256 * 2 ** zoom;
}

export function getViewBox({ width, height }: View): Box {
  return [0, 0, width, height];
}

/** Returns the position of the coordinates relative to the top left corner of `view`. */
export function projectPosition({ lat, lng }: Coordinates, view: View): Point {
  const worldSize = getWorldSize(view.zoom);
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: (0.5 + lng / 360) * worldSize - view.left,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize - view.top,
  };
}

export function projectBounds({ south, west, north, east }: MapBounds, view: View): Box {
  const topLeft = projectPosition({ lat: north, lng: west }, view);
  const bottomRight = projectPosition({ lat: south, lng: east }, view);
  return [topLeft.x, topLeft.y, bottomRight.x, bottomRight.y];
}

export function buildBoxAround({ x, y }: Point, halfWidth: number, halfHeight = halfWidth): Box {
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}

export function expandBox(box: Box, margin: number): Box {
  return [box[0] - margin, box[1] - margin, box[2] + margin, box[3] + margin];
}

export function intersectBoxes(first: Box, second: Box): Box {
  return [
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ];
}

export function hasArea(box: Box): boolean {
  return box[0] < box[2] && box[1] < box[3];
}

export function overlapsBox(first: Box, second: Box): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && inner[2] <= outer[2] && inner[3] <= outer[3]
  );
}

export function containsPoint(box: Box, { x, y }: Point): boolean {
  return box[0] <= x && x <= box[2] && box[1] <= y && y <= box[3];
}

/** Returns up to four boxes that cover the part of `box` outside `hole`. */
export function subtractBox(box: Box, hole: Box): Box[] {
  const overlap = intersectBoxes(box, hole);
  if (!hasArea(overlap)) return [box];
  const [left, top, right, bottom] = box;
  const sides: Box[] = [
    [left, top, right, overlap[1]],
    [left, overlap[3], right, bottom],
    [left, overlap[1], overlap[0], overlap[3]],
    [overlap[2], overlap[1], right, overlap[3]],
  ];
  return sides.filter(hasArea);
}
