import {
  addContour,
  clipToPath,
  createEllipse,
  createRadialGradient,
  createRectangle,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  type Drawing,
} from '@tokkun/art';

import { createEvenGradient } from '../../../parts/gradients';
import { drawCopies } from '../../../parts/placement';
import { scatterCopies } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { createShader } from '../parts/painting';
import { drawStars, drawWaveCrest } from '../parts/props';
import { drawSandal, drawTaxCollector } from '../parts/taxCollector';

const shadeForm = createShader('#A8FFF0');
const SKIN = '#3FA9B8';
const BELLY = '#CDEFD8';
const WATER = '#7FDDF0';

function drawPuddle(): Drawing {
  return shadeForm(
    'M-350 270C-380 226-290 214-220 212L250 200C340 204 390 240 352 274C392 316 290 340 210 336C150 372 20 350-50 360C-150 372-190 336-260 336C-350 334-384 300-350 270Z',
    '#2C56A8',
    {
      pattern: [
        drawStars(70, [-360, 230, 360, 360]),
        drawInk('M-330 270C-320 330 250 360 336 262M-250 322Q-100 356 60 340', WATER, 6),
      ],
    },
  );
}

function drawBody(): Drawing {
  const wart = [
    fillPath(createEllipse(2, 3, 14, 11), '#226C92'),
    fillPath(createEllipse(0, 0, 11, 8), '#7FDDD8'),
  ];
  return [
    shadeForm(
      'M-200-110C-140-200 60-220 150-160C230-120 268-40 272 40C310 120 300 220 260 272C130 316-100 312-190 270C-246 220-236 140-196 90Z',
      SKIN,
      {
        depth: 40,
        pattern: [
          drawGlow(200, 150, 190, 260, '#27308C', 0.9),
          drawStars(30, [150, -60, 290, 240]),
          scatterCopies(18, [160, -130, 270, 90], wart, 30),
          shadeForm('M-230 120L130 20C160 130 130 250 60 310L-220 300Z', BELLY, {
            depth: 30,
            lineWidth: 0,
            shadows: 'M-240 120L140 0Q120 230-90 236Q-190 230-240 180Z',
            lines: 'M-190 240Q-60 290 90 230M-150 276Q-50 304 56 274',
          }),
        ],
        highlights: 'M170-130Q220-94 238-40',
      },
    ),
    shadeForm(
      'M200 170C210 90 290 50 334 92C372 140 346 220 306 262L356 280Q362 298 326 294L334 312Q310 324 280 300L252 314Q220 300 216 262Z',
      SKIN,
      {
        depth: 26,
        pattern: scatterCopies(6, [250, 110, 330, 200], wart, 30),
        highlights: 'M240 122Q274 80 314 94',
        lines: 'M306 262Q270 264 250 244M310 150Q306 210 268 244',
      },
    ),
  ];
}

function drawMouth(): Drawing {
  const opening =
    'M-246-90L100-110Q160-70 146-10C124 110 30 180-90 182C-190 180-250 140-246 100C-206 50-206-30-246-90Z';
  return [
    outlinePath(opening, createEvenGradient(['#0B0A30', '#1C2474', '#6A48B8']), INK, 4),
    clipToPath(opening, [
      drawGlow(-50, 50, 190, 60, '#8FA8FF', 0.6),
      drawStars(110, [-240, -70, 150, 150]),
    ]),
    drawTaxCollector(),
    shadeForm(
      'M-214 130C-190 90-120 104-80 116C-40 96 20 96 50 120C10 180-150 200-214 130Z',
      '#F0708E',
      { highlights: 'M-180 120Q-150 110-120 120', lines: 'M-80 116Q-90 136-110 150' },
    ),
    shadeForm(
      createLimbs('-246 96 22, -214 152 36, -96 184 42, 40 152 38, 126 56 28, 152 -36 14'),
      '#6FCFC8',
      { depth: 12, highlights: 'M-220 140Q-170 176-100 174' },
    ),
  ];
}

function drawSlyEye(): Drawing {
  const eyeball = createEllipse(-4, 0, 42, 38);
  return [
    shadeForm('M-62 40C-72-30-36-60 2-60C48-58 70-16 64 40Q0 70-62 40Z', SKIN, {
      depth: 0,
      lineWidth: 0,
      highlights: 'M-44-26Q-30-50 0-50',
    }),
    drawInk('M-63 20C-66-34-34-60 2-60C48-58 70-16 64 44', INK, 6),
    outlinePath(
      eyeball,
      createRadialGradient([
        [0.2, '#FFFBD0'],
        [0.7, '#FFC83C'],
        [1, '#E06A1C'],
      ]),
      INK,
      4,
    ),
    clipToPath(eyeball, [
      fillPath(createRectangle(-38, 2, 46, 15, 7), INK),
      fillPath('M-60-50H60V-16L-60 2Z', '#2C7FA0'),
      fillPath(createEllipse(16, 6, 6), '#FFFFFF'),
    ]),
    drawInk('M-58 3Q-6-12 54-16', INK, 10),
    drawInk('M-36 44Q4 56 42 32', INK, 3),
  ];
}

function drawHead(): Drawing {
  return [
    drawCopies('-156 -192 -8 -0.84', drawSlyEye()),
    shadeForm(
      'M-282-104C-270-160-180-186-100-196C0-214 130-190 168-110Q186-60 160-26C130-80 60-78-20-74C-120-66-230-50-272-74Q-286-86-282-104Z',
      SKIN,
      {
        depth: 20,
        pattern: [
          drawInk('M-290-84C-200-40 60-120 166-40', '#9FE8D8', 34),
          scatterCopies(
            14,
            [-130, -180, 140, -120],
            fillPath(createEllipse(0, 0, 11, 7), '#226C92'),
            20,
          ),
          drawInk('M-256-122Q-220-160-150-168', '#FFFFFF', 9),
          fillPath(createEllipse(-222, -122, 7, 5) + createEllipse(-164, -126, 9, 6), INK),
        ],
      },
    ),
    drawCopies('44 -190 4 1.1', drawSlyEye()),
    shadeForm(
      createLimbs(
        '-256 -96 13, -314 -124 12, -350 -180 9, -326 -218 6, -304 -196 0',
        '140 -84 15, 200 -104 13, 256 -150 10, 262 -214 6, 226 -214 0',
      ),
      BELLY,
      { depth: 4 },
    ),
    drawCopies('-56 -240 -12', [
      shadeForm(createLimbs('0 -20 11, 4 -62 9, 30 -88 8'), '#4F9A48', { depth: 4 }),
      shadeForm(
        'M-104 14Q-60-36 0-36Q66-38 104 2Q70 22 30 18L14-6L4 22Q-60 34-104 14Z',
        '#79C653',
        {
          lines: 'M0-30L-70 14M0-30L-26 18M0-30L60 10',
        },
      ),
    ]),
  ];
}

function drawWebbedHand(): Drawing {
  const fingers = [
    '0 0 40, -44 -34 20, -72 -46 15, -84 -50 24',
    '0 0 40, -22 -60 20, -34 -92 15, -38 -104 25',
    '0 0 40, 14 -62 20, 22 -96 15, 24 -108 25',
    '0 0 40, 42 -40 20, 66 -62 15, 74 -70 23',
  ];
  return [
    shadeForm('M0 0L-76-48Q-42-56-34-94Q-6-72 22-98Q36-66 68-64Z', '#9FE8D8', { depth: 5 }),
    shadeForm(createLimbs(...fingers), SKIN, { depth: 7 }),
  ];
}

export default function drawUnclePuddle(): Drawing {
  const droplet = outlinePath('M0-18Q14 4 8 10Q0 17-8 10Q-14 4 0-18Z', WATER, '#E8FFFF', 2);
  return [
    addContour([
      drawPuddle(),
      shadeForm(createLimbs('-180 170 70, -268 168 50, -296 130 42, -300 84 34'), SKIN, {
        depth: 16,
      }),
      drawCopies('-300 84 -14 0.8', drawWebbedHand()),
      drawBody(),
      drawMouth(),
      drawHead(),
      shadeForm(
        'M166 70C200 40 246 70 250 130C252 180 214 220 190 268L140 262C150 220 180 180 178 156C160 130 150 96 166 70Z',
        SKIN,
        { depth: 22, highlights: 'M176 84Q196 66 216 82', lines: 'M178 156Q196 164 210 156' },
      ),
      drawCopies('164 268 196 1 0.66', drawWebbedHand()),
      drawCopies('-206 280 -6 1.3, -150 304 0 0.9, 10 312 4 -0.8, 330 286 0 -0.9', drawWaveCrest()),
      drawCopies(
        '310 -60 40, 180 -290 -50 0.85, -100 326 76 0.8, -300 284 -70 0.7, 322 -270 100 0.6, -230 -306 -30 0.7',
        drawSandal(),
      ),
    ]),
    drawCopies(
      '-350 200 -30, -362 -60 -20 0.7, 350 20 30, 290 -140 30 0.7, 110 -310 10 0.8, -270 -250 -30 0.7, 250 -310 30 0.6',
      droplet,
    ),
  ];
}
