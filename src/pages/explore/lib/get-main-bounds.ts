import { getDistance } from 'geolib';

import type { Coordinates } from '@/shared/api';
import { getBounds, type MapBounds } from '@/shared/map';

const CORE_FRACTION = 2 / 3;
const MAX_CORE_RADIUS_MULTIPLE = 3;
const MIN_OUTLIER_DISTANCE_M = 100_000;

function getQuantile(values: number[], fraction: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length * fraction)] ?? 0;
}

/** Returns the bounds of `positions` less outliers, such as Kimberley, TAS among the Kimberley's. */
export function getMainBounds(positions: Coordinates[]): MapBounds | undefined {
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  const median = { lat: getQuantile(lats, 0.5), lng: getQuantile(lngs, 0.5) };
  const getDistanceM = (position: Coordinates): number => getDistance(median, position);
  const coreRadiusM = getQuantile(positions.map(getDistanceM), CORE_FRACTION);
  const maxDistanceM = Math.max(coreRadiusM * MAX_CORE_RADIUS_MULTIPLE, MIN_OUTLIER_DISTANCE_M);
  return getBounds(positions.filter((position) => getDistanceM(position) <= maxDistanceM));
}
