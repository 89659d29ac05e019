import {
  atTheEnd,
  flatBack,
  hold,
  kneeBend,
  kneesTrackToes,
  offset,
  palmOnWall,
  peaks,
  rep,
  wall,
  type Demo,
  type Demos,
  type FormRule,
  type Leg,
  type Motion,
  type Pose,
} from '../../language';
import { heelStaysDown, straightKnee } from './shared';

const WALL = 0.42;

/** Hands on the wall, and the ball of each flat foot at the z given, pointing straight at it. */
function facingWall(left: number, right: number): Pose {
  return {
    arms: palmOnWall([0.23, 1.34, WALL]),
    leftLeg: { at: [0.11, 0, left] },
    rightLeg: { at: [-0.11, 0, right] },
  };
}

function atTheWall(motion: Motion, ...form: FormRule[]): Demo {
  return {
    view: [104, 8],
    workingSide: 'left',
    motion,
    props: [wall({ z: WALL })],
    form: [flatBack, ...form],
  };
}

const LONG_STEP_BACK: Leg = { at: [0.11, 0, -0.52], step: 0.07, knee: 5 };

export const calfStretches: Demos = {
  'wall-calf-stretch': atTheWall(
    hold({
      base: facingWall(0.1, 0.1),
      from: { place: { hips: { z: -0.02 } } },
      via: [{ pitch: 18, leftLeg: LONG_STEP_BACK, place: { hips: { z: -0.27 } } }],
      to: { pitch: 22, nod: -8, leftLeg: LONG_STEP_BACK, place: { hips: { z: -0.17 } } },
      seconds: 1.8,
    }),
    atTheEnd(heelStaysDown),
    atTheEnd(straightKnee()),
  ),
  'bent-knee-calf-stretch': atTheWall(
    hold({
      base: facingWall(-0.15, 0.25),
      from: { place: { hips: { z: -0.08 } } },
      to: { pitch: 10, place: { hips: { y: 0.79, z: -0.2 } } },
      seconds: 1.4,
    }),
    heelStaysDown,
    peaks('bend of the back knee', kneeBend(), [45, 80]),
  ),
  'knee-to-wall-ankle-rock': atTheWall(
    rep({
      base: facingWall(0.29, -0.06),
      from: { place: { hips: { y: 0.9, z: -0.04 } } },
      to: { place: { hips: { y: 0.8, z: 0.12 } } },
    }),
    heelStaysDown,
    kneesTrackToes,
    peaks('travel of the knee', offset('z', 'leftKnee'), [WALL - 0.065, WALL - 0.04]),
  ),
};
