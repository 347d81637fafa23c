import { navigationRef } from '@/shared/navigation';

import { createDeferredAction, type Action, type Guard } from './deferred-action';
import { getSession } from './session-store';

const SIGN_IN_ROUTE_NAMES = ['Onboarding', 'SignIn', 'EmailSignIn'];

export const actionAfterSignIn = createDeferredAction();

function runWhenSignedIn(action: Action): void {
  if (getSession().user) return action();
  actionAfterSignIn.set(action);
  navigationRef.navigate('SignIn');
}

export function useSignInGuard(): Guard {
  return runWhenSignedIn;
}

/** Closes the sign-in screens and runs the action that they interrupted. */
export function resumeAfterSignIn(): void {
  const action = actionAfterSignIn.take();
  const state = navigationRef.getRootState();
  if (!state) return;
  const routes = state.routes.filter((route) => !SIGN_IN_ROUTE_NAMES.includes(route.name));
  navigationRef.resetRoot({ ...state, routes, index: routes.length - 1 });
  action?.();
}
