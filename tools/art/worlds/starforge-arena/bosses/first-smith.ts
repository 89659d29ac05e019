import {
  addContour,
  addMirror,
  applyTransform,
  clipToPath,
  createEllipse,
  createStar,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  sampleSpine,
  strokePath,
  type Drawing,
  type SpinePoint,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawWavyFlames } from '../../../parts/flames';
import { createEvenGradient } from '../../../parts/gradients';
import { parsePoints } from '../../../parts/parsing';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { drawShockRing } from '../parts/effects';
import { drawEye, drawMouth } from '../parts/face';
import {
  drawAnvil,
  drawHalo,
  drawHammer,
  drawNewStar,
  FORGE_LIGHT,
  paintGold,
  paintIron,
} from '../parts/forge';
import { drawFist, drawOpenHand } from '../parts/hands';
import { createPainter } from '../parts/painter';
import { drawTug } from '../parts/props';

const paintSkin = createPainter('#7C9CF0', FORGE_LIGHT, '#3A3498');
const paintApron = createPainter('#B0562C', FORGE_LIGHT);
const paintHair = createPainter('#FFE27A', '#FFFFFF', '#FF8A2E');

function drawMoltenSeams(path: string): Drawing {
  return [
    strokePath(path, '#FF8A1E', 9, 0.6),
    strokePath(path, '#FFF6C8', 3),
    parsePoints(path).map(([x, y]) => fillPath(createStar(x, y, 9, 3), '#FFFFFF')),
  ];
}

function drawCoat(): Drawing {
  const lining =
    'M110-40C200-40 250 20 340 20Q316 70 356 130Q290 130 290 210Q220 170 150 230C150 130 130 50 110-40Z';
  const paintWool = createPainter('#D8304C', FORGE_LIGHT);
  return [
    paintWool('M170-50C240-90 290-60 340-120L376-84C330-10 260-20 220 0Z', {
      lines: 'M240-50Q290-44 324-76',
      detail: strokePath('M330-118L374-72', '#FFD35E', 14),
    }),
    paintWool('M90-70C210-86 260 0 372-6Q340 70 380 148Q310 150 308 240Q220 196 130 256Z'),
    fillPath(lining, createEvenGradient(['#120C48', '#2C48C8', '#B04CE0'])),
    clipToPath(lining, [
      drawGlow(272, 90, 60, 44, '#FFFFFF', 1),
      applyTransform('translate(272 90) rotate(-28)', [
        drawShockRing(58, 24, 9, '#FFFFFF'),
        applyTransform('rotate(180)', drawShockRing(38, 14, 7, '#FFFFFF')),
      ]),
      drawSpecks(8, 70, [150, -30, 350, 220], '#FFFFFF'),
    ]),
    parsePoints('M346 38L342 76L360 122L318 156L300 198').map(([x, y]) =>
      outlinePath(createEllipse(x, y, 7), '#FFD35E', INK, 2),
    ),
  ];
}

function drawHammerArm(): Drawing {
  return [
    paintSkin('M-80-100C-130-150-190-150-226-170L-270-130C-240-70-160-40-90-20Z', {
      depth: 22,
      lines: 'M-216-124Q-170-84-124-90',
    }),
    paintSkin(
      'M-274-134C-284-190-230-236-196-280L-156-258C-180-210-196-160-226-124Q-256-110-274-134Z',
      {
        depth: 20,
        detail: paintGold('M-226-268L-150-236L-176-180L-220-172L-262-214Z', {
          depth: 12,
          gloss: 3,
        }),
      },
    ),
    applyTransform('translate(-168 -292) rotate(6) scale(.5)', drawFist(paintSkin)),
  ];
}

function drawStarArm(): Drawing {
  return [
    paintSkin('M96-30L166-30C196 10 216 60 214 104L166 122C130 90 100 40 96-30Z', {
      depth: 22,
      lines: 'M150 20Q170 50 166 86',
    }),
    paintSkin('M80-56C120-80 176-56 180 0Q150 30 112 26Q78-10 80-56Z', {
      depth: 18,
      detail: drawMoltenSeams('M108-42L142-38L152-8L124 2'),
    }),
    paintSkin('M214 92C226 140 170 180 90 212L62 166C110 130 150 80 214 92Z', {
      depth: 20,
      detail: paintGold('M70 146L124 106L150 140L160 190L100 220Z', { depth: 12, gloss: 3 }),
    }),
    applyTransform('translate(80 190) rotate(-106) scale(-1.3 1.3)', drawOpenHand(paintSkin)),
  ];
}

function drawBody(): Drawing {
  return [
    createPainter('#F4E8D4', FORGE_LIGHT)(
      'M-90 90H70C120 150 140 220 170 280H-200L-290 200Q-230 206-250 150Q-160 170-90 90Z',
      { depth: 26, lines: 'M-110 140Q-160 190-230 190M-110 180Q-140 230-200 240' },
    ),
    paintSkin('M-30-130H34L44-78L120-52C120 10 70 50 56 110H-84C-84 50-130-10-110-98L-36-92Z', {
      depth: 24,
      shadow: 'M-34-130H40V-84L-26-60Z',
      lines: 'M-80-72Q-40-70-14-52M10-50Q44-58 76-46',
    }),
    paintSkin('M-66-96C-84-140-140-146-168-112Q-160-60-104-36Q-70-56-66-96Z', {
      depth: 16,
      detail: drawMoltenSeams('M-140-110L-108-112L-96-82L-120-68'),
    }),
    strokePath('M-80-34L-44-92M56-16L50-74', '#5A2C1C', 13),
    paintApron(
      'M-92-40Q-10-20 68-22C80 20 56 60 54 100C90 160 96 220 100 290H-150C-130 200-110 150-80 96C-84 50-112 10-92-40Z',
      {
        depth: 24,
        lines: 'M-74 44Q-40 62-10 56',
        detail: [
          drawGlow(-50, 130, 170, 170, '#FFC23D', 1),
          strokePath('M-92-32Q-10-12 68-14', '#FFD35E', 5),
        ],
      },
    ),
    applyTransforms(
      ['translate(-78 -32)', 'translate(54 -16)'],
      paintGold(createEllipse(0, 0, 12), { depth: 4 }),
    ),
  ];
}

function drawBraid(): Drawing {
  const spine: SpinePoint[] = [
    [-30, -150, 70],
    [-130, -30, 66],
    [-230, 10, 58],
    [-300, 70, 44],
  ];
  return [
    drawWavyFlames([
      [-300, 70, -370, 200, 60, 14],
      [-300, 70, -376, 20, 40, -10],
      [-300, 70, -290, 190, 44, -10],
    ]),
    times(11, (index) => {
      const { x, y, width, angle } = sampleSpine(spine, 1 - index / 10);
      return applyTransform(
        `translate(${x} ${y}) rotate(${angle - 90}) scale(${width / 60})`,
        addMirror(paintHair('M26-34Q44 6-4 30Q-8-10 26-34Z', { depth: 8 })),
      );
    }),
  ];
}

function drawHead(): Drawing {
  const lens = paintIron(createEllipse(0, 0, 21, 18), {
    depth: 4,
    detail: [
      outlinePath(createEllipse(0, 0, 14, 11), createEvenGradient(['#0C6A6A', '#5CF0C8']), INK),
      strokePath('M-7 3L1-6', '#FFFFFF', 3),
    ],
  });
  return [
    paintHair(
      'M-66 0C-100-80-30-124 30-108C70-100 84-70 116-72Q104-50 84-46Q100-20 126-20Q104 2 78-4Q80 30 100 44C60 50 20 30-66 0Z',
      { depth: 12, lines: 'M50-84Q66-56 84-46M60-40Q66-14 78-4' },
    ),
    paintSkin(
      'M-52-50C-60-20-54-6-57 8C-54 36-36 62-14 72C14 68 42 48 52 18Q72 8 68-16L56-12L56-44C40-90-36-92-52-50Z',
      {
        depth: 10,
        light: 'M-60-40H40Q44 30-14 66L-60 40Z',
        lines: 'M-20 12Q-28 24-18 27M6 13Q24 17 38 9',
        detail: fillPath(createStar(-17, -34, 13, 4), '#FFFFFF'),
      },
    ),
    applyTransforms(
      ['translate(19 -4) scale(.78 .8)', 'translate(-38 -2) scale(-.5 .74)'],
      drawEye('#FFA81E', '#FFF8D8'),
    ),
    drawTaperedArcs('M-8-12Q18-30 50-32M-24-10Q-38-24-57-26', '#8C3410', 7),
    drawMouth(
      'M-32 41Q-10 45 20 34Q8 58-14 57Q-26 52-32 41Z',
      'M-34 34H22V40Q-8 56-34 47Z',
      createEllipse(-8, 61, 10, 4),
    ),
    paintHair(
      'M-64 30C-90-60-50-108 10-102C56-96 76-56 60 0Q50-30 36-46Q0-40-22-58Q-44-46-54-26Q-62 0-64 30Z',
      { depth: 8 },
    ),
    strokePath('M-62-58Q0-84 64-52', '#5A2C1C', 11),
    applyTransforms(['translate(-40 -72) rotate(-20) scale(.8 1)', 'translate(2 -76)'], lens),
    strokePath(createEllipse(62, 28, 9, 13), '#FFD35E', 4),
  ];
}

export default function drawFirstSmith(): Drawing {
  return [
    drawHalo(),
    addContour(
      [
        drawCoat(),
        drawBraid(),
        drawHammer(),
        drawHammerArm(),
        drawBody(),
        drawAnvil(),
        drawStarArm(),
        applyTransform('translate(2 -154) rotate(5) scale(1.16)', drawHead()),
      ],
      3.5,
    ),
    drawNewStar(),
    applyTransforms(
      [
        'translate(-320 -300) rotate(10) scale(-.4 .4)',
        'translate(300 320) rotate(12) scale(.45)',
        'translate(-290 336) rotate(-14) scale(-.34 .34)',
      ],
      drawTug(),
    ),
  ];
}
