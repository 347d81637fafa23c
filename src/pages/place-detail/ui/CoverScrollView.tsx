import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPlaceCover } from '@/entities/place';
import type { PlaceRead } from '@/shared/api';
import { CoverArt, FontScaleLimit, IconButton, ScreenStatusBar, Text } from '@/shared/ui';

import type { PlaceSummary } from '../model/place-summary';

const COVER_HEIGHT_FRACTION = 0.365;
const TOOLBAR_HEIGHT = 56;

type CoverScrollViewProps = PropsWithChildren<{
  place: PlaceSummary | PlaceRead;
  toolbarActions: ReactNode;
  onBack: () => void;
}>;

/** Content under the place's cover, with a toolbar that turns solid once the cover has gone. */
export function CoverScrollView({
  place,
  toolbarActions,
  onBack,
  children,
}: CoverScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const coverHeight = Math.round(useSafeAreaFrame().height * COVER_HEIGHT_FRACTION);
  const [isToolbarSolid, setIsToolbarSolid] = useState(false);
  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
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
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsToolbarSolid(nativeEvent.contentOffset.y > coverHeight - toolbarBottom)
        }
      >
        <CoverArt {...getPlaceCover(place, 'full')} style={{ height: coverHeight }} />
        <View className="-mt-6 gap-3 rounded-t-sheet bg-background px-4 pb-6 pt-5">{children}</View>
      </ScrollView>
    </View>
  );
}
