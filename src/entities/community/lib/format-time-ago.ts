import dayjs from 'dayjs';

import { formatCount } from '@/shared/lib';

/** Returns "just now", "5 min ago", "3 h ago" or "2 days ago", and the date after a week. */
export function formatTimeAgo(timestamp: string, now = dayjs()): string {
  const minutes = now.diff(timestamp, 'minute');
  const days = now.diff(timestamp, 'day');
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (days < 1) return `${now.diff(timestamp, 'hour')} h ago`;
  return days < 7 ? `${formatCount(days, 'day')} ago` : dayjs(timestamp).format('D MMM YYYY');
}
