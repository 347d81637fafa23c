import { toZonedTime } from '@/entities/itinerary';
import type { ForecastDay } from '@/entities/weather';

import { formatFetchTime, formatLocalTime, listUpcomingDays } from './local-time';

const NOW = toZonedTime(Date.parse('2027-10-03T10:00:00+11:00'), 'Australia/Sydney');

it('formats a time after a daylight saving change with the new offset', () => {
  expect(formatLocalTime(Date.parse('2027-10-03T05:30:00+10:00'), NOW)).toBe('6:30 am');
});

it('dates a snapshot from an earlier day', () => {
  expect(formatFetchTime(Date.parse('2027-10-01T21:05:00+10:00'), NOW)).toMatch(
    /^Fri 1 Oct, 9:05 pm/,
  );
});

it('omits the past days of a stored forecast', () => {
  const days = ['02', '03', '04'].map(
    (day) => ({ noonAt: Date.parse(`2027-10-${day}T12:00:00+10:00`) }) as ForecastDay,
  );

  expect(listUpcomingDays(days, NOW).map(({ date }) => date)).toEqual(['2027-10-03', '2027-10-04']);
});
