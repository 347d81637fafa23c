import {
  buildQuarantineProblem,
  buildReadProblem,
  buildRejectionProblem,
  SESSION_PROBLEM,
  SUBSCRIPTION_PROBLEM,
  WRITE_PROBLEM,
} from '@/features/sync-itineraries/model/sync-problems';
import { ConflictCard } from '@/features/sync-itineraries/ui/ConflictCard';
import { SyncStatusText } from '@/features/sync-itineraries/ui/SyncStatusLabel';
import { FormScrollView, Header, Notice, Screen } from '@/shared/ui';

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

const PROBLEMS = [
  WRITE_PROBLEM,
  buildRejectionProblem('You can keep up to 500 trips. Delete one to make room.'),
  buildQuarantineProblem(1),
  buildReadProblem(2),
  SESSION_PROBLEM,
  SUBSCRIPTION_PROBLEM,
];

const handlers = { onKeep: ignoreEvent, onDiscard: ignoreEvent };

export const states: GalleryStates = {
  problems: () => (
    <Screen>
      <Header title="Sync" />
      <FormScrollView>
        {PROBLEMS.map((problem) => (
          <Notice key={problem.title} {...problem} />
        ))}
      </FormScrollView>
    </Screen>
  ),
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
