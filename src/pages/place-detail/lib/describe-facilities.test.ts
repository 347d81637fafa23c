import { describeFacilities } from './describe-facilities';

it('distinguishes an absent facility from an unrecorded one', () => {
  expect(describeFacilities({ hasToilets: false, hasDiesel: null }, 'fuel')).toEqual({
    recorded: ['No toilets'],
    unrecorded: ['diesel'],
  });
});

it('lists a recorded facility that is unusual for the category', () => {
  expect(describeFacilities({ hasShowers: true }, 'lookout').recorded).toEqual(['Showers']);
});
