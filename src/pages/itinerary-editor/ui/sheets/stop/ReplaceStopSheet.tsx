import type { ReactNode } from 'react';

import { replaceStopPlace, snapshotPlace } from '@/entities/itinerary';
import { PlacePickerSheet } from '@/entities/place';
import type { PlaceRead } from '@/shared/api';

import { SuggestionList } from '../add-stop/SuggestionList';
import type { StopSheetProps } from '../sheet-props';

export function ReplaceStopSheet({
  isOpen,
  timeline,
  timelineStop,
  actions,
}: StopSheetProps): ReactNode {
  const { stop } = timelineStop;

  function replacePlace(place: PlaceRead): void {
    actions.closeAndEdit(
      (itinerary) => replaceStopPlace(itinerary, stop.id, snapshotPlace(place)),
      {
        message: `Replaced with ${place.name}`,
      },
    );
  }

  return (
    <PlacePickerSheet
      isOpen={isOpen}
      title="Replace this stop"
      subtitle={stop.name}
      onClose={actions.closeSheet}
      onSelect={replacePlace}
      idleContent={
        <SuggestionList
          itinerary={timeline.itinerary}
          area={{ kind: 'nearby', name: stop.name, centre: { lat: stop.lat, lng: stop.lng } }}
          initialCategory={stop.placeId === null ? null : stop.category}
          onSelect={replacePlace}
        />
      }
    />
  );
}
