export { usePlaceSearch, type PlaceSearch } from './api/use-place-search';
export { CATEGORIES, CATEGORY_ICONS } from './config/categories';
export { CATEGORY_LABELS, STATE_NAMES, STATES } from './config/labels';
export { chooseStateCover } from './config/state-covers';
export { buildPhotoUrl } from './lib/build-photo-url';
export { describePlace } from './lib/describe-place';
export { getPlaceCover } from './lib/get-place-cover';
<<<<<<< HEAD
export { storeViewedPlace, useViewedPlaces } from './model/viewed-places';
=======
export { parseCoordinates, resemblesCoordinates } from './lib/parse-coordinates';
>>>>>>> 7e23881 (Move the coordinate parser to the place entity)
export { CategoryChip } from './ui/CategoryChip';
export { PlacePickerSheet } from './ui/PlacePickerSheet';
export { PlaceRow } from './ui/PlaceRow';
export { RatingSummary } from './ui/RatingSummary';
export { StateChips } from './ui/StateChips';
