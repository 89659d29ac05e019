import {
  BENCH_TOP,
  HIP_DEPTH,
  barOnBack,
  createBarbell,
  block,
  cable,
  cuppedDumbbell,
  dumbbells,
  flatBench,
  goblet,
  landmine,
  pair,
  ropeHandle,
  smithMachine,
  stages,
  type Arm,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
} from '../../language';
import {
  PAST_THE_RACK,
  bandAtShoulders,
  bandUnderfoot,
  bellAtChest,
  bellByHorns,
  dumbbellsOnShoulders,
  frontRack,
  squatRack,
} from './carrying';
import { SQUAT_FORM, SQUAT_STANCE, squat } from './squat';

/** A load at the chest lets the trunk stay fairly upright. */
function frontLoaded(arms: Arm, load: Prop): Demo {
  return squat(
    { arms, place: { hips: { z: 0.01 } } },
    { pitch: 26, place: { hips: { z: -0.2 } } },
    [load],
  );
}

function racked(top: Pose, bottom: Pose): Demo {
  return { ...squat(top, bottom, [createBarbell(), squatRack()]), view: PAST_THE_RACK };
}

const UNDER_THE_BAR: Pose = { arms: barOnBack, pitch: 7, place: { hands: { z: -0.01 } } };

const boxSquat: Demo = {
  view: PAST_THE_RACK,
  motion: stages(
    [SQUAT_STANCE, UNDER_THE_BAR],
    [
      { pose: { legs: { knee: 6 } }, pause: 0.2, seconds: 1.5 },
      {
        pose: { pitch: 42, curl: -6, nod: -18, place: { hips: { y: BENCH_TOP + HIP_DEPTH } } },
        pause: 0.9,
        seconds: 1.1,
      },
    ],
  ),
  props: [
    createBarbell(),
    squatRack(0.92),
    flatBench([0, BENCH_TOP, -0.36], { yaw: 90, length: 0.8 }),
  ],
  form: SQUAT_FORM,
};

const smithStops = pair((sign) => block([0.6 * sign, 0.84, -0.06], [0.07, 0.07, 0.09], 'trim'));

export const loadedSquats: Demos = {
  'barbell-back-squat': racked(UNDER_THE_BAR, {
    pitch: 41,
    curl: -6,
    place: { hands: { z: 0.04 } },
  }),
  'barbell-front-squat': racked(
    { arms: frontRack, nod: -6, place: { hands: { z: 0.08 } } },
    { pitch: 24, curl: -8, nod: -12, place: { hands: { z: 0.1 } } },
  ),
  'barbell-box-squat': boxSquat,
  'smith-machine-squat': squat(
    { arms: barOnBack, pitch: 4, place: { hands: { z: -0.06 } } },
    { pitch: 28 },
    [smithMachine(), smithStops],
  ),
  'goblet-squat': frontLoaded(goblet, cuppedDumbbell()),
  'kettlebell-goblet-squat': { ...frontLoaded(bellByHorns, bellAtChest), view: [30, 8] },
  'dumbbell-front-squat': frontLoaded(dumbbellsOnShoulders, dumbbells()),
  'band-squat': frontLoaded(bandAtShoulders, bandUnderfoot()),
  'landmine-squat': {
    ...squat(
      { arms: { ...goblet, at: [0.035, -0.08, 0.2] }, pitch: 10, place: { hands: { z: 0.42 } } },
      { pitch: 22, place: { hands: { z: 0.17 } } },
      [landmine([0, 0, 2.1])],
    ),
    view: [56, 8],
  },
  'cable-squat': {
    ...squat(
      { arms: goblet, pitch: -2, place: { hips: { z: -0.01 } } },
      { pitch: 24, legs: { knee: 114 }, place: { hips: { z: -0.21 } } },
      [cable([0, 0.14, 1.15], ropeHandle)],
    ),
    view: [60, 8],
  },
};
