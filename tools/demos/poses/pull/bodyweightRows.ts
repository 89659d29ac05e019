import {
  ELBOW_HEIGHT,
  INSET,
  UP,
  createBarbell,
  createTranslucentWall,
  flatBack,
  kneesUp,
  makeTranslucent,
  mat,
  rack,
  rep,
  standing,
  staysStill,
  straightBody,
  supine,
  type Demo,
  type Demos,
} from '../../language';
import { ELBOWS_WIDE, FULL_PULL, SQUEEZED } from './rowing';

const [BAR_Y, BAR_Z] = [0.95, -0.5];

const invertedRow: Demo = {
  view: [140, 2],
  motion: rep({
    base: {
      pitch: -70,
      straight: true,
      solve: ['pitch'],
      near: [0, 0.35, -0.4],
      legs: { heelAt: [0.1, 0.005, 0.5], tilt: -50, knee: 5 },
      arms: { ...ELBOWS_WIDE, at: [0.33, BAR_Y, BAR_Z], elbow: 10 },
    },
    to: { pitch: -54, arms: { ...SQUEEZED, elbow: 143 } },
  }),
  props: [
    createBarbell({ at: [0, BAR_Y, BAR_Z], plate: 0.04 }),
    makeTranslucent(rack({ z: BAR_Z - 0.05, hooks: BAR_Y })),
  ],
  form: [...FULL_PULL, straightBody()],
};

const WALL_Z = -0.36;

const wallElbowRow: Demo = {
  view: [116, 8],
  motion: rep({
    base: [
      standing(),
      {
        pitch: -10,
        nod: 12,
        straight: true,
        solve: ['pitch'],
        legs: { knee: 5 },
        arms: { out: 68, across: -16, elbow: 95, hand: 'grip' },
        place: { elbows: { z: WALL_Z + ELBOW_HEIGHT } },
      },
    ],
    to: { arms: { ...SQUEEZED, across: -42, elbow: 108 } },
    seconds: 1,
    pause: 0.4,
  }),
  props: [createTranslucentWall(WALL_Z)],
  form: [straightBody()],
};

const reverseElbowPushUp: Demo = {
  view: [126, 6],
  inset: INSET.upperBack,
  motion: rep({
    base: [
      supine,
      kneesUp,
      { nod: 14, arms: { elbowAt: [0.33, ELBOW_HEIGHT, -0.25], forearmTo: UP, hand: 'grip' } },
    ],
    to: { pitch: -66, curl: -12, arms: { ...SQUEEZED, shrug: -4 } },
    seconds: 1,
    pause: 0.4,
  }),
  props: [mat()],
  form: [flatBack, staysStill('hips')],
};

export const bodyweightRows: Demos = {
  'inverted-row': invertedRow,
  'wall-elbow-row': wallElbowRow,
  'reverse-elbow-push-up': reverseElbowPushUp,
};
