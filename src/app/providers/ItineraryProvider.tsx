import {
  useCallback,
  useEffect,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useHasCapability } from '@/entities/entitlement';
import {
  itineraryStore,
  loadItineraries,
  startRouting,
  useRecordState,
} from '@/entities/itinerary';
import { useSession } from '@/entities/session';
import { useDevice } from '@/shared/device';
import { showToast } from '@/shared/ui';

import { FailureScreen } from '../failure/FailureScreen';
import { useLoadStatus } from './use-load-status';

const WRITE_RETRY_INTERVAL_MS = 10_000;

function useFailedWriteRecovery(): void {
  const hasFailedWrite = useRecordState((state) => state.failedWriteIds.length > 0);
  useEffect(() => {
    if (!hasFailedWrite) return;
    showToast({ message: 'Your last change couldn’t be saved on this phone.', isError: true });
    const timer = setInterval(() => itineraryStore.retryFailedWrites(), WRITE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasFailedWrite]);
}

/** Renders `children` once the stored itineraries are loaded, and keeps their legs routed. */
export function ItineraryProvider({ children }: PropsWithChildren): ReactNode {
  const { legFiles } = useDevice();
  const { ownerId } = useSession();
  const canSave = useHasCapability('saveItineraries');
  const { status, retryLoad } = useLoadStatus(
    useCallback(() => loadItineraries(legFiles), [legFiles]),
  );

  useLayoutEffect(() => itineraryStore.setAccount(ownerId, canSave), [ownerId, canSave, status]);
  useEffect(() => (status === 'loaded' ? startRouting() : undefined), [status]);
  useFailedWriteRecovery();

  if (status === 'failed') return <FailureScreen cause="storage" onRetry={retryLoad} />;
  return status === 'loaded' && children;
}
