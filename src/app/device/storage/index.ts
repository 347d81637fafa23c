import type { StorageAdapters } from '@/shared/device';

import { createTextFileStore } from './text-file-store';

export const storageAdapters: StorageAdapters = { legFiles: createTextFileStore('legs') };
