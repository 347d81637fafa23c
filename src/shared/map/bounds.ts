import type { Coordinates, State } from '@/shared/api';

import { decodePolyline, type MapBounds, type MapOverlay } from './overlay';

const STATE_BOUNDS: Record<State, MapBounds> = {
  NSW: { south: -37.5, west: 141, north: -28.2, east: 153.6 },
  VIC: { south: -39.2, west: 141, north: -34, east: 150 },
  QLD: { south: -29.2, west: 138, north: -10.7, east: 153.6 },
  WA: { south: -35.1, west: 112.9, north: -13.7, east: 129 },
  SA: { south: -38.1, west: 129, north: -26, east: 141 },
  TAS: { south: -43.7, west: 144.5, north: -40.5, east: 148.5 },
  NT: { south: -26, west: 129, north: -11, east: 138 },
  ACT: { south: -35.93, west: 148.76, north: -35.12, east: 149.4 },
};

export const AUSTRALIA_BOUNDS: MapBounds = { south: -43.7, west: 112.9, north: -10.7, east: 153.6 };

function mergeBounds(first: MapBounds, second: MapBounds): MapBounds {
  return {
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
  };
}

/** Returns the bounds of `states`, or of Australia when `states` is empty. */
export function getStateBounds(states: readonly State[]): MapBounds {
  if (states.length === 0) return AUSTRALIA_BOUNDS;
  return states.map((state) => STATE_BOUNDS[state]).reduce(mergeBounds);
}

export function getPointBounds({ lat, lng }: Coordinates): MapBounds {
  return { south: lat, west: lng, north: lat, east: lng };
}

/** Returns the bounds of `positions`, or undefined when `positions` is empty. */
export function getBounds(positions: readonly Coordinates[]): MapBounds | undefined {
  if (positions.length === 0) return undefined;
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of positions) {
    if (lat < bounds.south) bounds.south = lat;
    if (lng < bounds.west) bounds.west = lng;
    if (lat > bounds.north) bounds.north = lat;
    if (lng > bounds.east) bounds.east = lng;
  }
  return bounds;
}

const MAX_CACHED_POLYLINE_COUNT = 20_000;
// Decoding every line again after each edit of a long route is slow on Hermes.
const boundsByPolyline = new Map<string, MapBounds | undefined>();

export function getPolylineBounds(polyline: string): MapBounds | undefined {
  if (!boundsByPolyline.has(polyline)) {
    if (boundsByPolyline.size >= MAX_CACHED_POLYLINE_COUNT) boundsByPolyline.clear();
    boundsByPolyline.set(polyline, getBounds(decodePolyline(polyline)));
  }
  return boundsByPolyline.get(polyline);
}

/** Returns the bounds of the undimmed stops and lines, or of all of them if all are dimmed. */
export function getRouteBounds({
  routeLines = [],
  stopPins = [],
}: MapOverlay): MapBounds | undefined {
  const parts = [...routeLines, ...stopPins];
  const undimmedParts = parts.filter((part) => !part.isDimmed);
  return (undimmedParts.length > 0 ? undimmedParts : parts)
    .flatMap((part) =>
      'polyline' in part ? (getPolylineBounds(part.polyline) ?? []) : getPointBounds(part),
    )
    .reduce<MapBounds | undefined>(
      (merged, bounds) => mergeBounds(merged ?? bounds, bounds),
      undefined,
    );
}
