import { confirmAction, showToast } from '@/shared/ui';

import { copyItinerary } from './factories';
import { itineraryStore } from './instances';
import type { Itinerary } from './itinerary';
import { ItineraryLimitError } from './limits';
import { countStops } from './selectors';
import { selectDraft } from './store/itinerary-store';

function hasContent(itinerary: Itinerary): boolean {
  const hasNote = itinerary.notes !== '' || itinerary.days.some((day) => day.note !== '');
  return hasNote || countStops(itinerary) > 0;
}

function confirmReplacement(draft: Itinerary): Promise<boolean> {
  return confirmAction({
    title: 'Replace your draft?',
    message: `You can keep one draft for free, so “${draft.title}” will be deleted. Basic saves every trip.`,
    confirmLabel: 'Replace draft',
    cancelLabel: 'Keep draft',
    isDestructive: true,
  });
}

/** Runs `action`. Shows an `ItineraryLimitError` as a toast, and then returns false. */
export function runWithinLimits(action: () => void): boolean {
  try {
    action();
    return true;
  } catch (error) {
    if (!(error instanceof ItineraryLimitError)) throw error;
    showToast({ message: error.message, isError: true });
    return false;
  }
}

/** Stores `itinerary` under a new id. Returns that id, or null when the user or a limit refuses. */
export async function confirmAndAddItinerary(
  itinerary: Itinerary,
  { replacesDraft }: { replacesDraft: boolean },
): Promise<string | null> {
  const draft = replacesDraft ? selectDraft(itineraryStore.state.getState()) : null;
  if (draft && hasContent(draft) && !(await confirmReplacement(draft))) return null;
  // A preview can be started twice, and the second start must not overwrite the first.
  const copy = copyItinerary(itinerary);
  if (!runWithinLimits(() => itineraryStore.addItinerary(copy))) return null;
  if (draft) itineraryStore.deleteItinerary(draft.id);
  return copy.id;
}
