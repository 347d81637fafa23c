export * from './index.core';
export * from './model/actions';
export { itineraryStore, legCache } from './model/instances';
export { clearAccountItineraries, loadItineraries, startRouting } from './model/lifecycle';
export * from './model/use-itineraries';
export {
  useOfflineReadiness,
  useRouteTotals,
  useTimeline,
  type OfflineReadiness,
} from './model/use-timeline';
export * from './model/edits/day-edits';
export * from './model/edits/itinerary-edits';
export * from './model/edits/stop-edits';
export {
  copyItinerary,
  createDay,
  createItinerary,
  createItineraryFromPlan,
  createStop,
  duplicateItinerary,
} from './model/factories';
export { EMPTY_HISTORY, ItineraryStore } from './model/store/itinerary-store';
export { confirmAndAddItinerary, runWithinLimits } from './model/confirm-and-add';
export { StartDatePickerSheet } from './ui/StartDatePickerSheet';
export { confirmAndDeleteItinerary } from './model/confirm-and-delete';
