import {
  createStar,
  IVORY,
  LEATHER,
  placePath,
  repeatAlongPath,
  type Drawing,
  type HairLayer,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND } from '../../../parts/castHands';
import {
  drawFigure,
  poseArm,
  type Figure,
  type FigurePose,
  type FigurePoses,
} from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { createAccordion } from '../parts/castProps';

const MUSTARD = '#E0AA34';
const RED = '#DA4242';
const HAIR_COLOR = '#664644';

const FRINGE: HairLayer = {
  kind: 'locks',
  shape:
    'M-80 58C-106 20 -100 -40 -88 -70L100 -70C112 -30 108 0 98 14Q84 -4 74 14L64 46Q66 10 58 -12Q36 -14 20 -40L22 -22Q0 -28 -12 -50Q-24 -28 -44 -20L-40 -34Q-54 -16 -70 -10Q-80 20 -80 58Z',
  strands:
    'M-40 -34Q-30 -48 -26 -66M20 -40Q14 -52 12 -66M58 -12Q52 -40 40 -62M86 0Q84 -30 70 -58M-86 20Q-86 -30 -62 -58',
};

/** `lift` raises the ends of the plaits. */
function createPlaits(lift: number): HairStyle {
  const endX = 128 + lift * 0.6;
  const endY = 132 - lift;
  const placeOnEnds = (path: string): string =>
    placePath(path, [-endX, endY], 40 + lift) + placePath(path, [endX + 16, endY], -40 - lift);
  return {
    label: 'Two plaits',
    back: [
      { kind: 'piece', shape: placeOnEnds('M-8 6Q-24 30 -16 52L-6 42L2 60L8 42L18 48Q22 26 8 6Z') },
      {
        kind: 'braids',
        lines: `M-82 30Q-94 100 ${-endX} ${endY}M92 30Q108 100 ${endX + 16} ${endY}`,
        width: 32,
      },
      { kind: 'piece', shape: placeOnEnds('M0 12L-26 -2L-24 26ZM0 12L26 -2L24 26Z'), color: RED },
    ],
    front: [FRINGE],
  };
}

const BOBBLE_HAT: FigurePart[] = [
  {
    shape: 'M-96 -66C-96 -180 104 -186 110 -58Z',
    lines:
      'M-56 -90Q-46 -130 -10 -150M-10 -96Q-4 -130 10 -150M40 -94Q42 -126 28 -150M80 -84Q74 -122 46 -146',
    depth: 18,
    color: RED,
  },
  { shape: createStar(34, -176, 42, 36, 22), depth: 11, color: IVORY },
  {
    shape: 'M-104 -78Q0 -122 116 -70Q124 -48 114 -26Q0 -76 -102 -34Q-112 -56 -104 -78Z',
    pattern: [
      {
        stripe: repeatAlongPath('M0 -24L0 24', 'M-100 -57Q0 -98 116 -48', 15),
        width: 3,
        color: '#9A2438',
      },
    ],
    depth: 7,
    color: RED,
  },
];

const BIG_COAT: FigurePart[] = [
  {
    shape: 'M-20 130Q-60 146 -84 170L-104 400L-124 580L152 580L132 400L112 166Q86 144 50 126Z',
    lines: 'M0 180L-6 400L-8 570',
    pattern: [{ cord: 'M14 440h.1M14 490h.1', width: 20, color: LEATHER }],
    shadow: 'M-120 300L140 300L140 410L84 400L100 500L56 400L-40 404L-76 500L-66 404L-120 410Z',
    depth: 22,
  },
  {
    shape:
      'M-40 104Q-24 136 6 146C-10 196 -70 196 -84 160Q-70 120 -40 104ZM66 96Q46 134 6 146C30 196 100 190 114 152Q98 112 66 96Z',
    depth: 8,
    color: '#EEC45C',
  },
];

const NETTIE: Figure = {
  head: {
    skinColor: '#D49C6E',
    face: 'round',
    eyeShape: 'round',
    eyeColor: '#8A5A2C',
    hair: createPlaits(0),
    hairColor: HAIR_COLOR,
    browWidth: 6,
    rimColor: '#DCE6A0',
  },
  neckWidth: 44,
  shoulders: { far: [-78, 198], near: [106, 194] },
  arms: {
    color: MUSTARD,
    width: 62,
    cuffWidth: 66,
    handScale: 0.58,
    sleeveRatio: 1.3,
    cuffColor: '#EEC45C',
  },
  layers: {
    nape: [{ shape: 'M-40 104L66 96L70 150L-44 150Z', color: '#A87424' }],
    torso: BIG_COAT,
    hat: BOBBLE_HAT,
  },
  transform: 'translate(0 20) scale(0.92)',
};

/** Her hands follow the ends of an accordion whose bellows are `width` wide and centred on `y`. */
function holdAccordion(width: number, y: number): FigurePose {
  const reach = width * 0.55 + 68;
  return {
    far: poseArm([-reach - 58, 306], RESTING_HAND, [14 - reach, y + 8], 58),
    near: poseArm([reach + 78, 306], RESTING_HAND, [6 + reach, y + 10], -58),
    layers: { front: [placeParts(createAccordion(width), [10, y], 0, 1.1)] },
  };
}

const POSES: FigurePoses = {
  calm: {
    ...holdAccordion(108, 244),
    face: {
      mouth: 'flat',
      mouthScale: 0.7,
      lidDrop: [0.16, 0.1],
      brow: 'M-22 -26C-8 -30 12 -33 28 -31',
      tilt: 3,
    },
  },
  happy: {
    ...holdAccordion(172, 266),
    face: { mouthScale: 1.2, isFlushed: true, tilt: 8 },
    head: { hair: createPlaits(30) },
    lean: 4,
  },
  fierce: {
    ...holdAccordion(60, 244),
    face: { mouth: 'frown', mouthScale: 1.1, lidDrop: [0.52, 0.14], isFlushed: true, tilt: -5 },
    head: { hair: createPlaits(20) },
    lean: -4,
  },
  sad: {
    ...holdAccordion(72, 222),
    face: { hasTears: true, mouthScale: 0.85, tilt: -12 },
  },
  surprised: {
    ...holdAccordion(156, 280),
    face: { irisScale: 0.74, mouthScale: 1.2, tilt: -1 },
    head: { hair: createPlaits(66) },
  },
};

export default function drawNettie(expression: Expression): Drawing {
  return drawFigure(NETTIE, POSES, expression);
}
