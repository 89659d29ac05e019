import { mixColors } from '../../color';
import { clipToPath, fillPath, outlinePath, strokePath, type Drawing } from '../../drawing';
import type { Character, Top } from '../characterTypes';
import { mapPath, taperLines } from '../pathData';
import {
  createPaint,
  drawPiece,
  drawSkinPiece,
  LINE_WIDTH,
  mergePieces,
  type Piece,
} from '../piece';
import { createCelTones, createSkinTones } from '../tones';
import { FAR_ARM, NEAR_ARM, NEAR_ARM_ON_HIP, type Arm } from './arms';
import { BUILDS } from './builds';

const TORSO = {
  shape:
    'M-16 136C-42 154 -80 164 -110 177C-104 206 -108 236 -112 268C-114 306 -98 346 -92 384Q-84 420 -88 446L-92 500L108 500L102 446Q98 420 104 388C110 352 119 326 120 292C120 250 126 206 146 171C112 160 74 148 48 128Z',
  /** The outline without the armholes, where a sleeve of the same cloth has only a seam. */
  edges:
    'M-16 136C-42 154 -80 164 -110 177M-112 268C-114 306 -98 346 -92 384Q-84 420 -88 446L-92 500M108 500L102 446Q98 420 104 388C110 352 119 326 120 292M146 171C112 160 74 148 48 128',
  shadow:
    'M150 168C112 206 104 250 98 284C88 312 60 328 24 336C50 340 70 336 84 330C74 364 50 394 14 420C40 414 60 402 72 392C70 430 56 470 44 500L190 500L190 168ZM-120 296C-96 322 -66 334 -34 334C-54 342 -72 342 -84 340C-76 366 -66 388 -50 408L-72 396L-70 500L-150 500ZM-18 150C-10 196 54 192 82 140L48 120Z',
  lines:
    'M116 296Q100 320 72 332M100 366Q78 400 40 414M-100 322Q-84 336 -60 339M-86 424Q-60 440 -28 442',
};

const NECK_SHADOW = 'M-18 84L55 56C50 84 49 108 50 122C38 138 20 148 6 150C-2 144 -10 136 -16 126Z';
const COLLARBONES = 'M-6 172Q-16 164 -34 165M12 171Q30 160 60 160';

/** Each edge runs from the far side of the neck to the near side. */
const NECKLINES: Record<Top['neckline'], { edge: string; lines: string }> = {
  crew: { edge: 'C-24 160 -8 172 6 172C28 172 50 154 52 132', lines: '' },
  v: {
    edge: 'L-26 144Q-20 190 -2 222Q38 186 60 137L52 132',
    lines: 'M-4 173Q-10 167 -20 166M10 172Q24 163 44 162',
  },
  scoop: {
    edge: 'L-46 153C-50 196 -26 214 0 214C36 214 74 190 82 148Q64 141 52 132',
    lines: COLLARBONES,
  },
};

const ELBOW_Y = 396;

const RIM_LIGHTS = {
  lowered: 'M150 175C176 182 187 206 191 238C193 262 197 284 201 304',
  onHip: 'M150 174C178 176 193 198 200 228C206 250 214 268 220 288',
};

function createNeck(neckline: Top['neckline']): Piece {
  const { edge, lines } = NECKLINES[neckline];
  return {
    shape: `M-19 70C-16 104 -14 124 -19 138${edge}C48 118 50 84 55 50Z`,
    shadow: NECK_SHADOW,
    lines: `M27 138Q22 150 15 160${lines}`,
  };
}

/** Crossed forearms are drawn in front, so the hanging arms end at the elbow. */
function cropAtElbow(arms: Piece): Piece {
  const cropPath = (path = ''): string => mapPath(path, ([x, y]) => [x, Math.min(y, ELBOW_Y)]);
  return { ...arms, shape: cropPath(arms.shape), shadow: cropPath(arms.shadow) };
}

function drawArms({ top, skinColor, gesture, hasHandOnHip, rimColor }: Character): Drawing {
  const { sleeves, color, sleeveColor = color } = top;
  const createArms = (kind: keyof Arm): Piece => {
    const arms = mergePieces(FAR_ARM[kind], (hasHandOnHip ? NEAR_ARM_ON_HIP : NEAR_ARM)[kind]);
    return gesture === 'crossed' ? cropAtElbow(arms) : arms;
  };
  return [
    sleeves !== 'long' && drawSkinPiece(createArms('bare'), createSkinTones(skinColor)),
    sleeves !== 'none' && drawPiece(createArms(sleeves), sleeveColor),
    rimColor !== undefined &&
      fillPath(
        taperLines(hasHandOnHip ? RIM_LIGHTS.onHip : RIM_LIGHTS.lowered, 4.5),
        rimColor,
        0.9,
      ),
  ];
}

/** The arms, the torso and the neck. */
export function drawTorso(character: Character): Drawing {
  const { top, skinColor, build, layers } = character;
  const tones = createCelTones(top.color);
  const { deep, line } = tones;
  const fitWaist = (path: string): string =>
    mapPath(path, ([x, y]) => [
      x + ((x - 8) / 96) * BUILDS[build].waistOffset * Math.max(0, Math.min(1, (y - 250) / 150)),
      y,
    ]);
  const shape = fitWaist(TORSO.shape);
  return [
    drawArms(character),
    outlinePath(shape, createPaint(tones, 'graded'), line, 1),
    clipToPath(shape, [
      layers?.pattern,
      // Darker than any pattern, so that it never lightens one.
      fillPath(fitWaist(TORSO.shadow), mixColors(deep, '#14083C', 0.7), 0.3),
      fillPath(taperLines(fitWaist(TORSO.lines), 3), line),
    ]),
    strokePath(top.sleeves === 'none' ? shape : fitWaist(TORSO.edges), line, LINE_WIDTH),
    drawSkinPiece(createNeck(top.neckline), createSkinTones(skinColor)),
  ];
}
