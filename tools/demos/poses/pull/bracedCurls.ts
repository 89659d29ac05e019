import {
  BENCH_TOP,
  dumbbell,
  dumbbells,
  equipment,
  ezBar,
  flatBench,
  frame,
  frameAt,
  handsOnHips,
  handsOnThighs,
  inclineBench,
  locksOut,
  offset,
  pad,
  reclined,
  seat,
  seated,
  stages,
  staysStill,
  vector,
  weightStack,
  within,
  type Arm,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type Vec,
  type View,
} from '../../language';
import { handLevers, staggered } from '../push/shared';

interface BracedCurl {
  stance: Pose;
  limb?: 'arms' | 'leftArm';
  /** How the upper arm lies, measured from gravity. */
  arm: Arm;
  bend: readonly [least: number, most: number];
  loweringSeconds?: number;
  props: Prop[];
  view: View;
}

function createBracedCurl({
  stance,
  limb = 'arms',
  arm,
  bend,
  loweringSeconds = 2.2,
  props,
  view,
}: BracedCurl): Demo {
  const [least, most] = bend;
  return {
    view,
    motion: stages(
      [stance, { [limb]: { hand: 'grip', palm: 90, plumb: true, ...arm } }],
      [
        { pose: { [limb]: { elbow: least } }, pause: 0.15, seconds: 1.1 },
        { pose: { [limb]: { elbow: most } }, pause: 0.3, seconds: loweringSeconds },
      ],
    ),
    props,
    form: [locksOut('elbow'), staysStill('leftElbow'), staysStill('shoulders', 0.01)],
    poster: 0,
  };
}

const AT_PREACHER_PAD: Pose = [seated(), { pitch: 12 }];
const ELBOW_PIVOT: Vec = [0.34, 0.83, 0.335];

const preacherBench = equipment(
  'machine',
  seat(),
  pad([0, 0.84, 0.258], { width: 0.58, length: 0.22, pitch: 42 }),
  frame([0, 0.8, 0.22], [0, 0.62, 0.36], [0, 0.03, 0.36], [0, 0.03, 0.08]),
);

const preacherMachine = [
  preacherBench,
  handLevers(ELBOW_PIVOT),
  frame(vector(ELBOW_PIVOT, 'right'), [-0.6, ELBOW_PIVOT[1], ELBOW_PIVOT[2]]),
  weightStack([-0.6, 0, ELBOW_PIVOT[2] - 0.18], offset('y', 'hands'), { yaw: 90 }),
];

export const bracedCurls: Demos = {
  'incline-dumbbell-curl': createBracedCurl({
    stance: [reclined(60), { legs: { at: [0.16, 0, 0.56], toeOut: 6 } }],
    arm: { forward: 0, out: 12, turn: 14 },
    bend: [6, 130],
    props: [dumbbells(), inclineBench(60)],
    view: [62, 10],
  }),
  'barbell-preacher-curl': createBracedCurl({
    stance: AT_PREACHER_PAD,
    arm: { forward: 48, out: 0, palm: 65, width: 0.2 },
    bend: [16, 118],
    loweringSeconds: 3,
    props: [ezBar(), preacherBench],
    view: [42, 14],
  }),
  'machine-preacher-curl': createBracedCurl({
    stance: AT_PREACHER_PAD,
    arm: { forward: 48, out: 0, width: 0.2 },
    bend: [16, 126],
    props: preacherMachine,
    view: [54, 14],
  }),
  'dumbbell-preacher-curl': {
    ...createBracedCurl({
      stance: [
        staggered,
        {
          pitch: 30,
          place: { hips: { y: 0.81, z: -0.12 } },
          leftLeg: { at: [0.13, 0, -0.38], tilt: 25 },
          rightArm: handsOnHips,
        },
      ],
      limb: 'leftArm',
      arm: { forward: 40, out: 5 },
      bend: [17, 125],
      props: [dumbbell('left'), within(frameAt([0.24, 0, 0.8]), inclineBench(50))],
      view: [64, 14],
    }),
    workingSide: 'left',
  },
  'concentration-curl': {
    ...createBracedCurl({
      stance: [
        seated(),
        {
          pitch: 52,
          nod: -12,
          legs: { at: [0.43, 0, 0.48], toeOut: 30 },
          rightArm: {
            ...handsOnThighs,
            at: [0, -0.33, 0.08],
            fingersTo: [-1, -0.6, 0],
            elbowTo: [1, 0, -0.4],
          },
        },
      ],
      limb: 'leftArm',
      arm: { forward: -6, out: 0, turn: -50 },
      bend: [10, 128],
      props: [dumbbell('left'), flatBench([0, BENCH_TOP, -0.03], { yaw: 90 })],
      view: [-14, 6],
    }),
    workingSide: 'left',
  },
};
