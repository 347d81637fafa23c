import {
  formatRouteDistance,
  formatSurface,
  formatTotals,
  type RouteTotals,
} from '@/entities/itinerary/index.core';
import { formatDistance, formatDuration, type Units } from '@/shared/lib';

import type { ExportTotals } from './export-model';

const MIN_REPORTED_KM = 0.1;

/** Returns null for a distance too short to report. */
function formatReportedDistance(distanceKm: number, units: Units): string | null {
  return distanceKm >= MIN_REPORTED_KM ? formatDistance(distanceKm, units) : null;
}

/** Returns "None" only when every kilometre is known not to be unsealed. */
function formatUnsealedDistance(totals: RouteTotals, units: Units): string {
  const distanceText = formatDistance(totals.unsealedKm, units);
  if (totals.unsealedKm >= MIN_REPORTED_KM)
    return totals.isApproximate ? `at least ${distanceText}` : distanceText;
  if (totals.isApproximate) return 'Unknown';
  return totals.unrecordedKm >= MIN_REPORTED_KM ? distanceText : 'None';
}

export function buildTotals(totals: RouteTotals, units: Units): ExportTotals {
  return {
    distanceText: formatRouteDistance(totals, units),
    durationText: totals.durationMin === null ? null : formatDuration(totals.durationMin),
    unsealedText: formatUnsealedDistance(totals, units),
    unrecordedText: formatReportedDistance(totals.unrecordedKm, units),
    ferryText: formatReportedDistance(totals.ferryKm, units),
    summaryText: formatTotals(totals, units),
    surfaceText: totals.distanceKm > 0 ? formatSurface(totals, units) : null,
    isApproximate: totals.isApproximate,
  };
}
