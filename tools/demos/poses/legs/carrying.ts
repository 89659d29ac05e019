import {
  FULL_PLATE,
  KETTLEBELL,
  ORIGIN,
  OVERHAND,
  SIGN,
  band,
  createBarbell,
  disc,
  frameAt,
  goblet,
  held,
  locate,
  pair,
  rack,
  soft,
  tiedTo,
  toWorld,
  within,
  type Arm,
  type Body,
  type Point,
  type Pose,
  type Prop,
  type Side,
  type View,
} from '../../language';

export const armsAhead: Arm = { forward: 86, out: 2, palm: -80, plumb: true };

/** Each hand on the opposite shoulder, the left forearm over the right. */
export const armsCrossed: Pose = {
  leftArm: { on: 'chest', at: [-0.09, -0.01, 0.14], elbowTo: [0.2, -0.7, 1], palm: 20 },
  rightArm: { on: 'chest', at: [-0.09, -0.05, 0.1], elbowTo: [0.3, -1, 0.9], palm: 20 },
};

/** The bar lies on the shoulders, with the elbows ahead of it and the wrists bent back. */
export const frontRack: Arm = {
  ...OVERHAND,
  on: 'chest',
  at: [0.3, 0.068, 0.08],
  elbowTo: [0.25, -0.05, 1],
  wrist: -55,
};

export const dumbbellsOnShoulders: Arm = {
  on: 'chest',
  at: [0.21, 0.09, 0.13],
  hand: 'grip',
  elbowTo: [0.1, -0.6, 1],
};

export const bandAtShoulders: Arm = {
  on: 'chest',
  at: [0.29, 0, 0.15],
  hand: 'grip',
  elbowTo: [0.2, -1, 0.2],
};

export const bellByHorns: Arm = { ...goblet, at: [0.082, -0.04, 0.21] };

/** Upright at the chest, for `bellByHorns`: the hands are on the sides of its handle. */
export const bellAtChest: Prop = (body) =>
  within(
    { position: locate(body, 'hands'), rotation: body.trunk.chest.rotation },
    within(frameAt([0, 0.045, 0]), KETTLEBELL),
  );

/** A band from under the arches to both hands, or from under one foot only. */
export function bandUnderfoot(foot?: Side): Prop {
  const arch = (body: Body, side: Side): Point =>
    toWorld(body.legs[foot ?? side].end, [0.055 * SIGN[side], -0.072, 0.05]);
  return [
    pair((_, side) => band((body) => arch(body, side), tiedTo(`${side}Hand`))),
    band(
      (body) => arch(body, 'left'),
      tiedTo((body) => arch(body, 'right')),
    ),
  ];
}

/** The lifter has stepped back from the hooks, and stands between the safety bars. */
export function squatRack(safeties = 0.82): Prop {
  return rack({ z: 0.72, safeties, reach: 0.9 });
}

/** Far enough round to see past the near upright of `squatRack`. */
export const PAST_THE_RACK: View = [64, 9];

/** Steadies a bar that lies `above` the hip joints, towards the waist. */
export function barOnHips(width: number, above = 0.04): Arm {
  return { ...OVERHAND, on: 'hips', at: [width, above, 0.13], elbowTo: [1, 0.3, -0.2] };
}

export const paddedBarbell: Prop = [
  createBarbell({ plate: FULL_PLATE }),
  soft(held('both', disc(ORIGIN, 0.042, 0.42, 'pad'))),
];
