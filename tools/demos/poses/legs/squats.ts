import {
  VIEW,
  balanced,
  barOnBack,
  barbell,
  cuppedDumbbell,
  flatBack,
  goblet,
  kneesTrackToes,
  locksOut,
  rack,
  rep,
  smithMachine,
  squatDepth,
  standing,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
} from '../../language';

const STANCE = standing({ width: 0.22, toeOut: 20 });

/** `top` and `bottom` say how the load is carried, and how far the trunk leans to balance it. */
function squat(top: Pose, bottom: Pose, props: Prop[] = []): Demo {
  return {
    view: VIEW.threeQuarter,
    motion: rep({
      base: [STANCE, top],
      from: { legs: { knee: 6 } },
      to: [{ legs: { knee: 122 }, nod: -20 }, bottom],
      seconds: 1.4,
    }),
    props,
    form: [flatBack, squatDepth, kneesTrackToes, balanced, locksOut('knee')],
  };
}

export const squats: Demos = {
  'barbell-back-squat': squat(
    { arms: barOnBack, pitch: 7, place: { hands: { z: -0.01 } } },
    { pitch: 41, curl: -6, place: { hands: { z: 0.04 } } },
    [barbell(), rack({ z: -0.6 })],
  ),
  'smith-machine-squat': squat(
    { arms: barOnBack, pitch: 4, place: { hands: { z: -0.06 } } },
    { pitch: 28 },
    [smithMachine()],
  ),
  'goblet-squat': squat(
    { arms: goblet, place: { hips: { z: 0.01 } } },
    { pitch: 26, place: { hips: { z: -0.2 } } },
    [cuppedDumbbell()],
  ),
  'bodyweight-squat': squat(
    { arms: { plumb: true }, place: { hips: { z: 0.01 } } },
    { pitch: 34, arms: { forward: 86, out: 2, palm: -80 }, place: { hips: { z: -0.21 } } },
  ),
};
