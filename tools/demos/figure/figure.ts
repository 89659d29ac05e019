import type { Body } from '../rig/body';
import { ORIGIN, SIDES, frameAt, type Frame, type Side } from '../rig/space';
import { sculptFlesh } from './anatomy';
import { clothAt, muscleAt } from './costume';
import { sculptFist, sculptOpenHand, sculptShoe, sculptToeCap } from './extremities';
import { sculptFace } from './face';
import { sculptHair, sculptHead } from './head';
import { mirrorMesh, plain, type Mesh } from './mesh';
import { paint } from './paint';
import { skin } from './skin';
import { weigh, type Weights } from './weights';

/** A body that bends, and the rigid pieces that ride on its bones. */
export interface Figure {
  flesh: Mesh;
  weights: Weights;
  head: Mesh[];
  hands: Record<'open' | 'closed', Record<Side, Mesh>>;
  shoe: Mesh;
  toeCap: Mesh;
}

export function sculptFigure(): Figure {
  const surface = sculptFlesh(0.0115);
  const dressed = paint(plain(surface, 'skin'), (point) => ({ material: clothAt(point) }));
  const { mesh, cuts } = paint(dressed.mesh, muscleAt);
  return {
    flesh: mesh,
    weights: weigh(surface, [...dressed.cuts, ...cuts]),
    head: [sculptHead(), sculptHair(), ...sculptFace()],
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
