import type { Vector3 } from 'three';

import type { Body } from './body';
import { HEEL, ballOf, lowestOf } from './leg';
import { SIDES, midpoint, toWorld, type Side } from './space';

type Locate = (body: Body) => Vector3;

const PAIRED = {
  Shoulder: (body, side) => body.arms[side].upper.position,
  Elbow: (body, side) => body.arms[side].lower.position,
  Hand: (body, side) => body.arms[side].grip.position,
  Hip: (body, side) => body.legs[side].upper.position,
  Knee: (body, side) => body.legs[side].lower.position,
  Ankle: (body, side) => body.legs[side].end.position,
  Heel: (body, side) => toWorld(body.legs[side].end, HEEL),
  Foot: (body, side) => ballOf(body.legs[side].end),
} satisfies Record<string, (body: Body, side: Side) => Vector3>;

function between(part: keyof typeof PAIRED): Locate {
  return (body) => midpoint(PAIRED[part](body, 'left'), PAIRED[part](body, 'right'));
}

type Central =
  | 'hips'
  | 'shoulders'
  | 'chest'
  | 'head'
  | 'chin'
  | 'elbows'
  | 'hands'
  | 'knees'
  | 'ankles'
  | 'feet'
  | 'soles';
type Paired = 'Shoulder' | 'Elbow' | 'Hand' | 'Hip' | 'Knee' | 'Ankle' | 'Heel' | 'Foot';
export type Landmark = Central | `${Side}${Paired}`;

const CENTRAL: Record<Central, Locate> = {
  hips: ({ trunk }) => trunk.hips.position,
  shoulders: ({ trunk }) => trunk.chest.position,
  chest: ({ trunk }) => toWorld(trunk.chest, [0, -0.1, 0.105]),
  head: ({ trunk }) => toWorld(trunk.head, [0, 0.1, 0]),
  chin: ({ trunk }) => toWorld(trunk.head, [0, -0.01, 0.075]),
  elbows: between('Elbow'),
  hands: between('Hand'),
  knees: between('Knee'),
  ankles: between('Ankle'),
  feet: between('Foot'),
  soles: ({ legs }) => lowestOf(legs.left.end, legs.right.end),
};

const LANDMARKS = {
  ...CENTRAL,
  ...Object.fromEntries(
    SIDES.flatMap((side) =>
      Object.entries(PAIRED).map(([part, locate]) => [
        side + part,
        (body: Body) => locate(body, side),
      ]),
    ),
  ),
} as Record<Landmark, Locate>;

/** Where a named point of the body is in the world. */
export function locate(body: Body, landmark: Landmark): Vector3 {
  return LANDMARKS[landmark](body).clone();
}
