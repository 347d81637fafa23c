import { create as createQrCode } from 'qrcode';

import { markup, trustMarkup, type Markup } from '../markup';

/** Renders a QR code that is also a link. The layout around it provides the quiet zone. */
export function renderQrCode(url: string): Markup {
  const { modules } = createQrCode(url, { errorCorrectionLevel: 'M' });
  const { size } = modules;
  let path = '';
  for (let row = 0; row < size; row += 1) {
    const bits = modules.data.subarray(row * size, (row + 1) * size).join('');
    for (const { 0: run, index: column } of bits.matchAll(/1+/g)) {
      path += `M${column} ${row}h${run.length}v1H${column}z`;
    }
  }
  return markup`<a class="qr-code" href="${url}" aria-label="Open in Google Maps"><svg viewBox="0 0 ${size} ${size}"><path d="${trustMarkup(path)}"/></svg></a>`;
}
