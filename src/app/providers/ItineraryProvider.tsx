import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { useHasCapability } from '@/entities/entitlement';
import {
  clearAccountItineraries,
  itineraryStore,
  loadItineraries,
  startRouting,
  useRecordState,
} from '@/entities/itinerary';
import { subscribeToAccountDeletion, useSession } from '@/entities/session';
import { useDevice } from '@/shared/device';
import { EmptyState, showToast } from '@/shared/ui';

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
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    loadItineraries(legFiles).then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [legFiles, status]);
  useLayoutEffect(() => itineraryStore.setAccount(ownerId, canSave), [ownerId, canSave, status]);
  useEffect(() => (status === 'loaded' ? startRouting() : undefined), [status]);
  useEffect(() => subscribeToAccountDeletion(clearAccountItineraries), []);
  useFailedWriteRecovery();

  if (status !== 'failed') return status === 'loaded' && children;
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="alert-circle-outline"
        title="We couldn’t open your trips"
        message="This phone’s storage isn’t responding. Nothing has been changed."
        action={{ label: 'Try again', onPress: () => setStatus('loading') }}
      />
    </View>
  );
}
