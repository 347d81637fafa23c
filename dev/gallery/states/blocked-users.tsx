import { BlockedUsersScreen } from '@/pages/blocked-users/ui/BlockedUsersScreen';

import { AUTHORS, buildPagedList } from '../fixtures/community';
import { ignoreEvent, OFFLINE_ERROR, SERVER_ERROR, type GalleryStates } from '../gallery-state';

const handlers = { onUnblock: ignoreEvent, onBack: ignoreEvent };

export const states: GalleryStates = {
  loading: () => <BlockedUsersScreen {...handlers} users={buildPagedList(undefined)} />,
  failed: () => (
    <BlockedUsersScreen {...handlers} users={buildPagedList(undefined, SERVER_ERROR)} />
  ),
  offline: () => (
    <BlockedUsersScreen {...handlers} users={buildPagedList(undefined, OFFLINE_ERROR)} />
  ),
  empty: () => <BlockedUsersScreen {...handlers} users={buildPagedList([])} />,
  full: () => <BlockedUsersScreen {...handlers} users={buildPagedList(Object.values(AUTHORS))} />,
};
