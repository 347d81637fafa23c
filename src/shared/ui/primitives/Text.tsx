import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { insertNonBreakingSpaces } from '@/shared/lib';
import { FONT_FAMILIES, TYPOGRAPHY, type ColorName } from '@/shared/theme';

import { useTheme } from '../theme/use-theme';

type TextProps = NativeTextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
};

/** Type and colour come from the props. Use `className` for layout only. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...props}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? insertNonBreakingSpaces(child) : child,
      )}
    </NativeText>
  );
}
