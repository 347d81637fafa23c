import { readFileSync } from 'node:fs';
import path from 'node:path';
import { View } from 'react-native';

import type { MapAdapters, MapFiles } from '@/shared/device';

let overview: Buffer | undefined;

/** Returns the real overview archive, and a map directory that is held in `files`. */
export function createMapFiles(files = new Map<string, Uint8Array>()): MapFiles {
  return {
    async readOverview(offset, length) {
      overview ??= readFileSync(path.join(__dirname, '../assets/map/overview.pmtiles'));
      return overview.subarray(offset, offset + length);
    },
    listFiles: async () => [...files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    readFile: async (name, offset, length) => files.get(name)!.subarray(offset, offset + length),
    async downloadFile(url, name) {
      files.set(name, new Uint8Array(await (await fetch(url)).arrayBuffer()));
    },
    async renameFile(name, newName) {
      files.set(newName, files.get(name)!).delete(name);
    },
    deleteFile: async (name) => void files.delete(name),
    getFreeBytes: async () => Infinity,
  };
}

export const testMapAdapters: MapAdapters = {
  MapWebView: ({ accessibilityLabel }) => <View aria-label={accessibilityLabel} />,
  mapFiles: createMapFiles(),
};
