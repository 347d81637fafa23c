import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tier } from '@/shared/api';
import type { Offer, PaidTier } from '@/shared/device';
import { Button, Notice, Text, Touchable } from '@/shared/ui';

import { formatPurchaseLabel, formatRenewalTerms } from '../model/paywall-text';
import type { PurchaseNotice } from '../model/purchase-notices';

export type PurchaseBarProps = {
  currentTier: Tier;
  notice: PurchaseNotice | null;
  isBusy: boolean;
  onPurchase: (tier: PaidTier) => void;
  onRestore: () => void;
  onDocumentPress: (routeName: 'Terms' | 'Privacy') => void;
};

export function PurchaseBar({
  offer,
  currentTier,
  notice,
  isBusy,
  onPurchase,
  onRestore,
  onDocumentPress,
}: PurchaseBarProps & { offer: Offer | undefined }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-border bg-background px-5"
      style={{ paddingBottom: insets.bottom }}
    >
      {notice && (
        <View aria-live="polite" className="pt-3">
          <Notice {...notice} />
        </View>
      )}
      {offer && (
        <View className="gap-2.5 pt-3">
          <Button
            label={formatPurchaseLabel(offer, currentTier)}
            isLoading={isBusy}
            isDisabled={offer.tier === currentTier}
            onPress={() => onPurchase(offer.tier)}
          />
          <Text variant="caption" color="textSecondary" className="text-center">
            {formatRenewalTerms(offer)}
          </Text>
        </View>
      )}
      <View className="flex-row justify-center">
        <Touchable
          className="min-h-11 justify-center px-3"
          disabled={isBusy}
          onPress={() => onRestore()}
        >
          <Text variant="label" weight="semibold">
            Restore purchases
          </Text>
        </Touchable>
        {(['Terms', 'Privacy'] as const).map((routeName) => (
          <Touchable
            key={routeName}
            role="link"
            className="min-h-11 justify-center px-3"
            onPress={() => onDocumentPress(routeName)}
          >
            <Text variant="label" color="textSecondary">
              {routeName}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
