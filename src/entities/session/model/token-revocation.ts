import { focusManager, onlineManager } from '@tanstack/react-query';

import { deleteSessionOfToken, toApiError } from '@/shared/api';
import type { TokenStorage } from '@/shared/device';

/** Rejects, and leaves `token` queued, unless the server no longer accepts it. */
async function revokeQueuedToken(tokenStorage: TokenStorage, token: string): Promise<void> {
  await deleteSessionOfToken(token).catch((error: unknown) => {
    if (toApiError(error).status !== 401) throw error;
  });
  const queuedTokens = await tokenStorage.readRevocationQueue();
  await tokenStorage.writeRevocationQueue(queuedTokens.filter((other) => other !== token));
}

/** Stores `token` until the server has revoked it. Does not wait for the server, and never rejects. */
export async function queueRevocation(tokenStorage: TokenStorage, token: string): Promise<void> {
  await tokenStorage
    .readRevocationQueue()
    .then((queuedTokens) => tokenStorage.writeRevocationQueue([...queuedTokens, token]))
    .catch(() => undefined);
  revokeQueuedToken(tokenStorage, token).catch(() => undefined);
}

/** Retries the queue now, on reconnection and on foregrounding. Returns the stop function. */
export function startTokenRevocation(tokenStorage: TokenStorage): () => void {
  async function revokeQueuedTokens(): Promise<void> {
    for (const token of await tokenStorage.readRevocationQueue()) {
      await revokeQueuedToken(tokenStorage, token);
    }
  }
  const retryQueue = (): void => void revokeQueuedTokens().catch(() => undefined);

  retryQueue();
  const unsubscribers = [onlineManager.subscribe(retryQueue), focusManager.subscribe(retryQueue)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
