import type { ReactNode } from 'react';

import { setRoadPreference } from '@/entities/itinerary';
import { RoadPreference, useIsOffline } from '@/shared/api';
import { ListGroup, ListRow, Notice, Sheet } from '@/shared/ui';

import type { ItinerarySheetProps } from '../sheet-props';

export const ROAD_PREFERENCE_TEXTS: Record<RoadPreference, { title: string; subtitle: string }> = {
  any: {
    title: 'Dirt is fine',
    subtitle: 'The quickest way. A 4WD track is never used as a mere shortcut.',
  },
  preferSealed: {
    title: 'Prefer bitumen',
    subtitle: 'Dirt only where there is no reasonable way around it.',
  },
};

export function RoadPreferenceSheet({ isOpen, timeline, actions }: ItinerarySheetProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Sheet
      isOpen={isOpen}
      title="Roads"
      subtitle="For every drive in this trip"
      onClose={actions.closeSheet}
    >
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          message="With no signal, a change here turns your drives into straight lines until you’re back in range. Undo brings them back."
        />
      )}
      <ListGroup>
        {Object.values(RoadPreference).map((roadPreference) => (
          <ListRow
            key={roadPreference}
            {...ROAD_PREFERENCE_TEXTS[roadPreference]}
            isSelected={roadPreference === timeline.itinerary.roadPreference}
            onPress={() =>
              actions.closeAndEdit((itinerary) => setRoadPreference(itinerary, roadPreference), {
                message: 'Roads changed',
              })
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
