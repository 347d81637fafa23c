import { buildEntitlement, buildUser } from '@test/accounts';
import { API_URL, setUpApiServer } from '@test/api-server';
import { http, HttpResponse } from 'msw';

import { createBillingAdapters, PRODUCT_IDS } from './billing';

const server = setUpApiServer();

function setUpBilling() {
  const submissions = [];
  server.use(
    http.get(`${API_URL}/me`, () => HttpResponse.json(buildUser())),
    http.get(`${API_URL}/me/entitlement`, () =>
      HttpResponse.json(buildEntitlement(submissions.length ? 'basic' : 'free')),
    ),
    http.post(`${API_URL}/me/purchases`, async ({ request }) => {
      submissions.push(await request.json());
      return HttpResponse.json(buildEntitlement('basic'));
    }),
  );
  const store = {
    getProducts: jest.fn().mockResolvedValue([
      { productId: PRODUCT_IDS.premium, displayPrice: '$99.00', billingPeriod: 'P1Y' },
      {
        productId: PRODUCT_IDS.basic,
        displayPrice: '$4.99',
        billingPeriod: 'P1M',
        trialPeriod: 'P3D',
      },
    ]),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'purchased', proof: 'proof' }),
    getProofs: jest.fn().mockResolvedValue(['proof']),
    finishTransactions: jest.fn(),
    syncPurchases: jest.fn(),
    addListener: jest.fn(),
  };
  return { ...createBillingAdapters('googlePlay', () => store), store, submissions };
}

function refuseProofs(status) {
  server.use(
    http.post(`${API_URL}/me/purchases`, () =>
      HttpResponse.json({ code: 'refused', message: 'Refused' }, { status }),
    ),
  );
}

it('lists offers in tier order with the prices and trials of the store', async () => {
  expect(await setUpBilling().billing.getOffers()).toEqual([
    { tier: 'basic', displayPrice: '$4.99', period: 'month', trialDayCount: 3 },
    { tier: 'premium', displayPrice: '$99.00', period: 'year', trialDayCount: 0 },
  ]);
});

it('names a product that the store lacks', async () => {
  const { billing, store } = setUpBilling();
  store.getProducts.mockResolvedValue([]);

  await expect(billing.getOffers()).rejects.toThrow(PRODUCT_IDS.basic);
});

it('passes the user id to the store', async () => {
  const { billing, store } = setUpBilling();

  await billing.purchase('basic');

  expect(store.purchaseProduct).toHaveBeenCalledWith(PRODUCT_IDS.basic, buildUser().id);
});

it('submits the proof of a purchase', async () => {
  const { billing, submissions } = setUpBilling();

  await billing.purchase('basic');

  expect(submissions).toEqual([{ store: 'googlePlay', proof: 'proof' }]);
});

it('returns the tier that the server grants, not the one that was asked for', async () => {
  const result = await setUpBilling().billing.purchase('premium');

  expect(result).toEqual({ status: 'purchased', entitlement: buildEntitlement('basic') });
});

it.each(['pending', 'cancelled'])('reports a %s purchase', async (status) => {
  const { billing, store } = setUpBilling();
  store.purchaseProduct.mockResolvedValue({ status });

  expect(await billing.purchase('basic')).toEqual({ status });
});

it('reports a paid purchase as unconfirmed while the server is down', async () => {
  const { billing } = setUpBilling();
  refuseProofs(503);

  expect(await billing.purchase('basic')).toEqual({ status: 'unconfirmed' });
});

it('leaves a transaction unfinished until the server has it', async () => {
  const { billing, store } = setUpBilling();
  refuseProofs(503);

  await billing.purchase('basic');

  expect(store.finishTransactions).not.toHaveBeenCalled();
});

it('delivers an unconfirmed purchase on the next check', async () => {
  expect((await setUpBilling().billing.currentEntitlement()).tier).toBe('basic');
});

it('fails a check, so that it is retried, while a proof cannot be verified', async () => {
  const { billing } = setUpBilling();
  refuseProofs(503);

  await expect(billing.currentEntitlement()).rejects.toMatchObject({ status: 503 });
});

it('checks with the server when the store is unusable', async () => {
  const { billing, store } = setUpBilling();
  store.getProofs.mockRejectedValue(new Error('BILLING_UNAVAILABLE'));

  expect(await billing.currentEntitlement()).toEqual(buildEntitlement('free'));
});

it('ignores the purchase of another account in a check', async () => {
  const { billing } = setUpBilling();
  refuseProofs(409);

  expect((await billing.currentEntitlement()).tier).toBe('free');
});

it('reports the purchase of another account in a restore', async () => {
  const { billing } = setUpBilling();
  refuseProofs(409);

  await expect(billing.restore()).rejects.toMatchObject({ status: 409 });
});
