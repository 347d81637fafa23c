import type { ModerationAction, ReportTargetType } from '@/shared/api';
import type { Tone } from '@/shared/ui';

export type RemovalAction = Exclude<ModerationAction, 'approve'>;

export const ACTION_TEXTS: Record<ModerationAction, { verb: string; outcome: string; tone: Tone }> =
  {
    approve: { verb: 'Approve', outcome: 'Approved', tone: 'success' },
    hide: { verb: 'Hide', outcome: 'Hidden', tone: 'warning' },
    reject: { verb: 'Reject', outcome: 'Rejected', tone: 'error' },
  };

const POST_EFFECTS = {
  hide: 'Travellers stop seeing it. You can still approve it later.',
  reject: 'It’s deleted for good.',
};
const GUIDE_REPLY_EFFECT = 'This records that the reply was at fault. It was never public.';

export const REMOVAL_EFFECTS: Record<ReportTargetType, Record<RemovalAction, string>> = {
  comment: POST_EFFECTS,
  review: POST_EFFECTS,
  itinerary: POST_EFFECTS,
  place: {
    hide: 'It stays out of search, the map and plans until you approve it.',
    reject: 'It stays out of search, the map and plans, and its photos are deleted.',
  },
  user: {
    hide: 'Their display name is reset. They can still post.',
    reject: 'Their posts are deleted for good, and they can’t post again.',
  },
  guideReply: { hide: GUIDE_REPLY_EFFECT, reject: GUIDE_REPLY_EFFECT },
};
