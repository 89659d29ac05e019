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
  SHAVED_SIDES,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND, THUMB_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { SHOVEL } from '../parts/castProps';

const SHIRT = '#D8E0E8';
const SKIN = '#FAD8BC';
const RED = '#DC4038';

const GINGER_SPIKES: HairStyle = {
  label: 'Ginger spikes',
  front: [
    SHAVED_SIDES,
    {
      kind: 'locks',
      shape:
        'M-80 22Q-94 -6 -92 -34Q-110 -34 -124 -48Q-106 -52 -100 -66Q-128 -72 -146 -100Q-120 -94 -102 -102Q-126 -122 -130 -154Q-102 -132 -72 -136Q-86 -156 -82 -182Q-56 -152 -20 -154Q-26 -172 -16 -192Q0 -160 38 -150Q40 -164 52 -174Q54 -146 80 -124Q92 -126 104 -136Q100 -114 106 -92Q116 -70 108 -50L118 -32L104 -32L98 -6Q84 -20 76 -36L66 6Q60 -24 50 -44Q40 -24 18 -16Q26 -32 22 -46Q4 -14 -26 0Q-14 -24 -16 -44Q-30 -24 -52 -16Q-44 -32 -46 -46Q-74 -24 -80 22Z',
      strands:
        'M-102 -102Q-84 -100 -66 -90M-72 -136Q-44 -128 -28 -106M-20 -154Q6 -136 12 -108M38 -150Q54 -126 52 -100M80 -124Q84 -100 78 -78M-100 -66Q-90 -66 -80 -60M-16 -44L-14 -52L-14 -62M22 -46L23 -54L22 -62',
      shadow:
        'M-110 -60L-80 -118L-60 -108L-44 -130L-20 -112L2 -132L24 -112L48 -128L64 -100L120 -110L120 0L70 -50Z',
      highlights:
        'M-116 -134Q-100 -120 -78 -120M-72 -164Q-54 -142 -30 -136M-12 -172Q2 -148 24 -138',
    },
  ],
};

const BIG_EAR: FigurePart[] = [
  { patch: 'M0 -14C10 -50 56 -48 54 -12C52 16 24 34 -6 28Z', color: SKIN },
  { patch: 'M8 -6C16 -36 44 -34 42 -12C40 6 22 20 6 18Q18 6 8 -6Z', color: '#EEA08E' },
  {
    stripe:
      'M0 -14C10 -50 56 -48 54 -12C52 16 24 34 -6 28M8 -6C16 -36 44 -34 42 -12M8 -2Q20 6 8 16',
    width: 2.2,
    color: '#7A4438',
  },
];

const GOGGLES: FigurePart[] = [
  { cord: 'M-96 -62Q-10 -96 104 -58', width: 17, color: LEATHER },
  ...[-52, 18].flatMap((x): FigurePart[] => [
    { shape: createEllipse(x, -82, 32, 29), depth: 5, color: GOLD },
    {
      shape: createEllipse(x - 1, -83, 22, 20),
      highlights: `M${x - 14} -76L${x - 4} -88L${x + 6} -98`,
      depth: 8,
      color: '#6CC4DC',
    },
  ]),
];

const WORK_SHIRT: FigurePart[] = [
  {
    shape:
      'M-14 156C-40 172 -70 178 -94 186C-86 230 -88 270 -84 320Q-70 390 -74 440L-70 580L100 580L102 440Q98 390 110 320C114 270 112 230 124 182C98 174 70 168 44 150Q36 196 6 222Q-14 196 -14 156Z',
    lines: 'M6 222Q-2 340 2 470M-40 420Q-24 450 -28 470M46 410Q32 444 38 470',
    pattern: [
      {
        stripe: 'M-72 180v300M-30 180v300M-12 240v240M24 220v260M44 180v300M96 180v300',
        width: 2,
        color: '#9AAAC8',
      },
      { cord: 'M10 310h.1M9 360h.1M9 410h.1', width: 6, color: IVORY },
      { shape: 'M-90 462Q10 480 120 460L120 590L-90 590Z', depth: 14, color: '#68724A' },
      {
        shape:
          'M-70 170L-48 164Q-56 320 -36 476L-56 474Q-78 320 -70 170ZM78 160L100 168Q82 320 78 474L58 476Q60 320 78 160Z',
        depth: 5,
        color: LEATHER,
      },
      { cord: 'M-70 330l24 -1l1 16l-24 1ZM62 328l24 1l-1 16l-24 -1Z', width: 3, color: GOLD },
      { shape: 'M74 250L98 252L92 278L76 277Z', color: '#4A7AD0' },
      { shape: createStar(84, 290, 17, 9, 5), color: GOLD },
    ],
    depth: 20,
  },
  {
    shape: 'M52 160C80 130 104 128 132 134Q108 158 70 166Q104 170 118 196Q76 200 52 172Z',
    depth: 5,
    color: RED,
  },
  {
    shape: 'M-18 142Q10 166 46 136L60 162Q50 214 -8 254Q-34 204 -30 164Z',
    lines: 'M-24 170Q10 196 50 162M-16 200Q6 212 32 196',
    depth: 9,
    color: RED,
  },
];

const PREWITT: Figure = {
  head: {
    skinColor: SKIN,
    face: 'sharp',
    eyeShape: 'bold',
    eyeColor: '#6CAC48',
    hair: GINGER_SPIKES,
    hairColor: '#E8782E',
    browWidth: 7,
    hasFreckles: true,
    rimColor: '#DCE6A0',
  },
  neckWidth: 54,
  shoulders: { far: [-90, 215], near: [120, 211] },
  arms: { color: SHIRT, width: 62, cuffWidth: 66, handScale: 0.92, sleeveRatio: 0.32 },
  layers: {
    behindHead: [{ transform: 'translate(-74 26) scale(-0.68 0.88)', parts: BIG_EAR }],
    torso: WORK_SHIRT,
    skin: [
      {
        patch: 'M20 76L30 62L32 68L42 57L43 64L56 54L50 70L46 67L38 78L34 73Z',
        opacity: 0.55,
        color: CHARCOAL,
      },
    ],
    face: [placeParts(BIG_EAR, [72, 28], 0, 0.9)],
    hat: GOGGLES,
  },
  transform: 'translate(0 -6) scale(0.94)',
};

const SHOULDERED_SHOVEL = poseArm([-186, 410], KNUCKLE_GRIP, [-84, 306], -21, SHOVEL);

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'smirk', mouthScale: 1.2, lidDrop: [0.12, 0.12], irisScale: 0.82, tilt: 5 },
    far: SHOULDERED_SHOVEL,
    near: poseArm([186, 404], THUMB_HAND, [84, 400], -24),
  },
  happy: {
    face: { mouth: 'grin', mouthScale: 1.65, isFlushed: true, tilt: 8 },
    far: SHOULDERED_SHOVEL,
    near: poseArm([268, 150], RESTING_HAND, [158, -12], -46),
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.1, lidDrop: [0.36, -0.06], irisScale: 0.7, tilt: -4 },
    far: SHOULDERED_SHOVEL,
    near: poseArm([226, 360], FIST, [206, 186], -10),
  },
  sad: {
    face: { lidDrop: [0.2, 0.46], irisScale: 0.92, mouthScale: 1.15, tilt: -13 },
    lean: -3,
    far: poseArm([-150, 392], KNUCKLE_GRIP, [-14, 432], 24),
    near: poseArm([170, 390], KNUCKLE_GRIP, [4, 366], -24),
    layers: { front: [placeParts(SHOVEL, [-6, 390], 180, 0.92)] },
  },
  surprised: {
    face: { lidDrop: [-0.26, -0.26], irisScale: 0.52, mouthScale: 1.45, hasSweat: true, tilt: 2 },
    lean: 4,
    far: SHOULDERED_SHOVEL,
    near: poseArm([172, 400], OPEN_HAND, [212, 256], 18),
  },
};

export default function drawPrewitt(expression: Expression): Drawing {
  return drawFigure(PREWITT, POSES, expression);
}
