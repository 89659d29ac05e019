import {
  OVERHAND,
  createBarbell,
  block,
  dumbbells,
  flatBench,
  inclineBench,
  midpoint,
  pair,
  rack,
  reclined,
  smithMachine,
  staysStill,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type Vec,
  type View,
} from '../../language';
import { HEAD_DOWN, declineBench } from '../stations/declineBench';
import { FULL_PRESS, pressAlong, type HandPath } from './shared';

interface BenchPress {
  lying?: Pose;
  path: HandPath;
  /** By default, halfway between straight out and the ribs. */
  elbowTo?: Vec;
  props: Prop[];
  view?: View;
}

function benchPress({
  lying = reclined(0),
  path,
  elbowTo = [0.8, -0.7, -0.5],
  props,
  view = [44, 22],
}: BenchPress): Demo {
  return {
    view,
    motion: pressAlong([lying, { arms: { ...OVERHAND, elbowTo } }], path),
    props,
    form: [...FULL_PRESS, staysStill('hips')],
    poster: 1,
  };
}

type BarSpot = readonly [up: number, forward: number];

/** From lockout to the chest, with each hand `width` from the midline. */
function barPath(width: number, top: BarSpot, bottom: BarSpot): HandPath {
  const [start, finish]: [Vec, Vec] = [
    [width, ...top],
    [width, ...bottom],
  ];
  return [start, midpoint(start, finish).toArray(), finish];
}

function benchInRack(safeties: number): Prop {
  return [flatBench(), rack({ z: -0.78, hooks: 1.02, safeties })];
}

const smithStops = pair((sign) => block([0.6 * sign, 0.63, -0.395], [0.07, 0.06, 0.07], 'trim'));

export const benchPresses: Demos = {
  'barbell-bench-press': benchPress({
    path: barPath(0.34, [-0.01, 0.622], [-0.13, 0.13]),
    props: [createBarbell(), benchInRack(0.62)],
  }),
  'incline-barbell-bench-press': benchPress({
    lying: reclined(30),
    path: barPath(0.34, [0.32, 0.56], [-0.04, 0.13]),
    elbowTo: [0.8, -0.9, -0.3],
    props: [createBarbell(), inclineBench(30), rack({ z: -0.72, hooks: 1.3, safeties: 0.83 })],
  }),
  'decline-barbell-bench-press': benchPress({
    lying: HEAD_DOWN,
    path: barPath(0.34, [-0.18, 0.595], [-0.16, 0.13]),
    props: [
      createBarbell(),
      declineBench,
      rack({ z: -0.74, hooks: 1.08, safeties: 0.7, reach: 0.55 }),
    ],
    view: [60, 40],
  }),
  'smith-machine-bench-press': benchPress({
    path: barPath(0.34, [-0.11, 0.612], [-0.11, 0.15]),
    props: [smithMachine(), smithStops, flatBench()],
  }),
  'close-grip-bench-press': benchPress({
    path: barPath(0.21, [-0.02, 0.645], [-0.2, 0.13]),
    elbowTo: [0.3, -1, -0.5],
    props: [createBarbell(), benchInRack(0.62)],
  }),
  'jm-press': benchPress({
    path: barPath(0.21, [0, 0.645], [0.07, 0.22]),
    elbowTo: [0.35, -1, 0.2],
    props: [createBarbell({ plate: 0.1 }), benchInRack(0.7)],
    view: [62, 22],
  }),
  'dumbbell-bench-press': benchPress({
    path: [
      [0.19, -0.02, 0.65],
      [0.36, -0.13, 0.44],
      [0.39, -0.16, 0.2],
    ],
    props: [dumbbells(), flatBench()],
    view: [56, 28],
  }),
  'incline-dumbbell-bench-press': benchPress({
    lying: reclined(30),
    path: [
      [0.19, 0.33, 0.56],
      [0.36, 0.12, 0.41],
      [0.38, -0.03, 0.2],
    ],
    props: [dumbbells(), inclineBench(30)],
  }),
};
