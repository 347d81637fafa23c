import { SHADOWS } from '@/shared/theme';

import { PRINT_COLORS } from './base-css';
import { PAGE_HEIGHT_PT, PAGE_WIDTH_PT } from './metrics';

const PX_PER_PT = 4 / 3;
const GUTTER_PX = 16;

/** Adds to the printed `html` the styles that show its pages as sheets in a view of `viewWidth`. */
export function buildPreviewHtml(html: string, viewWidth: number, backgroundColor: string): string {
  const sheetWidthPx = viewWidth - 2 * GUTTER_PX;
  const previewHead = `<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<style>
html { background: ${backgroundColor}; scrollbar-width: none; }
body { width: auto; }
.sheet {
  width: ${sheetWidthPx}px; height: ${(sheetWidthPx * PAGE_HEIGHT_PT) / PAGE_WIDTH_PT}px;
  margin: ${GUTTER_PX}px auto; overflow: hidden; content-visibility: auto;
  border-radius: 4px; background: ${PRINT_COLORS.surface}; box-shadow: ${SHADOWS.floating.boxShadow};
}
.page { transform: scale(${sheetWidthPx / (PAGE_WIDTH_PT * PX_PER_PT)}); transform-origin: 0 0; }
a { pointer-events: none; }
</style>`;
  return html.replace('</head>', `${previewHead}</head>`);
}
