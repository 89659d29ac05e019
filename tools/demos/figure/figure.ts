import type { Athlete } from '../athletes';
import type { Body } from '../rig/body';
import { ORIGIN, SIDES, frameAt, type Frame, type Side } from '../rig/space';
import { sculptFlesh } from './anatomy';
import { sculptFist, sculptOpenHand, sculptShoe, sculptToeCap } from './extremities';
import * as man from './man';
import { mirrorMesh, plain, type Mesh } from './mesh';
import { getMuscleAt } from './muscleMap';
import { paint } from './paint';
import { skin } from './skin';
import { calculateWeights, type Weights } from './weights';
import * as woman from './woman';

/** A body that bends, and the rigid pieces that ride on its bones. */
export interface Figure {
  athlete: Athlete;
  flesh: Mesh;
  weights: Weights;
  head: Mesh[];
  hands: Record<'open' | 'closed', Record<Side, Mesh>>;
  shoe: Mesh;
  toeCap: Mesh;
}

const DESIGNS = { man, woman };

export function sculptFigure(athlete: Athlete): Figure {
  const { MASSES, getMaterialAt, sculptHeadMeshes } = DESIGNS[athlete];
  const surface = sculptFlesh(MASSES, 0.0115);
  const dressed = paint(plain(surface, 'skin'), (point) => ({ material: getMaterialAt(point) }));
  const { mesh, cuts } = paint(dressed.mesh, (point) => getMuscleAt(MASSES, point));
  return {
    athlete,
    flesh: mesh,
    weights: calculateWeights(MASSES, surface, [...dressed.cuts, ...cuts]),
    head: sculptHeadMeshes(),
    hands: { open: pairOf(sculptOpenHand()), closed: pairOf(sculptFist()) },
    shoe: sculptShoe(),
    toeCap: sculptToeCap(),
  };
}

function pairOf(left: Mesh): Record<Side, Mesh> {
  return { left, right: mirrorMesh(left) };
}

export function poseFigure(figure: Figure, body: Body): { mesh: Mesh; frame: Frame }[] {
  const { trunk, arms, legs } = body;
  return [
    { mesh: skin(figure.flesh, figure.weights, body), frame: frameAt(ORIGIN) },
    ...figure.head.map((mesh) => ({ mesh, frame: trunk.head })),
    ...SIDES.flatMap((side) => [
      {
        mesh: figure.hands[arms[side].shape === 'grip' ? 'closed' : 'open'][side],
        frame: arms[side].end,
      },
      { mesh: figure.shoe, frame: legs[side].end },
      { mesh: figure.toeCap, frame: legs[side].toes },
    ]),
  ];
}
