import {
  createRectangle,
  FACE_POSES,
  FIST,
  IVORY,
  KNUCKLE_GRIP,
  placeOnEyes,
  type Drawing,
  type HairStyle,
  type Point,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND } from '../../../parts/castHands';
import {
  drawFigure,
  poseArm,
  type Figure,
  type FigurePose,
  type FigurePoses,
} from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import { RIM_COLOR } from '../parts/castParts';

const BROWN = '#86603E';
const SOOT = '#34282C';

const LANK_HAIR: HairStyle = {
  label: 'Lank',
  back: [
    {
      kind: 'inner',
      shape: 'M-90 -20L-100 110L-84 94L-76 124L90 116L102 96L118 112L106 -20Z',
      strands: 'M102 96L100 50L98 10',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-78 120L-90 70L-102 96C-100 40 -108 -10 -98 -52C-86 -108 -44 -130 8 -124C66 -130 106 -90 108 -36L114 40L98 4Q86 -4 76 10L68 96C60 40 62 -20 44 -58L40 -34Q30 -62 14 -82C-4 -56 -6 -10 -18 26Q-22 -20 -18 -62Q-38 -44 -46 -16L-50 -50C-76 -10 -74 60 -78 120Z',
      strands:
        'M14 -82Q14 -104 8 -124M-18 -62Q-12 -92 2 -110M-50 -50Q-38 -92 -8 -116M-90 70C-92 -10 -86 -80 -30 -114M44 -58Q38 -92 20 -112M76 10C80 -40 68 -92 30 -116M98 4Q100 -60 70 -100',
      flyaways: 'M8 -124Q-10 -152 -40 -146M10 -124Q34 -146 56 -138M-98 -40Q-120 10 -114 56',
    },
  ],
};

const WAX_AND_TAPE: FigurePart[] = [
  {
    shape: 'M76 20C82 10 98 14 96 28Q94 36 92 40L92 62Q86 72 82 62L82 44Q72 40 76 20Z',
    depth: 3,
    color: '#FFF2C0',
  },
  { shape: 'M22 56L31 48L58 76Q68 92 64 118L58 113L52 119Q54 94 47 83Z', color: '#3C3652' },
  { shape: 'M52 47L61 56L33 82Q27 94 30 112L24 107L18 113Q14 88 23 74Z', color: '#4C4666' },
];

const GREATCOAT: FigurePart[] = [
  {
    shape:
      'M-16 130C-56 126 -90 140 -104 170L-92 400L-112 600L152 600L132 400L150 156C130 120 90 108 46 112L10 190Z',
    shadow: 'M120 130Q120 300 90 400L110 600L170 600L170 130Z',
    lines: 'M-20 250Q-30 400 -26 590M60 450L90 448L120 440',
    pattern: [{ cord: 'M-4 430h.1M-4 480h.1M-56 430h.1M-56 480h.1', width: 13, color: SOOT }],
    depth: 13,
  },
  {
    shape:
      'M-40 124C-110 126 -142 170 -156 258L-128 250L-116 268L-60 254L0 200L70 252L130 262L144 244L164 256L200 240C186 150 150 104 70 104Z',
    lines: 'M-96 176Q-112 210 -116 262M132 160Q146 200 144 244',
    depth: 16,
  },
  {
    shape: 'M-24 128Q14 150 54 116L58 170L8 240L-28 180Z',
    lines: 'M-22 156Q14 176 54 146M-14 186Q10 196 40 180',
    depth: 8,
    color: '#68786C',
  },
  {
    shape:
      'M-84 104L-36 130Q-26 190 4 236L-62 200L-48 180L-76 170ZM124 76L62 120Q50 190 4 236L92 194L78 174L112 160Z',
    depth: 7,
    color: '#A07850',
  },
];

/** `chalkLines` are centred on the origin. */
function createSlate(chalkLines: string, position: Point, angle: number): FigurePart[] {
  const slate: FigurePart[] = [
    { shape: createRectangle(-96, -70, 192, 140, 8), depth: 6, color: '#D0A468' },
    { shape: createRectangle(-82, -56, 164, 112, 3), color: '#36444E' },
    { stripe: 'M-60 30Q-10 0 56 -34', width: 34, opacity: 0.08, color: IVORY },
    { stripe: chalkLines, width: 7, color: IVORY },
  ];
  return [placeParts(slate, position, angle)];
}

const SCORCH: FigurePart[] = [
  {
    patch: 'M-33 96L-32 50L-20 66L-10 38L2 62L16 44L22 64L33 52L33 96Z',
    opacity: 0.8,
    color: SOOT,
  },
];

function poseSlateArms(y: number): Pick<FigurePose, 'far' | 'near'> {
  return {
    far: poseArm([-164, y + 96], KNUCKLE_GRIP, [-98, y], -4),
    near: poseArm([196, y + 90], KNUCKLE_GRIP, [118, y], 4),
  };
}

const OBELUS: Figure = {
  head: {
    age: 'elder',
    skinColor: '#E8D2AE',
    face: 'gaunt',
    nose: 'hooked',
    eyeShape: 'narrow',
    eyeColor: '#4C8060',
    hair: LANK_HAIR,
    hairColor: '#8C909C',
    browWidth: 6.5,
    facialHair: { label: 'Unshaven', stubble: 'M-90 56Q-20 66 70 50L90 150L-90 150Z' },
    rimColor: RIM_COLOR,
  },
  neckWidth: 52,
  shoulders: { far: [-104, 210], near: [146, 200] },
  arms: { color: BROWN, width: 68, cuffWidth: 70, handScale: 0.88, cuffColor: SOOT },
  layers: {
    nape: [{ shape: 'M-84 104Q10 50 124 76L100 160L-60 160Z', color: '#543A2C' }],
    torso: GREATCOAT,
    skin: [
      {
        patch: placeOnEyes('M-26 0C-20 -26 30 -24 32 0C32 36 -16 38 -26 0Z'),
        opacity: 0.34,
        color: '#5A4070',
      },
    ],
    face: WAX_AND_TAPE,
  },
  transform: 'translate(10 -26) scale(0.97)',
};

const SLATE_ARM = { ...poseArm([206, 400], RESTING_HAND, [60, 424], -76), forearmParts: SCORCH };

const POSES: FigurePoses = {
  calm: {
    ...poseSlateArms(336),
    face: {
      mouth: 'flat',
      lidDrop: [0.26, 0.34],
      irisScale: 0.76,
      brow: 'M-23 -22C-8 -24 12 -27 30 -22',
      tilt: 3,
    },
    lean: -4,
    layers: { front: createSlate('M-32 10h2M-1 10h2M30 10h2', [10, 330], 0) },
  },
  happy: {
    ...poseSlateArms(316),
    face: { mouth: 'grin', mouthScale: 1.1, brow: FACE_POSES.sad.brow, isFlushed: true, tilt: 11 },
    lean: -1,
    layers: {
      front: createSlate(
        'M-46 0L46 -6V32L-46 36ZM-46 0L14 -36Q38 -28 46 -6M-20 18h2M14 12h2M28 22h1',
        [10, 310],
        2,
      ),
    },
  },
  fierce: {
    face: { mouth: 'snarl', mouthScale: 1.2, lidDrop: [0.1, -0.4], irisScale: 0.54, tilt: -4 },
    lean: -6,
    far: { ...poseArm([-160, 392], FIST, [-176, 232], -4), forearmParts: SCORCH },
    near: SLATE_ARM,
    layers: { front: createSlate('M-44 -36L40 30M42 -38L-42 32', [56, 346], 8) },
  },
  sad: {
    face: { lidDrop: [0.2, 0.5], hasTears: true, tilt: -11 },
    lean: -6,
    near: SLATE_ARM,
    layers: { front: createSlate('M-56 -20q10 -20 16 0t16 0t16 2Q10 -10 20 30', [20, 366], -8) },
  },
  surprised: {
    ...poseSlateArms(296),
    face: { lidDrop: [-0.8, -0.7], irisScale: 0.54, mouthScale: 1.3, tilt: 3 },
    lean: 1,
    layers: {
      front: createSlate('M-20 -20C-20 -48 26 -46 22 -18C20 -4 0 -4 0 14M0 34h.1', [10, 290], -3),
      hat: [placeParts(SHOCK_LINES, [-110, -96], -48)],
    },
  },
};

export default function drawObelus(expression: Expression): Drawing {
  return drawFigure(OBELUS, POSES, expression);
}
