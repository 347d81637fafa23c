import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { usePreferences, useUnits } from '@/shared/preferences';

import { legCache, legRouter } from './instances';
import type { Itinerary } from './itinerary';
import {
  isUnrouted,
  listLegRequests,
  needsRouting,
  resolveLeg,
  type GetLeg,
  type LegRequest,
} from './legs/leg-requests';
import { buildTimeline } from './timeline/build-timeline';
import type { RouteTotals, Timeline } from './timeline/timeline';
import { sumLegs } from './timeline/totals';

const NO_REQUESTS: LegRequest[] = [];

/** Loads or routes the legs of `itinerary`. The result changes only when one of those legs does. */
function useLegs(itinerary: Itinerary | null): GetLeg {
  const requests = itinerary ? listLegRequests(itinerary) : NO_REQUESTS;
  useEffect(() => legRouter.watchLegs(requests), [requests]);
  const legs = useStore(
    legCache.state,
    useShallow((state) => new Map(requests.map(({ key }) => [key, state.legs.get(key)]))),
  );
  return useMemo(() => (request) => legs.get(request.key), [legs]);
}

/** Works for any itinerary, stored or not. Keep the identity of `itinerary` stable across renders. */
export function useTimeline(itinerary: Itinerary): Timeline;
export function useTimeline(itinerary: Itinerary | null): Timeline | null;
export function useTimeline(itinerary: Itinerary | null): Timeline | null {
  const getLeg = useLegs(itinerary);
  const vehicle = usePreferences((preferences) => preferences.vehicle);
  const units = useUnits();
  return useMemo(
    () => itinerary && buildTimeline(itinerary, { getLeg, vehicle, units }),
    [itinerary, getLeg, vehicle, units],
  );
}

/** `isRouting` is true while a leg is still being read or requested. */
export function useRouteTotals(itinerary: Itinerary): RouteTotals & { isRouting: boolean } {
  const getLeg = useLegs(itinerary);
  return useMemo(() => {
    const legs = listLegRequests(itinerary).map((request) => resolveLeg(request, getLeg));
    return { ...sumLegs(legs), isRouting: legs.some((leg) => leg.status === 'pending') };
  }, [itinerary, getLeg]);
}

/** `ready` when every leg is on disk, and `needsConnection` when a route request has failed. */
export type OfflineReadiness = 'ready' | 'preparing' | 'needsConnection';

export function useOfflineReadiness(itinerary: Itinerary | null): OfflineReadiness {
  const requests = itinerary ? listLegRequests(itinerary) : NO_REQUESTS;
  return useStore(legCache.state, ({ legs, storedKeys }) => {
    const unstoredLegs = requests
      .filter((request) => needsRouting(request) && !storedKeys.has(request.key))
      .map(({ key }) => legs.get(key));
    if (unstoredLegs.length === 0) return 'ready';
    return unstoredLegs.some((leg) => leg && isUnrouted(leg)) ? 'needsConnection' : 'preparing';
  });
}
