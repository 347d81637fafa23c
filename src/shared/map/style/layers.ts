import type { MapColorName } from './colors';

/** A fill, or a stroke when `width` is set. */
export type Paint = { color: MapColorName; opacity?: number; width?: number; dash?: number[] };

export type LayerRule = Paint & {
  layerName: string;
  /** Terrain comes from the overview even where the detailed archive supplies the rest. */
  isTerrain?: boolean;
};

const SHADE_LAYER_NAMES = ['light_shade', 'medium_shade', 'dark_shade', 'darkest_shade'];
const MIN_VISIBLE_OPACITY = 0.01;
const ROAD_WIDTHS = { local: 0.8, minor: 1.1, major: 1.6 };

/** Returns 0 up to `startZoom`, 1 from `endZoom`, and a linear blend between them. */
function getZoomFraction(zoom: number, startZoom: number, endZoom: number): number {
  return Math.min(1, Math.max(0, (zoom - startZoom) / (endZoom - startZoom)));
}

function buildAreaRules(zoom: number, hasDetail: boolean): LayerRule[] {
  // The relief has a resolution of about 4 km, so it fades as the map zooms past that scale.
  const relief = hasDetail
    ? 0.9 * (1 - getZoomFraction(zoom, 5, 10))
    : 1 - 0.7 * getZoomFraction(zoom, 6, 13);
  return [
    { layerName: 'barren', color: 'barren', isTerrain: true },
    { layerName: 'grassland', color: 'grassland', isTerrain: true },
    { layerName: 'woodland', color: 'woodland', isTerrain: true },
    { layerName: 'forest', color: 'forest' },
    { layerName: 'park', color: 'park' },
    { layerName: 'sunlit_slope', color: 'sunlight', opacity: 0.26 * relief, isTerrain: true },
    ...SHADE_LAYER_NAMES.map((layerName): LayerRule => ({
      layerName,
      color: 'shade',
      opacity: 0.036 * relief,
      isTerrain: true,
    })),
  ];
}

function buildRoadRules(scale: number): LayerRule[] {
  const classes = Object.entries(ROAD_WIDTHS);
  const sealedRoads = [
    { layerName: 'street', width: 0.7 * scale },
    ...classes.map(([name, width]) => ({ layerName: `${name}_sealed`, width: width * scale })),
    { layerName: 'highway', width: 2.2 * scale },
  ];
  return [
    { layerName: 'track', color: 'track', width: 0.55 * scale, dash: [2, 3], opacity: 0.8 },
    ...classes.flatMap(([name, width]): LayerRule[] => [
      { layerName: `${name}_unrecorded`, color: 'unrecordedRoad', width: 0.9 * width * scale },
      { layerName: `${name}_unsealed`, color: 'track', width: 0.85 * width * scale, dash: [5, 3] },
    ]),
    ...sealedRoads.map((road): LayerRule => ({
      ...road,
      color: 'casing',
      width: road.width + Math.min(2, 1.8 * scale),
    })),
    ...sealedRoads.map((road): LayerRule => ({ ...road, color: 'road' })),
  ];
}

/** Returns the base map's rules at `zoom`, from the bottom up. */
export function buildLayerRules(zoom: number, hasDetail: boolean): LayerRule[] {
  const scale = 1.2 ** (zoom - 9);
  const rules: LayerRule[] = [
    ...buildAreaRules(zoom, hasDetail),
    { layerName: 'river', color: 'water', width: 1.3 * scale },
    { layerName: 'dry_lake', color: 'dryLake' },
    { layerName: 'lake', color: 'water' },
    { layerName: 'border', color: 'border', width: 0.9, dash: [6, 2, 1.5, 2] },
    { layerName: 'sea', color: 'water' },
    { layerName: 'ferry', color: 'waterLabel', width: 0.8, dash: [4, 4], opacity: 0.5 },
    ...buildRoadRules(scale),
  ];
  return rules.filter((rule) => (rule.opacity ?? 1) >= MIN_VISIBLE_OPACITY);
}
