import {
  createTempoRep,
  equipment,
  frame,
  kneeBend,
  lever,
  locate,
  locksOut,
  pad,
  pair,
  peaks,
  post,
  reclined,
  rep,
  roller,
  seat,
  staysStill,
  toWorld,
  tube,
  weightStack,
  type Demo,
  type Demos,
  type Measure,
  type Pose,
  type Prop,
  type Spot,
  type Vec,
} from '../../language';
import { holdingSideHandles, sideHandles } from './machineGrips';

/** Just above the ankles, in front of the shins or, if negative, behind them. */
const byAnkles =
  (ahead: number): Spot =>
  ({ legs }) =>
    toWorld(legs.left.lower, [0, -0.33, ahead]).setX(0);

const CURL_FORM = [
  locksOut('knee'),
  peaks('knee bend', kneeBend(), [100, 130]),
  staysStill('hips'),
];

/** The roller's lever turns in line with the knees. `effort` grows as the stack rises. */
function rollerArm(at: Spot, effort: Measure): Prop {
  return (body) => {
    const { y, z } = locate(body, 'knees');
    return [
      roller(at),
      lever([-0.28, y, z], at),
      post([-0.34, y + 0.025, z], 'along'),
      weightStack([-0.55, 0, 0.05], (moved) => effort(moved) / 150, { yaw: 90 }),
    ];
  };
}

const SEATED: Pose = [
  reclined(78, 0.52),
  { arms: holdingSideHandles, legs: { forward: 90, out: 2, plumb: true } },
];
const chair = [seat({ back: 78, height: 0.52 }), sideHandles];

const legExtension: Demo = {
  view: [58, 12],
  motion: createTempoRep(
    { base: SEATED, from: { legs: { knee: 95 } }, to: { legs: { knee: 5 } } },
    { moveSeconds: 1.1, holdSeconds: 1, returnSeconds: 1.8 },
  ),
  props: [
    equipment(
      'machine',
      chair,
      pad([0, 0.52, 0.27], { width: 0.32, length: 0.12 }),
      rollerArm(byAnkles(0.085), (body) => -body.legs.left.bend),
    ),
  ],
  form: [locksOut('knee'), staysStill('knees')],
};

const THIGH_CLAMP: Vec = [0, 0.73, 0.34];

const seatedLegCurl: Demo = {
  view: [76, 4],
  motion: rep({
    base: SEATED,
    from: { legs: { knee: 8 } },
    to: { legs: { knee: 108 } },
    pause: 0.25,
  }),
  props: [
    equipment(
      'machine',
      chair,
      roller(THIGH_CLAMP, { radius: 0.06 }),
      frame([-0.2, 0.73, 0.34], [-0.34, 0.73, 0.34], [-0.34, 0.62, 0.43]),
      rollerArm(byAnkles(-0.085), kneeBend()),
    ),
  ],
  form: CURL_FORM,
};

const lyingLegCurl: Demo = {
  view: [104, 20],
  motion: rep({
    base: {
      pitch: 98,
      nod: -16,
      place: { hips: { y: 0.76, z: 0 } },
      legs: { forward: -80, out: 1, plumb: true },
      arms: { at: [0.24, 0.42, 0.78], hand: 'grip', elbowTo: [0.4, -1, 0.4] },
    },
    from: { legs: { knee: 10 } },
    to: { legs: { knee: 120 } },
    pause: 0.2,
  }),
  props: [
    equipment(
      'machine',
      pad([0, 0.618, 0.28], { length: 0.58, pitch: 8 }),
      pad([0, 0.645, -0.17], { width: 0.36, length: 0.34, pitch: -8 }),
      post([0, 0.58, -0.2]),
      post([0, 0.54, 0.45]),
      frame([0, 0.03, -0.2], [0, 0.03, 0.45]),
      pair((sign) =>
        tube([
          [0, 0.33, 0.45],
          [0.24 * sign, 0.33, 0.78],
          [0.24 * sign, 0.5, 0.78],
        ]),
      ),
      rollerArm(byAnkles(-0.085), kneeBend()),
    ),
  ],
  form: CURL_FORM,
};

export const kneeMachines: Demos = {
  'leg-extension': legExtension,
  'seated-leg-curl': seatedLegCurl,
  'lying-leg-curl': lyingLegCurl,
};
