import {
  bothSides,
  dumbbells,
  floorMarks,
  locate,
  splitStance,
  stages,
  weightsAtSides,
  type Demo,
  type Demos,
} from '../../language';
import { KNEE_DOWN, lunge } from './lunges';

const STRIDE = 0.95;

/** The camera keeps pace with the hips, so the planted feet and the floor pass backward. */
const walkingLunge: Demo = {
  ...lunge(
    stages(
      { pitch: 5, arms: weightsAtSides, place: { hips: { x: 0, z: 0 } } },
      bothSides([
        {
          pose: {
            leftLeg: { at: [0.11, 0.14, 0.05], tilt: 25 },
            rightLeg: { at: [-0.11, 0, 0.13] },
            place: { hips: { y: 0.92 } },
          },
          seconds: 0.3,
          flows: true,
        },
        {
          pose: {
            leftLeg: { at: [0.11, 0.12, 0.5], tilt: -12 },
            rightLeg: { at: [-0.11, 0, -0.1], tilt: 6 },
            place: { hips: { y: 0.89 } },
          },
          seconds: 0.3,
          flows: true,
        },
        {
          pose: {
            leftLeg: { at: [0.11, 0, 0.58] },
            rightLeg: { at: [-0.11, 0, 0.58 - STRIDE], tilt: 36 },
            place: { hips: { y: 0.77 } },
          },
          seconds: 0.65,
          flows: true,
        },
        { pose: [splitStance(STRIDE), KNEE_DOWN], seconds: 0.6, pause: 0.1 },
        {
          pose: {
            pitch: 12,
            leftLeg: { at: [0.11, 0, 0.37] },
            rightLeg: { at: [-0.11, 0, 0.37 - STRIDE], tilt: 62 },
            place: { hips: { y: 0.77 } },
          },
          seconds: 0.4,
          flows: true,
        },
      ]),
    ),
    dumbbells(),
    floorMarks(STRIDE / 2, (body) => {
      const [left, right] = [locate(body, 'leftFoot'), locate(body, 'rightFoot')];
      return -(left.y < right.y ? left : right).z;
    }),
  ),
  allow: { slide: 'The floor passes under the figure.' },
  poster: 3,
};

export const walkingLunges: Demos = { 'dumbbell-walking-lunge': walkingLunge };
