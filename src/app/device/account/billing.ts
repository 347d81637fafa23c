import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

import { ApiError, getAccount, getEntitlement, submitPurchase, type Store } from '@/shared/api';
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

/** The device only carries proofs from the store to the server, which decides the entitlement. */
function createBilling(store: Store, getModule: () => StoreBillingModule): Billing {
  /** Resolves to the first error, after every proof has been tried. */
  async function submitProofs(): Promise<unknown> {
    const proofs = await getModule().getProofs();
    const results = await Promise.allSettled(
      proofs.map((proof) => submitPurchase({ store, proof })),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) await getModule().finishTransactions();
    return failure?.reason;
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
      const error = await submitProofs();
      const entitlement = await getEntitlement();
      if (error && entitlement.tier === 'free') throw error;
      return entitlement;
    },

    async currentEntitlement() {
      // The server knows of a subscription from another device even when this store is unusable.
      await submitProofs().catch(() => undefined);
      return getEntitlement();
    },
  };
}

/** `getModule` is called on first use, because the native module is missing from Expo Go. */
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
