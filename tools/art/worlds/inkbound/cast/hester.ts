import {
  createRectangle,
  GOLD,
  GRIPPING_HAND,
  IVORY,
  KNUCKLE_GRIP,
  LEATHER,
  OPEN_HAND,
  POINTING_HAND,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';
import range from 'lodash/range';

import { RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import {
  createSparkle,
  placeParts,
  SHOCK_LINES,
  type FigurePart,
} from '../../../parts/figureParts';
import { RIM_COLOR } from '../parts/castParts';

const MUSTARD = '#DCA830';
const TWEED = '#7C8468';
const COPPER = '#E0804C';
const GINGER = '#E4803A';
const WATER = '#8CD8FF';

const SIDE_PLAIT: HairStyle = {
  label: 'Side plait',
  back: [
    {
      kind: 'inner',
      shape: 'M-90 -10C-104 50 -90 100 -50 110L60 96C96 84 112 40 106 -10Z',
      strands: 'M70 84Q92 56 94 30',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-84 250C-108 270 -106 300 -96 320L-88 304L-76 330L-66 304L-54 314C-48 290 -50 266 -64 250Z',
      strands: 'M-88 304Q-88 280 -78 258M-66 304Q-64 280 -70 258',
    },
    { kind: 'braids', lines: 'M-92 50C-104 120 -76 170 -74 240', width: 46 },
    { kind: 'piece', color: '#3C8C84', shape: 'M-94 248L-54 246L-54 262L-92 264Z' },
    {
      kind: 'locks',
      shape:
        'M-78 70C-116 50 -112 -10 -100 -50C-80 -130 90 -136 106 -46Q110 -14 98 10Q86 -4 76 12Q76 40 62 58C68 20 60 -20 44 -54C20 -34 -24 -46 -56 -30C-78 -14 -80 30 -78 70Z',
      strands: 'M-92 44C-102 -30 -60 -62 20 -62M76 12Q82 -30 56 -66M44 -54Q46 -70 44 -84',
      flyaways: 'M100 0Q122 20 114 48M-104 0Q-126 20 -122 46',
    },
  ],
};

const TWEED_CAP: FigurePart[] = [
  {
    shape:
      'M-96 -62C-146 -84 -112 -156 -10 -166C90 -176 164 -116 144 -66Q132 -44 106 -42C60 -76 -40 -82 -96 -62Z',
    lines: 'M8 -164Q-56 -140 -70 -78M8 -164Q20 -120 14 -80M8 -164Q92 -136 102 -56',
    pattern: [
      {
        stripe: range(-150, 150, 44)
          .map((x) => `M${x} -40l70 -140M${x} -180l70 140`)
          .join(''),
        width: 2,
        opacity: 0.3,
        color: IVORY,
      },
    ],
    depth: 16,
    color: TWEED,
  },
  {
    shape: 'M-98 -68C-50 -96 40 -90 80 -58C20 -66 -50 -42 -118 -46Q-114 -60 -98 -68Z',
    depth: 6,
    color: '#646C54',
  },
  { cord: 'M2 -168h12', width: 9, color: '#646C54' },
];

const CARDIGAN: FigurePart[] = [
  {
    shape:
      'M-22 142C-56 154 -92 158 -116 172C-110 230 -128 270 -120 316L-112 400L-128 560L160 560L142 400C156 320 140 230 148 168C120 154 84 150 52 136Q36 172 8 174Q-16 168 -22 142Z',
    shadow: 'M140 170Q110 260 116 310L80 380L112 372L116 560L170 560Z',
    pattern: [
      { shape: 'M-44 130L76 126Q56 250 4 310Q-40 250 -44 130Z', depth: 6, color: '#3C8C84' },
      { cord: 'M-46 146Q-42 250 4 314M78 140Q58 250 4 314L4 560', width: 15, color: '#C48C20' },
      { cord: 'M4 330h.1M4 376h.1M4 422h.1', width: 12, color: LEATHER },
      { shape: createRectangle(62, 330, 24, 90, 3), color: '#D8483C' },
      { cord: 'M74 346v20', width: 8, color: '#B8F080' },
      {
        shape: 'M42 388L116 384L114 452Q80 464 46 456Z',
        lines: 'M44 404L80 403L114 400',
        depth: 6,
      },
    ],
    depth: 13,
  },
  {
    shape:
      'M-22 134Q-16 166 8 174C-4 208 -58 196 -44 146ZM52 126Q40 164 8 174C28 210 90 186 74 138Z',
    depth: 5,
    color: IVORY,
  },
];

const PIPE_BEND = 'M0 70L0 -110C0 -170 -70 -170 -70 -116';
const COPPER_PIPE: FigurePart[] = [
  { cord: PIPE_BEND, width: 28, color: COPPER },
  placeParts([{ stripe: PIPE_BEND, width: 6, color: '#FFD4A8' }], [-6, -3]),
  {
    shape:
      createRectangle(-90, -120, 40, 20, 3) +
      createRectangle(-20, -92, 40, 18, 3) +
      createRectangle(-20, 68, 40, 20, 3),
    finish: 'metal',
    color: GOLD,
  },
];
const DRIP: FigurePart = {
  shape: 'M-70 -90C-62 -74 -56 -68 -60 -58C-66 -48 -82 -54 -81 -66Q-78 -76 -70 -90Z',
  color: WATER,
};
const GUSH: FigurePart = {
  shape:
    'M-82 -98L-58 -98Q-48 -50 -40 -20L-56 -34L-60 10L-74 -24L-92 4L-90 -36L-104 -26Q-88 -60 -82 -98Z',
  highlights: 'M-72 -90L-72 -60L-74 -36',
  color: WATER,
};

const HESTER: Figure = {
  head: {
    skinColor: '#FADCC4',
    face: 'square',
    nose: 'straight',
    eyeShape: 'gentle',
    eyeColor: '#68A878',
    hair: SIDE_PLAIT,
    hairColor: GINGER,
    browWidth: 5.5,
    hasFreckles: true,
    rimColor: RIM_COLOR,
  },
  neckWidth: 66,
  shoulders: { far: [-112, 208], near: [144, 204] },
  arms: {
    color: MUSTARD,
    width: 78,
    cuffWidth: 62,
    handScale: 0.88,
    sleeveRatio: 0.8,
    cuffColor: '#C48C20',
  },
  layers: { torso: CARDIGAN, hat: TWEED_CAP },
  transform: 'translate(6 -6) scale(0.94)',
};

const POSES: FigurePoses = {
  calm: {
    face: { mouthScale: 1.4, irisScale: 0.86, lidDrop: [0.22, 0.18], tilt: 4 },
    far: poseArm([-158, 400], GRIPPING_HAND, [-200, 280], 2, COPPER_PIPE),
    near: poseArm([200, 384], POINTING_HAND, [210, 226], 8),
  },
  happy: {
    face: { mouthScale: 1.4, isFlushed: true, tilt: 7 },
    lean: 1,
    far: poseArm([-168, 376], GRIPPING_HAND, [-204, 230], 2, COPPER_PIPE),
    near: poseArm([222, 330], POINTING_HAND, [222, 164], 4, [createSparkle(26, -140, 28)]),
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.15, lidDrop: [0.5, 0], irisScale: 0.72, tilt: -6 },
    lean: -2,
    far: poseArm([-184, 320], GRIPPING_HAND, [-200, 156], 6, COPPER_PIPE),
    near: poseArm([248, 336], KNUCKLE_GRIP, [150, 450], -84),
  },
  sad: {
    face: { lidDrop: [0.16, 0.42], mouthScale: 1.2, tilt: -11 },
    far: poseArm([-146, 420], GRIPPING_HAND, [-190, 370], -4, [...COPPER_PIPE, DRIP]),
    near: poseArm([196, 380], RESTING_HAND, [66, 280], -50),
  },
  surprised: {
    face: { lidDrop: [-0.24, -0.34], irisScale: 0.58, mouthScale: 1.4, tilt: 1 },
    lean: 3,
    far: poseArm([-158, 396], GRIPPING_HAND, [-196, 262], 0, [GUSH, ...COPPER_PIPE]),
    near: poseArm([198, 388], OPEN_HAND, [218, 238], 14),
    layers: { behindHead: [placeParts(SHOCK_LINES, [-138, -110], -52)] },
  },
};

export default function drawHester(expression: Expression): Drawing {
  return drawFigure(HESTER, POSES, expression);
}
