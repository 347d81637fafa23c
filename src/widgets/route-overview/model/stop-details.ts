import type { Stop, TimelineDay, TimelineStop, ZonedTime } from '@/entities/itinerary';

/** The fields that a stop's card displays. An edit that does not affect the card leaves them equal. */
export type StopDetails = Omit<TimelineStop, 'stop' | 'distanceFromStartKm'> & {
  stop: Omit<Stop, 'order'>;
  dayDeparture: ZonedTime | null;
  isLastOfDay: boolean;
};

export function getStopDetails(entry: TimelineStop, { day, departure }: TimelineDay): StopDetails {
  const { distanceFromStartKm, ...displayedFields } = entry;
  const { order, ...stop } = entry.stop;
  return {
    ...displayedFields,
    stop,
    dayDeparture: departure,
    isLastOfDay: order === day.stops.length - 1,
  };
}
