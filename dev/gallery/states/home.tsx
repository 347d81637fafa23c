import { HomeScreen, type HomeScreenProps } from '@/pages/home/ui/HomeScreen';
import { CommunityHighlights } from '@/widgets/community-highlights';

import { ITINERARIES } from '../fixtures/itineraries';
import { TEMPLATES } from '../fixtures/templates';
import { ignoreEvent, OFFLINE_ERROR, SERVER_ERROR, type GalleryStates } from '../gallery-state';

const pendingStrip = {
  templates: undefined,
  error: null,
  onRetry: ignoreEvent,
  onOpen: ignoreEvent,
  onSeeAll: ignoreEvent,
};

const props: HomeScreenProps = {
  itineraries: [],
  today: '2027-05-08',
  states: [],
  isOffline: false,
  templateStrip: { ...pendingStrip, templates: TEMPLATES },
  onStatesChange: ignoreEvent,
  onSearch: ignoreEvent,
  onAskGuide: ignoreEvent,
  onPlan: ignoreEvent,
  onOpenSettings: ignoreEvent,
  onOpenItinerary: ignoreEvent,
  onSeeAllItineraries: ignoreEvent,
};

export const states: GalleryStates = {
  loading: () => <HomeScreen {...props} templateStrip={pendingStrip} />,
  empty: () => <HomeScreen {...props} />,
  'community-locked': () => (
    <HomeScreen {...props}>
      <CommunityHighlights states={[]} />
    </HomeScreen>
  ),
  failed: () => <HomeScreen {...props} templateStrip={{ ...pendingStrip, error: SERVER_ERROR }} />,
  offline: () => (
    <HomeScreen
      {...props}
      isOffline
      itineraries={[ITINERARIES.longNames]}
      templateStrip={{ ...pendingStrip, error: OFFLINE_ERROR }}
    />
  ),
  'long-name-in-progress': () => (
    <HomeScreen {...props} itineraries={[{ ...ITINERARIES.longNames, startDate: props.today }]} />
  ),
  full: () => <HomeScreen {...props} states={['NSW']} itineraries={Object.values(ITINERARIES)} />,
};
