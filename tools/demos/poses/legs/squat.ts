import {
  VIEW,
  balanced,
  flatBack,
  kneesTrackToes,
  locksOut,
  rep,
  squatDepth,
  standing,
  type Demo,
  type Pose,
  type Prop,
} from '../../language';

export const SQUAT_STANCE = standing({ width: 0.22, toeOut: 20 });
export const SQUAT_FORM = [flatBack, kneesTrackToes, balanced, locksOut('knee')];

/** `top` and `bottom` say how the load is carried, and how far the trunk leans to balance it. */
export function squat(top: Pose, bottom: Pose, props: Prop[] = []): Demo {
  return {
    view: VIEW.threeQuarter,
    motion: rep({
      base: [SQUAT_STANCE, top],
      from: { legs: { knee: 6 } },
      to: [{ legs: { knee: 122 }, nod: -20 }, bottom],
      seconds: 1.4,
    }),
    props,
    form: [...SQUAT_FORM, squatDepth],
  };
}
