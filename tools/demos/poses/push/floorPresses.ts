import {
  OVERHAND,
  createBarbell,
  bottoms,
  dumbbells,
  kettlebell,
  kneesUp,
  mat,
  offset,
  rack,
  rep,
  staysStill,
  supine,
  type Demo,
  type Demos,
  type Motion,
  type Pose,
  type Prop,
} from '../../language';
import { FULL_PRESS, pressAlong } from './shared';

const ON_THE_FLOOR: Pose = [supine, kneesUp];
const BOTH_HANDS: Pose = [ON_THE_FLOOR, { arms: { ...OVERHAND, elbowTo: [0.8, -0.7, -0.5] } }];

function floorPress(motion: Motion, ...weights: Prop[]): Demo {
  return {
    view: [52, 26],
    motion,
    props: [mat(), weights],
    form: [
      ...FULL_PRESS,
      staysStill('hips'),
      bottoms('height of the elbow', offset('y', 'leftElbow'), [0.02, 0.06]),
    ],
    poster: 1,
  };
}

export const floorPresses: Demos = {
  'dumbbell-floor-press': floorPress(
    pressAlong(BOTH_HANDS, [
      [0.39, -0.2, 0.27],
      [0.34, -0.13, 0.47],
      [0.19, -0.04, 0.645],
    ]),
    dumbbells(),
  ),
  'barbell-floor-press': floorPress(
    pressAlong(
      BOTH_HANDS,
      [
        [0.34, -0.01, 0.622],
        [0.34, -0.1, 0.44],
        [0.34, -0.17, 0.26],
      ],
      0.4,
    ),
    createBarbell(),
    rack({ z: -0.78, hooks: 0.6, safeties: 0.27 }),
  ),
  'kettlebell-floor-press': {
    ...floorPress(
      rep({
        base: [
          ON_THE_FLOOR,
          {
            leftArm: { on: 'chest', hand: 'grip', elbowTo: [0.6, -0.8, -0.5] },
            rightArm: { out: 40 },
          },
        ],
        from: { leftArm: { at: [0.33, -0.23, 0.275], palm: -10 } },
        to: { leftArm: { at: [0.18, -0.01, 0.648], palm: -30 } },
      }),
      kettlebell('left', 'racked'),
    ),
    workingSide: 'left',
  },
};
