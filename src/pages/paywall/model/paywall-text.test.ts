import { formatHeadline, formatPurchaseLabel, formatRenewalTerms } from './paywall-text';

const offer = {
  tier: 'premium',
  displayPrice: '$9.99',
  period: 'month',
  trialDayCount: 3,
} as const;

afterEach(() => jest.useRealTimers());

it('states when the trial ends and what it then costs', () => {
  jest.useFakeTimers({ now: new Date(2027, 4, 8, 12) });

  expect(formatRenewalTerms(offer)).toContain('Free until Tue 11 May, then $9.99 a month.');
});

it('promises nothing free to a user who has had the trial', () => {
  const paidOffer = { ...offer, trialDayCount: 0 };

  const texts = [
    formatHeadline(paidOffer),
    formatPurchaseLabel(paidOffer, 'free'),
    formatRenewalTerms(paidOffer),
  ];

  expect(texts.join()).not.toMatch(/free|trial/i);
});
