import {
  addContour,
  applyTransform,
  createEllipse,
  createStar,
  createTube,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { BRASS, createMaterial, drawForm, drawForms, STEEL } from '../../../parts/form';
import { drawNeon } from '../../../parts/glows';
import { parsePoints } from '../../../parts/parsing';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawFace } from '../parts/face';
import { drawClaw, drawHand, drawSandalledFoot, drawWrappedLimb } from '../parts/limbs';
import { CRIMSON, drawCloudCurl, TIMBER } from '../parts/props';

const RIM = '#A0FFE8';
const JACKET = createMaterial('#2C7C9C', RIM);
const TROUSERS = createMaterial('#C8C0D8', RIM);
const WOOD = createMaterial('#E2AC6C', '#FFF0C0');
const GESSO = createMaterial('#FFF6EC', RIM);
const HAIR = createMaterial('#38305C', RIM);
const CLOUD = createMaterial('#A898DC', '#F0E0FF');

function drawJointedLimb(joints: string, width: number): Drawing {
  const points = parsePoints(joints);
  const bones = points.slice(1).map(([x, y], index) => {
    const [startX, startY] = points[index] ?? [x, y];
    return createTube([
      [startX, startY, width * 0.7],
      [(startX * 2 + x) / 3, (startY * 2 + y) / 3, width],
      [x, y, width * 0.55],
    ]);
  });
  return [
    drawForms(bones, WOOD, 9),
    points.map((point) =>
      drawForm(createEllipse(...point, width * 0.46), TIMBER, 5, {
        pattern: fillPath(createEllipse(...point, 4), INK),
      }),
    ),
  ];
}

function drawLegs(): Drawing {
  const stripes = strokePath(
    range(-260, 260, 16)
      .map((x) => `M${x * 0.3} 60L${x} 290`)
      .join(''),
    TROUSERS.deep,
    4,
    0.55,
  );
  return [
    drawAt(-96, 290, -48, 0.95, drawSandalledFoot(GESSO)),
    drawAt(212, 300, -100, 0.95, drawSandalledFoot(GESSO)),
    drawJointedLimb('-130 180, -98 284', 32),
    drawJointedLimb('110 250, 206 300', 32),
    drawForm('M0 70L70 60Q140 150 176 230L134 244L120 280L60 276Q20 190-10 130Z', TROUSERS, 24, {
      pattern: stripes,
      lines: 'M50 100L134 244',
    }),
    drawForm(
      'M-24 64L46 80Q30 160-60 180L-70 228L-120 214L-168 226Q-186 160-160 124Q-90 84-24 64Z',
      TROUSERS,
      24,
      { pattern: stripes, lines: 'M-10 96Q-100 120-120 214' },
    ),
  ];
}

function drawCrest(): Drawing {
  return [
    strokePath(createEllipse(0, 0, 20), '#FFFFFF', 3),
    fillPath('M0-16A16 16 0 0 0 0 16Z', '#60E080'),
    fillPath('M0-16A16 16 0 0 1 0 16Z', '#C8CCDC'),
  ];
}

function drawJacket(): Drawing {
  return [
    drawForm('M-50-84L60-84L74 76L-26 84Z', GESSO, 18, {
      pattern: strokePath('M-26-84L12-14M44-88L-8 30', CRIMSON.base, 10),
    }),
    drawForm('M-30 52L74 42L78 74L-28 86Z', BRASS, 7),
    drawForm(
      'M-30-92Q-100-84-190-110Q-216-30-196 56Q-140 70-104 40L-80-10Q-70 60-86 120L-30 96Q-14 0-30-92Z',
      JACKET,
      26,
      {
        pattern: [
          drawAt(-146, -40, 0, 1, drawCrest()),
          strokePath('M-32-92Q-16 0-32 100', HAIR.base, 22),
        ],
        lines: 'M-84-80L-80-6',
        shadows: 'M-90-60Q-110 20-170 56Q-100 50-80-10ZM-190-90Q-170-10-190 40Q-200-20-190-90Z',
        lights: 'M-40-90Q-110-80-188-108L-186-88Q-110-66-40-90Z',
      },
    ),
    drawForm(
      'M46-92Q110-110 184-160Q236-90 236 0Q190 34 144 16L112-30Q116 40 156 90L84 90Q50 10 46-92Z',
      JACKET,
      26,
      {
        pattern: [
          drawAt(172, -70, 0, 1, drawCrest()),
          strokePath('M48-92Q52 10 86 92', HAIR.base, 22),
        ],
        lines: 'M104-104L112-26',
        shadows: 'M108-90Q140-10 196 20Q130 30 112-30Z',
        lights: 'M56-94Q120-112 182-158L192-140Q130-98 56-94Z',
      },
    ),
    drawWrappedLimb('-24 6 8, 20 24 8, 62 0 8', GESSO),
    drawForm(createStar(20, 24, 25, 19, 14), GESSO, 7),
  ];
}

function drawPaintedEye(): Drawing {
  return [
    outlinePath('M-23 7Q-14-20 8-17Q24-14 26 0Q10 20-23 7Z', '#1C1030', CRIMSON.base, 4),
    drawGlow(2, -2, 28, 26, '#60FFD0'),
    strokePath(createEllipse(2, -2, 8), '#D8FFF4', 3.5),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm('M-64-20Q-76-92 8-94Q90-88 80 0L60 30Z', HAIR, 12),
    drawForm(createLimb('44 -88 20, 40 -120 24, -14 -112 26'), HAIR, 7, {
      glints: 'M-10-118L34-128',
    }),
    drawFace(GESSO, [
      fillPath(createEllipse(42, 26, 11) + createEllipse(-50, 26, 8, 10), '#FF7C8C'),
      fillPath('M-60-34Q-40-70-10-50Q30-76 64-16V-90H-60Z', HAIR.base),
      strokePath('M30-54L20-38L30-28L24-16M20-38L8-34', INK, 2),
    ]),
    drawAt(22, 0, 0, 1, drawPaintedEye()),
    applyTransform('translate(-36 1) scale(-0.66 0.92)', drawPaintedEye()),
    fillPath(createEllipse(6, -30, 8, 4.5) + createEllipse(-32, -28, 6, 4.5), INK),
    drawMouth('M-46 38Q-6 52 44 34L28 56L22 92L-30 96L-34 58Z', '#30C8A0'),
    drawTeeth('M-32 45Q-4 51 28 42', 6, 15, 10, BRASS),
    drawTeeth('M-24 88Q-4 90 16 84', 5, -14, 9, BRASS),
    drawForm('M-34 86Q-4 92 26 82L22 106Q-10 126-30 110Z', GESSO, 6, {
      pattern: strokePath('M-34 87Q-4 93 26 83', CRIMSON.base, 8),
    }),
  ];
}

function drawKeyRing(): Drawing {
  const key = drawForm('M-16 0L0-16L16 0L5 16V84H26V96H14V104H28V118H-5V16Z', BRASS, 5, {
    pattern: fillPath(createEllipse(0, 0, 6), INK),
  });
  return [
    strokePath(createEllipse(0, 0, 44), STEEL.base, 8),
    drawCopies('-28 34 24 1.1, 30 32 -34 1, 0 46 -4 1.3', key),
  ];
}

function drawArms(): Drawing {
  return [
    drawForms(
      ['M-250-92Q-300-190-372-214Q-330-150-280-66Z', 'M276-30Q350 30 352 150Q316 60 262-4Z'],
      STEEL,
      12,
    ),
    drawJointedLimb('-190 -76, -262 -84, -290 6', 34),
    drawAt(-290, 118, 0, 1, drawKeyRing()),
    drawAt(-290, 18, 184, 0.7, drawClaw(WOOD, STEEL)),
    drawJointedLimb('200 -70, 286 -20, 306 -110', 32),
    drawAt(306, -122, -8, 0.7, drawHand('open', WOOD)),
    drawAt(300, -214, 20, 1, [
      drawForm('M-52-10H52Q40 16 14 18V26H-14V18Q-40 16-52-10Z', CRIMSON, 8),
      outlinePath(createEllipse(0, -10, 52, 10), '#DCFFF8', BRASS.base, 4),
    ]),
  ];
}

export default function drawBorrowedCousin(): Drawing {
  return [
    drawNeon(
      'M-220-320L-262-84M-260-320L-296 0M-150-320L-186-108M-110-320L-150 130M10-330L0-250M150-320L184-158M226-320L286-20M200-320L250 60L212 296',
      '#40E8C0',
      2,
    ),
    addContour([
      drawLegs(),
      drawArms(),
      drawJointedLimb('8 -84, -10 -130', 36),
      drawJacket(),
      drawAt(-40, -180, -30, 1.12, drawHead()),
      drawCopies(
        '-150 -344 4 0.7, 110 -342 -4 0.72, -20 -350 0 0.62, -260 -316 0 1.05, 210 -322 0 0.98',
        drawCloudCurl(CLOUD),
      ),
    ]),
    drawLines('M344-206Q384-170 366-70M368-60L364-30M362-14L361 2', 12, '#C8FFF4'),
    drawSparks(8, 7, [-370, 150, -200, 340], '#FFE9A0'),
  ];
}
