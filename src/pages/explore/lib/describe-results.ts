import { CATEGORY_LABELS, findCoordinates, STATE_NAMES, type PlaceSearch } from '@/entities/place';
import type { PlacePins } from '@/shared/api';
import { formatCount } from '@/shared/lib';

import { FACILITY_CHIPS } from '../model/facilities';
import type { Filters } from '../model/filters';

type BlockingFilter = PlaceSearch['blockingFilters'][number];

const CLEAR_LABELS: Record<BlockingFilter, string> = {
  bbox: 'Search everywhere',
  state: 'Search all states',
  category: 'Show all categories',
  facility: 'Clear facilities',
};

export function buildResultsTitle({ bbox, state, q }: Filters): string {
  const [firstState] = state;
  if (bbox) return 'Places in this area';
  if (findCoordinates(q)) return 'Near that position';
  if (state.length > 1) return `Places in ${state.join(', ')}`;
  if (firstState) return STATE_NAMES[firstState];
  return q.trim() ? 'Search results' : 'Around Australia';
}

export function formatResultCount({ items, isTruncated }: PlacePins): string {
  const count = formatCount(items.length, 'place');
  return isTruncated ? `Top ${count} on the map` : count;
}

function describeFilter(name: BlockingFilter, filters: Filters): string {
  if (name === 'bbox') return 'the map area';
  const labels = {
    state: filters.state,
    category: filters.category.map((category) => CATEGORY_LABELS[category]),
    facility: filters.facility.map((facility) => FACILITY_CHIPS[facility].label),
  };
  return `the ${labels[name].join(' + ')} filter`;
}

type NoMatch = { message: string; clearLabel: string; clearedNames: (keyof Filters)[] };

/** Names what is responsible for an empty result, and the change that would give one. */
export function describeNoMatch(filters: Filters, blockingFilters: BlockingFilter[]): NoMatch {
  const [firstName, ...otherNames] = blockingFilters;
  // Without a chosen area, `bbox` comes from coordinates in the text.
  const isBlockedByCoordinates = blockingFilters.includes('bbox') && !filters.bbox;
  if (!firstName || isBlockedByCoordinates) {
    return {
      message: isBlockedByCoordinates
        ? 'We list nothing close to that position.'
        : `Nothing matches “${filters.q.trim()}”. Try a nearby town or park.`,
      clearLabel: 'Start a new search',
      clearedNames: ['q'],
    };
  }
  const descriptions = blockingFilters.map((name) => describeFilter(name, filters));
  return {
    message: `Matches are hidden by ${descriptions.join(' and ')}.`,
    clearLabel: otherNames.length > 0 ? 'Clear these filters' : CLEAR_LABELS[firstName],
    clearedNames: blockingFilters,
  };
}
