import {
  INSET,
  always,
  flatBack,
  gap,
  hold,
  mat,
  offset,
  rep,
  sideLying,
  staysStill,
  type Demos,
} from '../../language';
import { holdingAnkle } from './shared';

export const sideLyingStretches: Demos = {
  'side-lying-quad-stretch': {
    view: [-24, 46],
    workingSide: 'right',
    motion: hold({
      base: [
        sideLying,
        { leftLeg: { forward: 22, knee: 30 }, rightLeg: { ankle: 45 }, rightArm: holdingAnkle },
      ],
      from: { rightLeg: { forward: 22, knee: 153 }, rightArm: { shrug: -12 } },
      to: { rightLeg: { forward: -20, knee: 132 } },
      seconds: 1.6,
    }),
    props: [mat()],
    form: [
      flatBack,
      always('the top knee over its hip', offset('y', 'rightKnee', 'rightHip'), [-0.06, 0.03]),
    ],
  },
  'open-book': {
    view: [42, 36],
    inset: INSET.upperBack,
    workingSide: 'right',
    motion: rep({
      base: [
        sideLying,
        {
          roll: 81,
          headTilt: 26,
          legs: { forward: 82, knee: 90, ankle: 15 },
          leftLeg: { out: 0, turn: 7 },
          rightLeg: { out: -8, turn: -7 },
          leftArm: { plumb: true, forward: 86, out: 0, elbow: 4, palm: 90 },
          rightArm: { forward: 0, out: 90, elbow: 4, palm: 90 },
        },
      ],
      from: { twist: 6, rightArm: { across: 114, protract: 14 } },
      via: [{ twist: -25, look: -25, rightArm: { across: 35 } }],
      to: {
        twist: -68,
        curl: -20,
        look: -40,
        headTilt: 0,
        nod: -16,
        rightArm: { across: -24, protract: -10 },
      },
      seconds: 2.1,
      pause: 0.35,
    }),
    props: [mat()],
    form: [
      staysStill('rightKnee', 0.02),
      always('the gap between the knees', gap('leftKnee', 'rightKnee'), [0, 0.14]),
    ],
  },
};
