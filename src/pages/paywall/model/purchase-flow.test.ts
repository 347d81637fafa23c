import { buildEntitlement, createBillingMock, signInAs } from '@test/accounts';

import { getTier } from '@/entities/entitlement';

import { purchaseTier, restorePurchases } from './purchase-flow';
import { PURCHASE_NOTICES } from './purchase-notices';

beforeEach(() => signInAs('free'));

it('applies a purchased tier at once', async () => {
  await purchaseTier(createBillingMock('free'), 'basic', 'free');

  expect(getTier()).toBe('basic');
});

it('does not charge a user who turns out to be subscribed', async () => {
  const billing = createBillingMock('premium');

  await purchaseTier(billing, 'basic', 'free');

  expect(billing.purchase).not.toHaveBeenCalled();
});

it('explains a downgrade that the store defers to the renewal', async () => {
  const billing = createBillingMock('premium');
  billing.purchase.mockResolvedValue({
    status: 'purchased',
    entitlement: buildEntitlement('premium'),
  });

  expect(await purchaseTier(billing, 'basic', 'premium')).toBe(PURCHASE_NOTICES.deferred);
});

it('treats a purchase that the server does not grant yet as unconfirmed', async () => {
  const billing = createBillingMock('free');
  billing.purchase.mockResolvedValue({
    status: 'purchased',
    entitlement: buildEntitlement('free'),
  });

  expect(await purchaseTier(billing, 'basic', 'free')).toBe(PURCHASE_NOTICES.unconfirmed);
});

it('applies a restored tier', async () => {
  await restorePurchases(createBillingMock('premium'));

  expect(getTier()).toBe('premium');
});

it('says when there is nothing to restore', async () => {
  expect(await restorePurchases(createBillingMock('free'))).toBe(PURCHASE_NOTICES.nothingToRestore);
});
