import type { Category, Facility, ListPlacePinsParams, State } from '@/shared/api';
import type { MapBounds } from '@/shared/map';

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

export function buildSearchParams({ bbox, ...filters }: Filters): ListPlacePinsParams {
  return { ...filters, bbox: bbox ? formatBbox(bbox) : undefined };
}
