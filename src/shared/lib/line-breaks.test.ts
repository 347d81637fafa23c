import { insertNonBreakingSpaces } from './line-breaks';

it('joins each number to its unit', () => {
  expect(insertNonBreakingSpaces('2 days · 146 km')).toBe('2\u00a0days · 146\u00a0km');
});

it('leaves the space before a word that only starts like a unit', () => {
  expect(insertNonBreakingSpaces('3 hills')).toBe('3 hills');
});
