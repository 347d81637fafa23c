import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/shared/theme';
import { Button, Icon, Text } from '@/shared/ui';

export function PinDropPrompt({ onCancel }: { onCancel: () => void }): ReactNode {
  return (
    <View
      role="status"
      className="flex-row items-center gap-1.5 rounded-full border border-border bg-surface pl-3.5"
      style={SHADOWS.floating}
    >
      <Icon name="map-marker-plus-outline" color="accent" />
      <Text weight="medium" className="shrink">
        Tap the map to drop a pin
      </Text>
      <Button label="Cancel" variant="text" size="medium" onPress={onCancel} />
    </View>
  );
}
