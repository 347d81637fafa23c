import { resumeAfterSignIn, startSession } from '@/entities/session';
import type { SessionRead } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { showToast } from '@/shared/ui';

/** Returns the last step of every sign-in method. */
export function useSignInCompletion(): (session: SessionRead) => Promise<void> {
  const { tokenStorage } = useDevice();
  return async (session) => {
    await startSession(tokenStorage, session);
    showToast({ message: 'You’re signed in' });
    resumeAfterSignIn();
  };
}
