import {
  flatBack,
  handsOnHips,
  kneeling,
  landmine,
  lerp,
  onArc,
  shifted,
  staysStill,
  sweep,
  type Demo,
  type Demos,
  type Landmark,
  type Pose,
  type Vec,
} from '../../language';
import { FULL_PRESS, staggered } from './shared';

const BAR_LENGTH = 2.05;
const SWIVEL_HEIGHT = 0.06;

/** The bar's tip rises on an arc about `base`, between two slants from the floor. */
function landminePress(
  base: Vec,
  [low, high]: readonly [number, number],
  holding: (tip: Vec) => Pose,
  holder: Landmark,
): Demo {
  const swivel = shifted(base, [0, SWIVEL_HEIGHT, 0]).toArray();
  return {
    view: [58, 8],
    motion: sweep((progress) =>
      holding(onArc(swivel, BAR_LENGTH, -90 - lerp(low, high, progress))),
    ),
    props: [landmine(base, holder)],
    form: [...FULL_PRESS, flatBack, staysStill('hips')],
  };
}

export const landminePresses: Demos = {
  'landmine-chest-press': landminePress(
    [0, 0, 2.2],
    [24.5, 39.2],
    ([, y, z]) => [
      kneeling,
      {
        pitch: 9,
        place: { hips: { z: 0.02 } },
        arms: { at: [0.025, y, z], hand: 'grip', elbowTo: [0.5, -1, -0.1] },
      },
    ],
    'hands',
  ),
  'landmine-press': {
    ...landminePress(
      [0.2, 0, 1.9],
      [39, 52.4],
      (tip) => [
        staggered,
        {
          pitch: 9,
          leftArm: { at: tip, hand: 'grip', elbowTo: [0.25, -1, 0] },
          rightArm: handsOnHips,
        },
      ],
      'leftHand',
    ),
    workingSide: 'left',
  },
};
