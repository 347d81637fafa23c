import { LABEL_STYLES } from '../style/labels';
import {
  buildBoxAround,
  containsBox,
  expandBox,
  type Box,
  type Point,
  type View,
} from '../tiles/projection';
import type { LabelCandidate } from '../tiles/tile';
import { OccupancyGrid } from './occupancy-grid';
import type { Vertex } from './path-data';

export const LINE_HEIGHT_EM = 1.2;

// Hermes cannot measure text, so widths are estimated from Inter's advances.
const CHARACTER_WIDTHS_EM = { narrow: 0.33, regular: 0.63, wide: 0.92 };
const NARROW_CHARACTERS = " '.,Ifijlrt";
const WIDE_CHARACTERS = 'MWmw';
const MAX_LINE_LENGTH = 16;
const SYMBOL_RADIUS = 3;
const SYMBOL_GAPS = [6, 11, 18];

/** `offset` is the centre of the text relative to the candidate's position. */
export type PositionedLabel = LabelCandidate & {
  lines: string[];
  size: number;
  offset: Point;
};

type LabelLayoutOptions = {
  view: View;
  /** Labels stay wholly inside this box. */
  visibleBox: Box;
  obstacleBoxes: Box[];
  obstacleLines: Vertex[][];
  scaleFontSize?: (size: number) => number;
};

export function estimateTextWidth(text: string, size: number): number {
  const { narrow, regular, wide } = CHARACTER_WIDTHS_EM;
  let widthEm = 0;
  for (const character of text) {
    if (NARROW_CHARACTERS.includes(character)) widthEm += narrow;
    else widthEm += WIDE_CHARACTERS.includes(character) ? wide : regular;
  }
  return widthEm * size;
}

/** Splits a long name at the space nearest its middle. */
function wrapName(name: string): string[] {
  const middle = name.length / 2;
  const [splitIndex] = [name.lastIndexOf(' ', middle), name.indexOf(' ', middle)]
    .filter((index) => index > 0)
    .sort((first, second) => Math.abs(first - middle) - Math.abs(second - middle));
  if (name.length <= MAX_LINE_LENGTH || splitIndex === undefined) return [name];
  return [name.slice(0, splitIndex), name.slice(splitIndex + 1)];
}

function listOffsets({ kind, angle }: LabelCandidate, width: number, height: number): Point[] {
  if (LABEL_STYLES[kind].symbol) {
    return SYMBOL_GAPS.flatMap((gap) => [
      { x: 0, y: gap + height / 2 },
      { x: gap + width / 2, y: 0 },
      { x: -gap - width / 2, y: 0 },
      { x: 0, y: -gap - height / 2 },
      { x: -width / 3, y: gap + height / 2 },
      { x: width / 3, y: gap + height / 2 },
    ]);
  }
  const radians = (angle * Math.PI) / 180;
  const distances = kind === 'road' ? [-0.7 * height, 0.7 * height] : [0, height, -height];
  return distances.map((distance) => ({
    x: -Math.sin(radians) * distance,
    y: Math.cos(radians) * distance,
  }));
}

/** Covers horizontal text with one box, and rotated text with a chain of squares. */
function buildTextBoxes(centre: Point, width: number, height: number, angle: number): Box[] {
  if (angle === 0) return [buildBoxAround(centre, width / 2, height / 2)];
  const radians = (angle * Math.PI) / 180;
  const length = Math.ceil(width / height);
  return Array.from({ length }, (_, index) => {
    const distance = (index - (length - 1) / 2) * height;
    const x = centre.x + Math.cos(radians) * distance;
    const y = centre.y + Math.sin(radians) * distance;
    return buildBoxAround({ x, y }, height / 2);
  });
}

/** Positions each name at most once, in order, clear of the obstacles and of the other names. */
export function layOutLabels(
  candidates: LabelCandidate[],
  { view, visibleBox, obstacleBoxes, obstacleLines, scaleFontSize }: LabelLayoutOptions,
): PositionedLabel[] {
  const obstacleGrid = new OccupancyGrid(view);
  obstacleBoxes.forEach((box) => obstacleGrid.occupyBox(box));
  obstacleLines.forEach((line) => obstacleGrid.occupyLine(line, visibleBox));
  const labelGrid = new OccupancyGrid(view);
  const labelsByName = new Map<string, PositionedLabel>();

  for (const candidate of candidates) {
    const { name, kind, angle, x, y } = candidate;
    const style = LABEL_STYLES[kind];
    const symbolBox = buildBoxAround(candidate, SYMBOL_RADIUS);
    if (labelsByName.has(name) || !containsBox(visibleBox, symbolBox)) continue;
    if (!labelGrid.isFree(expandBox(symbolBox, style.margin))) continue;

    const size = scaleFontSize?.(style.size) ?? style.size;
    const lines = angle === 0 && kind !== 'road' ? wrapName(name) : [name];
    const width = Math.max(...lines.map((line) => estimateTextWidth(line, size)));
    const height = lines.length * size * LINE_HEIGHT_EM;
    const canHold = (box: Box): boolean =>
      containsBox(visibleBox, box) &&
      obstacleGrid.isFree(box) &&
      labelGrid.isFree(expandBox(box, style.margin));

    for (const offset of listOffsets(candidate, width, height)) {
      const boxes = buildTextBoxes({ x: x + offset.x, y: y + offset.y }, width, height, angle);
      if (!boxes.every(canHold)) continue;
      [symbolBox, ...boxes].forEach((box) => labelGrid.occupyBox(box));
      labelsByName.set(name, { ...candidate, lines, size, offset });
      break;
    }
  }
  return [...labelsByName.values()];
}
