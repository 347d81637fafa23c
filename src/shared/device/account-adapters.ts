import type { ComponentType } from 'react';

import type { AppleSignIn, Entitlement, GoogleSignIn, Tier } from '../api';

export type PaidTier = Exclude<Tier, 'free'>;

export type Offer = {
  tier: PaidTier;
  /** The renewal price, formatted by the store in the user's currency. */
  displayPrice: string;
  period: 'week' | 'month' | 'year';
  /** 0 when the store offers this user no trial. */
  trialDayCount: number;
};

/** `pending` awaits approval in the store. `unconfirmed` is paid for, but has not reached the server. */
type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' | 'unconfirmed' | 'cancelled' };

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
  /** The tokens of ended sessions that the server has yet to revoke. */
  readRevocationQueue: () => Promise<string[]>;
  writeRevocationQueue: (tokens: string[]) => Promise<void>;
};

/** Each request resolves to null when the user cancels. */
export type IdentityProviders = {
  /** Apple's guidelines allow only its own titles and logo artwork. */
  AppleSignInButton: ComponentType<{ onPress: () => void }>;
  /** Null on Android, which has no Sign in with Apple. */
  requestAppleIdentity: ((nonce: string) => Promise<AppleSignIn | null>) | null;
  requestGoogleIdentity: (nonce: string) => Promise<GoogleSignIn | null>;
};

export type BillingAdapters = {
  billing: Billing;
  /** Reports a renewal, a refund or the approval of a pending purchase. Returns the unsubscriber. */
  subscribeToPurchaseUpdates: (listener: () => void) => () => void;
};

export type AccountAdapters = BillingAdapters & {
  tokenStorage: TokenStorage;
  identityProviders: IdentityProviders;
};
