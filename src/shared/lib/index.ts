export { buildMapUrl, formatCoordinates } from './coordinates';
export {
  formatCount,
  formatDistance,
  formatDuration,
  joinDetails,
  KM_PER_MILE,
  type Units,
} from './format';
export { getUsableRangeKm } from './fuel-range';
export { insertNonBreakingSpaces } from './line-breaks';
export { toggleItem } from './toggle-item';
export { useCurrentTime } from './use-current-time';
export { useDebouncedValue } from './use-debounced-value';
