import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/shared/theme';
import { Icon, Text, type IconName } from '@/shared/ui';

type DetailLineProps = {
  icon: IconName;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
  className?: string;
};

/** A small icon and caption. Any colour but the default also emphasises the text. */
export function DetailLine({
  icon,
  text,
  color = 'textSecondary',
  numberOfLines,
  className = '',
}: DetailLineProps): ReactNode {
  return (
    <View className={`flex-row gap-1 ${className}`}>
      <View className="pt-px">
        <Icon name={icon} size={14} color={color} />
      </View>
      <Text
        variant="caption"
        weight={color === 'textSecondary' ? 'regular' : 'semibold'}
        color={color}
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}
