import {
  FORWARD,
  INSET,
  balanced,
  bothSides,
  createTranslucentWall,
  flatBack,
  frameAt,
  handsOnHips,
  palmOnWall,
  radians,
  rep,
  stages,
  standing,
  staysStill,
  sweep,
  toWorld,
  wall,
  type Demos,
  type Pose,
  type Stage,
} from '../../language';
import { palmOnSideWall, staysUpright } from './shared';

const SIDE_WALL = -0.66;
const FRONT_WALL = 0.56;

const onRightLeg: Pose = [
  standing({ width: 0.1, toeOut: 4 }),
  { place: { hips: { x: -0.06, z: 0.02 } } },
];
const besideWall: Pose = [
  onRightLeg,
  { leftArm: handsOnHips, rightArm: palmOnSideWall([SIDE_WALL, 1.35, 0.1]) },
];

/** One pass of the leg behind the body and one ahead of it. */
function pendulum(behind: number, ahead: number): Stage[] {
  return [
    { pose: { pitch: 4, leftLeg: { forward: -behind, out: 4, knee: 22, ankle: 5 } }, seconds: 0.7 },
    { pose: { pitch: -2, leftLeg: { forward: ahead, out: 4, knee: 8, ankle: -10 } }, seconds: 0.7 },
  ];
}

/** The ball of the foot goes round an ankle that stays where it is. */
function ankleCircles(progress: number): Pose {
  const angle = radians(720 * progress);
  const [tilt, toeOut] = [32 * Math.cos(angle) - 10, 32 * Math.sin(angle)];
  const at = toWorld(frameAt([0.1, 0.28, 0.46], tilt, toeOut), [0, -0.058, 0.13]).toArray();
  return [besideWall, { leftLeg: { at, tilt, toeOut, kneeTo: FORWARD, toes: 0 } }];
}

export const legDrills: Demos = {
  'leg-swings': {
    view: [62, 8],
    workingSide: 'left',
    motion: stages([besideWall, { roll: -3, bend: 4 }], [...pendulum(18, 42), ...pendulum(25, 62)]),
    props: [wall({ x: SIDE_WALL })],
    form: [staysUpright, flatBack],
  },
  'lateral-leg-swings': {
    view: [-14, 8],
    inset: INSET.innerThighs,
    workingSide: 'left',
    motion: rep({
      base: [onRightLeg, { pitch: 4, arms: palmOnWall([0.25, 1.36, FRONT_WALL]) }],
      from: { leftLeg: { forward: 32, out: -25, knee: 6, ankle: 12 } },
      to: { roll: -5, bend: 5, leftLeg: { forward: 20, out: 40, knee: 6, ankle: 12 } },
      seconds: 0.75,
      pause: 0,
    }),
    props: [createTranslucentWall(FRONT_WALL)],
    form: [staysUpright, flatBack],
  },
  'ankle-circles': {
    view: [66, 8, 0, 1.05],
    workingSide: 'left',
    motion: sweep(ankleCircles, 3),
    props: [wall({ x: SIDE_WALL })],
    form: [staysStill('leftKnee', 0.03), staysStill('leftAnkle', 0.03)],
  },
  'hip-gate-openers': {
    view: [14, 8],
    workingSide: 'left',
    motion: stages(
      [standing({ width: 0.1, toeOut: 4 }), { arms: handsOnHips }],
      bothSides([
        { pose: { place: { hips: { x: 0, z: 0.02 } } }, seconds: 0.7, pause: 0.1 },
        {
          pose: [onRightLeg, { leftLeg: { forward: 90, knee: 98, ankle: 15 } }],
          seconds: 0.75,
          flows: true,
        },
        {
          pose: [onRightLeg, { leftLeg: { forward: 86, across: -68, knee: 98, ankle: 15 } }],
          seconds: 0.8,
          flows: true,
        },
      ]),
    ),
    poster: 2,
    form: [staysUpright, balanced],
  },
};
