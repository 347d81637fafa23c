import {
  useImperativeHandle,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPlaceCover } from '@/entities/place';
import type { PlaceRead } from '@/shared/api';
import { CoverArt, FontScaleLimit, IconButton, ScreenStatusBar, Text } from '@/shared/ui';

import type { PlaceSummary } from '../model/place-summary';

const COVER_HEIGHT_FRACTION = 0.365;
const TOOLBAR_HEIGHT = 56;

export type CoverScrollViewHandle = { scrollToFooter: () => void };

type CoverScrollViewProps = PropsWithChildren<{
  place: PlaceSummary | PlaceRead;
  toolbarActions: ReactNode;
  /** Scrolls with `children`, below them. */
  footer: ReactNode;
  onBack: () => void;
  ref: Ref<CoverScrollViewHandle>;
}>;

/** Content under the place's cover, with a toolbar that turns solid once the cover has gone. */
export function CoverScrollView({
  place,
  toolbarActions,
  footer,
  onBack,
  ref,
  children,
}: CoverScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const coverHeight = Math.round(useSafeAreaFrame().height * COVER_HEIGHT_FRACTION);
  const [isToolbarSolid, setIsToolbarSolid] = useState(false);
  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const footerTopRef = useRef(0);
  useImperativeHandle(ref, () => ({
    scrollToFooter: () =>
      scrollViewRef.current?.scrollTo({
        y: footerTopRef.current - toolbarBottom,
        animated: !isMotionReduced,
      }),
  }));
  return (
    <View className="flex-1">
      {!isToolbarSolid && <ScreenStatusBar style="dark" />}
      <View
        pointerEvents="box-none"
        className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 border-b px-4 ${isToolbarSolid ? 'border-border bg-background' : 'border-transparent'}`}
        style={{ height: toolbarBottom, paddingTop: insets.top }}
      >
        <IconButton icon="chevron-left" label="Back" variant="floating" onPress={onBack} />
        <FontScaleLimit>
          <Text aria-hidden variant="section" numberOfLines={1} className="flex-1 px-1">
            {isToolbarSolid && place.name}
          </Text>
        </FontScaleLimit>
        {toolbarActions}
      </View>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsToolbarSolid(nativeEvent.contentOffset.y > coverHeight - toolbarBottom)
        }
      >
        <View
          onLayout={({ nativeEvent }) => {
            footerTopRef.current = nativeEvent.layout.height;
          }}
        >
          <CoverArt {...getPlaceCover(place, 'full')} style={{ height: coverHeight }} />
          <View className="-mt-6 gap-3 rounded-t-sheet bg-background px-4 pt-5">{children}</View>
        </View>
        <View className="gap-3 px-4 pb-6 pt-3">{footer}</View>
      </ScrollView>
    </View>
  );
}
