import {
  CHARCOAL,
  createEllipse,
  createStar,
  FIST,
  GOLD,
  IVORY,
  KNUCKLE_GRIP,
  LEATHER,
  OPEN_HAND,
  placeOnEyes,
  POINTING_HAND,
  taperLines,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import {
  createSparkle,
  placeParts,
  SHOCK_LINES,
  type FigurePart,
} from '../../../parts/figureParts';
import { FISHBONE_BADGE, RIM_COLOR } from '../parts/castParts';

const SCARLET = '#D83A3C';
const BEARD_GREY = '#A4A4AC';

const MANE_AND_BEARD: HairStyle = {
  label: 'Burst-sofa beard',
  back: [
    {
      kind: 'curls',
      outline: 'M-104 -50L116 -50C146 -10 150 50 120 90L-100 90C-130 50 -128 -10 -106 -46',
      curlSize: 30,
      highlights: '',
      strands: 'M116 -10Q128 20 120 50',
    },
  ],
  front: [
    {
      kind: 'curls',
      outline:
        'M-90 46Q-66 66 -60 96Q-52 124 -14 126Q28 124 38 96Q50 66 84 56C150 70 176 170 110 226C70 270 -60 280 -112 226C-176 180 -160 80 -96 48',
      curlSize: 36,
      shadow: 'M-170 170Q-10 260 120 120L190 120L160 300L-170 300Z',
      highlights: 'M-112 90Q-130 150 -84 180M-70 150Q-10 190 60 130',
      strands: 'M-110 200Q0 270 110 190M-40 200Q60 200 110 100',
    },
  ],
};

/** A spring and a tuft of stuffing. */
const BURST_SEAM: FigurePart[] = [
  {
    cord: 'M0 0C30 -6 26 -26 0 -24C-20 -22 -16 -10 2 -16C30 -26 24 -46 0 -44C-20 -42 -16 -30 2 -36C28 -46 22 -64 -6 -62',
    width: 3.5,
    color: GOLD,
  },
  {
    shape: 'M-26 14C-44 6 -32 -14 -18 -6C-14 -20 6 -18 8 -6C26 -16 40 6 24 14Q0 28 -26 14Z',
    depth: 6,
    color: '#F8ECC8',
  },
];

const WHISKERS: FigurePart[] = [
  placeParts(BURST_SEAM, [122, 122], 56),
  placeParts(BURST_SEAM, [-96, 206], -128, 0.9),
  { shape: createStar(62, 190, 24, 11, 5), color: '#F8904C' },
  {
    shape:
      'M-20 56C8 46 30 62 48 62Q66 60 70 44C84 76 52 96 22 84Q-4 76 -19 68Q-34 80 -54 86C-86 94 -112 72 -100 46Q-94 62 -78 62C-60 60 -44 48 -20 56Z',
    lines: 'M0 62Q24 76 50 76M-40 64Q-58 76 -80 74',
    depth: 7,
    color: '#C4C4CC',
  },
  {
    shape: 'M-28 28C-50 36 -48 62 -22 62C0 62 6 42 -10 32',
    highlights: 'M-35 44Q-30 36 -22 38',
    color: '#EC8070',
  },
];

const TRICORN: FigurePart[] = [
  {
    shape:
      'M70 -130C90 -196 150 -214 196 -190L176 -184L214 -150L186 -156L196 -116C170 -160 130 -160 100 -116Z',
    lines: 'M88 -130C116 -186 160 -186 186 -156',
    depth: 9,
    color: IVORY,
  },
  { shape: 'M-78 -110C-72 -200 84 -204 96 -110Z', depth: 14, color: '#4A4058' },
  {
    shape:
      'M-30 -44C-70 -66 -120 -44 -176 -62C-150 -90 -136 -146 -96 -152C-66 -152 -48 -120 -30 -104C0 -126 30 -164 74 -158L86 -136L102 -152C146 -134 160 -84 200 -56C130 -34 40 -76 -30 -44Z',
    lines: 'M-30 -104Q-34 -76 -30 -46',
    pattern: [
      {
        stripe:
          'M-176 -62C-150 -90 -136 -146 -96 -152C-66 -152 -48 -120 -30 -104C0 -126 30 -164 74 -158M102 -152C146 -134 160 -84 200 -56',
        width: 18,
        color: GOLD,
      },
      placeParts(FISHBONE_BADGE, [62, -98], 4, 1.15),
    ],
    depth: 14,
    color: '#564A66',
  },
];

function createPatch(color: string): FigurePart[] {
  return [
    { shape: 'M-22 -20L22 -22L24 20L-20 22Z', color },
    {
      stripe: 'M-10 -26v11M8 -27v11M-8 16v11M10 15v11M-27 0h11M18 0h11',
      width: 2.4,
      color: CHARCOAL,
    },
  ];
}

const COAT: FigurePart[] = [
  {
    shape:
      'M-30 130C-80 140 -124 150 -146 178C-160 270 -196 380 -170 600L204 600C228 380 194 270 180 174C150 146 104 136 60 126Z',
    shadow: 'M150 160Q140 300 170 400L150 600L240 600L240 160Z',
    pattern: [
      {
        shape: 'M-60 160C-100 300 -130 420 -100 600L110 600C140 420 110 300 80 160Z',
        pattern: [
          {
            stripe: 'M-130 310Q0 350 140 306M-130 356Q0 400 140 352M-130 404Q0 450 140 400',
            width: 20,
            color: '#3C7CB0',
          },
          { cord: 'M-130 466Q0 510 140 462', width: 38, color: LEATHER },
          { cord: 'M-30 464h52v46h-52Z', width: 7, color: GOLD },
        ],
        depth: 13,
        color: IVORY,
      },
      {
        cord: 'M-64 160C-104 300 -134 420 -104 600M84 160C114 300 144 420 114 600',
        width: 9,
        color: GOLD,
      },
      placeParts(createPatch('#E8A048'), [164, 440], 10),
    ],
    depth: 13,
  },
  // Fills the gap between the chin and the beard.
  { patch: createEllipse(-14, 140, 80, 50), color: BEARD_GREY },
  { cord: 'M-40 270L-6 346L36 270', width: 3.5, color: LEATHER },
  {
    shape: 'M-20 340L20 340L18 384L22 410L-44 412C-56 392 -36 384 -20 380Z',
    lines: 'M-18 360L-10 361L-2 360M-18 372L-10 373L-2 372',
    pattern: [{ cord: 'M-50 409L24 407M-22 344H22', width: 8, color: '#6A4028' }],
    depth: 7,
    color: '#E0A030',
  },
];

const GULL: Figure = {
  head: {
    skinColor: '#EEAC8C',
    face: 'heavy',
    eyeShape: 'small',
    eyeColor: '#38A8C8',
    hair: MANE_AND_BEARD,
    hairColor: BEARD_GREY,
    browWidth: 14,
    browColor: '#8A8890',
    rimColor: RIM_COLOR,
  },
  neckWidth: 90,
  shoulders: { far: [-138, 218], near: [172, 214] },
  arms: {
    color: SCARLET,
    width: 94,
    cuffWidth: 96,
    handScale: 1.02,
    cuffColor: '#34466C',
    badge: [placeParts(createPatch('#48A8A0'), [0, 60], 12, 0.9)],
  },
  layers: {
    torso: COAT,
    skin: [
      { glow: [40, 46, 34, 20], color: '#EC5850' },
      { glow: [-64, 46, 24, 18], color: '#EC5850' },
      { patch: 'M-90 66H90V140H-90Z', color: BEARD_GREY },
      {
        patch: taperLines(placeOnEyes('M26 2L32 0L39 -4M26 8L32 10L38 14M-12 16Q2 22 16 15'), 2.6),
        color: '#8A4438',
      },
    ],
    face: WHISKERS,
    hat: TRICORN,
  },
  transform: 'translate(-6 -4) scale(0.88)',
};

const FIST_ON_HIP = poseArm([280, 356], KNUCKLE_GRIP, [192, 476], -84);

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'grin', mouthScale: 1.4, irisScale: 1.15, lidDrop: [-0.15, -0.15], tilt: 4 },
    far: poseArm([-212, 390], POINTING_HAND, [-240, 206], -8),
    near: FIST_ON_HIP,
  },
  happy: {
    face: { mouthScale: 1.9, tilt: 10 },
    far: poseArm([-204, 384], OPEN_HAND, [-226, 210], -12),
    near: poseArm([256, 380], RESTING_HAND, [104, 420], -76),
    layers: {
      front: [createSparkle(-220, 50, 26), createSparkle(-254, 0, 14), createSparkle(250, 80, 20)],
    },
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.6, lidDrop: [0.2, -0.4], tilt: -5 },
    far: poseArm([-238, 270], FIST, [-238, 84], 0),
    near: poseArm([266, 384], FIST, [146, 316], -44),
  },
  sad: {
    face: { mouth: 'sigh', mouthScale: 1.4, irisScale: 1.2, hasTears: true, tilt: -9 },
    far: poseArm([-208, 396], RESTING_HAND, [-66, 410], 76),
    near: poseArm([244, 390], RESTING_HAND, [92, 416], -78),
    layers: { hat: [placeParts(TRICORN, [-2, 2], -6)] },
  },
  surprised: {
    face: { lidDrop: [-0.8, -0.8], mouthScale: 1.9, tilt: 1 },
    lean: 1,
    far: poseArm([-204, 410], OPEN_HAND, [-232, 250], -12),
    near: poseArm([240, 406], OPEN_HAND, [260, 246], 10),
    layers: {
      hat: [placeParts(TRICORN, [0, -36], 10), placeParts(SHOCK_LINES, [-160, -10], -70, 1.2)],
    },
  },
};

export default function drawGull(expression: Expression): Drawing {
  return drawFigure(GULL, POSES, expression);
}
