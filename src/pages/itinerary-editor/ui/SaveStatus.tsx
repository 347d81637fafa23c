import type { ReactNode } from 'react';

import { SyncStatusLabel } from '@/features/sync-itineraries';
import { Notice } from '@/shared/ui';

type SaveStatusProps = { itineraryId: string; isDraft: boolean; onSave: () => void };

export function SaveStatus({ itineraryId, isDraft, onSave }: SaveStatusProps): ReactNode {
  if (!isDraft) return <SyncStatusLabel itineraryId={itineraryId} />;
  return (
    <Notice
      tone="neutral"
      icon="bookmark-outline"
      title="This is a draft"
      message="It stays on this phone until you start another trip."
      action={{ label: 'Save trip', onPress: onSave }}
    />
  );
}
