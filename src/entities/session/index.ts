export {
  completeOnboarding,
  expireSession,
  restoreSession,
  signOut,
  startSession,
  updateSessionUser,
} from './model/session-lifecycle';
export { getSession, subscribeToSession, useSession } from './model/session-store';
export { actionAfterSignIn, resumeAfterSignIn, useSignInGuard } from './model/sign-in-guard';
export { startTokenRevocation } from './model/token-revocation';
