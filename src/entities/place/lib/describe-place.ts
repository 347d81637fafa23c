import type { PlaceRead } from '@/shared/api';
import { formatDistance, joinDetails, type Units } from '@/shared/lib';

import { CATEGORY_LABELS } from '../config/labels';

/** Returns "Campsite · near Gloucester, NSW", which distinguishes places of the same name. */
export function describePlace(
  { name, category, state, nearestTown, track }: PlaceRead,
  units: Units,
): string {
  return joinDetails(
    CATEGORY_LABELS[category],
    track && formatDistance(track.lengthKm, units),
    nearestTown && nearestTown !== name ? `near ${nearestTown},\u00a0${state}` : state,
  );
}
