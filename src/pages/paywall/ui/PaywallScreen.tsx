import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getMinimumTier, type PaywallReason } from '@/entities/entitlement';
import type { Offer, PaidTier } from '@/shared/device';
import {
  CoverArt,
  FontScaleLimit,
  IconButton,
  Notice,
  Screen,
  ScreenStatusBar,
  Skeleton,
  Text,
} from '@/shared/ui';

import { describeReason, formatHeadline } from '../model/paywall-text';
import { OfferCard } from './OfferCard';
import { PurchaseBar, type PurchaseBarProps } from './PurchaseBar';
import { TierComparison } from './TierComparison';

const OFFER_ERRORS = {
  offline: {
    title: 'You’re out of range',
    message: 'Prices need a signal.',
    icon: 'cloud-off-outline',
  },
  failed: {
    title: 'Prices didn’t load',
    message: 'The store didn’t answer.',
    icon: 'alert-circle-outline',
  },
} as const;

type PaywallScreenProps = PurchaseBarProps & {
  reason: PaywallReason | undefined;
  offers: Offer[] | 'loading' | keyof typeof OFFER_ERRORS;
  onRetry: () => void;
  onClose: () => void;
};

export function PaywallScreen({
  reason,
  offers,
  onRetry,
  onClose,
  ...barProps
}: PaywallScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const coverHeight = (useSafeAreaFrame().width * 3) / 4;
  const [selectedTier, setSelectedTier] = useState<PaidTier>(getMinimumTier(reason ?? 'premium'));
  const selectedOffer = Array.isArray(offers)
    ? offers.find((offer) => offer.tier === selectedTier)
    : undefined;

  return (
    <Screen isFullBleed>
      <ScreenStatusBar style="dark" />
      <View className="flex-1">
        {/* The cover does not scroll, so no text passes under the status bar or the close button. */}
        <View
          className="grow justify-center overflow-hidden"
          style={{ minHeight: insets.top + 108, maxHeight: coverHeight }}
        >
          <CoverArt
            landscape="high-country"
            category="lookout"
            className="absolute aspect-[4/3] w-full"
          />
        </View>
        <View className="-mt-6 shrink overflow-hidden rounded-t-sheet bg-background">
          <ScrollView
            bounces={false}
            className="grow-0"
            contentContainerClassName="gap-3.5 px-5 pt-5"
          >
            <View className="gap-0.5">
              <Text role="heading" variant="display">
                {formatHeadline(selectedOffer)}
              </Text>
              <Text color="textSecondary">{describeReason(reason)}</Text>
            </View>
            {offers === 'loading' && (
              <View
                accessible
                role="progressbar"
                aria-label="Loading prices"
                className="flex-row gap-2.5"
              >
                <Skeleton className="h-[72px] flex-1 rounded-card" />
                <Skeleton className="h-[72px] flex-1 rounded-card" />
              </View>
            )}
            {(offers === 'offline' || offers === 'failed') && (
              <Notice {...OFFER_ERRORS[offers]} action={{ label: 'Try again', onPress: onRetry }} />
            )}
            {Array.isArray(offers) && (
              <View role="radiogroup" aria-label="Plan" className="flex-row gap-2.5">
                {offers.map((offer) => (
                  <OfferCard
                    key={offer.tier}
                    offer={offer}
                    isSelected={offer === selectedOffer}
                    isCurrent={offer.tier === barProps.currentTier}
                    onPress={() => setSelectedTier(offer.tier)}
                  />
                ))}
              </View>
            )}
            <TierComparison selectedTier={selectedTier} reason={reason} />
          </ScrollView>
        </View>
      </View>
      <FontScaleLimit>
        <PurchaseBar offer={selectedOffer} {...barProps} />
      </FontScaleLimit>
      <View className="absolute right-4" style={{ top: insets.top + 10 }}>
        <IconButton icon="close" label="Close" variant="floating" onPress={onClose} />
      </View>
    </Screen>
  );
}
