import {
  ELBOW_HEIGHT,
  INSET,
  always,
  bottoms,
  elbowBend,
  hold,
  mat,
  offset,
  palmOnFloor,
  prone,
  type Demos,
  type Pose,
} from '../../language';
import { hipsStayDown } from './shared';

/** Face down with the chest raised: the pelvis tips by `tip`, and the legs stay on the floor. */
function arched(tip: number, arch: number): Pose {
  return [prone, { pitch: 88 - tip, curl: -arch, nod: -16, legs: { forward: 2 - tip } }];
}

const ON_FOREARMS: Pose = {
  arms: { elbowAt: [0.18, ELBOW_HEIGHT, 0.5], forearmTo: [0, -0.06, 1], hand: 'flat' },
};
const PALMS_BY_CHEST: Pose = {
  arms: { ...palmOnFloor([0.26, 0, 0.44]), elbowTo: [0.25, -1, -0.8], shrug: -4 },
};

export const backbends: Demos = {
  'sphinx-pose': {
    view: [40, 8],
    inset: INSET.abdomen,
    motion: hold({
      base: { solve: ['curl'] },
      from: [arched(5, 18), ON_FOREARMS, { nod: 16, arms: { protract: -22, shrug: 14 } }],
      to: [arched(10, 28), ON_FOREARMS, { nod: -24, arms: { protract: 4, shrug: -6 } }],
      seconds: 1.6,
    }),
    props: [mat()],
    form: [
      hipsStayDown,
      always('the elbows ahead of the shoulders', offset('z', 'elbows', 'shoulders'), [0, 0.12]),
    ],
  },
  'cobra-stretch': {
    view: [40, 8],
    motion: hold({
      from: [arched(0, 4), PALMS_BY_CHEST],
      to: [arched(20, 44), PALMS_BY_CHEST],
      seconds: 1.7,
    }),
    props: [mat()],
    form: [hipsStayDown, bottoms('elbow bend', elbowBend(), [25, 75])],
  },
};
