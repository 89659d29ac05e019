import {
  ORIGIN,
  VIEW,
  always,
  atTheEnd,
  balanced,
  barHanging,
  barOnBack,
  createBarbell,
  cable,
  disc,
  dumbbell,
  dumbbells,
  equipment,
  flatBack,
  handsOnHips,
  held,
  hipBend,
  kettlebell,
  kneeBend,
  landmine,
  locksOut,
  offset,
  pair,
  rack,
  rep,
  ropeHandle,
  standing,
  wall,
  type Arm,
  type Demo,
  type Demos,
  type FormRule,
  type Pose,
  type Prop,
} from '../../language';
import { armsCrossed, bandUnderfoot } from './carrying';

/** The hips travel back over soft knees. `top` and `bottom` say where the load is. */
function hinge(top: Pose, bottom: Pose, props: Prop[] = [], form: FormRule[] = [balanced]): Demo {
  return {
    view: [112, 9],
    motion: rep({
      base: [standing(), { pitch: 1, legs: { knee: 8 } }, top],
      to: [{ pitch: 80, curl: -8, nod: -8, legs: { knee: 24 } }, bottom],
      seconds: 1.5,
    }),
    props,
    form: [flatBack, locksOut('hip'), always('knee bend', kneeBend(), [0, 36]), ...form],
  };
}

const hipsAt = (z: number): Pose => ({ place: { hips: { z } } });
export const handsAt = (z: number): Pose => ({ place: { hands: { z } } });

/** The hands trace the legs, `clear` metres further out than they would on a bare bar. */
function romanianDeadlift(width: number, clear: number, load: Prop): Demo {
  return hinge(
    [{ arms: { ...barHanging(width), forward: 12 + 90 * clear } }, handsAt(0.12 + clear)],
    [{ arms: { forward: -16 + 90 * clear } }, handsAt(0.07 + clear)],
    [load],
    [
      balanced,
      always('the hands ahead of the ankles', offset('z', 'hands', 'ankles'), [0, 0.14 + clear]),
    ],
  );
}

/** On the left leg, with the right one in line with the trunk. */
function singleLegDeadlift(arms: Pose, ...load: Prop[]): Demo {
  const demo = hinge(
    [
      arms,
      {
        leftLeg: { at: [0.07, 0, 0.13], toeOut: 3 },
        rightLeg: { forward: -12, knee: 34, ankle: 0 },
        place: { hips: { x: 0.03, z: 0.01 } },
      },
    ],
    [
      { pitch: 82, curl: -4, rightArm: { forward: -4 }, rightLeg: { forward: 0, knee: 4 } },
      hipsAt(-0.1),
    ],
    load,
    [balanced, atTheEnd(always('bend of the free hip', hipBend('right'), [-8, 8]))],
  );
  return { ...demo, workingSide: 'left' };
}

const handsInHipCreases: Arm = { ...handsOnHips, at: [0.135, 0.04, 0.06] };

const emptyBar = equipment(
  'barbell',
  held(
    'both',
    disc(ORIGIN, 0.014, 1.3, 'steel'),
    pair((sign) => disc([0.76 * sign, 0, 0], 0.025, 0.28, 'steel')),
  ),
);

export const hinges: Demos = {
  'romanian-deadlift': { ...romanianDeadlift(0.26, 0, createBarbell()), view: VIEW.rearQuarter },
  'dumbbell-romanian-deadlift': romanianDeadlift(0.19, 0.03, dumbbells()),
  'band-romanian-deadlift': romanianDeadlift(0.22, 0, bandUnderfoot()),
  'landmine-romanian-deadlift': {
    ...hinge(
      [
        standing({ width: 0.17 }),
        { pitch: 4, arms: { ...barHanging(0.035), forward: 15 } },
        handsAt(0.26),
      ],
      [{ pitch: 76, arms: { forward: -6 } }, handsAt(0.17)],
      [landmine([0, 0, 2.15])],
    ),
    view: VIEW.rearQuarter,
  },
  'cable-pull-through': hinge(
    [
      standing({ width: 0.26, toeOut: 14 }),
      { pitch: 5, arms: { ...barHanging(0.04), forward: 8 } },
      hipsAt(0.05),
    ],
    [{ legs: { knee: 34 }, arms: { forward: -42 } }, hipsAt(-0.17)],
    [cable([0, 0.14, -1.1], ropeHandle)],
  ),
  'barbell-good-morning': {
    ...hinge(
      [{ pitch: 5, arms: barOnBack }, hipsAt(0)],
      [{ pitch: 72 }, hipsAt(-0.22)],
      [emptyBar, rack({ z: 0.85 })],
    ),
    view: [134, 9],
  },
  'bodyweight-good-morning': {
    ...hinge([armsCrossed, hipsAt(0.01)], [{ pitch: 74 }, hipsAt(-0.2)]),
    view: [100, 8],
  },
  'wall-hip-hinge': {
    ...hinge(
      [{ arms: handsInHipCreases }, hipsAt(0.01)],
      [{ pitch: 62 }, hipsAt(-0.21)],
      [wall({ z: -0.315 })],
    ),
    view: [84, 6],
  },
  'single-leg-deadlift': singleLegDeadlift({ arms: { plumb: true, forward: 0, out: 14 } }),
  'dumbbell-single-leg-deadlift': singleLegDeadlift(
    { leftArm: handsOnHips, rightArm: { ...barHanging(0.17), forward: 13 } },
    dumbbell('right'),
  ),
  'kettlebell-swing': {
    view: [108, 8],
    motion: rep({
      base: [standing({ width: 0.28, toeOut: 16 }), { arms: barHanging(0.045) }],
      from: [
        { pitch: 72, curl: -6, nod: -10, legs: { knee: 42 }, arms: { forward: -42 } },
        hipsAt(-0.2),
      ],
      via: [[{ pitch: 24, legs: { knee: 22 }, arms: { forward: 6 } }, hipsAt(-0.08)]],
      to: [{ pitch: -2, legs: { knee: 6 }, arms: { forward: 82 } }, hipsAt(0.01)],
      seconds: 0.75,
      pause: 0,
    }),
    props: [kettlebell('both')],
    form: [flatBack, balanced, locksOut('hip')],
  },
};
