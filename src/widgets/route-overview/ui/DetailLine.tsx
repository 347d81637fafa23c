import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/shared/theme';
import { Icon, Text, useHasLargeText, type IconName } from '@/shared/ui';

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
  const hasLargeText = useHasLargeText();
  return (
    <View className={`flex-row gap-1 ${className}`}>
      <View className={hasLargeText ? 'pt-1' : 'pt-px'}>
        <Icon name={icon} size={hasLargeText ? 19 : 14} color={color} />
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
