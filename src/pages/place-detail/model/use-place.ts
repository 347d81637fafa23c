import { useEffect, useMemo } from 'react';

import { useItineraries } from '@/entities/itinerary';
import { clearViewedPlaces, storeViewedPlace, useViewedPlaces } from '@/entities/place';
import {
  useGetNearestFuel,
  useGetPlace,
  type ApiError,
  type NearbyPlace,
  type PlaceRead,
} from '@/shared/api';

import { findStopSummary, type PlaceSummary } from './place-summary';
import { subscribeToOwnerChange } from './subscribe-to-owner-change';

// The stored places reveal an account's browsing, and may include places that need Premium.
subscribeToOwnerChange(clearViewedPlaces);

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
  const viewed = useViewedPlaces().find(({ place }) => place.id === placeId);
  const itineraries = useItineraries();

  const isRemoved = placeQuery.error?.status === 404;
  // A reply of null means that no fuel is listed nearby, so it replaces the stored value too.
  const nearestFuel = fuelQuery.data === undefined ? (viewed?.nearestFuel ?? null) : fuelQuery.data;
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
