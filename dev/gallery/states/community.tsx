import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { CommunitySection } from '@/pages/community/model/feed-filters';
import { CommunityScreen } from '@/pages/community/ui/CommunityScreen';
import { ItineraryFeed, PlaceFeed, type FeedControls } from '@/pages/community/ui/Feeds';
import { LockedCommunityScreen } from '@/pages/community/ui/LockedCommunityScreen';
import { NoContributions, OwnContributions } from '@/pages/community/ui/OwnContributions';
import { TabScrollView } from '@/pages/community/ui/TabScrollView';
import type { OwnPlaceSubmission, SharedItinerarySummary } from '@/shared/api';
import { Screen } from '@/shared/ui';
import { buildHighlights } from '@/widgets/community-highlights/model/highlights';
import { HighlightStrip } from '@/widgets/community-highlights/ui/HighlightStrip';
import { LockedHighlights } from '@/widgets/community-highlights/ui/LockedHighlights';

import { buildPagedList, LONG_SHARE, SHARE, SUBMISSIONS } from '../fixtures/community';
import { ignoreEvent, OFFLINE_ERROR, SERVER_ERROR, type GalleryStates } from '../gallery-state';

const addHandlers = { onShareItinerary: ignoreEvent, onSubmitPlace: ignoreEvent };
const controls: FeedControls = {
  filters: { sort: 'newest', state: ['TAS'] },
  onFiltersChange: ignoreEvent,
  onAdd: ignoreEvent,
};
const stripProps = { error: null, onRetry: ignoreEvent, onOpen: ignoreEvent };

function renderSection(section: CommunitySection, content: ReactNode): ReactNode {
  return (
    <CommunityScreen {...addHandlers} section={section} onSectionChange={ignoreEvent}>
      {content}
    </CommunityScreen>
  );
}

function renderItineraries(list: ComponentProps<typeof ItineraryFeed>['list']): ReactNode {
  return renderSection(
    'itineraries',
    <ItineraryFeed {...controls} list={list} onOpen={ignoreEvent} />,
  );
}

function renderOwn(
  shares: SharedItinerarySummary[] | undefined,
  places: OwnPlaceSubmission[] | undefined,
  error?: Error,
): ReactNode {
  return renderSection(
    'own',
    <TabScrollView>
      <OwnContributions
        shares={buildPagedList(shares, error)}
        places={buildPagedList(places, error)}
        emptyState={<NoContributions {...addHandlers} />}
        onOpenItinerary={ignoreEvent}
        onOpenPlace={ignoreEvent}
        onUnshare={ignoreEvent}
        onWithdraw={ignoreEvent}
      />
    </TabScrollView>,
  );
}

export const states: GalleryStates = {
  locked: () => <LockedCommunityScreen onUnlock={ignoreEvent} />,
  loading: () => renderItineraries(buildPagedList(undefined)),
  empty: () => renderItineraries(buildPagedList([])),
  offline: () => renderItineraries(buildPagedList(undefined, OFFLINE_ERROR)),
  failed: () => renderItineraries(buildPagedList(undefined, SERVER_ERROR)),
  full: () => renderItineraries(buildPagedList([SHARE, LONG_SHARE])),
  'refresh-offline': () => renderItineraries(buildPagedList([SHARE], OFFLINE_ERROR)),
  'next-page-failed': () =>
    renderItineraries({ ...buildPagedList([SHARE], OFFLINE_ERROR), isNextPageError: true }),
  'long-names': () => renderItineraries(buildPagedList([LONG_SHARE, SHARE])),
  places: () =>
    renderSection(
      'places',
      <PlaceFeed {...controls} list={buildPagedList(SUBMISSIONS)} onOpen={ignoreEvent} />,
    ),
  own: () => renderOwn([SHARE, LONG_SHARE], SUBMISSIONS),
  'own-empty': () => renderOwn([], []),
  'own-loading': () => renderOwn(undefined, undefined),
  'own-offline': () => renderOwn(undefined, undefined, OFFLINE_ERROR),
  highlights: () => (
    <Screen>
      <View className="gap-4 pt-4">
        <LockedHighlights onUnlock={ignoreEvent} />
        <HighlightStrip {...stripProps} highlights={buildHighlights([LONG_SHARE], SUBMISSIONS)} />
        <HighlightStrip {...stripProps} highlights={undefined} />
        <HighlightStrip {...stripProps} highlights={[]} />
        <HighlightStrip {...stripProps} highlights={undefined} error={OFFLINE_ERROR} />
      </View>
    </Screen>
  ),
};
