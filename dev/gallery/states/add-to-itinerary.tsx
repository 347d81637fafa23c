import type { ReactNode } from 'react';

import type { Itinerary } from '@/entities/itinerary';
import { DestinationPicker } from '@/features/add-to-itinerary/ui/DestinationPicker';
import { Screen, Sheet } from '@/shared/ui';

import { buildLongItinerary, ITINERARIES } from '../fixtures/itineraries';
import { PLACES } from '../fixtures/places';
import { ignoreEvent, type GalleryStates } from '../gallery-state';

function renderSheet(itineraries: Itinerary[], place = PLACES.polblue): ReactNode {
  return (
    <Screen>
      <Sheet isOpen title="Add to itinerary" subtitle={place.name} onClose={ignoreEvent}>
        <DestinationPicker
          placeId={place.id}
          itineraries={itineraries}
          onSelectDay={ignoreEvent}
          onSelectNewDay={ignoreEvent}
          onSelectNewItinerary={ignoreEvent}
        />
      </Sheet>
    </Screen>
  );
}

export const states: GalleryStates = {
  empty: () => renderSheet([]),
  full: () => renderSheet([ITINERARIES.barrington, ITINERARIES.longNames, ITINERARIES.empty]),
  'long-names': () => renderSheet([ITINERARIES.longNames], PLACES.longName),
  'many-days': () => renderSheet([buildLongItinerary(60, 4)]),
};
