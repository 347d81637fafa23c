import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  MAX_STOP_NAME_LENGTH,
  measureStraightKm,
  snapshotCustomLocation,
  type Stop,
} from '@/entities/itinerary';
import { parseCoordinates } from '@/entities/place';
import type { Coordinates } from '@/shared/api';
import { useDiscardGuard } from '@/shared/forms';
import { formatCoordinates, formatDistance, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Button, Sheet, TextField } from '@/shared/ui';

import { canChooseDay, describeDestination, findAdjacentStops } from '../../../model/destination';
import { DayChips } from '../DayChips';
import type { DestinationSheetProps } from '../sheet-props';

type CustomLocationFormProps = {
  initialText: string;
  /** The distance from this stop is shown, which makes a mistyped digit obvious. */
  adjacentStop: Stop | undefined;
  submitLabel: string;
  onEdit: () => void;
  onSubmit: (location: Coordinates & { name: string }) => void;
};

function CustomLocationForm({
  initialText,
  adjacentStop,
  submitLabel,
  onEdit,
  onSubmit,
}: CustomLocationFormProps): ReactNode {
  const units = useUnits();
  const [text, setText] = useState(initialText);
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();
  const result = parseCoordinates(text);
  const hint =
    'coordinates' in result
      ? joinDetails(
          formatCoordinates(result.coordinates),
          adjacentStop &&
            `${formatDistance(measureStraightKm(adjacentStop, result.coordinates), units)} in a straight line from ${adjacentStop.name}`,
        )
      : 'Decimal, degrees and minutes, or a Google Maps link.';

  function submitLocation(): void {
    if ('errorMessage' in result) setError(result.errorMessage);
    else if (name.length <= MAX_STOP_NAME_LENGTH) onSubmit({ ...result.coordinates, name });
  }

  return (
    <>
      <TextField
        label="Latitude and longitude"
        placeholder="-31.957, 151.426"
        autoFocus={initialText === ''}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        value={text}
        hint={hint}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
          onEdit();
        }}
      />
      <TextField
        label="Name (optional)"
        placeholder="Dropped pin"
        returnKeyType="done"
        characterLimit={MAX_STOP_NAME_LENGTH}
        hint="Pins are private, and not verified."
        value={name}
        onChangeText={(newName) => {
          setName(newName);
          onEdit();
        }}
        onSubmitEditing={submitLocation}
      />
      <Button label={submitLabel} icon="plus" onPress={submitLocation} />
    </>
  );
}

export function CustomLocationSheet({
  isOpen,
  timeline: { itinerary },
  position,
  actions,
  ...props
}: DestinationSheetProps): ReactNode {
  const [destination, setDestination] = useState(props.destination);
  const { setIsDirty, requestClose } = useDiscardGuard(actions.closeSheet);
  const { previous, next } = findAdjacentStops(itinerary, destination);
  const adjacentStop = previous ?? next;
  const dayIndex = itinerary.days.findIndex(({ id }) => id === destination.dayId);

  function addLocation(location: Coordinates & { name: string }): void {
    const place = snapshotCustomLocation({ ...location, landscape: adjacentStop?.landscape });
    if (actions.addStop(place, destination)) actions.closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Add a pin"
      subtitle={describeDestination(itinerary, destination)}
      onClose={requestClose}
    >
      {canChooseDay(itinerary, destination) && (
        <View className="-mx-4 -my-1">
          <DayChips
            days={itinerary.days}
            selectedDayId={destination.dayId}
            onSelect={(dayId) => setDestination({ dayId })}
          />
        </View>
      )}
      <CustomLocationForm
        initialText={position ? formatCoordinates(position) : ''}
        adjacentStop={adjacentStop}
        submitLabel={`Add to Day ${dayIndex + 1}`}
        onEdit={() => setIsDirty(true)}
        onSubmit={addLocation}
      />
    </Sheet>
  );
}
