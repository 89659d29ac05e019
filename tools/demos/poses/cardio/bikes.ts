import {
  OVERHAND,
  SIGN,
  block,
  bottoms,
  cycle,
  disc,
  equipment,
  frame,
  kneeBend,
  locate,
  onArc,
  pad,
  pair,
  post,
  radians,
  rod,
  shifted,
  type Demos,
  type Leg,
  type Side,
  type Vec,
} from '../../language';

const CRANK: Vec = [0, 0.28, 0.24];
const CRANK_LENGTH = 0.16;
const HANDLEBAR: Vec = [0.22, 1.17, 0.64];

function onPedal(angle: number, side: Side): Leg {
  const [, y, z] = onArc(CRANK, CRANK_LENGTH, angle);
  return { at: [0.14 * SIGN[side], y, z], tilt: 16 - 10 * Math.sin(radians(angle)) };
}

const pedals = pair((sign, side) => (body) => {
  const pedal = shifted(locate(body, `${side}Foot`), [0, -0.012, 0]);
  return [
    block(pedal, [0.11, 0.02, 0.08], 'iron'),
    rod(shifted(CRANK, [0.06 * sign, 0, 0]), pedal.setX(0.07 * sign)),
  ];
});

const uprightBike = equipment(
  'bike',
  pad([0, 0.94, -0.04], { width: 0.08, length: 0.24 }),
  frame([0, 0.89, -0.05], CRANK, [0, 0.36, 0.72], [0, HANDLEBAR[1], HANDLEBAR[2]]),
  frame(CRANK, [0, 0.05, -0.2]),
  post([0, 0.06, -0.2]),
  post([0, 0.36, 0.72]),
  disc([0, HANDLEBAR[1], HANDLEBAR[2]], 0.016, 0.56, 'steel'),
  disc([0, 0.33, 0.66], 0.23, 0.04),
  disc(CRANK, 0.1, 0.08),
  pedals,
);

export const bikes: Demos = {
  'stationary-bike': {
    view: [68, 8],
    motion: cycle(
      (angle) => ({
        pitch: 22,
        nod: -14,
        place: { hips: { x: 0, y: 1.03, z: -0.03 } },
        arms: { ...OVERHAND, at: HANDLEBAR },
        leftLeg: onPedal(-angle, 'left'),
        rightLeg: onPedal(180 - angle, 'right'),
      }),
      0.8,
    ),
    props: [uprightBike],
    form: [bottoms('knee bend', kneeBend(), [15, 45])],
  },
};
