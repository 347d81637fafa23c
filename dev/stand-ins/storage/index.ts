import { createStore, del, get, keys, set } from 'idb-keyval';

import type { StorageAdapters, TextFileStore } from '@/shared/device';

function createIndexedDbFileStore(databaseName: string): TextFileStore {
  const store = createStore(databaseName, 'files');
  return {
    listNames: () => keys<string>(store),
    async readText(name) {
      const text = await get<string>(name, store);
      if (text === undefined) throw new Error(`name=${name} does not exist in ${databaseName}`);
      return text;
    },
    writeText: (name, text) => set(name, text, store),
    deleteFile: (name) => del(name, store),
  };
}

export const browserStorageAdapters: StorageAdapters = {
  legFiles: createIndexedDbFileStore('saltbush-legs'),
};
