import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TIER_LABELS } from '@/entities/entitlement';
import type { Offer } from '@/shared/device';
import { Badge, FontScaleLimit, Icon, Text, Touchable } from '@/shared/ui';

type OfferCardProps = {
  offer: Offer;
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
};

export function OfferCard({ offer, isSelected, isCurrent, onPress }: OfferCardProps): ReactNode {
  return (
    <FontScaleLimit>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        className={`flex-1 justify-between gap-0.5 rounded-card border-2 px-3 py-2.5 ${isSelected ? 'border-accent bg-accentContainer' : 'border-border bg-surface'}`}
      >
        <View className="flex-row items-center">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="card">{TIER_LABELS[offer.tier]}</Text>
            {isCurrent && <Badge label="Yours" tone="success" />}
          </View>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={21}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text variant="title">{offer.displayPrice}</Text>
          <Text variant="label" color="textSecondary">{`a ${offer.period}`}</Text>
        </View>
      </Touchable>
    </FontScaleLimit>
  );
}
