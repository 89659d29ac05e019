import {
  addContour,
  applyTransform,
  createEllipse,
  createRadialGradient,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import {
  BONE,
  BRASS,
  createMaterial,
  createTintedMaterial,
  drawForm,
  drawForms,
  STEEL,
} from '../../../parts/form';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawBanknote, drawBubbles, drawWashingLine } from '../parts/moneyLaundry';
import { drawGrin, drawVillainEye } from '../parts/villainFaces';
import { drawPosedHand } from '../parts/villainHands';

const RIM = '#B8FF7A';
const FUR = createMaterial('#B4AECC', RIM);
const MASK = createMaterial('#3C3454', RIM);
const CREAM = createTintedMaterial('#FFFAF2', '#B0A4DC', RIM);
const SUIT = createMaterial('#7058D8', RIM);
const COAT = createMaterial('#C83850', RIM);

function drawPinstripes(): Drawing {
  const stripes = range(-220, 200, 17).map((x) => `M${x}-110Q${x * 1.3} 80 ${x + 10} 330`);
  return strokePath(stripes.join(''), '#D8D0FF', 1.4, 0.5);
}

function drawTail(): Drawing {
  const ring = fillPath(
    'M-120-16L-70-8L-60-24L-30-10L-14-28L8-10L30-26L46-8L120-20V22L60 30L44 14L22 34L4 16L-20 34L-36 16L-60 30L-120 20Z',
    MASK.base,
  );
  return drawForm(
    'M70 190Q190 280 280 190L276 216Q340 150 346 70L362 86Q374-10 334-80L354-78Q316-160 232-186Q252-150 236-110L224-130Q216-80 226-40L208-54Q216 10 196 50L186 30Q160 100 80 110Z',
    FUR,
    30,
    {
      pattern: [
        fillPath('M200-200H360V-70L310-96L300-76L276-104L260-84L220-110Z', MASK.base),
        drawAt(290, -20, -4, 1, ring),
        drawAt(274, 80, 22, 1, ring),
        drawAt(220, 168, 52, 1, ring),
      ],
      lines:
        'M262-60Q268-40 264-20M310 20Q312 44 304 64M250 20Q248 44 236 60M276 120Q266 144 250 156',
    },
  );
}

function drawBin(): Drawing {
  return drawAt(-150, 290, -4, 1, [
    drawForm('M-120-72L110-58Q134 0 110 58L-120 72Z', STEEL, 26, {
      lines: 'M-70-48L100-40M-64-18L108-15M-64 14L108 12M-70 44L100 38M-90-70Q-56 0-90 70',
      glints: 'M-66-56L96-48M-60-28L60-24',
    }),
    outlinePath(
      createEllipse(-120, 0, 30, 72),
      createRadialGradient([
        [0, '#F0FFC0'],
        [0.5, '#58C838'],
        [1, '#143828'],
      ]),
      STEEL.light,
      7,
    ),
    drawForm(
      'M-112 30Q-140 20-156 48Q-210 44-214 62Q-170 80-110 68Q-96 50-112 30Z',
      createMaterial('#98F048'),
      6,
      { glints: 'M-190 58Q-160 54-144 46' },
    ),
    drawAt(
      -168,
      22,
      -38,
      1,
      drawForm('M-7-40H7V-16L24 20Q0 28-24 20L-7-16Z', createMaterial('#D0F4F0'), 4, {
        pattern: fillPath('M-30 0H30V30H-30Z', '#78E038'),
      }),
    ),
  ]);
}

function drawBody(): Drawing {
  const pattern = drawPinstripes();
  return [
    drawForm('M50 308L122 304L134 352Q70 364 0 358Q0 332 50 308Z', CREAM, 9, {
      shadows: 'M-4 330H36Q48 346 44 364H-4ZM0 350H140V366H0Z',
    }),
    drawForm(
      'M4 120L104 100Q130 180 112 236Q128 270 128 316Q90 328 52 316L50 244Q14 190 4 120Z',
      SUIT,
      22,
      {
        pattern,
        lines: 'M56 232Q80 246 106 234M60 296Q90 310 120 296',
        shadows: 'M0 120H120V170Q60 160 30 200Z',
      },
    ),
    drawForm('M-170 190H-112L-104 232Q-170 240-226 234Q-222 208-170 190Z', CREAM, 9, {
      shadows: 'M-230 200H-190Q-178 220-182 240H-230ZM-230 228H-100V244H-230Z',
    }),
    drawForm(
      'M-20 84Q-100 56-164 78Q-192 92-186 126L-174 200Q-140 210-108 198L-112 152Q-50 186 14 164Z',
      SUIT,
      20,
      { pattern, lines: 'M-112 152Q-122 132-144 126M-104 146Q-100 126-112 110' },
    ),
    drawForm(
      'M-96-76Q0-106 90-72Q124 20 122 140L40 162L-8 116L-40 142L-104 96Q-126 20-96-76Z',
      SUIT,
      30,
      { pattern, lines: 'M-26 40Q-22 80-8 116M40 96L92 88M-90 50Q-66 70-36 70' },
    ),
    drawForm('M-66-80H36L-26 48Z', CREAM, 10),
    drawForm('M-36-56H-8L-14-36L-4 8L-26 44L-42 6L-30-36Z', BRASS, 6),
    drawForms(['M-70-80L-26 50L-84-8L-72-24L-94-34Z', 'M38-82L66-40L42-28L52-10L-26 50Z'], MASK, 6),
    drawForms([createEllipse(-6, 68, 7), createEllipse(2, 96, 7)], BRASS, 3),
  ];
}

function drawCoat(): Drawing {
  return drawForm(
    'M-110-90Q0-130 120-90Q180 60 250 270L190 250L176 300L110 262L-60 240L-150 120Q-160 0-110-90Z',
    COAT,
    30,
    { shadows: 'M-120 0H110Q130 150 176 300L-80 260Z', lines: 'M150 120Q170 190 190 250' },
  );
}

function drawArms(): Drawing {
  const pattern = drawPinstripes();
  return [
    drawForm('M-90-76Q-140-60-168-16L-218-52L-256-6Q-210 46-164 54Q-120 36-90 0Z', SUIT, 18, {
      pattern,
      lines: 'M-168-16Q-160 4-166 22M-150-20Q-140-4-142 10',
    }),
    drawForm('M-216-56L-258-4L-270-16L-230-66Z', CREAM, 4),
    [108, 130, 152, 174, 196].map((angle) => drawAt(-274, -84, angle, 1.15, drawBanknote())),
    drawAt(-248, -38, -38, 0.72, flipHorizontally(drawPosedHand('fist', FUR))),
    drawForm('M70-76Q140-70 172 10L130 70L84 20Z', SUIT, 18, { pattern }),
    drawForm(
      'M-70-110L-128-124L-120-104L-164-92L-142-78L-170-50L-136-52L-138-24L-108-44L-94-24L-76-70L40-76L62-30L80-46L104-14L112-42L152-26L144-56L180-64L148-84L162-110L120-108L116-132L60-116Z',
      CREAM,
      14,
      { lines: 'M-110-90L-134-66M90-90L116-62M110-96L140-86M70-80L80-56' },
    ),
    drawAt(158, 74, 14, 1, [
      drawForm(createEllipse(0, 0, 78, 98), STEEL, 16, {
        pattern: strokePath(
          createEllipse(3, 0, 64, 83) + createEllipse(8, 0, 42, 56),
          STEEL.deep,
          3,
        ),
        glints: 'M-54-30Q-44-70-8-80M-24-20Q-18-40 0-46',
        lines: 'M20 50L50 20M30 60L56 34',
      }),
      drawForm('M4-30Q34-34 34 0Q34 34 4 30V18Q20 20 20 0Q20-20 4-18Z', BRASS, 4),
    ]),
  ];
}

function drawHead(): Drawing {
  const eye = drawVillainEye('sly', '#58E020', '#F4FFC0');
  const fishbone = 'M40 62L128 84M70 56L64 82M88 58L80 88M106 64L99 90';
  return [
    drawForm('M-90-30Q-124-80-106-128Q-60-116-40-70Z', CREAM, 8, {
      pattern: fillPath('M-84-50Q-104-84-96-110Q-68-98-58-66Z', MASK.base),
    }),
    drawForm('M44-72Q74-124 122-124Q136-70 96-22Z', CREAM, 8, {
      pattern: fillPath('M64-64Q84-102 110-108Q116-72 92-42Z', MASK.base),
    }),
    drawForm(
      'M-84-50Q-40-92 30-84Q84-72 102-24L140-8L118 4L156 34L114 38L128 68L84 62Q44 104-20 102Q-70 96-92 60L-128 60L-110 38L-144 24L-108 4L-122-10L-96-18Z',
      FUR,
      16,
      {
        pattern: [
          fillPath('M-150 20L-92-50Q-60-52-32-20Q10-66 70-56L160 40L80 110H-100Z', CREAM.base),
          fillPath(
            'M-124 28L-88-34Q-60-30-34 0Q10-44 66-40L122 30L90 24L94 44Q40 20-10 30L-60 24L-100 46L-98 28Z',
            MASK.base,
          ),
          fillPath('M160 30L84 52Q30 100-60 90V120H160Z', CREAM.shadow, 0.7),
        ],
      },
    ),
    drawGrin(
      'M-76 54Q0 64 66 32Q50 84-14 88Q-56 86-76 54Z',
      'M-70 58L-56 78L-44 62L-30 82L-16 64L0 82L12 60L28 74L36 52L50 60L56 40',
    ),
    strokePath(fishbone, INK, 10),
    strokePath(fishbone, BONE.base, 5),
    drawForm('M122 82L150 68L144 88L150 108Z', BONE, 3),
    drawForm('M-30-2Q-4 26 40 40Q-10 68-62 62Q-96 56-96 32Q-60 20-30-2Z', CREAM, 7, {
      lines: 'M-40 16Q-26 18-16 28M-52 22Q-40 24-32 34',
    }),
    drawForm('M-108 26Q-88 14-66 26Q-70 46-90 50Q-106 42-108 26Z', MASK, 4, {
      glints: 'M-100 27Q-90 22-78 26',
    }),
    drawAt(32, -6, -14, 1.24, eye),
    applyTransform('translate(-70 -6) scale(-0.72 1.05) rotate(-12)', eye),
    drawLines('M60-52L44 30', 5, '#F0A0B0'),
    drawAt(-10, -74, -9, 1, [
      drawForm('M-54 0L-44-62Q-20-76 0-60Q24-76 46-60L58 0Z', CREAM, 14, {
        pattern: fillPath('M-60-26Q0-14 60-26V4H-60Z', COAT.base),
        lines: 'M0-60Q-6-46-16-38',
      }),
      drawForm('M-104 16Q-70-10 0-4Q60-4 92-22Q84 16 0 22Q-60 30-104 16Z', CREAM, 7),
      drawForm('M40-12Q30-50 52-72Q52-44 56-36Q74-62 98-54Q72-42 62-10Z', BRASS, 4),
    ]),
  ];
}

export default function drawBinBaron(): Drawing {
  return [
    drawWashingLine(),
    addContour([
      drawTail(),
      drawCoat(),
      drawBin(),
      drawBody(),
      drawArms(),
      drawAt(-16, -168, -5, 1.14, drawHead()),
    ]),
    drawBubbles(),
  ];
}
