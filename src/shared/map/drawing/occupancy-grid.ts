import { clipPolyline } from 'lineclip';

import { buildBoxAround, type Box } from '../tiles/projection';
import type { Vertex } from './path-data';

const CELL_SIZE = 3;

/** Records which parts of a view are already drawn on. */
export class OccupancyGrid {
  private readonly rows: Uint8Array[];

  constructor({ width, height }: { width: number; height: number }) {
    const length = Math.ceil(height / CELL_SIZE);
    this.rows = Array.from({ length }, () => new Uint8Array(Math.ceil(width / CELL_SIZE)));
  }

  isFree(box: Box): boolean {
    return this.getCells(box).every((cells) => !cells.includes(1));
  }

  occupyBox(box: Box): void {
    this.getCells(box).forEach((cells) => cells.fill(1));
  }

  occupyLine(vertices: Vertex[], visibleBox: Box): void {
    for (const line of clipPolyline(vertices, visibleBox)) {
      line.reduce((start, end) => {
        const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
        if (length < CELL_SIZE) return start;
        for (let fraction = 0; fraction < 1; fraction += CELL_SIZE / length) {
          const x = start[0] + (end[0] - start[0]) * fraction;
          const y = start[1] + (end[1] - start[1]) * fraction;
          this.occupyBox(buildBoxAround({ x, y }, CELL_SIZE));
        }
        return end;
      });
    }
  }

  private getCells(box: Box): Uint8Array[] {
    const [left, top, right, bottom] = box.map((edge) => Math.max(0, Math.round(edge / CELL_SIZE)));
    return this.rows.slice(top, bottom).map((row) => row.subarray(left, right));
  }
}
