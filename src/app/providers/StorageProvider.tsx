import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { hydratePersistedStores, subscribeToWriteErrors } from '@/shared/storage';
import { showToast } from '@/shared/ui';

import { FailureScreen } from '../failure/FailureScreen';
import { useLoadStatus } from './use-load-status';

function showWriteError(): void {
  showToast({
    message: 'That change couldn’t be saved. Free up some space on this phone.',
    isError: true,
  });
}

/** Renders `children` once the persisted stores are loaded. */
export function StorageProvider({ children }: PropsWithChildren): ReactNode {
  const { status, retryLoad } = useLoadStatus(hydratePersistedStores);
  useEffect(() => subscribeToWriteErrors(showWriteError), []);

  if (status === 'failed') return <FailureScreen cause="storage" onRetry={retryLoad} />;
  return status === 'loaded' && children;
}
