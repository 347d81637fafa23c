import type { RouteTotals, TimelineLeg } from './timeline';

/** One approximate leg makes the totals approximate, with no drive time. */
export function sumLegs(legs: (TimelineLeg | null)[]): RouteTotals {
  const sumField = (field: Exclude<keyof RouteTotals, 'isApproximate'>): number =>
    legs.reduce((total, leg) => total + (leg?.[field] ?? 0), 0);
  const isApproximate = legs.some((leg) => leg?.isApproximate);
  return {
    distanceKm: sumField('distanceKm'),
    sealedKm: sumField('sealedKm'),
    unsealedKm: sumField('unsealedKm'),
    unrecordedKm: sumField('unrecordedKm'),
    ferryKm: sumField('ferryKm'),
    trackKm: sumField('trackKm'),
    durationMin: isApproximate ? null : sumField('durationMin'),
    isApproximate,
  };
}
