import { createStore, type StoreApi } from 'zustand/vanilla';

export type SyncState = {
  /** Why the last attempt failed. Null after a success. */
  failure: 'unreachable' | 'unauthorised' | 'forbidden' | null;
  /** The changes that the server refused, by itinerary id. `message` is fit to display. */
  rejections: Record<string, { sequence: number; message: string }>;
};

export function createSyncState(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({ failure: null, rejections: {} }));
}

export const syncState = createSyncState();
