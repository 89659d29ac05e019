import {
  addContour,
  createEllipse,
  createRadialGradient,
  createRectangle,
  createStar,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { sampleCurve } from '../../../parts/curves';
import {
  BRASS,
  createMaterial,
  createTintedMaterial,
  drawForm,
  drawForms,
} from '../../../parts/form';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawGrin, drawTurnedEyes, drawVillainEye } from '../parts/villainFaces';
import { drawPosedHand } from '../parts/villainHands';

const RIM = '#8CF0FF';
const SKIN = createTintedMaterial('#FFE0C4', '#E8948C', RIM);
const JERSEY = createTintedMaterial('#FFFFFF', '#A8A8E8', RIM);
const TROUSERS = createMaterial('#5068C8', RIM);
const HAIR = createTintedMaterial('#FF9838', '#D04838', '#FFE0A0');
const SACK = createTintedMaterial('#E8BC78', '#B06848', RIM);
const GLOVE = createMaterial('#8C5CD8', RIM);
const SOCK_COLORS = ['#F04860', '#38C8B0', '#FFC838', '#58A0FF', '#F888D0', '#98D848'];

function drawSock(color: string): Drawing {
  return drawForm(
    'M-17 0H17Q14 30 20 58Q22 76 6 84L-30 102Q-50 104-48 86Q-44 76-18 60Q-14 30-17 0Z',
    createMaterial(color),
    7,
    {
      pattern: fillPath(
        `M-20 0H20V12H-20ZM-20 22H20V28H-20ZM-20 36H20V42H-20Z${createEllipse(20, 74, 15)}${createEllipse(-46, 96, 17)}`,
        '#FFFFFF',
        0.85,
      ),
    },
  );
}

function drawPenLid(color: string): Drawing {
  const plastic = createMaterial(color);
  return [
    drawForm('M-12 20L-8-30Q0-46 8-30L12 20Z', plastic, 4, { glints: 'M-3-28L-6 12' }),
    outlinePath(createEllipse(0, 20, 11, 5), INK, plastic.light, 2),
    drawForm('M8-14L18-10V44H13V-4Z', plastic, 2),
  ];
}

function drawSack(): Drawing {
  return [
    drawForm(
      'M70-110Q110-170 130-236Q190-322 284-278Q366-226 346-124Q330-40 240-30Q150-36 80-90Z',
      SACK,
      36,
      {
        lines: 'M92-112Q140-150 166-220M100-102Q170-120 220-170M100-94Q160-74 210-80',
        shadows: 'M92-106Q170-120 220-170Q190-104 92-98Z',
        pattern: drawAt(256, -222, 20, 1, [
          outlinePath('M-28-24H28V24H-28Z', '#D85858', INK),
          strokePath(
            'M-34-12h12M-34 10h12M22-12h12M22 10h12M-10-30v12M10-30v12M-10 18v12M10 18v12',
            INK,
            2.4,
          ),
        ]),
      },
    ),
    fillPath('M250-60L270-100L286-92L310-124L330-100L310-62L280-44Z', SACK.line),
    drawAt(292, -84, -24, 0.8, drawSock('#38C8B0')),
  ];
}

function drawLoot(): Drawing {
  const lids = sampleCurve('M326-4Q300 80 180 60', 4).map(({ point }, index) =>
    drawAt(...point, index * 50 - 40, 0.85, drawPenLid(index % 2 ? '#F04860' : '#58A0FF')),
  );
  const socks = SOCK_COLORS.map((color, index) =>
    drawAt(
      ...getPolarPoint([110, -10], 310, 50 + index * 14),
      index * 16 - 60,
      0.76 - index * 0.04,
      drawSock(color),
    ),
  );
  return [lids, socks];
}

function drawLegs(): Drawing {
  return [
    drawAt(268, 166, -84, 1.05, drawSock('#FFC838')),
    drawForm(
      'M10 60L84 40Q116 110 150 164Q210 134 276 144L278 188Q210 200 150 228Q126 232 110 212Q44 150 10 60Z',
      TROUSERS,
      20,
      {
        lines: 'M150 164Q140 180 142 200M136 152Q120 164 116 184M250 150Q256 170 252 190',
        shadows: 'M10 60H90L100 110L50 140Z',
      },
    ),
    drawAt(-176, 244, 24, 1.15, drawSock('#F888D0')),
    drawForm(
      'M-10 30L82 30Q100 90 56 122Q-20 140-100 132Q-112 196-156 260L-198 242Q-180 170-166 100Q-160 70-126 64Q-60 48-10 30Z',
      TROUSERS,
      22,
      {
        lines:
          'M-100 132Q-112 114-132 112M-86 128Q-90 108-104 98M0 60Q20 84 16 116M-186 220Q-168 232-146 232',
        lights: 'M-150 88Q-90 62-30 54Q-90 78-140 98L-172 190Z',
      },
    ),
  ];
}

function drawStripedForm(path: string, spine: string, stripeCount: number, lines: string): Drawing {
  const stripe = fillPath('M-6-110Q20 0-6 110H10Q36 0 10-110Z', '#302C54');
  return drawForm(path, JERSEY, 18, {
    lines,
    pattern: sampleCurve(spine, stripeCount).map(({ point, angle }) =>
      drawAt(...point, angle, 1, stripe),
    ),
  });
}

function drawTorso(): Drawing {
  return [
    drawStripedForm(
      'M-84-104Q-140-84-180-74L-232-138L-264-116Q-236-56-196-22Q-130-24-70-44Z',
      'M-80-60L-270-110',
      7,
      'M-180-74Q-184-56-194-46',
    ),
    drawStripedForm(
      'M-96-100Q-40-134 44-128Q70-70 62-20L88 38Q40 70-24 60Q-28 20-62-14Q-96-50-96-100Z',
      'M-30-126L30 36',
      6,
      'M-20 20Q20 24 56 0',
    ),
    drawForm('M-28 48Q36 54 84 24L92 44Q40 76-24 70Z', GLOVE, 5),
    drawForm(createRectangle(0, 46, 28, 26, 4), BRASS, 4),
    drawStripedForm(
      'M30-128Q70-130 96-88L146-16Q150 14 118 16L80-30Q30-64 30-128Z',
      'M40-126L130 0',
      6,
      'M100-30L120-6',
    ),
    drawForm('M146-6Q140 20 114 14Q80-20 60-62L94-80Q130-44 146-6Z', GLOVE, 12, {
      lines: 'M80-40Q96-44 106-56',
    }),
    drawForm('M80-118L26-96L6-70L34-74L40-54L90-92Z', SACK, 6),
    drawAt(80, -62, -14, 0.62, drawPosedHand('fist', GLOVE)),
  ];
}

function drawPrize(): Drawing {
  return [
    drawAt(-330, -172, -4, 1.1, flipHorizontally(drawSock('#F04860'))),
    drawAt(-246, -126, -20, 0.7, drawPosedHand('pinch', GLOVE)),
    drawForm('M-272-120L-226-144L-212-118L-256-92Z', GLOVE, 6),
  ];
}

function drawHead(): Drawing {
  return [
    drawForms(
      [
        'M56-14Q110-60 176-50Q140-40 128-20Q90-26 60 2Z',
        'M58-4Q110-10 150 22L116 20L112 34Q90 10 58 8Z',
      ],
      GLOVE,
      5,
    ),
    drawForm('M30-60L108-40L80-24L104 10L72 8L82 46L40 40Z', HAIR, 8),
    drawForm('M-6 70L42 36L48 100Q20 120-10 108Z', SKIN, 10, { shadows: 'M-10 60H50V70L-10 104Z' }),
    drawForm(
      'M-58-50Q-66-20-61 0Q-66 18-58 34Q-46 68-26 96Q-16 100-4 94Q36 72 52 38Q72 34 74 4Q72-10 62-6Q70-80 0-84Q-50-82-58-50Z',
      SKIN,
      9,
      {
        pattern: fillPath('M-70-26L-18-14L66-32L58 10Q30 30-4 20L-18 12Q-40 28-70 16Z', '#3C2C70'),
        lines: 'M58 22Q68 14 66 2',
      },
    ),
    drawTurnedEyes(drawVillainEye('sly', '#20C8D8')),
    fillPath('M-18 14L-34 38L-18 42L-24 35Z', SKIN.deep),
    drawGrin(
      'M-42 50Q0 56 40 32Q26 74-10 76Q-32 72-42 50Z',
      'M-38 58Q0 70 34 46M14 50L18 62L22 46',
    ),
    drawForm(
      'M-50-66Q-90-56-104-26L-74-34Q-84-14-78 6Q-66-22-48-32Q-44-14-26 0Q-26-24-12-38Q0-22 22-18L16-38Q40-32 54 6L68-40L40-76Z',
      HAIR,
      8,
      { lines: 'M-40-60Q-50-46-48-32M0-60Q-10-50-12-38', glints: 'M-76-44L-58-52M-34-44L-32-28' },
    ),
    drawForm('M-60-66Q-50-124 16-124Q70-130 104-96Q84-84 74-48Z', TROUSERS, 14, {
      lines: 'M40-112Q66-102 74-80',
    }),
    drawForm('M-68-74Q0-98 78-60L74-34Q0-70-68-50Z', TROUSERS, 6, {
      pattern: strokePath(
        range(-60, 80, 11)
          .map((x) => `M${x}-100l-3 70`)
          .join(''),
        TROUSERS.deep,
        2,
      ),
    }),
  ];
}

export default function drawPettyLarry(): Drawing {
  return [
    outlinePath(
      createStar(-290, -140, 98, 62, 12),
      createRadialGradient([
        [0.3, '#FFFCE0'],
        [1, '#FFC040'],
      ]),
      '#FFF0B0',
      3,
    ),
    drawLines('M-90 190Q0 220 90 216M-110 240Q-30 262 30 256', 6, RIM, 0.7),
    addContour([
      drawSack(),
      drawLegs(),
      drawTorso(),
      drawPrize(),
      drawAt(-60, -212, -8, 1.16, drawHead()),
      drawLoot(),
    ]),
  ];
}
