import type { Landmark } from './landmarks';
import type { Side, Vec } from './space';

/** A free limb's angles, in degrees from hanging straight. */
export interface LimbAngles {
  /** Raised ahead: 90 is level, 180 overhead, negative behind. */
  forward?: number;
  /** Raised away from the midline. */
  out?: number;
  /** The raised limb swept about the trunk's long axis, from the side towards the front. */
  across?: number;
  /** Rolled outward about its own length. */
  turn?: number;
  /** Measures the angles from gravity rather than from the trunk. */
  plumb?: boolean;
}

export type HandShape = 'open' | 'grip' | 'flat';

export type Anchor =
  | 'world'
  | 'chest'
  | 'hips'
  | 'head'
  | 'thigh'
  | 'shin'
  | 'foot'
  | 'otherThigh'
  | 'otherShin'
  | 'otherFoot'
  | 'otherArm'
  | 'otherHand';

export interface Arm extends LimbAngles {
  /** The bend, 0 when straight. With a hand pinned to the world, the trunk moves to give it. */
  elbow?: number;
  /** Keeps a free hand this far from the midline, as a bar does. */
  width?: number;
  /** Pins the middle of the grip, or the palm. */
  at?: Vec;
  /** What `at`, `palmTo` and `fingersTo` are measured in. */
  on?: Anchor;
  /** Where the elbow points, in the chest's axes. */
  elbowTo?: Vec;
  /** Pins the elbow to the world; the forearm then lies along `forearmTo`. */
  elbowAt?: Vec;
  forearmTo?: Vec;
  hand?: HandShape;
  /** The forearm's roll: 0 neutral, 90 underhand, -90 overhand. */
  palm?: number;
  /** Lines the grip up with a handle, in the chest's axes. Overrides `palm`. */
  thumb?: Vec;
  /** Bends the wrist towards the palm. */
  wrist?: number;
  /** How a flat hand lies. */
  palmTo?: Vec;
  fingersTo?: Vec;
  /** Lifts the shoulder, in degrees. */
  shrug?: number;
  /** Rounds the shoulder forward; negative squeezes the shoulder blade back. */
  protract?: number;
  /** How high the hand arcs when its pin moves between keys. */
  step?: number;
}

export interface Leg extends LimbAngles {
  /** The bend, 0 when straight. With a pinned foot, the trunk moves to give it. */
  knee?: number;
  /** Points an unpinned foot; negative pulls it towards the shin. */
  ankle?: number;
  /** Pins the sole under the ball of the foot. */
  at?: Vec;
  /** Pins the back edge of the heel. */
  heelAt?: Vec;
  /** A pinned foot's pitch: 0 flat, 40 tiptoe, 165 laces down, -90 toes to the ceiling. */
  tilt?: number;
  toeOut?: number;
  /** Rolls a pinned foot onto its outer edge. */
  bank?: number;
  /** Bends the toes up. Left out, they bend as the ground makes them. */
  toes?: number;
  /** The height of the ground under an unpinned foot, where that is not the floor. */
  ground?: number;
  /** Where a pinned foot's knee points, in the hips' axes. Left out, it tracks the toes. */
  kneeTo?: Vec;
  /** Pins the knee to the world; the shin then lies along `shinTo`. */
  kneeAt?: Vec;
  shinTo?: Vec;
  /** How high the foot arcs when its pin moves between keys. */
  step?: number;
}

/** Degrees. Positive is forward, or to the figure's left. */
export interface TrunkAngles {
  /** The whole trunk, about the hips: 90 is face down, -90 face up. */
  pitch: number;
  /** 90 lies on the left side. */
  roll: number;
  /** About the vertical. */
  yaw: number;
  /** About the trunk's own length. */
  spin: number;
  /** The spine: rounded (negative arches), bent sideways and twisted. */
  curl: number;
  bend: number;
  twist: number;
  /** The neck: chin down, ear to shoulder and looking aside. */
  nod: number;
  headTilt: number;
  look: number;
}

export type Places = Partial<Record<Landmark, { x?: number; y?: number; z?: number }>>;

export interface TrunkGoals {
  /** World coordinates that landmarks must have. */
  place: Places;
  /** Keeps both legs, or one, in line with the trunk. */
  straight: boolean | Side;
  /** The angles that the solver may change; their given values are its first guess. */
  solve: readonly (keyof TrunkAngles)[];
  /** The first guess at where the hips are. */
  near: Vec;
}

export interface PoseLayer extends Partial<TrunkAngles>, Partial<TrunkGoals> {
  /** Written for the left and mirrored for the right. */
  arms?: Arm;
  legs?: Leg;
  leftArm?: Arm;
  rightArm?: Arm;
  leftLeg?: Leg;
  rightLeg?: Leg;
}

/** Layers, each laid over those before it. */
export type Pose = PoseLayer | readonly Pose[];

export interface Limbs {
  arms: Record<Side, Arm>;
  legs: Record<Side, Leg>;
}

/** A pose with its layers merged. In its limbs, every x points outward. */
export interface FullPose extends TrunkGoals, Limbs {
  angles: TrunkAngles;
  /** Between two keys that hold a limb in different ways: the second way, and its share. */
  handover?: { share: number; arms: Partial<Limbs['arms']>; legs: Partial<Limbs['legs']> };
}
