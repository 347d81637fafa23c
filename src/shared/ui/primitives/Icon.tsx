import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/shared/theme';

import { useTheme } from '../theme/use-theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour outside the scheme, such as a category's. Overrides `color`. */
  tint?: string;
};

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'text', tint }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />
  );
}
