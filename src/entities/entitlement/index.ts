export { openStoreSubscriptions, STORE_NAME } from './lib/store-subscriptions';
export {
  FREE_DAY_LIMIT,
  getMinimumTier,
  includesTier,
  TIER_LABELS,
  type Capability,
  type PaywallReason,
} from './model/capabilities';
export {
  actionAfterPurchase,
  hasCapability,
  openPaywall,
  useCapabilityGuard,
  useHasCapability,
} from './model/capability-guard';
export {
  checkEntitlement,
  saveEntitlement,
  scheduleEntitlementCheck,
  startEntitlementChecks,
} from './model/entitlement-checks';
export { getTier, useCachedEntitlement, useTier } from './model/entitlement-store';
