import {
  FIST,
  GOLD,
  GRIPPING_HAND,
  KNUCKLE_GRIP,
  NAPE,
  OPEN_HAND,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { PINCHING_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { createSparkle, placeParts, type FigurePart } from '../../../parts/figureParts';
import { RIM_COLOR } from '../parts/castParts';

const LILAC = '#AC88E0';
const LINEN = '#FCF8F4';

const RIBBONED_WAVES: HairStyle = {
  label: 'Ribboned waves',
  back: [
    {
      kind: 'locks',
      shape:
        'M84 56C130 40 164 62 172 96C178 122 200 126 216 112Q216 142 190 148Q204 166 226 164C200 192 160 180 144 154Q140 172 150 188C110 170 122 116 80 92Z',
      strands: 'M190 148C146 136 166 76 104 66M144 154C134 120 130 90 96 80',
      highlights: 'M126 62Q156 74 162 106',
    },
    NAPE,
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-78 70C-104 72 -118 50 -108 26Q-122 28 -132 14C-104 10 -120 -30 -112 -56Q-126 -56 -134 -68C-108 -68 -108 -110 -72 -132C-40 -152 10 -152 34 -126C76 -144 112 -106 112 -66C112 -44 122 -34 136 -34Q128 -18 114 -20C126 4 112 22 100 24Q96 -2 80 4C66 24 84 44 62 62C68 40 54 24 60 0C66 -30 54 -62 34 -78C24 -48 -4 -52 -18 -34C-26 -22 -22 -10 -14 -4C-40 -4 -46 -26 -38 -46C-54 -30 -76 -32 -78 -4C-80 20 -92 46 -78 70Z',
      strands:
        'M34 -78Q40 -104 34 -126M-38 -46C-24 -80 16 -70 30 -104M-108 26C-88 -10 -104 -44 -66 -66C-30 -86 -10 -124 26 -116M-112 -56C-80 -70 -76 -130 -10 -134M114 -20C84 -40 100 -96 48 -112M80 4C88 -30 76 -76 44 -92',
      highlights: 'M-84 -76Q-62 -116 -24 -122M-40 -70Q-14 -88 8 -96M64 -112Q92 -98 96 -64',
      flyaways: 'M34 -126C36 -160 66 -166 78 -150',
    },
  ],
};

const RIBBON: FigurePart[] = [
  {
    shape: 'M0 0C-4 -40 30 -52 44 -30Q30 -6 0 0C36 0 46 24 30 40Q8 28 0 0L6 56L-8 48L-18 58Z',
    depth: 6,
    color: '#8458D0',
  },
  { cord: 'M1 0h.1', width: 14, color: LILAC },
];

const SHIRT_AND_WAISTCOAT: FigurePart[] = [
  {
    shape:
      'M-18 142C-44 156 -76 160 -100 170C-92 230 -84 320 -66 400L-80 540L112 540L98 400C114 320 122 230 132 166C104 156 74 152 48 136L6 240Z',
    pattern: [
      { shape: 'M-90 420H120V560H-90Z', color: '#2C8C94' },
      {
        shape:
          'M-48 150Q-44 250 0 306Q60 240 80 144L112 154Q96 240 130 290L110 440L34 466L4 432L-24 466L-84 440L-100 290Q-70 240 -82 160Z',
        lines: 'M0 306Q2 370 4 432M40 384L62 384L84 378',
        shadow: 'M100 240Q90 340 60 400L80 460L140 460Z',
        pattern: [{ stripe: 'M-54 150Q-50 254 0 316Q66 244 86 144', width: 4, color: '#F8E8B0' }],
        depth: 10,
        color: LILAC,
      },
      { cord: 'M12 334h.1M13 368h.1M14 402h.1', width: 9, color: GOLD },
      {
        cord: 'M50 388h.1M50 399h.1M53 410h.1M61 417h.1M70 412h.1M74 401h.1M74 389h.1',
        width: 7,
        color: '#FFFFFF',
      },
    ],
    depth: 12,
  },
  {
    shape:
      'M-18 122Q-20 190 6 244L-24 196L-66 204Q-50 150 -18 122ZM48 112Q44 190 6 244L52 192L100 196Q84 142 48 112Z',
    depth: 6,
  },
  { stripe: 'M-6 214L22 222L-2 236L14 252M20 208L-6 224', width: 2.4, color: '#8458D0' },
];

const SPOON: FigurePart[] = [
  {
    shape: 'M-6 0L-3 -92C-28 -104 -22 -152 0 -154C22 -152 28 -104 3 -92L6 0Z',
    shadow: 'M0 -144C-16 -140 -16 -108 0 -102Q-8 -124 0 -144Z',
    highlights: 'M7 -140Q14 -124 8 -108',
    color: '#D4DEF0',
  },
];
const SPOON_FAN = [-28, -4, 20].map((angle) => placeParts(SPOON, [2, -26], angle));

const FLORIAN: Figure = {
  head: {
    skinColor: '#F6D2A4',
    face: 'sharp',
    nose: 'straight',
    eyeShape: 'bold',
    eyeColor: '#2C9868',
    hair: RIBBONED_WAVES,
    hairColor: '#F6CC60',
    browWidth: 7,
    browColor: '#C89440',
    rimColor: RIM_COLOR,
  },
  neckWidth: 64,
  shoulders: { far: [-96, 204], near: [128, 200] },
  arms: { color: LINEN, width: 72, cuffWidth: 62, handScale: 0.82 },
  layers: {
    torso: SHIRT_AND_WAISTCOAT,
    skin: [{ stripe: 'M46 46h.1', width: 4.5, color: '#6A3A28' }],
    hat: [placeParts(RIBBON, [102, 66], -6)],
  },
  transform: 'translate(0 -8) scale(0.98)',
};

const HAND_ON_HEART = poseArm([196, 366], RESTING_HAND, [62, 284], -54);

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'smirk', mouthScale: 1.25, lidDrop: [0.14, 0.4], irisScale: 0.9, tilt: 7 },
    far: poseArm([-138, 392], PINCHING_HAND, [-178, 250], -6, SPOON_FAN),
    near: poseArm([220, 330], KNUCKLE_GRIP, [118, 440], -84),
  },
  happy: {
    face: { mouthScale: 1.3, tilt: 10 },
    lean: -3,
    far: poseArm([-146, 372], PINCHING_HAND, [-180, 214], -4, SPOON_FAN),
    near: HAND_ON_HEART,
    layers: {
      front: [
        createSparkle(-160, -70, 28),
        createSparkle(-196, -14, 15),
        createSparkle(206, -50, 22),
      ],
    },
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.1, lidDrop: [0.36, 0], irisScale: 0.76, tilt: -6 },
    lean: -4,
    far: poseArm([-160, 360], GRIPPING_HAND, [-196, 216], -8, [placeParts(SPOON, [0, 50], 0, 1.6)]),
    near: poseArm([206, 366], FIST, [106, 276], -36),
  },
  sad: {
    face: { mouth: 'sigh', lidDrop: [0.2, 0.5], hasTears: true, tilt: -12 },
    lean: -2,
    far: poseArm([-130, 380], KNUCKLE_GRIP, [-40, 430], 70, [placeParts(SPOON, [0, 30])]),
    near: HAND_ON_HEART,
  },
  surprised: {
    face: { lidDrop: [-0.26, -0.22], irisScale: 0.56, mouthScale: 1.35, hasSweat: true, tilt: -1 },
    lean: 3,
    far: poseArm([-168, 350], OPEN_HAND, [-190, 186], -10),
    near: poseArm([196, 384], OPEN_HAND, [216, 250], 14),
    layers: {
      front: [
        placeParts(SPOON, [-206, 70], -16, 0.7),
        placeParts(SPOON, [-226, -70], 34, 0.7),
        placeParts(SPOON, [176, 0], 28, 0.7),
      ],
    },
  },
};

export default function drawFlorian(expression: Expression): Drawing {
  return drawFigure(FLORIAN, POSES, expression);
}
