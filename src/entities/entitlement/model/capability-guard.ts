import { useCallback } from 'react';

import { createDeferredAction, type Action, type Guard } from '@/entities/session/@x/entitlement';
import { navigationRef } from '@/shared/navigation';

import { includesCapability, type Capability, type PaywallReason } from './capabilities';
import { getTier, useTier } from './entitlement-store';

export const actionAfterPurchase = createDeferredAction();

/** Opens the paywall. `action` runs once the user has the tier that `reason` needs. */
export function openPaywall(reason?: PaywallReason, action?: Action): void {
  actionAfterPurchase.set(action);
  navigationRef.navigate('Paywall', { reason });
}

export function hasCapability(capability: Capability): boolean {
  return includesCapability(getTier(), capability);
}

export function useHasCapability(capability: Capability): boolean {
  return includesCapability(useTier(), capability);
}

export function useCapabilityGuard(capability: Capability): Guard {
  return useCallback(
    (action) => (hasCapability(capability) ? action() : openPaywall(capability, action)),
    [capability],
  );
}
