import { buildEntitlement } from '@test/accounts';

import { describeSubscription } from './subscription-status';

const end = new Date(2027, 4, 11, 12).toISOString();

it.each([
  ['basic', 'basic', end, 'Free trial until 11 May 2027'],
  ['basic', 'basic', null, 'Paid until 11 May 2027'],
  ['free', 'free', end, 'Your trial ended on 11 May 2027'],
  ['free', 'premium', null, 'We haven’t been able to check your Premium plan'],
] as const)(
  'describes tier %s with cached tier %s (%#)',
  (tier, cachedTier, trialEndsAt, expected) => {
    const entitlement = buildEntitlement(cachedTier, { trialEndsAt, expiresAt: end });

    expect(describeSubscription(tier, entitlement)).toContain(expected);
  },
);
