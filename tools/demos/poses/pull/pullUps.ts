import {
  UNDERHAND,
  VIEW,
  always,
  createTempoRep,
  elbowBend,
  hanging,
  hold,
  locksOut,
  offset,
  peaks,
  pullUpBar,
  rep,
  stages,
  standing,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type View,
} from '../../language';
import { ASSIST_TOWER_Z, assistMachine } from '../stations/assistMachine';

const CHIN_OVER_BAR: Pose = {
  pitch: -14,
  nod: -6,
  arms: { elbow: 142 },
  legs: { forward: 0 },
  place: { shoulders: { z: -0.15 } },
};
const FULL_PULL_UP = [
  locksOut('elbow'),
  peaks('height of the chin over the bar', offset('y', 'chin', 'hands'), [0, 0.15]),
];
const LONG_ARMS = always('elbow bend', elbowBend(), [0, 15]);

function pullUp(hang: Pose, support: Prop, view: View, top: Pose = {}): Demo {
  return {
    view,
    motion: createTempoRep(
      { base: hang, to: [CHIN_OVER_BAR, top] },
      { moveSeconds: 1.3, returnSeconds: 2 },
    ),
    props: [support],
    form: FULL_PULL_UP,
  };
}

function hangingFrom(height: number, width: number): Pose {
  return [hanging(), { arms: { at: [width, height, 0] } }];
}

const HANDLE_HEIGHT = 2.05;

const highHandledMachine = assistMachine(
  [0.2, HANDLE_HEIGHT, 0],
  [0.45, HANDLE_HEIGHT, 0],
  [0.45, HANDLE_HEIGHT, 0.25],
  [0.18, 2, ASSIST_TOWER_Z],
);

/** Within reach of the floor, with room to dip for a hop. */
const LOW_BAR = 2;
const FEET_TUCKED: Pose = { legs: { forward: 6, knee: 75 } };

const negativePullUp: Demo = {
  view: [132, 8],
  motion: stages(hangingFrom(LOW_BAR, 0.3), [
    { pose: standing(), pause: 0.4, seconds: 0.25 },
    {
      pose: [
        standing(),
        { legs: { tilt: 35 }, arms: { elbow: 76 }, place: { shoulders: { z: -0.12 } }, pitch: -6 },
      ],
      seconds: 0.4,
      flows: true,
    },
    { pose: [CHIN_OVER_BAR, { legs: { knee: 40 } }], pause: 0.3, seconds: 3.2 },
    { pose: FEET_TUCKED, pause: 0.1, seconds: 0.35 },
    { pose: { legs: { forward: 34, knee: 76, ankle: -10 } }, seconds: 0.25, flows: true },
  ]),
  props: [pullUpBar({ height: LOW_BAR })],
  form: FULL_PULL_UP,
  poster: 2,
};

const scapularPullUp: Demo = {
  view: [166, 6, 1],
  motion: rep({
    base: hanging(),
    from: { arms: { shrug: 16 } },
    to: { curl: -8, arms: { shrug: -18, protract: -8 } },
    seconds: 1,
    pause: 0.4,
  }),
  props: [pullUpBar()],
  form: [LONG_ARMS],
};

const STANDING_REACH = 2.12;

const deadHang: Demo = {
  view: [38, 6],
  motion: hold({
    base: hangingFrom(STANDING_REACH, 0.22),
    from: [standing({ width: 0.1 }), { legs: { tilt: 18 } }],
    via: [{ legs: { forward: 16, knee: 50, ankle: 0 } }],
    to: [FEET_TUCKED, { arms: { shrug: 8 } }],
  }),
  props: [pullUpBar({ height: STANDING_REACH })],
  form: [LONG_ARMS],
};

export const pullUps: Demos = {
  'pull-up': pullUp(hanging(0.32), pullUpBar(), VIEW.rear),
  'chin-up': pullUp(
    [hanging(0.21), { arms: { ...UNDERHAND, elbowTo: [0.15, -0.5, 1] }, legs: { out: -2 } }],
    pullUpBar(),
    [130, 6],
    { arms: { elbow: 140, elbowTo: [0.15, -1, 0.3] }, place: { shoulders: { z: -0.19 } } },
  ),
  'assisted-pull-up': pullUp(
    [hangingFrom(HANDLE_HEIGHT, 0.32), { legs: { forward: 0, knee: 90, ankle: 45, plumb: true } }],
    highHandledMachine,
    [130, 8],
  ),
  'negative-pull-up': negativePullUp,
  'scapular-pull-up': scapularPullUp,
  'dead-hang': deadHang,
};
