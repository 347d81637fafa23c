import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import type { Coordinates, State } from '@/shared/api';

import type { MapBounds, MapOverlay, MapPadding, MapViewport } from './overlay';

export type MapViewHandle = { showBounds: (bounds: MapBounds) => void };

export type MapViewProps = {
  overlay?: MapOverlay;
  /** The area to fit, again whenever its values change. Default: the route, else Australia. */
  focus?: MapBounds;
  padding?: Partial<MapPadding>;
  /** False gives a picture that lets touches through to its parent. */
  isInteractive?: boolean;
  /** Shows the location button, which fits `fallbackStates` when location is denied. */
  locationButton?: { fallbackStates: State[]; onLocate?: (position: Coordinates) => void };
  /** Floating controls, left of the location button. */
  controls?: ReactNode;
  accessibilityLabel?: string;
  /** Sizes the map. Default: `flex-1`. */
  className?: string;
  onPinPress?: (pinId: string) => void;
  onPress?: (position: Coordinates) => void;
  onLongPress?: (position: Coordinates) => void;
  onViewportChange?: (viewport: MapViewport) => void;
  ref?: Ref<MapViewHandle>;
};

export function MapView({ className = 'flex-1' }: MapViewProps): ReactNode {
  return <View className={className} />;
}
