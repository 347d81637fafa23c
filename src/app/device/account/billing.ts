import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

import {
  ApiError,
  getAccount,
  getEntitlement,
  submitPurchase,
  toApiError,
  type Entitlement,
  type Store,
} from '@/shared/api';
import type { Billing, BillingAdapters, Offer, PaidTier } from '@/shared/device';

import type { StoreBillingModule, StoreProduct } from '../../../../modules/store-billing';

dayjs.extend(duration);

export const PRODUCT_IDS: Record<PaidTier, string> = {
  basic: 'au.saltbush.app.basic',
  premium: 'au.saltbush.app.premium',
};

const PERIODS: Record<string, Offer['period']> = {
  P7D: 'week',
  P1W: 'week',
  P1M: 'month',
  P1Y: 'year',
};

function findOffer(products: StoreProduct[], tier: PaidTier): Offer {
  const product = products.find(({ productId }) => productId === PRODUCT_IDS[tier]);
  const period = product && PERIODS[product.billingPeriod];
  if (!period) {
    throw new Error(`The store has no weekly, monthly or yearly productId=${PRODUCT_IDS[tier]}`);
  }
  const trialDayCount = Math.round(dayjs.duration(product.trialPeriod ?? 'P0D').asDays());
  return { tier, displayPrice: product.displayPrice, period, trialDayCount };
}

function isTransientError({ status }: ApiError): boolean {
  return status === null || status === 429 || status >= 500;
}

/** The device only carries proofs from the store to the server, which decides the entitlement. */
function createBilling(store: Store, getModule: () => StoreBillingModule): Billing {
  /** Submits every proof, and resolves to the errors of those that failed. */
  async function submitProofs(): Promise<ApiError[]> {
    const proofs = await getModule().getProofs();
    const results = await Promise.allSettled(
      proofs.map((proof) => submitPurchase({ store, proof })),
    );
    const errors = results
      .filter((result) => result.status === 'rejected')
      .map(({ reason }) => toApiError(reason));
    if (errors.length === 0) await getModule().finishTransactions();
    return errors;
  }

  /** Rejects with `proofError` instead of reporting the free tier that the error may have caused. */
  async function fetchEntitlement(proofError: ApiError | undefined): Promise<Entitlement> {
    const entitlement = await getEntitlement();
    if (proofError && entitlement.tier === 'free') throw proofError;
    return entitlement;
  }

  return {
    async getOffers() {
      const products = await getModule().getProducts(Object.values(PRODUCT_IDS));
      return [findOffer(products, 'basic'), findOffer(products, 'premium')];
    },

    async purchase(tier) {
      const user = await getAccount();
      const result = await getModule().purchaseProduct(PRODUCT_IDS[tier], user.id);
      if (result.status !== 'purchased') return result;
      try {
        const entitlement = await submitPurchase({ store, proof: result.proof });
        await getModule().finishTransactions();
        return { status: 'purchased', entitlement };
      } catch (error) {
        if (error instanceof ApiError && error.status === 409) throw error;
        // The store has charged the user and keeps the proof, which the next check submits again.
        return { status: 'unconfirmed' };
      }
    },

    async restore() {
      await getModule().syncPurchases();
      const errors = await submitProofs();
      return fetchEntitlement(errors[0]);
    },

    async currentEntitlement() {
      // The server knows of a subscription from another device even when this store is unusable.
      const errors = await submitProofs().catch(() => []);
      return fetchEntitlement(errors.find(isTransientError));
    },
  };
}

/** `getModule` is called on first use, so that a replaced adapter never loads the native module. */
export function createBillingAdapters(
  store: Store,
  getModule: () => StoreBillingModule,
): BillingAdapters {
  return {
    billing: createBilling(store, getModule),
    subscribeToPurchaseUpdates(listener) {
      const subscription = getModule().addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
