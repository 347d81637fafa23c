import type { Itinerary } from './itinerary';
import { countStops } from './selectors';

const MAX_DAY_COUNT = 400;
const MAX_STOP_COUNT = 1500;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_STOP_NAME_LENGTH = 80;
export const MAX_STAY_DURATION_MIN = 24 * 60;
const MAX_ITINERARY_COUNT = 500;
const MAX_SERIALISED_BYTES = 1_500_000;

/** Thrown by an edit that would break a limit. `message` is fit to display. */
export class ItineraryLimitError extends Error {
  override name = 'ItineraryLimitError';
}

/** An input's length limit can cut an emoji in half, and the server rejects the remaining half. */
export function removeLoneSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '');
}

export function normaliseNote(note: string): string {
  if (note.length > MAX_NOTE_LENGTH) {
    throw new ItineraryLimitError('A note can have up to 2,000 characters.');
  }
  return removeLoneSurrogates(note);
}

export function assertCountLimits(itinerary: Itinerary): void {
  if (itinerary.days.length > MAX_DAY_COUNT) {
    throw new ItineraryLimitError('A trip can have up to 400 days.');
  }
  if (countStops(itinerary) > MAX_STOP_COUNT) {
    throw new ItineraryLimitError('A trip can have up to 1,500 stops.');
  }
}

export function assertItineraryCount(itineraryCount: number): void {
  if (itineraryCount > MAX_ITINERARY_COUNT) {
    throw new ItineraryLimitError('You can keep up to 500 trips. Delete one to make room.');
  }
}

function measureSerialisedBytes(itinerary: Itinerary): number {
  return new TextEncoder().encode(JSON.stringify(itinerary)).length;
}

/** Throws when `itinerary` exceeds the size limit, unless it is smaller than `previous`. */
export function assertSizeLimit(itinerary: Itinerary, previous?: Itinerary): void {
  const byteCount = measureSerialisedBytes(itinerary);
  if (byteCount <= MAX_SERIALISED_BYTES) return;
  if (previous && byteCount < measureSerialisedBytes(previous)) return;
  throw new ItineraryLimitError(
    'This trip has reached its size limit of 1.5 MB. Shorten some notes or split it in two.',
  );
}
