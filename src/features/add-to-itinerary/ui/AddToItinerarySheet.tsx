import { useEffect, useRef, type ReactNode } from 'react';

import { useItineraries } from '@/entities/itinerary';
import type { PlaceRead } from '@/shared/api';
import { Sheet } from '@/shared/ui';

import { addPlaceToDay, addPlaceToNewDay, addPlaceToNewItinerary } from '../model/add-place';
import { DestinationPicker } from './DestinationPicker';

type AddToItinerarySheetProps = {
  /** The sheet is open while this is not null. */
  place: PlaceRead | null;
  onClose: () => void;
};

/** Asks which itinerary and day `place` goes in, adds it, and confirms with a toast. */
export function AddToItinerarySheet({ place, onClose }: AddToItinerarySheetProps): ReactNode {
  const itineraries = useItineraries();
  // A double tap can land before the sheet has started to close.
  const hasSelectedRef = useRef(false);
  useEffect(() => {
    if (place) hasSelectedRef.current = false;
  }, [place]);

  function handleSelect(addPlace: () => void): void {
    if (hasSelectedRef.current) return;
    hasSelectedRef.current = true;
    onClose();
    addPlace();
  }

  return (
    <Sheet
      isOpen={place !== null}
      title="Add to itinerary"
      subtitle={place?.name}
      onClose={onClose}
    >
      {place && (
        <DestinationPicker
          placeId={place.id}
          itineraries={itineraries}
          onSelectDay={({ id }, day) => handleSelect(() => addPlaceToDay(place, id, day))}
          onSelectNewDay={(itinerary) => handleSelect(() => addPlaceToNewDay(place, itinerary))}
          onSelectNewItinerary={() => handleSelect(() => void addPlaceToNewItinerary(place))}
        />
      )}
    </Sheet>
  );
}
