import { Directory, File, Paths } from 'expo-file-system';

import type { TextFileStore } from '@/shared/device';

/** Uses the document directory, because the system may purge the cache directory at any time. */
export function createTextFileStore(directoryName: string): TextFileStore {
  const getDirectory = (): Directory => new Directory(Paths.document, directoryName);
  const getFile = (name: string): File => new File(Paths.document, directoryName, name);

  return {
    async listNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async readText(name) {
      return getFile(name).text();
    },
    async writeText(name, text) {
      getDirectory().create({ idempotent: true });
      getFile(name).write(text);
    },
    async deleteFile(name) {
      getFile(name).delete();
    },
  };
}
