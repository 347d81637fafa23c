export { useDiscardGuard, useLeaveGuard } from './discard-guards';
export { SortMenu } from './SortMenu';
export { TextFormSheet } from './TextFormSheet';
