import {
  always,
  elbowBend,
  kneeBend,
  offset,
  palmOnWall,
  trunkLean,
  type Arm,
  type FormRule,
  type Side,
  type Vec,
} from '../../language';

/** The `cropHeight` of an upper-body close-up, in metres. */
export const HIP_CROP_HEIGHT = 0.85;

/** For the right hand, on a wall to the figure's right, where the wall hides nothing. */
export function palmOnSideWall(at: Vec): Arm {
  return { ...palmOnWall(at), palmTo: [-1, 0, 0], elbowTo: [0, -1, -0.4] };
}

export const holdingAnkle: Arm = {
  on: 'foot',
  at: [0.035, 0, 0.03],
  hand: 'grip',
  elbowTo: [0.4, 0, -1],
};

export const heelStaysDown = always('the lift of the heel', offset('y', 'leftHeel'), [-0.01, 0.01]);

export const headRests = always('the height of the head', offset('y', 'head'), [0.08, 0.14]);

export const hipsStayDown = always('the height of the hips', offset('y', 'hips'), [0.08, 0.125]);

export const staysUpright = always('the lean of the trunk', trunkLean, [0, 10]);

export function straightKnee(side: Side = 'left'): FormRule {
  return always(`the bend of the ${side} knee`, kneeBend(side), [0, 20]);
}

export function straightElbow(side: Side = 'left'): FormRule {
  return always(`the bend of the ${side} elbow`, elbowBend(side), [0, 25]);
}
