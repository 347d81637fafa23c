import { formatCount, formatDistance, formatDuration, joinDetails, type Units } from '@/shared/lib';

import type { Itinerary } from '../model/itinerary';
import { countStops } from '../model/selectors';
import type { FuelPlan, RouteTotals } from '../model/timeline/timeline';

/** A shorter distance is too small to display. */
export const MIN_DISPLAYED_KM = 0.1;
const MIN_DISPLAYED_TRACK_KM = 1;

/** Returns "2 days · 5 stops". */
export function formatItinerarySize(itinerary: Itinerary): string {
  return joinDetails(
    formatCount(itinerary.days.length, 'day'),
    formatCount(countStops(itinerary), 'stop'),
  );
}

/** Returns "69 km" or "approx. 69 km". */
export function formatRouteDistance(
  { distanceKm, isApproximate }: Pick<RouteTotals, 'distanceKm' | 'isApproximate'>,
  units: Units,
): string {
  return `${isApproximate ? 'approx. ' : ''}${formatDistance(distanceKm, units)}`;
}

/** Returns "69 km · 1 h 31 min", or "approx. 69 km" with no drive time. */
export function formatTotals(totals: RouteTotals, units: Units): string {
  const duration = totals.durationMin !== null && formatDuration(totals.durationMin);
  return joinDetails(formatRouteDistance(totals, units), duration);
}

/** Returns "Sealed", "Unsealed", or each other surface: "9 km unsealed · 4 km not recorded". */
export function formatSurface(totals: RouteTotals, units: Units): string {
  const surfaces = [
    { distanceKm: totals.unsealedKm, suffix: 'unsealed', label: 'Unsealed' },
    { distanceKm: totals.unrecordedKm, suffix: 'not recorded', label: 'Surface not recorded' },
    { distanceKm: totals.ferryKm, suffix: 'by ferry', label: 'Ferry' },
  ].filter(
    ({ distanceKm }) => distanceKm >= MIN_DISPLAYED_KM || distanceKm > totals.distanceKm / 2,
  );
  const [firstSurface] = surfaces;
  if (!firstSurface) return totals.isApproximate ? 'Surface unknown' : 'Sealed';
  const isOneSurface = surfaces.length === 1 && totals.sealedKm < MIN_DISPLAYED_KM;
  if (isOneSurface && !totals.isApproximate) return firstSurface.label;
  const parts = surfaces.map((part) => `${formatDistance(part.distanceKm, units)} ${part.suffix}`);
  return `${totals.isApproximate ? 'at least ' : ''}${joinDetails(...parts)}`;
}

export function describeFuelPlan(plan: FuelPlan, units: Units): { title: string; detail: string } {
  const range =
    `Your vehicle’s range is set to ${formatDistance(plan.rangeKm, units)}, ` +
    `or ${formatDistance(plan.usableRangeKm, units)} before the reserve.`;
  const gap = plan.longestGap;
  if (!gap) return { title: 'No driving yet', detail: range };
  const equivalent =
    gap.equivalentKm - gap.distanceKm >= 1
      ? `, which uses the fuel of ${formatDistance(gap.equivalentKm, units)} on bitumen`
      : '';
  const longest = `The longest run between fills is ${formatRouteDistance(gap, units)}${equivalent}.`;
  switch (plan.status) {
    case 'withinRange':
      return { title: 'Within range', detail: `${longest} ${range} Start with a full tank.` };
    case 'unknown':
      return {
        title: 'Fuel range not checked',
        detail: `Some distances are approximate, and the road will be longer. ${range}`,
      };
    case 'fuelStopNeeded':
      return { title: 'Fill up on the way', detail: `${longest} ${range}` };
    case 'noFuel':
      return { title: 'Carry extra fuel', detail: `${longest} ${range}` };
  }
}

/** Returns "12 km 4WD track", or null for a distance too short to report. */
export function formatTrackDistance({ trackKm }: RouteTotals, units: Units): string | null {
  return trackKm >= MIN_DISPLAYED_TRACK_KM ? `${formatDistance(trackKm, units)} 4WD track` : null;
}
