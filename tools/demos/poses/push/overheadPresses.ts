import {
  OVERHAND,
  VIEW,
  always,
  barAtShoulders,
  createBarbell,
  dumbbells,
  flatBack,
  handsOnHips,
  inclineBench,
  kettlebell,
  locate,
  locksOut,
  pair,
  rack,
  reclined,
  rep,
  shifted,
  standing,
  trunkLean,
  type Demo,
  type Demos,
  type Motion,
  type Pose,
  type Prop,
  type View,
} from '../../language';
import { bandThrough, pressAlong, twinCables, type HandPath } from './shared';

function overheadPress(motion: Motion, props: Prop[], view: View = [32, 8]): Demo {
  return {
    view,
    motion,
    props,
    form: [flatBack, locksOut('elbow'), always('lean', trunkLean, [0, 8])],
    poster: 1,
  };
}

const ELBOWS_WIDE: Pose = { arms: { ...OVERHAND, elbowTo: [0.9, -0.6, 0.45] } };
const FROM_THE_EARS: HandPath = [
  [0.39, 0.16, 0.15],
  [0.39, 0.42, 0.13],
  [0.2, 0.675, 0.05],
];
const TWO_WEIGHTS: Pose = [standing({ width: 0.16 }), { arms: { on: 'chest', hand: 'grip' } }];

/** Each half runs out from under a foot, and up past the elbow to the fist. */
const bandUnderFeet = pair((sign, side) =>
  bandThrough(
    [0, 0.008, 0.04],
    [0.23 * sign, 0.008, 0.04],
    (body) => shifted(locate(body, `${side}Elbow`), [0.05 * sign, 0, -0.04]),
    `${side}Hand`,
  ),
);

export const overheadPresses: Demos = {
  'barbell-overhead-press': overheadPress(
    rep({
      base: [standing(), { arms: barAtShoulders }],
      from: { pitch: -4, nod: -10 },
      via: [{ pitch: -5, nod: -14, arms: { at: [0.29, 0.33, 0.13], elbowTo: [0.7, -0.7, 0.6] } }],
      to: { pitch: 2, arms: { at: [0.29, 0.675, -0.01], elbowTo: [1, 0, 0.4] } },
    }),
    [createBarbell(), rack({ z: -0.45 })],
  ),
  'kettlebell-overhead-press': {
    ...overheadPress(
      rep({
        base: [standing(), { leftArm: { on: 'chest', hand: 'grip' }, rightArm: handsOnHips }],
        from: { leftArm: { at: [0.12, 0.02, 0.2], elbowTo: [0.2, -1, 0.2] } },
        via: [{ leftArm: { at: [0.29, 0.3, 0.19], palm: -30, elbowTo: [0.6, -0.7, 0.7] } }],
        to: { leftArm: { at: [0.21, 0.68, 0.02], palm: -40, elbowTo: [0.8, 0, 0.6] } },
      }),
      [kettlebell('left', 'racked')],
    ),
    workingSide: 'left',
    poster: 2,
  },
  'dumbbell-overhead-press': overheadPress(
    rep({
      base: TWO_WEIGHTS,
      from: { arms: { at: [0.27, 0.08, 0.18], elbowTo: [0.4, -1, 0.4] } },
      via: [{ arms: { at: [0.29, 0.38, 0.17], elbowTo: [0.5, -0.7, 0.7] } }],
      to: { arms: { at: [0.19, 0.68, 0.02], elbowTo: [0.6, 0, 0.8] } },
    }),
    [dumbbells()],
  ),
  'arnold-press': overheadPress(
    rep({
      base: TWO_WEIGHTS,
      from: { arms: { at: [0.15, 0.1, 0.22], palm: 85, elbowTo: [0, -1, 0.4] } },
      via: [{ arms: { at: [0.33, 0.34, 0.19], palm: 10, elbowTo: [0.6, -0.8, 0.5] } }],
      to: { arms: { at: [0.2, 0.68, 0.04], palm: -25, elbowTo: [1, 0, 0.45] } },
      seconds: 1.5,
    }),
    [dumbbells()],
    VIEW.front,
  ),
  'seated-dumbbell-shoulder-press': overheadPress(
    pressAlong([reclined(84), ELBOWS_WIDE], FROM_THE_EARS),
    [dumbbells(), inclineBench(84)],
  ),
  'cable-shoulder-press': overheadPress(
    pressAlong([TWO_WEIGHTS, ELBOWS_WIDE], FROM_THE_EARS),
    [twinCables([0.75, 0.2, 0])],
    VIEW.front,
  ),
  'band-overhead-press': overheadPress(
    pressAlong(
      [TWO_WEIGHTS, ELBOWS_WIDE],
      [
        [0.36, 0.09, 0.1],
        [0.37, 0.4, 0.08],
        [0.23, 0.675, 0],
      ],
    ),
    [bandUnderFeet],
    VIEW.front,
  ),
};
