import { z } from 'zod';

import { Tier } from '@/shared/api';

const HOUR_MS = 3_600_000;
const CHECK_INTERVAL_MS = 6 * HOUR_MS;
const CACHE_LIFETIME_MS = 72 * HOUR_MS;

export const cachedEntitlementSchema = z.object({
  userId: z.string(),
  tier: z.enum(Tier),
  trialEndsAt: z.string().nullable(),
  expiresAt: z.string().nullable(),
  checkedAt: z.string(),
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

// The absolute value stops a clock that was set back from extending the cache.
function getAgeMs(entitlement: CachedEntitlement, nowMs: number): number {
  return Math.abs(nowMs - Date.parse(entitlement.checkedAt));
}

/** Ignores `expiresAt`, because a subscription renews while the device is offline. */
export function resolveTier(entitlement: CachedEntitlement | null, nowMs: number): Tier {
  return entitlement && getAgeMs(entitlement, nowMs) <= CACHE_LIFETIME_MS
    ? entitlement.tier
    : 'free';
}

export function isCheckDue(entitlement: CachedEntitlement | null, nowMs: number): boolean {
  if (!entitlement) return true;
  const expiresAtMs = entitlement.expiresAt ? Date.parse(entitlement.expiresAt) : Infinity;
  const hasExpiredSinceCheck =
    Date.parse(entitlement.checkedAt) < expiresAtMs && expiresAtMs <= nowMs;
  return hasExpiredSinceCheck || getAgeMs(entitlement, nowMs) >= CHECK_INTERVAL_MS;
}
