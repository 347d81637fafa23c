import type { ComponentProps } from 'react';

import { openPaywall } from '@/entities/entitlement';
import { itineraryStore, useRecordState } from '@/entities/itinerary';
import { useSession, useSignInGuard } from '@/entities/session';
import { formatCount } from '@/shared/lib';
import type { Notice } from '@/shared/ui';

import { useRejectionMessage } from './sync-status';

type SyncProblem = ComponentProps<typeof Notice>;

function useWriteProblem(itineraryId?: string): SyncProblem | null {
  const hasFailedWrite = useRecordState(({ failedWriteIds }) =>
    failedWriteIds.some((id) => itineraryId === undefined || id === itineraryId),
  );
  if (!hasFailedWrite) return null;
  return {
    tone: 'error',
    icon: 'alert-circle-outline',
    title: 'Changes aren’t saved on this phone',
    message: 'It may be full. Free up some space, and keep Saltbush open until then.',
    action: { label: 'Try again', onPress: () => itineraryStore.retryFailedWrites() },
  };
}

function useReadProblems(): SyncProblem[] {
  const quarantinedCount = useRecordState((state) => state.quarantinedCount);
  const unreadableCount = useRecordState((state) => state.unreadableIds.length);
  const problems: SyncProblem[] = [];
  if (quarantinedCount > 0) {
    problems.push({
      icon: 'file-alert-outline',
      title: `${formatCount(quarantinedCount, 'damaged trip')} set aside`,
      message: 'Your other trips are fine. Anything that was backed up returns when you next sync.',
      action: {
        label: 'OK',
        onPress: () => itineraryStore.state.setState({ quarantinedCount: 0 }),
      },
    });
  }
  if (unreadableCount > 0) {
    problems.push({
      icon: 'file-alert-outline',
      title: `We couldn’t open ${formatCount(unreadableCount, 'trip')}`,
      message: 'Nothing has been deleted. Close Saltbush and open it again.',
    });
  }
  return problems;
}

function useAccountProblem(): SyncProblem | null {
  const { user } = useSession();
  const runWhenSignedIn = useSignInGuard();
  const canSave = useRecordState((state) => state.canSave);
  const hasSavedRecords = useRecordState(({ records, accountId }) =>
    Object.values(records).some(
      (record) => record.ownerId === accountId && !record.isDraft && !record.isDeleted,
    ),
  );
  if (!hasSavedRecords || (user && canSave)) return null;
  if (!user) {
    return {
      icon: 'cloud-off-outline',
      title: 'You’ve been signed out',
      message: 'Your trips and changes are safe on this phone.',
      action: { label: 'Sign in', onPress: () => runWhenSignedIn(() => {}) },
    };
  }
  return {
    icon: 'cloud-lock-outline',
    title: 'Syncing needs a subscription',
    message: 'Your trips stay on this phone, and you can still edit them.',
    action: { label: 'See plans', onPress: () => openPaywall('saveItineraries') },
  };
}

/** Returns the problems of one itinerary, or with no `itineraryId` those of the device and account. */
export function useSyncProblems(itineraryId?: string): SyncProblem[] {
  const writeProblem = useWriteProblem(itineraryId);
  const readProblems = useReadProblems();
  const accountProblem = useAccountProblem();
  const message = useRejectionMessage(itineraryId ?? '');
  const rejectionProblem: SyncProblem | null =
    message === null
      ? null
      : { tone: 'error', icon: 'cloud-alert-outline', title: 'Saved only on this phone', message };
  const problems =
    itineraryId === undefined
      ? [writeProblem, ...readProblems, accountProblem]
      : [writeProblem, rejectionProblem];
  return problems.filter((problem) => problem !== null);
}
