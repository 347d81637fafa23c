import type { ComponentProps } from 'react';

import { buildFailureNotice, PURCHASE_NOTICES } from '@/pages/paywall/model/purchase-notices';
import { PaywallScreen } from '@/pages/paywall/ui/PaywallScreen';
import type { Offer } from '@/shared/device';

import { ignoreEvent, type GalleryStates } from '../gallery-state';

const OFFERS: Offer[] = [
  { tier: 'basic', displayPrice: '$4.99', period: 'month', trialDayCount: 3 },
  { tier: 'premium', displayPrice: '$9.99', period: 'month', trialDayCount: 3 },
];
const OFFERS_WITHOUT_TRIAL = OFFERS.map((offer) => ({ ...offer, trialDayCount: 0 }));

const props: ComponentProps<typeof PaywallScreen> = {
  reason: 'unlimitedDays',
  currentTier: 'free',
  offers: OFFERS,
  notice: null,
  isBusy: false,
  onPurchase: ignoreEvent,
  onRestore: ignoreEvent,
  onRetry: ignoreEvent,
  onDocumentPress: ignoreEvent,
  onClose: ignoreEvent,
};

export const states: GalleryStates = {
  trial: () => <PaywallScreen {...props} />,
  upgrade: () => (
    <PaywallScreen {...props} reason="guide" currentTier="basic" offers={OFFERS_WITHOUT_TRIAL} />
  ),
  'current-plan': () => (
    <PaywallScreen
      {...props}
      reason={undefined}
      currentTier="premium"
      offers={OFFERS_WITHOUT_TRIAL}
      notice={PURCHASE_NOTICES.deferred}
    />
  ),
  loading: () => <PaywallScreen {...props} offers="loading" />,
  failed: () => <PaywallScreen {...props} offers="failed" />,
  offline: () => <PaywallScreen {...props} offers="offline" notice={PURCHASE_NOTICES.unverified} />,
  purchasing: () => <PaywallScreen {...props} isBusy />,
  'purchase-pending': () => <PaywallScreen {...props} notice={PURCHASE_NOTICES.pending} />,
  'purchase-unconfirmed': () => <PaywallScreen {...props} notice={PURCHASE_NOTICES.unconfirmed} />,
  'purchase-cancelled': () => <PaywallScreen {...props} notice={PURCHASE_NOTICES.cancelled} />,
  'nothing-to-restore': () => (
    <PaywallScreen {...props} notice={PURCHASE_NOTICES.nothingToRestore} />
  ),
  'purchase-failed': () => <PaywallScreen {...props} notice={buildFailureNotice(new Error())} />,
};
