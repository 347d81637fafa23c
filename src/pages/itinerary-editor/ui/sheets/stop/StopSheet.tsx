import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  addRestDay,
  formatClockTime,
  formatMinuteOfDay,
  MAX_STAY_DURATION_MIN,
  reverseTrack,
  setStayDuration,
} from '@/entities/itinerary';
import { buildMapUrl, formatCoordinates, formatDuration, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Button, ListGroup, ListRow, openLink, Sheet, StepperRow } from '@/shared/ui';
import { describeCategory, describeStopTime } from '@/widgets/route-overview';

import { findAdjacentDestination } from '../../../model/stop-moves';
import { NoteRow } from '../NoteRow';
import type { StopSheetProps } from '../sheet-props';

const STAY_STEP_MIN = 15;

const MOVE_STEPS = [
  { step: -1, label: 'Move earlier', icon: 'arrow-up' },
  { step: 1, label: 'Move later', icon: 'arrow-down' },
] as const;

function StayRow({ timelineStop, timelineDay, actions }: StopSheetProps): ReactNode {
  const { stop, departure } = timelineStop;
  return (
    <StepperRow
      icon="timer-sand"
      title="Stay"
      subtitle={
        departure ? `Until ${formatClockTime(departure, timelineDay.departure)}` : undefined
      }
      label="length of stay"
      value={stop.stayDurationMin}
      min={0}
      max={MAX_STAY_DURATION_MIN}
      step={STAY_STEP_MIN}
      formatValue={formatDuration}
      onChange={(minutes) =>
        actions.applyEdit((itinerary) => setStayDuration(itinerary, stop.id, minutes))
      }
    />
  );
}

export function StopSheet(props: StopSheetProps): ReactNode {
  const { isOpen, timeline, timelineDay, timelineStop, actions } = props;
  const { day } = timelineDay;
  const { stop, leg } = timelineStop;
  const { id: stopId, placeId } = stop;
  const time = describeStopTime({ ...timelineStop, dayDeparture: timelineDay.departure });
  const subtitle = joinDetails(describeCategory(stop, useUnits()), `Day ${day.index + 1}`, time);

  return (
    <Sheet isOpen={isOpen} title={stop.name} subtitle={subtitle} onClose={actions.closeSheet}>
      <ListGroup>
        {!leg && (
          <ListRow
            icon="clock-outline"
            title="Leave at"
            value={formatMinuteOfDay(day.departureMinute)}
            onPress={() => actions.openSheet({ kind: 'departure', dayId: day.id })}
          />
        )}
        {leg && stop !== day.stops.at(-1) && <StayRow {...props} />}
        {timelineStop.isOvernight && (
          <ListRow
            icon="weather-night"
            title="Stay another night"
            trailing={null}
            onPress={() =>
              actions.closeAndEdit((itinerary) => addRestDay(itinerary, day.index + 1), {
                message: 'Rest day added',
              })
            }
          />
        )}
        <NoteRow note={stop.note} onPress={() => actions.openSheet({ kind: 'stopNote', stopId })} />
        {stop.track && (
          <ListRow
            icon="swap-horizontal"
            title="Drive it the other way"
            subtitle="The route follows this track from end to end."
            trailing={null}
            onPress={() =>
              actions.closeAndEdit((itinerary) => reverseTrack(itinerary, stopId), {
                message: 'Track reversed',
              })
            }
          />
        )}
        {placeId === null && (
          <ListRow
            icon="pencil-outline"
            title="Rename pin"
            onPress={() => actions.openSheet({ kind: 'stopName', stopId })}
          />
        )}
      </ListGroup>
      <View className="flex-row flex-wrap gap-2.5">
        {MOVE_STEPS.map(({ step, ...buttonProps }) => (
          <Button
            key={step}
            {...buttonProps}
            variant="outline"
            size="medium"
            className="min-w-[48%] grow"
            isDisabled={!findAdjacentDestination(timeline.itinerary, stopId, step)}
            onPress={() => {
              actions.closeSheet();
              actions.moveStopByStep(stopId, step);
            }}
          />
        ))}
      </View>
      <ListGroup>
        <ListRow
          icon="calendar-arrow-right"
          title="Move to a day"
          onPress={() => actions.openSheet({ kind: 'moveStop', stopId })}
        />
        <ListRow
          icon="find-replace"
          title="Replace with a place nearby"
          onPress={() => actions.openSheet({ kind: 'replaceStop', stopId })}
        />
        <ListRow
          icon="open-in-new"
          title="Open in Maps"
          subtitle={formatCoordinates(stop)}
          onPress={() => void openLink(buildMapUrl(stop))}
        />
        {placeId !== null && (
          <ListRow
            icon="information-outline"
            title="About this place"
            onPress={() => {
              actions.closeSheet();
              actions.openPlace(placeId);
            }}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title="Remove stop"
          onPress={() => {
            actions.closeSheet();
            actions.removeStop(stopId);
          }}
        />
      </ListGroup>
    </Sheet>
  );
}
