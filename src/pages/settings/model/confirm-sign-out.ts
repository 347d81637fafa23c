import { formatCount } from '@/shared/lib';
import { confirmAction } from '@/shared/ui';

export function confirmSignOut(unsyncedCount: number, isOffline: boolean): Promise<boolean> {
  const sentences = [
    'Your trips and notes will be hidden on this phone until you sign in again.',
    isOffline && 'Signing in needs a signal.',
    unsyncedCount > 0 &&
      `${formatCount(unsyncedCount, 'trip has', 'trips have')} changes that aren’t backed up yet.`,
  ];
  return confirmAction({
    title: isOffline ? 'Sign out with no signal?' : 'Sign out?',
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
    isDestructive: isOffline || unsyncedCount > 0,
  });
}
