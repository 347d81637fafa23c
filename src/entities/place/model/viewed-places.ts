import { z } from 'zod';

import { apiSchemas, type NearbyPlace, type PlaceRead } from '@/shared/api';
import { createPersistedStore } from '@/shared/storage';

const MAX_VIEWED_PLACE_COUNT = 200;

type ViewedPlace = { place: PlaceRead; nearestFuel: NearbyPlace | null };

const useViewedPlaceStore = createPersistedStore<{ entries: ViewedPlace[] }>({
  name: 'viewed-places',
  version: 1,
  schema: z.object({
    entries: z.array(
      z.object({
        place: apiSchemas.getPlaceResponse,
        nearestFuel: apiSchemas.getNearestFuelResponse,
      }),
    ),
  }),
  initialState: { entries: [] },
});

/** Returns the places that are stored on the device, most recently viewed first. */
export function useViewedPlaces(): ViewedPlace[] {
  return useViewedPlaceStore(({ entries }) => entries);
}

/** Stores `entry` as the most recently viewed place, or removes `placeId` if it is null. */
export function storeViewedPlace(placeId: string, entry: ViewedPlace | null): void {
  useViewedPlaceStore.setState(({ entries }) => {
    const otherEntries = entries.filter(({ place }) => place.id !== placeId);
    return {
      entries: entry ? [entry, ...otherEntries].slice(0, MAX_VIEWED_PLACE_COUNT) : otherEntries,
    };
  });
}

export function clearViewedPlaces(): void {
  useViewedPlaceStore.setState({ entries: [] });
}
