import {
  applyTransform,
  createLayers,
  createSkinTones,
  drawCharacter,
  drawPiece,
  drawSkinPiece,
  FACE_POSES,
  placeOnEyes,
  taperLines,
  type Character,
  type CharacterLayers,
  type ColoredItem,
  type Drawing,
  type Hand,
  type Piece,
  type Point,
  type RaisedArm,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

/** What each expression changes below the face. `layers` replace the character's, one by one. */
export type BodyPoses = Partial<Record<Expression, Partial<Character>>>;

/** Its forearm points at the elbow. */
export function createArm(hand: Hand, position: Point, angle: number): RaisedArm {
  return { hand, position, angle };
}

/** A neck half as wide again, with `collar` widened to fit it. */
export function drawThickNeck(skinColor: string, collar: ColoredItem): Drawing {
  const neck: Piece = {
    shape: 'M-20 70L-21 140L-8 172L18 172L54 132L57 50Z',
    shadow: 'M-20 70L57 50L54 128Q20 168 -21 136Z',
  };
  return applyTransform('translate(-10 0) scale(1.5 1)', [
    drawSkinPiece(neck, createSkinTones(skinColor)),
    createLayers([collar]).clothes,
  ]);
}

/** For the `face` layer. They cover the standard brows of `expression`. */
export function drawBushyBrows(expression: Expression, color: string, width: number): Drawing {
  return drawPiece(
    { shape: placeOnEyes(taperLines(FACE_POSES[expression].brow, width, 0.8)) },
    color,
  );
}

/** `layers` are those that the caller drew for this `expression`. */
export function drawPosedCharacter(
  character: Character,
  poses: BodyPoses,
  expression: Expression,
  layers?: CharacterLayers,
): Drawing {
  const pose = poses[expression];
  return drawCharacter(
    { ...character, ...pose, layers: { ...character.layers, ...layers, ...pose?.layers } },
    expression,
  );
}
