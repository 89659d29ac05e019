import {
  FORWARD,
  SIGN,
  always,
  beam,
  block,
  cycle,
  elbowBend,
  equipment,
  pair,
  radians,
  smoothstep,
  tube,
  type Demos,
  type Leg,
  type Pose,
  type Prop,
  type Side,
} from '../../language';
import { hipsAt, softKnees, staysTall } from './footwork';
import { display } from './gymParts';

const STAIR = { rise: 0.19, run: 0.27 };
/** Stairs come out of the housing at the front, and sink away at the back. */
const HOUSING = { front: 0.56, back: -0.38 };
/** The share of a stride, which is two stairs, for which a foot bears weight. */
const STANCE = 0.6;

/** The height of a tread, and the z of a foot's ball on it, `stairs` above the middle one. */
const treadHeight = (stairs: number): number => 0.5 + STAIR.rise * stairs;
const footing = (stairs: number): number => 0.17 + STAIR.run * stairs;

/** A foot rides its stair down, then lifts before it reaches past the next one. */
function climbingLeg(phase: number, side: Side): Leg {
  const ridden = STANCE - 2 * phase;
  const swing = Math.max(0, (phase - STANCE) / (1 - STANCE));
  const lifted = 2 * smoothstep(swing, 0, 0.8) + 0.3 * Math.sin(Math.PI * swing);
  const reached = 2 * smoothstep(swing, 0.2, 1);
  return {
    at: [0.11 * SIGN[side], treadHeight(ridden + lifted), footing(ridden + reached)],
    tilt: 26 * (smoothstep(phase, 0.42, 0.66) - smoothstep(phase, 0.75, 1)),
  };
}

function climbing(angle: number): Pose {
  const phase = angle / 360;
  return [
    hipsAt([0, 1.345 + 0.03 * Math.cos(radians(2 * (angle - 126))), -0.02]),
    {
      pitch: 9,
      nod: -5,
      arms: { at: [0.33, 1.45, 0.36], hand: 'flat', palmTo: [0, -1, 0.35], fingersTo: FORWARD },
      leftLeg: climbingLeg(phase, 'left'),
      rightLeg: climbingLeg((phase + 0.5) % 1, 'right'),
    },
  ];
}

function stair(stairs: number): Prop {
  const riser = footing(stairs) + 0.1;
  const back = Math.max(HOUSING.back, riser - STAIR.run);
  const depth = Math.min(HOUSING.front, riser) - back;
  if (depth <= 0) return [];
  const [top, z] = [treadHeight(stairs), back + depth / 2];
  return [
    block([0, top / 2 - 0.01, z], [0.56, top - 0.02, depth], 'wall'),
    block([0, top - 0.015, z], [0.58, 0.03, depth], 'pad'),
  ];
}

const stepMill = equipment(
  'machine',
  (_, { phase }) => [-3, -2, -1, 0, 1, 2].map((index) => stair(index + STANCE - ((2 * phase) % 1))),
  block([0, 0.5, HOUSING.front + 0.1], [0.7, 1, 0.2], 'iron'),
  block([0, 0.07, 0.17], [0.72, 0.14, 1.2], 'iron'),
  pair((sign) =>
    tube(
      [
        [0.33 * sign, 0.14, -0.36],
        [0.33 * sign, 1.18, -0.36],
        [0.33 * sign, 1.535, 0.66],
        [0.33 * sign, 1, 0.66],
      ],
      0.018,
    ),
  ),
  beam([0, 1, 0.66], [0, 1.66, 0.66]),
  display([0, 1.72, 0.64], 0.4),
);

export const stairClimber: Demos = {
  'stair-climber': {
    view: [108, 10],
    motion: cycle(climbing, 2),
    props: [stepMill],
    form: [staysTall, softKnees, always('elbow bend', elbowBend(), [25, 110])],
    poster: 0,
  },
};
