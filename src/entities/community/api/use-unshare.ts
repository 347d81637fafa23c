import { unshareItinerary } from '@/shared/api';

import { useCommunityAction } from './use-community-action';

/** Returns a function that asks, unshares, and resolves to whether the itinerary was unshared. */
export function useUnshare(): (sharedItineraryId: string) => Promise<boolean> {
  const runAction = useCommunityAction();
  return (sharedItineraryId) =>
    runAction({
      confirmation: {
        title: 'Make this trip private?',
        message:
          'It leaves the community, with its ratings and comments. You keep your own trip, and travellers keep any copies they made.',
        confirmLabel: 'Make private',
      },
      request: () => unshareItinerary(sharedItineraryId),
      successMessage: 'Your trip is private again',
    });
}
