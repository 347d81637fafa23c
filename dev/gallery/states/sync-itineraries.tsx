import { ConflictCard } from '@/features/sync-itineraries/ui/ConflictCard';
import { SyncStatusText } from '@/features/sync-itineraries/ui/SyncStatusLabel';
import { FormScrollView, Header, Screen } from '@/shared/ui';

import { ITINERARIES } from '../fixtures/itineraries';
import { ignoreEvent, type GalleryStates } from '../gallery-state';

const STATUSES = [
  'upToDate',
  'uploaded',
  'syncing',
  'queued',
  'draft',
  'conflict',
  'needsSignIn',
  'needsSubscription',
  'rejected',
  'writeFailed',
] as const;

const handlers = { onKeep: ignoreEvent, onDiscard: ignoreEvent };

export const states: GalleryStates = {
  statuses: () => (
    <Screen>
      <Header title="Sync" />
      <FormScrollView>
        <ConflictCard itinerary={ITINERARIES.barrington} isOriginalDeleted={false} {...handlers} />
        <ConflictCard itinerary={ITINERARIES.longNames} isOriginalDeleted {...handlers} />
        {STATUSES.map((status) => (
          <SyncStatusText
            key={status}
            status={status}
            readiness={status === 'queued' ? 'needsConnection' : 'ready'}
          />
        ))}
      </FormScrollView>
    </Screen>
  ),
};
