import escapeHtml from 'escape-html';

import type { MapColors } from '../style/colors';
import { LABEL_STYLES } from '../style/labels';
import { LINE_HEIGHT_EM, type PositionedLabel } from './label-layout';

/** The distance from the middle of a line of Inter down to its baseline. */
export const BASELINE_OFFSET_EM = 0.36;

type LabelText = Pick<PositionedLabel, 'kind' | 'lines' | 'size' | 'offset' | 'angle'>;

/** Returns SVG elements that draw `label` with its symbol at the origin. */
export function buildLabelMarkup(label: LabelText, colors: MapColors): string {
  const { kind, lines, size, offset, angle } = label;
  const { weight, color, isItalic, symbol } = LABEL_STYLES[kind];
  const symbols = {
    ring: `<circle r="2.4" fill="${colors.land}" stroke="${colors[color]}" stroke-width="1.2"/>`,
    triangle: `<path d="M0-3 3.4 3h-6.8z" fill="${colors[color]}"/>`,
  };
  const text = lines
    .map((line, index) => {
      const y = ((index - (lines.length - 1) / 2) * LINE_HEIGHT_EM + BASELINE_OFFSET_EM) * size;
      return `<text y="${y.toFixed(1)}">${escapeHtml(line)}</text>`;
    })
    .join('');
  return (
    (symbol ? symbols[symbol] : '') +
    `<g class="label-text" transform="translate(${offset.x.toFixed(1)} ${offset.y.toFixed(1)}) rotate(${angle})" ` +
    `text-anchor="middle" font-size="${size}" font-weight="${weight}" ` +
    `font-style="${isItalic ? 'italic' : 'normal'}" fill="${colors[color]}">${text}</g>`
  );
}
