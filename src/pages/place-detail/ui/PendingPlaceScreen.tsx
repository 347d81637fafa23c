import type { ReactNode } from 'react';

import type { ApiError } from '@/shared/api';
import { MessageScreen, PendingScreen } from '@/shared/ui';

type PendingPlaceScreenProps = { error: ApiError | null; onRetry: () => void; onBack: () => void };

export function PendingPlaceScreen(props: PendingPlaceScreenProps): ReactNode {
  // A link with a malformed id gives 422.
  if (props.error?.status === 404 || props.error?.status === 422) {
    return (
      <MessageScreen
        headerTitle="Place"
        cover={{ landscape: 'red-centre', category: 'other' }}
        title="We couldn’t find that place"
        message="It may have been removed, or be a community spot that needs Premium."
        onBack={props.onBack}
      />
    );
  }
  return (
    <PendingScreen
      title="Place"
      offlineMessage="Places you’ve opened before, and the stops on your trips, still work out here."
      {...props}
    />
  );
}
