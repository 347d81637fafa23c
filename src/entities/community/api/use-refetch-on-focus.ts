import { useIsFocused } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

type RefetchableQuery = { isStale: boolean; refetch: (options: RefetchOptions) => unknown };

/** Refetches a stale `query` when its screen regains focus, because a tab is never remounted. */
export function useRefetchOnFocus(query: RefetchableQuery): void {
  const isFocused = useIsFocused();
  const refetchIfStale = useEffectEvent(() => {
    if (query.isStale) query.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (isFocused) refetchIfStale();
  }, [isFocused]);
}
