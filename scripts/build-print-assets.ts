/** Writes the fonts, glyph widths and icon paths that the PDF export inlines. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';

import * as mdi from '@mdi/js';
import { create as createFont, type Font } from 'fontkit';
import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'assets/generated';

const FONT_STYLES = { 400: '400Regular', 600: '600SemiBold', 700: '700Bold' };

const CODE_POINT_RANGES = [
  [0x20, 0x7e], // ASCII
  [0xa0, 0x17f], // Latin-1 Supplement and Latin Extended-A
  [0x1e32, 0x1e6f], // Letters with a line or dot below, as in Uluṟu
  [0x2010, 0x2026], // Dashes, quotation marks, bullet and ellipsis
  [0x2190, 0x2193], // Arrows
  [0x2212, 0x2212], // Minus sign
] as const;

const ICON_PATHS = {
  alert: mdi.mdiAlertOutline,
  approximate: mdi.mdiMapMarkerQuestionOutline,
  check: mdi.mdiCheckCircleOutline,
  clock: mdi.mdiClockAlertOutline,
  closure: mdi.mdiBoomGateAlertOutline,
  ferry: mdi.mdiFerry,
  finish: mdi.mdiFlagCheckered,
  fuel: mdi.mdiGasStationOutline,
  overnight: mdi.mdiWeatherNight,
  permit: mdi.mdiFileSign,
  road: mdi.mdiRoadVariant,
  sunset: mdi.mdiWeatherSunsetDown,
  vehicle: mdi.mdiCarEstate,
  water: mdi.mdiWaterAlertOutline,
};

const CHARACTERS = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
);

const ASCII_CHARACTERS = CHARACTERS.filter((character) => character <= '~');

type LengthsEm = Record<string, number>;
type PrintFont = { woffBase64: string; widthsEm: LengthsEm; kerningEm: LengthsEm };

function convertToEm(fontUnits: number, font: Font): number {
  return Math.ceil((fontUnits / font.unitsPerEm) * 1000) / 1000;
}

function measureWidths(font: Font): LengthsEm {
  const widthsEm: LengthsEm = {};
  for (const character of CHARACTERS) {
    const glyph = font.glyphForCodePoint(character.charCodeAt(0));
    if (glyph.id !== 0) widthsEm[character] = convertToEm(glyph.advanceWidth, font);
  }
  return widthsEm;
}

/** Returns the kerning of each ASCII pair that has any. */
function measureKerning(font: Font): LengthsEm {
  const kerningEm: LengthsEm = {};
  for (const left of ASCII_CHARACTERS) {
    const { glyphs, positions } = font.layout(
      ASCII_CHARACTERS.map((right) => left + right).join(''),
    );
    ASCII_CHARACTERS.forEach((right, pairIndex) => {
      const kerning = positions[2 * pairIndex]!.xAdvance - glyphs[2 * pairIndex]!.advanceWidth;
      if (kerning !== 0) kerningEm[left + right] = convertToEm(kerning, font);
    });
  }
  return kerningEm;
}

async function buildPrintFont(style: string): Promise<PrintFont> {
  const source = await readFile(
    `node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
  );
  // Ligatures and contextual alternates are dropped, since they change widths and copied text.
  // Name ids 13 and 14 are the licence, which must accompany the font.
  const options = { keepFeatures: ['kern'], noHinting: true, preserveNameIds: [13, 14] };
  const woff = await subsetFont(source, CHARACTERS.join(''), {
    ...options,
    targetFormat: 'woff',
  });
  const font = createFont(woff) as Font;
  return {
    woffBase64: woff.toString('base64'),
    widthsEm: measureWidths(font),
    kerningEm: measureKerning(font),
  };
}

async function writeJson(fileName: string, value: unknown): Promise<void> {
  await writeFile(`${OUTPUT_DIRECTORY}/${fileName}`, JSON.stringify(value));
}

async function writePrintAssets(): Promise<void> {
  const fonts: Record<string, PrintFont> = {};
  for (const [weight, style] of Object.entries(FONT_STYLES)) {
    fonts[weight] = await buildPrintFont(style);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeJson('print-fonts.json', fonts);
  await writeJson('print-icons.json', ICON_PATHS);
}

void writePrintAssets();
