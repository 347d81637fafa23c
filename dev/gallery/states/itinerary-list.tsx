import {
  ItineraryListScreen,
  type ItineraryListScreenProps,
} from '@/pages/itinerary-list/ui/ItineraryListScreen';

import { ITINERARIES } from '../fixtures/itineraries';
import { ignoreEvent, type GalleryStates } from '../gallery-state';

const props: ItineraryListScreenProps = {
  itineraries: [],
  canSave: true,
  onPlan: ignoreEvent,
  onBrowseTemplates: ignoreEvent,
  onStartBlank: ignoreEvent,
  onUnlockSaving: ignoreEvent,
  onOpen: ignoreEvent,
  onExport: ignoreEvent,
  onDuplicate: ignoreEvent,
  onDelete: ignoreEvent,
};

export const states: GalleryStates = {
  empty: () => <ItineraryListScreen {...props} />,
  locked: () => (
    <ItineraryListScreen {...props} canSave={false} itineraries={[ITINERARIES.barrington]} />
  ),
  full: () => <ItineraryListScreen {...props} itineraries={Object.values(ITINERARIES)} />,
};
