import {
  MARCH,
  RUN,
  VIEW,
  WALK,
  always,
  gait,
  hipBend,
  offset,
  peaks,
  strideMarks,
  type Demo,
  type Demos,
  type FormRule,
  type Gait,
  type View,
} from '../../language';
import { staysTall } from './footwork';

/** Landing on the ball of the foot, giving, and pushing off again in the same place. */
const BOUNCE: Gait['leg'] = [
  [12, 18, 8],
  [18, 30, -10],
  [11, 16, 12],
];

/** A run on the spot. `swingPhases` follow `BOUNCE`, and `armSwing` is the peak angle in degrees. */
function createStationaryRun(
  swingPhases: Gait['leg'],
  { flightHeight, armSwing, lean = 3 }: { flightHeight: number; armSwing: number; lean?: number },
): Gait {
  return {
    ...RUN,
    leg: [...BOUNCE, ...swingPhases],
    flight: [0, 0, 0, flightHeight],
    armSwing: [-0.65 * armSwing, -armSwing, -0.65 * armSwing, 0],
    lean,
  };
}

const JOG = createStationaryRun(
  [
    [18, 36, 14],
    [36, 76, 6],
    [46, 94, 4],
    [38, 72, 2],
    [19, 30, 12],
  ],
  { flightHeight: 0.04, armSwing: 30 },
);

const BUTT_KICKS = createStationaryRun(
  [
    [10, 40, 18],
    [7, 96, 24],
    [10, 138, 26],
    [15, 96, 20],
    [16, 40, 12],
  ],
  { flightHeight: 0.05, armSwing: 32, lean: 6 },
);

const HIGH_KNEES = createStationaryRun(
  [
    [30, 50, 14],
    [72, 92, 10],
    [98, 104, 6],
    [72, 80, 8],
    [30, 40, 14],
  ],
  { flightHeight: 0.08, armSwing: 52 },
);

function onTheSpot(style: Gait, view: View, ...form: FormRule[]): Demo {
  return { view, motion: gait(style), form: [staysTall, ...form], poster: 5 };
}

function overGround(style: Gait, stepLength: number, poster: number): Demo {
  return {
    view: [62, 10],
    motion: gait(style),
    props: [strideMarks(stepLength)],
    form: [staysTall],
    poster,
  };
}

const kneeToHip = peaks(
  'height of the knee over the hips',
  offset('y', 'leftKnee', 'hips'),
  [-0.08, 0.08],
);

export const strides: Demos = {
  'brisk-walk': overGround({ ...WALK, armSwing: [30, 21, 0, -21], elbow: 75, seconds: 1 }, 0.6, 0),
  'outdoor-run': overGround(RUN, 1, 2),
  'march-in-place': { ...onTheSpot(MARCH, VIEW.threeQuarter, kneeToHip), poster: 2 },
  'jog-in-place': onTheSpot(JOG, [66, 8]),
  'butt-kicks': onTheSpot(BUTT_KICKS, [108, 8], always('hip bend', hipBend(), [0, 22])),
  'high-knees': onTheSpot(HIGH_KNEES, [58, 8], kneeToHip),
};
