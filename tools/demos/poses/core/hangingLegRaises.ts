import {
  ELBOW_HEIGHT,
  FORWARD,
  ORIGIN,
  block,
  disc,
  equipment,
  frame,
  hanging,
  held,
  offset,
  pad,
  pair,
  peaks,
  post,
  pullUpBar,
  rep,
  staysStill,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
} from '../../language';

const LEGS_LONG: Pose = { legs: { forward: 2, out: -1, knee: 4, ankle: 30 } };

function legRaise(support: Pose, to: Pose, prop: Prop): Demo {
  return {
    view: [52, 6],
    motion: rep({ base: [support, LEGS_LONG], to, seconds: 1.4, pause: 0.25 }),
    props: [prop],
    form: [
      staysStill('shoulders', 0.12),
      peaks('height of the knees over the hips', offset('y', 'knees', 'hips'), [0, 0.35]),
    ],
  };
}

const [ARM_PAD_X, ARM_PAD_Y] = [0.26, 1.32];
const UPRIGHT_Z = -0.22;

const IN_CAPTAINS_CHAIR: Pose = {
  near: [0, 1.1, 0],
  place: { hips: { z: 0 } },
  arms: { elbowAt: [ARM_PAD_X, ARM_PAD_Y + ELBOW_HEIGHT, 0.02], forearmTo: FORWARD, hand: 'grip' },
};

const captainsChair = equipment(
  'machine',
  pad([0, 1.4, -0.105], { width: 0.34, length: 0.6, pitch: 90 }),
  pair((sign, side) => {
    const [x, y] = [ARM_PAD_X * sign, ARM_PAD_Y - 0.07];
    return [
      post([x, 1.5, UPRIGHT_Z], 'along'),
      frame([x, 1.47, UPRIGHT_Z], [0, 1.47, UPRIGHT_Z + 0.03]),
      frame([x, y, UPRIGHT_Z], [x, y, 0.39]),
      pad([x, ARM_PAD_Y, 0.1], { width: 0.12, length: 0.34 }),
      held(side, disc(ORIGIN, 0.017, 0.2)),
      block([x, 0.3, UPRIGHT_Z + 0.09], [0.13, 0.03, 0.2], 'iron'),
    ];
  }),
);

export const hangingLegRaises: Demos = {
  'hanging-knee-raise': legRaise(
    hanging(0.26),
    { pitch: -26, curl: 26, legs: { forward: 98, knee: 112 }, place: { shoulders: { z: -0.08 } } },
    pullUpBar(),
  ),
  'hanging-leg-raise': legRaise(
    [hanging(0.26), { arms: { shrug: -6 } }],
    { pitch: -24, curl: 22, legs: { forward: 78 }, place: { shoulders: { z: -0.11 } } },
    pullUpBar(),
  ),
  'captains-chair-knee-raise': legRaise(
    IN_CAPTAINS_CHAIR,
    { legs: { forward: 108, knee: 105 } },
    captainsChair,
  ),
};
