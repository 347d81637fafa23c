export type StorageAdapters = Record<never, never>;
