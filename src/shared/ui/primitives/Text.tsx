import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { insertNonBreakingSpaces } from '@/shared/lib';
import { FONT_FAMILIES, TYPOGRAPHY, type ColorName } from '@/shared/theme';

import { useMaxFontScale } from '../theme/FontScaleLimit';
import { useTheme } from '../theme/use-theme';

type TextVariant = keyof typeof TYPOGRAPHY;

// Headings scale less than body text, so that a long word still fits on one line.
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.7,
  section: 1.8,
};

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
};

/** Type and colour come from the props. Use `className` for layout only. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  maxFontSizeMultiplier = MAX_HEADING_FONT_SCALES[variant],
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier ?? Infinity, maxFontScale)}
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
