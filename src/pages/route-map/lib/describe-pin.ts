import {
  formatClockTime,
  snapshotFuelStop,
  type PlaceSnapshot,
  type Timeline,
} from '@/entities/itinerary';
import { formatDistance, joinDetails, type Units } from '@/shared/lib';
import { findFuelStop } from '@/widgets/route-overview';

export type PinDescription = { place: PlaceSnapshot; detail: string };

/** Describes the stop or fuel pin `pinId`. Returns null when the route has no such pin. */
export function describePin(
  timeline: Timeline,
  pinId: string,
  selectedDayIndex: number | null,
  units: Units,
): PinDescription | null {
  const timelineStop = timeline.stops.find(({ stop }) => stop.id === pinId);
  if (timelineStop) {
    const { stop, number, dayIndex, arrival } = timelineStop;
    const time = arrival && formatClockTime(arrival, timeline.days[dayIndex]?.departure);
    return { place: stop, detail: joinDetails(`Stop ${number}`, `Day ${dayIndex + 1}`, time) };
  }
  const found = findFuelStop(timeline, pinId, selectedDayIndex);
  if (!found) return null;
  const { fuelStop, legEnd, remainingKm } = found;
  const position = `${formatDistance(remainingKm, units)} before stop ${legEnd.number}`;
  return {
    place: snapshotFuelStop(fuelStop),
    detail: joinDetails(`Day ${legEnd.dayIndex + 1}`, position),
  };
}
