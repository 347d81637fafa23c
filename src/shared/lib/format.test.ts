import { formatDistance, formatDuration } from './format';

it.each([
  [0, 'metric', '0 km'],
  [0.42, 'metric', '0.4 km'],
  [1239.6, 'metric', '1,240 km'],
  [100, 'imperial', '62 mi'],
])('formats %d km in %s units as %s', (distanceKm, units, expected) => {
  expect(formatDistance(distanceKm, units)).toBe(expected);
});

it.each([
  [54, '54 min'],
  [119.7, '2 h'],
  [336, '5 h 36 min'],
])('formats %d minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});
