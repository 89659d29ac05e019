import {
  addContour,
  createEllipse,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawFlame } from '../../../parts/flames';
import { drawSparkle } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { createLobes, createTufts } from '../../../parts/outlines';
import { drawCopies } from '../../../parts/placement';
import { scatterAlongPath } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawFangs, drawFist, drawHand } from '../parts/anatomy';
import { drawAdoringEye, drawAntenna, drawEyespot, HEART } from '../parts/mothFeatures';
import { createShader } from '../parts/painting';

const shadeForm = createShader('#FFB3D9');
const FUR = '#FFF0DC';
const CHITIN = '#8468C8';

function drawScorchMark(): Drawing {
  const hole = createLobes('M-20 0Q-16-20 6-16Q28-4 14 14Q-12 22-20 0Z', 13);
  return [drawGlow(0, 0, 62, 56, '#3A1410', 1), outlinePath(hole, '#25101C', '#FF9A3C', 3)];
}

function drawWingPair(): Drawing {
  const foreMargin = 'M335-290Q352-120 270-30Q230 6 170 16';
  return [
    shadeForm(
      'M10 10C100 0 220 10 262 62Q276 96 252 118Q244 156 208 172C188 220 215 270 250 300C190 316 150 250 130 200C70 170 25 100 10 10Z',
      '#E98FB4',
      {
        depth: 18,
        pattern: [
          drawGlow(60, 60, 170, 150, '#FFE2B8', 1),
          strokePath('M266 50Q262 130 204 170Q180 230 240 306', '#7A3478', 38),
          drawInk('M230 40Q236 110 178 156Q154 210 190 280', FUR, 8),
          drawCopies('150 104 -40 0.66', drawEyespot()),
        ],
        shadows: 'M0 0H270V44Q140 62 20 50Z',
        lines: 'M20 24Q140 40 250 104M20 30Q70 140 160 200',
      },
    ),
    shadeForm(
      'M10-10C60-150 190-270 335-285Q358-240 338-200Q348-158 322-128Q324-86 294-62Q284-22 246-12C170 26 60 24 10 20Z',
      '#F7B2BE',
      {
        depth: 20,
        pattern: [
          drawGlow(130, -80, 190, 150, '#FFF3C8', 1),
          fillPath(createTufts('M0-60L70-130Q120-60 96 30L0 30Z', 24, -20), '#C9699F'),
          strokePath(foreMargin, '#7A3478', 58),
          scatterAlongPath(foreMargin, 36, [
            fillPath(createEllipse(0, 13, 8, 5), '#FFD7E6'),
            strokePath('M-18 30Q0 52 18 30', '#B8508E', 6),
          ]),
          drawInk(
            'M20-10Q150-190 330-250M20-4Q190-130 330-190M20 0Q190-70 316-122M20 4Q170-20 290-58M24 10Q140 10 240-12',
            '#7A3478',
            3.4,
            0.7,
          ),
          drawCopies('212 -130 38', drawEyespot()),
          drawCopies('306 -244 0 1.1, 226 -26 70 0.7', drawScorchMark()),
          drawInk('M10-10C60-150 190-270 335-285', '#7A3478', 26),
        ],
      },
    ),
  ];
}

function drawAbdomen(): Drawing {
  const segment = createTufts('M-56-30Q0-50 56-30Q64 10 44 30Q0 48-44 30Q-64 10-56-30Z', 26, 90);
  const placements = [
    '176 262 -78 0.42',
    '142 250 -62 0.62',
    '108 222 -46 0.82',
    '78 182 -34 0.98',
    '52 136 -26 1.08',
    '30 88 -20 1.06',
    '12 40 -16 1',
  ];
  return placements.map((placement, index) =>
    drawCopies(
      placement,
      shadeForm(segment, index % 2 ? '#C9699F' : FUR, {
        depth: 16,
        lines: 'M-30 10L-28 34M-4 18L-2 42M24 12L22 36',
      }),
    ),
  );
}

function drawBouquet(): Drawing {
  const candle = [
    shadeForm('M-12 40L-17-104Q0-114 17-104L12 40Z', '#D8283C', { depth: 9 }),
    outlinePath(
      'M-19-104Q0-118 19-104V-86Q14-76 10-88V-92Q6-96 4-90V-72Q-2-62-6-72V-90Q-12-94-13-84Q-19-80-19-88Z',
      '#FFF8EA',
      '#5B1830',
      2,
    ),
    strokePath('M0-105Q-3-120 4-128', INK, 5),
    outlinePath(createLimbs('4 -134 1, -6 -152 8, 8 -172 11, 0 -196 0'), '#E4E0F4', '#4A3A66', 2),
  ];
  return [
    shadeForm(
      createLimbs('50 -6 30, 84 56 22, 96 96 26', '96 96 24, 130 104 21, 160 92 18'),
      CHITIN,
      {
        depth: 8,
      },
    ),
    drawCopies('176 76 -8 1, 196 86 44 0.95, 184 76 18 1.2', addContour(candle, 2)),
    drawCopies('180 92 18 -1.05', drawFist(CHITIN)),
  ];
}

function drawReachingArms(): Drawing {
  const cuff = shadeForm(createTufts('M-22-10L22-10Q28 14 0 18Q-28 14-22-10Z', 15, 90), FUR, {
    depth: 7,
  });
  return [
    shadeForm(
      createLimbs('-80 10 30, -130 52 20, -160 62 24', '-160 62 24, -196 66 22, -232 88 16'),
      CHITIN,
      { depth: 8 },
    ),
    drawCopies('-230 86 -122 0.62', [
      drawHand('grasping', CHITIN, '#FF8FB4'),
      drawCopies('0 14 0 1.3', cuff),
    ]),
    shadeForm(
      createLimbs('-20 40 36, -34 120 25, -44 164 31', '-44 164 30, -84 208 32, -132 240 24'),
      CHITIN,
      {
        depth: 10,
        lines: 'M-60 156Q-44 172-28 168',
        highlights: 'M-32 80L-42 140M-66 182L-110 218',
      },
    ),
    drawCopies('-130 240 -118 -0.92', [
      drawHand('grasping', CHITIN, '#FF8FB4'),
      drawCopies('0 14 0 1.2', cuff),
    ]),
  ];
}

function drawHead(): Drawing {
  return [
    drawCopies('22 -70 22 0.86, -30 -70 0 -0.8', drawAntenna()),
    shadeForm(
      'M-76-20C-72-70-30-86 8-84C56-80 84-44 80 2C76 48 24 82-14 88C-50 74-80 34-76-20Z',
      '#F6D3E0',
      {
        depth: 13,
        pattern: [drawGlow(46, 42, 32, 18, '#FF4F8B'), drawGlow(-56, 40, 22, 16, '#FF4F8B')],
        shadows: 'M-80-90H90V-20Q0-56-80-20Z',
      },
    ),
    drawCopies('32 2, -46 2 0 -0.74 0.95', drawAdoringEye()),
    outlinePath(
      'M-34 46Q-22 42-12 47Q2 42 16 46Q8 76-12 76Q-28 72-34 46Z',
      createEvenGradient(['#3A0A2A', '#6A1238', '#FF6F8E']),
      INK,
      3,
    ),
    drawFangs([
      [-25, 46, -22, 60, 7],
      [6, 46, 3, 61, 8],
    ]),
    shadeForm(
      'M-4-92C-60-108-104-50-88 30Q-80-14-62-40Q-58-30-50-26Q-46-48-30-58Q-24-34-6-24Q-8-44 2-58Q22-34 48-32Q40-42 42-52Q78-30 84 40C116-30 80-112-4-92Z',
      FUR,
      {
        depth: 9,
        lines: 'M-6-88Q-40-80-60-44M-4-88Q-20-76-28-60M0-88Q24-78 40-54M20-90Q76-70 88-10',
      },
    ),
    outlinePath('M62 26Q96 30 106 50Q104 66 90 58Q80 38 62 26Z', '#BDF1FF', '#3B6FA8', 2),
  ];
}

function drawRuff(): Drawing {
  return shadeForm(
    createTufts('M-140-50Q-110-120-20-120Q70-116 84-50Q70 20-20 44Q-120 24-140-50Z', 34, 60),
    FUR,
    {
      depth: 24,
      shadows: 'M-130-80Q-110 4-40 10Q40-10 56-100Z',
      lines: 'M-104-10Q-98 14-82 28M-56 16Q-50 38-36 50M-6 14Q4 34 16 42M40-14Q56 0 62 20',
    },
  );
}

export default function drawLovesickMoth(): Drawing {
  return [
    addContour([
      drawCopies('-10 -20 -6 -0.98 0.84, 20 -10 -6 1', drawWingPair()),
      drawAbdomen(),
      drawReachingArms(),
      drawRuff(),
      drawBouquet(),
      drawCopies('-52 -108 -16 1.16', drawHead()),
    ]),
    drawCopies('-296 246 -8 0.85', drawFlame('#FF9A3C')),
    drawCopies(
      '-340 60 -20 0.45, -356 118 10 0.26, 110 -320 14 0.5, 150 -286 30 0.28',
      outlinePath(HEART, '#FF6FA5', '#FFE1EE', 4),
    ),
    drawCopies('-40 300, 40 340 0 0.6, 130 336 0 0.8, 330 200 0 0.7', drawSparkle(14, '#FFE2A8')),
  ];
}
