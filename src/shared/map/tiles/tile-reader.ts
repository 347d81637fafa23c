import { PMTiles, type Source } from 'pmtiles';

import type { MapBounds } from '../overlay';
import { decodeTile, type Tile } from './tile';

const MAX_CACHED_TILE_COUNT = 24;

export type ByteReader = (offset: number, length: number) => Promise<Uint8Array>;

export type TileReader = {
  readCoverage: () => Promise<{ bounds: MapBounds; minZoom: number; maxZoom: number }>;
  readTile: (zoom: number, column: number, row: number) => Promise<Tile | undefined>;
};

/** Opens a PMTiles archive, and caches its most recently used tiles. */
export function createTileReader(readBytes: ByteReader): TileReader {
  const tiles = new Map<string, Promise<Tile | undefined>>();
  const source: Source = {
    getKey: () => 'archive',
    async getBytes(offset, length) {
      try {
        return { data: new Uint8Array(await readBytes(offset, length)).buffer };
      } catch (error) {
        // Both caches hold promises, so they would repeat this rejection to every retry.
        archive = new PMTiles(source);
        tiles.clear();
        throw error;
      }
    },
  };
  let archive = new PMTiles(source);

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
