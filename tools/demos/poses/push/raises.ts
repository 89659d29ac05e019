import {
  BACK,
  OVERHAND,
  UP,
  VIEW,
  always,
  armRaise,
  cable,
  createTempoRep,
  dumbbells,
  elbowBend,
  equipment,
  flatBack,
  mat,
  offset,
  pair,
  peaks,
  prone,
  rod,
  seat,
  seated,
  shifted,
  standing,
  staysStill,
  stirrup,
  toWorld,
  tube,
  vector,
  weightStack,
  type Arm,
  type Demo,
  type Demos,
  type Path,
  type Point,
  type Prop,
  type Vec,
  type View,
} from '../../language';
import { bandThrough, machineGrips } from './shared';

function raise(path: Path, props: Prop[], view: View = VIEW.front): Demo {
  return {
    view,
    motion: createTempoRep(path, { moveSeconds: 1.2, returnSeconds: 2 }),
    props,
    form: [flatBack, staysStill('shoulders'), peaks('arm raise', armRaise(), [80, 100])],
  };
}

const LONG_ARM: Arm = { hand: 'grip', elbow: 15, across: 15 };
const OUT_TO_THE_SIDES: Path = {
  base: [standing(), { arms: LONG_ARM }],
  from: { arms: { out: 14 } },
  to: { arms: { out: 88 } },
};

const HINGE: Vec = [0.18, 1.05, -0.24];

/** Each wing hinges behind a shoulder, and runs outside the arm's pad to its grip. */
const lateralRaiseMachine = equipment(
  'machine',
  seat({ back: 90 }),
  machineGrips,
  pair((sign, side) => ({ arms }) => {
    const { upper, grip } = arms[side];
    const outside = (z: number): Point => toWorld(upper, [0.08 * sign, -0.22, z]);
    const hinge = vector(HINGE, side);
    return [
      rod(shifted(hinge, [0, 0, 0.03]), shifted(hinge, [0, 0, -0.2]), 0.05, 'iron'),
      tube(
        [hinge, outside(HINGE[2]), outside(0.34), toWorld(grip, [0.07 * sign, 0, 0])],
        0.018,
        'frame',
      ),
      rod(outside(-0.09), outside(0.1), 0.05, 'pad'),
    ];
  }),
  weightStack([0, 0, -0.46], offset('y', 'elbows')),
);

const bandUnderOneFoot = bandThrough(
  'leftHand',
  [0.17, 0.008, 0.24],
  [0.01, 0.008, 0.24],
  'rightHand',
);

/** Face down with the thumbs up, lifting the arms just clear of the floor. */
function proneRaise(from: Arm, to: Arm, view: View): Demo {
  return {
    view,
    motion: createTempoRep(
      {
        base: [prone, { nod: 0, arms: { elbow: 4, thumb: BACK, ...from } }],
        to: { arms: to },
      },
      { moveSeconds: 1, holdSeconds: 1, returnSeconds: 1 },
    ),
    props: [mat()],
    form: [staysStill('chest', 0.01), always('elbow bend', elbowBend(), [0, 10])],
  };
}

export const raises: Demos = {
  'dumbbell-lateral-raise': raise(OUT_TO_THE_SIDES, [dumbbells()]),
  'band-lateral-raise': raise(
    {
      ...OUT_TO_THE_SIDES,
      base: [
        standing(),
        { arms: LONG_ARM, leftLeg: { at: [0.09, 0, 0.3] }, place: { hips: { z: 0.06 } } },
      ],
    },
    [bandUnderOneFoot],
  ),
  'machine-lateral-raise': raise(
    { ...OUT_TO_THE_SIDES, base: [seated(), { arms: { hand: 'grip', elbow: 90 } }] },
    [lateralRaiseMachine],
    [24, 14],
  ),
  'cable-lateral-raise': {
    ...raise(
      {
        base: [
          standing(),
          {
            place: { hips: { z: 0.01 } },
            leftArm: LONG_ARM,
            rightArm: { at: [-0.66, 1.25, 0.18], hand: 'grip', thumb: UP },
          },
        ],
        from: { leftArm: { forward: 20, out: -6 } },
        to: { leftArm: { forward: 0, out: 88 } },
      },
      [cable([-0.56, 0.16, 0.2], stirrup('left'), { tower: [-0.68, 0, 0] })],
    ),
    workingSide: 'left',
  },
  'dumbbell-front-raise': raise(
    {
      base: [standing(), { arms: { ...OVERHAND, elbow: 10, turn: -40, out: 5 } }],
      from: { arms: { forward: 11 } },
      to: { arms: { forward: 99 } },
    },
    [dumbbells()],
    [70, 12],
  ),
  'prone-y-raise': proneRaise({ forward: 168, out: 38 }, { forward: 193 }, [164, 32]),
  'prone-t-raise': proneRaise(
    { forward: 0, out: 88, turn: 80, across: 6 },
    { across: -17, protract: -10 },
    [32, 26],
  ),
};
