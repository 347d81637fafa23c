import { GridLayer, type Coords, type DoneCallback, type TileEvent } from 'leaflet';

import { buildBaseMapPaths } from '../drawing/base-map';
import { PATH_SCALE } from '../drawing/path-data';
import type { MapColors } from '../style/colors';
import type { View } from '../tiles/projection';
import type { Scene, TileReaders } from '../tiles/scene';
import { streamScene } from './stream-scene';

const TILE_SIZE = 512;
// One extra pixel covers the gaps that open between tiles at fractional zooms.
const CANVAS_SIZE = TILE_SIZE + 1;
// iOS limits the total memory of a page's canvases.
const PIXEL_RATIO = Math.min(2, Math.ceil(window.devicePixelRatio));
const MIN_SHAPE_SIZES = { line: 0.15, polygon: 1.5 };

function paintScene(canvas: HTMLCanvasElement, scene: Scene, colors: MapColors): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('Cannot create a 2D canvas context');
  context.resetTransform();
  context.fillStyle = colors.land;
  context.globalAlpha = 1;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(PIXEL_RATIO / PATH_SCALE, PIXEL_RATIO / PATH_SCALE);
  context.lineJoin = 'round';
  for (const { paint, path } of buildBaseMapPaths(scene, MIN_SHAPE_SIZES)) {
    context.globalAlpha = paint.opacity ?? 1;
    if (paint.width === undefined) {
      context.fillStyle = colors[paint.color];
      context.fill(new Path2D(path));
    } else {
      context.strokeStyle = colors[paint.color];
      context.lineWidth = paint.width * PATH_SCALE;
      context.lineCap = paint.dash ? 'butt' : 'round';
      context.setLineDash(paint.dash?.map((length) => length * PATH_SCALE) ?? []);
      context.stroke(new Path2D(path));
    }
  }
}

export type BaseMapSource = { readers: TileReaders; colors: MapColors };

/** Paints the base map's geometry on canvas tiles. */
export class BaseLayer extends GridLayer {
  private readonly views = new Map<HTMLCanvasElement, View>();

  constructor(private source: BaseMapSource) {
    super({ tileSize: TILE_SIZE, keepBuffer: 1, updateWhenIdle: false, updateWhenZooming: false });
    this.on('tileunload', (event: TileEvent) => {
      const canvas = event.tile as HTMLElement as HTMLCanvasElement;
      this.views.delete(canvas);
      // WebKit frees a canvas late unless it is resized to nothing.
      canvas.width = 0;
    });
  }

  /** Repaints the existing tiles, so that the map never blanks. */
  setSource(source: BaseMapSource): void {
    this.source = source;
    this.views.forEach((view, canvas) => void this.paintTile(canvas, view));
  }

  protected override createTile({ x, y, z }: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = CANVAS_SIZE * PIXEL_RATIO;
    canvas.style.minWidth = canvas.style.minHeight = `${CANVAS_SIZE}px`;
    const view = {
      zoom: z,
      left: x * TILE_SIZE,
      top: y * TILE_SIZE,
      width: CANVAS_SIZE,
      height: CANVAS_SIZE,
    };
    this.views.set(canvas, view);
    const firstPaint = new Promise<void>((resolve) => void this.paintTile(canvas, view, resolve));
    void firstPaint.then(() => done(undefined, canvas));
    return canvas;
  }

  private paintTile(canvas: HTMLCanvasElement, view: View, onPaint?: () => void): Promise<void> {
    const { source } = this;
    return streamScene(source.readers, view, (scene) => {
      if (!this.views.has(canvas)) return;
      if (source === this.source) paintScene(canvas, scene, source.colors);
      onPaint?.();
    });
  }
}
