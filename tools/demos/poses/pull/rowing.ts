import {
  OVERHAND,
  elbowBend,
  flatBack,
  locksOut,
  peaks,
  rep,
  staysStill,
  type Arm,
  type Demo,
  type Pose,
  type Prop,
  type Vec,
  type View,
} from '../../language';

export const FULL_PULL = [locksOut('elbow'), peaks('elbow bend', elbowBend(), [85, 150])];
export const STRICT_ROW = [...FULL_PULL, flatBack, staysStill('shoulders')];

/** The shoulder blade spreads as the arm lengthens, and is squeezed back as it pulls. */
export const REACHING: Arm = { protract: 8 };
export const SQUEEZED: Arm = { protract: -12 };

export const ELBOWS_IN: Arm = { hand: 'grip', elbowTo: [0.3, -0.5, -1] };
export const ELBOWS_WIDE: Arm = { ...OVERHAND, elbowTo: [0.9, -0.3, -0.8] };

/** Where a hand starts and finishes, in the chest's axes. */
export interface Stroke {
  from: Vec;
  to: Vec;
  grip?: Arm;
  limb?: 'arms' | 'leftArm';
}

export function row(stance: Pose, stroke: Stroke, props: Prop[], view: View = [124, 20]): Demo {
  const { from, to, grip = ELBOWS_IN, limb = 'arms' } = stroke;
  return {
    view,
    motion: rep({
      base: [stance, { [limb]: { ...grip, ...REACHING, on: 'chest', at: from } }],
      to: { [limb]: { ...SQUEEZED, at: to } },
      pause: 0.25,
    }),
    props,
    form: STRICT_ROW,
  };
}
