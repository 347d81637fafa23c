import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import Pbf from 'pbf';

import { LABEL_STYLES, type LabelKind } from '../style/labels';
import type { Box, Point } from './projection';

/** The width of a tile in its own coordinates. */
export const TILE_EXTENT = 4096;

/** A line or polygon. Most are outside a given view, so only their boxes are decoded in advance. */
type Shape = { feature: VectorTileFeature; box: Box };

/** A name that the map may draw. A lower `rank` is more important. */
export type LabelCandidate = Point & { name: string; kind: LabelKind; rank: number; angle: number };

export type Tile = { getShapes: (layerName: string) => Shape[]; labels: LabelCandidate[] };

/** Decodes a Mapbox vector tile. A layer's shapes are decoded on first use. */
export function decodeTile(bytes: ArrayBuffer): Tile {
  const { layers } = new VectorTile(new Pbf(bytes));
  const shapesByLayer: Record<string, Shape[]> = {};

  function readFeatures(layerName: string): VectorTileFeature[] {
    const layer = layers[layerName];
    return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
  }

  return {
    getShapes: (layerName) =>
      (shapesByLayer[layerName] ??= readFeatures(layerName).map((feature) => ({
        feature,
        box: feature.bbox() as Box,
      }))),
    labels: readFeatures('labels')
      .map(
        (feature) =>
          ({ ...feature.properties, ...feature.loadGeometry()[0]?.[0] }) as LabelCandidate,
      )
      // An archive from a newer server may hold kinds that this release cannot draw.
      .filter((label) => label.kind in LABEL_STYLES),
  };
}
