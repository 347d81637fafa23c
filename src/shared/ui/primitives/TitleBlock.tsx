import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from './Text';

type TitleBlockProps = Pick<TextProps, 'variant' | 'weight' | 'color' | 'role' | 'numberOfLines'> &
  PropsWithChildren<{ title: string; subtitle?: string }>;

/** The flexible column of a row: a title, its subtitle, then `children`. Text props style the title. */
export function TitleBlock({
  title,
  subtitle,
  children,
  ...titleProps
}: TitleBlockProps): ReactNode {
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="card" {...titleProps}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="label" color="textSecondary">
          {subtitle}
        </Text>
      )}
      {children}
    </View>
  );
}
