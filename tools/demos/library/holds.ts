import type { Arm } from '../rig/pose';
import { BACK, DOWN, FORWARD, IN, OUT, UP, type Vec } from '../rig/space';

export const OVERHAND: Arm = { hand: 'grip', thumb: IN };
export const UNDERHAND: Arm = { hand: 'grip', thumb: OUT };

/** Also for a bench or a box: y is the surface's height. */
export function palmOnFloor(at: Vec): Arm {
  return {
    at,
    on: 'world',
    hand: 'flat',
    palmTo: DOWN,
    fingersTo: FORWARD,
    elbowTo: [0.6, -0.8, -0.6],
  };
}

/** On a wall ahead. */
export function palmOnWall(at: Vec): Arm {
  return {
    at,
    on: 'world',
    hand: 'flat',
    palmTo: FORWARD,
    fingersTo: UP,
    elbowTo: [0.6, -1, -0.2],
  };
}

/** Arms hanging plumb, a weight in each hand. */
export const weightsAtSides: Arm = { forward: 0, out: 11, elbow: 5, plumb: true, hand: 'grip' };

/** Arms hanging plumb to an overhand bar. `forward` swings it clear of the legs. */
export function barHanging(width = 0.26): Arm {
  return { ...OVERHAND, forward: 12, out: 0, turn: -50, elbow: 3, plumb: true, width };
}

export const barOnBack: Arm = {
  ...OVERHAND,
  on: 'chest',
  at: [0.39, 0.03, -0.1],
  elbowTo: [0.3, -1, -0.4],
};

/** A bar at the collarbones, ready to press. */
export const barAtShoulders: Arm = {
  ...OVERHAND,
  on: 'chest',
  at: [0.29, 0.03, 0.15],
  elbowTo: [0.35, -1, 0.5],
};

/** For `cuppedDumbbell()`, or a kettlebell by its horns. */
export const goblet: Arm = {
  on: 'chest',
  at: [0.055, -0.06, 0.2],
  hand: 'grip',
  elbowTo: [0.25, -1, 0],
};

export const handsOnHips: Arm = {
  on: 'hips',
  at: [0.135, 0.09, 0.035],
  hand: 'flat',
  palmTo: [-1, -0.3, -0.2],
  fingersTo: [-0.2, -0.6, 0.8],
  elbowTo: [1, 0, -0.4],
};

export const handsBehindHead: Arm = {
  on: 'head',
  at: [0.085, 0.07, -0.075],
  hand: 'flat',
  palmTo: [-0.6, 0, 0.8],
  fingersTo: [-0.8, 0.2, -0.6],
  elbowTo: [1, 0.3, 0.4],
};

export const handsClasped: Arm = {
  on: 'chest',
  at: [0.012, -0.13, 0.32],
  hand: 'grip',
  elbowTo: [0.8, -1, 0],
};

export const handsOnThighs: Arm = {
  on: 'thigh',
  at: [0.01, -0.24, 0.09],
  hand: 'flat',
  palmTo: BACK,
  fingersTo: DOWN,
  elbowTo: [0.6, -0.3, -1],
};
