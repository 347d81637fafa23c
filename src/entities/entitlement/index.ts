export { FREE_DAY_LIMIT, type Capability } from './model/capabilities';
export {
  hasCapability,
  openPaywall,
  useCapabilityGuard,
  useHasCapability,
} from './model/capability-guard';
export { useTier } from './model/entitlement-store';
