import { DEFAULT_STAY_DURATION_MIN } from '../../config/defaults';
import type { Itinerary, PlaceSnapshot, Stop } from '../itinerary';
import { ItineraryLimitError, MAX_STAY_DURATION_MIN, normaliseNote } from '../limits';
import { normaliseCustomLocationName } from '../place-snapshot';
import { findStop, getNewStopIndex } from '../selectors';
import { insertItem, mergeChanges, replaceDay } from './replace-days';
import { getOppositeDirection, getTrackDirections, setTrackDirections } from './track-directions';

/** `index` is the stop's index in the day after the edit. Default: see `getNewStopIndex`. */
export type StopDestination = { dayId: string; index?: number };

function replaceStop(
  itinerary: Itinerary,
  stopId: string,
  buildChanges: (stop: Stop) => Partial<Stop>,
): Itinerary {
  const found = findStop(itinerary, stopId);
  if (!found) return itinerary;
  const changedStop = mergeChanges(found.stop, buildChanges(found.stop));
  if (changedStop === found.stop) return itinerary;
  return replaceDay(itinerary, found.day.id, (day) => ({
    ...day,
    stops: day.stops.map((stop) => (stop.id === stopId ? changedStop : stop)),
  }));
}

export function addStop(itinerary: Itinerary, stop: Stop, destination: StopDestination): Itinerary {
  const day = itinerary.days.find(({ id }) => id === destination.dayId);
  // A sync from another device can remove the day while a sheet still refers to it.
  if (!day) throw new ItineraryLimitError('That day is no longer in this trip.');
  const index = destination.index ?? getNewStopIndex(itinerary, day);
  return replaceDay(itinerary, day.id, () => ({
    ...day,
    stops: insertItem(day.stops, stop, index),
  }));
}

export function removeStop(itinerary: Itinerary, stopId: string): Itinerary {
  const found = findStop(itinerary, stopId);
  if (!found) return itinerary;
  return replaceDay(itinerary, found.day.id, (day) => ({
    ...day,
    stops: day.stops.filter((stop) => stop.id !== stopId),
  }));
}

export function moveStop(
  itinerary: Itinerary,
  stopId: string,
  destination: Required<StopDestination>,
): Itinerary {
  const found = findStop(itinerary, stopId);
  if (!found) return itinerary;
  const lastIndex = found.day.stops.length - 1;
  const indexInSameDay = Math.max(0, Math.min(destination.index, lastIndex));
  if (found.day.id === destination.dayId && found.stop.order === indexInSameDay) return itinerary;
  return addStop(removeStop(itinerary, stopId), found.stop, destination);
}

/**
 * Orders a day's stops as `stopIds`, and keeps the direction of every track. Changes nothing unless
 * `stopIds` names exactly those stops.
 */
export function reorderStops(itinerary: Itinerary, dayId: string, stopIds: string[]): Itinerary {
  const reordered = replaceDay(itinerary, dayId, (day) => {
    const stops = [...new Set(stopIds)].flatMap((id) => day.stops.filter((stop) => stop.id === id));
    const isPermutation = stops.length === day.stops.length && stops.length === stopIds.length;
    const isChanged = stops.some((stop, index) => stop.order !== index);
    return isPermutation && isChanged ? { ...day, stops } : day;
  });
  if (reordered === itinerary) return itinerary;
  return setTrackDirections(reordered, getTrackDirections(itinerary));
}

export function setStopNote(itinerary: Itinerary, stopId: string, note: string): Itinerary {
  return replaceStop(itinerary, stopId, () => ({ note: normaliseNote(note) }));
}

export function setStayDuration(
  itinerary: Itinerary,
  stopId: string,
  stayDurationMin: number,
): Itinerary {
  if (!(stayDurationMin >= 0 && stayDurationMin <= MAX_STAY_DURATION_MIN)) {
    throw new ItineraryLimitError('A stay can last up to 24 hours. Add a rest day to stay longer.');
  }
  return replaceStop(itinerary, stopId, () => ({ stayDurationMin: Math.round(stayDurationMin) }));
}

/** Renames a custom location. A place keeps its name. */
export function renameStop(itinerary: Itinerary, stopId: string, name: string): Itinerary {
  return replaceStop(itinerary, stopId, (stop) =>
    stop.placeId === null ? { name: normaliseCustomLocationName(name) } : {},
  );
}

/** Keeps the stop's id, index and note, and a length of stay that the user changed. */
export function replaceStopPlace(
  itinerary: Itinerary,
  stopId: string,
  place: PlaceSnapshot,
): Itinerary {
  return replaceStop(itinerary, stopId, ({ id, order, note, category, stayDurationMin }) => {
    const hasDefaultStay = stayDurationMin === DEFAULT_STAY_DURATION_MIN[category];
    return {
      ...place,
      id,
      order,
      note,
      stayDurationMin: hasDefaultStay ? DEFAULT_STAY_DURATION_MIN[place.category] : stayDurationMin,
      trackDirection: 'auto',
    };
  });
}

export function reverseTrack(itinerary: Itinerary, stopId: string): Itinerary {
  const direction = getTrackDirections(itinerary).get(stopId);
  if (!direction) return itinerary;
  return replaceStop(itinerary, stopId, () => ({
    trackDirection: getOppositeDirection(direction),
  }));
}
