import {
  OVERHAND,
  bottoms,
  disc,
  elbowBend,
  equipment,
  frame,
  gap,
  lerp,
  onArc,
  reclined,
  seat,
  staysStill,
  sweep,
  weightStack,
  type Demo,
  type Demos,
  type Vec,
} from '../../language';
import { handLevers } from './shared';

interface LeverPress {
  /** The backrest's angle from level. */
  back: number;
  /** The left handle travels on an arc about this point. */
  pivot: Vec;
  radius: number;
  arc: readonly [from: number, to: number];
  elbowTo: Vec;
  /** Where the weight stack stands, behind the seat. */
  stackZ: number;
}

function leverPress({ back, pivot, radius, arc, elbowTo, stackZ }: LeverPress): Demo {
  const [x, y, z] = pivot;
  const leverX = x + 0.18;
  return {
    view: [40, 8],
    motion: sweep(
      (progress) => [
        reclined(back),
        { arms: { ...OVERHAND, at: onArc(pivot, radius, lerp(...arc, progress)), elbowTo } },
      ],
      2,
    ),
    props: [
      equipment(
        'machine',
        seat({ back }),
        handLevers([leverX, y, z]),
        frame([0, 1.3, stackZ], [0, y, stackZ], [0, y, z]),
        disc([0, y, z], 0.025, 2 * leverX, 'frame'),
        weightStack([0, 0, stackZ], gap('hands', 'shoulders'), { height: 1.3 }),
      ),
    ],
    form: [bottoms('elbow bend', elbowBend(), [10, 30]), staysStill('shoulders')],
  };
}

export const pressMachines: Demos = {
  'machine-chest-press': leverPress({
    back: 82,
    pivot: [0.3, 1.85, 0.3],
    radius: 0.9,
    arc: [-9, 16.4],
    elbowTo: [0.8, -0.6, -0.5],
    stackZ: -0.5,
  }),
  'incline-machine-chest-press': leverPress({
    back: 60,
    pivot: [0.31, 1.72, -0.63],
    radius: 0.88,
    arc: [40.5, 69.5],
    elbowTo: [0.7, -0.8, -0.4],
    stackZ: -0.8,
  }),
  'machine-shoulder-press': leverPress({
    back: 82,
    pivot: [0.36, 1.4, -0.55],
    radius: 0.67,
    arc: [70, 112.3],
    elbowTo: [0.7, -0.7, 0.5],
    stackZ: -0.65,
  }),
};
