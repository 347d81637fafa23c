import type { ReactNode } from 'react';

import {
  addDay,
  addRestDay,
  formatClockTime,
  formatDayDate,
  formatMinuteOfDay,
  formatTotals,
  removeDay,
  setRestDay,
} from '@/entities/itinerary';
import { formatCount, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { ListGroup, ListRow, Sheet, SwitchRow } from '@/shared/ui';

import { NoteRow } from '../NoteRow';
import type { DaySheetProps } from '../sheet-props';

/** Both ends stay fixed, so fewer waypoints than this have only one order. */
const MIN_OPTIMISABLE_WAYPOINT_COUNT = 4;

export function DaySheet({ isOpen, timeline, timelineDay, actions }: DaySheetProps): ReactNode {
  const units = useUnits();
  const { day, date, totals, sunset, origin } = timelineDay;
  const dayId = day.id;
  const dayName = `Day ${day.index + 1}`;
  const stopCount = day.stops.length;
  const hasOtherDays = timeline.days.length > 1;
  const subtitle = joinDetails(
    stopCount > 0 && formatTotals(totals, units),
    sunset && `Sunset ${formatClockTime(sunset)}`,
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={joinDetails(dayName, date && formatDayDate(date))}
      subtitle={subtitle}
      onClose={actions.closeSheet}
    >
      <ListGroup>
        {!date && (
          <ListRow
            icon="calendar-outline"
            title="Add dates"
            subtitle="For sunset times and seasonal closures"
            onPress={() => actions.openSheet({ kind: 'startDate' })}
          />
        )}
        {stopCount > 0 ? (
          <ListRow
            icon="clock-outline"
            title="Leave at"
            value={formatMinuteOfDay(day.departureMinute)}
            onPress={() => actions.openSheet({ kind: 'departure', dayId })}
          />
        ) : (
          <SwitchRow
            icon="campfire"
            title="Rest day"
            isOn={day.isRestDay}
            onChange={(isOn) =>
              actions.applyEdit((itinerary) => setRestDay(itinerary, dayId, isOn))
            }
          />
        )}
        <NoteRow note={day.note} onPress={() => actions.openSheet({ kind: 'dayNote', dayId })} />
        <ListRow
          icon="map-marker-plus-outline"
          title="Add a stop"
          onPress={() => actions.openSheet({ kind: 'addStop', destination: { dayId } })}
        />
        {stopCount + Number(origin !== null) >= MIN_OPTIMISABLE_WAYPOINT_COUNT && (
          <ListRow
            icon="auto-fix"
            title="Optimise this day"
            onPress={() => actions.openSheet({ kind: 'optimiseDay', dayId })}
          />
        )}
      </ListGroup>
      <ListGroup>
        {stopCount > 1 && (
          <ListRow
            icon="call-split"
            title="Split the day"
            onPress={() => actions.openSheet({ kind: 'splitDay', dayId })}
          />
        )}
        {hasOtherDays && (
          <ListRow
            icon="swap-vertical"
            title="Move this day"
            onPress={() => actions.openSheet({ kind: 'moveDay', dayId })}
          />
        )}
        <ListRow
          icon="calendar-plus"
          title="Insert a day before"
          trailing={null}
          onPress={() =>
            actions.closeAndEdit((itinerary) => addDay(itinerary, day.index), {
              message: `New ${dayName} added`,
            })
          }
        />
        <ListRow
          icon="campfire"
          title="Add a rest day after"
          trailing={null}
          onPress={() =>
            actions.closeAndEdit((itinerary) => addRestDay(itinerary, day.index + 1), {
              message: 'Rest day added',
            })
          }
        />
        {hasOtherDays && (
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={
              stopCount > 0 ? `Remove day and its ${formatCount(stopCount, 'stop')}` : 'Remove day'
            }
            onPress={() =>
              actions.closeAndEdit((itinerary) => removeDay(itinerary, dayId), {
                message: `${dayName} removed`,
                icon: 'trash-can-outline',
              })
            }
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
