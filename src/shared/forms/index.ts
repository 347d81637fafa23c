export { useDiscardGuard, useLeaveGuard } from './discard-guards';
export { TextFormSheet } from './TextFormSheet';
