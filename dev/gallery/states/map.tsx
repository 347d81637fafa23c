import { encode } from '@mapbox/polyline';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { buildMapOverlay } from '@/entities/itinerary';
import { DeviceContext, useDevice } from '@/shared/device';
import {
  getBounds,
  MapView,
  type MapOverlay,
  type MapRouteLine,
  type MapViewProps,
} from '@/shared/map';
import { ActionBar, Button, ListRow, Screen, Text } from '@/shared/ui';
import { MapSheet } from '@/widgets/map-sheet';
import { DayPills } from '@/widgets/route-overview';

import { buildSampleTimeline, ITINERARIES } from '../fixtures/itineraries';
import { PLACES } from '../fixtures/places';
import { ignoreEvent, type GalleryStates } from '../gallery-state';

const PLACE_PINS = Object.values(PLACES);
const DAY_OVERLAY = buildMapOverlay(buildSampleTimeline(ITINERARIES.barrington), {
  dayIndex: 0,
  showsFuel: true,
});

function buildLine(kind: MapRouteLine['kind'], ...points: [number, number][]): MapRouteLine {
  return { kind, polyline: encode(points) };
}

const LINE_KINDS_OVERLAY: MapOverlay = {
  routeLines: [
    buildLine('sealed', [-35.46, 138.35], [-35.6, 138.1]),
    buildLine('ferry', [-35.6, 138.1], [-35.72, 137.94]),
    buildLine('unsealed', [-35.72, 137.94], [-35.87, 137.73]),
    buildLine('unrecorded', [-35.87, 137.73], [-35.8, 137.45]),
    buildLine('approximate', [-35.8, 137.45], [-35.98, 137.18]),
  ],
  fuelPins: [{ id: 'fuel', name: 'Penneshaw', lat: -35.72, lng: 137.94 }],
  droppedPin: { lat: -35.98, lng: 137.18 },
  userLocation: { lat: -35.46, lng: 138.35 },
};

function SampleSheet({ overlay, focus }: Pick<MapViewProps, 'overlay' | 'focus'>): ReactNode {
  const [changes, setChanges] = useState<MapOverlay>({});
  const [isFuelOn, setIsFuelOn] = useState(true);
  return (
    <MapSheet
      map={{
        overlay: { ...overlay, ...changes },
        focus,
        locationButton: { fallbackStates: [] },
        onPinPress: (selectedPinId) => setChanges({ selectedPinId }),
        onLongPress: (droppedPin) => setChanges({ droppedPin }),
      }}
      header={
        <DayPills
          dayCount={2}
          selectedDayIndex={0}
          onSelectDay={ignoreEvent}
          onBack={ignoreEvent}
        />
      }
      fuelToggle={{ isOn: isFuelOn, onToggle: () => setIsFuelOn(!isFuelOn) }}
      sheetHeader={
        <Text variant="title" className="px-4 pb-3">
          Places
        </Text>
      }
      footer={
        <ActionBar>
          <Button label="Add stop" className="flex-1" onPress={ignoreEvent} />
        </ActionBar>
      }
    >
      <FlatList
        data={PLACE_PINS}
        renderItem={({ item }) => (
          <ListRow title={item.name} onPress={() => setChanges({ selectedPinId: item.id })} />
        )}
      />
    </MapSheet>
  );
}

function FailedSheet(): ReactNode {
  const device = useDevice();
  const brokenDevice = useMemo(() => {
    const readOverview = (): Promise<never> => Promise.reject(new Error('Simulated read failure'));
    return { ...device, mapFiles: { ...device.mapFiles, readOverview } };
  }, [device]);
  return (
    <DeviceContext value={brokenDevice}>
      <SampleSheet />
    </DeviceContext>
  );
}

export const states: GalleryStates = {
  australia: () => <SampleSheet />,
  day: () => <SampleSheet overlay={DAY_OVERLAY} />,
  'line-kinds': () => <SampleSheet overlay={LINE_KINDS_OVERLAY} />,
  places: () => (
    <SampleSheet
      overlay={{ placePins: PLACE_PINS, selectedPinId: PLACES.polblue.id }}
      focus={getBounds([PLACES.gloucester, PLACES.scone])}
    />
  ),
  small: () => (
    <Screen>
      <View className="p-4">
        <MapView
          isInteractive={false}
          className="h-52 rounded-card"
          overlay={{ placePins: [PLACES.polblue], selectedPinId: PLACES.polblue.id }}
          focus={getBounds([PLACES.polblue])}
        />
      </View>
    </Screen>
  ),
  failed: () => <FailedSheet />,
};
