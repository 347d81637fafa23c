import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as ButtonStyle,
  AppleAuthenticationButtonType as ButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';

import { useTheme } from '@/shared/ui';

/** The system's button, with the height and corner radius of a large `Button`. */
export function AppleSignInButton({ onPress }: { onPress: () => void }): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={ButtonType.CONTINUE}
      buttonStyle={colorScheme === 'dark' ? ButtonStyle.WHITE : ButtonStyle.BLACK}
      cornerRadius={12}
      style={{ height: 52 }}
      onPress={onPress}
    />
  );
}
