import type { ComponentProps } from 'react';

import { openPaywall } from '@/entities/entitlement';
import { itineraryStore } from '@/entities/itinerary';
import { formatCount } from '@/shared/lib';
import { navigationRef } from '@/shared/navigation';
import type { Notice } from '@/shared/ui';

export type SyncProblem = ComponentProps<typeof Notice>;

export const WRITE_PROBLEM: SyncProblem = {
  tone: 'error',
  title: 'Changes aren’t saved on this phone',
  message: 'It may be full. Free up some space, and keep Saltbush open until then.',
  action: { label: 'Try again', onPress: () => itineraryStore.retryFailedWrites() },
};

export const SESSION_PROBLEM: SyncProblem = {
  icon: 'cloud-off-outline',
  title: 'You’ve been signed out',
  message: 'Your trips and changes are safe on this phone.',
  action: { label: 'Sign in', onPress: () => navigationRef.navigate('SignIn') },
};

export const SUBSCRIPTION_PROBLEM: SyncProblem = {
  icon: 'cloud-lock-outline',
  title: 'Syncing needs a subscription',
  message: 'Your trips stay on this phone, and you can still edit them.',
  action: { label: 'See plans', onPress: () => openPaywall('saveItineraries') },
};

export function buildQuarantineProblem(rowCount: number): SyncProblem {
  return {
    icon: 'file-alert-outline',
    title: `${formatCount(rowCount, 'damaged trip')} set aside`,
    message: 'Your other trips are fine. Anything that was backed up returns when you next sync.',
    action: { label: 'OK', onPress: () => itineraryStore.state.setState({ quarantinedCount: 0 }) },
  };
}

export function buildReadProblem(rowCount: number): SyncProblem {
  return {
    icon: 'file-alert-outline',
    title: `We couldn’t open ${formatCount(rowCount, 'trip')}`,
    message: 'Nothing has been deleted. Close Saltbush and open it again.',
  };
}

export function buildRejectionProblem(message: string): SyncProblem {
  return { tone: 'error', icon: 'cloud-alert-outline', title: 'Saved only on this phone', message };
}
