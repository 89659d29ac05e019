import {
  CHARCOAL,
  createEllipse,
  createRectangle,
  FIST,
  GOLD,
  GRIPPING_HAND,
  IVORY,
  KNUCKLE_GRIP,
  OPEN_HAND,
  STEEL,
  taperLines,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { CUPPED_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import { createWrapCollars, RIM_COLOR } from '../parts/castParts';

const PLUM = '#8E3466';
const IRON = '#7E88A8';
const VERMILION = '#E04A38';

const WINGED_BUN: HairStyle = {
  label: 'Winged bun',
  back: [
    {
      kind: 'locks',
      shape: 'M-36 -120C-76 -160 -40 -212 24 -212C92 -212 122 -156 80 -112Z',
      strands:
        'M-14 -130C-40 -164 -20 -198 10 -208M22 -134Q12 -176 28 -210M56 -126C76 -160 68 -192 46 -208',
      shadow: 'M-60 -150Q20 -184 110 -146L100 -100L-50 -100Z',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-78 22C-108 28 -134 0 -126 -38C-120 -74 -96 -98 -66 -108C-50 -140 50 -146 76 -110C114 -98 144 -70 146 -32C146 2 124 22 98 14Q88 -4 74 12C70 -16 62 -42 44 -58L-60 -56C-76 -36 -80 -6 -78 22Z',
      strands:
        'M-80 6C-120 -6 -112 -66 -70 -100M-74 -28Q-96 -62 -60 -98M76 -2C136 0 132 -66 78 -102M66 -26C108 -34 104 -72 70 -98M52 -50Q78 -68 62 -104',
      shadow: 'M-136 -24Q-110 14 -76 -6L-76 40L-136 40ZM70 -12Q124 6 152 -40L152 40L70 40Z',
      flyaways: 'M-96 16Q-104 44 -90 66M116 14Q124 40 112 60',
    },
    {
      kind: 'piece',
      color: VERMILION,
      shape: 'M-54 -126C-44 -174 58 -180 74 -122L40 -106L-30 -108Z',
      highlights: 'M-36 -142Q-14 -162 20 -158',
    },
    {
      kind: 'locks',
      shape:
        'M-14 -52C-28 -60 -46 -62 -60 -54C-82 -90 -64 -140 -6 -142C54 -144 72 -92 46 -56C24 -64 0 -62 -14 -52Z',
      strands:
        'M-14 -52Q-24 -100 -8 -138M-40 -60Q-56 -100 -30 -132M14 -60Q22 -100 10 -136M36 -60Q50 -96 30 -130',
    },
  ],
};

const THROWING_SPIKE: FigurePart[] = [
  {
    shape: 'M-136 0L-96 -9L110 -5L110 5L-96 9Z',
    shadow: 'M-136 0L110 0L110 5L-96 9Z',
    color: STEEL,
  },
  { cord: 'M84 0L112 0', width: 11, color: VERMILION },
];

const BLOSSOM: FigurePart[] = [
  { stripe: 'M0 -11h.1M10.5 -3h.1M6.5 9h.1M-6.5 9h.1M-10.5 -3h.1', width: 13, color: '#F7BCD0' },
  { stripe: 'M0 0h.1', width: 8, color: GOLD },
];

const KIMONO: FigurePart[] = [
  {
    shape:
      'M-26 134C-60 148 -100 152 -130 166C-124 220 -140 270 -136 316L-142 560L172 560L164 316C168 270 152 220 162 162C130 150 90 144 58 128L6 214Z',
    shadow: 'M170 160Q116 230 128 300Q100 350 10 356L-140 340L-140 380L124 390L120 560L180 560Z',
    lines: 'M130 310Q100 340 60 346M-120 320Q-100 338 -76 342',
    pattern: [
      placeParts(BLOSSOM, [78, 262], 10, 1.2),
      placeParts(BLOSSOM, [44, 316], 40, 0.8),
      placeParts(BLOSSOM, [-74, 256], 20),
      { shape: 'M-150 366Q10 392 180 362L180 462Q10 490 -150 466Z', depth: 12, color: '#D9A544' },
      { cord: 'M-140 416Q10 442 170 412', width: 8, color: '#2F5C58' },
    ],
    depth: 13,
  },
  { transform: 'translate(-4 8) scale(1.3 0.95)', parts: createWrapCollars([IVORY, '#3C2444']) },
  {
    cord: 'M-92 156C-96 210 -108 256 -134 288M118 150C122 210 136 254 162 284',
    width: 9,
    color: IVORY,
  },
  {
    cord: 'M120 166C88 130 74 176 120 168C164 134 170 184 120 168L104 214M120 168L146 212',
    width: 7,
    color: IVORY,
  },
  ...[440, 458, 476].map((y) =>
    placeParts(
      [
        { shape: createEllipse(0, 0, 15), finish: 'metal', color: '#D08048' },
        { patch: createRectangle(-4, -4, 8, 8), color: CHARCOAL },
      ],
      [-60, y],
    ),
  ),
];

const IRON_LADLE: FigurePart[] = [
  { cord: 'M0 50L0 -330', width: 12, color: IRON },
  { cord: 'M0 58L0 -76', width: 19, color: VERMILION },
  { stripe: 'M-8 -72L8 -62L-8 -52L8 -42M-8 38L8 48L-8 58', width: 3, color: IVORY },
  {
    shape: 'M-8 -318C84 -306 84 -442 -8 -430Z',
    highlights: 'M24 -414Q48 -400 48 -372',
    depth: 12,
    color: IRON,
  },
  { shape: createEllipse(-6, -374, 23, 57), color: '#A6B0CC' },
  { patch: createEllipse(-6, -374, 16, 49), color: '#383C5C' },
];
const RAISED_LADLE = [placeParts(IRON_LADLE, [0, 0], 0, 0.86)];

const TEACUP: FigurePart[] = [
  {
    stripe: 'M-28 -86q-14 -16 0 -32t0 -32M2 -90q-14 -16 0 -32t0 -38',
    width: 7,
    opacity: 0.55,
    color: '#FFFFFF',
  },
  {
    shape: 'M-54 -70L28 -70C30 -24 20 4 -13 4C-46 4 -56 -24 -54 -70Z',
    pattern: [
      { patch: 'M-60 -72H34V-48Q20 -30 10 -46Q-4 -20 -16 -44Q-36 -30 -60 -48Z', color: IVORY },
    ],
    depth: 10,
    color: '#4E8C7C',
  },
  { shape: createEllipse(-13, -70, 41, 9), color: '#B4CC62' },
];

const UME: Figure = {
  head: {
    age: 'elder',
    skinColor: '#BE8558',
    face: 'round',
    nose: 'straight',
    eyeShape: 'sharp',
    eyeColor: '#8E4E24',
    hair: WINGED_BUN,
    hairColor: '#F1EDEA',
    browWidth: 6,
    browColor: '#6E6474',
    rimColor: RIM_COLOR,
  },
  neckWidth: 80,
  shoulders: { far: [-126, 208], near: [158, 204] },
  arms: {
    color: PLUM,
    width: 92,
    cuffWidth: 94,
    handScale: 0.98,
    sleeveRatio: 0.24,
    cuffColor: '#D884A4',
    badge: [placeParts(BLOSSOM, [0, 50])],
  },
  layers: {
    behindHead: [
      placeParts(THROWING_SPIKE, [22, -172], 17),
      placeParts(THROWING_SPIKE, [26, -172], 163),
    ],
    torso: KIMONO,
    skin: [
      {
        patch: taperLines('M52 52Q50 76 34 92M-68 56Q-66 74 -54 88M-26 96Q-14 100 0 96', 2.6),
        opacity: 0.6,
        color: '#5A2C22',
      },
      { stripe: 'M22 84h.1', width: 6, color: '#4A2620' },
    ],
  },
  transform: 'translate(-6 14) scale(0.92)',
};

const SHOULDERED_LADLE = {
  far: poseArm([-218, 350], GRIPPING_HAND, [-200, 160], 66),
  layers: { back: [placeParts(IRON_LADLE, [-200, 160], 78, 1.12)] },
};
const HAND_ON_HIP = poseArm([264, 330], KNUCKLE_GRIP, [158, 444], -84);

const POSES: FigurePoses = {
  calm: {
    ...SHOULDERED_LADLE,
    face: {
      mouth: 'smirk',
      mouthScale: 1.3,
      lidDrop: [0.2, 0.34],
      irisScale: 0.84,
      brow: 'M-22 -20C-8 -26 12 -40 30 -26',
      tilt: 4,
    },
    near: HAND_ON_HIP,
  },
  happy: {
    ...SHOULDERED_LADLE,
    face: { mouthScale: 1.3, tilt: 9 },
    near: poseArm([216, 410], CUPPED_HAND, [96, 340], -8, TEACUP),
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.15, lidDrop: [0.3, -0.05], irisScale: 0.62, tilt: -6 },
    lean: -2,
    far: poseArm([-196, 370], GRIPPING_HAND, [-216, 178], 0, RAISED_LADLE),
    near: poseArm(
      [240, 380],
      FIST,
      [112, 290],
      -36,
      [-24, 0, 24].map((angle) =>
        placeParts([placeParts(THROWING_SPIKE, [0, -66], 90, 0.7)], [angle / 2, 0], angle),
      ),
    ),
  },
  sad: {
    face: { lidDrop: [0.3, 0.6], mouthScale: 1.2, tilt: -11 },
    far: poseArm([-190, 396], RESTING_HAND, [-26, 300], 54),
    near: poseArm([214, 370], KNUCKLE_GRIP, [170, 476], -78, RAISED_LADLE),
  },
  surprised: {
    face: { lidDrop: [-0.45, -0.4], irisScale: 0.6, mouthScale: 1.3, tilt: 2 },
    lean: 2,
    far: poseArm([-190, 400], OPEN_HAND, [-214, 222], -14),
    near: poseArm([222, 396], OPEN_HAND, [246, 226], 12),
    layers: {
      back: [placeParts(IRON_LADLE, [-226, 84], 6, 0.74)],
      front: [placeParts(SHOCK_LINES, [190, -70], 56, 1.2)],
    },
  },
};

export default function drawUme(expression: Expression): Drawing {
  return drawFigure(UME, POSES, expression);
}
