import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { createStore } from 'zustand';

import { getSession, subscribeToSession } from '@/entities/session/@x/entitlement';
import type { Entitlement, Tier } from '@/shared/api';
import { createPersistedStore } from '@/shared/storage';

import { cachedEntitlementSchema, resolveTier, type CachedEntitlement } from './cached-entitlement';

const entitlementStore = createPersistedStore<{ cached: CachedEntitlement | null }>({
  name: 'entitlement',
  version: 1,
  schema: z.object({ cached: cachedEntitlementSchema.nullable() }),
  initialState: { cached: null },
});

/** Setting this re-evaluates `useTier`, whose result also changes with the passing of time. */
export const clockStore = createStore(() => Date.now());

export function cacheEntitlement(userId: string, entitlement: Entitlement): void {
  if (userId !== getSession().user?.id) return;
  entitlementStore.setState({
    cached: { ...entitlement, userId, checkedAt: new Date().toISOString() },
  });
}

/** Returns the signed-in user's last known entitlement, however old it is. */
export function getCachedEntitlement(): CachedEntitlement | null {
  const { cached } = entitlementStore.getState();
  return cached?.userId === getSession().user?.id ? cached : null;
}

export function getTier(): Tier {
  return resolveTier(getCachedEntitlement(), Date.now());
}

function subscribeToEntitlement(listener: () => void): () => void {
  const unsubscribers = [
    entitlementStore.subscribe(listener),
    clockStore.subscribe(listener),
    subscribeToSession(listener),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function useCachedEntitlement(): CachedEntitlement | null {
  return useSyncExternalStore(subscribeToEntitlement, getCachedEntitlement);
}

export function useTier(): Tier {
  return useSyncExternalStore(subscribeToEntitlement, getTier);
}
