import {
  createEllipse,
  FIST,
  GRIPPING_HAND,
  IVORY,
  KNUCKLE_GRIP,
  OPEN_HAND,
  STEEL,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import { RIM_COLOR } from '../parts/castParts';

const MANTLE_GREY = '#98A2B8';
const ARMOR = '#444A6C';
const LACING = '#4C94E0';

const LEVEL_CUT: HairStyle = {
  label: 'Level cut',
  back: [{ kind: 'inner', shape: 'M-90 0L-104 104L120 104L106 0Z', strands: '' }],
  front: [
    {
      kind: 'locks',
      shape:
        'M-16 -64C-28 -84 -52 -76 -64 -48C-78 -10 -76 50 -72 108L-126 108C-112 50 -110 0 -102 -44C-92 -104 -56 -134 -8 -126C56 -140 104 -104 114 -44C122 0 126 50 142 108L62 108C68 50 68 -6 52 -46C38 -78 2 -86 -16 -64Z',
      strands:
        'M-16 -64Q-16 -100 -8 -126M-106 108C-94 20 -100 -80 -24 -112M120 108C104 20 110 -90 6 -114M98 108C92 20 94 -84 4 -100',
      shadow:
        'M-130 70L-108 58L-98 76L-86 56L-70 70L-70 110L-130 110ZM60 60L84 74L96 52L110 72L140 52L150 110L60 110Z',
      highlights: 'M-92 -44Q-82 -90 -48 -110M44 -112Q84 -96 98 -50',
    },
    {
      kind: 'piece',
      color: '#F2F2FA',
      shape:
        'M-16 -64C2 -86 38 -78 52 -46C68 -6 68 50 62 108L78 108C82 50 82 -14 64 -54C46 -92 0 -98 -16 -64Z',
    },
  ],
};

const PEAK_CROWN: FigurePart[] = [
  {
    shape: 'M-52 -116L-58 -160L-30 -144L-2 -200L28 -146L60 -164L56 -116Z',
    shadow: 'M-2 -200L28 -146L60 -164L56 -116L2 -116Z',
    finish: 'metal',
    color: STEEL,
  },
  { shape: 'M-1 -166L9 -148L0 -134L-10 -148Z', color: LACING },
];

const CLAN_CREST: FigurePart[] = [
  { patch: createEllipse(0, 0, 23), color: ARMOR },
  { patch: 'M-17 9L-8 -5L-5 0L1 -15L7 0L10 -4L17 9Z', color: IVORY },
];

const ARMOR_AND_MANTLE: FigurePart[] = [
  {
    shape: 'M-14 150L-100 176L-92 300L-80 400L-100 560L132 560L108 400L120 300L130 172L44 144Z',
    pattern: [250, 290, 330, 370].flatMap((y): FigurePart[] => [
      { stripe: `M-90 ${y}Q10 ${y + 20} 120 ${y}`, width: 3, color: '#8088B0' },
      { stripe: `M-22 ${y + 16}v18m10 -17v18m42 -18v18m10 -19v18`, width: 5, color: LACING },
    ]),
    depth: 13,
  },
  {
    shape: 'M-20 130Q12 150 48 120L60 176Q40 216 8 226Q-22 214 -32 180Z',
    lines: 'M-26 160Q10 190 54 152M-28 184Q10 214 54 180',
    highlights: 'M-16 146Q-2 158 14 156',
    depth: 9,
    color: '#4C5278',
  },
  {
    shape:
      'M-32 142L-232 138Q-222 176 -196 198C-130 240 -92 330 -78 430L-34 434C-44 330 -48 230 -32 142Z',
    lines: 'M-182 146Q-100 250 -68 410M-76 150Q-66 260 -56 380',
    pattern: [
      { stripe: 'M-236 143L-38 147C-54 230 -50 330 -40 434', width: 10, color: '#E4E8F4' },
      placeParts(CLAN_CREST, [-108, 196]),
    ],
    depth: 12,
    color: MANTLE_GREY,
  },
  {
    shape: 'M60 136L266 130Q256 170 228 192C160 236 122 330 108 430L54 434C66 330 76 230 60 136Z',
    lines: 'M216 138Q130 250 96 410M104 144Q96 260 80 380',
    pattern: [
      { stripe: 'M270 135L66 141C82 230 72 330 60 434', width: 10, color: '#E4E8F4' },
      placeParts(CLAN_CREST, [138, 190]),
    ],
    depth: 16,
    color: MANTLE_GREY,
  },
  { shape: 'M-86 422Q12 440 114 420L120 466Q12 486 -92 468Z', depth: 8, color: '#2F64B0' },
];

/** The origin is 50 below the pommel. */
const STAFF: FigurePart[] = [
  { cord: 'M0 -50L0 480', width: 20, color: '#6A3C34' },
  {
    shape: 'M-14 -44L-24 -74L0 -106L24 -74L14 -44Z',
    shadow: 'M0 -106L24 -74L14 -44L2 -44Z',
    finish: 'metal',
    color: STEEL,
  },
];

const CHEEKBONES: FigurePart = {
  patch: 'M62 44Q36 58 32 92Q46 66 62 60ZM-76 46Q-58 58 -54 86Q-64 66 -76 60Z',
  opacity: 0.4,
  color: '#A8687C',
};

const SLATE: Figure = {
  head: {
    age: 'elder',
    skinColor: '#F4DCCC',
    face: 'gaunt',
    nose: 'straight',
    eyeShape: 'upturned',
    eyeColor: '#5884BC',
    hair: LEVEL_CUT,
    hairColor: '#767C92',
    browWidth: 5,
    rimColor: RIM_COLOR,
  },
  neckWidth: 52,
  shoulders: { far: [-112, 210], near: [142, 206] },
  arms: { color: ARMOR, width: 68, cuffWidth: 56, handScale: 0.82, cuffColor: LACING },
  layers: {
    behindHead: PEAK_CROWN,
    torso: ARMOR_AND_MANTLE,
    skin: [CHEEKBONES],
    front: [placeParts(STAFF, [8, 338], 0, 0.82)],
  },
  transform: 'translate(-4 -16) scale(0.95)',
};

const HANDS_ON_STAFF = {
  far: poseArm([-160, 400], KNUCKLE_GRIP, [2, 400], 18),
  near: poseArm([190, 384], KNUCKLE_GRIP, [14, 342], -16),
};

const POSES: FigurePoses = {
  calm: {
    ...HANDS_ON_STAFF,
    face: {
      mouth: 'flat',
      mouthScale: 1.3,
      lidDrop: [0.42, 0.36],
      irisScale: 0.74,
      brow: 'M-23 -18C-10 -24 12 -36 30 -28',
      tilt: 2,
    },
    layers: {
      skin: [
        CHEEKBONES,
        { patch: 'M-30 85Q-20 80 -14 82Q-6 80 5 85Q-12 94 -30 85Z', color: '#CC7888' },
      ],
    },
  },
  happy: {
    face: { mouth: 'smile', mouthScale: 1.5, tilt: 8 },
    far: poseArm([-146, 400], OPEN_HAND, [-206, 300], -44),
    near: HANDS_ON_STAFF.near,
  },
  fierce: {
    face: { mouth: 'shout', lidDrop: [0.46, 0.1], irisScale: 0.58, tilt: -5 },
    lean: -2,
    far: poseArm([-164, 370], GRIPPING_HAND, [-206, 212], -2, [placeParts(STAFF, [0, -110])]),
    near: poseArm([214, 384], FIST, [96, 300], -44),
    layers: { front: [] },
  },
  sad: {
    ...HANDS_ON_STAFF,
    face: { lidDrop: [0.44, 0.64], irisScale: 0.86, hasTears: true, tilt: -12 },
    lean: -2,
  },
  surprised: {
    face: { lidDrop: [-0.05, -0.05], irisScale: 0.54, mouthScale: 1.15, tilt: 4 },
    lean: 2,
    far: HANDS_ON_STAFF.far,
    near: poseArm([180, 360], RESTING_HAND, [62, 204], -34),
    layers: { hat: [placeParts(SHOCK_LINES, [-116, -84], -54, 1.1)] },
  },
};

export default function drawSlate(expression: Expression): Drawing {
  return drawFigure(SLATE, POSES, expression);
}
