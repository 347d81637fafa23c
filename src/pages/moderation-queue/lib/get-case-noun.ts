import { REPORT_TARGET_NOUNS } from '@/entities/community';
import type { CaseRead } from '@/shared/api';

export function getCaseNoun({ targetType, place }: CaseRead): string {
  if (targetType === 'guideReply') return 'guide reply';
  return place?.source === 'submission' ? 'spot' : REPORT_TARGET_NOUNS[targetType];
}
