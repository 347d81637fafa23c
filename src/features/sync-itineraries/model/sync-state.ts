import { createStore, type StoreApi } from 'zustand/vanilla';

export type SyncState = {
  /** The outcome of the last sync pass. */
  connection: 'unchecked' | 'reachable' | 'unreachable' | 'unauthorised' | 'forbidden';
  /** The changes that the server refused, by itinerary id. `message` is fit to display. */
  rejections: Record<string, { sequence: number; message: string }>;
};

export function createSyncState(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({ connection: 'unchecked', rejections: {} }));
}

export const syncState = createSyncState();
