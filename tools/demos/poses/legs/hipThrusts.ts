import {
  always,
  atTheEnd,
  beam,
  block,
  disc,
  equipment,
  flatBack,
  flatBench,
  frame,
  frameAt,
  kneeBend,
  pad,
  pair,
  rep,
  shifted,
  soft,
  straightBody,
  toWorld,
  tube,
  vector,
  within,
  type Arm,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type Vec,
  type View,
} from '../../language';
import { barOnHips, paddedBarbell } from './carrying';

/** The edge under the shoulder blades, about which the whole trunk rocks. */
const EDGE: Vec = [0, 0.4, -0.46];

function rockedTo(pitch: number): Pose {
  const { y, z } = toWorld(frameAt(EDGE, pitch), [0, -0.39, 0.1]);
  return { pitch, place: { hips: { y, z } } };
}

function hipThrust(arms: Arm, view: View, ...props: Prop[]): Demo {
  return {
    view,
    motion: rep({
      base: { arms, legs: { at: [0.17, 0, 0.49], toeOut: 10 } },
      from: [rockedTo(-48), { nod: 8 }],
      via: [[rockedTo(-69), { nod: 24 }]],
      to: [rockedTo(-90), { nod: 40 }],
      pause: 0.4,
    }),
    props,
    form: [
      flatBack,
      atTheEnd(straightBody('knees')),
      atTheEnd(always('knee bend', kneeBend(), [80, 100])),
    ],
  };
}

const BELT: Vec[] = [
  [0.17, 0.03, -0.02],
  [0.15, 0.03, 0.07],
  [0.07, 0.03, 0.105],
  [0, 0.03, 0.11],
];
const LOAD_ARM_PIVOT: Vec = [0, 0.06, -1];

/** The belt lifts an arm that is hinged behind the back pad and loaded on the far side. */
const beltAndLoad: Prop = ({ trunk }) => {
  const tip = shifted(trunk.hips.position, [0, -0.13, 0]);
  const horn = shifted(tip, [-0.5, 0.16, 0]);
  return [
    pair((sign, side) => {
      const buckle = shifted(tip, [0.24 * sign, 0, 0]);
      return [
        soft(
          tube(
            [buckle, ...BELT.map((point) => toWorld(trunk.hips, vector(point, side)))],
            0.022,
            'wood',
          ),
        ),
        beam(shifted(LOAD_ARM_PIVOT, [0.24 * sign, 0, 0]), buckle, 0.04),
      ];
    }),
    frame(shifted(tip, [-0.24, 0, 0]), shifted(horn, [0.1, 0, 0])),
    disc(horn, 0.025, 0.24, 'steel'),
    disc(horn, 0.19, 0.06),
  ];
};

const thrustMachine = equipment(
  'machine',
  ({ trunk }) =>
    within(trunk.hips, pad([0, 0.42, -0.102], { width: 0.36, length: 0.52, pitch: 90 })),
  disc([0, 0.33, -0.49], 0.03, 0.66),
  disc(LOAD_ARM_PIVOT, 0.04, 0.66),
  pair((sign) => [
    frame([0.32 * sign, 0.03, -1], [0.32 * sign, 0.03, 0.66]),
    frame([0.32 * sign, 0, -0.49], [0.32 * sign, 0.36, -0.49]),
  ]),
  block([0, -0.008, 0.44], [0.64, 0.016, 0.44], 'iron'),
  block([0, 0.07, 0.68], [0.7, 0.16, 0.03], 'iron', 25),
  beltAndLoad,
);

export const hipThrusts: Demos = {
  'barbell-hip-thrust': hipThrust(
    barOnHips(0.36, 0.05),
    [50, 24],
    paddedBarbell,
    flatBench([0, EDGE[1], EDGE[2] - 0.14], { yaw: 90 }),
  ),
  'machine-hip-thrust': hipThrust(
    { on: 'hips', at: [0.13, 0.05, 0.12], hand: 'grip', elbowTo: [1, 0, 0.2] },
    [72, 12],
    thrustMachine,
  ),
};
