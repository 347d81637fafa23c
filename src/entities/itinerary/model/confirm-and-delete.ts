import { confirmAction, showToast } from '@/shared/ui';

import { itineraryStore } from './instances';
import type { Itinerary } from './itinerary';

/** Asks first, and then offers to undo. `onConfirm` runs just before the deletion. */
export async function confirmAndDeleteItinerary(
  { id, title }: Itinerary,
  onConfirm?: () => void,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this trip?',
    message: `“${title}” will be deleted with its stops and notes.`,
    confirmLabel: 'Delete trip',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  onConfirm?.();
  const restoreItinerary = itineraryStore.deleteItinerary(id);
  showToast({
    message: 'Trip deleted',
    icon: 'trash-can-outline',
    action: { label: 'Undo', onPress: restoreItinerary },
  });
}
