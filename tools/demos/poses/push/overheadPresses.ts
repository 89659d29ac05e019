import {
  always,
  barAtShoulders,
  barbell,
  flatBack,
  handsOnHips,
  kettlebell,
  locksOut,
  rack,
  rep,
  standing,
  trunkLean,
  type Demos,
} from '../../language';

const PRESS_FORM = [flatBack, locksOut('elbow'), always('lean', trunkLean, [0, 8])];

export const overheadPresses: Demos = {
  'barbell-overhead-press': {
    view: [40, 8],
    motion: rep({
      base: [standing(), { arms: barAtShoulders }],
      from: { pitch: -4, nod: -10 },
      via: [{ pitch: -5, nod: -14, arms: { at: [0.29, 0.33, 0.13], elbowTo: [0.7, -0.7, 0.6] } }],
      to: { pitch: 2, arms: { at: [0.29, 0.675, -0.01], elbowTo: [1, 0, 0.4] } },
    }),
    props: [barbell(), rack({ z: -0.6 })],
    form: PRESS_FORM,
    poster: 1,
  },
  'kettlebell-overhead-press': {
    view: [40, 8],
    motion: rep({
      base: [standing(), { leftArm: { on: 'chest', hand: 'grip' }, rightArm: handsOnHips }],
      from: { leftArm: { at: [0.12, 0.02, 0.2], elbowTo: [0.2, -1, 0.2] } },
      via: [{ leftArm: { at: [0.29, 0.3, 0.19], palm: -30, elbowTo: [0.6, -0.7, 0.7] } }],
      to: { leftArm: { at: [0.21, 0.68, 0.02], palm: -40, elbowTo: [0.8, 0, 0.6] } },
    }),
    props: [kettlebell('left', 'racked')],
    form: PRESS_FORM,
  },
};
