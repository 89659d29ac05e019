import { addContour, applyTransform, fillPath, strokePath, type Drawing } from '@tokkun/art';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { createMaterial, drawForm, STEEL } from '../../../parts/form';
import { createLobes, createTufts } from '../../../parts/outlines';
import { drawShards } from '../../../parts/particles';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawBeastEye, drawHoof, drawHorn, drawLocks, ROUND_PUPIL } from '../parts/creatures';
import { CANVAS, drawExplorer, drawTent } from '../parts/miniatures';
import { drawGround, TURF, WATER } from '../parts/terrain';

const RIM = '#FFC878';
const HIDE = createMaterial('#B06A42', RIM);
const DARK_HIDE = createMaterial('#70404A', RIM);
const BRISTLES = createMaterial('#EAD9BE', RIM);
const SNOUT = createMaterial('#F29A92', '#FFE0D0');
const SOIL = createMaterial('#86563C', RIM);
const HOOF = createMaterial('#585070', RIM);

function drawBody(): Drawing {
  return [
    drawHorn('296 -150 18, 338 -186 13, 322 -226 11, 346 -250 8', HIDE),
    drawLocks('M336 -240L342 -244', 3, 52, [-110, -50], BRISTLES),
    drawForm('M160 40L256 40L268 124L250 184L212 180L214 134Z', DARK_HIDE, 16),
    drawForm('M-130 80L-20 110L-62 204L-104 256L-158 236L-124 180Z', DARK_HIDE, 18),
    drawCopies('230 180 10 0.62, -132 242 28 0.9', drawHoof(HOOF)),
    drawLocks('M250 -170C160 -230 60 -290 -70 -190', 11, 122, [-34, -96], DARK_HIDE),
    drawForm(
      createTufts(
        'M-90 -170C-40 -280 110 -280 190 -206C270 -200 330 -140 320 -50C312 30 250 76 170 96C100 160 -20 160 -80 90Z',
        36,
        10,
      ),
      HIDE,
      40,
      {
        shadows: 'M20 -200Q150 -100 100 60L0 170L-100 100Z',
        pattern: [
          drawLocks('M210 -170Q240 -110 220 -50', 5, 60, [10, 50], HIDE),
          drawLocks('M140 -190Q180 -130 165 -70', 5, 70, [0, 40], HIDE),
        ],
      },
    ),
    drawLocks('M170 -200C110 -240 30 -260 -60 -180', 11, 104, [-14, -76], BRISTLES),
    drawForm(
      'M214 -80C280 -130 334 -50 314 6L340 22L320 26L350 66L352 104L346 156L308 156L306 104L270 92L274 108Q214 80 204 20Z',
      HIDE,
      26,
      { lines: 'M250 -20Q262 40 306 66' },
    ),
    drawAt(328, 154, -14, 0.68, drawHoof(HOOF)),
    drawForm(
      'M40 -50C110 -100 196 -56 190 20L212 56L186 54L196 104L170 96L168 150L146 146L146 200L120 264L50 256L68 190Q26 130 26 60Z',
      HIDE,
      30,
      {
        lines: 'M130 40Q140 100 104 150M84 194Q108 208 134 198',
        pattern: drawLines('M112 -34L168 24M130 -48L178 -2', 8, SNOUT.light),
      },
    ),
    drawAt(84, 256, 10, 1.15, drawHoof(HOOF)),
    drawLocks('M70 216L124 226', 4, 52, [110, 70], DARK_HIDE),
  ];
}

function drawHead(): Drawing {
  const ear = drawForm(
    'M-30 10C-40 -50 0 -96 56 -112L52 -80L36 -70L54 -60Q54 -6 20 24Z',
    HIDE,
    12,
    {
      pattern: fillPath('M-10 8Q-14 -50 36 -84Q20 -60 34 -46Q30 -8 -10 8Z', SNOUT.shadow),
    },
  );
  return [
    drawAt(-150, -150, -6, 0.85, flipHorizontally(ear)),
    drawLocks('M-40 80C40 60 60 -40 10 -130', 10, 104, [70, -30], BRISTLES),
    drawLocks('M-170 150L-50 110', 6, 66, [110, 50], BRISTLES),
    drawForm('M-216 80L10 20Q20 110 -70 150Q-130 186 -190 170Q-222 140 -216 80Z', HIDE, 16),
    drawMouth('M-208 70L-6 14Q-20 100 -90 130Q-150 160 -192 146Z'),
    drawTeeth('M-186 148Q-150 156 -112 138', 4, -22, 17),
    drawForm(
      'M-170 -130Q-120 -200 -30 -180Q50 -150 56 -60Q56 0 10 34L-8 12Q-50 78 -150 94L-230 70L-252 -4Q-200 -36 -188 -80Z',
      HIDE,
      26,
      {
        lights: 'M-150 -130Q-126 -150 -112 -120Q-130 -50 -186 -8L-232 -14Q-160 -60 -150 -130Z',
        shadows: 'M-122 -70L-10 -134Q16 -70 -40 -44Q-90 -36 -122 -70Z',
        lines:
          'M-212 -34Q-160 -44 -132 10M-196 -54Q-146 -62 -112 -10M-180 -72Q-150 -80 -122 -54M-34 -8Q0 -10 18 16M-90 -30Q-50 -18 -16 -40',
      },
    ),
    drawAt(14, -150, 16, 1, ear),
    drawLocks('M-60 -160L-130 -146', 4, 74, [-60, -104], BRISTLES),
    drawAt(-62, -82, -4, 1, drawBeastEye('#FFB52E', ROUND_PUPIL)),
    applyTransform('translate(-170 -92) scale(-0.45 0.8)', drawBeastEye('#FFB52E', ROUND_PUPIL)),
    drawLocks('M-54 -118L-118 -92', 4, 68, [-24, -34], BRISTLES),
    drawLocks('M-172 -116L-146 -100', 2, 56, [-160, -150], BRISTLES),
    drawForm(
      'M-150 112Q-110 90 -84 112C-80 160 -70 200 -104 210C-146 212 -140 160 -150 112Z',
      createMaterial('#F2607E'),
      12,
      { lines: 'M-116 116Q-108 150 -108 184', glints: 'M-134 130L-126 180' },
    ),
    drawForm(
      'M-276 14Q-268 -28 -222 -20Q-164 -16 -156 40Q-160 88 -214 86Q-286 80 -276 14Z',
      SNOUT,
      16,
      {
        pattern: fillPath(
          'M-256 20Q-236 6 -234 48Q-256 62 -256 20ZM-208 22Q-180 8 -182 52Q-210 68 -208 22Z',
          SNOUT.line,
        ),
        glints: 'M-260 2Q-236 -18 -200 -6',
      },
    ),
  ];
}

function drawPloughTusk(): Drawing {
  return drawForm(
    'M-14 -22C50 -4 110 -30 128 -170C190 -80 176 10 120 44Q50 70 -10 22Q-24 0 -14 -22Z',
    STEEL,
    20,
    {
      lights: 'M-14 -22C50 -4 110 -30 128 -170C150 -40 90 30 -16 0Z',
      lines: 'M-10 2C90 30 150 -40 130 -160M166 -50L146 -44M160 -10L142 -14',
      glints: 'M40 -6Q110 -20 126 -110',
      pattern: fillPath(createLobes('M-30 10L50 30L110 30L90 70L-20 60Z', 16), '#B0643C', 0.75),
    },
  );
}

function drawFurrow(): Drawing {
  const spray =
    'M-90 330Q-250 340 -320 270L-370 236L-318 240L-352 176L-290 214L-284 160L-246 224L-216 196L-204 252L-170 236Z';
  return [
    drawForm('M120 290L200 214L290 196L372 190L360 240L330 290Z', TURF, 12),
    drawGround(TURF),
    drawForm(
      'M-220 300Q40 280 210 222L362 200L340 250Q240 330 120 344L-40 360Q-190 346 -220 300Z',
      SOIL,
      -14,
    ),
    drawForm('M356 208Q270 236 266 270Q200 326 60 340Q170 308 206 270Q230 226 356 208Z', WATER, 6, {
      glints: 'M270 236Q230 260 214 290',
    }),
    drawForm(spray, SOIL, 18, {
      lines: 'M-300 240Q-250 300 -150 316M-240 240Q-210 286 -150 296',
      lights: 'M-352 176L-290 214L-250 280ZM-284 160L-246 224L-220 276Z',
    }),
    drawCopies('312 320 0 0.7, 240 350 0 0.6', drawTent()),
  ];
}

function drawPotatoes(): Drawing {
  const potato = drawForm(
    'M-26 -4C-24 -24 4 -20 20 -16C38 -4 26 20 4 18C-10 24 -28 14 -26 -4Z',
    createMaterial('#EDC070'),
    8,
    { lines: 'M-14 -4L-6 -7M6 4L14 2M4 -10L10 -9' },
  );
  return [
    drawAt(
      -322,
      -130,
      14,
      1,
      drawForm(
        'M-44 30Q-56 -20 -30 -52L-44 -76L-16 -66L0 -80L14 -64L42 -72L30 -48Q58 -10 44 34Q0 52 -44 30Z',
        CANVAS,
        14,
        {
          lines: 'M-30 -50Q0 -38 30 -48M-20 -36L-28 4M-10 40L0 14M14 40L4 14',
          pattern: strokePath('M-52 -10Q0 6 52 -8', '#C8483E', 9),
        },
      ),
    ),
    drawCopies(
      '-304 -222 20 1, -340 -280 -30 0.85, -268 -286 60 1.1, -196 -322 10 0.9, -296 -346 0 0.7, -130 -352 40 0.65',
      potato,
    ),
  ];
}

export default function drawOldPloughshare(): Drawing {
  return [
    addContour([
      drawFurrow(),
      drawBody(),
      drawPotatoes(),
      drawAt(-208, 92, 6, 0.98, flipHorizontally(drawPloughTusk())),
      drawHead(),
      drawAt(-66, 84, 8, 1, drawPloughTusk()),
      drawAt(-30, 352, -14, 1.1, drawExplorer('#3FC0B0')),
    ]),
    drawShards(4, 5, [-370, 130, -220, 180], SOIL),
  ];
}
