import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { snapshotPlace } from '@/entities/itinerary';
import { parseCoordinates, PlacePickerSheet, resemblesCoordinates } from '@/entities/place';
import type { PlaceRead } from '@/shared/api';
import { formatCoordinates } from '@/shared/lib';
import { Button, Notice } from '@/shared/ui';

import { canChooseDay, describeDestination } from '../../../model/destination';
import { getSuggestionArea } from '../../../model/suggestion-area';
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

  function addPlace(place: PlaceRead): void {
    actions.closeSheet();
    actions.addStop(snapshotPlace(place), destination);
  }

  function renderCoordinatesResult(text: string): ReactNode {
    const result = parseCoordinates(text);
    if ('errorMessage' in result) {
      return resemblesCoordinates(text) ? (
        <View className="px-4">
          <Notice message={result.errorMessage} />
        </View>
      ) : null;
    }
    const position = result.coordinates;
    return (
      <Button
        label={`Drop a pin at ${formatCoordinates(position)}`}
        icon="map-marker-plus-outline"
        variant="tonal"
        size="medium"
        className="mx-4"
        onPress={() => actions.openSheet({ kind: 'customLocation', destination, position })}
      />
    );
  }

  const header = (
    <View className="gap-2 pb-3">
      {canChooseDay(itinerary, destination) && (
        <DayChips
          days={itinerary.days}
          selectedDayId={destination.dayId}
          onSelect={(dayId) => setDestination({ dayId })}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5 px-4">
        <Button
          label="Drop a pin"
          icon="map-marker-plus-outline"
          variant="outline"
          size="medium"
          className="grow"
          onPress={() => actions.startPinDrop(destination)}
        />
        <Button
          label="Coordinates"
          icon="crosshairs"
          variant="outline"
          size="medium"
          className="grow"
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
      renderTextContent={renderCoordinatesResult}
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
