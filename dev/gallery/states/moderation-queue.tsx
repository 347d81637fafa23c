import { ModerationQueueScreen } from '@/pages/moderation-queue/ui/ModerationQueueScreen';
import { ModeratorsOnlyScreen } from '@/pages/moderation-queue/ui/ModeratorsOnlyScreen';
import { RemovalSheet } from '@/pages/moderation-queue/ui/RemovalSheet';
import type { DecisionRead } from '@/shared/api';

import { AUTHORS, buildPagedList, REPORT_CASES, SUBMISSION_CASE } from '../fixtures/community';
import { ignoreEvent, OFFLINE_ERROR, SERVER_ERROR, type GalleryStates } from '../gallery-state';

const props = {
  isDecided: false,
  approvingId: null,
  onIsDecidedChange: ignoreEvent,
  onDecide: ignoreEvent,
  onOpenPlace: ignoreEvent,
  onOpenItinerary: ignoreEvent,
  onBack: ignoreEvent,
};
const decision: DecisionRead = {
  action: 'hide',
  moderator: AUTHORS.traveller,
  note: 'Advertising',
  createdAt: SUBMISSION_CASE.updatedAt,
};

export const states: GalleryStates = {
  loading: () => <ModerationQueueScreen {...props} cases={buildPagedList(undefined)} />,
  offline: () => (
    <ModerationQueueScreen {...props} cases={buildPagedList(undefined, OFFLINE_ERROR)} />
  ),
  failed: () => (
    <ModerationQueueScreen {...props} cases={buildPagedList(undefined, SERVER_ERROR)} />
  ),
  empty: () => <ModerationQueueScreen {...props} cases={buildPagedList([])} />,
  submission: () => <ModerationQueueScreen {...props} cases={buildPagedList([SUBMISSION_CASE])} />,
  reports: () => <ModerationQueueScreen {...props} cases={buildPagedList(REPORT_CASES)} />,
  decided: () => (
    <ModerationQueueScreen
      {...props}
      isDecided
      cases={buildPagedList(REPORT_CASES.map((item) => ({ ...item, decision })))}
    />
  ),
  rejecting: () => (
    <RemovalSheet
      removal={{ item: SUBMISSION_CASE, action: 'reject' }}
      onConfirm={async () => undefined}
      onClose={ignoreEvent}
    />
  ),
  'not-moderator': () => <ModeratorsOnlyScreen onBack={ignoreEvent} />,
};
