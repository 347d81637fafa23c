import type { ReactNode } from 'react';

import { toApiError } from '@/shared/api';

import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  error: unknown;
  onRetry: () => void;
  /** Shows an icon instead of artwork, for a sheet or one section of a screen. */
  isCompact?: boolean;
  offlineMessage?: string;
};

/** Shows a failed request: the offline notice, or the error's message. */
export function ErrorState({
  error,
  onRetry,
  isCompact = false,
  offlineMessage = 'Search, the guide and community need a signal. Your saved trips still work out here.',
}: ErrorStateProps): ReactNode {
  const { isOffline, message } = toApiError(error);
  return (
    <EmptyState
      title={isOffline ? 'You’re out of range' : 'That didn’t load'}
      message={isOffline ? offlineMessage : message}
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      cover={
        isCompact
          ? undefined
          : { landscape: 'red-centre', category: isOffline ? 'campsite' : 'other' }
      }
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
