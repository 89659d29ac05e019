import {
  INSET,
  OVERHAND,
  always,
  atTheEnd,
  createBarbell,
  bySide,
  cable,
  elbowBend,
  flatBack,
  locksOut,
  offset,
  peaks,
  rep,
  ropeHandle,
  standing,
  staysStill,
  turned,
  type Attachment,
  type Demos,
} from '../../language';
import { bandThrough } from './shared';

/** The rope enters each fist at the little finger, so that its knots sit by the thumbs. */
const ropeThumbsBack: Attachment = (body, source) => {
  const arms = bySide((side) => {
    const arm = body.arms[side];
    return { ...arm, grip: { ...arm.grip, rotation: turned(arm.grip.rotation, 0, 180) } };
  });
  return ropeHandle({ ...body, arms }, source);
};

const elbowHeight = offset('y', 'elbows', 'shoulders');

export const shoulderPulls: Demos = {
  'barbell-upright-row': {
    view: [26, 8],
    motion: rep({
      base: [standing(), { arms: { ...OVERHAND, on: 'chest' } }],
      from: { arms: { at: [0.27, -0.619, 0.12], elbowTo: [1, 0, -0.5] } },
      to: { arms: { at: [0.27, -0.19, 0.17], elbowTo: [1, 0.2, -0.1] } },
    }),
    props: [createBarbell({ plate: 0.13 })],
    form: [
      flatBack,
      locksOut('elbow'),
      peaks('height of the elbows over the shoulders', elbowHeight, [-0.12, 0.02]),
    ],
  },
  'face-pull': {
    view: [146, 8],
    motion: rep({
      base: [standing({ width: 0.17 }), { pitch: -2, arms: { on: 'chest', hand: 'grip' } }],
      from: { arms: { at: [0.07, 0.17, 0.615], palm: 20, elbowTo: [1, -0.6, 0] } },
      via: [{ arms: { at: [0.17, 0.2, 0.34], palm: 20, elbowTo: [1, -0.4, -0.1] } }],
      to: { arms: { at: [0.29, 0.23, 0.08], palm: 20, elbowTo: [1, -0.3, -0.25], protract: -8 } },
    }),
    props: [cable([0, 1.66, 1.2], ropeThumbsBack)],
    form: [
      staysStill('head'),
      locksOut('elbow'),
      atTheEnd(always('the elbows over the shoulders', elbowHeight, [-0.05, 0.1])),
    ],
  },
  'band-external-rotation': {
    view: [56, 26, 0.7],
    inset: INSET.upperBack,
    motion: rep({
      base: [standing(), { arms: { out: 6, elbow: 90, palm: 85, hand: 'grip' } }],
      from: { arms: { turn: -12 } },
      to: { arms: { turn: 58, protract: -6 } },
      seconds: 1.4,
    }),
    props: [bandThrough('leftHand', 'rightHand')],
    form: [staysStill('leftElbow'), always('elbow bend', elbowBend(), [85, 95])],
  },
};
