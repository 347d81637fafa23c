import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { snapshotPlace } from '@/entities/itinerary';
import { PlacePickerSheet } from '@/entities/place';
import type { PlaceRead } from '@/shared/api';
import { Button } from '@/shared/ui';

import { describeDestination, getSuggestionArea } from '../../../model/suggestion-area';
import { DayChips } from '../DayChips';
import type { DestinationSheetProps, StopSheetProps } from '../sheet-props';
import { SuggestionList } from './SuggestionList';

export function AddStopSheet({
  isOpen,
  timeline,
  actions,
  ...props
}: DestinationSheetProps): ReactNode {
  const { itinerary } = timeline;
  const [destination, setDestination] = useState(props.destination);
  const dayIndex = itinerary.days.findIndex(({ id }) => id === destination.dayId);
  const canChooseDay = destination.index === undefined && itinerary.days.length > 1;

  function addPlace(place: PlaceRead): void {
    actions.closeSheet();
    actions.addStop(snapshotPlace(place), destination);
  }

  const header = (
    <View className="gap-2 pb-3">
      {canChooseDay && (
        <DayChips
          days={itinerary.days}
          selectedDayId={destination.dayId}
          onSelect={(dayId) => setDestination({ dayId })}
        />
      )}
      <View className="flex-row gap-2.5 px-4">
        <Button
          label="Drop a pin"
          icon="map-marker-plus-outline"
          variant="outline"
          size="medium"
          className="flex-1"
          onPress={() => actions.startPinDrop(destination)}
        />
        <Button
          label="Coordinates"
          icon="crosshairs"
          variant="outline"
          size="medium"
          className="flex-1"
          onPress={() => actions.openSheet({ kind: 'customLocation', destination })}
        />
      </View>
    </View>
  );

  return (
    <PlacePickerSheet
      isOpen={isOpen}
      title={`Add a stop to Day ${dayIndex + 1}`}
      subtitle={describeDestination(itinerary, destination)}
      onClose={actions.closeSheet}
      onSelect={addPlace}
      idleContent={
        <SuggestionList
          itinerary={itinerary}
          area={getSuggestionArea(itinerary, destination)}
          header={header}
          onSelect={addPlace}
        />
      }
    />
  );
}

export function AddStopBeforeSheet({
  timelineDay,
  timelineStop,
  ...props
}: StopSheetProps): ReactNode {
  const destination = { dayId: timelineDay.day.id, index: timelineStop.stop.order };
  return <AddStopSheet {...props} destination={destination} />;
}
