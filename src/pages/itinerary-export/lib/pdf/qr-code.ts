import { create as createQrCode } from 'qrcode';

import { markup, trustMarkup, type Markup } from '../markup';

// Scoring all eight masks takes 85% of the encoding time. Every mask is valid, and for map URLs,
// which differ only in their last digits, this one has the lowest mean penalty.
const MASK_PATTERN = 2;

/** Renders a QR code that is also a link. The layout around it provides the quiet zone. */
export function renderQrCode(url: string): Markup {
  // One byte segment needs no more modules here, and skips the search for a mix of modes.
  const segment = { mode: 'byte', data: new TextEncoder().encode(url) } as const;
  const { modules } = createQrCode([segment], {
    errorCorrectionLevel: 'M',
    maskPattern: MASK_PATTERN,
  });
  const { size, data } = modules;
  let path = '';
  for (let row = 0; row < size; row += 1) {
    let runLength = 0;
    for (let column = 0; column <= size; column += 1) {
      if (column < size && data[row * size + column]) {
        runLength += 1;
      } else if (runLength > 0) {
        path += `M${column} ${row}h-${runLength}v1H${column}z`;
        runLength = 0;
      }
    }
  }
  return markup`<a class="qr-code" href="${url}" aria-label="Open in Google Maps"><svg viewBox="0 0 ${size} ${size}"><path d="${trustMarkup(path)}"/></svg></a>`;
}
