import {
  applyTransform,
  APRON,
  createEllipse,
  createLayers,
  drawParts,
  drawRaisedArm,
  getPolarPoint,
  GOLD,
  OPEN_HAND,
  POINTING_HAND,
  RIBBED_NECK,
  STEEL,
  strokePath,
  TOWEL,
  type Character,
  type Drawing,
  type HairStyle,
  type Hand,
  type Part,
  type RaisedArm,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { drawPosedCharacter, drawThickNeck, type BodyPoses } from '../../../parts/acting';
import { CLASPING_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawAt } from '../../../parts/placement';
import { drawFinEars } from '../parts/finEars';

const SKIN = '#A8C496';
const BLOUSE = '#D8788C';
const APRON_BLUE = '#3E74C4';

const PEGGED_BUN: HairStyle = {
  label: 'Pegged bun',
  back: [
    {
      kind: 'locks',
      shape: 'M-36 -116C-64 -160 -24 -202 24 -200C78 -198 106 -150 74 -106Z',
      strands: 'M-24 -126C-30 -170 30 -196 70 -160M0 -130C4 -164 50 -166 66 -120',
      highlights: 'M-26 -160Q-10 -188 22 -188',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-80 8C-116 0 -120 -40 -104 -62C-100 -110 -50 -138 6 -136C70 -138 112 -104 116 -60C130 -34 118 2 92 8L68 10C72 -6 66 -22 56 -32C26 -34 -2 -52 -16 -78C-26 -54 -46 -38 -70 -32Q-80 -16 -80 8Z',
      strands:
        'M-16 -78Q-12 -108 2 -132M56 -32Q92 -30 116 -60M-70 -32Q-94 -38 -104 -62M-6 -92C20 -62 70 -50 104 -84M-22 -92Q-50 -60 -92 -78M2 -112Q40 -86 84 -108M70 -8Q100 -6 116 -30',
      shadow: 'M56 -32Q92 -30 116 -60L140 20L60 20ZM-70 -32Q-94 -38 -104 -62L-130 20L-76 20Z',
      flyaways: 'M-16 -78C-30 -60 -10 -48 -22 -38M100 -92Q128 -100 134 -80',
    },
  ],
};

const PEG: Part[] = [
  { shape: 'M-9 0L-13 -62L-4 -62L0 -34L4 -62L13 -62L9 0Z', lines: 'M0 -34L0 -16L0 0' },
  { cord: 'M-8 -26h16', width: 3, color: STEEL },
];

const PEGS = [
  { angle: -74, color: '#F0544C' },
  { angle: 58, color: '#FFC23D' },
  { angle: 94, color: '#5AB8FF' },
];

/** `distance` is from the middle of the bun to each peg. */
function drawPegs(distance: number): Drawing {
  return PEGS.map(({ angle, color }) =>
    drawAt(...getPolarPoint([20, -150], distance, angle - 90), angle, 1, drawParts(PEG, color)),
  );
}

const ORANGE = drawParts(
  [
    {
      shape: createEllipse(2, -20, 39),
      shadow: 'M28 -48C54 -20 36 22 -4 19C24 8 36 -18 28 -48Z',
      highlights: 'M-18 -42Q-10 -52 2 -52',
    },
    { stripe: 'M8 -30h.1M16 -18h.1M4 -12h.1', width: 2.6, color: '#C85A14' },
    { shape: 'M-2 -58Q-12 -86 -40 -82Q-30 -56 -2 -58Z', color: '#3C9C58' },
  ],
  '#FF9626',
);

const UPPER_SLEEVES: Part[] = [
  {
    shape: 'M-110 170C-170 146 -226 170 -264 232L-206 286L-130 250Z',
    shadow: 'M-204 260L-140 210L-130 250L-190 274Z',
  },
  {
    shape: 'M130 164C180 140 236 150 262 186Q290 230 298 282L240 304L190 240Z',
    shadow: 'M200 180Q246 220 254 298L240 304L190 240Z',
  },
  { shape: 'M228 238L280 216Q294 250 298 282Q276 304 244 302Z', color: '#F4C4CC' },
  { cord: 'M246 208L270 252Q268 262 258 258L242 210', width: 2.5, color: STEEL },
  { cord: 'M263 253l1 3', width: 11, color: GOLD },
];

const MA_MANGLE: Character = {
  age: 'elder',
  skinColor: SKIN,
  face: 'heavy',
  nose: 'broad',
  eyeShape: 'gentle',
  eyeColor: '#F0A030',
  hair: PEGGED_BUN,
  hairColor: '#F0EEF6',
  browWidth: 7,
  build: 'stout',
  top: { color: BLOUSE, sleeves: 'short', neckline: 'crew' },
  headTilt: 0,
  lean: 0,
  gesture: 'crossed',
  facePoses: {
    calm: { mouth: 'smirk', mouthScale: 1.3, lidDrop: [0.36, 0.3], irisScale: 0.8 },
    happy: { mouthScale: 1.4, isFlushed: true, tilt: 7 },
    fierce: { mouth: 'shout', mouthScale: 1.15, lidDrop: [0.44, 0], irisScale: 0.66 },
    sad: { mouthScale: 1.4, lidDrop: [0.24, 0.5], irisScale: 0.86, tilt: -8 },
    surprised: { mouthScale: 1.4, irisScale: 0.56 },
  },
  layers: {
    ...createLayers([[APRON, APRON_BLUE]]),
    front: strokePath(
      'M-128 214h.1M-140 254h.1M150 204h.1M176 236h.1M146 262h.1M184 286h.1M150 310h.1M122 186h.1',
      '#FFE8EC',
      9,
    ),
    clothes: drawThickNeck(SKIN, [RIBBED_NECK, '#F4C4CC']),
    necklace: applyTransform(
      'translate(-4 -6) scale(1.15 1)',
      createLayers([[TOWEL, '#FAFAFF', APRON_BLUE]]).clothes,
    ),
    face: drawFinEars(SKIN),
    hat: drawPegs(38),
  },
};

const POSES: BodyPoses = { surprised: { layers: { hat: drawPegs(84) } } };

const THIRD_HANDS: Record<Expression, { hand: Hand; angle: number; prop?: Drawing }> = {
  calm: { hand: CLASPING_HAND, angle: 0, prop: ORANGE },
  happy: { hand: OPEN_HAND, angle: 2, prop: drawAt(0, -150, 30, 1, ORANGE) },
  fierce: { hand: POINTING_HAND, angle: 4 },
  sad: { hand: RESTING_HAND, angle: 100 },
  surprised: { hand: OPEN_HAND, angle: -1, prop: drawAt(20, -200, 70, 1, ORANGE) },
};

export default function drawMaMangle(expression: Expression): Drawing {
  const { hand, angle, prop } = THIRD_HANDS[expression];
  // The elbow is at the origin, so that the arm turns about it.
  const thirdArm: RaisedArm = {
    hand,
    position: [2, -166],
    angle: -3,
    forearmTransform: 'translate(0 56) scale(1 0.54)',
  };
  return drawAt(0, 16, 0, 0.94, [
    drawParts(UPPER_SLEEVES, BLOUSE),
    drawPosedCharacter(MA_MANGLE, POSES, expression),
    drawAt(-214, 246, angle, 1, drawRaisedArm(thirdArm, prop, MA_MANGLE)),
  ]);
}
