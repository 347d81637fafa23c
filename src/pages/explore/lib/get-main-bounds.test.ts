import { getMainBounds } from './get-main-bounds';

const KIMBERLEY = { lat: -17, lng: 126 };
const TASMANIA = { lat: -41, lng: 146 };

it('ignores a distant minority of the positions', () => {
  expect(getMainBounds([...Array(11).fill(KIMBERLEY), ...Array(4).fill(TASMANIA)])?.south).toBe(
    -17,
  );
});

it('includes every one of a few positions', () => {
  expect(getMainBounds([KIMBERLEY, TASMANIA])).toEqual({
    south: -41,
    west: 126,
    north: -17,
    east: 146,
  });
});
