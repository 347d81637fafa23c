import { useCallback } from 'react';

import { createDeferredAction, type Action, type Guard } from '@/entities/session/@x/entitlement';
import { navigationRef } from '@/shared/navigation';

import { includesCapability, type Capability } from './capabilities';
import { getTier, useTier } from './entitlement-store';

export const actionAfterPurchase = createDeferredAction();

/** Opens the paywall with `capability` as its reason. `action` runs once the user has gained it. */
export function openPaywall(capability?: Capability, action?: Action): void {
  actionAfterPurchase.set(action);
  navigationRef.navigate('Paywall', { capability });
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
