import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { useDialogStore } from './dialog';

const useShownSheetCount = create(() => 0);

export function useShownSheetRegistration(isShown: boolean): void {
  useEffect(() => {
    if (!isShown) return;
    useShownSheetCount.setState((count) => count + 1);
    return () => useShownSheetCount.setState((count) => count - 1);
  }, [isShown]);
}

/**
 * Hides `children` from screen readers while a sheet or dialog covers them. `aria-modal` cannot:
 * Android ignores it, and iOS applies it only to sibling views, of which a portal has none.
 */
export function ModalBackground({ children }: PropsWithChildren): ReactNode {
  const hasSheet = useShownSheetCount((count) => count > 0);
  const hasDialog = useDialogStore(({ dialogs }) => dialogs.length > 0);
  const isCovered = hasSheet || hasDialog;
  return (
    <View
      // Changing the accessibility props of a flattened view would reparent every native screen.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}
