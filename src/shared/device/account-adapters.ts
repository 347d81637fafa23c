export type AccountAdapters = Record<never, never>;
