import type { PlaceSearch } from '@/entities/place';
import { EMPTY_FILTERS } from '@/pages/explore/model/filters';
import { ExploreScreen, type ExploreScreenProps } from '@/pages/explore/ui/ExploreScreen';
import { FilterSheet } from '@/pages/explore/ui/FilterSheet';
import { OfflineExploreScreen } from '@/pages/explore/ui/OfflineExploreScreen';

import { ITINERARIES } from '../fixtures/itineraries';
import { PLACES } from '../fixtures/places';
import { ignoreEvent, OFFLINE_ERROR, SERVER_ERROR, type GalleryStates } from '../gallery-state';

const places = [
  PLACES.polblue,
  PLACES.cobark,
  PLACES.longName,
  PLACES.moonanFlat,
  PLACES.gloucester,
];

const search: PlaceSearch = {
  places: [],
  blockingFilters: [],
  isLoading: false,
  error: null,
  loadNextPage: ignoreEvent,
  retrySearch: ignoreEvent,
};

const props: ExploreScreenProps = {
  filters: { ...EMPTY_FILTERS, q: 'Barrington Tops', state: ['NSW'] },
  search,
  pins: undefined,
  sort: 'relevance',
  selectedPinId: null,
  selectedPlace: undefined,
  dayLabels: new Map([[PLACES.polblue.id, 'In Day 1']]),
  onFiltersChange: ignoreEvent,
  onSortChange: ignoreEvent,
  onSelectPin: ignoreEvent,
  onOpenPlace: ignoreEvent,
  onAddPlace: ignoreEvent,
};

const fullProps = {
  ...props,
  search: { ...search, places },
  pins: { items: places, isTruncated: false },
};

const offlineHandlers = {
  onRetry: ignoreEvent,
  onOpenItinerary: ignoreEvent,
  onOpenPlace: ignoreEvent,
};

export const states: GalleryStates = {
  loading: () => <ExploreScreen {...props} search={{ ...search, isLoading: true }} />,
  empty: () => <ExploreScreen {...props} />,
  'blocked-by-filters': () => (
    <ExploreScreen
      {...props}
      filters={{ ...props.filters, state: ['VIC', 'SA', 'TAS'], facility: ['dogs'] }}
      search={{ ...search, blockingFilters: ['facility', 'state'] }}
    />
  ),
  failed: () => <ExploreScreen {...props} search={{ ...search, error: SERVER_ERROR }} />,
  unreachable: () => <ExploreScreen {...props} search={{ ...search, error: OFFLINE_ERROR }} />,
  offline: () => (
    <OfflineExploreScreen
      itineraries={Object.values(ITINERARIES)}
      viewedPlaces={places}
      {...offlineHandlers}
    />
  ),
  'offline-empty': () => (
    <OfflineExploreScreen itineraries={[]} viewedPlaces={[]} {...offlineHandlers} />
  ),
  filters: () => (
    <FilterSheet
      isOpen
      filters={{ ...props.filters, category: ['campsite'], facility: ['dogs'] }}
      onChange={ignoreEvent}
      onClose={ignoreEvent}
    />
  ),
  full: () => <ExploreScreen {...fullProps} />,
  'long-name-selected': () => (
    <ExploreScreen
      {...fullProps}
      selectedPinId={PLACES.longName.id}
      selectedPlace={PLACES.longName}
    />
  ),
};
