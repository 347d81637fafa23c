import type { ReportReason, ReportTargetType } from '@/shared/api';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Abusive or offensive',
  spam: 'Spam or advertising',
  inaccurate: 'Wrong or unsafe information',
  restricted: 'Private, closed or restricted land',
  privacy: 'Someone’s personal details',
  other: 'Something else',
};

export const REPORT_TARGET_NOUNS: Record<ReportTargetType, string> = {
  comment: 'comment',
  review: 'review',
  itinerary: 'trip',
  place: 'place',
  user: 'traveller',
  guideReply: 'reply',
};
