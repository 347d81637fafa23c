export type ExportAdapters = Record<never, never>;
