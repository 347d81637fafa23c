import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Colours the status bar's icons while the screen is focused, for artwork that lies beneath them. */
export function ScreenStatusBar({ style }: { style: 'light' | 'dark' }): ReactNode {
  return useIsFocused() && <StatusBar style={style} />;
}
