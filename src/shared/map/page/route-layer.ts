import { layerGroup, polyline, svg, type Map as LeafletMap } from 'leaflet';

import { decodePolyline, type MapRouteLine } from '../overlay';
import type { MapColors } from '../style/colors';
import { buildRouteStrokes } from '../style/route';

/** Returns a function that replaces the route lines of `map`. */
export function createRouteLayer(
  map: LeafletMap,
): (routeLines: MapRouteLine[], colors: MapColors) => void {
  const renderer = svg({ padding: 0.6 });
  const group = layerGroup().addTo(map);

  return (routeLines, colors) => {
    const decodedLines = routeLines
      .map((line) => ({ ...line, positions: decodePolyline(line.polyline) }))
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
  };
}
