import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ApiError } from '@/shared/api';
import { Button, Notice, Text, useTheme } from '@/shared/ui';

type RequestStatusProps = {
  isPending: boolean;
  error: ApiError | null;
  onCancel: () => void;
  onRetry: () => void;
};

/** Follows a message that has no reply yet. */
export function RequestStatus({
  isPending,
  error,
  onCancel,
  onRetry,
}: RequestStatusProps): ReactNode {
  const { colors } = useTheme();
  if (isPending) {
    return (
      <View className="flex-row items-center gap-2.5 px-4 py-3">
        <ActivityIndicator color={colors.accent} />
        <Text color="textSecondary" className="flex-1">
          Checking places and roads…
        </Text>
        <Button label="Cancel" variant="outline" size="small" onPress={onCancel} />
      </View>
    );
  }
  return (
    <View className="px-4 py-3">
      <Notice
        tone="error"
        message={error?.message ?? 'The guide didn’t get to answer this.'}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}
