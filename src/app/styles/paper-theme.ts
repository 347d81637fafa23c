import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLORS, FONT_FAMILIES, type Colors } from '@/shared/theme';

const fonts = configureFonts({
  config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
});

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentContainer,
      onPrimaryContainer: colors.accent,
      secondary: colors.secondary,
      secondaryContainer: colors.secondaryContainer,
      onSecondaryContainer: colors.secondary,
      tertiaryContainer: colors.accentContainer,
      onTertiaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, COLORS.light),
  dark: createPaperTheme(MD3DarkTheme, COLORS.dark),
};
