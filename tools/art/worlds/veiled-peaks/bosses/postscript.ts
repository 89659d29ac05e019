import { addContour, INK, outlinePath, strokePath, type Drawing } from '@tokkun/art';

import { BRASS, createMaterial, drawForm, drawForms, drawLimbs, STEEL } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { createSkin, drawFace, drawSharpEye } from '../parts/face';
import { drawHand, drawSandalledFoot, drawWrappedLimb } from '../parts/limbs';
import { CRIMSON, drawLetter, drawTextile, MOTIFS, PAPER, STRAW, TIMBER } from '../parts/props';

const RIM = '#C8FFB0';
const JACKET = createMaterial('#2FA57E', RIM);
const TROUSERS = createMaterial('#4A5288', '#8CE8D0');
const SKIN = createSkin('#EDB488', '#FFE8C0');
const HAIR = createMaterial('#E2622E', '#FFD070');
const LACQUER = createMaterial('#4C3458', '#FFB080');

/** The nock is at the origin, and the head points left. A folded note is tied to the shaft. */
function drawArrow(length: number): Drawing {
  return [
    drawForm(`M${-length} -3H0V3H${-length}Z`, STRAW, 2),
    drawForm('M-62 0L-44-14H4L-10 0L4 14H-44Z', PAPER, 3, {
      pattern: strokePath('M-14-16L-30 0L-14 16', CRIMSON.base, 10),
    }),
    drawAt(-length, 0, 0, 1, [
      drawForm('M-38 0L6-13L-2 0L6 13Z', STEEL, 4),
      drawForms(['M34 0L52-34L68-26L46 4Z', 'M34 0L62 30L74 18L46-4Z', 'M30-9H50V9H30Z'], PAPER, 3),
    ]),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm(
      'M46-84Q50-150 120-156L104-140Q150-146 196-170Q184-134 160-124Q200-116 236-126Q210-92 172-90Q190-66 222-58Q176-44 140-66Q142-42 160-22Q110-36 96-72Q76-88 56-72Z',
      HAIR,
      14,
      {
        lines: 'M64-98Q100-134 160-124M72-90Q120-108 172-90M90-84Q116-86 140-66',
        glints: 'M62-116Q76-138 98-142',
      },
    ),
    drawForm('M-60-30Q-66-96 8-98Q80-92 76-10L60 40Z', HAIR, 14),
    drawFace(SKIN, drawLines('M8 24L48 16M14 32L44 26', 5, JACKET.shadow)),
    drawAt(21, 2, -6, 0.98, drawSharpEye({ iris: '#5CF08C', openness: 0.85 })),
    drawLines('M-54-2Q-38 8-22 6M-4-10L46-28M-22-8L-54-20', 6.5),
    outlinePath('M-32 52Q-4 56 26 42Q14 66-10 66Q-26 64-32 52Z', '#FFFFFF', INK, 2.6),
    drawAt(112, 44, -6, 0.7, drawArrow(300)),
    drawLimbs(
      [
        '50 -66 26, 60 -24 20, 50 30 0',
        '-30 -76 30, -62 -48 24, -74 4 0',
        '26 -78 34, 22 -50 26, 2 -22 0',
        '0 -82 36, -26 -52 30, -30 -10 0',
        '-10 -84 24, -52 -88 20, -92 -62 0',
      ],
      HAIR,
    ),
    drawAt(54, -86, 40, 1, drawForm('M-18-8H18V8H-18Z', PAPER, 3)),
  ];
}

function drawLegs(): Drawing {
  return [
    drawAt(310, 304, 16, 1, flipHorizontally(drawSandalledFoot(LACQUER))),
    drawWrappedLimb('220 236 56, 266 268 48, 310 302 30', PAPER),
    drawForm(
      'M40 80L124 64Q190 120 216 170Q258 196 262 230Q246 268 206 272Q130 236 50 168Z',
      TROUSERS,
      28,
      {
        lines: 'M110 110Q160 160 190 220M84 140Q130 200 190 246M216 172Q226 210 220 240',
        shadows: 'M60 120Q120 210 200 266L50 180Z',
      },
    ),
    drawAt(-84, 306, 0, 1.1, drawSandalledFoot(LACQUER)),
    drawWrappedLimb('-104 200 60, -92 250 52, -84 302 32', PAPER),
    drawForm(
      'M14 66L100 96Q104 150 60 184Q0 200-50 190L-54 228Q-100 248-140 220Q-156 160-128 124Q-60 86 14 66Z',
      TROUSERS,
      28,
      {
        lines: 'M30 110Q-40 116-100 150M50 140Q0 166-52 166M-50 192Q-70 176-90 178',
        lights: 'M-126 128Q-70 96-10 82Q-80 116-132 170Z',
      },
    ),
  ];
}

function drawTorso(): Drawing {
  return [
    drawForm(
      'M-30-112Q-70-122-100-104Q-130-106-150-98L-236-94V-64Q-180-52-146-60Q-100-48-70-60L-20-46Z',
      SKIN,
      14,
      { lines: 'M-100-104Q-92-80-66-72M-146-94Q-138-80-144-66' },
    ),
    drawWrappedLimb('-160 -78 44, -196 -78 40, -226 -79 32', LACQUER),
    drawForm(
      'M6-160H52L58-126L124-104Q130-20 108 70L20 76Q10 20-24-20Q-52-60-44-112L4-126Z',
      SKIN,
      18,
      {
        lines: 'M-30-106Q0-104 22-94M-30-44Q0-24 30-46M28-90L34 20M4-2L34-4M12-140L24-104',
        shadows: 'M0-160H56V-134L14-112Z',
      },
    ),
    drawForm(
      'M58-134L134-112Q150-30 118 62L176 122L110 118L76 146L40 112L-22 116L14 56L-10 4Q54-30 58-134Z',
      JACKET,
      26,
      {
        pattern: [
          drawTextile(MOTIFS.chevrons, RIM),
          strokePath('M62-134Q58-26-8 8', PAPER.base, 18),
        ],
        lines: 'M110-60Q90 0 50 40',
      },
    ),
    drawLimbs(
      [
        '110 58 20, 180 50 32, 236 84 14, 290 80 28, 346 108 0',
        '110 62 18, 170 86 24, 230 130 22, 290 140 0',
      ],
      CRIMSON,
    ),
    drawForm('M8 46Q64 54 122 38L126 70Q64 88 8 76Z', CRIMSON, 9, { lines: 'M14 62Q64 70 120 54' }),
  ];
}

function drawStringArm(): Drawing {
  return [
    drawForm('M104-120Q170-140 236-136Q262-120 244-92Q226-40 190-14Q160-50 116-52Z', JACKET, 20, {
      pattern: drawTextile(MOTIFS.chevrons, RIM),
      lines: 'M170-90Q186-60 190-20',
    }),
    drawWrappedLimb('232 -114 46, 186 -102 44, 134 -88 30', LACQUER),
    drawAt(136, -88, -98, 0.86, drawHand('grip', SKIN)),
  ];
}

function drawCape(): Drawing {
  return drawForm(
    'M80-110Q200-60 280 0Q330 30 380 24Q360 60 320 66L366 130Q320 136 286 118L310 196Q240 180 200 140L60 100Z',
    JACKET,
    36,
    {
      shadows: 'M110 0Q200 60 286 118Q190 90 110 40ZM160-20Q250 40 320 66Q230 50 160-20Z',
    },
  );
}

function drawBow(): Drawing {
  return [
    drawForm(
      createLimb(
        '-110 -378 7, -134 -336 13, -226 -240 19, -272 -80 22, -240 60 19, -180 140 13, -172 180 7',
      ),
      CRIMSON,
      7,
      {
        pattern: strokePath(
          'M-180-320l30 30M-240-256l40 24M-280-170l50 14M-290 4l50-10M-246 92l40-26',
          BRASS.base,
          14,
        ),
      },
    ),
    drawCopies('92 -82 13 1, 92 -82 -15 1, 92 -82 -1 1', drawArrow(424)),
    drawAt(-226, -79, -90, 0.86, drawHand('grip', SKIN)),
  ];
}

function drawDoorpost(): Drawing {
  return [
    drawForm('M-352 366L-346 150L-330 166L-318 134L-298 160L-296 366Z', TIMBER, 14, {
      lines: 'M-332 180L-336 350M-314 220L-312 340',
    }),
    drawCopies('-196 196 -8 0.6, -190 270 6 0.6, -196 312 -8 0.6', drawArrow(190)),
    drawCopies('-328 240 8 0.66, -324 322 -10 0.66', drawLetter()),
  ];
}

export default function drawPostscript(): Drawing {
  return [
    addContour([
      drawCape(),
      drawCopies('290 -250 -56 1, 336 -204 -44 1, 364 -146 -31 1, 376 -84 -18 1', drawArrow(250)),
      drawForm('M90 30L236-90L272-10L112 66Z', LACQUER, 14, {
        pattern: strokePath('M218-84L258 4', BRASS.base, 12),
      }),
      drawLegs(),
      drawTorso(),
      drawDoorpost(),
    ]),
    strokePath('M-110-378L90-82L-172 180', '#E4FFE0', 3),
    addContour([drawAt(16, -208, -4, 0.98, drawHead()), drawBow(), drawStringArm()], 2),
    drawCopies('-350 -184 0 1, -358 -74 0 1, -346 36 0 1', drawFlare(0, 0, 30, '#7CFFB0')),
  ];
}
