import type { State } from '@/shared/api';

import type { PlaceSummary } from '../model/place-summary';

// Each limit lies south of the usual range: the Mary River, the Barkly and Exmouth Gulf.
const SOUTHERN_LIMITS_LAT: Partial<Record<State, number>> = { QLD: -25.8, NT: -20, WA: -23.5 };

export function needsCrocodileWarning({
  category,
  state,
  lat,
}: Pick<PlaceSummary, 'category' | 'state' | 'lat'>): boolean {
  const southernLimitLat = SOUTHERN_LIMITS_LAT[state];
  return category === 'swimming' && southernLimitLat !== undefined && lat > southernLimitLat;
}
