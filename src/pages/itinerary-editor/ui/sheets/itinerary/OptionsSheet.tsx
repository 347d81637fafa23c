import type { ReactNode } from 'react';

import { formatDateRange, formatItinerarySize, reverseItinerary } from '@/entities/itinerary';
import { ListGroup, ListRow, MenuSheet } from '@/shared/ui';

import { RouteChecks } from '../../RouteChecks';
import { SaveStatus } from '../../SaveStatus';
import type { ItinerarySheetProps } from '../sheet-props';
import { ROAD_PREFERENCE_TEXTS } from './RoadPreferenceSheet';

export function OptionsSheet({
  isOpen,
  timeline,
  isDraft,
  actions,
}: ItinerarySheetProps): ReactNode {
  const { itinerary, stops } = timeline;

  const replanItem = {
    icon: 'shuffle-variant',
    title: 'Try another route',
    onPress: actions.replanItinerary,
  } as const;
  const reverseItem = {
    icon: 'swap-vertical',
    title: 'Reverse the trip',
    onPress: () => actions.applyEdit(reverseItinerary, { message: 'Trip reversed' }),
  } as const;

  function saveItinerary(): void {
    actions.closeSheet();
    actions.saveItinerary();
  }

  return (
    <MenuSheet
      isOpen={isOpen}
      title={itinerary.title}
      subtitle={formatItinerarySize(itinerary)}
      onClose={actions.closeSheet}
      items={[
        ...(itinerary.planRequest ? [replanItem] : []),
        ...(stops.length > 1 ? [reverseItem] : []),
        {
          icon: 'account-group-outline',
          title: 'Share with the community',
          onPress: actions.shareItinerary,
        },
        { icon: 'content-copy', title: 'Duplicate', onPress: actions.duplicateItinerary },
        {
          icon: 'trash-can-outline',
          title: 'Delete trip',
          isDestructive: true,
          onPress: actions.deleteItinerary,
        },
      ]}
    >
      <SaveStatus itineraryId={itinerary.id} isDraft={isDraft} onSave={saveItinerary} />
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
    </MenuSheet>
  );
}
