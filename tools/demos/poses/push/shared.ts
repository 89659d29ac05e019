import {
  ORIGIN,
  band,
  cable,
  disc,
  elbowBend,
  held,
  lever,
  locksOut,
  pair,
  peaks,
  rep,
  stirrup,
  tiedTo,
  type Arm,
  type Motion,
  type Pose,
  type Prop,
  type Spot,
  type Vec,
  type View,
} from '../../language';

/** Where the hands start, pass and finish, in the chest's axes. */
export type HandPath = readonly [start: Vec, middle: Vec, finish: Vec];

export function pressAlong(base: Pose, [start, middle, finish]: HandPath, pause?: number): Motion {
  return rep({
    base: [base, { arms: { on: 'chest', at: start } }],
    via: [{ arms: { at: middle } }],
    to: { arms: { at: finish } },
    pause,
  });
}

/** A rep in which the arms move and the stance does not. */
export interface ArmMovement {
  view: View;
  stance: Pose;
  from: Arm;
  to: Arm;
  props: Prop[];
}

export const FULL_PRESS = [locksOut('elbow'), peaks('elbow bend', elbowBend(), [90, 150])];

/** The right foot a short step ahead and the knees soft, braced against a pull. */
export const staggered: Pose = {
  leftLeg: { at: [0.13, 0, -0.25], tilt: 18, toeOut: 5 },
  rightLeg: { at: [-0.13, 0, 0.38], tilt: 0, toeOut: 5 },
  place: { hips: { x: 0, y: 0.875, z: 0 } },
};

/** A handle in each hand. `pulley` serves the left hand, and its mirror image the right. */
export function twinCables([x, y, z]: Vec): Prop {
  return pair((sign, side) => cable([x * sign, y, z], stirrup(side)));
}

export function bandThrough(...spots: Spot[]): Prop {
  return spots.slice(1).map((spot, index) => band(spots[index] as Spot, tiedTo(spot)));
}

export const machineGrips = pair((_, side) => held(side, disc(ORIGIN, 0.017, 0.15)));

/** A lever to each hand. `pivot` is the left one's. */
export function handLevers([x, y, z]: Vec): Prop {
  return [machineGrips, pair((sign, side) => lever([x * sign, y, z], `${side}Hand`))];
}
