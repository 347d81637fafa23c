import { useStore } from 'zustand';

import { useRecordState } from '@/entities/itinerary';
import { useSession } from '@/entities/session';
import { useIsOffline } from '@/shared/api';

import { syncState } from './sync-state';
import { useConflictCopies } from './use-conflict-copies';

export type SyncStatus =
  | 'writeFailed'
  | 'draft'
  | 'conflict'
  | 'needsSignIn'
  | 'needsSubscription'
  | 'rejected'
  | 'queued'
  | 'syncing'
  /** The server has every local edit, but cannot be asked about edits from other devices. */
  | 'uploaded'
  | 'upToDate';

/** Returns the server's reason for refusing the itinerary's pending change, if it did. */
export function useRejectionMessage(itineraryId: string): string | null {
  const rejection = useStore(syncState, (state) => state.rejections[itineraryId]);
  const sequence = useRecordState((state) => state.records[itineraryId]?.pendingChange?.sequence);
  return rejection && rejection.sequence === sequence ? rejection.message : null;
}

export function useSyncStatus(itineraryId: string): SyncStatus {
  const { user } = useSession();
  const isOffline = useIsOffline();
  const connection = useStore(syncState, (state) => state.connection);
  const hasConflict = useConflictCopies(itineraryId).length > 0;
  const isRejected = useRejectionMessage(itineraryId) !== null;
  const { hasFailedWrite, isDraft, isPending, canSave } = useRecordState((state) => ({
    hasFailedWrite: state.failedWriteIds.includes(itineraryId),
    isDraft: state.records[itineraryId]?.isDraft ?? true,
    isPending: Boolean(state.records[itineraryId]?.pendingChange),
    canSave: state.canSave,
  }));

  if (hasFailedWrite) return 'writeFailed';
  if (isDraft) return 'draft';
  if (hasConflict) return 'conflict';
  if (!user || connection === 'unauthorised') return 'needsSignIn';
  if (!canSave || connection === 'forbidden') return 'needsSubscription';
  if (isRejected) return 'rejected';
  if (isOffline || connection !== 'reachable') return isPending ? 'queued' : 'uploaded';
  return isPending ? 'syncing' : 'upToDate';
}
