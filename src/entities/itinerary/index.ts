export * from './model/edits/day-edits';
export * from './model/edits/itinerary-edits';
export * from './model/edits/stop-edits';
export {
  buildCopyTitle,
  copyItinerary,
  createDay,
  createItinerary,
  createItineraryFromPlan,
  createStop,
  type PlanContent,
} from './model/factories';
export type { Day, Itinerary, ItineraryEdit, PlaceSnapshot, Stop } from './model/itinerary';
export {
  ItineraryLimitError,
  MAX_NOTE_LENGTH,
  MAX_STAY_DURATION_MIN,
  MAX_STOP_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from './model/limits';
export { snapshotCustomLocation, snapshotFuelStop, snapshotPlace } from './model/place-snapshot';
export * from './model/selectors';
export type * from './model/timeline/timeline';
export { buildWaypoints } from './model/waypoints';
