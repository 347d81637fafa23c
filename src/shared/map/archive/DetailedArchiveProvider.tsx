import axios from 'axios';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { buildApiUrl, useGetDetailedMap, useIsOffline } from '@/shared/api';
import { useDevice } from '@/shared/device';

import type { ByteReader } from '../tiles/tile-reader';
import {
  loadDownloadedArchive,
  useDownloadedArchive,
  type DownloadedArchive,
} from './downloaded-archive';

const RANGE_TIMEOUT_MS = 8000;
const SERVER_RETRY_INTERVAL_MS = 30_000;

type DetailedArchive = { id: string; readBytes: ByteReader };

const DetailedArchiveContext = createContext<DetailedArchive | undefined>(undefined);

function createArchive(id: string, readBytes: ByteReader, onFailure: () => void): DetailedArchive {
  let failure: unknown;
  return {
    id,
    async readBytes(offset, length) {
      // Failing fast avoids one timeout per map in a PDF.
      if (failure) throw failure;
      try {
        return await readBytes(offset, length);
      } catch (error) {
        failure = error;
        onFailure();
        throw error;
      }
    },
  };
}

async function fetchRange(path: string, offset: number, length: number): Promise<Uint8Array> {
  const range = `${offset}-${offset + length - 1}`;
  const { data } = await axios.get<ArrayBuffer>(buildApiUrl(path), {
    headers: { Range: `bytes=${range}` },
    // The HTTP cache of iOS is keyed by URL alone, so it could answer with another range's bytes.
    params: { range },
    responseType: 'arraybuffer',
    timeout: RANGE_TIMEOUT_MS,
    validateStatus: (status) => status === 206,
  });
  return new Uint8Array(data);
}

function useDeviceArchive(): DetailedArchive | undefined {
  const { mapFiles } = useDevice();
  const downloaded = useDownloadedArchive();
  const [unreadable, setUnreadable] = useState<DownloadedArchive>();
  useEffect(() => void loadDownloadedArchive(mapFiles), [mapFiles]);

  return useMemo(() => {
    if (!downloaded || downloaded === unreadable) return undefined;
    return createArchive(
      `device:${downloaded.version}`,
      (offset, length) => mapFiles.readFile(downloaded.fileName, offset, length),
      () => setUnreadable(downloaded),
    );
  }, [downloaded, mapFiles, unreadable]);
}

/** After a failed read, the server's archive is unused until the server describes it again. */
function useServerArchive(): DetailedArchive | undefined {
  const isOffline = useIsOffline();
  const [failedAt, setFailedAt] = useState(0);
  const { data, dataUpdatedAt } = useGetDetailedMap({
    query: {
      refetchOnReconnect: 'always',
      refetchInterval: ({ state }) => state.dataUpdatedAt <= failedAt && SERVER_RETRY_INTERVAL_MS,
    },
  });
  const recordFailure = useCallback(() => setFailedAt(Date.now()), []);
  const path = !isOffline && dataUpdatedAt > failedAt ? data?.archive?.path : undefined;

  return useMemo(() => {
    if (!path) return undefined;
    return createArchive(
      `server:${path}`,
      (offset, length) => fetchRange(path, offset, length),
      recordFailure,
    );
  }, [path, recordFailure]);
}

/** Chooses the downloaded archive, else the server's while it answers, else none. */
export function DetailedArchiveProvider({ children }: PropsWithChildren): ReactNode {
  const deviceArchive = useDeviceArchive();
  const serverArchive = useServerArchive();
  return (
    <DetailedArchiveContext value={deviceArchive ?? serverArchive}>
      {children}
    </DetailedArchiveContext>
  );
}

export function useDetailedArchive(): DetailedArchive | undefined {
  return use(DetailedArchiveContext);
}
