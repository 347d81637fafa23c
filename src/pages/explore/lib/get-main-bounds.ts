import type { Coordinates } from '@/shared/api';
import type { MapBounds } from '@/shared/map';

const OUTLIER_FRACTION = 0.05;

function getTrimmedRange(values: number[]): [number, number] {
  const outlierCount = Math.floor(values.length * OUTLIER_FRACTION);
  const keptValues = [...values]
    .sort((a, b) => a - b)
    .slice(outlierCount, values.length - outlierCount);
  return [Math.min(...keptValues), Math.max(...keptValues)];
}

/** Returns the bounds of `positions` less outliers, such as Kimberley, TAS among the Kimberley's. */
export function getMainBounds(positions: Coordinates[]): MapBounds | undefined {
  if (positions.length === 0) return undefined;
  const [south, north] = getTrimmedRange(positions.map(({ lat }) => lat));
  const [west, east] = getTrimmedRange(positions.map(({ lng }) => lng));
  return { south, west, north, east };
}
