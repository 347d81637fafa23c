import { listStops, type Itinerary } from '@/entities/itinerary';

export type ShareOptions = {
  includesDates: boolean;
  includesCustomLocations: boolean;
  includesNotes: boolean;
};

export const MIN_SHARED_STOP_COUNT = 2;

export function countCustomLocations(itinerary: Itinerary): number {
  return listStops(itinerary).filter((stop) => stop.placeId === null).length;
}

export function countNotes(itinerary: Itinerary): number {
  const notes = [...itinerary.days, ...listStops(itinerary)].map(({ note }) => note);
  return [itinerary.notes, ...notes].filter(Boolean).length;
}

/** Counts the places of `original` that `preview` lacks, because they are no longer listed. */
export function countUnlistedPlaces(original: Itinerary, preview: Itinerary): number {
  const countPlaces = (itinerary: Itinerary): number =>
    listStops(itinerary).length - countCustomLocations(itinerary);
  return countPlaces(original) - countPlaces(preview);
}

/** Turns on only the options whose content `publicItinerary` already shows. */
export function getInitialOptions(publicItinerary: Itinerary | undefined): ShareOptions {
  return {
    includesDates: Boolean(publicItinerary?.startDate),
    includesCustomLocations: Boolean(publicItinerary && countCustomLocations(publicItinerary)),
    includesNotes: Boolean(publicItinerary && countNotes(publicItinerary)),
  };
}
