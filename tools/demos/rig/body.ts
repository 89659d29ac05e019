import type { FullPose, HandShape } from './pose';
import type { Frame, Side } from './space';

export type Trunk = Record<'hips' | 'lumbar' | 'chest' | 'neck' | 'head', Frame>;

export type BoneLengths = readonly [upper: number, lower: number];

/** Two bones and a hand or foot. Each bone runs down its own -Y and hinges about its X. */
export interface LimbBones {
  upper: Frame;
  lower: Frame;
  end: Frame;
  /** Degrees at the elbow or knee. */
  bend: number;
  /** For a pinned limb: how far its pin is from its root, and the bones that must span that. */
  stretch?: { span: number; lengths: BoneLengths };
}

export interface ArmBones extends LimbBones {
  collar: Frame;
  /** The middle of what the hand holds, whose handle runs along X. */
  grip: Frame;
  shape: HandShape;
}

export interface LegBones extends LimbBones {
  toes: Frame;
}

/** The skeleton at one moment. The chest's frame sits between the shoulders. */
export interface Body {
  trunk: Trunk;
  arms: Record<Side, ArmBones>;
  legs: Record<Side, LegBones>;
  /** The pose that gives this body, with its hips at `near`. */
  pose: FullPose;
}
