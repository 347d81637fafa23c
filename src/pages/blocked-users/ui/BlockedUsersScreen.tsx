import type { ReactElement, ReactNode } from 'react';

import { AuthorLine, PagedFlatList, type PagedList } from '@/entities/community';
import type { Author } from '@/shared/api';
import { Button, Card, EmptyState, Header, Screen, Text } from '@/shared/ui';

type BlockedUsersScreenProps = {
  users: PagedList<Author>;
  onUnblock: (user: Author) => void;
  onBack: () => void;
};

export function BlockedUsersScreen({
  users,
  onUnblock,
  onBack,
}: BlockedUsersScreenProps): ReactNode {
  function renderUser(user: Author): ReactElement {
    const button = (
      <Button
        label="Unblock"
        aria-label={`Unblock ${user.displayName}`}
        variant="outline"
        size="small"
        onPress={() => onUnblock(user)}
      />
    );
    return (
      <Card className="p-3">
        <AuthorLine author={user} trailing={button} />
      </Card>
    );
  }

  return (
    <Screen>
      <Header title="Blocked travellers" onBack={onBack} />
      <PagedFlatList
        list={users}
        pluralNoun="blocked travellers"
        renderItem={renderUser}
        header={
          Boolean(users.items?.length) && (
            <Text color="textSecondary">
              You don’t see their posts, and they can’t rate or comment on your trips.
            </Text>
          )
        }
        emptyState={
          <EmptyState
            cover={{ landscape: 'coast', category: 'campsite' }}
            title="You haven’t blocked anyone"
            message="To block a traveller, open the menu on one of their posts."
          />
        }
      />
    </Screen>
  );
}
