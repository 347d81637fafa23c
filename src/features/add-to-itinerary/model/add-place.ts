import { FREE_DAY_LIMIT, hasCapability, openPaywall } from '@/entities/entitlement';
import {
  addStop,
  appendDayWithStop,
  confirmAndAddItinerary,
  createDay,
  createItinerary,
  createStop,
  editItinerary,
  MAX_TITLE_LENGTH,
  runWithinLimits,
  snapshotPlace,
  type Day,
  type Itinerary,
  type ItineraryEdit,
} from '@/entities/itinerary';
import type { PlaceRead } from '@/shared/api';
import { navigationRef } from '@/shared/navigation';
import { showToast } from '@/shared/ui';

function showAddedToast(message: string, itineraryId: string): void {
  const onPress = (): void => navigationRef.navigate('ItineraryEditor', { itineraryId });
  showToast({ message, icon: 'check', action: { label: 'View trip', onPress } });
}

function applyEdit(itineraryId: string, dayIndex: number, edit: ItineraryEdit): void {
  if (runWithinLimits(() => editItinerary(itineraryId, edit))) {
    showAddedToast(`Added to Day ${dayIndex + 1}`, itineraryId);
  }
}

export function addPlaceToDay(place: PlaceRead, itineraryId: string, day: Day): void {
  const stop = createStop(snapshotPlace(place));
  applyEdit(itineraryId, day.index, (itinerary) => addStop(itinerary, stop, { dayId: day.id }));
}

/** Opens the paywall first when the new day is beyond the free limit. */
export function addPlaceToNewDay(place: PlaceRead, { id, days }: Itinerary): void {
  const addToNewDay = (): void =>
    applyEdit(id, days.length, (itinerary) =>
      appendDayWithStop(itinerary, createStop(snapshotPlace(place))),
    );
  if (days.length < FREE_DAY_LIMIT || hasCapability('unlimitedDays')) addToNewDay();
  else openPaywall('unlimitedDays', addToNewDay);
}

export async function addPlaceToNewItinerary(place: PlaceRead): Promise<void> {
  const title = `Trip to ${place.name}`;
  const itinerary = createItinerary({
    ...(title.length <= MAX_TITLE_LENGTH && { title }),
    days: [createDay({ stops: [createStop(snapshotPlace(place))] })],
  });
  const itineraryId = await confirmAndAddItinerary(itinerary, {
    replacesDraft: !hasCapability('saveItineraries'),
  });
  if (itineraryId !== null) showAddedToast('Added to Day 1 of a new trip', itineraryId);
}
