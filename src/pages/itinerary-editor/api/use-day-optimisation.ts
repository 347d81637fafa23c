import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  buildWaypoints,
  listStops,
  type Itinerary,
  type Stop,
  type TimelineDay,
} from '@/entities/itinerary';
import { optimiseDay, type DayOptimisation } from '@/shared/api';

/** The server accepts 50 waypoints, of which the previous night is one. */
export const MAX_OPTIMISED_STOP_COUNT = 49;

export type OptimisedDay = DayOptimisation & {
  /** The day's own stops, in the quickest order. */
  stops: Stop[];
};

export function useDayOptimisation(
  itinerary: Itinerary,
  { day, origin }: TimelineDay,
): UseQueryResult<OptimisedDay> {
  const drivenStops = origin ? [origin, ...day.stops] : day.stops;
  const waypointsByStopId = buildWaypoints(listStops(itinerary));
  const request = {
    waypoints: drivenStops.flatMap(({ id }) => waypointsByStopId.get(id) ?? []),
    roadPreference: itinerary.roadPreference,
  };
  return useQuery({
    queryKey: ['day-optimisation', request],
    queryFn: ({ signal }) => optimiseDay(request, signal),
    select: (optimisation) => ({
      ...optimisation,
      stops: optimisation.order
        .flatMap((index) => drivenStops[index] ?? [])
        .filter((stop) => stop !== origin),
    }),
  });
}
