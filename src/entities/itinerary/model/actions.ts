import { itineraryStore } from './instances';
import type { Itinerary, ItineraryEdit } from './itinerary';
import { selectRecord } from './store/itinerary-store';

export function getItinerary(id: string): Itinerary | null {
  return selectRecord(itineraryStore.state.getState(), id)?.itinerary ?? null;
}

/** Applies `edit` as one undo step, and stores the result. Throws `ItineraryLimitError`. */
export function editItinerary(id: string, edit: ItineraryEdit): void {
  itineraryStore.editItinerary(id, edit);
}

export function undoEdit(id: string): void {
  itineraryStore.undoEdit(id);
}

export function redoEdit(id: string): void {
  itineraryStore.redoEdit(id);
}
