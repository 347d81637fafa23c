import type { Units } from '@/shared/lib';

import { AUSTRALIA_BOUNDS, getRouteBounds } from '../bounds';
import { buildBaseMapPaths, type PaintedPath } from '../drawing/base-map';
import { estimateTextWidth, layOutLabels } from '../drawing/label-layout';
import { buildLabelMarkup } from '../drawing/label-markup';
import { formatClippedLine, PATH_SCALE } from '../drawing/path-data';
import { getHeadCentre, layOutPins } from '../drawing/pin-layout';
import { buildNumberMarkup, buildPinMarkup, buildStopRingMarkup } from '../drawing/pin-markup';
import { projectPolyline } from '../drawing/project-polyline';
import type { MapBounds, MapOverlay, MapStopPin } from '../overlay';
import { MAP_COLORS } from '../style/colors';
import { buildRouteStrokes } from '../style/route';
import {
  buildBoxAround,
  containsPoint,
  expandBox,
  getViewBox,
  projectBounds,
  projectPosition,
  type Box,
  type Point,
  type View,
} from '../tiles/projection';
import { listLabelCandidates, loadScene, type TileReaders } from '../tiles/scene';
import { buildNorthArrow, buildScaleBar, MIN_FONT_SIZE_PT } from './annotations';

const MAX_ZOOM = { overview: 9.5, detailed: 11.4 };
const MARGIN_PT = { top: 34, side: 44, bottom: 28 };
const MIN_SHAPE_SIZES_PT = { line: 0.45, polygon: 5 };
const ROUTE_SCALE = 0.62;
const MIN_PIN_RADIUS_PT = 8.5;
const RING_RADIUS_PT = 2.2;
const colors = MAP_COLORS.light;

export type StaticMapRequest = {
  overlay: Pick<MapOverlay, 'routeLines' | 'stopPins'>;
  widthPt: number;
  heightPt: number;
};

function fitView(bounds: MapBounds, width: number, height: number, maxZoom: number): View {
  const [left, top, right, bottom] = projectBounds(bounds, {
    zoom: 0,
    left: 0,
    top: 0,
    width,
    height,
  });
  const scale = Math.min(
    (width - 2 * MARGIN_PT.side) / (right - left),
    (height - MARGIN_PT.top - MARGIN_PT.bottom) / (bottom - top),
    2 ** maxZoom,
  );
  return {
    zoom: Math.log2(scale),
    left: ((left + right) * scale - width) / 2,
    top: ((top + bottom) * scale - height - MARGIN_PT.top + MARGIN_PT.bottom) / 2,
    width,
    height,
  };
}

function buildPathMarkup({ paint, path }: PaintedPath): string {
  const { color, opacity = 1, width, dash } = paint;
  if (width === undefined) {
    return `<path fill="${colors[color]}" fill-opacity="${opacity.toFixed(3)}" d="${path}"/>`;
  }
  const pattern = dash
    ? `stroke-dasharray="${dash.map((length) => Math.round(length * PATH_SCALE)).join(' ')}"`
    : 'stroke-linecap="round"';
  return (
    `<path stroke="${colors[color]}" stroke-opacity="${opacity}" ` +
    `stroke-width="${(width * PATH_SCALE).toFixed(1)}" ${pattern} d="${path}"/>`
  );
}

function translateMarkup({ x, y }: Point, markup: string): string {
  return `<g transform="translate(${x.toFixed(1)} ${y.toFixed(1)})">${markup}</g>`;
}

function drawStops(stopPins: MapStopPin[], view: View): { markup: string; boxes: Box[] } {
  const visibleBox: Box = [2, 2, view.width - 2, view.height - 2];
  const stops = stopPins
    .map((pin) => ({ ...pin, ...projectPosition(pin, view) }))
    .filter((stop) => containsPoint(visibleBox, stop));
  const numberedStops = stops.filter((stop) => !stop.isDimmed);
  const radius = numberedStops.reduce(
    (widest, { label }) => Math.max(widest, estimateTextWidth(label, MIN_FONT_SIZE_PT) / 2 + 3),
    MIN_PIN_RADIUS_PT,
  );
  const poses = layOutPins(numberedStops, { radius, leaderLengths: [0, 17], visibleBox });

  let markup = stops
    .map((stop) =>
      translateMarkup(stop, buildStopRingMarkup(RING_RADIUS_PT, Boolean(stop.isDimmed), colors)),
    )
    .join('');
  const boxes = stops.map((stop) => buildBoxAround(stop, RING_RADIUS_PT + 1));
  numberedStops.forEach((stop, index) => {
    const pose = poses[index];
    if (!pose) return;
    const content = buildNumberMarkup(stop.label, MIN_FONT_SIZE_PT);
    markup += translateMarkup(stop, buildPinMarkup(content, pose, radius, colors));
    boxes.push(buildBoxAround(getHeadCentre(stop, pose, radius), radius + 1));
  });
  return { markup, boxes };
}

/** Returns an SVG document of the route on the base map, in points. It needs no DOM. */
export async function renderStaticMap(
  readers: TileReaders,
  { overlay, widthPt, heightPt }: StaticMapRequest,
  units: Units,
): Promise<string> {
  const maxZoom = readers.detailed ? MAX_ZOOM.detailed : MAX_ZOOM.overview;
  const view = fitView(getRouteBounds(overlay) ?? AUSTRALIA_BOUNDS, widthPt, heightPt, maxZoom);
  const viewBox = getViewBox(view);
  const scene = await loadScene(readers, view);

  const routeLines = (overlay.routeLines ?? [])
    .map((line) => ({ ...line, vertices: projectPolyline(line.polyline, view) }))
    .filter(({ vertices }) => vertices.length > 1);
  const routePaths = buildRouteStrokes(routeLines, ROUTE_SCALE).map(({ paint, lines }) => ({
    paint,
    path: lines.map(({ vertices }) => formatClippedLine(vertices, expandBox(viewBox, 4))).join(''),
  }));
  const paths = [...buildBaseMapPaths(scene, MIN_SHAPE_SIZES_PT), ...routePaths];
  const stops = drawStops(overlay.stopPins ?? [], view);
  const annotations = [buildScaleBar(view, units), buildNorthArrow(view)];
  const labels = layOutLabels(listLabelCandidates(scene), {
    view,
    visibleBox: expandBox(viewBox, -5),
    obstacleBoxes: [...stops.boxes, ...annotations.map(({ box }) => box)],
    obstacleLines: routeLines.map(({ vertices }) => vertices),
    scaleFontSize: (size) => Math.max(MIN_FONT_SIZE_PT, size - 2.5),
  });

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}" font-family="Inter, sans-serif">`,
    `<rect width="${widthPt}" height="${heightPt}" fill="${colors.land}"/>`,
    `<g transform="scale(${1 / PATH_SCALE})" fill="none" stroke-linejoin="round">`,
    ...paths.map(buildPathMarkup),
    '</g>',
    ...labels.map((label) => translateMarkup(label, buildLabelMarkup(label, colors))),
    ...annotations.map(({ markup }) => markup),
    stops.markup,
    '</svg>',
  ].join('');
}
