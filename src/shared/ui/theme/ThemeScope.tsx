import { vars } from 'nativewind';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type ColorScheme } from '@/shared/theme';

import { ColorSchemeContext } from './use-theme';

const COLOR_VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) };

type ThemeScopeProps = PropsWithChildren<{ colorScheme: ColorScheme; className?: string }>;

/** Applies `colorScheme` to the token classes and `useTheme` calls inside it. */
export function ThemeScope({ colorScheme, className, children }: ThemeScopeProps): ReactNode {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className={className} style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
