import { PMTiles } from 'pmtiles';

import type { MapBounds } from '../overlay';
import { decodeTile, type Tile } from './tile';

const MAX_CACHED_TILE_COUNT = 24;

export type ByteReader = (offset: number, length: number) => Promise<Uint8Array>;

export type TileReader = {
  readCoverage: () => Promise<{ bounds: MapBounds; minZoom: number; maxZoom: number }>;
  readTile: (zoom: number, column: number, row: number) => Promise<Tile | undefined>;
};

/** Opens a PMTiles archive. Failed reads are cached too, so a retry needs a new reader. */
export function createTileReader(readBytes: ByteReader): TileReader {
  const archive = new PMTiles({
    getKey: () => 'archive',
    getBytes: async (offset, length) => ({
      data: new Uint8Array(await readBytes(offset, length)).buffer,
    }),
  });
  const tiles = new Map<string, Promise<Tile | undefined>>();

  return {
    async readCoverage() {
      const { minLat, minLon, maxLat, maxLon, minZoom, maxZoom } = await archive.getHeader();
      return {
        bounds: { south: minLat, west: minLon, north: maxLat, east: maxLon },
        minZoom,
        maxZoom,
      };
    },
    readTile(zoom, column, row) {
      const key = `${zoom}/${column}/${row}`;
      const tile =
        tiles.get(key) ??
        archive.getZxy(zoom, column, row).then((response) => response && decodeTile(response.data));
      // A Map iterates in insertion order, so reinserting keeps the least recently used key first.
      tiles.delete(key);
      tiles.set(key, tile);
      if (tiles.size > MAX_CACHED_TILE_COUNT) tiles.delete(tiles.keys().next().value!);
      return tile;
    },
  };
}
