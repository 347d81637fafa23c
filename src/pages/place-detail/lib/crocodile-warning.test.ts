import { needsCrocodileWarning } from './crocodile-warning';

it.each([
  ['Twin Falls', 'QLD', -11.4, true],
  ['Five Rocks Beach', 'QLD', -22.8, true],
  ['Bitter Springs', 'NT', -14.9, true],
  ['Bell Gorge', 'WA', -17, true],
  ['Ellery Creek Big Hole', 'NT', -23.8, false],
  ['Ladies Well', 'NSW', -32.2, false],
] as const)('for swimming at %s, %s (lat %d) returns %s', (_, state, lat, expected) => {
  expect(needsCrocodileWarning({ category: 'swimming', state, lat })).toBe(expected);
});

it('does not warn at a tropical fuel stop', () => {
  expect(needsCrocodileWarning({ category: 'fuel', state: 'NT', lat: -13 })).toBe(false);
});
