import {
  formatSurface,
  formatTrackDistance,
  MIN_DISPLAYED_KM,
  type RouteTotals,
} from '@/entities/itinerary';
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
  const hasBothKinds = Math.min(totals.unsealedKm, totals.unrecordedKm) >= MIN_DISPLAYED_KM;
  if (hasBothKinds) return `${formatUnsealedRange(totals, units)} unsealed`;
  return formatSurface(totals, units);
}

/** Like `summariseSurface`, with any 4WD track on a second line, or alone if the rest is sealed. */
export function describeLegSurface(leg: RouteTotals, units: Units): string {
  if (leg.isApproximate) return 'Straight line';
  if (leg.distanceKm < MIN_DISPLAYED_KM) return 'Same spot';
  const surface = summariseSurface(leg, units);
  const track = formatTrackDistance(leg, units);
  if (!track) return surface;
  const otherKm = leg.distanceKm - leg.sealedKm - leg.trackKm;
  return otherKm < 1 ? track : `${surface}\n${track}`;
}
