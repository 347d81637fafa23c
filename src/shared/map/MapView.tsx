import { useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates, State } from '@/shared/api';
import { Button, Icon, Text, useTheme } from '@/shared/ui';

import { useDetailedArchive } from './archive/DetailedArchiveProvider';
import { getPointBounds, getRouteBounds, getStateBounds } from './bounds';
import { MAP_ATTRIBUTION } from './credits';
import type { LocationFailure } from './locate-device';
import { LocationButton } from './LocationButton';
import type { MapBounds, MapOverlay, MapPadding } from './overlay';
import { PageHost, type MapEventHandlers, type MapViewHandle } from './PageHost';
import type { PageState } from './protocol';
import { MAP_COLORS } from './style/colors';

export type MapViewProps = MapEventHandlers & {
  overlay?: MapOverlay;
  /** The area to fit. Default: the route, else `fallbackStates`, else Australia. */
  focus?: MapBounds;
  /**
   * Without it, each change of the focus moves the map. With it, a map that the user has moved
   * stays where it is until `focusKey` changes.
   */
  focusKey?: string;
  padding?: Partial<MapPadding>;
  /** False gives a picture that lets touches through to its parent. */
  isInteractive?: boolean;
  /** Shows the location button, which fits `fallbackStates`, else the focus, if location is denied. */
  locationButton?: { fallbackStates: State[]; onLocate?: (position: Coordinates) => void };
  /** Floating controls, left of the location button. */
  controls?: ReactNode;
  accessibilityLabel?: string;
  /** Sizes the map. Default: `flex-1`. */
  className?: string;
  ref?: Ref<MapViewHandle>;
};

export function MapView({
  overlay = {},
  focus,
  focusKey,
  padding: partialPadding,
  isInteractive = true,
  locationButton,
  controls,
  accessibilityLabel = 'Map',
  className = 'flex-1',
  ref,
  ...handlers
}: MapViewProps): ReactNode {
  const { colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const detailedArchive = useDetailedArchive();
  const pageRef = useRef<MapViewHandle>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [userLocation, setUserLocation] = useState<Coordinates | null>(null);

  const { routeLines, stopPins } = overlay;
  const routeBounds = useMemo(
    () => getRouteBounds({ routeLines, stopPins }),
    [routeLines, stopPins],
  );
  const fallbackStates = locationButton?.fallbackStates ?? [];
  const bounds = focus ?? routeBounds ?? getStateBounds(fallbackStates);
  const padding = { top: 0, right: 0, bottom: 0, left: 0, ...partialPadding };
  const mapColors = MAP_COLORS[colorScheme];
  const state: PageState = {
    routeLines: routeLines ?? [],
    stopPins: stopPins ?? [],
    fuelPins: overlay.fuelPins ?? [],
    placePins: overlay.placePins ?? [],
    selectedPinId: overlay.selectedPinId ?? null,
    droppedPin: overlay.droppedPin ?? null,
    userLocation: overlay.userLocation ?? userLocation,
    colorScheme,
    padding,
    isInteractive,
    isMotionReduced,
    detailedArchiveId: detailedArchive?.id ?? null,
    focus: { bounds, key: focusKey ?? JSON.stringify(bounds) },
  };

  function showBounds(target: MapBounds): void {
    pageRef.current?.showBounds(target);
  }
  useImperativeHandle(ref, () => ({ showBounds }));

  function handleLocate(position: Coordinates): void {
    setUserLocation(position);
    showBounds(getPointBounds(position));
    locationButton?.onLocate?.(position);
  }

  function handleLocationFailure(failure: LocationFailure): void {
    if (failure === 'unavailable') return;
    showBounds(fallbackStates.length > 0 ? getStateBounds(fallbackStates) : bounds);
  }

  return (
    <View className={`overflow-hidden ${className}`} style={{ backgroundColor: mapColors.land }}>
      {hasFailed ? (
        <View
          role="alert"
          className="absolute items-center justify-center gap-2 px-4"
          style={padding}
        >
          <Icon name="map-outline" size={28} color="textSecondary" />
          <Text variant="card" className="text-center">
            The map didn’t load
          </Text>
          <Button
            label="Reload map"
            icon="refresh"
            variant="outline"
            size="small"
            onPress={() => setHasFailed(false)}
          />
        </View>
      ) : (
        <>
          <View
            className="absolute inset-0"
            pointerEvents={isInteractive ? 'auto' : 'none'}
            {...(!isInteractive && {
              accessible: true,
              role: 'img',
              'aria-label': accessibilityLabel,
            })}
          >
            <PageHost
              ref={pageRef}
              state={state}
              accessibilityLabel={accessibilityLabel}
              onFailure={() => setHasFailed(true)}
              {...handlers}
            />
          </View>
          <View
            className="absolute inset-x-0 flex-row items-end gap-2 px-4"
            style={{ bottom: padding.bottom }}
            pointerEvents="box-none"
          >
            <View className="flex-1 pb-1.5" pointerEvents="none">
              <Text
                variant="badge"
                weight="regular"
                allowFontScaling={false}
                style={{ color: mapColors.label, fontSize: 10 }}
              >
                {MAP_ATTRIBUTION}
              </Text>
            </View>
            <View className="flex-row items-center gap-2 pb-3" pointerEvents="box-none">
              {controls}
              {locationButton && (
                <LocationButton onLocate={handleLocate} onFailure={handleLocationFailure} />
              )}
            </View>
          </View>
        </>
      )}
    </View>
  );
}
