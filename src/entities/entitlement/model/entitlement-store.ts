import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getSession, useSession } from '@/entities/session/@x/entitlement';
import type { Tier } from '@/shared/api';

import { resolveTier, type CachedEntitlement } from './cached-entitlement';

const useEntitlementStore = create(
  persist((): { cached: CachedEntitlement | null } => ({ cached: null }), {
    name: 'entitlement',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function getTier(): Tier {
  const { cached } = useEntitlementStore.getState();
  return resolveTier(cached?.userId === getSession().user?.id ? cached : null, Date.now());
}

export function useTier(): Tier {
  useSession();
  return useEntitlementStore(getTier);
}
