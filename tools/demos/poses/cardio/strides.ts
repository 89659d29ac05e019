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

const JOG: Gait = {
  ...RUN,
  leg: [...BOUNCE, [16, 30, 14], [28, 56, 4], [36, 72, -2], [29, 56, 2], [17, 28, 12]],
  flight: [0, 0, 0, 0.03],
  armSwing: [-14, -22, -14, 0],
  lean: 3,
};

const BUTT_KICKS: Gait = {
  ...JOG,
  leg: [...BOUNCE, [10, 40, 18], [7, 96, 24], [10, 138, 26], [15, 96, 20], [16, 40, 12]],
  flight: [0, 0, 0, 0.05],
  armSwing: [-20, -32, -20, 0],
  lean: 6,
};

const HIGH_KNEES: Gait = {
  ...JOG,
  leg: [...BOUNCE, [30, 50, 14], [72, 92, 10], [98, 104, 6], [72, 80, 8], [30, 40, 14]],
  flight: [0, 0, 0, 0.08],
  armSwing: [-34, -52, -34, 0],
};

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
