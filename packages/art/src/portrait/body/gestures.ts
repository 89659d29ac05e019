import { applyTransform, type Drawing } from '../../drawing';
import { formatPoint, getPolarPoint, type Point } from '../../paths';
import type { Character, HandGestureId } from '../characterTypes';
import { drawPiece, drawSkinPiece, type Piece } from '../piece';
import { createSkinTones } from '../tones';
import { BUILDS, getBuildTransform, scaleToBuild, type BuildId } from './builds';
import { BARE_FOREARM, CROSSED_ARMS, CUFF, SLEEVED_FOREARM, WRISTBAND } from './forearms';
import {
  FIST,
  GRIPPING_HAND,
  KNUCKLE_GRIP,
  OPEN_HAND,
  POINTING_HAND,
  type RaisedArm,
} from './hands';

export const RAISED_ARMS: Record<HandGestureId, RaisedArm> = {
  fist: {
    hand: FIST,
    position: [-104, 262],
    angle: 16,
    forearmTransform: 'translate(0 56) rotate(-2)',
    isPropBehind: true,
  },
  grip: {
    hand: GRIPPING_HAND,
    position: [-176, 290],
    angle: -3,
    forearmTransform: 'translate(33 48) rotate(-8)',
  },
  shoulder: {
    hand: KNUCKLE_GRIP,
    position: [-92, 284],
    angle: -17,
    forearmTransform: 'translate(-55 45) rotate(32)',
  },
  point: {
    hand: POINTING_HAND,
    position: [-166, 250],
    angle: -10,
    forearmTransform: 'translate(0 56) rotate(3)',
  },
  palm: {
    hand: OPEN_HAND,
    position: [-172, 256],
    angle: -16,
    forearmTransform: 'translate(0 56) rotate(8)',
  },
};

/** Reflects the far arm on to the near one. */
const NEAR_ARM_TRANSFORM = 'translate(42 0) scale(-1 1)';
/** Degrees for each unit of the build's width: a narrow build tilts its prop away from the face. */
const TILT_PER_WIDTH = 20;
const FAR_ELBOW: Point = [-142, 460];
const WRIST_Y = 56;

/** Draws `piece` as cloth of `color`, or as bare skin if there is none. */
function drawLimb(piece: Piece, color: string | undefined, { skinColor }: Character): Drawing {
  return color ? drawPiece(piece, color) : drawSkinPiece(piece, createSkinTones(skinColor));
}

function getForearmColor({ top }: Character): string | undefined {
  return top.sleeves === 'long' ? (top.sleeveColor ?? top.color) : undefined;
}

function getCuffColor(character: Character): string | undefined {
  return character.top.cuffColor ?? character.top.gloveColor ?? getForearmColor(character);
}

function drawCrossedArms(character: Character): Drawing {
  const { top, build } = character;
  const forearmColor = getForearmColor(character);
  const cuffColor = getCuffColor(character);
  return applyTransform(getBuildTransform(build), [
    drawLimb(CROSSED_ARMS.lower, forearmColor, character),
    drawLimb(CROSSED_ARMS.upper, forearmColor, character),
    drawLimb(CROSSED_ARMS.hand, top.gloveColor, character),
    cuffColor !== undefined && drawLimb(CROSSED_ARMS.cuff, cuffColor, character),
  ]);
}

function aimForearm(handPosition: Point, handAngle: number, build: BuildId): string {
  const [wristX, wristY] = getPolarPoint(
    handPosition,
    WRIST_Y * BUILDS[build].handScale,
    handAngle + 90,
  );
  const [elbowX, elbowY] = scaleToBuild(FAR_ELBOW, build);
  const angle = (Math.atan2(wristX - elbowX, elbowY - wristY) * 180) / Math.PI;
  return `translate(0 ${WRIST_Y}) rotate(${Math.round(angle - handAngle)})`;
}

export function drawRaisedArm(
  arm: HandGestureId | RaisedArm,
  prop: Drawing,
  character: Character,
): Drawing {
  const { hand, position, angle, forearmTransform, isPropBehind } =
    typeof arm === 'string' ? RAISED_ARMS[arm] : arm;
  const { top, build } = character;
  const { scale, handScale } = BUILDS[build];
  const forearmColor = getForearmColor(character);
  const cuffColor = getCuffColor(character);
  const handPosition = scaleToBuild(position, build);
  const handAngle = Math.round(angle + (scale[0] - 1) * TILT_PER_WIDTH);
  const wristTransform = forearmTransform ?? aimForearm(handPosition, handAngle, build);
  return applyTransform(
    `translate(${formatPoint(handPosition)}) rotate(${handAngle}) scale(${handScale})`,
    [
      isPropBehind && prop,
      applyTransform(
        wristTransform,
        drawLimb(forearmColor ? SLEEVED_FOREARM : BARE_FOREARM, forearmColor, character),
      ),
      drawLimb(hand.palm, top.gloveColor, character),
      cuffColor !== undefined &&
        applyTransform(wristTransform, drawPiece(forearmColor ? CUFF : WRISTBAND, cuffColor)),
      !isPropBehind && prop,
      hand.fingers.map((piece) => drawLimb(piece, top.gloveColor, character)),
    ],
  );
}

export function drawGesture(character: Character): Drawing {
  const { gesture, nearGesture, layers } = character;
  if (gesture === 'crossed') return drawCrossedArms(character);
  return [
    gesture && drawRaisedArm(gesture, layers?.prop, character),
    nearGesture &&
      applyTransform(NEAR_ARM_TRANSFORM, drawRaisedArm(nearGesture, layers?.nearProp, character)),
  ];
}
