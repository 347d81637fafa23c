export { SyncNotices } from './ui/SyncNotices';
export { SyncStatusLabel } from './ui/SyncStatusLabel';
