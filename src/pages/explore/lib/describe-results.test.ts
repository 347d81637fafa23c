import { EMPTY_FILTERS, type Filters } from '../model/filters';
import { describeNoMatch } from './describe-results';

const FILTERS: Filters = {
  ...EMPTY_FILTERS,
  q: 'polblue',
  state: ['VIC'],
  category: ['campsite'],
  facility: ['dogs'],
};

it('names only the filters that hide a match', () => {
  expect(describeNoMatch(FILTERS, ['facility', 'state']).message).toBe(
    'Matches are hidden by the Dogs allowed filter and the VIC filter.',
  );
});

it('offers to clear the text when no filter is responsible', () => {
  expect(describeNoMatch(FILTERS, []).clearedNames).toEqual(['q']);
});

it('offers to clear coordinates that have no place nearby', () => {
  expect(describeNoMatch({ ...FILTERS, q: '-27.5, 126.5' }, ['bbox']).clearedNames).toEqual(['q']);
});
