import { StackActions } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { FREE_DAY_LIMIT, hasCapability, openPaywall } from '@/entities/entitlement';
import { confirmAndAddItinerary, keepFirstDays, type Itinerary } from '@/entities/itinerary';
import { navigationRef } from '@/shared/navigation';
import { showDialog } from '@/shared/ui';

const DOUBLE_TAP_INTERVAL_MS = 500;

type StartOptions = {
  /** The editor replaces the current screen, so that going back skips it. */
  replacesScreen?: boolean;
};

type StartItinerary = (itinerary: Itinerary, options?: StartOptions) => Promise<void>;

async function offerTrialOrFirstDays(itinerary: Itinerary, options: StartOptions): Promise<void> {
  const dayCount = itinerary.days.length;
  const choice = await showDialog({
    title: `This trip takes ${dayCount} days`,
    message: `Free trips go up to ${FREE_DAY_LIMIT} days. Basic has no limit, and new subscribers get a 3-day free trial.`,
    actions: [
      { value: 'subscribe', label: `Get all ${dayCount} days` },
      { value: 'shorten', label: `Use the first ${FREE_DAY_LIMIT} days`, variant: 'outline' },
    ],
  });
  if (choice === 'subscribe') {
    openPaywall('unlimitedDays', () => void startItinerary(itinerary, options));
  } else if (choice === 'shorten') {
    const { planRequest } = itinerary;
    const shortened = {
      ...keepFirstDays(itinerary, FREE_DAY_LIMIT),
      planRequest: planRequest && { ...planRequest, dayCount: FREE_DAY_LIMIT },
    };
    await startItinerary(shortened, options);
  }
}

async function startItinerary(itinerary: Itinerary, options: StartOptions = {}): Promise<void> {
  if (itinerary.days.length > FREE_DAY_LIMIT && !hasCapability('unlimitedDays')) {
    return offerTrialOrFirstDays(itinerary, options);
  }
  const itineraryId = await confirmAndAddItinerary(itinerary, {
    replacesDraft: !hasCapability('saveItineraries'),
  });
  if (itineraryId === null) return;
  const buildAction = options.replacesScreen ? StackActions.replace : StackActions.push;
  navigationRef.dispatch(buildAction('ItineraryEditor', { itineraryId, isNew: true }));
}

/**
 * Returns a function that stores an itinerary under a new id and opens it in the editor. For a free
 * user it first asks about the day limit and about replacing the draft.
 */
export function useStartItinerary(): StartItinerary {
  const lastCallMsRef = useRef(-Infinity);
  return useCallback(async (itinerary, options) => {
    if (performance.now() - lastCallMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastCallMsRef.current = performance.now();
    await startItinerary(itinerary, options);
  }, []);
}
