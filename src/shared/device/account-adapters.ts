import type { Entitlement, Tier } from '../api';

export type PaidTier = Exclude<Tier, 'free'>;

export type Offer = {
  tier: PaidTier;
  /** The renewal price, formatted by the store in the user's currency. */
  displayPrice: string;
  period: 'week' | 'month' | 'year';
  /** 0 when the store offers this user no trial. */
  trialDayCount: number;
};

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' };

export type Billing = {
  getOffers: () => Promise<Offer[]>;
  purchase: (tier: PaidTier) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  currentEntitlement: () => Promise<Entitlement>;
};

export type TokenStorage = {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type AccountAdapters = { tokenStorage: TokenStorage };
