import axios from 'axios';
import { Asset } from 'expo-asset';

import type { MapFiles } from '@/shared/device';
import overviewAssetId from '@assets/map/overview.pmtiles';

// Fetched at start-up, so that it is there with no network, as it is in a phone's app bundle.
const overview = fetch(Asset.fromModule(overviewAssetId).uri).then((response) => response.blob());

const openCache = (): Promise<Cache> => caches.open('saltbush-maps');

async function readBlob(name: string): Promise<Blob> {
  const response = await (await openCache()).match(`/${name}`);
  if (!response) throw new Error(`No map file has name=${name}`);
  return response.blob();
}

async function writeBlob(name: string, blob: Blob): Promise<void> {
  await (await openCache()).put(`/${name}`, new Response(blob));
}

async function deleteFile(name: string): Promise<void> {
  await (await openCache()).delete(`/${name}`);
}

async function readRange(blob: Blob, offset: number, length: number): Promise<Uint8Array> {
  return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
}

/** Keeps downloaded archives in the browser's Cache Storage. */
export const browserMapFiles: MapFiles = {
  readOverview: async (offset, length) => readRange(await overview, offset, length),
  async listFiles() {
    const requests = await (await openCache()).keys();
    const names = requests.map((request) => new URL(request.url).pathname.slice(1));
    return Promise.all(
      names.map(async (name) => ({ name, sizeBytes: (await readBlob(name)).size })),
    );
  },
  readFile: async (name, offset, length) => readRange(await readBlob(name), offset, length),
  async downloadFile(url, name, { signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    await writeBlob(name, data);
  },
  async renameFile(name, newName) {
    await writeBlob(newName, await readBlob(name));
    await deleteFile(name);
  },
  deleteFile,
  async getFreeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
