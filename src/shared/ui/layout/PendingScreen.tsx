import type { ReactNode } from 'react';

import { ErrorState } from '../feedback/ErrorState';
import { Skeleton, SkeletonRows } from '../feedback/Skeleton';
import { FormScrollView } from './FormScrollView';
import { Header } from './Header';
import { Screen } from './Screen';

type PendingScreenProps = {
  title: string;
  error: Error | null;
  offlineMessage?: string;
  onRetry: () => void;
  onBack: () => void;
};

/** Replaces a screen whose data is loading or has failed to load. */
export function PendingScreen({
  title,
  error,
  offlineMessage,
  onRetry,
  onBack,
}: PendingScreenProps): ReactNode {
  return (
    <Screen>
      <Header title={title} onBack={onBack} />
      <FormScrollView>
        {error ? (
          <ErrorState error={error} onRetry={onRetry} offlineMessage={offlineMessage} />
        ) : (
          <>
            <Skeleton className="h-64 rounded-card" />
            <SkeletonRows />
          </>
        )}
      </FormScrollView>
    </Screen>
  );
}
