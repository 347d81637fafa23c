import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The root of a screen. `isFullBleed` lets a map or cover run under the status bar. */
export function Screen({
  isFullBleed = false,
  children,
}: PropsWithChildren<{ isFullBleed?: boolean }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: isFullBleed ? 0 : insets.top }}>
      {children}
    </View>
  );
}
