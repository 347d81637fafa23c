import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import {
  actionAfterPurchase,
  getMinimumTier,
  includesTier,
  TIER_LABELS,
  useCachedEntitlement,
  useTier,
  type PaywallReason,
} from '@/entities/entitlement';
import { useSignInGuard } from '@/entities/session';
import { useIsOffline } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { showToast } from '@/shared/ui';

import { purchaseTier, restorePurchases } from '../model/purchase-flow';
import {
  buildFailureNotice,
  PURCHASE_NOTICES,
  type PurchaseNotice,
} from '../model/purchase-notices';
import { PaywallScreen } from './PaywallScreen';

/** Closes the paywall and resumes the interrupted action once the user has the tier for `reason`. */
function useResumeWhenUnlocked(reason: PaywallReason | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const tier = useTier();
  const [initialTier] = useState(tier);
  const isUnlocked = reason
    ? includesTier(tier, getMinimumTier(reason))
    : tier !== initialTier && tier !== 'free';

  useEffect(
    () => navigation.addListener('beforeRemove', () => actionAfterPurchase.set(undefined)),
    [navigation],
  );

  useEffect(() => {
    if (!isUnlocked || !isFocused) return;
    const action = actionAfterPurchase.take();
    showToast({ message: `You’re on Saltbush ${TIER_LABELS[tier]}` });
    navigation.goBack();
    action?.();
  }, [isUnlocked, isFocused, navigation, tier]);
}

export function PaywallPage({
  route,
}: StaticScreenProps<{ reason?: PaywallReason } | undefined>): ReactNode {
  const reason = route.params?.reason;
  const navigation = useNavigation();
  const { billing } = useDevice();
  const guardSignIn = useSignInGuard();
  const isOffline = useIsOffline();
  const tier = useTier();
  const cachedTier = useCachedEntitlement()?.tier ?? 'free';
  useResumeWhenUnlocked(reason);

  // Trial eligibility changes with each purchase, so offers are not cached between visits.
  const offers = useQuery({ queryKey: ['offers'], queryFn: billing.getOffers, gcTime: 0 });
  const storeRequest = useMutation({
    mutationFn: (sendRequest: () => Promise<PurchaseNotice | null>) => sendRequest(),
  });
  const requestNotice = storeRequest.error
    ? buildFailureNotice(storeRequest.error)
    : storeRequest.data;

  return (
    <PaywallScreen
      reason={reason}
      currentTier={tier}
      offers={offers.data ?? (offers.isFetching ? 'loading' : isOffline ? 'offline' : 'failed')}
      notice={requestNotice ?? (cachedTier === tier ? null : PURCHASE_NOTICES.unverified)}
      isBusy={storeRequest.isPending}
      onPurchase={(selectedTier) =>
        guardSignIn(() => storeRequest.mutate(() => purchaseTier(billing, selectedTier, tier)))
      }
      onRestore={() => guardSignIn(() => storeRequest.mutate(() => restorePurchases(billing)))}
      onRetry={offers.refetch}
      onDocumentPress={(routeName) => navigation.navigate(routeName)}
      onClose={navigation.goBack}
    />
  );
}
