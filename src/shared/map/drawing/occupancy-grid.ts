import { clipPolyline } from 'lineclip';

import { buildBoxAround, type Box } from '../tiles/projection';
import type { Vertex } from './path-data';

const CELL_SIZE = 3;

function getCellIndex(edge: number, maxIndex: number): number {
  return Math.min(maxIndex, Math.max(0, Math.round(edge / CELL_SIZE)));
}

/** Records which parts of a view are already drawn on. */
export class OccupancyGrid {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly cells: Uint8Array;

  constructor({ width, height }: { width: number; height: number }) {
    this.columnCount = Math.ceil(width / CELL_SIZE);
    this.rowCount = Math.ceil(height / CELL_SIZE);
    this.cells = new Uint8Array(this.columnCount * this.rowCount);
  }

  isFree(box: Box): boolean {
    const { left, top, right, bottom } = this.getCellRange(box);
    for (let row = top; row < bottom; row += 1) {
      for (let column = left; column < right; column += 1) {
        if (this.cells[row * this.columnCount + column]) return false;
      }
    }
    return true;
  }

  occupyBox(box: Box): void {
    const { left, top, right, bottom } = this.getCellRange(box);
    for (let row = top; row < bottom; row += 1) {
      this.cells.fill(1, row * this.columnCount + left, row * this.columnCount + right);
    }
  }

  occupyLine(vertices: Vertex[], visibleBox: Box): void {
    if (vertices.length < 2) return;
    for (const line of clipPolyline(vertices, visibleBox)) {
      line.forEach((end, index) => this.occupySegment(line[index - 1] ?? end, end));
    }
  }

  private occupySegment(start: Vertex, end: Vertex): void {
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    for (let distance = 0; distance < length; distance += CELL_SIZE) {
      const x = start[0] + ((end[0] - start[0]) * distance) / length;
      const y = start[1] + ((end[1] - start[1]) * distance) / length;
      this.occupyBox(buildBoxAround({ x, y }, CELL_SIZE));
    }
  }

  private getCellRange(box: Box): Record<'left' | 'top' | 'right' | 'bottom', number> {
    return {
      left: getCellIndex(box[0], this.columnCount),
      top: getCellIndex(box[1], this.rowCount),
      right: getCellIndex(box[2], this.columnCount),
      bottom: getCellIndex(box[3], this.rowCount),
    };
  }
}
