import { createContext, use, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { Touchable } from '@/shared/ui';

type SheetHandleContent = {
  sheetHeader: ReactNode;
  isExpanded: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
};

// BottomSheet takes its handle as a component type, so the handle's props arrive by context.
export const SheetHandleContext = createContext<SheetHandleContent | null>(null);

/** The draggable top of the sheet. Its button moves the sheet for users who cannot drag. */
export function SheetHandle(): ReactNode {
  const content = use(SheetHandleContext);
  if (!content) throw new Error('SheetHandle was rendered outside SheetHandleContext');
  return (
    <View onLayout={content.onLayout}>
      <Touchable
        aria-label={content.isExpanded ? 'Show more map' : 'Show more of the list'}
        hitSlop={{ top: 12, bottom: 12 }}
        className="h-5 w-24 items-center justify-center self-center"
        onPress={content.onPress}
      >
        <View className="h-1 w-10 rounded-full bg-outline" />
      </Touchable>
      {content.sheetHeader}
    </View>
  );
}
