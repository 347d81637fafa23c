import {
  checkEntitlement,
  getTier,
  includesTier,
  saveEntitlement,
  scheduleEntitlementCheck,
} from '@/entities/entitlement';
import { getSession } from '@/entities/session';
import type { Tier } from '@/shared/api';
import type { Billing, PaidTier } from '@/shared/device';

import { PURCHASE_NOTICES, type PurchaseNotice } from './purchase-notices';

/** `displayedTier` is the tier that the paywall showed as current when the user chose `tier`. */
export async function purchaseTier(
  billing: Billing,
  tier: PaidTier,
  displayedTier: Tier,
): Promise<PurchaseNotice | null> {
  const { user } = getSession();
  // A user who has just signed in, or who subscribed on another device, must not pay twice.
  await checkEntitlement(billing);
  if (!user || !includesTier(displayedTier, getTier())) return PURCHASE_NOTICES.restored;

  const result = await billing.purchase(tier);
  if (result.status === 'pending' || result.status === 'cancelled') {
    return PURCHASE_NOTICES[result.status];
  }
  if (result.status !== 'purchased' || !includesTier(result.entitlement.tier, tier)) {
    scheduleEntitlementCheck();
    return PURCHASE_NOTICES.unconfirmed;
  }
  saveEntitlement(user.id, result.entitlement);
  return result.entitlement.tier === tier ? null : PURCHASE_NOTICES.deferred;
}

export async function restorePurchases(billing: Billing): Promise<PurchaseNotice> {
  const { user } = getSession();
  const entitlement = await billing.restore();
  if (user) saveEntitlement(user.id, entitlement);
  return entitlement.tier === 'free'
    ? PURCHASE_NOTICES.nothingToRestore
    : PURCHASE_NOTICES.restored;
}
