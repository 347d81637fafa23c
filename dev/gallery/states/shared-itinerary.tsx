import { ShareItineraryScreen } from '@/pages/share-itinerary/ui/ShareItineraryScreen';
import { SharedItineraryScreen } from '@/pages/shared-itinerary/ui/SharedItineraryScreen';
import { UnavailableScreen } from '@/pages/shared-itinerary/ui/UnavailableScreen';
import { PendingScreen } from '@/shared/ui';
import { CommentList } from '@/widgets/comments/ui/CommentList';

import { AUTHORS, buildPagedList, COMMENTS, LONG_SHARE, SHARE } from '../fixtures/community';
import { buildSampleTimeline, ITINERARIES } from '../fixtures/itineraries';
import { ignoreEvent, OFFLINE_ERROR, SERVER_ERROR, type GalleryStates } from '../gallery-state';

const timeline = buildSampleTimeline({ ...ITINERARIES.barrington, startDate: null, notes: '' });
const handlers = { onPlacePress: ignoreEvent, onBack: ignoreEvent };
const sharedProps = {
  ...handlers,
  timeline,
  comments: (
    <CommentList
      comments={buildPagedList(COMMENTS)}
      onCompose={ignoreEvent}
      onDelete={ignoreEvent}
    />
  ),
  onRate: ignoreEvent,
  onCopy: ignoreEvent,
  onUpdate: ignoreEvent,
  onUnshare: ignoreEvent,
};
const formProps = {
  ...handlers,
  original: { ...ITINERARIES.barrington, startDate: '2031-05-01', notes: 'Pack chains.' },
  preview: timeline,
  isPreviewStale: false,
  author: AUTHORS.traveller,
  options: { includesDates: false, includesCustomLocations: false, includesNotes: false },
  summary: '',
  isSharing: false,
  error: null,
  onOptionsChange: ignoreEvent,
  onSummaryChange: ignoreEvent,
  onShare: ignoreEvent,
};

const pendingProps = { title: 'Shared trip', onRetry: ignoreEvent, onBack: ignoreEvent };

export const states: GalleryStates = {
  loading: () => <PendingScreen {...pendingProps} error={null} />,
  failed: () => <PendingScreen {...pendingProps} error={SERVER_ERROR} />,
  offline: () => <PendingScreen {...pendingProps} error={OFFLINE_ERROR} />,
  full: () => <SharedItineraryScreen {...sharedProps} share={SHARE} />,
  'own-hidden': () => (
    <SharedItineraryScreen {...sharedProps} share={{ ...LONG_SHARE, ownItineraryId: 'own' }} />
  ),
  locked: () => <UnavailableScreen {...handlers} isLocked onUnlock={ignoreEvent} />,
  unshared: () => <UnavailableScreen {...handlers} isLocked={false} onUnlock={ignoreEvent} />,
  share: () => <ShareItineraryScreen {...formProps} />,
  'update-offline': () => (
    <ShareItineraryScreen
      {...formProps}
      summary={SHARE.summary}
      error={OFFLINE_ERROR}
      onUnshare={ignoreEvent}
    />
  ),
};
