import {
  clipToPath,
  createEllipse,
  createLayers,
  createPolygon,
  createRectangle,
  fillPath,
  FIST,
  getPolarPoint,
  OPEN_HAND,
  outlinePath,
  type Character,
  type Drawing,
  type HairStyle,
  type Hand,
  type Item,
  type Point,
  type RaisedArm,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';
import range from 'lodash/range';

import { drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { BACK_OF_FIST } from '../../../parts/castHands';
import { drawAt } from '../../../parts/placement';

const RUST = '#B4582E';
const ROPE = '#E4C888';
const BRISTLE_ANGLES = range(140, 410, 15);

const BRISTLES = BRISTLE_ANGLES.flatMap((angle, index) => [
  getPolarPoint([6, -26], 112, angle - 7),
  getPolarPoint([6, -26], 156 + 16 * Math.cos(index * 2.4), angle + 4 * Math.sin(index * 1.7)),
]);

const BURR_HAIR: HairStyle = {
  label: 'Burr',
  back: [
    {
      kind: 'locks',
      shape: createPolygon([...BRISTLES, [40, 70]]),
      strands: 'M-104 -40L-90 -36L-70 -34M116 -40L100 -36L80 -34',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-80 20L-102 -10L-92 -24L-118 -52L-90 -64L-102 -102L-66 -100L-62 -140L-28 -120L-4 -156L18 -122L56 -144L62 -108L104 -110L96 -72L128 -52L102 -32L112 0L80 2L68 30L60 -30L48 -22L40 -56L20 -34L8 -62L-16 -26L-26 -60L-48 -34L-54 -56L-74 -24Z',
      strands:
        'M40 -56L30 -76L16 -90M8 -62L6 -76L6 -90M-26 -60L-16 -78L-4 -90M-54 -56L-38 -78L-16 -92',
      highlights:
        'M-50 -80L-66 -84L-86 -92M-30 -100L-42 -110L-54 -126M0 -106L-2 -122L-4 -140M34 -100L42 -114L50 -130M60 -82L76 -90L92 -100',
    },
  ],
};

const QUILT: Item = {
  nape: [
    {
      shape: 'M-130 170C-150 90 -90 60 14 60C120 56 186 90 166 170Z',
      shadow: 'M-100 170Q-110 84 14 80Q146 84 136 170Z',
    },
  ],
  clothes: [
    {
      shape:
        'M-110 150C-210 200 -220 340 -176 450Q-216 520 -210 610L246 610Q250 520 214 450C256 340 244 190 144 146L10 170Z',
      shadow:
        'M144 146C244 190 256 340 214 450Q250 520 246 610L160 610Q180 520 150 460Q210 300 144 146Z',
      lines:
        'M-180 230Q0 380 190 440M-196 350Q-120 420 -50 456M-40 220Q110 320 230 340M214 230Q20 380 -150 444M232 350Q150 420 80 458M60 220Q-80 310 -198 330M-110 480L-130 540L-136 600M110 480L126 540L130 600',
      finish: 'graded',
    },
    {
      shape: 'M60 496L140 490L146 552L64 558Z',
      lines: 'M80 486L80 496L81 506M116 482L116 492L117 502',
      color: '#3C4494',
    },
    { shape: 'M-132 116Q-70 130 20 186L-10 244Q-110 214 -146 160Z', color: '#D88A50' },
    {
      shape: 'M164 106Q80 140 -40 196Q-56 226 -26 250Q120 224 180 156Z',
      shadow: 'M174 136L180 156Q120 224 -26 250L-40 232Q100 206 174 136Z',
      color: '#D88A50',
    },
    {
      motif: 'M-16 8C-16 -6 0 -12 16 -8C16 6 0 12 -16 8Z',
      along: 'M-170 448Q14 490 216 446M-10 476Q-40 510 -36 560M0 476Q20 510 14 546',
      spacing: 22,
      color: ROPE,
    },
    { shape: createEllipse(-4, 470, 22, 17), color: ROPE },
  ],
  skin: [
    {
      patch: createEllipse(40, 56, 19, 14) + createEllipse(-63, 56, 15, 13),
      color: '#F4605C',
      opacity: 0.6,
    },
  ],
};

/** Each mouth covers the standard one, and the tooth hangs from its upper lip at `toothY`. */
const GAPPED_MOUTHS: Record<Expression, { shape: string; toothY: number }> = {
  calm: { shape: 'M-32 73Q-12 79 10 69Q-10 82 -32 73Z', toothY: 77 },
  happy: { shape: 'M-38 67Q-12 72 16 64C14 104 -34 106 -38 67Z', toothY: 69 },
  fierce: { shape: 'M-36 68Q-12 62 14 66Q24 82 16 94Q-10 100 -34 94Q-42 82 -36 68Z', toothY: 65 },
  sad: { shape: 'M-32 84Q-26 70 -12 72Q4 70 10 86Q-12 78 -32 84Z', toothY: 72 },
  surprised: { shape: createEllipse(-12, 82, 17, 16), toothY: 67 },
};

function createQuiltedArm(hand: Hand, position: Point, angle: number): RaisedArm {
  return { hand, position, angle, forearmTransform: 'translate(0 50) scale(1.3 0.55)' };
}

const BURR: Character = {
  age: 'child',
  skinColor: '#FBE6DC',
  face: 'round',
  eyeShape: 'bold',
  browWidth: 8,
  eyeColor: '#9CAAC8',
  hair: BURR_HAIR,
  hairColor: '#40405F',
  build: 'small',
  top: { color: RUST, sleeves: 'long', neckline: 'crew', cuffColor: '#D88A50' },
  lean: 0,
  gesture: createQuiltedArm(FIST, [-110, 240], 28),
  nearGesture: createQuiltedArm(FIST, [-80, 270], 40),
  rimColor: '#FF7A8A',
  facePoses: {
    calm: { mouthScale: 0.1, lidDrop: [0.2, 0.1], brow: 'M-24 -22C-10 -26 12 -32 30 -30' },
    happy: { mouthScale: 0.1, tilt: 6 },
    fierce: { mouthScale: 0.1, irisScale: 0.7, tilt: -9 },
    sad: { mouthScale: 0.1, hasTears: true, irisScale: 1.12, tilt: -12 },
    surprised: { mouthScale: 0.1, irisScale: 0.56, lidDrop: [-0.3, -0.3] },
  },
  layers: createLayers([[QUILT, RUST]]),
};

const POSES: BodyPoses = {
  happy: {
    gesture: createQuiltedArm(FIST, [-260, 150], -26),
    nearGesture: createQuiltedArm(FIST, [-270, 150], -26),
  },
  fierce: {
    gesture: createQuiltedArm(FIST, [-250, 170], -22),
    nearGesture: createQuiltedArm(FIST, [-50, 260], 46),
  },
  sad: {
    gesture: createQuiltedArm(BACK_OF_FIST, [-110, 170], 22),
    nearGesture: createQuiltedArm(BACK_OF_FIST, [-20, 300], 70),
  },
  surprised: {
    gesture: createQuiltedArm(OPEN_HAND, [-270, 220], -34),
    nearGesture: createQuiltedArm(OPEN_HAND, [-280, 220], -34),
  },
};

export default function drawBurr(expression: Expression): Drawing {
  const { shape, toothY } = GAPPED_MOUTHS[expression];
  const face = [
    outlinePath(shape, '#5E1730', '#4A2030', 2),
    clipToPath(shape, fillPath(createEllipse(-10, 100, 18, 13), '#EE8088')),
    outlinePath(createRectangle(-18, toothY, 12, 13, 2), '#FFFFFF', '#4A2030', 1.6),
  ];
  return drawAt(0, -62, 0, 1, drawPosedCharacter(BURR, POSES, expression, { face }));
}
