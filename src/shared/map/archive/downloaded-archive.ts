import { create } from 'zustand';

import { buildApiUrl, type MapArchiveRead } from '@/shared/api';
import type { MapDownloadOptions, MapFiles } from '@/shared/device';

const ARCHIVE_EXTENSION = '.pmtiles';
const PARTIAL_FILE_NAME = 'download.partial';
const ARCHIVE_SIGNATURE = 'PMTiles';

export type DownloadedArchive = { fileName: string; version: string; sizeBytes: number };

/** Mirrors the map directory. */
const useDownloadedArchiveStore = create<{ archive: DownloadedArchive | null }>(() => ({
  archive: null,
}));

export function useDownloadedArchive(): DownloadedArchive | null {
  return useDownloadedArchiveStore((state) => state.archive);
}

/** Makes `archive` the current one, and deletes every other file. */
async function keepOnlyArchive(
  mapFiles: MapFiles,
  archive: DownloadedArchive | null,
): Promise<void> {
  useDownloadedArchiveStore.setState({ archive });
  const otherFiles = (await mapFiles.listFiles()).filter(({ name }) => name !== archive?.fileName);
  await Promise.all(otherFiles.map(({ name }) => mapFiles.deleteFile(name)));
}

/** Finds the newest complete archive, and deletes what an interrupted download left behind. */
export async function loadDownloadedArchive(mapFiles: MapFiles): Promise<void> {
  const [archive = null] = (await mapFiles.listFiles())
    .filter(({ name }) => name.endsWith(ARCHIVE_EXTENSION))
    .map(({ name, sizeBytes }) => ({
      fileName: name,
      version: name.slice(0, -ARCHIVE_EXTENSION.length),
      sizeBytes,
    }))
    .sort((first, second) => second.version.localeCompare(first.version));
  await keepOnlyArchive(mapFiles, archive);
}

async function verifyDownload(mapFiles: MapFiles, expectedSizeBytes: number): Promise<void> {
  const file = (await mapFiles.listFiles()).find(({ name }) => name === PARTIAL_FILE_NAME);
  if (file?.sizeBytes !== expectedSizeBytes) {
    throw new Error(`Downloaded sizeBytes=${file?.sizeBytes}, expected ${expectedSizeBytes}`);
  }
  const bytes = await mapFiles.readFile(PARTIAL_FILE_NAME, 0, ARCHIVE_SIGNATURE.length);
  const signature = String.fromCharCode(...bytes);
  if (signature !== ARCHIVE_SIGNATURE) {
    throw new Error(`Downloaded signature=${signature}, expected ${ARCHIVE_SIGNATURE}`);
  }
}

/** Downloads the server's archive. The current one stays until the new one is verified. */
export async function downloadArchive(
  mapFiles: MapFiles,
  { path, version, sizeBytes }: MapArchiveRead,
  options: MapDownloadOptions,
): Promise<void> {
  const fileName = version + ARCHIVE_EXTENSION;
  try {
    await mapFiles.downloadFile(buildApiUrl(path), PARTIAL_FILE_NAME, options);
    await verifyDownload(mapFiles, sizeBytes);
    await mapFiles.renameFile(PARTIAL_FILE_NAME, fileName);
  } catch (error) {
    await loadDownloadedArchive(mapFiles);
    throw error;
  }
  await keepOnlyArchive(mapFiles, { fileName, version, sizeBytes });
}

export function deleteDownloadedArchive(mapFiles: MapFiles): Promise<void> {
  return keepOnlyArchive(mapFiles, null);
}
