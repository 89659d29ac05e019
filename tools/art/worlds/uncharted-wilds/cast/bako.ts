import {
  createEllipse,
  createRectangle,
  GOLD,
  GRIPPING_HAND,
  KNUCKLE_GRIP,
  LEATHER,
  OPEN_HAND,
  placeOnEyes,
  PULLED_BACK,
  repeatAlongPath,
  taperLines,
  WOOD,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { CUPPED_HAND, RESTING_HAND } from '../../../parts/castHands';
import { sampleCurve } from '../../../parts/curves';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import { FRYING_PAN, PIE } from '../parts/castProps';

const TEAL = '#22A0A0';
const SAFFRON = '#F7B526';
const RUST = '#C8481E';

const HIGH_LOCS: HairStyle = {
  label: 'High locs',
  back: [
    {
      kind: 'inner',
      shape: 'M-50 -140Q-80 -210 -10 -200L40 -190Q150 -230 160 -120L140 -60L100 -30Z',
      strands: '',
    },
    {
      kind: 'locs',
      lines:
        'M50 -140C100 -190 130 -110 118 -30M20 -150C-10 -200 -60 -190 -76 -146M40 -150C70 -240 170 -190 168 -110',
      width: 22,
      isShaded: true,
    },
    {
      kind: 'locs',
      lines:
        'M24 -150C20 -226 -40 -226 -74 -190M36 -150C40 -224 96 -226 126 -204M56 -146C110 -206 156 -130 144 -58',
      width: 22,
    },
    {
      kind: 'locs',
      lines: 'M4 -150C-14 -176 -40 -170 -50 -140M44 -148C60 -200 112 -196 140 -160',
      width: 21,
    },
  ],
  front: [
    { kind: 'piece', shape: PULLED_BACK.shape },
    {
      kind: 'locs',
      lines:
        'M-76 -40Q-70 -90 -30 -124M-50 -64Q-40 -100 -10 -126M-20 -70Q-12 -100 8 -126M12 -72Q20 -100 26 -126M42 -62Q50 -96 44 -124M66 -34Q82 -80 60 -120M86 -12Q108 -66 76 -112',
      width: 22,
    },
  ],
};

const HAIR_WRAP: FigurePart[] = [
  {
    shape:
      'M-84 -80Q-72 -116 -40 -130Q-30 -152 -14 -164Q40 -176 84 -148Q86 -128 94 -114Q114 -90 110 -52C70 -100 -30 -112 -84 -80Z',
    lines: 'M-42 -130Q30 -146 96 -112M-20 -102Q20 -134 80 -146',
    pattern: [
      {
        stripe: repeatAlongPath('M-9 5L0 -5L9 5', 'M-74 -96C-20 -126 66 -114 110 -72', 18),
        width: 4,
        color: RUST,
      },
    ],
    highlights: 'M-20 -148Q10 -162 44 -158',
    depth: 14,
    color: SAFFRON,
  },
  { cord: createEllipse(86, 74, 16, 23), width: 4.5, color: GOLD },
];

const SPICE_COLORS = ['#E04A32', '#F7C63A', '#6CB84E', '#F6F0E4', '#B0622E'];

const SPICE_JARS = sampleCurve('M-76 226Q-30 320 70 392', SPICE_COLORS.length).map(
  ({ point, angle }, index) =>
    placeParts(
      [
        { shape: createRectangle(-9, -42, 18, 16, 3), color: WOOD },
        {
          shape: createRectangle(-15, -30, 30, 60, 8),
          highlights: 'M-8 -24L-8 0L-8 24',
          depth: 7,
          color: SPICE_COLORS[index],
        },
        { shape: createRectangle(-17, -4, 34, 12), color: LEATHER },
      ],
      point,
      angle - 20,
    ),
);

const FIELD_SHIRT: FigurePart[] = [
  {
    shape:
      'M-36 132C-70 150 -112 154 -142 167C-134 210 -138 240 -146 280C-152 324 -128 352 -120 384C-124 430 -144 480 -148 580L180 580C176 480 154 430 148 388C168 320 156 240 174 163C140 150 98 146 66 124Q48 190 2 228Q-32 186 -36 132Z',
    shadow: 'M-150 316Q-90 360 -10 340Q80 364 170 306L160 366Q70 388 -8 358Q-80 380 -140 362Z',
    lines: 'M2 228Q-8 330 -2 440',
    pattern: [
      {
        shape: 'M-150 430Q0 456 180 426L200 590L-170 590Z',
        lines: 'M-70 470Q-80 500 -82 540M80 470Q92 500 94 540',
        pattern: [
          {
            stripe: 'M-100 440v150M-50 440v150M0 440v150M50 440v150M100 440v150',
            width: 12,
            color: RUST,
          },
        ],
        depth: 20,
        color: '#E8D6AE',
      },
      { shape: 'M-150 416Q0 442 176 412L180 442Q0 472 -154 446Z', depth: 6, color: SAFFRON },
      {
        shape: 'M-124 156L-80 146C-50 270 50 370 170 410L170 456C20 410 -90 300 -124 156Z',
        depth: 6,
        color: LEATHER,
      },
    ],
    depth: 14,
  },
  {
    shape:
      'M-36 118Q-34 186 2 228L-34 198L-72 200Q-66 150 -36 118ZM66 108Q52 186 2 228L58 194L108 192Q100 140 66 108Z',
    depth: 7,
    color: '#6CCBC2',
  },
  ...SPICE_JARS,
];

const SMILE_LINES: FigurePart = {
  patch: taperLines(`${placeOnEyes('M-8 23Q4 27 16 22')}M6 62Q16 68 19 78`, 2.2),
  color: '#5A2E26',
};

const BAKO: Figure = {
  head: {
    skinColor: '#96603E',
    face: 'square',
    nose: 'broad',
    eyeShape: 'gentle',
    eyeColor: '#8A4E22',
    hair: HIGH_LOCS,
    hairColor: '#6E6880',
    browColor: '#2E2434',
    browWidth: 5,
    rimColor: '#B4F0A0',
  },
  neckWidth: 88,
  shoulders: { far: [-136, 214], near: [168, 210] },
  arms: {
    color: TEAL,
    width: 98,
    cuffWidth: 96,
    handScale: 1.02,
    sleeveRatio: 0.36,
    cuffColor: '#6CCBC2',
  },
  layers: {
    behindHead: [{ cord: createEllipse(-80, 74, 13, 22), width: 4.5, color: GOLD }],
    torso: FIELD_SHIRT,
    skin: [SMILE_LINES],
    hat: HAIR_WRAP,
  },
  transform: 'translate(0 -4) scale(0.9)',
};

const SHOULDERED_PAN = poseArm([236, 420], KNUCKLE_GRIP, [148, 290], 19, FRYING_PAN);
const HAND_ON_HIP = poseArm([-244, 360], KNUCKLE_GRIP, [-136, 466], 96);

const POSES: FigurePoses = {
  calm: {
    face: { mouthScale: 1.3, lidDrop: [0.18, 0.16], irisScale: 0.9, tilt: 4 },
    far: HAND_ON_HIP,
    near: SHOULDERED_PAN,
  },
  happy: {
    face: { mouthScale: 1.25, tilt: 8 },
    far: poseArm([-190, 430], CUPPED_HAND, [-196, 262], 0, PIE),
    near: SHOULDERED_PAN,
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.1, lidDrop: [0.4, -0.1], irisScale: 0.74, tilt: -5 },
    lean: -2,
    far: HAND_ON_HIP,
    near: poseArm([272, 300], GRIPPING_HAND, [270, 112], -7, FRYING_PAN),
  },
  sad: {
    face: { lidDrop: [0.3, 0.44], mouthScale: 1.3, tilt: -11 },
    far: poseArm([-190, 410], RESTING_HAND, [-30, 290], 50),
    near: poseArm([226, 370], KNUCKLE_GRIP, [196, 500], -76, FRYING_PAN),
  },
  surprised: {
    face: { irisScale: 0.8, mouthScale: 1.2, tilt: 1 },
    lean: 1,
    far: poseArm([-190, 410], OPEN_HAND, [-226, 230], -12),
    near: SHOULDERED_PAN,
    layers: { front: [placeParts(SHOCK_LINES, [-140, -40], -62, 1.2)] },
  },
};

export default function drawBako(expression: Expression): Drawing {
  return drawFigure(BAKO, POSES, expression);
}
