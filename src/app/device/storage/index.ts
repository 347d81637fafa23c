import type { StorageAdapters } from '@/shared/device';

export const storageAdapters: StorageAdapters = {};
