import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { UserRead } from '@/shared/api';
import { Button, Card, CoverArt, IconButton, Text, useHasLargeText } from '@/shared/ui';

function Avatar(): ReactNode {
  // Large text needs the width for the name.
  if (useHasLargeText()) return null;
  return (
    <CoverArt
      landscape="red-centre"
      category="track"
      crop="thumbnail"
      className="h-14 w-14 rounded-full"
    />
  );
}

export function AccountCard({
  user,
  onEditName,
}: {
  user: UserRead;
  onEditName: () => void;
}): ReactNode {
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <Avatar />
      <View className="flex-1 gap-0.5">
        <Text variant="section" numberOfLines={3}>
          {user.displayName}
        </Text>
        <Text variant="label" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email ?? 'Signed in'}
        </Text>
      </View>
      <IconButton
        icon="pencil-outline"
        label="Edit display name"
        variant="tonal"
        onPress={onEditName}
      />
    </Card>
  );
}

export function SignInCard({
  isSessionExpired,
  onSignIn,
}: {
  isSessionExpired: boolean;
  onSignIn: () => void;
}): ReactNode {
  return (
    <Card className="gap-3.5 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar />
        <View className="flex-1 gap-0.5">
          <Text variant="section">
            {isSessionExpired ? 'Please sign in again' : 'Just looking around'}
          </Text>
          <Text variant="label" color="textSecondary">
            {isSessionExpired
              ? 'Your trips are safe on this phone, but aren’t being backed up.'
              : 'Sign in to save and share your trips.'}
          </Text>
        </View>
      </View>
      <Button label="Sign in" size="medium" onPress={onSignIn} />
    </Card>
  );
}
