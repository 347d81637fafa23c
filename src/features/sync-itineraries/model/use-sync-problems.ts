import { useRecordState } from '@/entities/itinerary';
import { useSession } from '@/entities/session';

import {
  buildQuarantineProblem,
  buildReadProblem,
  buildRejectionProblem,
  SESSION_PROBLEM,
  SUBSCRIPTION_PROBLEM,
  WRITE_PROBLEM,
  type SyncProblem,
} from './sync-problems';
import { useRejectionMessage } from './sync-status';

function useAccountProblem(): SyncProblem | null {
  const { user } = useSession();
  const canSave = useRecordState((state) => state.canSave);
  const hasSavedRecords = useRecordState(({ records, accountId }) =>
    Object.values(records).some(
      (record) => record.ownerId === accountId && !record.isDraft && !record.isDeleted,
    ),
  );
  if (!hasSavedRecords) return null;
  if (!user) return SESSION_PROBLEM;
  return canSave ? null : SUBSCRIPTION_PROBLEM;
}

/** Returns the problems of one itinerary, or with no `itineraryId` those of the device and account. */
export function useSyncProblems(itineraryId?: string): SyncProblem[] {
  const hasFailedWrite = useRecordState(({ failedWriteIds }) =>
    failedWriteIds.some((id) => itineraryId === undefined || id === itineraryId),
  );
  const quarantinedCount = useRecordState((state) => state.quarantinedCount);
  const unreadableCount = useRecordState((state) => state.unreadableIds.length);
  const accountProblem = useAccountProblem();
  const rejectionMessage = useRejectionMessage(itineraryId ?? '');

  const problems = hasFailedWrite ? [WRITE_PROBLEM] : [];
  if (rejectionMessage !== null) problems.push(buildRejectionProblem(rejectionMessage));
  if (itineraryId !== undefined) return problems;
  if (quarantinedCount > 0) problems.push(buildQuarantineProblem(quarantinedCount));
  if (unreadableCount > 0) problems.push(buildReadProblem(unreadableCount));
  if (accountProblem) problems.push(accountProblem);
  return problems;
}
