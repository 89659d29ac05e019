import {
  alternate,
  bottoms,
  flatBack,
  handsOnHips,
  kneesTrackToes,
  offset,
  rep,
  splitStance,
  stages,
  standing,
  type Demos,
  type Pose,
  type Vec,
} from '../../language';

const FRONT_FOOT: Vec = [0.12, 0, 1.08];

const inTheAir: Pose = {
  leftLeg: { at: [0.12, 0.14, 0.62], tilt: -8 },
  rightLeg: { tilt: 4 },
  place: { hips: { z: 0.17 } },
};
const landed: Pose = {
  leftLeg: { at: FRONT_FOOT },
  rightLeg: { tilt: 36 },
  place: { hips: { y: 0.78, z: 0.52 } },
};
const lowered: Pose = [
  landed,
  { pitch: 5, rightLeg: { tilt: 72 }, place: { hips: { y: 0.51, z: 0.58 } } },
];

const LUNGE_FORM = [
  flatBack,
  kneesTrackToes,
  bottoms('height of the back knee', offset('y', 'rightKnee'), [0.05, 0.15]),
];

export const lunges: Demos = {
  'split-squat': {
    view: [62, 8],
    motion: rep({
      base: [splitStance(), { pitch: 4, arms: handsOnHips }],
      to: { rightLeg: { tilt: 72 }, place: { hips: { y: 0.51 } } },
    }),
    form: LUNGE_FORM,
  },
  'forward-lunge': {
    view: [62, 8],
    motion: alternate(
      stages(
        [
          standing({ width: 0.12, toeOut: 3 }),
          { arms: handsOnHips, place: { hips: { x: 0, z: 0 } } },
        ],
        [
          { pose: {}, pause: 0.15, seconds: 0.35 },
          { pose: inTheAir, flows: true, seconds: 0.3 },
          { pose: landed, flows: true, seconds: 0.55 },
          { pose: lowered, pause: 0.1, seconds: 0.45 },
          { pose: landed, flows: true, seconds: 0.3 },
          { pose: inTheAir, flows: true, seconds: 0.35 },
        ],
      ),
    ),
    form: LUNGE_FORM,
  },
};
