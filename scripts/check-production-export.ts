/** Exports the iOS and Android bundles, prints their sizes, and fails if either holds dev code. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type PlatformFiles = { bundle: string; assets: { path: string }[] };

const OUTPUT_DIRECTORY = 'dist';
const EXCLUDED_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\//;

function readJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function formatTotalSize(fileNames: string[]): string {
  const byteCount = fileNames.reduce(
    (sum, name) => sum + statSync(path.join(OUTPUT_DIRECTORY, name)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'expo',
  [
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    ...bytecodeFlags,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    // The result must not depend on a developer's `.env`, which configures `npm run dev`.
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformFiles> }>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/index.ts')) {
    throw new Error(`The source map of platform=${platform} does not list /index.ts`);
  }
  const excludedSources = sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source));
  if (excludedSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${excludedSources.join(', ')}`);
  }
  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])}, assets ${formatTotalSize(assets.map((asset) => asset.path))}`,
  );
}
