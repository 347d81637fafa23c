import { createPlanForm } from '@/pages/itinerary-planner/model/plan-form';
import {
  ItineraryPlannerScreen,
  type ItineraryPlannerScreenProps,
} from '@/pages/itinerary-planner/ui/ItineraryPlannerScreen';

import { PLACES } from '../fixtures/places';
import { ignoreEvent, OFFLINE_ERROR, type GalleryStates } from '../gallery-state';

const props: ItineraryPlannerScreenProps = {
  form: createPlanForm(['NSW'], 2),
  isPlanning: false,
  onChange: ignoreEvent,
  onSubmit: ignoreEvent,
  onBack: ignoreEvent,
};

export const states: GalleryStates = {
  full: () => <ItineraryPlannerScreen {...props} />,
  loading: () => <ItineraryPlannerScreen {...props} isPlanning />,
  offline: () => <ItineraryPlannerScreen {...props} errorMessage={OFFLINE_ERROR.message} />,
  'long-names': () => (
    <ItineraryPlannerScreen
      {...props}
      viaPlace={PLACES.longName}
      form={{ ...props.form, start: PLACES.longName, isLoop: true, categories: ['track'] }}
    />
  ),
};
