import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { COLORS, SHADOWS } from '@/shared/theme';

const FRAMED_MIN_WINDOW_WIDTH = 600;
const FRAMED_INSETS = { top: 28, bottom: 20, left: 0, right: 0 };
const UNFRAMED_INSETS = { top: 16, bottom: 0, left: 0, right: 0 };

/** A browser scrolls a clipped element to reveal a focused input. A native view never does. */
function resetClippedScroll({ target }: Event): void {
  // react-native-web gives a ScrollView its own scrollTo, and clips one whose scrolling is disabled.
  if (target && Object.hasOwn(target, 'scrollTo')) return;
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTo(0, 0);
  }
}

/** Confines the browser preview to a device-sized frame when the window is wide. */
export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  const windowSize = useWindowDimensions();
  const isFramed = windowSize.width >= FRAMED_MIN_WINDOW_WIDTH;
  const width = isFramed ? 390 : windowSize.width;
  const height = isFramed ? Math.min(844, windowSize.height - 32) : windowSize.height;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  useEffect(() => {
    document.addEventListener('scroll', resetClippedScroll, true);
    return () => document.removeEventListener('scroll', resetClippedScroll, true);
  }, []);
  return (
    <View style={styles.page}>
      {/* Scroll anchoring would shift a list when a drag starts. A native list has none. */}
      <style>{'* { overflow-anchor: none; }'}</style>
      <View style={[{ width, height }, isFramed && styles.frame]}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={isFramed ? FRAMED_INSETS : UNFRAMED_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.light.canvas,
  },
  frame: { borderRadius: 40, overflow: 'hidden', ...SHADOWS.raised },
});
