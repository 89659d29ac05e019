import {
  BACK,
  FORWARD,
  beam,
  disc,
  equipment,
  frame,
  lerp,
  locate,
  onArc,
  pad,
  pair,
  seat,
  seated,
  shifted,
  squareTo,
  sweep,
  vector,
  weightStack,
  type Arm,
  type Demo,
  type Demos,
  type Prop,
  type Vec,
} from '../../language';
import { handLevers } from '../push/shared';
import { ELBOWS_IN, ELBOWS_WIDE, STRICT_ROW } from './rowing';

const HANDLE_X = 0.27;
const LEVER_X = 0.38;
const UPRIGHT_Z = 0.95;

interface LeverRow {
  /** The handles travel on an arc about this height and depth. */
  pivot: readonly [y: number, z: number];
  radius: number;
  arc: readonly [from: number, to: number];
  grip: Arm;
  load: (pivot: Vec) => Prop;
}

const chestSupport = [
  seat(),
  pad([0, 0.87, 0.155], { width: 0.22, length: 0.3, pitch: -82 }),
  frame([0, 0.87, 0.21], [0, 0.8, 0.4], [0, 0.03, 0.4]),
];

function stack(): Prop {
  return weightStack([0, 0, UPRIGHT_Z + 0.1], (body) => -locate(body, 'hands').z);
}

/** A plate on a horn, `share` of the way down each lever, on the side that a pull lifts. */
function plates(share: number, hornTo: Vec): LeverRow['load'] {
  return (pivot) =>
    pair((sign, side) => (body) => {
      const hinge = vector(pivot, side);
      const arm = locate(body, `${side}Hand`).sub(hinge).setX(0);
      const root = hinge.addScaledVector(arm, share);
      const horn = shifted(root, squareTo(vector(hornTo), arm.normalize()).multiplyScalar(0.25));
      const plate = shifted(horn, [0.07 * sign, 0, 0]);
      return [beam(root, horn, 0.04), disc(plate, 0.024, 0.2, 'steel'), disc(plate, 0.15, 0.045)];
    });
}

function leverRow({ pivot: [y, z], radius, arc, grip, load }: LeverRow): Demo {
  const pivot: Vec = [LEVER_X, y, z];
  return {
    view: [122, 12],
    motion: sweep((progress) => {
      const at = onArc([HANDLE_X, y, z], radius, lerp(...arc, progress));
      return [seated(), { pitch: 8, arms: { ...grip, at, protract: lerp(8, -12, progress) } }];
    }),
    props: [
      equipment(
        'machine',
        chestSupport,
        frame([0, 0.03, 0.08], [0, 0.03, UPRIGHT_Z], [0, y, UPRIGHT_Z], [0, y, z]),
        disc([0, y, z], 0.025, 2 * LEVER_X, 'frame'),
        handLevers(pivot),
        load(pivot),
      ),
    ],
    form: STRICT_ROW,
  };
}

export const rowMachines: Demos = {
  'machine-row': leverRow({
    pivot: [1.7, 0.5],
    radius: 0.84,
    arc: [14.4, -21],
    grip: ELBOWS_WIDE,
    load: stack,
  }),
  'iso-lateral-row': leverRow({
    pivot: [0.14, 0.7],
    radius: 0.84,
    arc: [178, 218],
    grip: ELBOWS_IN,
    load: plates(0.5, FORWARD),
  }),
  'iso-lateral-low-row': leverRow({
    pivot: [1.5, 0.42],
    radius: 0.88,
    arc: [11, -20],
    grip: ELBOWS_IN,
    load: plates(0.08, BACK),
  }),
};
