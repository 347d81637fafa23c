import type { SharedItinerarySummary } from '@/shared/api';
import { formatCount, formatDistance, joinDetails, type Units } from '@/shared/lib';

const MAX_NAMED_STATE_COUNT = 3;

/** Returns "NSW, VIC · 4 days · 614 km". */
export function describeSharedItinerary(
  { states, dayCount, distanceKm, isApproximate }: SharedItinerarySummary,
  units: Units,
): string {
  return joinDetails(
    states.length > MAX_NAMED_STATE_COUNT ? `${states.length} states` : states.join(', '),
    formatCount(dayCount, 'day'),
    `${isApproximate ? 'approx. ' : ''}${formatDistance(distanceKm, units)}`,
  );
}
