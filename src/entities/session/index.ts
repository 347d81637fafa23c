export { subscribeToAccountDeletion } from './model/account-deletion';
export { getSession, subscribeToSession, useSession } from './model/session-store';
export { useSignInGuard } from './model/sign-in-guard';
