import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRefetchOnFocus } from './use-refetch-on-focus';

type Page = { items: unknown[]; nextCursor: string | null };

export type PagedList<Item> = {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  /** True when `error` came from `loadNextPage`. */
  isNextPageError: boolean;
  loadNextPage: () => void;
  refetchItems: () => Promise<unknown>;
};

export function usePagedList<LoadedPage extends Page>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<LoadedPage>,
): PagedList<LoadedPage['items'][number]> & { firstPage: LoadedPage | undefined } {
  const query = useInfiniteQuery({
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  useRefetchOnFocus(query);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    items,
    firstPage: query.data?.pages[0],
    error: query.error,
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    isNextPageError: query.isFetchNextPageError,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    refetchItems: () => query.refetch(),
  };
}
