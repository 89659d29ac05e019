import {
  INSET,
  always,
  beam,
  cable,
  createTempoRep,
  dumbbells,
  elbowBend,
  equipment,
  flatBack,
  flatBench,
  locate,
  pad,
  pair,
  post,
  reclined,
  rod,
  seat,
  seated,
  shifted,
  standing,
  staysStill,
  stirrup,
  tube,
  weightStack,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type Tempo,
  type Vec,
} from '../../language';
import { bandThrough, machineGrips, staggered, twinCables, type ArmMovement } from './shared';

const SLOW_RETURN: Tempo = { moveSeconds: 1.1, returnSeconds: 2.2 };

function createFly({
  view,
  stance,
  from,
  to,
  props,
  tempo = SLOW_RETURN,
}: ArmMovement & { tempo?: Tempo }): Demo {
  return {
    view,
    motion: createTempoRep(
      {
        base: [{ arms: { out: 82, elbow: 18, palm: 85, hand: 'grip' } }, stance],
        from: { arms: from },
        to: { arms: to },
      },
      tempo,
    ),
    props,
    form: [flatBack, staysStill('shoulders'), always('elbow bend', elbowBend(), [5, 30])],
  };
}

const HINGE_HEIGHT = 1.6;

/** Each arm of the machine swings from a hinge above a shoulder and drops to its handle. */
function flyMachine(shoulderZ: number, stackZ: number, seating: Prop): Prop {
  const swingArms = pair((sign, side) => (body) => {
    const hinge: Vec = [0.18 * sign, HINGE_HEIGHT - 0.06, shoulderZ];
    const handle = shifted(locate(body, `${side}Hand`), [0, 0.06, 0]);
    return [
      rod(hinge, shifted(hinge, [0, 0.1, 0]), 0.05, 'iron'),
      tube([hinge, handle.clone().setY(hinge[1]), handle], 0.019, 'frame'),
    ];
  });
  return equipment(
    'machine',
    seating,
    swingArms,
    machineGrips,
    beam([-0.18, HINGE_HEIGHT, shoulderZ], [0.18, HINGE_HEIGHT, shoulderZ]),
    beam([0, HINGE_HEIGHT, shoulderZ], [0, HINGE_HEIGHT, stackZ]),
    (_, { start }) =>
      weightStack(
        [0, 0, stackZ],
        (body) => locate(body, 'leftHand').distanceTo(locate(start, 'leftHand')),
        { height: HINGE_HEIGHT },
      ),
  );
}

const seatWithChestPad = [
  seat(),
  pad([0, 0.9, 0.13], { width: 0.24, length: 0.4, pitch: -86 }),
  post([0, 0.95, 0.22]),
];

const crossedCables = pair((sign, side) => cable([-0.62 * sign, 1.68, 0.8], stirrup(side)));

const BENT_OVER: Pose = [
  standing(),
  { pitch: 74, nod: -8, legs: { knee: 28 }, place: { hips: { z: -0.22 } } },
];

export const flys: Demos = {
  'dumbbell-fly': createFly({
    view: [28, 28],
    stance: reclined(0),
    from: { across: 82 },
    to: { across: -2, elbow: 25 },
    tempo: { moveSeconds: 2, returnSeconds: 1.3 },
    props: [dumbbells(), flatBench()],
  }),
  'machine-chest-fly': createFly({
    view: [26, 10],
    stance: reclined(86),
    from: { across: -8, out: 76 },
    to: { across: 88, out: 74 },
    props: [flyMachine(-0.04, -0.5, seat({ back: 86 }))],
  }),
  'cable-crossover': createFly({
    view: [18, 8],
    stance: [staggered, { pitch: 14 }],
    from: { across: -6, out: 88 },
    to: { across: 88, out: 78 },
    props: [twinCables([1.02, 2, -0.25])],
  }),
  'dumbbell-reverse-fly': createFly({
    view: [52, 24],
    stance: BENT_OVER,
    from: { across: 78 },
    to: { across: -6, out: 86 },
    props: [dumbbells()],
  }),
  'machine-reverse-fly': createFly({
    view: [148, 14],
    stance: [seated(), { pitch: 4, arms: { out: 90, elbow: 12 } }],
    from: { across: 84 },
    to: { across: -6 },
    props: [flyMachine(0.03, 0.9, seatWithChestPad)],
  }),
  'cable-reverse-fly': createFly({
    view: [162, 18],
    stance: [
      standing({ width: 0.16 }),
      { arms: { elbow: 14 }, leftArm: { out: 95 }, rightArm: { out: 84 } },
    ],
    from: { across: 108 },
    to: { across: -6 },
    props: [crossedCables],
  }),
  'band-pull-apart': {
    ...createFly({
      view: [48, 22, 0.8],
      stance: [standing(), { arms: { palm: 0, elbow: 8, out: 84 } }],
      from: { across: 84 },
      to: { across: 7 },
      props: [bandThrough('leftHand', 'rightHand')],
    }),
    inset: INSET.upperBack,
  },
};
