import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Android's inset ends at the navigation buttons, whereas that of iOS already includes a margin.
const SYSTEM_BAR_MARGIN = Platform.OS === 'android' ? 8 : 0;

/** Returns the distance, at least `minInset`, to keep between controls and the bottom edge. */
export function useBottomInset(minInset = 12): number {
  return Math.max(useSafeAreaInsets().bottom + SYSTEM_BAR_MARGIN, minInset);
}
