export { buildMapUrl, formatCoordinates } from './coordinates';
export {
  formatCount,
  formatDistance,
  formatDuration,
  joinDetails,
  KM_PER_MILE,
  type Units,
} from './format';
export { useDebouncedValue } from './use-debounced-value';
