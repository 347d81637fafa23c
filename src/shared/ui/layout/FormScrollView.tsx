import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Scrolls a screen's content and keeps the focused field above the keyboard. */
export function FormScrollView({
  className = 'gap-5 p-4',
  children,
}: PropsWithChildren<{ className?: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={72}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View className={className}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
