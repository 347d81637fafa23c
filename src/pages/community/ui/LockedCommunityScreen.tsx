import type { PropsWithChildren, ReactNode } from 'react';

import { Badge, Button, Header, ListGroup, ListRow, Screen, TitledCover } from '@/shared/ui';

import { TabScrollView } from './TabScrollView';

export function LockedCommunityScreen({
  onUnlock,
  children,
}: PropsWithChildren<{ onUnlock: () => void }>): ReactNode {
  return (
    <Screen>
      <Header title="Community" />
      <TabScrollView>
        <TitledCover
          cover={{ landscape: 'red-centre', category: 'campsite' }}
          title="Pull up a chair at the campfire"
          subtitle="Tips from people who’ve just been"
          badge={<Badge label="Premium" icon="lock-outline" tone="surface" size="large" />}
          className="rounded-[20px]"
        />
        <Button label="Unlock with Premium" onPress={onUnlock} />
        <ListGroup>
          <ListRow
            icon="map-marker-path"
            title="Copy other travellers’ trips"
            subtitle="Then change any stop to suit you"
          />
          <ListRow
            icon="tent"
            title="Find off-grid spots"
            subtitle="Each one checked by a moderator"
          />
          <ListRow
            icon="account-group-outline"
            title="Share your own"
            subtitle="You choose what stays private"
          />
        </ListGroup>
        {children}
      </TabScrollView>
    </Screen>
  );
}
