import { findCoordinates } from '@/entities/place';
import type { Category, Facility, ListPlacePinsParams, State } from '@/shared/api';
import type { MapBounds } from '@/shared/map';

const COORDINATES_MARGIN_DEGREES = 0.1;

/** The keys are those of the search parameters, by which the server names a blocking filter. */
export type Filters = {
  q: string;
  state: State[];
  category: Category[];
  facility: Facility[];
  bbox: MapBounds | null;
};

export const EMPTY_FILTERS: Filters = { q: '', state: [], category: [], facility: [], bbox: null };

/** New text or states name a location of their own, so they clear the searched area. */
export function applyFilterChange(filters: Filters, change: Partial<Filters>): Filters {
  const isRelocating = Boolean(change.q?.trim()) || Boolean(change.state?.length);
  return { ...filters, ...(isRelocating && { bbox: null }), ...change };
}

export function buildClearingChange(names: (keyof Filters)[]): Partial<Filters> {
  return Object.fromEntries(names.map((name) => [name, EMPTY_FILTERS[name]]));
}

function formatBbox({ west, south, east, north }: MapBounds): string {
  return [west, south, east, north].map((degrees) => degrees.toFixed(4)).join(',');
}

/** Returns the chosen map area, else the area around the coordinates that `q` gives. */
export function getSearchedBounds({ bbox, q }: Filters): MapBounds | null {
  const position = findCoordinates(q);
  if (bbox || !position) return bbox;
  return {
    south: position.lat - COORDINATES_MARGIN_DEGREES,
    west: position.lng - COORDINATES_MARGIN_DEGREES,
    north: position.lat + COORDINATES_MARGIN_DEGREES,
    east: position.lng + COORDINATES_MARGIN_DEGREES,
  };
}

export function buildSearchParams(filters: Filters): ListPlacePinsParams {
  const bounds = getSearchedBounds(filters);
  return {
    ...filters,
    q: findCoordinates(filters.q) ? '' : filters.q,
    bbox: bounds ? formatBbox(bounds) : undefined,
  };
}
