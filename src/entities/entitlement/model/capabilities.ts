import type { Tier } from '@/shared/api';
import type { PaidTier } from '@/shared/device';

export const FREE_DAY_LIMIT = 2;

/** The lowest tier that has each capability. */
const MINIMUM_TIERS = {
  unlimitedDays: 'basic',
  saveItineraries: 'basic',
  export: 'basic',
  reviews: 'basic',
  seaConditions: 'basic',
  guide: 'premium',
  voiceSearch: 'premium',
  discoveredPlaces: 'premium',
  community: 'premium',
} as const satisfies Record<string, PaidTier>;

export type Capability = keyof typeof MINIMUM_TIERS;

/** Why the paywall opened: a locked capability, or the tier that the server asked for. */
export type PaywallReason = Capability | PaidTier;

export function getMinimumTier(reason: PaywallReason): PaidTier {
  return reason === 'basic' || reason === 'premium' ? reason : MINIMUM_TIERS[reason];
}

export const TIER_LABELS: Record<Tier, string> = {
  free: 'Free',
  basic: 'Basic',
  premium: 'Premium',
};

const TIER_RANKS: Record<Tier, number> = { free: 0, basic: 1, premium: 2 };

export function includesTier(tier: Tier, minimumTier: Tier): boolean {
  return TIER_RANKS[tier] >= TIER_RANKS[minimumTier];
}

export function includesCapability(tier: Tier, capability: Capability): boolean {
  return includesTier(tier, MINIMUM_TIERS[capability]);
}
