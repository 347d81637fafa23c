import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

import { PRODUCT_IDS } from '@/app/device/account/billing';
import { createPersistedStore } from '@/shared/storage';

import type { StoreBillingModule } from '../../../modules/store-billing';
import { postDevRequest } from './dev-api';

const PRICES = { [PRODUCT_IDS.basic]: '$4.99', [PRODUCT_IDS.premium]: '$9.99' };

const orderSchema = z.object({ productId: z.string(), buyerId: z.string() });
const fakeStoreSchema = z.object({
  outcome: z.enum(['purchased', 'pending', 'cancelled', 'failed']),
  hasUsedTrial: z.boolean(),
  proof: z.string().nullable(),
  pendingOrder: orderSchema.nullable(),
});

export const useFakeStore = createPersistedStore<z.infer<typeof fakeStoreSchema>>({
  name: 'dev-store',
  version: 1,
  schema: fakeStoreSchema,
  initialState: { outcome: 'purchased', hasUsedTrial: false, proof: null, pendingOrder: null },
});

export async function completeOrder(order: z.infer<typeof orderSchema>): Promise<string> {
  const { hasUsedTrial, proof: replacedProof } = useFakeStore.getState();
  const { proof } = await postDevRequest<{ proof: string }>('/store/purchases', {
    ...order,
    isTrial: !hasUsedTrial,
    replacedProof,
  });
  useFakeStore.setState({ proof, hasUsedTrial: true, pendingOrder: null });
  return proof;
}

export function resetFakeStore({ hasUsedTrial }: { hasUsedTrial: boolean }): void {
  useFakeStore.setState({ hasUsedTrial, proof: null, pendingOrder: null });
}

/** Replaces the native module only. Its proofs take the real path through `Billing` and the server. */
export const fakeStoreModule: StoreBillingModule = {
  async getProducts() {
    if (!onlineManager.isOnline()) throw new Error('The fake store is offline');
    const trialPeriod = useFakeStore.getState().hasUsedTrial ? null : 'P3D';
    return Object.entries(PRICES).map(([productId, displayPrice]) => ({
      productId,
      displayPrice,
      billingPeriod: 'P1M',
      trialPeriod,
    }));
  },
  async purchaseProduct(productId, buyerId) {
    const { outcome } = useFakeStore.getState();
    const order = { productId, buyerId };
    if (outcome === 'failed') throw new Error('The fake store has outcome=failed');
    if (outcome === 'purchased') return { status: outcome, proof: await completeOrder(order) };
    if (outcome === 'pending') useFakeStore.setState({ pendingOrder: order });
    return { status: outcome };
  },
  async getProofs() {
    const { proof } = useFakeStore.getState();
    return proof ? [proof] : [];
  },
  async finishTransactions() {},
  async syncPurchases() {},
  addListener: (_eventName, listener) => ({
    remove: useFakeStore.subscribe((state, previous) => {
      if (previous.pendingOrder && !state.pendingOrder) listener();
    }),
  }),
};
