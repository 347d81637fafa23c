import type { TimelineLeg, TimelineStop } from '@/entities/itinerary/index.core';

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

/** Returns the surfaces of the route from `startKm` to `endKm`, either of which may be inside a leg. */
export function listSurfaceSectionsBetween(
  stops: TimelineStop[],
  startKm: number,
  endKm: number,
): SurfaceSection[] {
  const sections: SurfaceSection[] = [];
  for (const { leg, distanceFromStartKm } of stops) {
    if (!leg || distanceFromStartKm <= startKm) continue;
    let sectionStartKm = distanceFromStartKm - leg.distanceKm;
    if (sectionStartKm >= endKm) break;
    for (const { kind, distanceKm } of listSurfaceSections(leg)) {
      const sectionEndKm = sectionStartKm + distanceKm;
      const overlapKm = Math.min(sectionEndKm, endKm) - Math.max(sectionStartKm, startKm);
      if (overlapKm > 0) sections.push({ kind, distanceKm: overlapKm });
      sectionStartKm = sectionEndKm;
    }
  }
  return sections;
}
