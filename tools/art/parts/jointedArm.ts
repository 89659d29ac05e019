import {
  applyTransform,
  clipToPath,
  createSkinTones,
  drawPiece,
  drawSkinPiece,
  fillPath,
  formatPoint,
  getPolarPoint,
  mapPath,
  shadePath,
  strokePath,
  taperLines,
  type Drawing,
  type Hand,
  type Piece,
  type Point,
} from '@tokkun/art';

import { getWristPosition } from './castHands';
import { createClothTones, drawFigureParts, type FigurePart } from './figureParts';
import { getDirection, getDistance } from './geometry';

export interface ArmStyle {
  color: string;
  width: number;
  cuffWidth: number;
  handScale: number;
  cuffColor?: string;
  gloveColor?: string;
  /** The ratio of the forearm that the sleeve covers. The default is 1. */
  sleeveRatio?: number;
  /** On the upper arm: the origin is the shoulder, and y runs to the elbow. */
  badge?: FigurePart[];
}

export interface ArmPose {
  elbow: Point;
  hand: Hand;
  /** The middle of the hand. */
  position: Point;
  /** Degrees, clockwise. */
  angle: number;
  /** In the hand's coordinates, and reflected with the near hand. */
  prop?: FigurePart[];
  /** Over the sleeve: the origin is the elbow, and y runs to the wrist. */
  forearmParts?: FigurePart[];
}

interface Arm extends ArmStyle, ArmPose {
  shoulder: Point;
  isNear: boolean;
  skinColor: string;
  rimColor?: string;
}

// A template is 100 wide and 100 long, from one joint to the next. Positive x is inside the bend.
const UPPER_SLEEVE = {
  shape:
    'M-48 0C-48 -64 48 -64 48 0C52 30 52 60 46 100C46 160 -46 160 -46 100Q-54 90 -49 80C-50 50 -54 24 -48 0Z',
  shadow: 'M60 0Q30 26 -14 38L24 36Q22 56 -10 72L26 66L20 100L60 100Z',
  lines: 'M44 20Q20 32 -14 38M46 56Q20 68 -12 72',
};
const LOWER_SLEEVE_EDGE =
  'Q52 28 48 36C50 56 52 80 44 100L-44 100Q-54 84 -49 66C-48 44 -52 20 -46 0';
const LOWER_SLEEVE = {
  shape: `M-46 0C-46 -60 46 -60 46 0L48 18${LOWER_SLEEVE_EDGE}Z`,
  edge: `M48 18${LOWER_SLEEVE_EDGE}`,
  shadow: 'M50 6Q30 22 -4 26L28 32Q32 52 2 70L26 68L20 100L60 100Z',
  lines: 'M48 19Q30 8 8 6M48 36Q24 26 -6 26M-30 76Q-22 86 -24 98',
};
const CUFF = {
  shape: 'M-52 0Q0 -14 52 0Q58 50 50 100Q0 80 -50 100Q-58 50 -52 0Z',
  shadow: 'M22 -5L52 0Q58 50 50 100L22 92Z',
};
const CUFF_LENGTH = 24;
const WRIST_WIDTH = 44;

/** 1 if `target` is clockwise from `direction`, and otherwise -1. Both are in degrees. */
function getTurnSign(direction: number, target: number): number {
  return Math.sin(((target - direction) * Math.PI) / 180) < 0 ? -1 : 1;
}

/** Fits templates between two joints. Their ends, outside y = 0…100, keep their proportions. */
function createTemplateFitter(
  start: Point,
  end: Point,
  startWidth: number,
  endWidth: number,
): (template: string, side: number) => string {
  const direction = getDirection(start, end);
  return (template: string, side: number): string =>
    mapPath(template, ([x, y]) => {
      const ratio = Math.max(0, Math.min(1, y / 100));
      const width = startWidth + (endWidth - startWidth) * ratio;
      const distance = ratio * getDistance(start, end) + (y / 100 - ratio) * width;
      const centre = getPolarPoint(start, distance, direction);
      return getPolarPoint(centre, (x * width) / 100, direction + 90 * side);
    });
}

function getWrist({ hand, position, angle, handScale, isNear }: Arm): Point {
  const [x, y] = getWristPosition(hand);
  const besideHand = getPolarPoint(position, (isNear ? -x : x) * handScale, angle);
  return getPolarPoint(besideHand, y * handScale, angle + 90);
}

/** The direction in which shadows fall, in degrees. */
const SHADOW_DIRECTION = 35;

function drawBareForearm({ elbow, width, handScale, skinColor }: Arm, wrist: Point): Drawing {
  const fitTemplate = createTemplateFitter(elbow, wrist, width * 0.86, WRIST_WIDTH * handScale);
  const side = getTurnSign(getDirection(elbow, wrist), SHADOW_DIRECTION);
  return drawSkinPiece(
    {
      shape: fitTemplate(
        'M-48 10C-62 40 -50 72 -50 100C-50 150 50 150 50 100C50 72 62 40 48 10Z',
        side,
      ),
      shadow: fitTemplate('M-50 10L-54 40Q0 36 22 52L16 108L50 108C50 72 62 40 48 10Z', side),
    },
    createSkinTones(skinColor),
  );
}

/** `back` is the whole sleeve, for behind the torso. `front` is the forearm and the hand. */
export function drawJointedArm(arm: Arm): { back: Drawing; front: Drawing } {
  const { shoulder, elbow, hand, color, width, cuffWidth, handScale, sleeveRatio = 1 } = arm;
  const wrist = getWrist(arm);
  const upperDirection = getDirection(shoulder, elbow);
  const lowerDirection = getDirection(elbow, wrist);
  const bendSide = getTurnSign(upperDirection, lowerDirection);
  const upperShadowSide = getTurnSign(upperDirection, SHADOW_DIRECTION);
  const lowerShadowSide = getTurnSign(lowerDirection, SHADOW_DIRECTION);

  const cuffEnd = getPolarPoint(elbow, getDistance(elbow, wrist) * sleeveRatio, lowerDirection);
  const cuffStart = getPolarPoint(cuffEnd, -CUFF_LENGTH, lowerDirection);
  const sleeveEnd = getPolarPoint(cuffEnd, -CUFF_LENGTH / 2, lowerDirection);
  const fitUpper = createTemplateFitter(shoulder, elbow, width, width);
  const fitLower = createTemplateFitter(elbow, sleeveEnd, width, cuffWidth);
  const fitCuff = createTemplateFitter(cuffStart, cuffEnd, cuffWidth, cuffWidth);

  const tones = createClothTones(color);
  const placeOnJoint = (joint: Point, direction: number, parts: FigurePart[] = []): Drawing =>
    applyTransform(
      `translate(${formatPoint(joint)}) rotate(${Math.round(direction - 90)})`,
      drawFigureParts(parts, color),
    );
  const lowerShape = fitLower(LOWER_SLEEVE.shape, bendSide);
  const sleeveShape = fitUpper(UPPER_SLEEVE.shape, bendSide) + lowerShape;
  const shadeSleeve = (shadow: string, lines: string, badge?: Drawing): Drawing =>
    shadePath(sleeveShape, tones, {
      depth: width / 5,
      rim: arm.isNear ? arm.rimColor : undefined,
      detail: [fillPath(shadow, tones.shadow), fillPath(taperLines(lines, 3), tones.line), badge],
      lineWidth: 0,
    });

  const placeOnHand = (drawing: Drawing): Drawing =>
    applyTransform(
      `translate(${formatPoint(arm.position)}) rotate(${arm.angle}) scale(${arm.isNear ? -handScale : handScale} ${handScale})`,
      drawing,
    );
  const drawHandPiece = (piece: Piece): Drawing =>
    arm.gloveColor
      ? drawPiece(piece, arm.gloveColor)
      : drawSkinPiece(piece, createSkinTones(arm.skinColor));

  return {
    back: [
      strokePath(sleeveShape, tones.line, 4.4),
      shadeSleeve(
        fitUpper(UPPER_SLEEVE.shadow, upperShadowSide),
        fitUpper(UPPER_SLEEVE.lines, upperShadowSide),
        placeOnJoint(shoulder, upperDirection, arm.badge),
      ),
    ],
    front: [
      sleeveRatio < 1 && drawBareForearm(arm, wrist),
      placeOnHand(drawHandPiece(hand.palm)),
      strokePath(fitLower(LOWER_SLEEVE.edge, bendSide), tones.line, 4.4),
      clipToPath(
        lowerShape,
        shadeSleeve(
          fitLower(LOWER_SLEEVE.shadow, lowerShadowSide),
          fitLower(LOWER_SLEEVE.lines, bendSide),
        ),
      ),
      drawPiece(
        {
          shape: fitCuff(CUFF.shape, lowerShadowSide),
          shadow: fitCuff(CUFF.shadow, lowerShadowSide),
        },
        arm.cuffColor ?? color,
      ),
      placeOnJoint(elbow, lowerDirection, arm.forearmParts),
      placeOnHand([drawFigureParts(arm.prop ?? [], color), hand.fingers.map(drawHandPiece)]),
    ],
  };
}
