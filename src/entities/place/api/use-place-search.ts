import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  getListPlacesQueryKey,
  listPlaces,
  type ListPlacesParams,
  type PlacePage,
  type PlaceRead,
} from '@/shared/api';
import { useDebouncedValue } from '@/shared/lib';

import { toSearchQuery } from '../lib/to-search-query';

const SEARCH_DEBOUNCE_MS = 200;

export type PlaceSearch = {
  places: PlaceRead[];
  blockingFilters: NonNullable<PlacePage['blockingFilters']>;
  isLoading: boolean;
  error: Error | null;
  loadNextPage: () => void;
  retrySearch: () => void;
};

/** Searches as `params.q` is typed. Each query has its own cache key, so a late reply replaces nothing. */
export function usePlaceSearch(params: ListPlacesParams): PlaceSearch {
  const q = useDebouncedValue(toSearchQuery(params.q), SEARCH_DEBOUNCE_MS);
  const query = useInfiniteQuery({
    queryKey: [...getListPlacesQueryKey({ ...params, q }), 'pages'],
    queryFn: ({ pageParam, signal }) => listPlaces({ ...params, q, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const places = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return {
    places,
    blockingFilters: query.data?.pages[0]?.blockingFilters ?? [],
    isLoading: query.isPending || (query.isPlaceholderData && places.length === 0),
    error: query.error,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    retrySearch: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
