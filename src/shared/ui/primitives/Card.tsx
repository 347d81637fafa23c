import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/shared/theme';

import { Touchable } from './Touchable';

/** A bordered surface without padding. It is a button when it has `onPress`. */
export function Card({
  className = '',
  style,
  onPress,
  ...props
}: ViewProps & { onPress?: () => void }): ReactNode {
  const cardProps = {
    className: `rounded-card border border-border bg-surface ${className}`,
    style: [SHADOWS.card, style],
    ...props,
  };
  return onPress ? <Touchable onPress={onPress} {...cardProps} /> : <View {...cardProps} />;
}
