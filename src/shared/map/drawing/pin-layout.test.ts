import fc from 'fast-check';

import { getHeadCentre, layOutPins, UPRIGHT_POSE } from './pin-layout';

const OPTIONS = { radius: 9, leaderLengths: [0, 17], visibleBox: [0, 0, 200, 200] };

it('keeps well separated pins upright', () => {
  const poses = layOutPins(
    [
      { x: 50, y: 100 },
      { x: 150, y: 100 },
    ],
    OPTIONS,
  );

  expect(poses).toEqual([UPRIGHT_POSE, UPRIGHT_POSE]);
});

it('turns a pin at the top edge into the view', () => {
  const tip = { x: 100, y: 2 };

  const [pose] = layOutPins([tip], OPTIONS);

  expect(getHeadCentre(tip, pose, OPTIONS.radius).y).toBeGreaterThanOrEqual(OPTIONS.radius);
});

it('gives no pose to a colliding pin when maxAngle is 0', () => {
  const tip = { x: 100, y: 100 };

  const poses = layOutPins([tip, tip], { ...OPTIONS, leaderLengths: [0], maxAngle: 0 });

  expect(poses).toEqual([UPRIGHT_POSE, undefined]);
});

it('never overlaps two heads', () => {
  const coordinate = fc.integer({ min: 70, max: 130 });
  const property = fc.property(
    fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 40, size: 'max' }),
    (tips) => {
      const heads = layOutPins(tips, OPTIONS).flatMap((pose, index) =>
        pose ? getHeadCentre(tips[index], pose, OPTIONS.radius) : [],
      );

      const distances = heads.flatMap((head, index) =>
        heads.slice(0, index).map(({ x, y }) => Math.hypot(head.x - x, head.y - y)),
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(2 * OPTIONS.radius);
    },
  );
  fc.assert(property, { seed: 1 });
});
