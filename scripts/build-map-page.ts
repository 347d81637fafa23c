/** Bundles the map page, with its fonts, into one HTML string that the app imports. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const MAP_DIRECTORY = path.resolve(__dirname, '../src/shared/map');
const OUTPUT_DIRECTORY = path.join(MAP_DIRECTORY, 'generated');
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

const { outputFiles } = buildSync({
  entryPoints: [path.join(MAP_DIRECTORY, 'page/main.ts')],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  minify: true,
  write: false,
  target: ['safari16', 'chrome90'],
  loader: { '.woff2': 'dataurl', '.woff': 'empty', '.png': 'empty' },
});
const [script, styles] = ['.js', '.css'].map(
  (extension) => outputFiles.find((file) => file.path.endsWith(extension))?.text,
);

const html = `<!doctype html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<title>Map</title>
<style>${styles}</style>
</head>
<body><div id="map"></div><script>${script}</script></body>
</html>`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'page.json'), JSON.stringify({ html }));
