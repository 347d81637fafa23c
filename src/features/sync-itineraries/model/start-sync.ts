import { focusManager, onlineManager } from '@tanstack/react-query';

import { itineraryStore } from '@/entities/itinerary';
import { getSession } from '@/entities/session';
import { subscribeToTopic } from '@/shared/live';

import { syncApi } from '../api/sync-api';
import { SyncEngine } from './sync-engine';
import { syncState } from './sync-state';

/** Keeps the itineraries of `accountId` in sync with the server. Returns the stop function. */
export function startSync(accountId: string): () => void {
  const engine = new SyncEngine({
    accountId,
    store: itineraryStore,
    api: syncApi,
    state: syncState,
    isSignedIn: () => getSession().user?.id === accountId,
  });
  const requestSync = (): void => void engine.syncNow();
  const unsubscribers = [
    subscribeToTopic('itineraries', requestSync),
    onlineManager.subscribe(requestSync),
    // Also on leaving the foreground, where the debounce timer may never fire.
    focusManager.subscribe(requestSync),
  ];
  engine.start();
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    engine.stop();
  };
}
