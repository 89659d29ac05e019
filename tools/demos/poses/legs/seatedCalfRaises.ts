import {
  anklePoint,
  beam,
  block,
  disc,
  equipment,
  frame,
  handsOnThighs,
  lever,
  locate,
  pair,
  post,
  reclined,
  rep,
  roller,
  seat,
  seated,
  shifted,
  staysStill,
  toWorld,
  vector,
  weightStack,
  within,
  type Body,
  type Demo,
  type Demos,
  type Point,
  type Prop,
  type Vec,
} from '../../language';
import { FULL_POINT, LONG_LEGS } from './calfRaises';
import { IN_LEG_PRESS, SLED_TILT, legPressMachine, onSled } from './legPresses';
import { holdingSideHandles, sideHandles } from './machineGrips';

const thighPad = ({ legs }: Body): Point => toWorld(legs.left.upper, [0, -0.35, 0.105]).setX(0);

/** The pads lift a lever that runs from under the seat, between the shins, to the plates. */
const seatedLever: Prop = (body) => {
  const pivot: Vec = [0, 0.36, 0.08];
  const belowPads = shifted(thighPad(body), [0, -0.3, 0.06]);
  const horn = shifted(pivot, belowPads.clone().sub(vector(pivot)).setLength(0.8));
  return [
    roller(thighPad),
    beam(thighPad(body), belowPads, 0.035),
    beam(pivot, horn, 0.045),
    disc(horn, 0.025, 0.36, 'steel'),
    pair((sign) => disc(shifted(horn, [0.08 * sign, 0, 0]), 0.15, 0.05)),
  ];
};

const seatedRaise: Demo = {
  view: [98, 9],
  motion: rep({
    base: [
      seated(0.5),
      {
        pitch: 4,
        legs: { at: [0.13, 0.12, 0.53], toeOut: 2 },
        arms: { ...handsOnThighs, at: [0.03, -0.34, 0.16] },
      },
    ],
    from: { legs: { tilt: -20 } },
    to: { legs: { tilt: 36 } },
    pause: 0.35,
  }),
  props: [
    equipment(
      'machine',
      seat({ height: 0.5 }),
      seatedLever,
      block([0, 0.1, 0.56], [0.5, 0.04, 0.12], 'iron'),
      frame([0, 0.03, 0.08], [0, 0.03, 0.56]),
      post([0, 0.09, 0.56]),
    ),
  ],
  form: [FULL_POINT, staysStill('hips')],
};

const legPressRaise: Demo = {
  view: [104, 8],
  motion: rep({
    base: IN_LEG_PRESS,
    from: [onSled(0.858, SLED_TILT - 16), { legs: { toes: 0 } }],
    to: [onSled(0.957, SLED_TILT + 34), { legs: { toes: 34 } }],
    pause: 0.35,
  }),
  props: [legPressMachine(0.2)],
  form: [FULL_POINT, LONG_LEGS],
};

const pedal: Prop = (body) => {
  const ankles = locate(body, 'ankles');
  return [
    within(
      { position: ankles, rotation: body.legs.left.end.rotation },
      block([0, -0.095, 0.15], [0.46, 0.03, 0.18], 'iron'),
      lever([-0.25, 0, 0], [0, -0.11, 0.15]),
    ),
    frame(
      [-0.31, ankles.y, ankles.z],
      [-0.31, 0.03, ankles.z],
      [-0.31, 0.03, 0.08],
      [0, 0.03, 0.08],
    ),
  ];
};

const calfExtension: Demo = {
  view: [96, 8],
  motion: rep({
    base: [
      reclined(68, 0.5),
      { nod: 10, arms: holdingSideHandles, legs: { forward: 86, out: 0, knee: 14, plumb: true } },
    ],
    from: { legs: { ankle: -20 } },
    to: { legs: { ankle: 40 } },
    pause: 0.35,
  }),
  props: [
    equipment(
      'machine',
      seat({ back: 68, height: 0.5 }),
      sideHandles,
      pedal,
      weightStack([-0.55, 0, 0.1], (body) => anklePoint()(body) / 150, { yaw: 90 }),
    ),
  ],
  form: [FULL_POINT, LONG_LEGS],
};

export const seatedCalfRaises: Demos = {
  'seated-calf-raise': seatedRaise,
  'leg-press-calf-raise': legPressRaise,
  'machine-calf-extension': calfExtension,
};
