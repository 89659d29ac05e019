import {
  RUN,
  WALK,
  beam,
  block,
  equipment,
  frame,
  frameAt,
  gait,
  midpoint,
  pair,
  radians,
  rod,
  shifted,
  soft,
  strideMarks,
  toWorld,
  tube,
  vector,
  within,
  type Demos,
  type Gait,
  type Prop,
} from '../../language';
import { staysTall } from './footwork';
import { display } from './gymParts';

const BELT_HEIGHT = 0.18;
/** A slope of eight percent. */
const HILL_DEGREES = 4.5;
const HILL_LEAN = 6;

const UPHILL_WALK: Gait = {
  ...WALK,
  leg: WALK.leg.map(([forward, knee, ankle]) => [
    forward + HILL_DEGREES + HILL_LEAN - WALK.lean,
    knee,
    ankle,
  ]),
  // The lower foot is behind the hips, where the belt is lower too.
  flight: [-0.02, 0, -0.007, -0.015],
  armSwing: [26, 18, 0, -18],
  elbow: 40,
  lean: HILL_LEAN,
};

function deck(slope: number, stepLength: number): Prop {
  return within(
    frameAt([0, BELT_HEIGHT, 0], -slope),
    block([0, -0.046, -0.05], [0.56, 0.08, 1.7], 'wall'),
    strideMarks(stepLength, { reach: 0.86, width: 0.56 }),
    pair((sign) => block([0.33 * sign, -0.045, -0.05], [0.1, 0.1, 1.74], 'iron')),
    block([0, 0, 0.88], [0.76, 0.18, 0.26], 'iron'),
  );
}

const safetyCord: Prop = (body) => {
  const [key, clip] = [vector([0, 1.22, 0.7]), toWorld(body.trunk.hips, [0.03, 0.1, 0.1])];
  return soft(tube([key, shifted(midpoint(key, clip), [0, -0.07, 0]), clip], 0.004, 'rubber'));
};

function treadmill(slope: number, stepLength: number): Prop {
  const underDeck = (z: number): number => BELT_HEIGHT - 0.08 + z * Math.tan(radians(slope));
  const side = (sign: number): Prop => [
    [-0.82, 0.8].map((z) => beam([0.33 * sign, 0, z], [0.33 * sign, underDeck(z), z])),
    frame([0.38 * sign, underDeck(0.88), 0.88], [0.38 * sign, 1.22, 0.72], [0, 1.22, 0.72]),
    rod([0.38 * sign, 1.2, 0.72], [0.38 * sign, 1.18, 0.44], 0.022, 'pad'),
  ];
  return equipment(
    'treadmill',
    deck(slope, stepLength),
    pair(side),
    display([0, 1.35, 0.76], 0.56),
    safetyCord,
  );
}

export const treadmills: Demos = {
  'incline-treadmill-walk': {
    view: [106, 9],
    motion: gait(UPHILL_WALK, { ground: BELT_HEIGHT }),
    props: [treadmill(HILL_DEGREES, 0.6)],
    form: [staysTall],
    poster: 0,
  },
  'treadmill-run': {
    view: [74, 12],
    motion: gait(RUN, { ground: BELT_HEIGHT }),
    props: [treadmill(0, 1)],
    form: [staysTall],
    poster: 2,
  },
};
