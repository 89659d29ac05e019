import {
  addContour,
  applyBlur,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createSpike,
  createStar,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { samplePath } from '../../../parts/curves';
import { createEvenGradient } from '../../../parts/gradients';
import { createTufts } from '../../../parts/outlines';
import { drawCopies, repeatAroundOrigin } from '../../../parts/placement';
import { scatterCopies } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawEye } from '../parts/anatomy';
import { createShader } from '../parts/painting';
import { drawCedar, drawCloud, drawCottage, drawWaveCrest } from '../parts/props';

const shadeForm = createShader('#8FF4FF');
const COAT = '#DCF0FF';
const FAR_COAT = '#92A4D8';
const ICE = '#7FD4F8';
const RUNE = '#2E8AE0';

function drawIcicles(path: string, length: number): Drawing {
  return samplePath(path, 17).map(({ x, y }, index) =>
    outlinePath(
      createSpike([x, y, x, y + length * (0.4 + ((index * 7) % 5) / 6), 9]),
      '#D8F8FF',
      '#3A6AB0',
      1.4,
    ),
  );
}

function drawSnowflake(): Drawing {
  return repeatAroundOrigin(6, strokePath('M0 0V-20M-6-16L0-11L6-16', '#E0F8FF', 2.6));
}

function drawAntler(): Drawing {
  const beams = createLimbs(
    '0 0 24, 50 -44 22, 130 -62 20, 206 -96 15, 246 -170 0',
    '26 -26 16, 16 -76 12, 34 -130 0',
    '72 -52 17, 84 -110 13, 70 -176 0',
    '84 -106 11, 114 -134 8, 120 -170 0',
    '140 -66 15, 162 -120 11, 160 -184 0',
    '190 -86 13, 244 -84 10, 286 -120 0',
  );
  return [
    drawIcicles('M60-44Q150-56 190-80L250-82', 52),
    shadeForm(beams, ICE, {
      depth: 8,
      pattern: drawInk('M6-12Q50-56 130-68Q200-90 236-146M76-60Q86-110 72-160', '#FFFFFF', 6),
    }),
  ];
}

function drawValley(): Drawing {
  return [
    shadeForm(
      'M-372 330L-320 262L-286 290L-230 240L-160 296L0 280L330 280L374 330Q300 374 0 376Q-280 374-372 330Z',
      '#B8CCF0',
      { depth: 11, shadows: 'M-320 262L-310 320L-286 290ZM-230 240L-216 320L-160 296Z' },
    ),
    shadeForm('M-110 370C-40 350-110 326-90 300L-10 300C-20 330 70 340 50 374Z', '#4AA8E8', {
      depth: 8,
      highlights: 'M-60 310Q-50 336 0 360',
    }),
    drawCopies('-50 300 0 1.7', drawWaveCrest()),
    drawCopies('-270 340, -214 352 0 0.9, -170 330 0 0.75', drawCottage('#8A5A58', '#FFFFFF')),
    drawCopies('-330 338 0 0.7, -310 350 0 0.5, -140 346 0 0.5', drawCedar('#3A6A98', '#FFFFFF')),
  ];
}

function drawHoof(): Drawing {
  return shadeForm('M-15-6L15-6L22 32L4 32L0 18L-4 32L-20 30Z', '#3E68C0', {
    depth: 7,
    highlights: 'M-10 0L-14 26',
  });
}

function drawBody(): Drawing {
  return [
    drawCopies('-296 70 24, 112 318 0', drawHoof()),
    shadeForm(
      createLimbs(
        '-80 30 80, -170 -4 42, -236 -14 30',
        '-238 -14 30, -272 24 19, -294 66 23',
        '130 150 80, 90 220 40, 124 256 26, 112 314 22',
      ),
      FAR_COAT,
    ),
    drawCopies('-212 204 -14 1.15, 236 326 -6 1.1', drawHoof()),
    shadeForm(
      'M-130-120L-40-140C-30-70 10-30 70 0C140 20 220 50 236 130C240 170 226 200 236 222L262 246L248 326L222 326L226 260C180 240 140 210 124 176C60 170-10 150-56 116C-100 110-160 96-200 104L-212 122L-198 198L-226 204L-246 104Q-244 76-220 70C-190 56-160 50-134 36C-156-10-150-70-130-120Z',
      COAT,
      {
        depth: 26,
        lines: 'M-56 116Q-20 90-24 40M124 176Q116 130 140 96M-130 70Q-100 76-76 64M232 226L228 258',
        pattern: drawInk(
          'M-50 80C-100 80-96 24-60 28C-36 34-46 62-62 54M190 190C140 170 150 116 186 124C208 134 196 160 180 152',
          RUNE,
          9,
        ),
      },
    ),
    shadeForm(
      createTufts(
        'M-150-110L-36-140C-30-90-6-60 4-30C-40-10-80 10-124 46C-170 0-170-60-150-110Z',
        38,
        64,
      ),
      '#FFFFFF',
      {
        depth: 22,
        shadows: 'M-180-130H-40Q-60-50-180-40Z',
        lines: 'M-130-30Q-130 0-116 26M-90-44Q-88-16-72 2M-50-70Q-42-44-24-30',
      },
    ),
  ];
}

function drawSnowBlanket(): Drawing {
  const hem =
    'C380-60 330-40 350 10C366 60 310 80 318 130C260 100 230 150 180 104C140 76 100 136 50 124';
  return [
    drawIcicles('M54 124C100 136 140 80 180 104C230 150 260 100 316 128', 46),
    shadeForm(
      `M-24-70C60-70 110 0 190-26C260-50 290-130 372-130${hem}C40 60 0 0-24-70Z`,
      '#5A9AF0',
      {
        depth: 20,
        pattern: [
          drawCopies('70 34 0 1.3, 160 44 20 1, 250 60 10 1.2, 310 -50 0 1.1', drawSnowflake()),
          strokePath(`M372-130${hem}`, '#FFFFFF', 30),
        ],
        shadows:
          'M20-30Q190 50 346-10Q200 16 20-30ZM30 0Q130 40 180 104Q110 60 30 0ZM120 10Q270 40 320 126Q240 50 120 10Z',
        highlights: 'M60-30Q170 14 250-36',
      },
    ),
    shadeForm(
      createTufts(
        'M-30-84C60-84 110-16 186-38C250-60 280-126 350-132C290-100 270-34 196-10C110 14 50-40-20-40Z',
        22,
        -20,
      ),
      '#FFFFFF',
      { depth: 11 },
    ),
  ];
}

function drawHead(): Drawing {
  const ear = shadeForm('M0 0Q36-40 92-30Q66 18 4 20Z', COAT, {
    depth: 8,
    pattern: fillPath('M16 6Q42-22 76-22Q56 6 16 6Z', '#5A6AB8'),
  });
  return [
    drawCopies('40 -34 -4, -40 -40 10 -0.8', ear),
    shadeForm(createTufts('M-50 60L30 30Q20 90-30 124Z', 22, 90), ICE, { depth: 9 }),
    shadeForm(
      'M-50-46C-26-70 30-68 52-36C66-6 56 30 26 52C0 70-20 96-48 106C-72 108-88 92-84 72C-72 44-62 20-60-6Z',
      COAT,
      {
        depth: 16,
        pattern: [
          fillPath('M-22 14L0-22L60-40L46 4Z', '#2A3A88'),
          drawInk('M16 8Q14 30 0 46M34 4Q36 22 26 36', RUNE, 7),
          fillPath(createStar(-22, -34, 22, 7), RUNE),
        ],
        lines: 'M-70 96Q-36 92-8 58M-28 10Q-40 40-54 60',
      },
    ),
    drawInk('M-26 8Q0-34 60-46', INK, 9),
    outlinePath('M-88 68Q-70 58-52 70Q-58 88-74 90Q-88 84-88 68Z', '#26306A', INK),
    drawCopies('14 -8 -20 0.88 0.72, -54 -6 30 -0.34 0.6', drawEye('#5CE8FF', 2.5)),
  ];
}

function drawAuroraCrystal(): Drawing {
  const crystal = createStar(0, -10, 372, 318, 16);
  const curtain = createLinearGradient([
    [0, '#8A6AFF', 0],
    [0.6, '#3C98E8', 0.6],
    [1, '#6CFFD0', 0.9],
  ]);
  return [
    outlinePath(crystal, createEvenGradient(['#141448', '#1C2C78', '#3A70B8']), '#B8F0FF', 4),
    clipToPath(crystal, [
      applyBlur(
        7,
        drawCopies(
          '0 0, 0 210 -8',
          fillPath(
            'M-370-60V-250C-200-130 100-380 370-340V-190C200-250 100-110-60-130C-200-140-260-30-370-60Z',
            curtain,
          ),
        ),
      ),
      strokePath(createStar(0, -10, 346, 298, 16), '#B8F0FF', 1.6, 0.6),
      scatterCopies(50, [-320, -200, 320, 280], fillPath(createEllipse(0, 0, 3.4), '#FFFFFF')),
    ]),
  ];
}

export default function drawWinterInAntlers(): Drawing {
  return [
    addContour([
      drawAuroraCrystal(),
      drawValley(),
      drawBody(),
      drawSnowBlanket(),
      drawCopies('-116 -184 4 -0.86 0.96, -66 -184 6 1.3 1.06', drawAntler()),
      drawCopies('-94 -128 4 1.12', drawHead()),
    ]),
    drawCopies('-280 -64 14 0.8', drawCloud('#B8ECFF')),
    drawCopies('-140 170 30 0.8, 20 210 0 0.9, 150 -150 20', drawSnowflake()),
  ];
}
