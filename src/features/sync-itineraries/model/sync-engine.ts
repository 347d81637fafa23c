import { toApiError } from '@/shared/api';
import { RetryTimer } from '@/shared/retry';

import type { SyncApi } from '../api/sync-api';
import { runSyncPass, type SyncContext } from './sync-pass';
import type { SyncState } from './sync-state';

const UPLOAD_DEBOUNCE_MS = 1500;
/** Covers a WebSocket that is blocked or has silently dropped. */
const POLL_INTERVAL_MS = 5 * 60_000;

type SyncEngineOptions = SyncContext & {
  /** False as soon as requests would no longer be sent as `accountId`. */
  isSignedIn: () => boolean;
};

function classifyFailure(error: unknown): SyncState['connection'] {
  const { status } = toApiError(error);
  if (status === 401) return 'unauthorised';
  return status === 403 ? 'forbidden' : 'unreachable';
}

/** Sends no request, and returns no reply, once `isActive` is false. */
function guardApi(api: SyncApi, isActive: () => boolean): SyncApi {
  async function sendIfActive<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply> {
    if (!isActive()) throw new Error('The sync engine stopped before the request was sent');
    const reply = await sendRequest();
    if (!isActive()) throw new Error('The sync engine stopped before the reply arrived');
    return reply;
  }
  return {
    listRevisions: () => sendIfActive(() => api.listRevisions()),
    getRecord: (id, baseRevision) => sendIfActive(() => api.getRecord(id, baseRevision)),
    putRecord: (id, change) => sendIfActive(() => api.putRecord(id, change)),
    deleteRecord: (id, change) => sendIfActive(() => api.deleteRecord(id, change)),
  };
}

/** Schedules one account's sync passes, one at a time. A stopped engine is not started again. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly retryTimer = new RetryTimer(() => void this.syncNow());
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private unsubscribeFromStore: (() => void) | undefined;
  private isStopped = false;
  private isRunning = false;
  private isPassRequested = false;

  constructor({ isSignedIn, ...context }: SyncEngineOptions) {
    this.context = {
      ...context,
      api: guardApi(context.api, () => !this.isStopped && isSignedIn()),
    };
  }

  start(): void {
    const { store, state } = this.context;
    state.setState(state.getInitialState());
    this.unsubscribeFromStore = store.state.subscribe(({ records }, previous) => {
      const hasNewChange = Object.entries(records).some(
        ([id, { pendingChange }]) =>
          pendingChange && pendingChange !== previous.records[id]?.pendingChange,
      );
      if (!hasNewChange) return;
      clearTimeout(this.debounceTimer);
      this.debounceTimer = setTimeout(() => void this.syncNow(), UPLOAD_DEBOUNCE_MS);
    });
    this.pollTimer = setInterval(() => void this.syncNow(), POLL_INTERVAL_MS);
    void this.syncNow();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribeFromStore?.();
    this.retryTimer.reset();
    clearTimeout(this.debounceTimer);
    clearInterval(this.pollTimer);
  }

  /** During a pass, requests one more after it. */
  async syncNow(): Promise<void> {
    this.isPassRequested = true;
    if (this.isRunning) return;
    this.isRunning = true;
    while (this.isPassRequested && !this.isStopped) {
      this.isPassRequested = false;
      await this.attemptPass();
    }
    this.isRunning = false;
  }

  private async attemptPass(): Promise<void> {
    const connection = await runSyncPass(this.context).then(
      () => 'reachable' as const,
      classifyFailure,
    );
    if (this.isStopped) return;
    this.context.state.setState({ connection });
    if (connection === 'reachable') this.retryTimer.reset();
    else this.retryTimer.scheduleRetry();
  }
}
