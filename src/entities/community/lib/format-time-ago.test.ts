import dayjs from 'dayjs';

import { formatTimeAgo } from './format-time-ago';

it.each([
  ['2025-05-20T12:05:00', 'just now'],
  ['2025-05-20T11:01:00', '59 min ago'],
  ['2025-05-19T12:30:00', '23 h ago'],
  ['2025-05-19T12:00:00', '1 day ago'],
  ['2025-05-13T12:00:00', '13 May 2025'],
])('formats %s as "%s"', (timestamp, expected) => {
  expect(formatTimeAgo(timestamp, dayjs('2025-05-20T12:00:00'))).toBe(expected);
});
