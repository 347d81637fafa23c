import type { StorageAdapters } from '@/shared/device';

export const browserStorageAdapters: StorageAdapters = {};
