import { buildBoxAround, containsBox, type Box, type Point } from '../tiles/projection';

/** The distance from a pin's tip to the centre of its head, in head radii. */
export const PIN_LENGTH_RADII = 1.55;

const ANGLES = [0, 40, -40, 80, -80, 130, -130, 180];
const HEAD_SPACING_RADII = 2.1;

/** The head's clockwise rotation around the tip in degrees, and the leader line's length. */
export type PinPose = { angle: number; leaderLength: number };

export const UPRIGHT_POSE: PinPose = { angle: 0, leaderLength: 0 };

export function getHeadCentre(tip: Point, { angle, leaderLength }: PinPose, radius: number): Point {
  const distance = leaderLength + radius * PIN_LENGTH_RADII;
  const radians = (angle * Math.PI) / 180;
  return { x: tip.x + Math.sin(radians) * distance, y: tip.y - Math.cos(radians) * distance };
}

function isClearOf(points: Point[], { x, y }: Point, distance: number): boolean {
  return points.every((point) => (point.x - x) ** 2 + (point.y - y) ** 2 >= distance ** 2);
}

type PinLayoutOptions = {
  radius: number;
  leaderLengths: number[];
  visibleBox: Box;
  /** The largest rotation in degrees. Default: any. */
  maxAngle?: number;
};

/** Returns a pose for each of `tips` such that no heads overlap, or undefined where none fits. */
export function layOutPins(
  tips: Point[],
  { radius, leaderLengths, visibleBox, maxAngle = 180 }: PinLayoutOptions,
): (PinPose | undefined)[] {
  const angles = ANGLES.filter((angle) => Math.abs(angle) <= maxAngle);
  const poses = leaderLengths.flatMap((leaderLength) =>
    angles.map((angle) => ({ angle, leaderLength })),
  );
  const heads: Point[] = [];
  return tips.map((tip) => {
    const options = poses
      .map((pose) => ({ pose, head: getHeadCentre(tip, pose, radius) }))
      .filter(({ head }) => containsBox(visibleBox, buildBoxAround(head, radius)))
      .filter(({ head }) => isClearOf(heads, head, radius * HEAD_SPACING_RADII));
    const choice = options.find(({ head }) => isClearOf(tips, head, radius * 1.2)) ?? options[0];
    if (choice) heads.push(choice.head);
    return choice?.pose;
  });
}
