import {
  applyTransform,
  createSkinTones,
  drawCharacter,
  drawSkinPiece,
  FIST,
  type Character,
  type Drawing,
  type FacePose,
  type Hand,
  type Point,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { drawFigureParts, type FigurePart } from './figureParts';
import { drawJointedArm, type ArmPose, type ArmStyle } from './jointedArm';

type PoseKey = 'facePoses' | 'headTilt' | 'lean' | 'gesture' | 'nearGesture' | 'hasHandOnHip';
type Head = Omit<Character, 'build' | 'top' | 'layers' | PoseKey>;

/** As in `CharacterLayers`, except that the forearms are drawn over `front`. */
type LayerName = 'back' | 'behindHead' | 'nape' | 'torso' | 'skin' | 'face' | 'hat' | 'front';
type FigureLayers = Partial<Record<LayerName, FigurePart[]>>;

/** A character with the portrait kit's head, a torso of its own and arms that bend anywhere. */
export interface Figure {
  head: Head;
  neckWidth: number;
  /** The centres of the joints. The far one is on the left of the picture. */
  shoulders: { far: Point; near: Point };
  /** Its `color` is also the default of every part. */
  arms: ArmStyle;
  layers: FigureLayers;
  /** Fits the figure to the canvas. The face must stay near the origin, where the app crops it. */
  transform?: string;
}

export interface FigurePose {
  face?: Partial<FacePose>;
  head?: Partial<Head>;
  /** Degrees, clockwise, about the waist. */
  lean?: number;
  /** An arm with no pose hangs down, behind the torso. */
  far?: ArmPose;
  near?: ArmPose;
  /** These replace the figure's layers, one by one. */
  layers?: FigureLayers;
}

export type FigurePoses = Record<Expression, FigurePose>;

const NECK = {
  shape: 'M-35 50C-32 100 -30 124 -38 142L-70 170L0 260L70 164L40 136C32 120 34 90 38 50Z',
  shadow: 'M-35 50L38 50Q34 90 35 118Q16 146 -10 150Q-24 142 -33 128Z',
  lines: 'M-22 176Q-30 168 -44 168M-4 175Q14 164 38 164',
};
const NECK_WIDTH = 70;

export function poseArm(
  elbow: Point,
  hand: Hand,
  position: Point,
  angle: number,
  prop?: FigurePart[],
): ArmPose {
  return { elbow, hand, position, angle, prop };
}

function createHangingArm([x, y]: Point): ArmPose {
  const elbowX = x + Math.sign(x) * 24;
  return poseArm([elbowX, y + 190], FIST, [elbowX, y + 440], 180);
}

/** `faceOverlay` is drawn over the `face` layer. */
export function drawFigure(
  figure: Figure,
  poses: FigurePoses,
  expression: Expression,
  faceOverlay?: Drawing,
): Drawing {
  const pose = poses[expression];
  const head = { ...figure.head, ...pose.head };
  const { skinColor, rimColor } = head;
  const { color } = figure.arms;
  const layers = { ...figure.layers, ...pose.layers };
  const drawLayer = (name: LayerName): Drawing =>
    drawFigureParts(layers[name] ?? [], color, rimColor);
  const arms = (['far', 'near'] as const).map((side) => {
    const shoulder = figure.shoulders[side];
    const armPose = pose[side] ?? createHangingArm(shoulder);
    const isNear = side === 'near';
    const arm = drawJointedArm({
      ...figure.arms,
      ...armPose,
      shoulder,
      isNear,
      skinColor,
      rimColor,
    });
    return pose[side] ? arm : { ...arm, front: null };
  });
  const neck = applyTransform(
    `translate(14 0) scale(${figure.neckWidth / NECK_WIDTH} 1)`,
    drawSkinPiece(NECK, createSkinTones(skinColor)),
  );
  const drawing = drawCharacter(
    {
      ...head,
      build: 'athletic',
      top: { color, sleeves: 'long', neckline: 'crew' },
      lean: pose.lean ?? 0,
      headTilt: 0,
      facePoses: { [expression]: pose.face },
      layers: {
        back: drawLayer('back'),
        behindHead: drawLayer('behindHead'),
        nape: drawLayer('nape'),
        // The torso has no rim light, because its right edge is the seam of the near sleeve.
        torso: [arms.map((arm) => arm.back), neck, drawFigureParts(layers.torso ?? [], color)],
        skin: drawLayer('skin'),
        face: [drawLayer('face'), faceOverlay],
        hat: drawLayer('hat'),
        front: [drawLayer('front'), arms.map((arm) => arm.front)],
      },
    },
    expression,
  );
  return figure.transform ? applyTransform(figure.transform, drawing) : drawing;
}
