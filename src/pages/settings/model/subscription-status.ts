import dayjs from 'dayjs';

import { FREE_DAY_LIMIT, TIER_LABELS } from '@/entities/entitlement';
import type { Entitlement, Tier } from '@/shared/api';

/** `tier` is the one in effect, which is free when `entitlement` is too old to honour. */
export function describeSubscription(tier: Tier, entitlement: Entitlement | null): string {
  if (!entitlement?.expiresAt) return `One trip of up to ${FREE_DAY_LIMIT} days`;
  if (entitlement.tier !== tier) {
    return `We haven’t been able to check your ${TIER_LABELS[entitlement.tier]} plan for 3 days. We’ll try again when you have a signal.`;
  }
  const endDate = dayjs(entitlement.expiresAt).format('D MMM YYYY');
  const isTrial = entitlement.trialEndsAt !== null;
  if (tier === 'free')
    return `Your ${isTrial ? 'trial' : 'plan'} ended on ${endDate}. Your trips are still here.`;
  return `${isTrial ? 'Free trial' : 'Paid'} until ${endDate}`;
}
