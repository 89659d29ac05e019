import { applyTransform, type Drawing } from '../drawing';
import { formatPoint, type Point } from '../paths';
import { getBuildTransform, scaleToBuild } from './body/builds';
import { drawGesture } from './body/gestures';
import { drawTorso } from './body/torso';
import type { Character } from './characterTypes';
import { drawHairLayers } from './hair/drawHair';
import { FACE_POSES, type FacePose, type PortraitExpression } from './head/expressions';
import { drawHead } from './head/head';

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

export interface FigureLayers {
  figure: Drawing;
  /** Drawn over `figure` for a moment to blink. Null if the expression has closed eyes. */
  closedEyes: Drawing;
}

export function drawFigureLayers(
  character: Character,
  expression: PortraitExpression,
): FigureLayers {
  const { hair, build, layers = {} } = character;
  const pose = getFacePose(character, expression);
  const { head, blinkPatch } = drawHead(character, pose);
  const headTransform = getHeadTransform(character, pose);
  const figureTransform = getFigureTransform(character);
  const placeOnHead = (drawing: Drawing): Drawing =>
    drawing && applyTransform(headTransform, drawing);
  const placeOnBody = (drawing: Drawing): Drawing =>
    drawing && applyTransform(getBuildTransform(build), drawing);
  const necklace = placeOnBody(layers.necklace);
  return {
    figure: applyTransform(figureTransform, [
      placeOnBody(layers.back),
      placeOnHead(layers.behindHead),
      placeOnHead(hair.back && drawHairLayers(hair.back, character)),
      placeOnBody([layers.nape, layers.torso ?? drawTorso(character), layers.clothes]),
      hair.coversNeck ? [placeOnHead(head), necklace] : [necklace, placeOnHead(head)],
      layers.companion &&
        applyTransform(
          `translate(${formatPoint(scaleToBuild(NEAR_SHOULDER, build))})`,
          layers.companion,
        ),
      drawGesture(character),
      placeOnBody(layers.front),
    ]),
    closedEyes: blinkPatch && applyTransform(figureTransform, placeOnHead(blinkPatch)),
  };
}

/** A figure from the waist up, turned a little to the left. The origin is the middle of the head. */
export function drawCharacter(character: Character, expression: PortraitExpression): Drawing {
  return drawFigureLayers(character, expression).figure;
}
