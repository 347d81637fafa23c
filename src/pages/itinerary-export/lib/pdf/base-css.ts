import { COLORS } from '@/shared/theme';
import fonts from '@assets/generated/print-fonts.json';

import type { TextStyle } from '../text-layout';
import {
  CONTENT_TOP_PT,
  CONTENT_WIDTH_PT,
  PAGE_HEIGHT_PT,
  PAGE_MARGIN_PT,
  PAGE_WIDTH_PT,
  TEXT_STYLES,
} from './metrics';

// Secondary text is darker than on screen, so that it survives a greyscale printer.
export const PRINT_COLORS = { ...COLORS.light, textSecondary: COLORS.light.sealed };

const { accent, outline, sea, sealed, surface, text, textSecondary, unsealed } = PRINT_COLORS;

const FONT_FACES = Object.entries(fonts).map(
  ([weight, { woffBase64 }]) => `@font-face {
    font-family: Inter; font-weight: ${weight}; font-display: swap;
    src: url(data:font/woff;base64,${woffBase64}) format("woff");
  }`,
);

const TEXT_CLASSES = Object.entries<TextStyle>(TEXT_STYLES).map(
  ([
    name,
    { weight, sizePt, lineHeightPt, letterSpacingEm = 0, wordSpacingEm = 0 },
  ]) => `.line.${name} {
    height: ${lineHeightPt}pt; line-height: ${lineHeightPt}pt;
    font-size: ${sizePt}pt; font-weight: ${weight};
    letter-spacing: ${letterSpacingEm}em; word-spacing: ${wordSpacingEm}em;
  }`,
);

// WebKit lays a 595 pt page out 744 px wide and then shrinks wider content to fit. The fixed body
// width (793 px) therefore gives it the scale of Chromium, where 1 CSS pt is 1 pt on paper.
export const BASE_CSS = `
${FONT_FACES.join('\n')}
${TEXT_CLASSES.join('\n')}
@page { size: A4; margin: 0; }
* { box-sizing: border-box; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  width: ${PAGE_WIDTH_PT}pt; margin: 0; color: ${text};
  font: 10pt Inter, sans-serif; text-rendering: geometricPrecision;
}
b { font-weight: 600; }
svg { display: block; }
.sheet + .sheet { break-before: page; }
.page {
  position: relative; width: ${PAGE_WIDTH_PT}pt; height: ${PAGE_HEIGHT_PT}pt;
  overflow: hidden; background: ${surface};
}
header, footer, .content { position: absolute; left: ${PAGE_MARGIN_PT}pt; width: ${CONTENT_WIDTH_PT}pt; }
header, footer, .section-heading { display: flex; align-items: center; justify-content: space-between; }
header { top: 24pt; height: 35pt; border-bottom: 0.75pt solid ${outline}; }
footer { top: 803pt; }
.content { top: ${CONTENT_TOP_PT}pt; }
.block { position: relative; }
.brand { display: flex; align-items: center; gap: 6pt; font-size: 12pt; font-weight: 700; letter-spacing: -0.025em; }
.brand .picture { width: 16.5pt; height: 16.5pt; border-radius: 24%; }
.picture { position: relative; display: block; flex: none; overflow: hidden; }
.picture > svg { position: absolute; width: 100%; height: 100%; }
.map { border-radius: 9pt; }
.map::after { content: ""; position: absolute; inset: 0; border: 0.75pt solid ${outline}; border-radius: inherit; }
.line { padding-top: 0.5pt; white-space: pre; }
.line.caption, .secondary { color: ${textSecondary}; }
.line.eyebrow { color: ${accent}; text-transform: uppercase; }
.section-heading { padding-top: 19pt; }
.row { display: flex; align-items: center; height: 100%; }
.row > * { flex: none; }
.row > .grow { flex: 1; min-width: 0; }
.row.ruled { border-bottom: 0.75pt solid ${outline}; }
.row.table-header { color: ${textSecondary}; border-bottom: 1.5pt solid ${text}; }
.icon { width: 12pt; height: 12pt; flex: none; fill: currentColor; }
.marker {
  display: flex; align-items: center; justify-content: center; width: 18pt; height: 18pt;
  border-radius: 15pt; background: ${accent}; color: ${surface}; font-size: ${TEXT_STYLES.label.sizePt}pt; font-weight: 700;
}
.marker.outlined { border: 1pt solid ${text}; background: ${surface}; color: ${text}; }
.checkbox { display: block; width: 12pt; height: 12pt; border: 1pt solid ${text}; border-radius: 3pt; }
.writing-line { border-bottom: 0.75pt solid ${textSecondary}80; }
.surface-bar { flex: none; border-radius: 2pt; fill: none; stroke: ${sealed}; stroke-width: 10; }
.surface-bar .unsealed { stroke: ${unsealed}; stroke-dasharray: 9 5; }
.surface-bar .unrecorded { stroke-dasharray: 2 5; }
.surface-bar .ferry { stroke: ${sea}; stroke-width: 4; }
.surface-bar .approximate { stroke-width: 3; stroke-dasharray: 14 8; }
`;
