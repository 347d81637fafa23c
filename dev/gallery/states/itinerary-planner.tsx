import { createPlanForm } from '@/pages/itinerary-planner/model/plan-form';
import {
  ItineraryPlannerScreen,
  type ItineraryPlannerScreenProps,
} from '@/pages/itinerary-planner/ui/ItineraryPlannerScreen';

import { PLACES } from '../fixtures/places';
import { ignoreEvent, OFFLINE_ERROR, SERVER_ERROR, type GalleryStates } from '../gallery-state';

const props: ItineraryPlannerScreenProps = {
  form: createPlanForm(['NSW'], 2),
  isPlanning: false,
  onChange: ignoreEvent,
  onSubmit: ignoreEvent,
  onBack: ignoreEvent,
};

export const states: GalleryStates = {
  full: () => (
    <ItineraryPlannerScreen {...props} form={{ ...props.form, startDate: '2027-07-10' }} />
  ),
  refused: () => (
    <ItineraryPlannerScreen
      {...props}
      errorMessage="That trip needs 12 days at up to 6.5 hours of driving a day. Camps are far apart, so add days and allow that much driving."
    />
  ),
  empty: () => <ItineraryPlannerScreen {...props} form={createPlanForm([], 2)} />,
  failed: () => <ItineraryPlannerScreen {...props} errorMessage={SERVER_ERROR.message} />,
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
