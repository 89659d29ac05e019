import {
  MEDICINE_BALL_RADIUS,
  VIEW,
  flatBack,
  medicineBall,
  stages,
  standing,
  type Demos,
  type Pose,
} from '../../language';

const overhead: Pose = {
  legs: { tilt: 18, knee: 6 },
  arms: { forward: 160 },
  place: { hips: { z: 0.05 } },
};
const ahead: Pose = {
  pitch: 18,
  legs: { knee: 40 },
  arms: { forward: 70 },
  place: { hips: { z: -0.08 } },
};
const slammed: Pose = {
  pitch: 60,
  solve: ['pitch'],
  nod: -10,
  legs: { knee: 112 },
  arms: { forward: 2 },
  place: { hips: { z: -0.22 }, hands: { y: MEDICINE_BALL_RADIUS } },
};

export const throws: Demos = {
  'medicine-ball-slam': {
    view: VIEW.threeQuarter,
    motion: stages(
      [
        standing({ width: 0.26, toeOut: 20 }),
        { arms: { plumb: true, out: 0, elbow: 14, width: 0.135 } },
      ],
      [
        { pose: overhead, pause: 0.1, seconds: 0.25 },
        { pose: ahead, flows: true, seconds: 0.2 },
        { pose: slammed, pause: 0.2, seconds: 0.6 },
        { pose: [ahead, { arms: { forward: 15, elbow: 85 } }], flows: true, seconds: 0.55 },
      ],
    ),
    props: [medicineBall()],
    form: [flatBack],
    poster: 0,
  },
};
