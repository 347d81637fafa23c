import { focusManager, onlineManager } from '@tanstack/react-query';

import { getSession, subscribeToSession } from '@/entities/session/@x/entitlement';
import type { Entitlement } from '@/shared/api';
import type { Billing, BillingAdapters } from '@/shared/device';

import { isCheckDue } from './cached-entitlement';
import { cacheEntitlement, clockStore, getCachedEntitlement } from './entitlement-store';

const TICK_INTERVAL_MS = 60_000;

let isCheckScheduled = false;
// Sequence numbers stop a slow check from overwriting the result of a later check or purchase.
let lastSequenceNumber = 0;
let cachedSequenceNumber = 0;

export function saveEntitlement(
  userId: string,
  entitlement: Entitlement,
  sequenceNumber = ++lastSequenceNumber,
): void {
  if (sequenceNumber < cachedSequenceNumber) return;
  cachedSequenceNumber = sequenceNumber;
  cacheEntitlement(userId, entitlement);
}

/** Fetches and caches the signed-in user's entitlement. On failure it rejects and keeps the cache. */
export async function checkEntitlement(billing: Billing): Promise<void> {
  const { user } = getSession();
  if (!user) return;
  const sequenceNumber = ++lastSequenceNumber;
  saveEntitlement(user.id, await billing.currentEntitlement(), sequenceNumber);
}

/** Requests a check within a minute, or sooner if the device reconnects or returns to the app. */
export function scheduleEntitlementCheck(): void {
  isCheckScheduled = true;
}

/** Checks now, at sign-in, on a store update and whenever a check is due. Returns the stop function. */
export function startEntitlementChecks({
  billing,
  subscribeToPurchaseUpdates,
}: BillingAdapters): () => void {
  function runCheck(): void {
    isCheckScheduled = false;
    checkEntitlement(billing).catch(scheduleEntitlementCheck);
  }

  function runCheckIfDue(): void {
    clockStore.setState(Date.now());
    if (isCheckScheduled || isCheckDue(getCachedEntitlement(), Date.now())) runCheck();
  }

  runCheck();
  const timer = setInterval(runCheckIfDue, TICK_INTERVAL_MS);
  const unsubscribers = [
    focusManager.subscribe(runCheckIfDue),
    onlineManager.subscribe(runCheckIfDue),
    subscribeToPurchaseUpdates(runCheck),
    subscribeToSession((session, previous) => {
      if (session.user?.id !== previous.user?.id) runCheck();
    }),
  ];
  return () => {
    clearInterval(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
