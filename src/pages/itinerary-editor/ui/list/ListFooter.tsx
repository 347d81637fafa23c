import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Timeline } from '@/entities/itinerary';
import { Button, ListGroup, ListRow } from '@/shared/ui';
import { getNight, NightDivider } from '@/widgets/route-overview';

import type { EditorActions } from '../../model/editor-actions';
import { RouteChecks } from '../RouteChecks';
import { SaveStatus } from '../SaveStatus';

type ListFooterProps = {
  timeline: Timeline;
  dayIndex: number | null;
  isDraft: boolean;
  actions: EditorActions;
};

export function ListFooter({ timeline, dayIndex, isDraft, actions }: ListFooterProps): ReactNode {
  const { itinerary, days, stops } = timeline;

  if (dayIndex !== null && dayIndex < days.length - 1) {
    const night = getNight(days[dayIndex]);
    return (
      <View className="px-4 pb-6">
        {night && <NightDivider night={night} />}
        <Button
          label={`On to Day ${dayIndex + 2}`}
          icon="arrow-right"
          variant="outline"
          size="medium"
          className="mt-4"
          onPress={() => actions.selectDay(dayIndex + 1)}
        />
      </View>
    );
  }
  return (
    <View className="gap-4 px-4 py-6">
      {stops.length > 1 && (
        <RouteChecks title="Before you go" timeline={timeline} actions={actions} />
      )}
      {itinerary.notes !== '' && (
        <ListGroup>
          <ListRow
            title="Trip notes"
            subtitle={itinerary.notes}
            onPress={() => actions.openSheet({ kind: 'notes' })}
          />
        </ListGroup>
      )}
      <SaveStatus itineraryId={itinerary.id} isDraft={isDraft} onSave={actions.saveItinerary} />
    </View>
  );
}
