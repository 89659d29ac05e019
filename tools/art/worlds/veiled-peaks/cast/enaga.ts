import {
  createEllipse,
  createRectangle,
  FIST,
  GOLD,
  IVORY,
  LEATHER,
  type Drawing,
  type HairLayer,
  type Hand,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import { RIM_COLOR, SEALED_LETTER } from '../parts/castParts';

const SNOW = '#FAF6F4';
const ROSE = '#EE8E96';

const FLUFFY_FRINGE: HairLayer = {
  kind: 'locks',
  shape:
    'M-76 62Q-98 62 -108 44L-98 42Q-122 28 -124 2L-112 8Q-124 -20 -114 -48L-126 -50C-100 -110 -56 -136 6 -136C70 -136 112 -106 134 -52L122 -52Q138 -22 132 6L124 -2Q128 30 112 48L122 52Q98 74 68 62C76 30 72 -6 60 -34Q54 -26 42 -24Q42 -38 36 -50Q26 -32 6 -28Q10 -40 6 -54Q-6 -32 -28 -28Q-22 -40 -24 -52Q-38 -32 -58 -28L-56 -44C-78 -20 -84 24 -76 62Z',
  strands:
    'M-56 -44Q-46 -96 -4 -128M-24 -52Q-18 -96 2 -128M6 -54Q12 -90 8 -128M36 -50Q36 -96 14 -128M60 -34Q62 -96 22 -128M-98 42Q-108 -20 -80 -76M112 48Q114 -30 84 -84M88 56Q96 10 84 -30',
  shineOffset: [0, 0],
};

const SPROUT: FigurePart[] = [
  {
    shape:
      'M-10 0C-16 -26 -36 -36 -60 -28C-52 -56 -24 -58 -8 -38C-14 -60 -2 -78 18 -82Q10 -62 14 -42C30 -60 58 -54 66 -30C40 -38 18 -28 12 0Z',
    lines: 'M-8 -38Q-2 -22 -2 -4M14 -42Q6 -24 5 -4',
    highlights: 'M-46 -40Q-30 -48 -18 -34M24 -42Q38 -50 52 -40',
    depth: 6,
    color: '#664840',
  },
  { cord: 'M-12 -2L14 -2', width: 9, color: '#E5484D' },
  { cord: 'M20 0h.1', width: 15, color: GOLD },
];

const PADDED_JACKET: FigurePart[] = [
  { shape: 'M-84 420L116 420L122 540L26 540L16 480L6 540L-90 540Z', depth: 12, color: '#5A4658' },
  {
    shape:
      'M-20 112C-70 116 -104 150 -112 200C-140 280 -150 380 -128 436Q14 476 158 432C180 376 168 280 140 196C132 146 96 112 48 106Z',
    lines: 'M-124 260Q10 300 154 256M-138 340Q10 384 166 336M4 200Q-4 330 2 456',
    pattern: [
      { cord: 'M-136 428Q14 468 166 424', width: 18, color: ROSE },
      {
        shape: 'M96 368L136 360L142 398L102 406Z',
        lines: 'M104 360L106 366L108 374M124 356L126 362L128 370',
        color: '#F4C878',
      },
    ],
    depth: 24,
  },
  { cord: 'M96 136L-56 300', width: 14, color: LEATHER },
  {
    shape: 'M-50 96C-84 110 -76 160 -30 180Q-4 192 6 204Q24 186 56 176C104 156 110 104 74 88Z',
    lines: 'M-40 116Q-24 146 6 156M66 106Q40 150 -14 168',
    depth: 9,
    color: '#6A5068',
  },
  { cord: 'M6 190L-12 222M6 190L26 220', width: 3, color: '#E5484D' },
  { cord: 'M-13 226h.1M27 224h.1', width: 18, color: ROSE },
];

const SATCHEL: FigurePart[] = [
  { shape: createRectangle(-86, -58, 172, 124, 22), depth: 12, color: '#A8683C' },
  {
    shape: 'M-88 -44Q-88 -62 -68 -62L68 -62Q88 -62 88 -44L84 -4Q0 40 -84 -4Z',
    highlights: 'M-72 -48L-30 -52L10 -52',
    depth: 6,
    color: '#C8844A',
  },
  { shape: createEllipse(0, -16, 22), color: '#E5484D' },
  { stripe: 'M-12 -24h24v17h-24Zl12 10l12 -10', width: 3, color: IVORY },
];

/** Only the fingertips reach out of the sleeve. */
const FINGERTIPS: Hand = {
  palm: {
    shape: 'M-36 70L-38 26Q-30 8 -20 22Q-12 0 0 16Q12 0 20 22Q32 10 38 30L36 70Z',
    lines: 'M-20 20L-19 34L-18 48M0 14L0 30L0 48M20 20L19 34L18 48',
  },
  fingers: [],
};

function createToothGap(mouthScale: number, teethY: number): FigurePart {
  return placeParts(
    [{ patch: createRectangle(-2, teethY, 7, 7.5), color: '#5E1730' }],
    [-15, 75.5],
    0,
    mouthScale,
  );
}

const ENAGA: Figure = {
  head: {
    skinColor: '#E2B080',
    face: 'round',
    eyeShape: 'round',
    eyeColor: '#8A5230',
    hair: {
      label: 'Fluffy bob',
      back: [{ kind: 'inner', shape: 'M-90 20L-84 76L90 84L110 20Z', strands: '' }],
      front: [FLUFFY_FRINGE],
    },
    hairColor: '#664840',
    browWidth: 5,
    rimColor: RIM_COLOR,
  },
  neckWidth: 50,
  shoulders: { far: [-84, 186], near: [112, 182] },
  arms: { color: SNOW, width: 78, cuffWidth: 84, handScale: 0.62, cuffColor: ROSE },
  layers: {
    torso: PADDED_JACKET,
    skin: [
      {
        patch: createEllipse(42, 60, 20, 13) + createEllipse(-62, 60, 14, 12),
        opacity: 0.4,
        color: '#F4645C',
      },
    ],
    hat: [placeParts(SPROUT, [6, -132])],
    front: [placeParts(SATCHEL, [10, 318], -5)],
  },
  transform: 'translate(0 44) scale(0.88)',
};

const HUGGING_ARMS = {
  far: poseArm([-146, 310], FINGERTIPS, [-22, 354], 108),
  near: poseArm([172, 304], FINGERTIPS, [44, 346], -108),
};

const POSES: FigurePoses = {
  calm: {
    ...HUGGING_ARMS,
    face: { irisScale: 1.12, tilt: 8 },
  },
  happy: {
    face: { mouthScale: 1.35, tilt: 8 },
    lean: 2,
    far: poseArm([-176, 196], FINGERTIPS, [-226, 66], -20, [
      placeParts(SEALED_LETTER, [0, -46], 8, 1.6),
    ]),
    near: poseArm([200, 200], FINGERTIPS, [256, 76], 24),
    layers: { face: [createToothGap(1.35, -4)], front: [placeParts(SATCHEL, [-50, 356], 14)] },
  },
  fierce: {
    face: {
      mouth: 'shout',
      mouthScale: 0.95,
      lidDrop: [0.36, 0],
      irisScale: 1,
      isFlushed: true,
      tilt: -5,
    },
    lean: -3,
    far: HUGGING_ARMS.far,
    near: poseArm([208, 216], FIST, [226, 78], 6),
    layers: { face: [createToothGap(0.95, -10)] },
  },
  sad: {
    face: { irisScale: 1.14, hasTears: true, tilt: -11 },
    far: poseArm([-146, 286], FINGERTIPS, [-34, 238], 66),
    near: poseArm([164, 286], FINGERTIPS, [40, 234], -66),
    layers: {
      hat: [{ transform: 'translate(6 -130) rotate(-24) scale(1.1 0.6)', parts: SPROUT }],
      front: [placeParts(SATCHEL, [0, 204], -8)],
    },
  },
  surprised: {
    face: { lidDrop: [-0.14, -0.14], irisScale: 0.78, mouthScale: 1.3, tilt: -2 },
    lean: 3,
    far: poseArm([-160, 262], FINGERTIPS, [-276, 226], -70),
    near: poseArm([188, 256], FINGERTIPS, [300, 214], 68),
    layers: {
      hat: [
        { transform: 'translate(6 -132) scale(0.8 1.4)', parts: SPROUT },
        placeParts(SHOCK_LINES, [-120, -104], -46, 1.1),
      ],
      front: [placeParts(SATCHEL, [-40, 362], 18)],
    },
  },
};

export default function drawEnaga(expression: Expression): Drawing {
  return drawFigure(ENAGA, POSES, expression);
}
