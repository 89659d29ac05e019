import {
  BENCH_TOP,
  DIP_BARS,
  beam,
  bottoms,
  dipBars,
  disc,
  elbowBend,
  equipment,
  flatBench,
  gap,
  lerp,
  locksOut,
  offset,
  onArc,
  palmOnFloor,
  peaks,
  rep,
  roller,
  seat,
  seated,
  shifted,
  sweep,
  weightStack,
  type Arm,
  type Demo,
  type Demos,
  type Leg,
  type Prop,
  type Vec,
  type View,
} from '../../language';
import { ASSIST_TOWER_Z, assistMachine } from '../stations/assistMachine';
import { handLevers } from './shared';

const ELBOWS_BACK: Arm = { hand: 'grip', elbowTo: [0.15, 0, -1] };
const DIP_FORM = [locksOut('elbow'), peaks('elbow bend', elbowBend(), [85, 105])];

/** Between parallel handles, leaning `lean` degrees at the top and a little more at the bottom. */
function dip(lean: number, legs: Leg, support: Prop, view: View): Demo {
  return {
    view,
    motion: rep({
      base: {
        arms: { ...ELBOWS_BACK, at: [DIP_BARS.x, DIP_BARS.height, 0] },
        legs: { ...legs, plumb: true },
      },
      from: { pitch: lean, arms: { elbow: 8 }, place: { chest: { z: 0.12 } } },
      to: { pitch: lean + 11, arms: { elbow: 95 }, place: { chest: { z: 0.22 } } },
    }),
    props: [support],
    form: [
      ...DIP_FORM,
      bottoms(
        'height of the shoulders over the elbows',
        offset('y', 'shoulders', 'elbows'),
        [0, 0.12],
      ),
    ],
  };
}

const lowHandledMachine = assistMachine(
  [DIP_BARS.x, DIP_BARS.height, -0.12],
  [DIP_BARS.x, DIP_BARS.height, ASSIST_TOWER_Z - 0.1],
  [0.18, DIP_BARS.height, ASSIST_TOWER_Z],
);

const DIP_PIVOT: Vec = [0.3, 0.56, -0.55];
const THIGH_ROLLER: Vec = [0, 0.64, 0.3];

const dipMachine = equipment(
  'machine',
  seat({ back: 88 }),
  handLevers(shifted(DIP_PIVOT, [0.06, 0, 0]).toArray()),
  disc([0, DIP_PIVOT[1], DIP_PIVOT[2]], 0.025, 0.72, 'frame'),
  roller(THIGH_ROLLER, { width: 0.48 }),
  beam([0, 0, THIGH_ROLLER[2]], THIGH_ROLLER),
  weightStack([0, 0, DIP_PIVOT[2]], gap('hands', 'shoulders')),
);

export const dips: Demos = {
  'triceps-dip': dip(4, { forward: 6, knee: 20, ankle: 30 }, dipBars(), [105, 8]),
  'chest-dip': dip(24, { forward: 14, knee: 85, ankle: 30 }, dipBars(), [58, 6]),
  'assisted-dip': dip(10, { forward: 4, knee: 94, ankle: 45 }, lowHandledMachine, [60, 8]),
  'machine-dip': {
    view: [98, 10],
    motion: sweep((progress) => [
      seated(),
      { pitch: 3, arms: { ...ELBOWS_BACK, at: onArc(DIP_PIVOT, 0.61, lerp(97, 76, progress)) } },
    ]),
    props: [dipMachine],
    form: DIP_FORM,
    poster: 0,
  },
  'bench-dip': {
    view: [88, 12],
    motion: rep({
      base: {
        pitch: 2,
        near: [0, 0.45, 0],
        place: { hips: { z: -0.03 } },
        legs: { at: [0.14, 0, 0.68], toeOut: 5 },
        arms: { ...palmOnFloor([0.24, BENCH_TOP, -0.17]), elbowTo: ELBOWS_BACK.elbowTo },
      },
      from: { pitch: -8, arms: { elbow: 8 } },
      to: { arms: { elbow: 78 } },
    }),
    props: [flatBench([0, BENCH_TOP, -0.29], { yaw: 90 })],
    form: [locksOut('elbow'), peaks('elbow bend', elbowBend(), [60, 90])],
  },
};
