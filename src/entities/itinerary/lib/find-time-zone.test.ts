import { findTimeZone } from './find-time-zone';

it.each([
  ['the French Line', -26.1583, 136.7459, 'Australia/Adelaide'],
  ['Innamincka', -27.7469, 140.7378, 'Australia/Adelaide'],
  ['Docker River', -24.8563, 129.0844, 'Australia/Darwin'],
  ['Broken Hill', -31.9505, 141.4533, 'Australia/Broken_Hill'],
  ['Eucla', -31.6772, 128.8833, 'Australia/Eucla'],
  ['Coolangatta', -28.1683, 153.5361, 'Australia/Brisbane'],
  ['Tweed Heads', -28.1761, 153.5414, 'Australia/Sydney'],
])('finds the zone of %s, which is near a border', (_, lat, lng, expected) => {
  expect(findTimeZone({ lat, lng })).toBe(expected);
});

it('gives a position at sea the nearest zone', () => {
  expect(findTimeZone({ lat: -32, lng: 113 })).toBe('Australia/Perth');
});
