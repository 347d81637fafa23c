import { formatSurface, type RouteTotals } from '@/entities/itinerary';
import { formatDistance, type Units } from '@/shared/lib';

/** Returns "57 km", or "57–125 km" when up to 68 km more has no recorded surface. */
export function formatUnsealedRange(
  { unsealedKm, unrecordedKm }: Pick<RouteTotals, 'unsealedKm' | 'unrecordedKm'>,
  units: Units,
): string {
  const lowerBound = formatDistance(unsealedKm, units);
  const upperBound = formatDistance(unsealedKm + unrecordedKm, units);
  if (unrecordedKm < 1 || lowerBound === upperBound) return upperBound;
  return `${lowerBound.replace(/\s\D+$/, '')}–${upperBound}`;
}

/** Like `formatSurface`, but shortens unsealed and unrecorded distances to one range. */
export function summariseSurface(totals: RouteTotals, units: Units): string {
  const hasBothKinds = totals.unsealedKm >= 0.1 && totals.unrecordedKm >= 0.1;
  if (hasBothKinds) return `${formatUnsealedRange(totals, units)} unsealed`;
  return formatSurface(totals, units);
}
