import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { MapFiles } from '@/shared/device';
import overviewAssetId from '@assets/map/overview.pmtiles';

// The system may empty the cache directory, and an offline user could not download the map again.
const getDirectory = (): Directory => new Directory(Paths.document, 'maps');
const getFile = (name: string): File => new File(getDirectory(), name);

function readRange(file: File, offset: number, length: number): Uint8Array {
  // The default mode is read-write, which fails inside the iOS bundle.
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** A locked screen suspends the app and ends its download. A wake lock failure must not. */
async function runWithWakeLock(tag: string, task: () => Promise<unknown>): Promise<void> {
  await activateKeepAwakeAsync(tag).catch(() => undefined);
  await task().finally(() => deactivateKeepAwake(tag).catch(() => undefined));
}

let overviewFile: File | undefined;
let overviewExtraction: Promise<File> | undefined;

async function extractOverview(): Promise<File> {
  const { localUri } = await Asset.fromModule(overviewAssetId).downloadAsync();
  if (!localUri) throw new Error('The overview asset has no localUri after downloadAsync');
  overviewFile = new File(localUri);
  return overviewFile;
}

/**
 * On Android, `downloadAsync` copies the asset into the cache, which the system may purge. Each call
 * hashes the whole copy and concurrent calls overwrite it, so all reads share one extraction.
 */
async function getOverviewFile(): Promise<File> {
  if (overviewFile?.exists) return overviewFile;
  overviewExtraction ??= extractOverview().finally(() => (overviewExtraction = undefined));
  return overviewExtraction;
}

export const mapFiles: MapFiles = {
  readOverview: async (offset, length) => readRange(await getOverviewFile(), offset, length),
  async listFiles() {
    const directory = getDirectory();
    if (!directory.exists) return [];
    return directory.list().map((file) => ({ name: file.name, sizeBytes: file.size ?? 0 }));
  },
  readFile: async (name, offset, length) => readRange(getFile(name), offset, length),
  async downloadFile(url, name, { signal, onProgress }) {
    getDirectory().create({ idempotent: true });
    await runWithWakeLock(name, () =>
      File.downloadFileAsync(url, getFile(name), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      }),
    );
  },
  renameFile: (name, newName) => getFile(name).move(getFile(newName), { overwrite: true }),
  deleteFile: async (name) => getFile(name).delete(),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
