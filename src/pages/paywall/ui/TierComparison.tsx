import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  getMinimumTier,
  includesTier,
  TIER_LABELS,
  type Capability,
  type PaywallReason,
} from '@/entities/entitlement';
import type { PaidTier } from '@/shared/device';
import { Icon, Text, type IconName } from '@/shared/ui';

type Benefit = { label: string; icon: IconName; capabilities: [Capability, ...Capability[]] };

const BENEFITS: Benefit[] = [
  {
    label: 'Unlimited days, saved trips',
    icon: 'calendar-range-outline',
    capabilities: ['unlimitedDays', 'saveItineraries'],
  },
  { label: 'PDF and photo export', icon: 'file-document-outline', capabilities: ['export'] },
  { label: 'Ratings and reviews', icon: 'star-outline', capabilities: ['reviews'] },
  { label: 'Live sea conditions', icon: 'waves', capabilities: ['seaConditions'] },
  {
    label: 'AI guide and voice search',
    icon: 'creation-outline',
    capabilities: ['guide', 'voiceSearch'],
  },
  {
    label: 'AI-discovered places',
    icon: 'map-marker-star-outline',
    capabilities: ['discoveredPlaces'],
  },
  {
    label: 'Community trips and spots',
    icon: 'account-group-outline',
    capabilities: ['community'],
  },
];

const COLUMNS: { tier: PaidTier; className: string }[] = [
  { tier: 'basic', className: 'w-10 items-center' },
  { tier: 'premium', className: 'w-16 items-center' },
];

type TierComparisonProps = { selectedTier: PaidTier; reason: PaywallReason | undefined };

function BenefitRow({
  benefit,
  selectedTier,
  reason,
}: TierComparisonProps & { benefit: Benefit }): ReactNode {
  const minimumTier = getMinimumTier(benefit.capabilities[0]);
  const isReason = benefit.capabilities.some((capability) => capability === reason);
  return (
    <View
      accessible
      aria-label={`${benefit.label}: ${minimumTier === 'basic' ? 'Basic and Premium' : 'Premium only'}`}
      className="min-h-[39px] flex-row items-center border-t border-border py-1"
    >
      <Icon name={benefit.icon} color="secondary" />
      <Text weight={isReason ? 'semibold' : 'regular'} className="flex-1 pl-2">
        {benefit.label}
      </Text>
      {COLUMNS.map(({ tier, className }) => (
        <View key={tier} className={className}>
          {includesTier(tier, minimumTier) ? (
            <Icon name="check" color={tier === selectedTier ? 'accent' : 'text'} />
          ) : (
            <Icon name="minus" size={15} color="textSecondary" />
          )}
        </View>
      ))}
    </View>
  );
}

export function TierComparison(props: TierComparisonProps): ReactNode {
  return (
    <View>
      <View aria-hidden className="flex-row items-end pb-2">
        <Text variant="caption" weight="semibold" color="textSecondary" className="flex-1">
          What you get
        </Text>
        {COLUMNS.map(({ tier, className }) => (
          <View key={tier} className={className}>
            <Text
              variant="caption"
              weight="semibold"
              color={tier === props.selectedTier ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={1.1}
            >
              {TIER_LABELS[tier]}
            </Text>
          </View>
        ))}
      </View>
      {BENEFITS.map((benefit) => (
        <BenefitRow key={benefit.label} benefit={benefit} {...props} />
      ))}
    </View>
  );
}
