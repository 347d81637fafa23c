/** Derives the app icons, list thumbnails and inlined cover layers from `assets/artwork`. */
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import palettes from '../assets/artwork/palettes.json';
import type { Category, Landscape } from '../src/shared/api';
import { composeCoverSvg } from '../src/shared/artwork/compose-cover-svg';

const INPUT_DIRECTORY = 'assets/artwork';
const OUTPUT_DIRECTORY = 'assets/generated';
const THUMBNAIL_WIDTH_PX = 216;
const ICON_WIDTH_PX = 1024;

function readLayers(): Record<string, string> {
  const fileNames = readdirSync(INPUT_DIRECTORY).filter((name) => name.endsWith('.svg'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, '.svg'),
      readFileSync(path.join(INPUT_DIRECTORY, fileName), 'utf8').replace(
        /<\/?svg[^>]*>|\n\s*/g,
        '',
      ),
    ]),
  );
}

function writePng(fileName: string, svg: string, widthPx: number): void {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: widthPx },
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), renderer.render().asPng());
}

function writeIcon(fileName: string, viewBox: string, content: string): void {
  writePng(
    fileName,
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`,
    ICON_WIDTH_PX,
  );
}

function writeThumbnails(layers: Record<string, string>): void {
  const categories = Object.keys(layers).flatMap(
    (name) => /^subject-(.+)/.exec(name)?.[1] ?? [],
  ) as Category[];
  const entries = (Object.keys(palettes.regions) as Landscape[]).flatMap((landscape) =>
    categories.map((category) => {
      const name = `${landscape}-${category}`;
      writePng(
        `${name}.png`,
        composeCoverSvg(layers, { landscape, category, crop: 'thumbnail', idPrefix: name }),
        THUMBNAIL_WIDTH_PX,
      );
      return `  '${name}': require('./${name}.png'),\n`;
    }),
  );
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'thumbnails.ts'),
    `export const THUMBNAILS: Record<string, number> = {\n${entries.join('')}};\n`,
  );
}

const layers = readLayers();
const icon = `${layers['app-icon']}`;
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'artwork-layers.json'), JSON.stringify(layers));
writeThumbnails(layers);
writeIcon('icon.png', '0 0 100 100', icon);
// Android masks an adaptive icon to its central two thirds.
writeIcon('adaptive-icon.png', '-22 -22 144 144', icon);
writeIcon(
  'splash-icon.png',
  '0 0 100 100',
  `<clipPath id="corners"><rect width="100" height="100" rx="22"/></clipPath><g clip-path="url(#corners)">${icon}</g>`,
);
