import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { STORE_NAME } from '@/entities/entitlement';
import { ActionBar, Button, Header, ListGroup, ListRow, Notice, Screen, Text } from '@/shared/ui';

type DeleteAccountScreenProps = {
  hasSubscription: boolean;
  isDeleting: boolean;
  errorMessage: string | null;
  onManageSubscription: () => void;
  onDelete: () => void;
  onBack: () => void;
};

export function DeleteAccountScreen({
  hasSubscription,
  isDeleting,
  errorMessage,
  onManageSubscription,
  onDelete,
  onBack,
}: DeleteAccountScreenProps): ReactNode {
  return (
    <Screen>
      <Header title="Delete account" onBack={onBack} />
      <ScrollView contentContainerClassName="gap-5 px-4 pb-4 pt-2">
        <Text variant="card" weight="regular" color="textSecondary" className="px-1">
          This can’t be undone. Export any trip you’d like to keep before you go.
        </Text>
        {hasSubscription && (
          <Notice
            icon="credit-card-outline"
            title="You’ll still be charged"
            message={`Cancel your subscription in ${STORE_NAME} first.`}
            action={{ label: 'Manage', onPress: onManageSubscription }}
          />
        )}
        <ListGroup title="What we delete">
          <ListRow
            icon="map-outline"
            title="Your trips"
            subtitle="Saved and shared, with their notes"
          />
          <ListRow
            icon="comment-outline"
            title="Your reviews and comments"
            subtitle="Your stars come out of each rating"
          />
          <ListRow icon="image-outline" title="Your photos" subtitle="Every one you’ve uploaded" />
          <ListRow
            icon="account-outline"
            title="Your details"
            subtitle="Name, email and sign-ins"
          />
          <ListRow
            icon="cellphone"
            title="Your data on this phone"
            subtitle="Trips, notes, guide chats and settings"
          />
        </ListGroup>
      </ScrollView>
      <ActionBar caption={errorMessage !== null && <Notice tone="error" message={errorMessage} />}>
        <Button label="Keep it" variant="outline" onPress={onBack} />
        <Button
          label="Delete my account"
          variant="destructive"
          className="flex-1"
          isLoading={isDeleting}
          onPress={onDelete}
        />
      </ActionBar>
    </Screen>
  );
}
