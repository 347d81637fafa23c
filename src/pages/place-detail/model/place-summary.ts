import type { Itinerary } from '@/entities/itinerary';
import type { PlaceRead } from '@/shared/api';

/** The fields of a place that a stop also keeps. */
export type PlaceSummary = Pick<
  PlaceRead,
  | 'id'
  | 'name'
  | 'category'
  | 'state'
  | 'lat'
  | 'lng'
  | 'timeZone'
  | 'landscape'
  | 'parkName'
  | 'track'
>;

export function findStopSummary(
  itineraries: Itinerary[],
  placeId: string,
): PlaceSummary | undefined {
  const stop = itineraries
    .flatMap((itinerary) => itinerary.days.flatMap((day) => day.stops))
    .find((candidate) => candidate.placeId === placeId);
  return stop?.state ? { ...stop, id: placeId, state: stop.state } : undefined;
}
