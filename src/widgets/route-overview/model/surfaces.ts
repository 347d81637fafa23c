import { MIN_DISPLAYED_KM } from '@/entities/itinerary';
import type { RoadDistances } from '@/shared/api';
import type { ColorName } from '@/shared/theme';

export type SurfaceShare = {
  label: string;
  distanceKm: number;
  color: ColorName;
  isDashed: boolean;
};

/** Returns the surfaces that `distances` includes. An approximate leg has none. */
export function listSurfaceShares(distances: RoadDistances): SurfaceShare[] {
  const { sealedKm, unsealedKm, unrecordedKm, ferryKm } = distances;
  const shares: SurfaceShare[] = [
    { label: 'Sealed', distanceKm: sealedKm, color: 'sealed', isDashed: false },
    { label: 'Unsealed', distanceKm: unsealedKm, color: 'unsealed', isDashed: true },
    { label: 'Not recorded', distanceKm: unrecordedKm, color: 'textSecondary', isDashed: true },
    { label: 'Ferry', distanceKm: ferryKm, color: 'sea', isDashed: false },
  ];
  return shares.filter(({ distanceKm }) => distanceKm >= MIN_DISPLAYED_KM);
}
