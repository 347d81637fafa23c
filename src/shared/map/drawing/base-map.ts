import { buildLayerRules, type LayerRule, type Paint } from '../style/layers';
import {
  containsBox,
  expandBox,
  getViewBox,
  hasArea,
  intersectBoxes,
  overlapsBox,
  subtractBox,
  type Box,
} from '../tiles/projection';
import type { PositionedTile, Scene } from '../tiles/scene';
import { TILE_EXTENT } from '../tiles/tile';
import { formatClippedLine, formatClippedRing, formatPath, type Vertex } from './path-data';

/** Neighbouring tiles overlap by this many pixels, which hides their seam. */
const TILE_OVERLAP = 2;

export type PaintedPath = { paint: Paint; path: string };

/** A shape whose width and height sum to fewer pixels than this is not drawn. */
type MinSizes = { line: number; polygon: number };

function buildTilePath(
  { tile, box }: PositionedTile,
  rule: LayerRule,
  visibleBox: Box,
  minSizes: MinSizes,
): string {
  const overlap = intersectBoxes(box, visibleBox);
  if (!hasArea(overlap)) return '';
  const clipBox = expandBox(overlap, TILE_OVERLAP);
  const [left, top, right] = box;
  const scale = (right - left) / TILE_EXTENT;
  const tileClipBox = clipBox.map(
    (edge, index) => (edge - (index % 2 ? top : left)) / scale,
  ) as Box;
  const isLine = rule.width !== undefined;
  const minTileSize = (isLine ? minSizes.line : minSizes.polygon) / scale;
  const formatClippedShape = isLine ? formatClippedLine : formatClippedRing;

  let path = '';
  for (const { feature, box: shapeBox } of tile?.getShapes(rule.layerName) ?? []) {
    const tileSize = shapeBox[2] - shapeBox[0] + shapeBox[3] - shapeBox[1];
    if (tileSize < minTileSize || !overlapsBox(shapeBox, tileClipBox)) continue;
    const isInside = containsBox(tileClipBox, shapeBox);
    // The archive is already simplified for each zoom.
    for (const points of feature.loadGeometry()) {
      const vertices = points.map(({ x, y }): Vertex => [left + x * scale, top + y * scale]);
      path += isInside ? formatPath(vertices) : formatClippedShape(vertices, clipBox);
    }
  }
  return path;
}

function formatBoxes(boxes: Box[]): string {
  return boxes
    .map((box) => {
      const [left, top, right, bottom] = expandBox(box, TILE_OVERLAP);
      return formatPath([
        [left, top],
        [right, top],
        [right, bottom],
        [left, bottom],
      ]);
    })
    .join('');
}

/** Returns one path per style rule, from the bottom up, to be drawn on the land colour. */
export function buildBaseMapPaths(scene: Scene, minSizes: MinSizes): PaintedPath[] {
  const { view, overviewTiles, detailedTiles, detailedBox } = scene;
  const viewBox = getViewBox(view);
  const overviewBoxes = subtractBox(viewBox, detailedBox);
  const pathsByLayer: Record<string, string> = {};

  function joinTilePaths(rule: LayerRule, tiles: PositionedTile[], boxes: Box[]): string {
    return tiles
      .flatMap((tile) => boxes.map((box) => buildTilePath(tile, rule, box, minSizes)))
      .join('');
  }

  const paths = buildLayerRules(view.zoom, scene.hasDetail).map((rule): PaintedPath => ({
    paint: rule,
    path: (pathsByLayer[rule.layerName] ??= rule.isTerrain
      ? joinTilePaths(rule, overviewTiles, [viewBox])
      : joinTilePaths(rule, overviewTiles, overviewBoxes) +
        joinTilePaths(rule, detailedTiles, [detailedBox])),
  }));
  paths.push({
    paint: { color: 'water' },
    path: formatBoxes(subtractBox(viewBox, scene.overviewBox)),
  });
  return paths.filter(({ path }) => path !== '');
}
