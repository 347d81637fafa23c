import { useState } from 'react';

import { confirmAction } from '@/shared/ui';

type DiscardGuard = { setIsDirty: (isDirty: boolean) => void; requestClose: () => Promise<void> };

/** Wraps `onClose` so that it asks first while a form holds unsaved text. */
export function useDiscardGuard(onClose: () => void): DiscardGuard {
  const [isDirty, setIsDirty] = useState(false);

  async function requestClose(): Promise<void> {
    const canClose =
      !isDirty ||
      (await confirmAction({
        title: 'Discard what you typed?',
        message: 'It hasn’t been added to your trip.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }
  return { setIsDirty, requestClose };
}
