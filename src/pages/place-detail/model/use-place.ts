import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import { useItineraries } from '@/entities/itinerary';
import {
  apiSchemas,
  useGetNearestFuel,
  useGetPlace,
  type ApiError,
  type NearbyPlace,
  type PlaceRead,
} from '@/shared/api';
import { createPersistedStore } from '@/shared/storage';

import { findStopSummary, type PlaceSummary } from './place-summary';

const MAX_VIEWED_PLACE_COUNT = 200;

type ViewedPlace = { place: PlaceRead; nearestFuel: NearbyPlace | null };

const useViewedPlaces = createPersistedStore<{ entries: ViewedPlace[] }>({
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

/** Stores `entry` as the most recently viewed place, or removes `placeId` if it is null. */
function storeViewedPlace(placeId: string, entry: ViewedPlace | null): void {
  const others = useViewedPlaces.getState().entries.filter(({ place }) => place.id !== placeId);
  const entries = entry ? [entry, ...others].slice(0, MAX_VIEWED_PLACE_COUNT) : others;
  useViewedPlaces.setState({ entries });
}

type PlaceState = {
  summary: PlaceSummary | undefined;
  /** Undefined when only a stop's snapshot of the place is available. */
  details: PlaceRead | undefined;
  nearestFuel: NearbyPlace | null;
  error: ApiError | null;
  refetchPlace: () => void;
};

/** Reads a place from the server, else from its last viewing, else from a stop that visits it. */
export function usePlace(placeId: string): PlaceState {
  const placeQuery = useGetPlace(placeId);
  const fuelQuery = useGetNearestFuel(placeId);
  const viewed = useViewedPlaces(({ entries }) =>
    entries.find(({ place }) => place.id === placeId),
  );
  const itineraries = useItineraries();

  const isRemoved = placeQuery.error?.status === 404;
  const nearestFuel = fuelQuery.data ?? viewed?.nearestFuel ?? null;
  useEffect(() => {
    if (isRemoved) storeViewedPlace(placeId, null);
    else if (placeQuery.data) storeViewedPlace(placeId, { place: placeQuery.data, nearestFuel });
  }, [placeId, isRemoved, placeQuery.data, nearestFuel]);

  const details = isRemoved ? undefined : (placeQuery.data ?? viewed?.place);
  const summary = useMemo(
    () => details ?? findStopSummary(itineraries, placeId),
    [details, itineraries, placeId],
  );
  return {
    summary,
    details,
    nearestFuel,
    error: placeQuery.error,
    refetchPlace: () => void Promise.all([placeQuery.refetch(), fuelQuery.refetch()]),
  };
}
