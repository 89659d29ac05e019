import {
  balanced,
  bothSides,
  bottoms,
  dumbbell,
  flatBack,
  gap,
  handsBehindHead,
  handsOnHips,
  kneesUp,
  mat,
  peaks,
  rep,
  stages,
  standing,
  staysStill,
  supine,
  weightsAtSides,
  type Demos,
} from '../../language';

const BENDS_SIDEWAYS = peaks('side bend', (body) => body.pose.angles.bend, [25, 42]);

export const sideBends: Demos = {
  'heel-tap': {
    view: [40, 48],
    motion: stages(
      [
        supine,
        kneesUp,
        {
          curl: 22,
          nod: 16,
          legs: { at: [0.19, 0, 0.53] },
          arms: { forward: 10, out: 10, elbow: 4, palm: 0 },
        },
      ],
      bothSides([
        {
          pose: { bend: 36, leftArm: { out: 27 }, rightArm: { out: -8 } },
          seconds: 0.9,
          pause: 0.1,
        },
      ]),
    ),
    props: [mat()],
    form: [BENDS_SIDEWAYS, bottoms('reach to the heel', gap('leftHand', 'leftHeel'), [0, 0.12])],
    poster: 0,
  },
  'standing-side-crunch': {
    view: [12, 6],
    workingSide: 'left',
    motion: rep({
      base: [
        standing(),
        {
          arms: { ...handsBehindHead, elbowTo: [1, 0, 0.15] },
          place: { hips: { x: -0.05, z: 0.02 } },
        },
      ],
      to: {
        bend: 40,
        leftLeg: { forward: 0, out: 118, across: 14, turn: 85, knee: 110, ankle: 25 },
        leftArm: { elbowTo: [1, -0.9, 0.1] },
        place: { hips: { x: -0.16 } },
      },
      seconds: 0.9,
    }),
    form: [BENDS_SIDEWAYS, flatBack, balanced],
  },
  'dumbbell-side-bend': {
    view: [-20, 7],
    workingSide: 'right',
    motion: rep({
      base: [
        standing({ width: 0.16 }),
        { leftArm: { ...weightsAtSides, out: 7 }, rightArm: handsOnHips },
      ],
      to: { bend: 40, leftArm: { out: -10 } },
      seconds: 1.4,
    }),
    props: [dumbbell('left')],
    form: [BENDS_SIDEWAYS, flatBack, staysStill('hips')],
  },
};
