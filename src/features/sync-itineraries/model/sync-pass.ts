import type { StoreApi } from 'zustand/vanilla';

import { EMPTY_HISTORY, type ItineraryStore } from '@/entities/itinerary';
import { toApiError } from '@/shared/api';

import type { RemoteRecord, SyncApi } from '../api/sync-api';
import type { SyncState } from './sync-state';

const MAX_CONCURRENT_REQUEST_COUNT = 6;

/** The errors that the same request would get again, however often it were retried. */
const REJECTION_CODES = [
  'invalid_request',
  'itinerary_not_found',
  'itinerary_too_large',
  'too_many_itineraries',
];

export type SyncContext = {
  accountId: string;
  store: ItineraryStore;
  api: SyncApi;
  state: StoreApi<SyncState>;
};

/** Runs `task` for each id, and returns the errors. A worker stops at its first error. */
async function runConcurrently(
  ids: string[],
  task: (id: string) => Promise<void>,
): Promise<unknown[]> {
  const queue = [...ids];
  async function runWorker(): Promise<void> {
    for (let id = queue.shift(); id !== undefined; id = queue.shift()) await task(id);
  }
  const workers = Array.from({ length: MAX_CONCURRENT_REQUEST_COUNT }, runWorker);
  const results = await Promise.allSettled(workers);
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
}

function adoptRemoteRecord(context: SyncContext, id: string, remote: RemoteRecord): void {
  const { itinerary, revision, conflictOfId } = remote;
  if (!itinerary) return context.store.removeRecord(id);
  const ownership = { ownerId: context.accountId, isDraft: false, isDeleted: false };
  // The history is cleared, because an undo would silently revert the other device's edit.
  context.store.putRecord(
    { ...ownership, itinerary, revision, conflictOfId, pendingChange: null },
    EMPTY_HISTORY,
  );
}

async function uploadChange(context: SyncContext, id: string): Promise<void> {
  const { store, api } = context;
  const sent = store.getRecord(id);
  if (!sent?.pendingChange) return;
  const { itinerary, conflictOfId, pendingChange, revision: baseRevision } = sent;
  const change = { changeId: pendingChange.id, sequence: pendingChange.sequence, baseRevision };
  const result = sent.isDeleted
    ? await api.deleteRecord(id, { ...change, updatedAt: itinerary.updatedAt })
    : await api.putRecord(id, { ...change, itinerary, conflictOfId });
  const winner = result.isCurrent ? null : await api.getRecord(id);

  // An edit made during the request stays queued under the same change id.
  if (store.getRecord(id) !== sent) return;
  if (winner) adoptRemoteRecord(context, id, winner);
  else if (sent.isDeleted) store.removeRecord(id);
  else store.putRecord({ ...sent, revision: result.revision, pendingChange: null });
}

/** A refused change stays queued and blocks no other. */
async function uploadOrReject(context: SyncContext, id: string): Promise<void> {
  const sequence = context.store.getRecord(id)?.pendingChange?.sequence ?? 0;
  try {
    await uploadChange(context, id);
  } catch (error) {
    const { code, message } = toApiError(error);
    if (!REJECTION_CODES.includes(code)) throw error;
    const rejection = {
      sequence,
      message: code === 'invalid_request' ? 'Saltbush couldn’t accept this trip.' : message,
    };
    context.state.setState(({ rejections }) => ({
      rejections: { ...rejections, [id]: rejection },
    }));
  }
}

async function downloadRecord(context: SyncContext, id: string): Promise<void> {
  const baseRevision = context.store.getRecord(id)?.revision;
  const remote = await context.api.getRecord(id, baseRevision).catch((error: unknown) => {
    if (toApiError(error).code === 'itinerary_not_found') return null;
    throw error;
  });
  if (context.store.getRecord(id)?.pendingChange) return;
  // Only a tombstone deletes. A server that was restored from a backup gets the record again.
  if (remote && !remote.isBaseRevisionLost) adoptRemoteRecord(context, id, remote);
  else context.store.requeueRecord(id);
}

async function listOutdatedIds({ store, api, accountId }: SyncContext): Promise<string[]> {
  const revisions = new Map((await api.listRevisions()).map((item) => [item.id, item.revision]));
  const savedRecords = store.listRecords(accountId).filter((record) => !record.isDraft);
  const ids = new Set([...revisions.keys(), ...savedRecords.map(({ itinerary }) => itinerary.id)]);
  const { unreadableIds } = store.state.getState();
  return [...ids].filter((id) => {
    const local = store.getRecord(id);
    const isOutdated = !local?.pendingChange && local?.revision !== revisions.get(id);
    return isOutdated && !unreadableIds.includes(id);
  });
}

/** Uploads the account's queued changes, then downloads what differs. Throws the first failure. */
export async function runSyncPass(context: SyncContext): Promise<void> {
  const { store, accountId } = context;
  await store.waitForWrites();
  const pendingRecords = store.listRecords(accountId).filter((record) => record.pendingChange);
  const pendingIds = pendingRecords.map(({ itinerary }) => itinerary.id);
  const uploadErrors = await runConcurrently(pendingIds, (id) => uploadOrReject(context, id));
  const outdatedIds = await listOutdatedIds(context);
  const downloadErrors = await runConcurrently(outdatedIds, (id) => downloadRecord(context, id));
  const errors = [...uploadErrors, ...downloadErrors];
  if (errors.length > 0) throw errors[0];
}
