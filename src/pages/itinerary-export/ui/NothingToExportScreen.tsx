import type { ReactNode } from 'react';

import { MessageScreen } from '@/shared/ui';

export function NothingToExportScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <MessageScreen
      headerTitle="Export trip"
      cover={{ landscape: 'golden-plains', category: 'other' }}
      title="Nothing to export yet"
      message="Add a stop, and it’s ready for the glovebox."
      onBack={onBack}
    />
  );
}
