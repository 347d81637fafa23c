import type { ReactNode } from 'react';

import { formatItinerarySize, useItineraries } from '@/entities/itinerary';
import { EmptyState, ListGroup, ListRow, Sheet } from '@/shared/ui';

type ItineraryPickerSheetProps = {
  isOpen: boolean;
  onSelect: (itineraryId: string) => void;
  onPlan: () => void;
  onClose: () => void;
};

function ItineraryOptions({ onSelect, onPlan, onClose }: ItineraryPickerSheetProps): ReactNode {
  const itineraries = useItineraries();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  if (itineraries.length === 0) {
    return (
      <EmptyState
        icon="map-marker-path"
        title="No trips to share yet"
        message="Plan one, make it your own, then share it from here."
        action={{ label: 'Plan a trip', variant: 'primary', onPress: () => closeAndRun(onPlan) }}
      />
    );
  }
  return (
    <ListGroup>
      {itineraries.map((itinerary) => (
        <ListRow
          key={itinerary.id}
          icon="map-outline"
          title={itinerary.title}
          subtitle={formatItinerarySize(itinerary)}
          onPress={() => closeAndRun(() => onSelect(itinerary.id))}
        />
      ))}
    </ListGroup>
  );
}

export function ItineraryPickerSheet(props: ItineraryPickerSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} title="Which trip?" onClose={props.onClose}>
      <ItineraryOptions {...props} />
    </Sheet>
  );
}
