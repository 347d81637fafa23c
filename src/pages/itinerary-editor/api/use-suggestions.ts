import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listStops, measureStraightKm, type Itinerary } from '@/entities/itinerary';
import {
  listDetours,
  listPlaces,
  type Category,
  type Coordinates,
  type DetourRequest,
  type PlaceRead,
} from '@/shared/api';

import type { SuggestionArea } from '../model/suggestion-area';

export type Suggestion = {
  place: PlaceRead;
  /** What a stop at the place adds to the leg. */
  detour?: { distanceKm: number; durationMin: number };
  /** The straight-line distance from the centre of a `nearby` area. */
  distanceKm?: number;
};

type SuggestionFilters = Required<
  Pick<DetourRequest, 'categories' | 'excludedPlaceIds' | 'roadPreference'>
>;

const SUGGESTION_COUNT = 20;
const MIN_NEARBY_COUNT = 8;
/** Half-widths of the boxes that are searched in turn: about 30, 110 and 390 km. */
const SEARCH_RADII_DEGREES = [0.3, 1, 3.5];

async function fetchNearbyPlaces(
  centre: Coordinates,
  { categories, excludedPlaceIds }: SuggestionFilters,
  signal: AbortSignal,
): Promise<Suggestion[]> {
  const { lat, lng } = centre;
  let places: PlaceRead[] = [];
  for (const radius of SEARCH_RADII_DEGREES) {
    const bbox = [lng - radius, lat - radius, lng + radius, lat + radius].join();
    const page = await listPlaces({ bbox, category: categories, limit: 100 }, signal);
    places = page.items.filter(({ id }) => !excludedPlaceIds.includes(id));
    if (places.length >= MIN_NEARBY_COUNT) break;
  }
  return places
    .map((place) => ({ place, distanceKm: measureStraightKm(centre, place) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, SUGGESTION_COUNT);
}

async function fetchSuggestions(
  area: SuggestionArea,
  filters: SuggestionFilters,
  signal: AbortSignal,
): Promise<Suggestion[]> {
  const limit = SUGGESTION_COUNT;
  if (area.kind === 'nearby') return fetchNearbyPlaces(area.centre, filters, signal);
  if (area.kind === 'anywhere') {
    const page = await listPlaces({ category: filters.categories, limit }, signal);
    return page.items.map((place) => ({ place }));
  }
  const page = await listDetours({ start: area.start, end: area.end, limit, ...filters }, signal);
  return page.items.map(({ place, detourKm, detourMin }) => ({
    place,
    detour: { distanceKm: detourKm, durationMin: detourMin },
  }));
}

/** Queries the places in `area` that are not already stops of `itinerary`. */
export function useSuggestions(
  itinerary: Itinerary,
  area: SuggestionArea,
  category: Category | null,
): UseQueryResult<Suggestion[]> {
  const filters = {
    categories: category ? [category] : [],
    excludedPlaceIds: [...new Set(listStops(itinerary).flatMap((stop) => stop.placeId ?? []))],
    roadPreference: itinerary.roadPreference,
  };
  return useQuery({
    queryKey: ['stop-suggestions', area, filters],
    queryFn: ({ signal }) => fetchSuggestions(area, filters, signal),
  });
}
