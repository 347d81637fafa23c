import BottomSheet from '@gorhom/bottom-sheet';
import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapView, type MapViewProps } from '@/shared/map';
import { SHADOWS } from '@/shared/theme';
import { Chip, useTheme } from '@/shared/ui';

import { SheetHandle, SheetHandleContext } from './SheetHandle';

const SNAP_POINTS = ['collapsed', 'half', 'expanded'] as const;
const HALF_HEIGHT_FRACTION = 0.52;
const HEADER_GAP = 10;
const SHEET_RADIUS = 24;

export type SheetSnapPoint = (typeof SNAP_POINTS)[number];

export type MapSheetHandle = { snapTo: (snapPoint: SheetSnapPoint) => void };

type MapSheetProps = PropsWithChildren<{
  map: Omit<MapViewProps, 'padding' | 'className' | 'isInteractive'>;
  /** Floats over the map below the status bar. The expanded sheet stops beneath it. */
  header: ReactNode;
  /** Floats centred below `header`. A route is fitted beneath it. */
  mapAction?: ReactNode;
  /** Shows the Fuel button beside a route. `map.overlay.fuelPins` are hidden while it is off. */
  fuelToggle?: { isOn: boolean; onToggle: () => void };
  /** The fixed top of the sheet. Only it and the handle drag the sheet. */
  sheetHeader: ReactNode;
  /** Fixed to the bottom of the screen. It includes its own safe-area padding. */
  footer?: ReactNode;
  /** The height of a tab bar that floats over the sheet. */
  bottomInset?: number;
  initialSnapPoint?: SheetSnapPoint;
  onSnapPointChange?: (snapPoint: SheetSnapPoint) => void;
  ref?: Ref<MapSheetHandle>;
}>;

/** Returns a view's last height and its `onLayout` handler. A hidden screen's zero is ignored. */
function useHeight(initialHeight: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  return [height, ({ nativeEvent: { layout } }) => layout.width > 0 && setHeight(layout.height)];
}

/** A full-screen map under a sheet. `children` get exactly the sheet's visible height. */
export function MapSheet({
  map,
  header,
  mapAction,
  fuelToggle,
  sheetHeader,
  footer,
  bottomInset = 0,
  initialSnapPoint = 'half',
  onSnapPointChange,
  ref,
  children,
}: MapSheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [snapPoint, setSnapPoint] = useState(initialSnapPoint);
  const [screenHeight, measureScreen] = useHeight(useSafeAreaFrame().height);
  const [headerHeight, measureHeader] = useHeight(0);
  const [actionHeight, measureAction] = useHeight(0);
  const [handleHeight, measureHandle] = useHeight(SHEET_RADIUS);
  const [footerHeight, measureFooter] = useHeight(0);

  const headerTop = insets.top + HEADER_GAP;
  const expandedHeight = screenHeight - headerTop - headerHeight - HEADER_GAP;
  const collapsedHeight = Math.min(
    handleHeight + Math.max(footerHeight, bottomInset, insets.bottom),
    expandedHeight - 2,
  );
  const halfHeight = Math.max(Math.round(screenHeight * HALF_HEIGHT_FRACTION), collapsedHeight + 1);
  const snapHeights = useMemo(
    () => [collapsedHeight, halfHeight, expandedHeight],
    [collapsedHeight, halfHeight, expandedHeight],
  );

  const sheetTop = useSharedValue(screenHeight - halfHeight);
  const contentStyle = useAnimatedStyle(() => ({
    height: Math.max(0, screenHeight - sheetTop.get() - handleHeight - footerHeight),
  }));

  function handleIndexChange(index: number): void {
    const target = SNAP_POINTS[index];
    if (!target) return;
    setSnapPoint(target);
    onSnapPointChange?.(target);
  }

  function snapTo(target: SheetSnapPoint): void {
    const index = SNAP_POINTS.indexOf(target);
    // Before its first layout the sheet takes the index with no animation, so it reports none.
    handleIndexChange(index);
    sheetRef.current?.snapToIndex(index);
  }
  useImperativeHandle(ref, () => ({ snapTo }));

  const isExpanded = snapPoint === 'expanded';
  const hasRoute = Boolean(map.overlay?.routeLines?.length);
  // Only a route makes room. Elsewhere the action follows a pan, which a padding change would undo.
  const actionPadding = map.overlay?.stopPins?.length ? actionHeight : 0;
  return (
    <View className="flex-1 overflow-hidden bg-background" onLayout={measureScreen}>
      <MapView
        {...map}
        overlay={fuelToggle?.isOn === false ? { ...map.overlay, fuelPins: [] } : map.overlay}
        // The expanded sheet hides the map, which stays as it was at half height.
        padding={{
          top: headerTop + headerHeight + actionPadding,
          bottom: snapPoint === 'collapsed' ? collapsedHeight : halfHeight,
        }}
        controls={
          <>
            {map.controls}
            {fuelToggle && hasRoute && (
              <Chip
                label="Fuel"
                icon="gas-station-outline"
                isFloating
                isSelected={fuelToggle.isOn}
                className="h-10"
                onPress={fuelToggle.onToggle}
              />
            )}
          </>
        }
      />
      <View
        className="absolute inset-x-0 gap-2.5"
        style={{ top: headerTop }}
        pointerEvents="box-none"
      >
        <View pointerEvents="box-none" onLayout={measureHeader}>
          {header}
        </View>
        <View className="items-center" pointerEvents="box-none" onLayout={measureAction}>
          {!isExpanded && mapAction}
        </View>
      </View>
      <SheetHandleContext
        value={{
          sheetHeader,
          isExpanded,
          onPress: () => snapTo(snapPoint === 'half' ? 'expanded' : 'half'),
          onLayout: measureHandle,
        }}
      >
        <BottomSheet
          ref={sheetRef}
          index={SNAP_POINTS.indexOf(initialSnapPoint)}
          snapPoints={snapHeights}
          animatedPosition={sheetTop}
          animateOnMount={false}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={[
            SHADOWS.floating,
            {
              backgroundColor: colors.background,
              borderTopLeftRadius: SHEET_RADIUS,
              borderTopRightRadius: SHEET_RADIUS,
            },
          ]}
          onAnimate={(_, index) => handleIndexChange(index)}
        >
          <Animated.View style={contentStyle}>{children}</Animated.View>
        </BottomSheet>
      </SheetHandleContext>
      <View className="absolute inset-x-0 bottom-0" onLayout={measureFooter}>
        {footer}
      </View>
    </View>
  );
}
