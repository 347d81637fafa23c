import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { useDebouncedValue } from '@/shared/lib';

import { SHEET_ANIMATION_MS, SheetPanel, type SheetContentProps } from './SheetPanel';

/** Like `useIsFocused`, but true outside a screen. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      const unsubscribers = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/**
 * A modal bottom sheet. `onClose` is a request: the sheet stays until `isOpen` is false.
 *
 * Children render in a portal one commit after their parent, so keep the state of a text input
 * in a component inside the sheet.
 */
export function Sheet(props: SheetContentProps & { isOpen: boolean }): ReactNode {
  const navigation = use(NavigationContext);
  const isScreenFocused = useIsScreenFocused();
  const wasOpen = useDebouncedValue(props.isOpen, SHEET_ANIMATION_MS);
  // The closing animation shows the last open content, which the parent may already have cleared.
  const [openProps, setOpenProps] = useState(props);
  if (props.isOpen && props !== openProps) setOpenProps(props);
  // Each opening remounts the content, even one that interrupts the closing animation.
  const [opening, setOpening] = useState({ isOpen: props.isOpen, count: 0 });
  if (props.isOpen !== opening.isOpen) {
    setOpening({ isOpen: props.isOpen, count: opening.count + Number(props.isOpen) });
  }

  if (!props.isOpen && !wasOpen) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetPanel key={opening.count} {...openProps} isShown={props.isOpen && isScreenFocused} />
      </NavigationContext>
    </Portal>
  );
}
