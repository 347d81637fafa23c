import { computeScrollVelocity } from './drag-zones';

const LIST_HEIGHT = 600;

describe('computeScrollVelocity', () => {
  it.each([
    ['is zero in the middle of the list', 300, 100, 0],
    ['is negative at the top edge', 10, -100, -1],
    ['is positive at the bottom edge', 590, 100, 1],
    ['is zero while moving away from the edge where the drag started', 580, -12, 0],
    ['is zero over the remove target', -30, -200, 0],
  ])('%s', (_title, touchY, translation, expectedSign) => {
    expect(Math.sign(computeScrollVelocity(touchY, translation, LIST_HEIGHT))).toBe(expectedSign);
  });
});
