import type { State } from '@/shared/api';

import type { Day, Itinerary, Stop } from './itinerary';

export function listStops(itinerary: Itinerary): Stop[] {
  return itinerary.days.flatMap((day) => day.stops);
}

export function countStops(itinerary: Itinerary): number {
  return itinerary.days.reduce((stopCount, day) => stopCount + day.stops.length, 0);
}

export function findStop(itinerary: Itinerary, stopId: string): { day: Day; stop: Stop } | null {
  for (const day of itinerary.days) {
    const stop = day.stops.find(({ id }) => id === stopId);
    if (stop) return { day, stop };
  }
  return null;
}

/** Returns the states that the stops lie in, in the order first visited. */
export function listStates(itinerary: Itinerary): State[] {
  return [...new Set(listStops(itinerary).flatMap((stop) => stop.state ?? []))];
}
