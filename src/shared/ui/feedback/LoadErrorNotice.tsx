import type { ReactNode } from 'react';

import { toApiError } from '@/shared/api';

import { Notice } from './Notice';

type LoadErrorNoticeProps = { error: Error; pluralNoun: string; onRetry: () => void };

/** Shows the failed request of one list on a screen that otherwise works. */
export function LoadErrorNotice({ error, pluralNoun, onRetry }: LoadErrorNoticeProps): ReactNode {
  const { isOffline, message } = toApiError(error);
  return (
    <Notice
      tone="neutral"
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={isOffline ? `Loading ${pluralNoun} needs a signal.` : message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
