import type { LabelKind } from '../style/labels';
import {
  containsBox,
  containsPoint,
  getViewBox,
  getWorldSize,
  hasArea,
  intersectBoxes,
  projectBounds,
  type Box,
  type View,
} from './projection';
import { TILE_EXTENT, type LabelCandidate, type Tile } from './tile';
import type { TileReader } from './tile-reader';

/** A tile and the box that it covers in the view. */
export type PositionedTile = { tile: Tile | undefined; box: Box };

/** The tiles of one view. The detailed archive replaces the overview inside `detailedBox`. */
export type Scene = {
  view: View;
  overviewTiles: PositionedTile[];
  /** Everything outside it is ocean. */
  overviewBox: Box;
  hasDetail: boolean;
  detailedTiles: PositionedTile[];
  detailedBox: Box;
};

export type TileReaders = { overview: TileReader; detailed?: TileReader };

const NO_DETAIL: Pick<Scene, 'hasDetail' | 'detailedTiles' | 'detailedBox'> = {
  hasDetail: false,
  detailedTiles: [],
  detailedBox: [0, 0, 0, 0],
};

// Deserts and ranges are only in the overview, and an extract need not fill its whole box.
const KINDS_KEPT_UNDER_DETAIL: LabelKind[] = ['city', 'town', 'region'];

// Terrain has a resolution of about 4 km, which the overview's tiles of this zoom already hold.
const MAX_TERRAIN_ZOOM = 6;

async function loadTiles(
  reader: TileReader,
  view: View,
  box: Box,
  zoom: number,
): Promise<PositionedTile[]> {
  if (!hasArea(box)) return [];
  const size = getWorldSize(view.zoom - zoom);

  function listIndexes(start: number, end: number): number[] {
    const firstIndex = Math.max(0, Math.floor(start / size));
    const length = Math.min(2 ** zoom, Math.ceil(end / size)) - firstIndex;
    return Array.from({ length }, (_, index) => firstIndex + index);
  }

  return Promise.all(
    listIndexes(view.left + box[0], view.left + box[2]).flatMap((column) =>
      listIndexes(view.top + box[1], view.top + box[3]).map(
        async (row): Promise<PositionedTile> => {
          const left = column * size - view.left;
          const top = row * size - view.top;
          const tile = await reader.readTile(zoom, column, row);
          return { tile, box: [left, top, left + size, top + size] };
        },
      ),
    ),
  );
}

async function loadCoveredTiles(
  reader: TileReader,
  view: View,
  zoomLimit = Infinity,
): Promise<[PositionedTile[], Box]> {
  const { bounds, minZoom, maxZoom } = await reader.readCoverage();
  const box = intersectBoxes(getViewBox(view), projectBounds(bounds, view));
  // Tiles are generalised for 512 pixels, which is their size one zoom above their own.
  const zoom = Math.min(zoomLimit, maxZoom, Math.max(minZoom, Math.round(view.zoom) - 1));
  return [await loadTiles(reader, view, box, zoom), box];
}

async function loadDetail(reader: TileReader, view: View): Promise<typeof NO_DETAIL> {
  const [detailedTiles, detailedBox] = await loadCoveredTiles(reader, view);
  return { hasDetail: true, detailedTiles, detailedBox };
}

/** Loads the tiles of `view`. If the detailed archive fails, the scene holds the overview alone. */
export async function loadScene({ overview, detailed }: TileReaders, view: View): Promise<Scene> {
  const detail = detailed ? await loadDetail(detailed, view).catch(() => NO_DETAIL) : NO_DETAIL;
  const needsOnlyTerrain = containsBox(detail.detailedBox, getViewBox(view));
  const zoomLimit = needsOnlyTerrain ? MAX_TERRAIN_ZOOM : Infinity;
  const [overviewTiles, overviewBox] = await loadCoveredTiles(overview, view, zoomLimit);
  return { view, overviewTiles, overviewBox, ...detail };
}

function positionLabels(tiles: PositionedTile[], visibleBox: Box): LabelCandidate[] {
  return tiles
    .flatMap(({ tile, box }) => {
      const scale = (box[2] - box[0]) / TILE_EXTENT;
      return (tile?.labels ?? []).flatMap((label) => {
        const point = { x: box[0] + label.x * scale, y: box[1] + label.y * scale };
        return containsPoint(visibleBox, point) ? { ...label, ...point } : [];
      });
    })
    .sort((first, second) => first.rank - second.rank);
}

/** Returns the names inside the scene's view, most important first. */
export function listLabelCandidates(scene: Scene): LabelCandidate[] {
  const { view, overviewTiles, detailedTiles, detailedBox } = scene;
  const overviewLabels = positionLabels(overviewTiles, getViewBox(view)).filter(
    (label) => KINDS_KEPT_UNDER_DETAIL.includes(label.kind) || !containsPoint(detailedBox, label),
  );
  return positionLabels(detailedTiles, detailedBox).concat(overviewLabels);
}
