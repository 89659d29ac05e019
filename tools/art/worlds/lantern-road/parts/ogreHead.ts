import {
  addMirror,
  clipToPath,
  createCelTones,
  createEllipse,
  createSymmetricPath,
  drawPiece,
  fillPath,
  INK,
  IVORY,
  outlinePath,
  placePath,
  shadePath,
  strokePath,
  taperLines,
  type Drawing,
  type Piece,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { drawAt } from '../../../parts/placement';

export const OGRE_SKIN = '#D4503E';
const MANE = '#A9A8BC';
const DARK_LINE = '#3A1020';

/** Each path is for the right half of the face. `lid` and `brow` have the eye at their origin. */
interface OgreFace {
  brow: string;
  /** The eye is closed without it. */
  lid?: string;
  irisRadius: number;
  mouth: string;
  tuskY: number;
  earAngle: number;
}

const OGRE_FACES: Record<Expression, OgreFace> = {
  calm: {
    brow: 'M-28 -24Q4 -30 46 -10',
    lid: 'M-22 2Q2 -3 27 7',
    irisRadius: 11,
    mouth: 'M0 88Q34 90 56 86Q34 93 0 91',
    tuskY: 92,
    earAngle: 8,
  },
  happy: {
    brow: 'M-26 -30Q8 -46 46 -18',
    irisRadius: 11,
    mouth: 'M0 82Q36 82 64 68Q54 116 0 116',
    tuskY: 102,
    earAngle: -8,
  },
  fierce: {
    brow: 'M-36 -6Q0 -24 46 -40',
    lid: 'M-22 8Q4 -4 27 -9',
    irisRadius: 7,
    mouth: 'M0 74Q36 66 54 78Q66 98 58 116Q30 124 0 122',
    tuskY: 118,
    earAngle: -22,
  },
  sad: {
    brow: 'M-30 -40Q-4 -18 46 -4',
    lid: 'M-22 -2Q0 -4 27 12',
    irisRadius: 13,
    mouth: 'M0 84Q34 84 58 106Q32 89 0 88',
    tuskY: 96,
    earAngle: 30,
  },
  surprised: {
    brow: 'M-26 -40Q8 -58 44 -30',
    lid: 'M-22 4C-20 -26 24 -26 27 6',
    irisRadius: 8,
    mouth: 'M0 78Q24 78 26 100Q24 122 0 122',
    tuskY: 106,
    earAngle: -16,
  },
};

const BACK_MANE: Piece = {
  shape: createSymmetricPath(
    'M0 -138Q30 -156 58 -146L48 -134Q100 -140 134 -108L114 -104Q160 -84 178 -42L154 -52Q186 -6 184 44L166 26Q184 80 168 128L154 104Q154 156 122 196L118 166Q100 206 66 226L68 196Q40 226 0 246',
  ),
  highlights:
    'M-112 -92Q-146 -80 -162 -58M-150 -36Q-170 -10 -174 20M-160 50Q-170 76 -166 104M-136 130Q-136 154 -126 176M-96 176Q-90 194 -78 208M-34 190Q-26 212 -12 228M30 190Q24 210 12 226',
  shadow: createSymmetricPath(
    'M0 -60L110 -60Q150 0 144 70L130 50Q136 110 112 150L104 128Q88 168 56 186L54 164Q30 186 0 196',
  ),
  lines:
    'M154 -52Q140 -72 116 -84M166 26Q160 0 146 -20M118 166Q124 140 120 116M68 196Q76 176 76 150M-154 -52Q-140 -72 -116 -84M-166 26Q-160 0 -146 -20M-118 166Q-124 140 -120 116M-68 196Q-76 176 -76 150M0 226Q6 196 0 166',
};

const FORELOCK: Piece = {
  shape:
    'M-98 10C-116 -60 -80 -124 0 -126C80 -124 116 -60 98 10Q90 -24 74 -46L72 -30Q54 -48 42 -68Q34 -52 18 -44L16 -62Q2 -36 -20 -26Q-16 -48 -24 -66Q-40 -50 -60 -44L-56 -60Q-86 -34 -98 10Z',
  lines:
    'M42 -68Q34 -96 16 -114M16 -62Q14 -90 4 -112M-24 -66Q-22 -92 -10 -114M-56 -60Q-48 -86 -30 -106',
  highlights: 'M-10 -60Q-4 -84 -2 -104M-92 -36Q-90 -60 -78 -80M26 -66Q24 -86 16 -102',
};

const HORN: Piece = {
  shape: 'M38 -92C74 -124 92 -170 72 -232C126 -184 126 -116 82 -70Q52 -68 38 -92Z',
  shadow: 'M72 -232C126 -184 126 -116 82 -70L68 -71C106 -116 108 -176 72 -232Z',
  lines: 'M52 -106Q70 -88 94 -86M66 -126Q84 -110 106 -110M76 -150Q94 -138 113 -140',
};

function drawOgreEye({ lid, brow, irisRadius }: OgreFace): Drawing {
  const opening = `${lid}Q22 20 0 19Q-18 17 -22 6Z`;
  return [
    fillPath('M-28 -6Q0 -26 34 -4Q40 34 4 38Q-24 32 -28 -6Z', '#5A1840', 0.5),
    fillPath(taperLines('M-18 24Q4 36 28 22M-14 35Q6 45 28 33', 2.6), DARK_LINE, 0.8),
    lid !== undefined && [
      outlinePath(opening, '#FFF2D8', DARK_LINE, 1.6),
      clipToPath(opening, [
        outlinePath(createEllipse(0, 5, irisRadius), '#F6B428', DARK_LINE, 1.6),
        fillPath(createEllipse(0, 5, irisRadius * 0.45), INK),
      ]),
    ],
    strokePath(lid ?? 'M-21 12Q2 -10 26 12', INK, 5),
    drawPiece({ shape: taperLines(brow, 24, 0.7) }, '#DAD8E4'),
  ];
}

/** The origin is between the eyes. */
export function drawOgreHead(expression: Expression): Drawing {
  const face = OGRE_FACES[expression];
  const mouth = createSymmetricPath(face.mouth);
  const ear: Piece = {
    shape: 'M0 -22Q36 -34 72 -28C62 6 40 28 6 30Z',
    shadow: 'M12 -10L54 -18Q40 10 14 16Z',
  };
  const tusk: Piece = { shape: 'M-9 0Q-8 -20 5 -34Q12 -16 9 -1Q0 3 -9 0Z' };
  return [
    drawPiece(BACK_MANE, MANE),
    addMirror(drawAt(90, 20, face.earAngle, 1, drawPiece(ear, OGRE_SKIN))),
    shadePath(
      createSymmetricPath('M0 -96C50 -96 86 -72 90 -24C92 0 104 24 104 62C102 112 62 144 0 146'),
      createCelTones(OGRE_SKIN),
      { depth: 14, detail: fillPath(placePath(FORELOCK.shape, [3, 12]), '#5A1840', 0.35) },
    ),
    drawAt(-8, 0, 0, 1, [
      addMirror(drawAt(45, 4, 0, 1, drawOgreEye(face))),
      drawPiece(
        {
          shape:
            'M-12 24Q-16 38 -26 44C-36 56 -24 66 -14 62Q-2 70 10 62C22 66 32 56 22 44Q14 38 11 24',
          shadow: 'M-26 58Q-2 54 24 56Q20 66 10 62Q-2 70 -14 62Z',
          highlights: 'M-6 30Q-8 40 -12 48',
          lines: 'M-36 52Q-62 60 -70 88M32 52Q62 60 70 88M-18 130Q0 135 18 130',
        },
        OGRE_SKIN,
      ),
      outlinePath(mouth, '#4A1028', DARK_LINE),
      clipToPath(mouth, fillPath(createEllipse(0, 122, 30, 20), '#EE8088')),
      addMirror(drawAt(41, face.tuskY, 4, 1, drawPiece(tusk, IVORY))),
      expression === 'sad' &&
        outlinePath('M62 22Q72 44 70 54C66 66 52 60 55 48Z', '#DDF3FF', '#5B93C9', 1.4),
    ]),
    drawPiece(FORELOCK, MANE),
    addMirror(drawPiece(HORN, '#F0E0B8')),
  ];
}
