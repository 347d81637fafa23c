import type { ReactNode } from 'react';

import { EmptyState, Header, Screen } from '@/shared/ui';

export function MissingItineraryScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <Screen>
      <Header title="Trip" onBack={onBack} />
      <EmptyState
        cover={{ landscape: 'red-centre', category: 'other' }}
        title="This trip isn’t here"
        message="It may have been deleted, or it belongs to another account."
        action={{ label: 'Go back', onPress: onBack }}
      />
    </Screen>
  );
}
