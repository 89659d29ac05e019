import {
  BENCH_TOP,
  block,
  cable,
  flatBench,
  frame,
  mat,
  seated,
  sittingOnFloor,
  straightBar,
  toWorld,
  vector,
  type Attachment,
  type Demos,
  type Pose,
  type Prop,
  type Side,
  type Spot,
} from '../../language';
import { bandThrough } from '../push/shared';
import { ELBOWS_WIDE, row } from './rowing';
import { vHandle } from './vHandle';

const SITTING_TALL: Pose = { pitch: 2, curl: -5 };
const FEET_BRACED: Pose = [
  seated(),
  SITTING_TALL,
  { legs: { at: [0.16, 0.36, 0.9], tilt: -60, toeOut: 0 } },
];

function rowingStation(attachment: Attachment): Prop {
  return [
    cable([0, 0.68, 1.12], attachment),
    flatBench([0, BENCH_TOP, -0.1], { length: 0.7 }),
    frame([0, 0.03, -0.35], [0, 0.03, 1.3]),
    frame([0, 0.03, 0.92], [0, 0.32, 0.92]),
    block([0, 0.315, 0.897], [0.52, 0.03, 0.32], 'iron', -60),
  ];
}

function arch(side: Side): Spot {
  return ({ legs }) => toWorld(legs[side].end, vector([0.05, -0.085, 0.05], side));
}

export const seatedRows: Demos = {
  'seated-cable-row': row(
    FEET_BRACED,
    {
      grip: { hand: 'grip', elbowTo: [0.7, -0.6, -0.8] },
      from: [0.08, -0.24, 0.61],
      to: [0.08, -0.33, 0.18],
    },
    [rowingStation(vHandle)],
    [112, 14],
  ),
  'wide-grip-cable-row': row(
    FEET_BRACED,
    { grip: ELBOWS_WIDE, from: [0.39, -0.19, 0.6], to: [0.39, -0.17, 0.135] },
    [rowingStation(straightBar(1.1))],
    [132, 18],
  ),
  'band-seated-row': row(
    [sittingOnFloor, SITTING_TALL, { legs: { heelAt: [0.09, 0.005, 0.885] } }],
    { from: [0.19, -0.24, 0.62], to: [0.21, -0.32, 0.12] },
    [bandThrough('leftHand', arch('left'), arch('right'), 'rightHand'), mat()],
    [112, 16],
  ),
};
