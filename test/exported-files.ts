/** Reads exported PDFs and images as a PDF viewer and a QR scanner would. */
import { readFileSync } from 'node:fs';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const RASTER_DPI = 150;
const POINTS_PER_INCH = 72;

type PdfPage = { text: string; qrCodes: string[]; widthPt: number; heightPt: number };

/** Unless they are given their binaries, both libraries may try to download them. */
function readWasmBinary(modulePath: string): ArrayBuffer {
  return new Uint8Array(readFileSync(require.resolve(modulePath))).buffer;
}

prepareZXingModule({
  overrides: { wasmBinary: readWasmBinary('zxing-wasm/reader/zxing_reader.wasm') },
});

/** Returns the text of every QR code in an image file, from top to bottom. */
export async function decodeQrCodes(imageFile: Uint8Array): Promise<string[]> {
  const results = await readBarcodes(new Uint8Array(imageFile), {
    formats: ['QRCode'],
    tryDownscale: false,
    tryInvert: false,
  });
  return results
    .sort((left, right) => left.position.topLeft.y - right.position.topLeft.y)
    .map((result) => result.text);
}

/** Extracts each page's text, and decodes its QR codes from a 150 dpi greyscale raster. */
export async function readPdfPages(pdfFile: Uint8Array): Promise<PdfPage[]> {
  const library = await PDFiumLibrary.init({
    wasmBinary: readWasmBinary('@hyzyla/pdfium/pdfium.wasm'),
  });
  const document = await library.loadDocument(pdfFile);
  const pages: PdfPage[] = [];
  for (const page of document.pages()) {
    const text = page.getText().replace(/\s+/g, ' ');
    const { originalWidth: widthPt, originalHeight: heightPt } = page.getOriginalSize();
    const { width, height, data } = await page.render({
      scale: RASTER_DPI / POINTS_PER_INCH,
      colorSpace: 'Gray',
      render: 'bitmap',
    });
    const pgmFile = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), data]);
    pages.push({ text, qrCodes: await decodeQrCodes(pgmFile), widthPt, heightPt });
  }
  document.destroy();
  library.destroy();
  return pages;
}
