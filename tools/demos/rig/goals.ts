import type { Body, LimbBones } from './body';
import { spanAt } from './chain';
import { locate, type Landmark } from './landmarks';
import { isOnWorld } from './layers';
import { SIDES, midpoint, toLocal } from './space';

/** How many metres the body is from something that its pose asks for. */
export interface Miss {
  goal: string;
  metres: number;
  weight: number;
}

const AXES = ['x', 'y', 'z'] as const;
/** The bend of a limb that is straight without being locked. */
const SOFT_BEND = 5;
/** Mere reach gives way to whatever the pose states outright. */
const REACH_WEIGHT = 0.1;

export function missesOf(body: Body): Miss[] {
  const { arms, legs } = body.pose;
  const misses = [...placeMisses(body), ...lineMisses(body)];
  for (const side of SIDES) {
    misses.push(...pinMisses(`${side} leg`, body.legs[side], legs[side].knee));
    if (isOnWorld(arms[side]))
      misses.push(...pinMisses(`${side} arm`, body.arms[side], arms[side].elbow));
  }
  return misses;
}

function placeMisses(body: Body): Miss[] {
  const misses: Miss[] = [];
  for (const [landmark, place] of Object.entries(body.pose.place)) {
    const actual = locate(body, landmark as Landmark);
    for (const axis of AXES) {
      const wanted = place?.[axis];
      if (wanted === undefined) continue;
      misses.push({ goal: `${landmark}.${axis}`, metres: actual[axis] - wanted, weight: 1 });
    }
  }
  return misses;
}

function lineMisses({ pose, legs, trunk }: Body): Miss[] {
  if (!pose.straight) return [];
  const left = legs.left[pose.legs.left.kneeAt ? 'lower' : 'end'].position;
  const right = legs.right[pose.legs.right.kneeAt ? 'lower' : 'end'].position;
  const end = pose.straight === true ? midpoint(left, right) : { left, right }[pose.straight];
  const { x, z } = toLocal(trunk.hips, end);
  return (pose.straight === true ? [x, z] : [z]).map((metres) => ({
    goal: 'straight',
    metres,
    weight: 1,
  }));
}

function pinMisses(goal: string, { stretch }: LimbBones, bend?: number): Miss[] {
  if (!stretch) return [];
  const metres = stretch.span - spanAt(stretch.lengths, bend ?? SOFT_BEND);
  const isExact = bend !== undefined || stretch.lengths[1] === 0;
  return [
    isExact
      ? { goal, metres, weight: 1 }
      : { goal, metres: Math.max(0, metres), weight: REACH_WEIGHT },
  ];
}
