import {
  formatClockTime,
  snapshotFuelStop,
  type PlaceSnapshot,
  type Timeline,
} from '@/entities/itinerary';
import { formatDistance, joinDetails, type Units } from '@/shared/lib';

export type PinDescription = { place: PlaceSnapshot; detail: string };

/** Describes the stop or fuel pin `pinId`. Returns null when the route has no such pin. */
export function describePin(
  timeline: Timeline,
  pinId: string | null,
  units: Units,
): PinDescription | null {
  for (const { stop, leg, number, dayIndex, arrival } of timeline.stops) {
    const dayLabel = `Day ${dayIndex + 1}`;
    if (stop.id === pinId) {
      const time = arrival && formatClockTime(arrival, timeline.days[dayIndex]?.departure);
      return { place: stop, detail: joinDetails(`Stop ${number}`, dayLabel, time) };
    }
    const fuelStop = leg?.fuelStops.find(({ placeId }) => placeId === pinId);
    if (leg && fuelStop) {
      const remainingKm = Math.max(0, leg.distanceKm - fuelStop.fromStart.distanceKm);
      const detail = joinDetails(
        dayLabel,
        `${formatDistance(remainingKm, units)} before stop ${number}`,
      );
      return { place: snapshotFuelStop(fuelStop), detail };
    }
  }
  return null;
}
