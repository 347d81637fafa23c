import { saveEntitlement } from '@/entities/entitlement';
import { startSession } from '@/entities/session';
import type { Entitlement, Tier, UserRead } from '@/shared/api';
import type { Billing, TokenStorage } from '@/shared/device';

export function buildUser(fields: Partial<UserRead> = {}): UserRead {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'traveller@saltbush.test',
    displayName: 'Traveller 4821',
    isModerator: false,
    ...fields,
  };
}

export function buildEntitlement(tier: Tier, fields: Partial<Entitlement> = {}): Entitlement {
  return { tier, trialEndsAt: null, expiresAt: null, ...fields };
}

export function createTokenStorage(token: string | null = null): TokenStorage {
  let storedToken = token;
  let revocationQueue: string[] = [];
  return {
    readToken: async () => storedToken,
    writeToken: async (newToken) => {
      storedToken = newToken;
    },
    deleteToken: async () => {
      storedToken = null;
    },
    readRevocationQueue: async () => revocationQueue,
    writeRevocationQueue: async (tokens) => {
      revocationQueue = tokens;
    },
  };
}

/** Signs a user of `tier` in without a request. `resetPersistedStores()` signs them out. */
export async function signInAs(tier: Tier, fields: Partial<UserRead> = {}) {
  const user = buildUser(fields);
  await startSession(createTokenStorage(), { token: 'session-token', user });
  saveEntitlement(user.id, buildEntitlement(tier));
  return user;
}

/** Returns a `Billing` whose checks report `tier`, and whose purchases succeed. */
export function createBillingMock(tier: Tier): jest.Mocked<Billing> {
  return {
    getOffers: jest.fn(),
    purchase: jest.fn(async (purchasedTier) => ({
      status: 'purchased',
      entitlement: buildEntitlement(purchasedTier),
    })),
    restore: jest.fn(async () => buildEntitlement(tier)),
    currentEntitlement: jest.fn(async () => buildEntitlement(tier)),
  };
}
