import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { ItineraryStore } from '@/entities/itinerary';
import type { SyncApi } from '@/features/sync-itineraries/api/sync-api';
import { SyncEngine } from '@/features/sync-itineraries/model/sync-engine';
import { createSyncState } from '@/features/sync-itineraries/model/sync-state';

import { ACCOUNT_ID, createMemoryStorage } from '../itineraries';

/** Decides whether, when and how often a request reaches the server. */
export type Transport = <Reply>(deliverRequest: () => Promise<Reply>) => Promise<Reply>;

export const deliverImmediately: Transport = (deliverRequest) => deliverRequest();

/** Advances fake timers. Unlike `advanceTimersByTimeAsync`, it waits no real time per timer. */
export async function advanceTime(durationMs: number) {
  let hasElapsed = false;
  setTimeout(() => (hasElapsed = true), durationMs);
  await waitForMicrotasks();
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await waitForMicrotasks();
  }
}

/** The app's real store and sync engine, on in-memory storage and a replaceable transport. */
export class TestDevice {
  storage = createMemoryStorage();
  store = new ItineraryStore(this.storage);
  state = createSyncState();
  transport = deliverImmediately;
  engine: SyncEngine | null = null;
  private accountId: string | null = null;

  constructor(private readonly server: SyncApi) {}

  signIn(accountId = ACCOUNT_ID, server = this.server) {
    this.engine?.stop();
    this.accountId = accountId;
    this.store.setAccount(accountId, true);
    this.engine = new SyncEngine({
      accountId,
      store: this.store,
      state: this.state,
      isSignedIn: () => this.accountId === accountId,
      api: {
        listRevisions: () => this.transport(() => server.listRevisions()),
        getRecord: (id, revision) => this.transport(() => server.getRecord(id, revision)),
        putRecord: (id, change) => this.transport(() => server.putRecord(id, change)),
        deleteRecord: (id, change) => this.transport(() => server.deleteRecord(id, change)),
      },
    });
    this.engine.start();
  }

  /** What the app does after a 401 or a lapse: the account stays, and syncing stops. */
  pauseSync() {
    this.engine?.stop();
    this.engine = null;
    this.store.setAccount(this.accountId, false);
  }

  /** Starts a new process on `rows`, which default to everything written so far. */
  async relaunch(rows = this.storage.rows) {
    this.engine?.stop();
    this.storage = createMemoryStorage(new Map(rows));
    this.store = new ItineraryStore(this.storage);
    await this.store.loadRecords();
    this.signIn();
  }

  listRecords() {
    return this.store.listRecords(ACCOUNT_ID);
  }
}
