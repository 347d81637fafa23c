import { layerGroup, polyline, svg, type LatLngLiteral, type Map as LeafletMap } from 'leaflet';

import type { Vertex } from '../drawing/path-data';
import { decodePolyline, type MapRouteLine } from '../overlay';
import type { MapColors } from '../style/colors';
import { buildRouteStrokes } from '../style/route';
import { projectPosition, type View } from '../tiles/projection';

type RouteLayer = {
  setLines: (routeLines: MapRouteLine[], colors: MapColors) => void;
  projectLines: (view: View) => Vertex[][];
};

export function createRouteLayer(map: LeafletMap): RouteLayer {
  const renderer = svg({ padding: 0.6 });
  const group = layerGroup().addTo(map);
  let decodedLines: (MapRouteLine & { positions: LatLngLiteral[] })[] = [];

  return {
    setLines(routeLines, colors) {
      decodedLines = routeLines
        .map((line) => ({
          ...line,
          positions: decodePolyline(line.polyline),
        }))
        .filter(({ positions }) => positions.length > 1);
      group.clearLayers();
      for (const { paint, lines } of buildRouteStrokes(decodedLines)) {
        const positions = lines.map((line) => line.positions);
        polyline(positions, {
          renderer,
          interactive: false,
          color: colors[paint.color],
          weight: paint.width,
          opacity: paint.opacity,
          dashArray: paint.dash,
          lineCap: paint.dash ? 'butt' : 'round',
        }).addTo(group);
      }
    },
    projectLines: (view) =>
      decodedLines.map(({ positions }) =>
        positions.map((position) => {
          const { x, y } = projectPosition(position, view);
          return [x, y];
        }),
      ),
  };
}
