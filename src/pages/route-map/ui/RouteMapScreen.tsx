import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatDayDate, listStates, type Stop, type Timeline } from '@/entities/itinerary';
import { joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { FontScaleLimit, Screen, Text } from '@/shared/ui';
import { MapSheet, type MapSheetHandle, type SheetSnapPoint } from '@/widgets/map-sheet';
import { DayPills, RouteSummaryBar, useRouteOverlay } from '@/widgets/route-overview';

import { describePin } from '../lib/describe-pin';
import { getSurroundingBounds } from '../lib/get-surrounding-bounds';
import { RouteStopList } from './RouteStopList';
import { SelectedPinCard } from './SelectedPinCard';

type RouteMapScreenProps = {
  timeline: Timeline;
  /** Null selects all days. */
  initialDayIndex: number | null;
  onOpenPlace: (placeId: string) => void;
  onBack: () => void;
};

export function RouteMapScreen({
  timeline,
  initialDayIndex,
  onOpenPlace,
  onBack,
}: RouteMapScreenProps): ReactNode {
  const units = useUnits();
  const mapSheetRef = useRef<MapSheetHandle>(null);
  const [selectedDayIndex, setSelectedDayIndex] = useState(initialDayIndex);
  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const [focusedStop, setFocusedStop] = useState<Stop>();
  const [snapPoint, setSnapPoint] = useState<SheetSnapPoint>();
  const [showsFuel, setShowsFuel] = useState(false);
  const day = selectedDayIndex === null ? undefined : timeline.days[selectedDayIndex];
  const dayIndex = day?.day.index ?? null;
  const { totals, stops } = day ?? timeline;
  const routeOverlay = useRouteOverlay(timeline, dayIndex);
  const overlay = useMemo(
    () => ({ ...routeOverlay, selectedPinId }),
    [routeOverlay, selectedPinId],
  );
  const selectedPin = selectedPinId && describePin(timeline, selectedPinId, dayIndex, units);
  const title = day
    ? joinDetails(`Day ${day.day.index + 1}`, day.date && formatDayDate(day.date))
    : timeline.itinerary.title;

  function clearSelection(): void {
    setSelectedPinId(null);
    setFocusedStop(undefined);
  }

  function selectDay(index: number | null): void {
    setSelectedDayIndex(index);
    clearSelection();
  }

  function showStop(stop: Stop): void {
    setSelectedPinId(stop.id);
    setFocusedStop(stop);
    mapSheetRef.current?.snapTo('collapsed');
  }

  return (
    <Screen isFullBleed>
      <MapSheet
        ref={mapSheetRef}
        initialSnapPoint={timeline.stops.length > 0 ? 'collapsed' : 'half'}
        map={{
          overlay,
          focus: focusedStop && getSurroundingBounds(focusedStop),
          // The snap point is part of the key, so that the stop stays centred above the sheet.
          focusKey: focusedStop ? `${focusedStop.id}-${snapPoint}` : String(dayIndex),
          accessibilityLabel: 'Route map',
          locationButton: { fallbackStates: listStates(timeline.itinerary) },
          onPinPress: setSelectedPinId,
          onPress: () => setSelectedPinId(null),
        }}
        onSnapPointChange={setSnapPoint}
        fuelToggle={{ isOn: showsFuel, onToggle: () => setShowsFuel(!showsFuel) }}
        header={
          <DayPills
            dayCount={timeline.days.length}
            selectedDayIndex={dayIndex}
            onSelectDay={selectDay}
            onBack={onBack}
          />
        }
        sheetHeader={
          <FontScaleLimit>
            <View className="min-h-[102px] gap-2.5 px-4 pb-3">
              {selectedPin ? (
                <SelectedPinCard
                  pin={selectedPin}
                  onOpenPlace={onOpenPlace}
                  onClose={clearSelection}
                />
              ) : (
                <>
                  <Text role="heading" variant="title" numberOfLines={1}>
                    {title}
                  </Text>
                  <RouteSummaryBar totals={totals} isRouting={timeline.isRouting} />
                </>
              )}
            </View>
          </FontScaleLimit>
        }
      >
        <RouteStopList
          key={dayIndex}
          stops={stops}
          totals={totals}
          hasDayHeadings={!day}
          onStopPress={showStop}
        />
      </MapSheet>
    </Screen>
  );
}
