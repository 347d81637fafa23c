import { focusManager, onlineManager } from '@tanstack/react-query';

import type { TextFileStore } from '@/shared/device';

import { itineraryStore, legCache, legRouter } from './instances';
import { listLegRequests, needsRouting, type LegRequest } from './legs/leg-requests';
import { selectListedRecords } from './store/itinerary-store';
import type { RecordState } from './store/record-store';

function listUsedRequests(): LegRequest[] {
  const records = Object.values(itineraryStore.state.getState().records);
  return records.flatMap(({ itinerary }) => listLegRequests(itinerary)).filter(needsRouting);
}

async function deleteUnusedLegFiles(): Promise<void> {
  // The legs of an unreadable row are unknown, and the row may be readable at the next launch.
  if (itineraryStore.state.getState().unreadableIds.length > 0) return;
  await legCache.deleteUnusedFiles(new Set(listUsedRequests().map(({ key }) => key)));
}

export async function loadItineraries(legFiles: TextFileStore): Promise<void> {
  await Promise.all([itineraryStore.loadRecords(), legCache.openFiles(legFiles)]);
  // A missing leg means an edit made offline. Reverting that edit needs the legs that it replaced.
  if (listUsedRequests().every(({ key }) => legCache.hasLeg(key))) await deleteUnusedLegFiles();
}

/** Removes a deleted account's itineraries, queued edits and leg files from the device. */
export async function clearAccountItineraries(userId: string): Promise<void> {
  await itineraryStore.removeAccountRecords(userId);
  await deleteUnusedLegFiles();
}

function updateStoredRequests(state: RecordState, previous: RecordState): void {
  const itineraries = selectListedRecords(state).map(({ itinerary }) => itinerary);
  const isEdit = itineraries.some((itinerary) => {
    const previousItinerary = previous.records[itinerary.id]?.itinerary;
    return previousItinerary !== undefined && previousItinerary !== itinerary;
  });
  legRouter.setStoredRequests(itineraries.flatMap(listLegRequests), { isEdit });
}

/** Routes missing legs after edits, on reconnection and on foregrounding. Returns the stop function. */
export function startRouting(): () => void {
  const unsubscribers = [
    itineraryStore.state.subscribe((state, previous) => {
      const isChanged =
        state.records !== previous.records || state.accountId !== previous.accountId;
      if (isChanged) updateStoredRequests(state, previous);
    }),
    onlineManager.subscribe((isOnline) => isOnline && void legRouter.routeNow()),
    focusManager.subscribe((isFocused) => isFocused && void legRouter.routeNow()),
  ];
  const state = itineraryStore.state.getState();
  updateStoredRequests(state, state);
  legRouter.start();
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    legRouter.stop();
  };
}
