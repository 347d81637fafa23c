import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useHasCapability } from '@/entities/entitlement';
import { useSession } from '@/entities/session';
import { startSync } from '@/features/sync-itineraries';

/** Syncs while a user whose tier includes saving is signed in. */
export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const userId = useSession().user?.id;
  const canSave = useHasCapability('saveItineraries');
  useEffect(() => (userId && canSave ? startSync(userId) : undefined), [userId, canSave]);
  return children;
}
