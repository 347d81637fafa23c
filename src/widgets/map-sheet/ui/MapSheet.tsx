import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { MapView, type MapViewProps } from '@/shared/map';

export type SheetSnapPoint = 'collapsed' | 'half' | 'expanded';

export type MapSheetHandle = { snapTo: (snapPoint: SheetSnapPoint) => void };

type MapSheetProps = PropsWithChildren<{
  map: Omit<MapViewProps, 'padding' | 'className' | 'isInteractive'>;
  /** Floats over the map below the status bar. The expanded sheet stops beneath it. */
  header: ReactNode;
  /** Floats centred below `header` without changing the layout. */
  mapAction?: ReactNode;
  /** Shows the Fuel button. `map.overlay.fuelPins` are hidden while it is off. */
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

export function MapSheet({ map, header, sheetHeader, footer, children }: MapSheetProps): ReactNode {
  return (
    <View className="flex-1">
      {header}
      <MapView {...map} className="h-64" />
      {sheetHeader}
      <View className="flex-1">{children}</View>
      {footer}
    </View>
  );
}
