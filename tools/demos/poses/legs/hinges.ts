import {
  FULL_PLATE,
  VIEW,
  always,
  balanced,
  barHanging,
  barOverMidfoot,
  barbell,
  flatBack,
  kettlebell,
  kneeBend,
  locksOut,
  rep,
  standing,
  type Demos,
  type Pose,
} from '../../language';

const BAR_FORM = [flatBack, barOverMidfoot, locksOut('hip')];
const LOCKOUT: Pose = { pitch: 1, legs: { knee: 6 }, place: { hands: { z: 0.12 } } };

export const hinges: Demos = {
  'barbell-deadlift': {
    view: VIEW.rearQuarter,
    motion: rep({
      base: [standing(), { arms: barHanging() }],
      from: {
        pitch: 62,
        solve: ['pitch'],
        curl: -10,
        nod: -12,
        legs: { knee: 72 },
        arms: { forward: -6 },
        place: { hands: { y: FULL_PLATE, z: 0.09 } },
      },
      via: [
        {
          pitch: 57,
          curl: -8,
          nod: -8,
          legs: { knee: 30 },
          arms: { forward: -7 },
          place: { hands: { z: 0.09 } },
        },
      ],
      to: LOCKOUT,
      seconds: 1.4,
    }),
    props: [barbell({ plate: FULL_PLATE })],
    form: BAR_FORM,
    poster: 1,
  },
  'kettlebell-swing': {
    view: [108, 8],
    motion: rep({
      base: [standing({ width: 0.28, toeOut: 16 }), { arms: barHanging(0.045) }],
      from: {
        pitch: 72,
        curl: -6,
        nod: -10,
        legs: { knee: 48 },
        arms: { forward: -26 },
        place: { hips: { z: -0.22 } },
      },
      via: [
        { pitch: 24, legs: { knee: 22 }, arms: { forward: 14 }, place: { hips: { z: -0.08 } } },
      ],
      to: { pitch: -2, legs: { knee: 6 }, arms: { forward: 82 }, place: { hips: { z: 0.01 } } },
      seconds: 0.75,
      pause: 0,
    }),
    props: [kettlebell('both')],
    form: [flatBack, balanced, locksOut('hip')],
  },
  'romanian-deadlift': {
    view: VIEW.rearQuarter,
    motion: rep({
      base: [standing(), { arms: barHanging() }],
      from: LOCKOUT,
      to: {
        pitch: 80,
        curl: -8,
        nod: -8,
        legs: { knee: 24 },
        arms: { forward: -16 },
        place: { hands: { z: 0.07 } },
      },
      seconds: 1.5,
    }),
    props: [barbell()],
    form: [...BAR_FORM, always('knee bend', kneeBend(), [0, 30])],
  },
};
