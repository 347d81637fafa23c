import type { SharedItinerarySummary, State } from '@/shared/api';
import { formatCount, formatDistance, joinDetails, type Units } from '@/shared/lib';

const MAX_NAMED_STATE_COUNT = 3;

export function formatStates(states: State[]): string {
  return states.length > MAX_NAMED_STATE_COUNT ? `${states.length} states` : states.join(', ');
}

/** Returns "NSW, VIC · 4 days · 614 km". */
export function describeSharedItinerary(
  { states, dayCount, distanceKm, isApproximate }: SharedItinerarySummary,
  units: Units,
): string {
  return joinDetails(
    formatStates(states),
    formatCount(dayCount, 'day'),
    `${isApproximate ? 'approx. ' : ''}${formatDistance(distanceKm, units)}`,
  );
}
