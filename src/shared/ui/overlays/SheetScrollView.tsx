import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { TextInput, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBottomInset } from '../layout/use-bottom-inset';

const BOTTOM_MARGIN = 16;
/** Includes the hint or error below a text field. */
const FOCUSED_INPUT_MARGIN = 32;

/** The padded content of a sheet. It keeps the focused input visible as the keyboard shrinks it. */
export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const bottomInset = useBottomInset(BOTTOM_MARGIN);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isKeyboardVisible || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + FOCUSED_INPUT_MARGIN - layout.height);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        className="gap-4 px-4"
        style={{ paddingBottom: isKeyboardVisible ? BOTTOM_MARGIN : bottomInset }}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
