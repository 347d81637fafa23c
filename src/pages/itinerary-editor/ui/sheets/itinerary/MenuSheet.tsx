import type { ReactNode } from 'react';

import { formatDateRange, reverseItinerary } from '@/entities/itinerary';
import { formatCount, joinDetails } from '@/shared/lib';
import { ListGroup, ListRow, Sheet } from '@/shared/ui';

import { RouteChecks } from '../../RouteChecks';
import { SaveStatus } from '../../SaveStatus';
import type { ItinerarySheetProps } from '../sheet-props';
import { ROAD_PREFERENCE_TEXTS } from './RoadPreferenceSheet';

export function MenuSheet({ isOpen, timeline, isDraft, actions }: ItinerarySheetProps): ReactNode {
  const { itinerary, days, stops } = timeline;

  function closeBefore(action: () => void): () => void {
    return () => {
      actions.closeSheet();
      action();
    };
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={itinerary.title}
      subtitle={joinDetails(formatCount(days.length, 'day'), formatCount(stops.length, 'stop'))}
      onClose={actions.closeSheet}
    >
      <SaveStatus
        itineraryId={itinerary.id}
        isDraft={isDraft}
        onSave={closeBefore(actions.saveItinerary)}
      />
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title="Rename"
          onPress={() => actions.openSheet({ kind: 'title' })}
        />
        <ListRow
          icon="calendar-outline"
          title="Dates"
          value={formatDateRange(itinerary) ?? 'Not set'}
          onPress={() => actions.openSheet({ kind: 'startDate' })}
        />
        <ListRow
          icon="road-variant"
          title="Roads"
          value={ROAD_PREFERENCE_TEXTS[itinerary.roadPreference].title}
          onPress={() => actions.openSheet({ kind: 'roadPreference' })}
        />
        <ListRow
          icon="note-text-outline"
          title="Trip notes"
          onPress={() => actions.openSheet({ kind: 'notes' })}
        />
      </ListGroup>
      <RouteChecks timeline={timeline} actions={actions} />
      <ListGroup>
        {itinerary.planRequest && (
          <ListRow
            icon="shuffle-variant"
            title="Try another route"
            trailing={null}
            onPress={closeBefore(actions.replanItinerary)}
          />
        )}
        {stops.length > 1 && (
          <ListRow
            icon="swap-vertical"
            title="Reverse the trip"
            trailing={null}
            onPress={closeBefore(() =>
              actions.applyEdit(reverseItinerary, { message: 'Trip reversed' }),
            )}
          />
        )}
        <ListRow
          icon="account-group-outline"
          title="Share with the community"
          onPress={closeBefore(actions.shareItinerary)}
        />
        <ListRow
          icon="content-copy"
          title="Duplicate"
          trailing={null}
          onPress={closeBefore(actions.duplicateItinerary)}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title="Delete trip"
          onPress={closeBefore(actions.deleteItinerary)}
        />
      </ListGroup>
    </Sheet>
  );
}
