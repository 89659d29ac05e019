import {
  createEllipse,
  createRectangle,
  createStar,
  GRIPPING_HAND,
  IVORY,
  KNUCKLE_GRIP,
  OPEN_HAND,
  repeatAlongPath,
  type Drawing,
  type HairStyle,
  type Point,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { VICTORY_HAND } from '../../../parts/castHands';
import {
  drawFigure,
  poseArm,
  type Figure,
  type FigurePose,
  type FigurePoses,
} from '../../../parts/figure';
import type { FigurePart } from '../../../parts/figureParts';
import { RADIO, RADIO_WAVES } from '../parts/castProps';
import { createFerretBody, createFerretHead, FERRET_TAIL } from '../parts/ferret';

const GREEN = '#62C47A';
const TOWEL_COLOR = '#F8D458';
const RED = '#EE5448';

const STUBBY_BUNCHES: HairStyle = {
  label: 'Stubby bunches',
  back: [
    {
      kind: 'locks',
      shape:
        'M-70 -84C-100 -70 -136 -80 -156 -104L-138 -106Q-158 -124 -158 -146L-138 -136Q-138 -160 -126 -174C-96 -160 -70 -130 -62 -104ZM84 -82C114 -66 152 -76 172 -100L154 -102Q174 -120 176 -142L154 -134Q156 -158 144 -172C112 -160 84 -128 76 -102Z',
      strands:
        'M-138 -106Q-110 -96 -84 -98M-138 -136Q-112 -116 -84 -104M154 -102Q126 -92 98 -96M154 -134Q128 -114 98 -102',
      highlights: 'M-124 -152Q-106 -140 -94 -122M140 -150Q122 -138 110 -120',
    },
    {
      kind: 'piece',
      shape: createEllipse(-90, -104, 13, 20) + createEllipse(106, -102, 13, 20),
      color: TOWEL_COLOR,
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-78 54C-98 20 -100 -20 -96 -46C-88 -104 -46 -128 4 -128C62 -128 104 -94 104 -36L96 8L74 14L62 52Q66 6 58 -30L34 -36L30 -52L24 -36L-8 -38L-12 -58L-20 -42L-46 -44L-48 -56L-56 -40L-70 -38Q-82 0 -78 54Z',
      strands:
        'M30 -52Q28 -90 12 -120M-12 -58Q-10 -96 2 -126M-48 -56Q-40 -96 -12 -120M58 -30Q60 -80 30 -116M-70 -38Q-66 -80 -36 -112',
      shineOffset: [0, 6],
      flyaways: 'M2 -126Q-6 -160 22 -166',
    },
  ],
};

const HEADPHONES: FigurePart[] = [
  { cord: 'M104 -10C116 -110 50 -140 2 -138C-56 -136 -106 -100 -102 -14', width: 13, color: IVORY },
  { cord: 'M58 -126Q4 -150 -50 -124', width: 22, color: RED },
  { shape: createEllipse(88, 26, 26, 52), depth: 6, color: '#4A4862' },
  {
    shape: createEllipse(108, 26, 32, 48),
    highlights: 'M90 6Q94 -12 108 -14',
    pattern: [{ patch: 'M118 -2L98 30L110 30L104 54L128 20L115 20Z', color: '#FFF2BC' }],
    depth: 10,
    color: RED,
  },
];

const FAR_EARPHONE: FigurePart[] = [
  { shape: createEllipse(-102, 26, 24, 45), depth: 8, color: RED },
  { shape: createEllipse(-86, 26, 20, 50), color: '#4A4862' },
];

function createTowel(shape: string, stripes: string): FigurePart[] {
  return [
    {
      shape,
      pattern: [{ stripe: stripes, width: 11, color: RED }],
      shadow: 'M-70 180L-104 470L130 470L150 330L180 350L100 180Z',
      depth: 12,
      color: TOWEL_COLOR,
    },
  ];
}

const HANGING_TOWEL = createTowel(
  'M-60 160C-120 190 -136 330 -150 440Q20 470 186 436C168 330 150 190 90 156Z',
  'M-160 414Q20 444 196 410M-160 392Q20 422 196 388',
);
const FLYING_TOWEL = createTowel(
  'M-60 160C-110 200 -110 330 -100 430C0 470 90 420 180 430C200 380 262 350 270 256C210 260 170 180 90 156Z',
  'M156 436C176 372 240 344 246 244M134 436C154 364 218 338 224 236',
);

const PYJAMAS: FigurePart[] = [
  {
    shape: 'M-64 400L-72 560L100 560L92 400Z',
    shadow: 'M-70 400L100 400L100 456L-70 460Z',
    depth: 16,
  },
  {
    shape:
      'M-10 138Q-36 154 -62 162C-58 200 -66 240 -66 280L-78 428Q10 450 106 426L94 280C92 230 86 200 92 160Q64 152 40 134Q30 170 8 186Q-8 166 -10 138Z',
    lines: 'M8 186Q0 300 4 440',
    pattern: [
      {
        patch: repeatAlongPath(
          createStar(0, 0, 11, 5, 5),
          'M-36 250L-50 420M44 236L42 420M78 290L84 420',
          62,
        ),
        color: '#E8FCD8',
      },
      { cord: 'M13 270h.1M12 320h.1M13 370h.1', width: 10, color: IVORY },
    ],
    depth: 11,
  },
  {
    shape:
      'M-18 136Q-8 170 10 180Q34 166 46 130L74 146Q54 186 18 196L44 232L18 236L8 202L-8 240L-32 228L0 196Q-34 184 -42 150Z',
    depth: 6,
    color: TOWEL_COLOR,
  },
  { shape: createEllipse(9, 190, 14, 12), depth: 4, color: TOWEL_COLOR },
];

const PIM: Figure = {
  head: {
    skinColor: '#FBDFC6',
    face: 'round',
    eyeShape: 'round',
    eyeColor: '#A2603A',
    hair: STUBBY_BUNCHES,
    hairColor: '#484068',
    browWidth: 6,
    rimColor: '#FF9BE4',
  },
  neckWidth: 44,
  shoulders: { far: [-58, 187], near: [88, 185] },
  arms: { color: GREEN, width: 50, cuffWidth: 50, handScale: 0.64, cuffColor: '#E8FCD8' },
  layers: {
    back: HANGING_TOWEL,
    behindHead: FAR_EARPHONE,
    torso: [...PYJAMAS, FERRET_TAIL],
    hat: HEADPHONES,
  },
  transform: 'translate(0 20) scale(0.94)',
};

function createFerretLayers(
  expression: Expression,
  headPosition: Point,
  angle: number,
): FigurePose['layers'] {
  return {
    nape: [createFerretBody(headPosition)],
    front: createFerretHead(expression, headPosition, angle),
  };
}

function createToothGap(top: number, height: number): FigurePart[] {
  return [{ patch: createRectangle(-15, top, 6, height), color: '#5E1730' }];
}

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'grin', lidDrop: [0.2, 0.16], tilt: 3 },
    far: poseArm([-128, 306], GRIPPING_HAND, [-188, 226], -8, RADIO),
    near: poseArm([170, 296], KNUCKLE_GRIP, [110, 380], -98),
    layers: { ...createFerretLayers('calm', [146, 152], 8), face: createToothGap(74, 9) },
  },
  happy: {
    face: { mouthScale: 1.35, isFlushed: true, tilt: 7 },
    far: poseArm([-160, 256], GRIPPING_HAND, [-204, 136], -6, [...RADIO, RADIO_WAVES]),
    near: poseArm([156, 322], VICTORY_HAND, [226, 256], 28),
    layers: { ...createFerretLayers('happy', [158, 140], 18), face: createToothGap(70, 8) },
  },
  fierce: {
    face: { mouthScale: 1.35, lidDrop: [0.42, 0.04], tilt: -6 },
    lean: -3,
    far: poseArm([-136, 312], KNUCKLE_GRIP, [-132, 190], -16, [...RADIO, RADIO_WAVES]),
    near: poseArm([176, 290], KNUCKLE_GRIP, [110, 376], -98),
    layers: {
      ...createFerretLayers('fierce', [152, 140], -12),
      back: FLYING_TOWEL,
      face: createToothGap(73, 12),
    },
  },
  sad: {
    face: { hasTears: true, tilt: -12 },
    far: poseArm([-104, 326], KNUCKLE_GRIP, [-34, 366], -12, RADIO),
    near: poseArm([132, 324], KNUCKLE_GRIP, [14, 384], -40),
    layers: createFerretLayers('sad', [128, 160], -24),
  },
  surprised: {
    face: { irisScale: 0.66, mouthScale: 1.3, tilt: -1 },
    lean: 3,
    far: poseArm([-140, 296], GRIPPING_HAND, [-204, 206], -16, RADIO),
    near: poseArm([150, 322], OPEN_HAND, [220, 262], 36),
    layers: createFerretLayers('surprised', [196, 84], 16),
  },
};

export default function drawPim(expression: Expression): Drawing {
  return drawFigure(PIM, POSES, expression);
}
