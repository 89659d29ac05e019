import type { Body } from './body';
import { buildBody } from './build';
import { missesOf } from './goals';
import { leastSquares } from './leastSquares';
import type { FullPose, TrunkAngles } from './pose';

type Unknown = 'x' | 'y' | 'z' | keyof TrunkAngles;

/** Where the goals leave a choice, the hips would rather sink than drift. */
const MOBILITY: Partial<Record<Unknown, number>> = { x: 0.4, y: 1, z: 0.4 };
const ANGLE_MOBILITY = 60;

/** Moves the hips, and the angles named in `solve`, until the pose's goals hold. */
export function solvePose(pose: FullPose): Body {
  const unknowns: Unknown[] = [
    ...(movesSideways(pose) ? (['x'] as const) : []),
    'y',
    'z',
    ...pose.solve,
  ];
  const changes = leastSquares(unknowns.length, (tried) =>
    missesOf(buildBody(moved(pose, unknowns, tried))).map(({ metres, weight }) => metres * weight),
  );
  return buildBody(moved(pose, unknowns, changes));
}

/** Otherwise the hips keep their x, or they would slip aside to meet goals that conflict. */
function movesSideways({ angles, place }: FullPose): boolean {
  const isTurned = [angles.roll, angles.yaw, angles.spin].some((angle) => Math.abs(angle) > 20);
  return isTurned || Object.values(place).some((goal) => goal?.x !== undefined);
}

function moved(pose: FullPose, unknowns: Unknown[], changes: number[]): FullPose {
  const values = { ...pose.angles, x: pose.near[0], y: pose.near[1], z: pose.near[2] };
  unknowns.forEach((name, index) => {
    values[name] += (changes[index] ?? 0) * (MOBILITY[name] ?? ANGLE_MOBILITY);
  });
  const { x, y, z, ...angles } = values;
  return { ...pose, angles, near: [x, y, z] };
}
