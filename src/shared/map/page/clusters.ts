import Supercluster from 'supercluster';

import type { Coordinates } from '@/shared/api';

import type { MapBounds, MapPlacePin } from '../overlay';

const CLUSTER_RADIUS_PX = 38;
const MAX_CLUSTER_ZOOM = 15;

export type Cluster = Coordinates & { count: number; label: string; expansionZoom: number };

export type ClusterIndex = (bounds: MapBounds, zoom: number) => (MapPlacePin | Cluster)[];

export function createClusterIndex(pins: MapPlacePin[]): ClusterIndex {
  const index = new Supercluster<MapPlacePin>({
    radius: CLUSTER_RADIUS_PX,
    extent: 256,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
  return ({ west, south, east, north }, zoom) =>
    index.getClusters([west, south, east, north], zoom).map(({ properties, geometry }) => {
      if (!('cluster' in properties)) return properties;
      const [lng, lat] = geometry.coordinates as [number, number];
      return {
        lat,
        lng,
        count: properties.point_count,
        label: String(properties.point_count_abbreviated),
        expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
      };
    });
}
