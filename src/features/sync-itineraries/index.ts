export { startSync } from './model/start-sync';
export { SyncNotices } from './ui/SyncNotices';
export { SyncStatusLabel } from './ui/SyncStatusLabel';
