import { EMPTY_FORM } from '@/pages/submit-place/model/submission-form';
import { DetailsScreen } from '@/pages/submit-place/ui/DetailsScreen';
import { PinScreen } from '@/pages/submit-place/ui/PinScreen';

import { PLACES } from '../fixtures/places';
import { ignoreEvent, OFFLINE_ERROR, type GalleryStates } from '../gallery-state';

const pinHandlers = { onPositionChange: ignoreEvent, onConfirm: ignoreEvent, onBack: ignoreEvent };
const detailsProps = {
  form: EMPTY_FORM,
  position: { lat: -31.958, lng: 151.428 },
  likelyDuplicates: [],
  isSubmitting: false,
  error: null,
  onChange: ignoreEvent,
  onAddPhotos: ignoreEvent,
  onOpenPlace: ignoreEvent,
  onMovePin: ignoreEvent,
  onSubmit: ignoreEvent,
};

export const states: GalleryStates = {
  'no-pin': () => <PinScreen {...pinHandlers} position={null} isOffLand={false} />,
  'off-land': () => <PinScreen {...pinHandlers} position={{ lat: -32.5, lng: 152.7 }} isOffLand />,
  pinned: () => <PinScreen {...pinHandlers} position={detailsProps.position} isOffLand={false} />,
  empty: () => <DetailsScreen {...detailsProps} />,
  duplicate: () => (
    <DetailsScreen
      {...detailsProps}
      form={{ ...EMPTY_FORM, name: 'Polblue camp' }}
      likelyDuplicates={[{ place: PLACES.polblue, distanceKm: 0.2 }]}
    />
  ),
  'long-name-submitting': () => (
    <DetailsScreen
      {...detailsProps}
      isSubmitting
      form={{ ...EMPTY_FORM, name: PLACES.longName.name, description: PLACES.polblue.description }}
    />
  ),
  offline: () => <DetailsScreen {...detailsProps} error={OFFLINE_ERROR} />,
};
