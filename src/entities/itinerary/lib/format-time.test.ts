import { buildItinerary } from '@test/itineraries';

import { snapshotCustomLocation } from '../model/place-snapshot';
import { formatClockTime, formatDateRange, formatMinuteOfDay, formatTimeZone } from './format-time';
import { addMinutes, resolveLocalTime } from './zoned-time';

it.each([
  [0, '12:00 am'],
  [485, '8:05 am'],
  [720, '12:00 pm'],
  [1439, '11:59 pm'],
])('writes minute %d as %s', (minuteOfDay, expected) => {
  expect(formatMinuteOfDay(minuteOfDay)).toBe(expected);
});

it.each([
  ['Perth', 'AWST', 'AWST'],
  ['Eucla', 'ACWST', 'ACWST'],
  ['Darwin', 'ACST', 'ACST'],
  ['Broken_Hill', 'ACST', 'ACDT'],
  ['Brisbane', 'AEST', 'AEST'],
  ['Hobart', 'AEST', 'AEDT'],
  ['Lord_Howe', 'UTC+10:30', 'UTC+11:00'],
])('names the zone of %s %s in July and %s in January', (city, ...expectedNames) => {
  const times = ['2027-07-15', '2027-01-15'].map((date) =>
    resolveLocalTime(date, 0, `Australia/${city}`),
  );

  expect(times.map(formatTimeZone)).toEqual(expectedNames);
});

it.each([
  ['2027-10-03', '4:00 am'],
  ['2027-04-04', '2:00 am'],
])('adds 2 hours to 1:00 am across the clock change of %s', (date, expected) => {
  expect(formatClockTime(addMinutes(resolveLocalTime(date, 60, 'Australia/Sydney'), 120))).toBe(
    expected,
  );
});

it('marks an arrival after midnight', () => {
  const departure = resolveLocalTime('2027-05-14', 22 * 60, 'Australia/Perth');

  expect(formatClockTime(addMinutes(departure, 210), departure)).toBe('1:30 am next day');
});

it.each([
  ['2027-05-14', 1, '14 May 2027'],
  ['2027-05-14', 3, '14–16 May 2027'],
  ['2027-05-30', 3, '30 May – 1 Jun 2027'],
  ['2027-12-31', 2, '31 Dec 2027 – 1 Jan 2028'],
])('writes a trip from %s of %d days as %s', (startDate, dayCount, expected) => {
  expect(formatDateRange(buildItinerary(Array(dayCount).fill([]), { startDate }))).toBe(expected);
});

it.each([
  [-31.96, 141.46, 'ACDT'],
  [-23.7, 133.88, 'ACST'],
  [-25.9, 139.35, 'AEST'],
  [-15.77, 128.74, 'AWST'],
])('times a dropped pin at %d, %d in %s in January', (lat, lng, expected) => {
  const { timeZone } = snapshotCustomLocation({ lat, lng });

  expect(formatTimeZone(resolveLocalTime('2027-01-15', 0, timeZone))).toBe(expected);
});

it('writes a zone that has no Australian abbreviation as its offset', () => {
  expect(formatTimeZone(resolveLocalTime('2027-01-15', 0, 'Etc/GMT-6'))).toBe('UTC+6:00');
});
