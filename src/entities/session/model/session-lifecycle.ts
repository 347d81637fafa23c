import { getSessionToken, setSessionToken, type SessionRead, type UserRead } from '@/shared/api';
import type { TokenStorage } from '@/shared/device';

import { getSession, useSessionStore } from './session-store';
import { queueRevocation } from './token-revocation';

/** Loads the stored token. It needs no network, so a relaunch while offline stays signed in. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const token = await tokenStorage.readToken().catch(() => undefined);
  // A keystore error may be transient, and an offline user could not sign in again.
  if (token === undefined) return;
  // A token outlives an uninstall on iOS, and is missing from a restored backup on Android.
  if (token && getSession().user) return setSessionToken(token);
  if (token) await queueRevocation(tokenStorage, token);
  await expireSession(tokenStorage);
}

export async function startSession(
  tokenStorage: TokenStorage,
  { token, user }: SessionRead,
): Promise<void> {
  await tokenStorage.writeToken(token);
  setSessionToken(token);
  useSessionStore.setState({ user, ownerId: user.id, hasSeenOnboarding: true });
}

/** Clears the token but keeps `ownerId`, so that the account's local data stays visible. */
export async function expireSession(tokenStorage: TokenStorage): Promise<void> {
  setSessionToken(null);
  useSessionStore.setState({ user: null });
  // A token that cannot be deleted is harmless: `restoreSession` ignores one without a user.
  await tokenStorage.deleteToken().catch(() => undefined);
}

/** Signs out on this device at once, and revokes the token when the server is reachable. */
export async function signOut(tokenStorage: TokenStorage): Promise<void> {
  const token = getSessionToken();
  setSessionToken(null);
  useSessionStore.setState({ user: null, ownerId: null });
  if (token) await queueRevocation(tokenStorage, token);
  await expireSession(tokenStorage);
}

/** Ignores `user` unless it is the signed-in one, because a reply may arrive after a sign-out. */
export function updateSessionUser(user: UserRead): void {
  if (getSession().user?.id === user.id) useSessionStore.setState({ user });
}

export function completeOnboarding(): void {
  useSessionStore.setState({ hasSeenOnboarding: true });
}
