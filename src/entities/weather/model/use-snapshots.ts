import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { useIsOffline } from '@/shared/api';
import { useAppConfig, type AppConfig } from '@/shared/config';
import { createPersistedStore } from '@/shared/storage';

import { fetchSeaConditions, fetchWeather, type WeatherLocation } from '../api/open-meteo';
import { seaSnapshotSchema, weatherSnapshotSchema } from './snapshots';

const CACHE_DURATION_MS = 30 * 60_000;
const MAX_STORED_SNAPSHOT_COUNT = 200;

export type SnapshotState<Snapshot> = {
  /** The last snapshot that was fetched, however old. */
  snapshot: Snapshot | undefined;
  status: 'loading' | 'current' | 'offline' | 'failed';
  refetchSnapshot: () => void;
};

/** Returns a hook that reads a place's snapshot through a cache that survives a relaunch. */
function createSnapshotHook<Snapshot extends { placeId: string; fetchedAt: number }>(
  name: string,
  schema: z.ZodType<Snapshot>,
  fetchSnapshot: (place: WeatherLocation, config: AppConfig) => Promise<Snapshot>,
): (place: WeatherLocation, isEnabled?: boolean) => SnapshotState<Snapshot> {
  const store = createPersistedStore<{ snapshots: Snapshot[] }>({
    name,
    version: 1,
    schema: z.object({ snapshots: z.array(schema) }),
    initialState: { snapshots: [] },
  });

  async function fetchAndStore(place: WeatherLocation, config: AppConfig): Promise<Snapshot> {
    const snapshot = await fetchSnapshot(place, config);
    const others = store.getState().snapshots.filter(({ placeId }) => placeId !== place.id);
    store.setState({ snapshots: [snapshot, ...others].slice(0, MAX_STORED_SNAPSHOT_COUNT) });
    return snapshot;
  }

  return function useSnapshot(place, isEnabled = true) {
    const config = useAppConfig();
    const isOffline = useIsOffline();
    const stored = store.getState().snapshots.find(({ placeId }) => placeId === place.id);
    const query = useQuery<Snapshot>({
      queryKey: [name, place.id],
      queryFn: () => fetchAndStore(place, config),
      enabled: isEnabled,
      initialData: () => stored,
      initialDataUpdatedAt: stored?.fetchedAt,
      staleTime: CACHE_DURATION_MS,
      refetchInterval: CACHE_DURATION_MS,
      // A retry would only add to the load behind a 429 or 503.
      retry: false,
    });

    function getStatus(): SnapshotState<Snapshot>['status'] {
      if (isOffline) return 'offline';
      if (query.isFetching) return 'loading';
      return query.isError ? 'failed' : 'current';
    }

    return {
      snapshot: query.data,
      status: getStatus(),
      refetchSnapshot: () => void query.refetch(),
    };
  };
}

export const useWeather = createSnapshotHook('weather', weatherSnapshotSchema, fetchWeather);

export const useSeaConditions = createSnapshotHook('sea', seaSnapshotSchema, fetchSeaConditions);
