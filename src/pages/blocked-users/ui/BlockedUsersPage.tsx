import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCommunityAction, usePagedList } from '@/entities/community';
import { getListBlockedUsersQueryKey, listBlockedUsers, unblockUser } from '@/shared/api';

import { BlockedUsersScreen } from './BlockedUsersScreen';

export function BlockedUsersPage(): ReactNode {
  const navigation = useNavigation();
  const runAction = useCommunityAction();
  const users = usePagedList(getListBlockedUsersQueryKey(), (cursor, signal) =>
    listBlockedUsers({ cursor }, signal),
  );
  return (
    <BlockedUsersScreen
      users={users}
      onUnblock={({ id, displayName }) =>
        runAction({ request: () => unblockUser(id), successMessage: `${displayName} is unblocked` })
      }
      onBack={navigation.goBack}
    />
  );
}
