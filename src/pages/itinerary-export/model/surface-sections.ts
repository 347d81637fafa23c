import type { TimelineLeg } from '@/entities/itinerary/index.core';

import type { SurfaceSection } from './export-model';

/**
 * Returns the surfaces of `leg` in driving order, for a schematic bar. Each surface's distance is
 * shared among its segments by their point counts, which avoids decoding the polyline.
 */
export function listSurfaceSections(leg: TimelineLeg): SurfaceSection[] {
  if (leg.isApproximate) return [{ kind: 'approximate', distanceKm: leg.distanceKm }];
  const pointCounts = { sealed: 0, unsealed: 0, unrecorded: 0, ferry: 0 };
  for (const { surface, startIndex, endIndex } of leg.segments) {
    pointCounts[surface] += endIndex - startIndex + 1;
  }
  return leg.segments.map(({ surface, startIndex, endIndex }) => ({
    kind: surface,
    distanceKm: (leg[`${surface}Km`] * (endIndex - startIndex + 1)) / pointCounts[surface],
  }));
}
