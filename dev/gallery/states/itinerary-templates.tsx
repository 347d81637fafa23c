import { ItineraryTemplateScreen } from '@/pages/itinerary-template/ui/ItineraryTemplateScreen';
import { ItineraryTemplatesScreen } from '@/pages/itinerary-templates/ui/ItineraryTemplatesScreen';
import { PendingScreen } from '@/shared/ui';

import { buildSampleTimeline, ITINERARIES } from '../fixtures/itineraries';
import { TEMPLATES } from '../fixtures/templates';
import { ignoreEvent, OFFLINE_ERROR, SERVER_ERROR, type GalleryStates } from '../gallery-state';

const props = { error: null, onRetry: ignoreEvent, onOpen: ignoreEvent, onBack: ignoreEvent };

export const states: GalleryStates = {
  loading: () => <ItineraryTemplatesScreen {...props} templates={undefined} />,
  offline: () => (
    <ItineraryTemplatesScreen {...props} templates={undefined} error={OFFLINE_ERROR} />
  ),
  failed: () => <ItineraryTemplatesScreen {...props} templates={undefined} error={SERVER_ERROR} />,
  empty: () => <ItineraryTemplatesScreen {...props} templates={[]} />,
  full: () => <ItineraryTemplatesScreen {...props} templates={TEMPLATES} />,
  'preview-loading': () => <PendingScreen {...props} title="Ready-made trip" />,
  'preview-failed': () => <PendingScreen {...props} title="Ready-made trip" error={SERVER_ERROR} />,
  preview: () => (
    <ItineraryTemplateScreen
      timeline={buildSampleTimeline(ITINERARIES.barrington)}
      summary="Climb from Gloucester to the snow gums, then drop into the Upper Hunter."
      notes={['Snow and ice can close the plateau road in winter.']}
      onUse={ignoreEvent}
      onPlacePress={ignoreEvent}
      onBack={ignoreEvent}
    />
  ),
};
