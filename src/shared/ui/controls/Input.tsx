import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '@/shared/theme';

import { useMaxFontScale } from '../theme/FontScaleLimit';
import { useTheme } from '../theme/use-theme';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed TextInput with no border: its container shows focus. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const maxFontScale = useMaxFontScale();
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // iOS takes the cursor's colour from this. Android would paint selections opaquely with it.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      keyboardAppearance={colorScheme}
      style={[
        {
          color: colors.text,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 15,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
