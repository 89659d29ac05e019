import {
  OVERHAND,
  SIGN,
  block,
  bottoms,
  cycle,
  disc,
  equipment,
  flatBack,
  frame,
  kneeBend,
  onArc,
  pad,
  pair,
  post,
  radians,
  reclined,
  rod,
  seat,
  shifted,
  staysStill,
  toWorld,
  tube,
  type Demo,
  type Demos,
  type Leg,
  type Motion,
  type Pose,
  type Prop,
  type Side,
  type Vec,
  type View,
} from '../../language';
import { hipsAt } from './footwork';
import { display, flywheel } from './gymParts';

const CRANK_LENGTH = 0.16;

/** Both feet going round a crank, rocking a little about `tilt`. */
function pedalling(rider: Pose, crank: Vec, tilt: number, turnsAMinute: number): Motion {
  const onPedal = (angle: number, side: Side): Leg => {
    const [, y, z] = onArc(crank, CRANK_LENGTH, angle);
    return { at: [0.14 * SIGN[side], y, z], tilt: tilt - 10 * Math.sin(radians(angle)) };
  };
  return cycle(
    (angle) => [
      rider,
      { leftLeg: onPedal(-angle, 'left'), rightLeg: onPedal(180 - angle, 'right') },
    ],
    60 / turnsAMinute,
  );
}

function pedals(crank: Vec): Prop {
  return pair((sign, side) => (body) => {
    const pedal = toWorld(body.legs[side].end, [0, -0.092, 0.13]);
    return [
      block(pedal, [0.11, 0.02, 0.09], 'iron', body.pose.legs[side].tilt),
      rod(shifted(crank, [0.06 * sign, 0, 0]), pedal.setX(0.07 * sign)),
    ];
  });
}

const SADDLE_FITS = [
  bottoms('knee bend', kneeBend(), [15, 40]),
  staysStill('hips', 0.01),
  flatBack,
];
const UPRIGHT_CRANK: Vec = [0, 0.28, 0.24];

function uprightRide(view: View, pitch: number, grip: Vec, turnsAMinute: number): Demo {
  const stem: Vec = [0, grip[1], grip[2]];
  const rider: Pose = [
    hipsAt([0, 1.03, -0.03]),
    { pitch, nod: -0.6 * pitch, arms: { ...OVERHAND, at: grip } },
  ];
  const bike = equipment(
    'bike',
    pad([0, 0.94, -0.04], { width: 0.08, length: 0.24 }),
    frame([0, 0.89, -0.05], UPRIGHT_CRANK, [0, 0.36, 0.72], stem),
    frame(UPRIGHT_CRANK, [0, 0.05, -0.2]),
    post([0, 0.06, -0.2]),
    post([0, 0.36, 0.72]),
    disc(stem, 0.016, 0.56, 'steel'),
    display([0, stem[1] + 0.09, stem[2] + 0.08], 0.2),
    flywheel([0, 0.33, 0.7], 0.23, 0.07),
    disc(UPRIGHT_CRANK, 0.1, 0.08),
    pedals(UPRIGHT_CRANK),
  );
  return {
    view,
    motion: pedalling(rider, UPRIGHT_CRANK, 16, turnsAMinute),
    props: [bike],
    form: SADDLE_FITS,
  };
}

const CHAIR = { back: 68, height: 0.48 };
const RECUMBENT_CRANK: Vec = [0, 0.44, 0.77];

const recumbentRide: Demo = {
  view: [70, 12],
  motion: pedalling(
    [
      reclined(CHAIR.back, CHAIR.height),
      { nod: 16, arms: { at: [0.29, 0.54, 0.08], hand: 'grip' } },
    ],
    RECUMBENT_CRANK,
    -42,
    65,
  ),
  props: [
    equipment(
      'bike',
      seat(CHAIR),
      pair((sign) =>
        tube([
          [0, 0.39, -0.06],
          [0.29 * sign, 0.39, -0.06],
          [0.29 * sign, 0.5, -0.02],
          [0.29 * sign, 0.58, 0.18],
        ]),
      ),
      frame([0, 0.1, 0.08], [0, 0.1, 1.05], [0, 0.6, 1.08], [0, 1.02, 0.92]),
      post([0, 0.1, 1.05]),
      block([0, 0.26, 0.84], [0.07, 0.3, 0.44]),
      flywheel(RECUMBENT_CRANK, 0.22, 0.08),
      display([0, 1.08, 0.9]),
      pedals(RECUMBENT_CRANK),
    ),
  ],
  form: SADDLE_FITS,
};

export const bikes: Demos = {
  'stationary-bike': uprightRide([62, 8], 22, [0.22, 1.17, 0.64], 80),
  'bike-sprints': uprightRide([76, 6], 46, [0.21, 1.04, 0.7], 120),
  'recumbent-bike': recumbentRide,
};
