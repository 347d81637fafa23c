import {
  CUSTOM_LOCATION_LABEL,
  formatClockTime,
  formatTimeZone,
  type PlaceSnapshot,
} from '@/entities/itinerary';
import { CATEGORY_LABELS } from '@/entities/place';
import {
  formatCoordinates,
  formatDistance,
  formatDuration,
  joinDetails,
  type Units,
} from '@/shared/lib';

import type { StopDetails } from '../model/stop-details';

type StopTimes = Pick<
  StopDetails,
  'stop' | 'arrival' | 'departure' | 'dayDeparture' | 'zoneShiftMin'
>;

/** Returns "Lookout", "Town · Fuel", "4WD track · 12 km", "Dropped pin" or an unnamed pin's position. */
export function describeCategory(place: PlaceSnapshot, units: Units): string {
  if (place.placeId === null) {
    return place.name === CUSTOM_LOCATION_LABEL ? formatCoordinates(place) : CUSTOM_LOCATION_LABEL;
  }
  return joinDetails(
    CATEGORY_LABELS[place.category],
    place.track && formatDistance(place.track.lengthKm, units),
    place.hasFuel && place.category !== 'fuel' && 'Fuel',
  );
}

/** Returns "Lookout · Stay 45 min". The ends of a day's drive have no length of stay. */
export function describeStop({ stop, leg, isLastOfDay }: StopDetails, units: Units): string {
  const hasStay = leg !== null && !isLastOfDay && stop.stayDurationMin > 0;
  return joinDetails(
    describeCategory(stop, units),
    hasStay && `Stay ${formatDuration(stop.stayDurationMin)}`,
  );
}

/** Returns "Leave 1:30 pm" at the start, else the arrival, with its zone where the clocks change. */
export function describeStopTime(times: StopTimes): string {
  const { stop, arrival, departure, dayDeparture, zoneShiftMin } = times;
  if (!arrival) return departure ? `Leave ${formatClockTime(departure)}` : 'Time unknown';
  const prefix = stop.track ? 'Finish ' : '';
  const suffix = zoneShiftMin === 0 ? '' : ` ${formatTimeZone(arrival)}`;
  return `${prefix}${formatClockTime(arrival, dayDeparture)}${suffix}`;
}
