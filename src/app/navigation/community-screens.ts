import { BlockedUsersPage } from '@/pages/blocked-users';
import { ModerationQueuePage } from '@/pages/moderation-queue';
import { SharedItineraryPage } from '@/pages/shared-itinerary';

export const communityScreens = {
  SharedItinerary: { screen: SharedItineraryPage, linking: 'community/trips/:sharedItineraryId' },
  ModerationQueue: { screen: ModerationQueuePage, linking: 'moderation' },
  BlockedUsers: { screen: BlockedUsersPage, linking: 'settings/blocked' },
} as const;
