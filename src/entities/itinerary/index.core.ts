// The part of the public API that imports no native module, so that it also runs under Node.
export { chooseCoverArt } from './lib/cover-art';
export {
  describeFuelPlan,
  formatItinerarySize,
  formatRouteDistance,
  formatSurface,
  formatTotals,
  formatTrackDistance,
  MIN_DISPLAYED_KM,
} from './lib/format-route';
export {
  formatClockTime,
  formatDateRange,
  formatDayDate,
  formatMinuteOfDay,
  formatTimeZone,
  formatZoneShift,
} from './lib/format-time';
export { buildMapOverlay } from './lib/map-overlay';
export { shortenPlaceName } from './lib/shorten-place-name';
export {
  addCalendarDays,
  addMinutes,
  countCalendarDaysBetween,
  getCalendarDate,
  getMinuteOfDay,
  toZonedTime,
  type ZonedTime,
} from './lib/zoned-time';
export type { Day, Itinerary, ItineraryEdit, PlaceSnapshot, Stop } from './model/itinerary';
export { buildStraightLeg, listLegRequests, type LegRequest } from './model/legs/leg-requests';
export {
  MAX_NOTE_LENGTH,
  MAX_STAY_DURATION_MIN,
  MAX_STOP_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from './model/limits';
export { snapshotCustomLocation, snapshotFuelStop, snapshotPlace } from './model/place-snapshot';
export * from './model/selectors';
export { buildTimeline } from './model/timeline/build-timeline';
export { suggestFuelStop } from './model/timeline/fuel-warnings';
export type * from './model/timeline/timeline';
export { buildWaypoints, measureStraightKm } from './model/waypoints';
export { itinerarySchema } from './model/itinerary';
export { RECORD_KEY_PREFIX, serialiseRecord, type ItineraryRecord } from './model/store/record';
export {
  CUSTOM_LOCATION_LABEL,
  DEFAULT_DEPARTURE_MINUTE,
  DEFAULT_STAY_DURATION_MIN,
} from './config/defaults';
