import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { usePreferences } from '@/shared/preferences';
import { ThemeScope } from '@/shared/ui';

import { PAPER_THEMES } from '../styles/paper-theme';

export function UiProvider({ children }: PropsWithChildren): ReactNode {
  const theme = usePreferences((preferences) => preferences.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  // Applies the preference to system UI too, such as the share sheet.
  useEffect(() => nativeColorScheme.set(theme), [theme]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeScope colorScheme={colorScheme} className="flex-1 overflow-hidden bg-background">
          {/* PaperProvider also provides the safe-area insets. */}
          <PaperProvider theme={PAPER_THEMES[colorScheme]}>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            {children}
          </PaperProvider>
        </ThemeScope>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
