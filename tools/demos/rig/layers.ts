import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { Arm, FullPose, Leg, Places, Pose, PoseLayer, TrunkAngles } from './pose';
import { bySide, type Vec } from './space';

type Limb = Arm & Leg;

const UPRIGHT: TrunkAngles = {
  pitch: 0,
  roll: 0,
  yaw: 0,
  spin: 0,
  curl: 0,
  bend: 0,
  twist: 0,
  nod: 0,
  headTilt: 0,
  look: 0,
};
const SYMMETRIC_ANGLES = ['pitch', 'curl', 'nod'];

const HANGING = { forward: 0, across: 0, turn: 0 };
const RELAXED: FullPose = {
  angles: UPRIGHT,
  place: {},
  straight: false,
  solve: [],
  // Too high to stand, so that pinned feet draw the hips down until the legs are just straight.
  near: [0, 1.6, 0],
  arms: bySide(() => ({ ...HANGING, out: 9, palm: 0, wrist: 0, shrug: 0, protract: 0 })),
  legs: bySide(() => ({ ...HANGING, out: 1, ankle: 0, tilt: 0, toeOut: 0, bank: 0 })),
};

const PINS = ['at', 'heelAt', 'kneeAt', 'elbowAt'] as const;
const WORLD_VECTORS = [...PINS, 'shinTo', 'forearmTo', 'palmTo', 'fingersTo'] as const;
const SWINGS = ['forward', 'out', 'across'] as const;
/** What stops making sense once a limb is held in another way. */
const TIED_TO_HOLD = [...WORLD_VECTORS, 'on', 'elbow', 'knee', 'elbowTo', 'kneeTo', 'width'];

export function pinOf(limb: Limb): (typeof PINS)[number] | undefined {
  return PINS.find((pin) => limb[pin]);
}

export function isOnWorld(limb: Limb): boolean {
  return (limb.on ?? 'world') === 'world';
}

function mergeLimb(under: Limb, over: Limb = {}): Limb {
  const statesHold = pinOf(over) !== undefined || SWINGS.some((swing) => swing in over);
  if (!statesHold || pinOf(over) === pinOf(under)) return { ...under, ...over };
  const kept: Limb = omit(under, pinOf(under) ? TIED_TO_HOLD : ['elbow', 'knee']);
  return { ...kept, ...(pinOf(under) && under.hand === 'flat' && { hand: 'open' }), ...over };
}

/** A right limb's own layer gives true world coordinates, which are kept pointing outward. */
function mergeRightLimb(under: Limb, over: Limb = {}): Limb {
  const merged = mergeLimb(under, over);
  if (!isOnWorld(merged)) return merged;
  for (const field of WORLD_VECTORS) {
    const given = over[field];
    if (given) merged[field] = flipped(given);
  }
  return merged;
}

function flipped([x, y, z]: Vec): Vec {
  return [-x, y, z];
}

function mergePlaces(under: Places, over: Places = {}): Places {
  const merged = mapValues(
    over,
    (place, name: keyof Places) => place && { ...under[name], ...place },
  );
  return { ...under, ...(merged as Places) };
}

function addLayer(pose: FullPose, layer: Pose): FullPose {
  if (Array.isArray(layer)) return layer.reduce(addLayer, pose);
  const { arms, legs, leftArm, rightArm, leftLeg, rightLeg, place, ...trunk } = layer as PoseLayer;
  return {
    ...pose,
    ...pick(trunk, 'straight', 'solve', 'near'),
    angles: { ...pose.angles, ...pick(trunk, Object.keys(UPRIGHT)) },
    place: mergePlaces(pose.place, place),
    arms: {
      left: mergeLimb(mergeLimb(pose.arms.left, arms), leftArm),
      right: mergeRightLimb(mergeLimb(pose.arms.right, arms), rightArm),
    },
    legs: {
      left: mergeLimb(mergeLimb(pose.legs.left, legs), leftLeg),
      right: mergeRightLimb(mergeLimb(pose.legs.right, legs), rightLeg),
    },
  };
}

export function mergeLayers(pose: Pose): FullPose {
  return addLayer(RELAXED, pose);
}

/** The same pose done to the other side. */
export function mirrorPose(pose: FullPose): FullPose {
  const { straight, arms, legs } = pose;
  return {
    ...pose,
    angles: mapValues(pose.angles, (angle, name) =>
      SYMMETRIC_ANGLES.includes(name) ? angle : -angle,
    ),
    place: Object.fromEntries(
      Object.entries(pose.place).map(([name, place]) => [
        otherSideOf(name),
        place?.x ? { ...place, x: -place.x } : place,
      ]),
    ),
    straight: typeof straight === 'string' ? otherSideOf(straight) : straight,
    near: flipped(pose.near),
    arms: { left: arms.right, right: arms.left },
    legs: { left: legs.right, right: legs.left },
  };
}

function otherSideOf<Name extends string>(name: Name): Name {
  return name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left')) as Name;
}
