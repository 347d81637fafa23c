import { AccessibilityInfo } from 'react-native';

import { FREE_DAY_LIMIT, hasCapability, openPaywall } from '@/entities/entitlement';
import {
  addDay,
  addStop,
  applyWarningFix,
  createStop,
  editItinerary,
  findStop,
  formatMinuteOfDay,
  getItinerary,
  moveStop,
  redoEdit,
  removeStop,
  runWithinLimits,
  undoEdit,
  type ItineraryEdit,
  type StopDestination,
  type WarningFix,
} from '@/entities/itinerary';
import { hideToast, showToast } from '@/shared/ui';

import type { EditActions, EditConfirmation } from './editor-actions';
import { findAdjacentDestination } from './stop-moves';

function describeFix(fix: WarningFix): string {
  switch (fix.kind) {
    case 'leaveEarlier':
      return `Now leaving at ${formatMinuteOfDay(fix.departureMinute)}`;
    case 'splitDay':
      return 'Day split in two';
    case 'addFuelStop':
      return `${fix.place.name} added`;
  }
}

/** Returns the edits of the stored itinerary `itineraryId`, with their paywall, toasts and errors. */
export function createEditActions(itineraryId: string): EditActions {
  function undoLastEdit(): void {
    hideToast();
    undoEdit(itineraryId);
  }

  function commitEdit(edit: ItineraryEdit, confirmation?: EditConfirmation): boolean {
    const itinerary = getItinerary(itineraryId);
    if (!itinerary) return false;
    const result = edit(itinerary);
    if (result === itinerary) return true;
    const exceedsFreeLimit = result.days.length > Math.max(itinerary.days.length, FREE_DAY_LIMIT);
    if (exceedsFreeLimit && !hasCapability('unlimitedDays')) {
      openPaywall('unlimitedDays', () => void applyEdit(edit, confirmation));
      return false;
    }
    editItinerary(itineraryId, () => result);
    // The Undo button of an earlier toast would now undo this edit instead of its own.
    hideToast();
    if (confirmation) {
      showToast({ ...confirmation, action: { label: 'Undo', onPress: undoLastEdit } });
    }
    return true;
  }

  function applyEdit(edit: ItineraryEdit, confirmation?: EditConfirmation): boolean {
    let isCommitted = false;
    runWithinLimits(() => (isCommitted = commitEdit(edit, confirmation)));
    return isCommitted;
  }

  function findStoredStop(stopId: string): ReturnType<typeof findStop> {
    const itinerary = getItinerary(itineraryId);
    return itinerary && findStop(itinerary, stopId);
  }

  function moveStopTo(stopId: string, destination: Required<StopDestination>): void {
    const source = findStoredStop(stopId);
    const day = getItinerary(itineraryId)?.days.find(({ id }) => id === destination.dayId);
    if (!source || !day) return;
    const message = `${source.stop.name} moved to Day ${day.index + 1}`;
    applyEdit(
      (itinerary) => moveStop(itinerary, stopId, destination),
      day === source.day ? undefined : { message },
    );
  }

  return {
    applyEdit,
    applyFix: (fix) =>
      applyEdit((itinerary) => applyWarningFix(itinerary, fix), { message: describeFix(fix) }),
    addDay: () => applyEdit(addDay, { message: 'Day added', icon: 'calendar-plus' }),
    addStop: (place, destination) =>
      applyEdit((itinerary) => addStop(itinerary, createStop(place), destination), {
        message: `${place.name} added`,
      }),
    moveStop: moveStopTo,
    moveStopByStep: (stopId, step) => {
      const itinerary = getItinerary(itineraryId);
      const destination = itinerary && findAdjacentDestination(itinerary, stopId, step);
      if (destination) moveStopTo(stopId, destination);
      const moved = findStoredStop(stopId);
      if (!moved) return;
      AccessibilityInfo.announceForAccessibility(
        `Day ${moved.day.index + 1}, stop ${moved.stop.order + 1} of ${moved.day.stops.length}`,
      );
    },
    removeStop: (stopId) =>
      applyEdit((itinerary) => removeStop(itinerary, stopId), {
        message: `${findStoredStop(stopId)?.stop.name} removed`,
        icon: 'trash-can-outline',
      }),
    undoEdit: undoLastEdit,
    redoEdit: () => redoEdit(itineraryId),
  };
}
