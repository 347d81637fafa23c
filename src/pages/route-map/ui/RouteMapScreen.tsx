import { useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDayDate, listStates, type Stop, type Timeline } from '@/entities/itinerary';
import { joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { EmptyState, Screen, Text } from '@/shared/ui';
import { MapSheet, type MapSheetHandle, type SheetSnapPoint } from '@/widgets/map-sheet';
import {
  DayPills,
  RouteSummaryBar,
  SurfaceBreakdown,
  useRouteOverlay,
} from '@/widgets/route-overview';

import { describePin } from '../lib/describe-pin';
import { getSurroundingBounds } from '../lib/get-surrounding-bounds';
import { RouteStopRow } from './RouteStopRow';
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
  const insets = useSafeAreaInsets();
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
          <View className="min-h-[102px] gap-2.5 px-4 pb-3">
            {selectedPin ? (
              <SelectedPinCard
                pin={selectedPin}
                onOpenPlace={onOpenPlace}
                onClose={clearSelection}
              />
            ) : (
              <>
                <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {title}
                </Text>
                <RouteSummaryBar totals={totals} isRouting={timeline.isRouting} />
              </>
            )}
          </View>
        }
      >
        <FlatList
          key={dayIndex}
          data={stops}
          keyExtractor={({ stop }) => stop.id}
          renderItem={({ item }) => (
            <RouteStopRow
              timelineStop={item}
              hasDayHeading={!day && item.stop.order === 0}
              onPress={() => showStop(item.stop)}
            />
          )}
          ListHeaderComponent={<SurfaceBreakdown totals={totals} />}
          ListEmptyComponent={
            <EmptyState title="No stops yet" message="Go back and add one to see the route." />
          }
          contentContainerStyle={{ padding: 16, paddingTop: 4, paddingBottom: insets.bottom + 16 }}
        />
      </MapSheet>
    </Screen>
  );
}
