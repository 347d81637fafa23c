export { getBounds, getRouteBounds, getStateBounds } from './bounds';
export { MAP_ATTRIBUTION } from './credits';
export { MapView, type MapViewHandle, type MapViewProps } from './MapView';
export type {
  MapBounds,
  MapOverlay,
  MapPin,
  MapPlacePin,
  MapRouteLine,
  MapStopPin,
  MapViewport,
} from './overlay';
export { useStaticMapRenderer, type StaticMapRenderer } from './use-static-map-renderer';
