import dayjs from 'dayjs';

import { FREE_DAY_LIMIT, TIER_LABELS, type PaywallReason } from '@/entities/entitlement';
import type { Tier } from '@/shared/api';
import type { Offer } from '@/shared/device';
import { formatCount } from '@/shared/lib';

const REASON_MESSAGES: Record<PaywallReason, string> = {
  unlimitedDays: `Free trips stop at ${FREE_DAY_LIMIT} days. Pick a plan for more.`,
  saveItineraries: 'Pick a plan to save every trip and back it up.',
  export: 'Pick a plan to take your trip as a PDF or photo.',
  reviews: 'Pick a plan to rate and review places.',
  seaConditions: 'Pick a plan to see the swell before you go.',
  guide: 'The AI guide comes with Premium.',
  voiceSearch: 'Voice search comes with Premium.',
  discoveredPlaces: 'AI-discovered places come with Premium.',
  community: 'Community trips and spots come with Premium.',
  basic: 'That needs a plan. Pick one to keep going.',
  premium: 'That comes with Premium.',
};

export function describeReason(reason: PaywallReason | undefined): string {
  return reason
    ? REASON_MESSAGES[reason]
    : `Trips of up to ${FREE_DAY_LIMIT} days are always free.`;
}

export function formatHeadline(offer: Offer | undefined): string {
  return offer?.trialDayCount
    ? `Go further, free for ${formatCount(offer.trialDayCount, 'day')}`
    : 'Go further with Saltbush';
}

export function formatPurchaseLabel(offer: Offer, currentTier: Tier): string {
  if (offer.tier === currentTier) return 'Your current plan';
  if (offer.trialDayCount > 0) return `Start ${offer.trialDayCount}-day free trial`;
  return `${currentTier === 'free' ? 'Subscribe' : 'Switch'} to ${TIER_LABELS[offer.tier]}`;
}

export function formatRenewalTerms(offer: Offer): string {
  const price = `${offer.displayPrice} a ${offer.period}`;
  const trialEndDate = dayjs().add(offer.trialDayCount, 'day').format('ddd D MMM');
  const charge = offer.trialDayCount > 0 ? `Free until ${trialEndDate}, then ${price}` : price;
  return `${charge}.\nRenews automatically. Cancel any time.`;
}
