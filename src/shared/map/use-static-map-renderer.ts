import { useMemo } from 'react';

import { useDevice } from '@/shared/device';
import { useUnits } from '@/shared/preferences';

import { useDetailedArchive } from './archive/DetailedArchiveProvider';
import { renderStaticMap, type StaticMapRequest } from './print/render-static-map';
import { createTileReader } from './tiles/tile-reader';

export type StaticMapRenderer = (request: StaticMapRequest) => Promise<string>;

/** Returns a renderer of SVG maps for print. Its calls share their decoded tiles. */
export function useStaticMapRenderer(): StaticMapRenderer {
  const { mapFiles } = useDevice();
  const detailedArchive = useDetailedArchive();
  const units = useUnits();
  return useMemo(() => {
    const readers = {
      overview: createTileReader(mapFiles.readOverview),
      detailed: detailedArchive && createTileReader(detailedArchive.readBytes),
    };
    return (request) => renderStaticMap(readers, request, units);
  }, [detailedArchive, mapFiles, units]);
}
