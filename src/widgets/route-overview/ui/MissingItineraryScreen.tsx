import type { ReactNode } from 'react';

import { MessageScreen } from '@/shared/ui';

export function MissingItineraryScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <MessageScreen
      headerTitle="Trip"
      cover={{ landscape: 'red-centre', category: 'other' }}
      title="This trip isn’t here"
      message="It may have been deleted, or it belongs to another account."
      onBack={onBack}
    />
  );
}
