import type { MapRouteLine } from '../overlay';
import type { Paint } from './layers';

type LineKind = MapRouteLine['kind'];

const DIMMED_OPACITY = 0.38;
const ROAD_KINDS: LineKind[] = ['sealed', 'unsealed', 'unrecorded'];

const ROUTE_RULES: (Paint & { kinds: LineKind[]; width: number })[] = [
  { kinds: ROAD_KINDS, color: 'routeEdge', width: 8.5 },
  { kinds: ['approximate', 'ferry'], color: 'routeEdge', width: 6 },
  { kinds: ['approximate'], color: 'route', width: 2.8, dash: [9, 7] },
  { kinds: ['ferry'], color: 'ferryRoute', width: 3, dash: [3, 4] },
  { kinds: ROAD_KINDS, color: 'route', width: 4.8 },
  { kinds: ['unsealed'], color: 'routeEdge', width: 2, dash: [4.5, 4.5] },
  { kinds: ['unrecorded'], color: 'routeEdge', width: 1.5, dash: [1.5, 7] },
];

/** Groups `lines` by the strokes that draw them, from the bottom up. */
export function buildRouteStrokes<Line extends Pick<MapRouteLine, 'kind' | 'isDimmed'>>(
  lines: Line[],
  scale = 1,
): { paint: Paint; lines: Line[] }[] {
  return [true, false]
    .flatMap((isDimmed) =>
      ROUTE_RULES.map(({ kinds, color, width, dash }) => ({
        paint: {
          color,
          width: width * scale,
          dash: dash?.map((length) => length * scale),
          opacity: isDimmed && color !== 'routeEdge' ? DIMMED_OPACITY : 1,
        },
        lines: lines.filter(
          (line) => Boolean(line.isDimmed) === isDimmed && kinds.includes(line.kind),
        ),
      })),
    )
    .filter((stroke) => stroke.lines.length > 0);
}
