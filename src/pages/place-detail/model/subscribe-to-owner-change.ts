import { subscribeToSession } from '@/entities/session';

/** Calls `listener` when an account signs out or is replaced, but not when its session expires. */
export function subscribeToOwnerChange(listener: (previousOwnerId: string) => void): void {
  subscribeToSession((session, { ownerId }) => {
    if (ownerId !== null && ownerId !== session.ownerId) listener(ownerId);
  });
}
