import { checkEntitlement, openPaywall } from '@/entities/entitlement';
import { expireSession, getSession } from '@/entities/session';
import type { ApiError } from '@/shared/api';
import type { AccountAdapters, PaidTier } from '@/shared/device';
import { navigationRef } from '@/shared/navigation';

import { runWhenNavigationReady } from './run-when-navigation-ready';

const REQUIRED_TIERS: Record<string, PaidTier> = {
  basic_required: 'basic',
  premium_required: 'premium',
};

/** Opens sign-in after a 401, and the paywall after a 403 for the tier. */
export async function handleRefusedRequest(
  { tokenStorage, billing }: Pick<AccountAdapters, 'tokenStorage' | 'billing'>,
  error: ApiError,
  request: { method?: string; url?: string },
): Promise<void> {
  // Sync runs in the background, and reports a refusal in each itinerary's status instead.
  const isSyncRequest = request.url?.startsWith('/itineraries');
  // A query refetches without user input, and its screen shows a locked state for the new tier.
  const isUserAction = !isSyncRequest && request.method !== 'GET';
  const requiredTier = REQUIRED_TIERS[error.code];

  if (error.status === 401) {
    const wasSignedIn = getSession().user !== null;
    const shouldOpenSignIn = wasSignedIn ? !isSyncRequest : isUserAction;
    if (wasSignedIn) await expireSession(tokenStorage);
    if (shouldOpenSignIn) runWhenNavigationReady(() => navigationRef.navigate('SignIn'));
  } else if (requiredTier) {
    await checkEntitlement(billing).catch(() => undefined);
    if (isUserAction) openPaywall(requiredTier);
  }
}
