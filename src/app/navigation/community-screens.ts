import { BlockedUsersPage } from '@/pages/blocked-users';
import { ModerationQueuePage } from '@/pages/moderation-queue';
import { ShareItineraryPage } from '@/pages/share-itinerary';
import { SharedItineraryPage } from '@/pages/shared-itinerary';
import { SubmitPlacePage } from '@/pages/submit-place';

export const communityScreens = {
  SharedItinerary: { screen: SharedItineraryPage, linking: 'community/trips/:sharedItineraryId' },
  ShareItinerary: { screen: ShareItineraryPage, linking: 'trips/:itineraryId/share' },
  SubmitPlace: { screen: SubmitPlacePage, linking: 'community/submit' },
  ModerationQueue: { screen: ModerationQueuePage, linking: 'moderation' },
  BlockedUsers: { screen: BlockedUsersPage, linking: 'settings/blocked' },
} as const;
