import { navigationRef } from '@/shared/navigation';

import { createDeferredAction, type Action, type Guard } from './deferred-action';
import { getSession } from './session-store';

export const actionAfterSignIn = createDeferredAction();

function runWhenSignedIn(action: Action): void {
  if (getSession().user) return action();
  actionAfterSignIn.set(action);
  navigationRef.navigate('SignIn');
}

export function useSignInGuard(): Guard {
  return runWhenSignedIn;
}
