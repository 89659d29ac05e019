import {
  INSET,
  MEDICINE_BALL_RADIUS,
  VIEW,
  backdrop,
  block,
  flatBack,
  kneesTrackToes,
  lerp,
  locate,
  medicineBall,
  squatDepth,
  stages,
  standing,
  vector,
  wall,
  type Demo,
  type Demos,
  type Point,
  type Pose,
  type Prop,
  type Vec,
} from '../../language';
import { hipsAt } from './footwork';

/** Where a loose ball is, from the hands' place and its progress through the flight. */
type Flight = (hands: Vec, progress: number) => Point;

/** A ball that leaves the hands between two phases of the loop, each of which must fall on a key. */
function thrownBall(released: number, caught: number, flight: Flight): Prop {
  return (body, { phase }) => {
    const progress = (phase - released) / (caught - released);
    const isLoose = progress > 0 && progress < 1;
    return medicineBall(isLoose ? flight(locate(body, 'hands').toArray(), progress) : 'hands');
  };
}

const SLAM_SPOT: Vec = [0, MEDICINE_BALL_RADIUS, 0.36];
/** The ball lands this early in the time that it is loose, and lies dead for the rest. */
const FALL = 0.16;

const overhead: Pose = [hipsAt([0, 0.945, 0.04]), { legs: { tilt: 18 }, arms: { forward: 160 } }];
const hinged: Pose = [hipsAt([0, 0.85, -0.1]), { pitch: 20 }];
const followThrough: Pose = [hipsAt([0, 0.78, -0.16]), { pitch: 26, arms: { forward: 22 } }];
const collecting: Pose = {
  pitch: 60,
  solve: ['pitch'],
  nod: -10,
  arms: { forward: 12 },
  place: { hips: { y: 0.45 }, hands: { y: SLAM_SPOT[1], z: SLAM_SPOT[2] } },
};

const slam: Demo = {
  view: VIEW.threeQuarter,
  motion: stages(
    [
      standing({ width: 0.26, toeOut: 20 }),
      { arms: { plumb: true, out: 0, elbow: 14, width: 0.135 } },
    ],
    [
      { pose: overhead, seconds: 0.25 },
      { pose: [hinged, { arms: { forward: 62 } }], flows: true, seconds: 0.17 },
      { pose: followThrough, flows: true, seconds: 0.58 },
      { pose: collecting, seconds: 0.67 },
      { pose: [hinged, { arms: { forward: 15, elbow: 85 } }], flows: true, seconds: 0.83 },
    ],
  ),
  props: [
    thrownBall(0.1, 0.4, (hands, progress) =>
      vector(hands).lerp(vector(SLAM_SPOT), Math.min(1, progress / FALL)),
    ),
  ],
  form: [flatBack, kneesTrackToes],
  poster: 0,
};

const WALL = 0.8;
const TARGET_HEIGHT = 2.3;

const offTheWall: Flight = ([x, y, z], progress) => {
  const fromWall = Math.abs(2 * progress - 1);
  return [x, lerp(TARGET_HEIGHT, y, fromWall ** 2), lerp(WALL - MEDICINE_BALL_RADIUS, z, fromWall)];
};

const armsUp: Pose = [
  hipsAt([0, 0.915, 0]),
  { nod: -24, arms: { at: [0.115, 0.52, 0.36], elbowTo: [0.5, -1, 0.6] } },
];

const wallBall: Demo = {
  view: [100, 5],
  inset: INSET.frontOfThighs,
  motion: stages(
    [
      standing({ width: 0.22, toeOut: 16 }),
      { arms: { on: 'chest', at: [0.115, -0.02, 0.26], elbowTo: [0.3, -1, 0] } },
    ],
    [
      { pose: [hipsAt([0, 0.47, -0.22]), { pitch: 30, nod: -22 }], seconds: 0.63 },
      {
        pose: [armsUp, hipsAt([0, 0.96, 0.04]), { legs: { tilt: 24 } }],
        flows: true,
        seconds: 0.38,
      },
      { pose: [armsUp, { arms: { at: [0.13, 0.56, 0.36] } }], flows: true, seconds: 0.38 },
      { pose: [armsUp, { arms: { at: [0.115, 0.34, 0.36] } }], flows: true, seconds: 0.25 },
      { pose: [hipsAt([0, 0.83, -0.08]), { pitch: 10, nod: -12 }], flows: true, seconds: 0.88 },
    ],
  ),
  props: [
    wall({ z: WALL }, 3),
    backdrop(block([0, TARGET_HEIGHT, WALL], [0.5, 0.3, 0.01], 'pad')),
    thrownBall(0.25, 0.55, offTheWall),
  ],
  form: [flatBack, squatDepth, kneesTrackToes],
  poster: 0,
};

export const throws: Demos = { 'medicine-ball-slam': slam, 'wall-ball': wallBall };
