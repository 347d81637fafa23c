import { z } from 'zod';

import { createPersistedStore } from '@/shared/storage';

const sessionSchema = z.object({
  /** Null while anonymous. */
  user: z
    .object({
      id: z.string(),
      email: z.string().nullable(),
      displayName: z.string(),
      isModerator: z.boolean(),
    })
    .nullable(),
  /** The account whose local data is shown. It outlives a 401, and is null after a sign-out. */
  ownerId: z.string().nullable(),
  hasSeenOnboarding: z.boolean(),
});

type Session = z.infer<typeof sessionSchema>;

export const useSessionStore = createPersistedStore<Session>({
  name: 'session',
  version: 1,
  schema: sessionSchema,
  initialState: { user: null, ownerId: null, hasSeenOnboarding: false },
  // With the initial state, the app would hide the account's itineraries and revoke its token.
  isRequired: true,
});

export function useSession(): Session {
  return useSessionStore();
}

export const getSession = useSessionStore.getState;
export const subscribeToSession = useSessionStore.subscribe;
