import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { confirmAction } from '@/shared/ui';

type DiscardGuard = { setIsDirty: (isDirty: boolean) => void; requestClose: () => Promise<void> };

function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard what you typed?',
    message: 'It hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Wraps `onClose` so that it asks first while a form holds unsaved text. */
export function useDiscardGuard(onClose: () => void): DiscardGuard {
  const [isDirty, setIsDirty] = useState(false);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return { setIsDirty, requestClose };
}

/** Asks before the screen is left while `isDirty`. The returned function disables the guard. */
export function useLeaveGuard(isDirty: boolean, confirmLeaving = confirmDiscard): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmLeaving())) navigation.dispatch(data.action);
  });
  return () => {
    isDisabledRef.current = true;
  };
}
