import { applyTransform, type Drawing } from '../drawing';
import { formatPoint, type Point } from '../paths';
import { getBuildTransform, scaleToBuild } from './body/builds';
import { drawGesture } from './body/gestures';
import { drawTorso } from './body/torso';
import type { Character } from './characterTypes';
import { drawHairLayers } from './hair/drawHair';
import { FACE_POSES, type FacePose, type PortraitExpression } from './head/expressions';
import { drawBlinkPatch, drawHead } from './head/head';

const DEFAULT_HEAD_TILT = 4;
const DEFAULT_LEAN = -2;
const HEAD_SCALE = 1.1;
const NEAR_SHOULDER: Point = [160, 178];

/** A child has a short neck, and an elder stoops. */
const HEAD_OFFSETS = { child: '2 10', adult: '2 0', elder: '-3 9' };

function getFacePose(character: Character, expression: PortraitExpression): FacePose {
  return { ...FACE_POSES[expression], ...character.facePoses?.[expression] };
}

function getHeadTransform(
  { age = 'adult', headTilt = DEFAULT_HEAD_TILT }: Character,
  pose: FacePose,
): string {
  return `translate(${HEAD_OFFSETS[age]}) scale(${HEAD_SCALE}) rotate(${headTilt + pose.tilt} 14 84)`;
}

function getFigureTransform({ age, lean = DEFAULT_LEAN }: Character): string {
  const rotation = `rotate(${lean} 10 300)`;
  return age === 'child' ? `translate(0 84) scale(0.9) ${rotation}` : rotation;
}

/** A figure from the waist up, turned a little to the left. The origin is the middle of the head. */
export function drawCharacter(character: Character, expression: PortraitExpression): Drawing {
  const { hair, layers } = character;
  const pose = getFacePose(character, expression);
  const headTransform = getHeadTransform(character, pose);
  const bodyTransform = getBuildTransform(character.build);
  const head = applyTransform(headTransform, drawHead(character, pose));
  const necklace = layers?.necklace && applyTransform(bodyTransform, layers.necklace);
  return applyTransform(getFigureTransform(character), [
    layers?.back && applyTransform(bodyTransform, layers.back),
    hair.back && applyTransform(headTransform, drawHairLayers(hair.back, character)),
    applyTransform(bodyTransform, [layers?.nape, drawTorso(character), layers?.clothes]),
    hair.coversNeck ? [head, necklace] : [necklace, head],
    layers?.companion &&
      applyTransform(
        `translate(${formatPoint(scaleToBuild(NEAR_SHOULDER, character.build))})`,
        layers.companion,
      ),
    drawGesture(character),
    layers?.front && applyTransform(bodyTransform, layers.front),
  ]);
}

/** Closes the eyes of `drawCharacter`'s figure when drawn over it. It is empty if they are closed already. */
export function drawBlinkOverlay(character: Character, expression: PortraitExpression): Drawing {
  const pose = getFacePose(character, expression);
  const patch = drawBlinkPatch(character, pose);
  return (
    patch &&
    applyTransform(`${getFigureTransform(character)} ${getHeadTransform(character, pose)}`, patch)
  );
}
