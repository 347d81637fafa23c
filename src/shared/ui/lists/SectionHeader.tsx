import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type SectionHeaderProps = {
  title: string;
  action?: { label: string; onPress: () => void };
  className?: string;
};

export function SectionHeader({ title, action, className = '' }: SectionHeaderProps): ReactNode {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={`${action.label}: ${title}`}
          hitSlop={13}
          onPress={() => action.onPress()}
        >
          <Text variant="label" weight="semibold" color="textSecondary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
