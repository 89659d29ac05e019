import { mixColors } from '../../color';
import {
  applyTransform,
  clipToPath,
  createLinearGradient,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '../../drawing';
import type { Character } from '../characterTypes';
import { createHairShadow, drawHairLayers } from '../hair/drawHair';
import { taperLines } from '../pathData';
import { drawSkinPiece } from '../piece';
import { createCelTones, createSkinTones } from '../tones';
import type { FacePose } from './expressions';
import { drawClosedEyes, drawOpenEyes, placeOnEyes } from './eyes';
import { EYE_SHAPES } from './eyeShapes';
import {
  drawBlush,
  drawFlush,
  drawFreckles,
  drawNose,
  drawSweatDrop,
  drawTears,
  drawWrinkles,
  EAR,
} from './faceDetails';
import { createHeadOutline, FACES } from './faces';
import { drawFacialHair, drawStubble } from './facialHair';
import { drawGlasses } from './glasses';
import { drawMouth } from './mouths';

const SIDE_SHADOW = 'M40 -120C70 -70 68 -20 65 20C63 56 42 86 -4 112L0 150L120 150L120 -120Z';
/** Covers both eyes with their lashes. */
const EYE_BAND = 'M-80 -14L68 -14L68 20L65 34L56 44L-72 44L-80 36Z';

function drawSkin(character: Character, pose: FacePose): Drawing {
  const { hair, hairColor, facialHair, age, hasFreckles, layers } = character;
  const skin = createSkinTones(character.skinColor);
  const outline = createHeadOutline(FACES[character.face]);
  const isRosy = EYE_SHAPES[character.eyeShape].hasLongLashes || pose.mouth === 'laugh';
  return [
    fillPath(
      outline,
      createLinearGradient(
        [
          [0.2, mixColors(skin.base, skin.light, 0.3)],
          [0.8, skin.base],
        ],
        0,
      ),
    ),
    clipToPath(outline, [
      drawBlush(skin, isRosy ? 0.85 : 0.45),
      fillPath(SIDE_SHADOW, skin.shadow),
      fillPath(createHairShadow(hair), skin.shadow),
      facialHair && drawStubble(facialHair, character.browColor ?? hairColor),
      pose.isFlushed && drawFlush(skin),
      layers?.skin,
    ]),
    strokePath(outline, skin.line, 2.2),
    drawNose(character.nose ?? 'small', skin),
    hasFreckles && drawFreckles(skin),
    age === 'elder' && drawWrinkles(skin),
  ];
}

/** Everything that can overlap the eyes. The brows lie over the fringe, so an expression always reads. */
function drawHairAndEyewear(character: Character, pose: FacePose): Drawing {
  const {
    hair,
    hairColor,
    browColor = hairColor,
    browWidth = EYE_SHAPES[character.eyeShape].hasLongLashes ? 3 : 5.5,
    glasses,
    layers,
  } = character;
  const { deep, line } = createCelTones(browColor);
  return [
    drawHairLayers(hair.front, character),
    outlinePath(placeOnEyes(taperLines(pose.brow, browWidth, 0.55)), deep, line, 1.3),
    glasses && drawGlasses(glasses),
    layers?.face,
  ];
}

/** `blinkPatch` repaints the band of the eyes with the lids closed. It is null if they are closed already. */
export function drawHead(
  character: Character,
  pose: FacePose,
): { head: Drawing; blinkPatch: Drawing } {
  const { eyeShape, eyeColor, facialHair, hairColor, browColor = hairColor, layers } = character;
  const skin = createSkinTones(character.skinColor);
  const face = FACES[character.face];
  const mouthY = (facialHair?.shape ? 80 : 77) + face.chinOffset * 0.5;
  const underEyes = drawSkin(character, pose);
  const overEyes = drawHairAndEyewear(character, pose);
  const head = [
    underEyes,
    facialHair && drawFacialHair(facialHair, browColor, face),
    drawSkinPiece(EAR, skin),
    applyTransform(
      `translate(-15 ${mouthY}) scale(${pose.mouthScale ?? 1})`,
      drawMouth(pose.mouth, skin),
    ),
    pose.closedEyes
      ? drawClosedEyes(pose.closedEyes, skin)
      : drawOpenEyes(EYE_SHAPES[eyeShape], eyeColor, pose, skin),
    pose.hasTears && drawTears(),
    pose.hasSweat && drawSweatDrop(),
    overEyes,
    layers?.hat,
  ];
  const blinkPatch = pose.closedEyes
    ? null
    : clipToPath(EYE_BAND, [underEyes, drawClosedEyes('resting', skin), overEyes]);
  return { head, blinkPatch };
}
