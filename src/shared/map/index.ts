export { DetailedArchiveProvider } from './archive/DetailedArchiveProvider';
export {
  deleteDownloadedArchive,
  downloadArchive,
  useDownloadedArchive,
} from './archive/downloaded-archive';
export { getBounds, getStateBounds } from './bounds';
export { MAP_ATTRIBUTION } from './credits';
export { MapView, type MapViewProps } from './MapView';
export type { MapBounds, MapOverlay, MapPin, MapRouteLine } from './overlay';
export { useStaticMapRenderer, type StaticMapRenderer } from './use-static-map-renderer';
