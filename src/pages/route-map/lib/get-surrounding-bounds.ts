import type { Coordinates } from '@/shared/api';
import type { MapBounds } from '@/shared/map';

/** About 4 km. The map shows a single position at a regional scale, as wide as a short route. */
const MARGIN_DEGREES = 0.04;

export function getSurroundingBounds({ lat, lng }: Coordinates): MapBounds {
  return {
    south: lat - MARGIN_DEGREES,
    west: lng - MARGIN_DEGREES,
    north: lat + MARGIN_DEGREES,
    east: lng + MARGIN_DEGREES,
  };
}
