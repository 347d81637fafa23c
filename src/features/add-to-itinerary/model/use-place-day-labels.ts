import { useMemo } from 'react';

import { useItineraries, type Itinerary } from '@/entities/itinerary';

/** Returns "In Day 2", for the first day that has the place, by place id. */
export function buildPlaceDayLabels(itinerary: Itinerary | undefined): Map<string, string> {
  const labels = new Map<string, string>();
  for (const day of itinerary?.days ?? []) {
    for (const { placeId } of day.stops) {
      if (placeId !== null && !labels.has(placeId)) labels.set(placeId, `In Day ${day.index + 1}`);
    }
  }
  return labels;
}

/** The labels of the most recently edited itinerary, which is the one that the sheet opens on. */
export function usePlaceDayLabels(): Map<string, string> {
  const [itinerary] = useItineraries();
  return useMemo(() => buildPlaceDayLabels(itinerary), [itinerary]);
}
