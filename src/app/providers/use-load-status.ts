import { useEffect, useState } from 'react';

type LoadStatus = 'loading' | 'loaded' | 'failed';

/** Calls `loadData` on mount, and again on `retryLoad`. */
export function useLoadStatus(loadData: () => Promise<void>): {
  status: LoadStatus;
  retryLoad: () => void;
} {
  const [status, setStatus] = useState<LoadStatus>('loading');
  useEffect(() => {
    if (status !== 'loading') return;
    loadData().then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [loadData, status]);
  return { status, retryLoad: () => setStatus('loading') };
}
