import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { TitleBlock } from '../primitives/TitleBlock';
import { useTheme } from '../theme/use-theme';
import { useShownSheetRegistration } from './ModalBackground';
import { SheetScrollView } from './SheetScrollView';
import { hideToast } from './toast';
import { useBackHandler } from './use-back-handler';

export const SHEET_ANIMATION_MS = 220;

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const TOP_MARGIN = 16;
// By default a pan in any direction drags the sheet, which blocks horizontal scrolling on Android.
const PAN_ACTIVATION_OFFSET_Y: [number, number] = [-8, 8];

export type SheetContentProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  onClose: () => void;
  /**
   * By default the sheet fits its padded, scrolling content. With this it fills the screen, and the
   * children bring their own padding and `BottomSheetFlatList`.
   */
  isFullHeight?: boolean;
}>;

export function SheetPanel({
  title,
  subtitle,
  onClose,
  isFullHeight = false,
  isShown,
  children,
}: SheetContentProps & { isShown: boolean }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const availableHeight = useSafeAreaFrame().height - insets.top - keyboardHeight;
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  // Re-runs the effect below, which reopens a swiped-down sheet whose parent declined to close it.
  const [swipeCount, setSwipeCount] = useState(0);

  useBackHandler(isShown, onClose);
  useShownSheetRegistration(isShown);
  // An earlier toast would cover the sheet's buttons.
  useEffect(hideToast, []);
  useEffect(() => {
    if (isShown) {
      sheetRef.current?.expand();
    } else {
      Keyboard.dismiss();
      sheetRef.current?.close();
    }
  }, [isShown, swipeCount]);

  function handleClosed(): void {
    if (!isShown) return;
    onClose();
    setSwipeCount((count) => count + 1);
  }

  const header = (
    <View className="flex-row items-center gap-3">
      <TitleBlock
        role="heading"
        variant="title"
        numberOfLines={3}
        title={title}
        subtitle={subtitle}
      />
      <IconButton icon="close" label="Close" variant="tonal" size={34} onPress={onClose} />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isShown}
      aria-hidden={!isShown}
      onAccessibilityEscape={() => onClose()}
      style={[StyleSheet.absoluteFill, { pointerEvents: isShown ? 'auto' : 'none' }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable aria-hidden className="flex-1" onPress={() => onClose()} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        activeOffsetY={PAN_ACTIVATION_OFFSET_Y}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        // When the keyboard resizes the container, the library skips a move to its very top, which
        // would leave a tall sheet behind the keyboard. The margin therefore lies inside it.
        maxDynamicContentSize={availableHeight - TOP_MARGIN}
        topInset={insets.top + (isFullHeight ? TOP_MARGIN : 0)}
        bottomInset={keyboardHeight}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={null}
        style={{
          backgroundColor: colors.background,
          borderTopLeftRadius: 24,
          borderTopRightRadius: 24,
        }}
        handleComponent={SheetHandle}
        onClose={handleClosed}
      >
        {isFullHeight ? (
          <>
            <View className="px-4 pb-3">{header}</View>
            {children}
          </>
        ) : (
          <SheetScrollView>
            {header}
            {children}
          </SheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}
