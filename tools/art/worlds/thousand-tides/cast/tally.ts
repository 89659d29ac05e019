import {
  CHARCOAL,
  createEllipse,
  createRectangle,
  GOLD,
  GRIPPING_HAND,
  OPEN_HAND,
  POINTING_HAND,
  taperLines,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';
import range from 'lodash/range';

import { GOLD_EPAULETTES } from '../../../parts/accessories';
import { RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { RIM_COLOR } from '../parts/castParts';

const WHITE = '#F6F6FC';
const NAVY = '#2E4684';

const RULED_HAIR: HairStyle = {
  label: 'Ruler-straight',
  back: [
    {
      kind: 'inner',
      shape: 'M-100 -40L-104 200L122 200L114 -40Z',
      strands: 'M-84 200L-84 100L-82 0M102 200L100 100L98 0',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape: 'M-76 132L-100 132L-100 -40C-98 -140 110 -140 112 -40L114 132L64 132L62 -30L-76 -30Z',
      strands:
        'M-44 -30L-44 -60L-40 -90M-6 -30L-6 -60L-4 -90M32 -30L32 -60L30 -90M62 -30L62 -60L58 -90M88 132L86 20L80 -80',
      highlights: 'M-89 -20L-89 20L-89 70M74 -10L75 30L75 80M-64 -48L-6 -50L54 -48',
    },
  ],
};

const BICORNE_EDGE = 'M-206 -50C-140 -80 -110 -196 6 -198C120 -196 150 -80 218 -46';
const BICORNE: FigurePart[] = [
  {
    shape: `${BICORNE_EDGE}C130 -40 90 -70 6 -70C-80 -70 -120 -42 -206 -50Z`,
    pattern: [
      { stripe: BICORNE_EDGE, width: 34, color: NAVY },
      { stripe: BICORNE_EDGE, width: 22, color: GOLD },
    ],
    depth: 14,
  },
  { shape: createEllipse(0, -126, 33), depth: 6, color: NAVY },
  {
    stripe: 'M-14 -141v30M-5 -141v30M4 -141v30M13 -141v30M-21 -116L20 -136',
    width: 4,
    color: GOLD,
  },
];

const UNIFORM: FigurePart[] = [
  {
    shape:
      'M-14 150L-94 172C-84 230 -90 270 -82 304L-60 410L-84 580L114 580L90 410L112 300C118 260 114 220 124 168L44 144Z',
    shadow: 'M110 170Q84 290 56 400L80 580L140 580Z',
    pattern: [
      {
        stripe: 'M-40 226L50 224M-36 268L46 266M-32 310L42 308M-28 352L38 350',
        width: 5,
        color: GOLD,
      },
      {
        cord: 'M-40 226h.1M50 224h.1M-36 268h.1M46 266h.1M42 308h.1M38 350h.1',
        width: 11,
        color: GOLD,
      },
      { cord: 'M-80 416Q14 432 110 412', width: 30, color: NAVY },
    ],
    depth: 12,
  },
  {
    shape: 'M-18 128Q10 144 46 120L52 166Q12 192 -24 170Z',
    pattern: [{ stripe: 'M-20 133Q10 149 48 125M6 144V184', width: 6, color: GOLD }],
    depth: 7,
    color: NAVY,
  },
  { transform: 'translate(0 2) scale(0.84 1)', parts: GOLD_EPAULETTES },
];

const LEDGER: FigurePart[] = [
  { cord: 'M-34 -96v-22', width: 13, color: '#E5484D' },
  { cord: 'M4 -96v-28', width: 13, color: '#38C4BC' },
  {
    shape: 'M-68 -86L-48 -108L88 -108L88 72L66 94Z',
    lines: 'M-50 -94L74 -94L74 80M-44 -101L81 -101L81 74',
    color: '#F2E2B8',
  },
  {
    shape: createRectangle(-70, -86, 136, 180, 5),
    pattern: [
      {
        stripe: 'M-48 -72H54V80H-48ZM3 -46V4M-12 -34H18M-20 -12Q3 20 26 -12',
        width: 4.5,
        color: GOLD,
      },
    ],
    depth: 9,
    color: NAVY,
  },
];

const RULER: FigurePart[] = [
  { shape: createRectangle(-15, -260, 30, 320), depth: 5, color: '#EAC078' },
  {
    stripe: range(-244, -40, 18)
      .map((y, index) => `M-14 ${y}h${index % 2 ? 9 : 17}`)
      .join(''),
    width: 2.6,
    color: CHARCOAL,
  },
];

function createMonocle(x: number, y: number): FigurePart[] {
  return [
    { patch: createEllipse(x, y, 29), opacity: 0.14, color: '#C8F4FF' },
    { cord: createEllipse(x, y, 29), width: 3, color: GOLD },
    { stripe: `M${x + 16} ${y + 25}Q${x + 34} 170 40 150`, width: 2.4, color: GOLD },
  ];
}

const TALLY: Figure = {
  head: {
    skinColor: '#EED2B0',
    face: 'sharp',
    nose: 'straight',
    eyeShape: 'upturned',
    eyeColor: '#48649C',
    hair: RULED_HAIR,
    hairColor: '#3C4060',
    browWidth: 4,
    rimColor: RIM_COLOR,
  },
  neckWidth: 50,
  shoulders: { far: [-92, 208], near: [124, 204] },
  arms: { color: WHITE, width: 56, cuffWidth: 56, handScale: 0.8, cuffColor: GOLD },
  layers: {
    torso: UNIFORM,
    skin: [{ patch: taperLines('M-64 42Q-52 47 -40 42M2 62Q10 68 12 80', 2.4), color: '#A08060' }],
    face: createMonocle(31, 21),
    hat: BICORNE,
    front: [placeParts(LEDGER, [-34, 346], -9)],
  },
  transform: 'translate(0 -20) scale(0.95)',
};

const LEDGER_ARM = poseArm([-156, 400], RESTING_HAND, [-24, 406], 72);

const POSES: FigurePoses = {
  calm: {
    face: {
      mouth: 'flat',
      lidDrop: [0.4, 0.4],
      irisScale: 0.8,
      brow: 'M-23 -22C-8 -27 12 -32 30 -30',
      tilt: 0,
    },
    far: LEDGER_ARM,
    near: poseArm([180, 384], POINTING_HAND, [206, 246], 6),
  },
  happy: {
    face: { mouth: 'smile', mouthScale: 1.3, isFlushed: true, tilt: 8 },
    far: LEDGER_ARM,
    near: poseArm([170, 384], RESTING_HAND, [40, 330], -62),
    layers: {
      back: [
        { cord: 'M-196 70V20L-160 10V60M-204 72h.1', width: 5, color: RIM_COLOR },
        {
          shape: createEllipse(-205, 72, 12, 9) + createEllipse(-169, 62, 12, 9),
          color: RIM_COLOR,
        },
      ],
    },
  },
  fierce: {
    face: { mouth: 'shout', lidDrop: [0.46, 0.08], irisScale: 0.6, tilt: -6 },
    lean: -2,
    far: LEDGER_ARM,
    near: poseArm([186, 380], GRIPPING_HAND, [228, 236], 6, RULER),
  },
  sad: {
    face: { lidDrop: [0.3, 0.58], tilt: -11 },
    lean: -1,
    far: poseArm([-146, 380], RESTING_HAND, [-34, 330], 54),
    near: poseArm([172, 378], RESTING_HAND, [56, 324], -54),
    layers: { front: [placeParts(LEDGER, [0, 282], -3)] },
  },
  surprised: {
    face: { irisScale: 0.54, mouthScale: 1.25, hasSweat: true, tilt: 1 },
    lean: 3,
    far: LEDGER_ARM,
    near: poseArm([176, 394], OPEN_HAND, [214, 260], 18),
    layers: { face: createMonocle(156, 50), hat: [placeParts(BICORNE, [4, 0], -11)] },
  },
};

export default function drawTally(expression: Expression): Drawing {
  return drawFigure(TALLY, POSES, expression);
}
