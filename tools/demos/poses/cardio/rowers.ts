import {
  ORIGIN,
  OVERHAND,
  block,
  cycle,
  disc,
  equipment,
  flatBack,
  frame,
  held,
  lerp,
  locate,
  locksOut,
  offset,
  onArc,
  pad,
  pair,
  peaks,
  post,
  rod,
  smoothstep,
  soft,
  vector,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type Vec,
  type View,
} from '../../language';
import { hipsAt } from './footwork';
import { display, flywheel } from './gymParts';

/** When, in a stroke of 360, a part of the body starts and ends its drive, and then its return. */
type Turn = readonly [drives: number, driven: number, returns: number, returned: number];
type Rhythm = Record<'legs' | 'trunk' | 'arms', Turn>;

const STEADY: Rhythm = {
  legs: [0, 110, 225, 360],
  trunk: [55, 130, 185, 250],
  arms: [90, 150, 155, 215],
};
const RACING: Rhythm = {
  legs: [0, 125, 245, 360],
  trunk: [60, 150, 205, 270],
  arms: [105, 175, 180, 235],
};

const HANDLE_AT_RIBS: Vec = [0.21, -0.2, 0.17];

function rowing(rhythm: Rhythm, angle: number): Pose {
  const share = ([drives, driven, returns, returned]: Turn): number =>
    smoothstep(angle, drives, driven) - smoothstep(angle, returns, returned);
  const pitch = lerp(24, -20, share(rhythm.trunk));
  const outstretched = vector(onArc([HANDLE_AT_RIBS[0], 0, 0], 0.66, 76 + pitch));
  return [
    hipsAt([0, 0.455, lerp(0.12, -0.36, share(rhythm.legs))]),
    {
      pitch,
      nod: -0.6 * pitch,
      legs: { at: [0.1, 0.33, 0.62], tilt: lerp(-30, -42, share(rhythm.legs)) },
      arms: {
        ...OVERHAND,
        on: 'chest',
        at: outstretched.lerp(vector(HANDLE_AT_RIBS), share(rhythm.arms)).toArray(),
        elbowTo: [0.5, -0.6, -0.7],
      },
    },
  ];
}

const slidingSeat: Prop = (body) => pad([0, 0.36, locate(body, 'hips').z - 0.02], { length: 0.24 });
const handleAndChain: Prop = (body) => [
  held('both', disc(ORIGIN, 0.016, 0.52, 'steel')),
  soft(rod(locate(body, 'hands'), [0, 0.7, 1.16], 0.006)),
];

const rower = equipment(
  'rower',
  block([0, 0.27, 0], [0.07, 0.05, 1.3], 'steel'),
  post([0, 0.25, -0.62]),
  frame([0, 0.26, 0.64], [0, 0.48, 1.2], [0, 1, 1.12]),
  post([0, 0.4, 1.22]),
  flywheel([0, 0.5, 1.22], 0.25, 0.2),
  display([0, 1.06, 1.12]),
  pair((sign) => block([0.115 * sign, 0.283, 0.59], [0.14, 0.02, 0.32], 'iron', -42)),
  slidingSeat,
  handleAndChain,
);

function row(rhythm: Rhythm, strokesAMinute: number, view: View, poster: number): Demo {
  return {
    view,
    motion: cycle((angle) => rowing(rhythm, angle), 60 / strokesAMinute),
    props: [rower],
    form: [
      flatBack,
      locksOut('knee'),
      peaks('travel of the knees past the ankles', offset('z', 'knees', 'ankles'), [-0.08, 0.02]),
    ],
    poster,
  };
}

export const rowers: Demos = {
  'rowing-machine': row(STEADY, 20, [122, 14], 0),
  'rowing-sprints': row(RACING, 30, [64, 14], 2),
};
