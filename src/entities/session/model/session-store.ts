import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { UserRead } from '@/shared/api';

export type Session = {
  /** Null while anonymous. */
  user: UserRead | null;
  /** The account whose local data is shown. It outlives a 401, and is null after a sign-out. */
  ownerId: string | null;
  hasSeenOnboarding: boolean;
};

export const useSessionStore = create<Session>()(
  persist((): Session => ({ user: null, ownerId: null, hasSeenOnboarding: false }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useSession(): Session {
  return useSessionStore();
}

export const getSession = useSessionStore.getState;
export const subscribeToSession = useSessionStore.subscribe;
