import {
  addContour,
  clipToPath,
  createEllipse,
  createRadialGradient,
  drawGlow,
  fillPath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawTeeth } from '../../../parts/anatomy';
import { BRASS, createMaterial, drawForm, drawForms, drawLimbs } from '../../../parts/form';
import { drawNeon } from '../../../parts/glows';
import { listSpikes } from '../../../parts/outlines';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawFace } from '../parts/face';
import { drawKeep, drawPine, drawTraveller } from '../parts/landscape';
import { drawHand, drawWrappedLimb } from '../parts/limbs';
import { CRIMSON, STRAW } from '../parts/props';

const RIM = '#C8FAFF';
const SKIN = createMaterial('#8CB8E8', RIM);
const FUR = createMaterial('#F2F6FF', '#90E0FF');
const ARMOUR = createMaterial('#3C5098', RIM);
const ROBE = createMaterial('#5C54A8', RIM);
const PELT = createMaterial('#9C88B8', RIM);
const ICE = createMaterial('#A8ECFF', '#FFFFFF');

function drawSnowflake(): Drawing {
  const arm = strokePath('M0 0V-40M-11-32L0-22L11-32M-8-18L0-11L8-18', '#FFFFFF', 3.4);
  return range(0, 360, 60).map((angle) => drawAt(0, 0, angle, 1, arm));
}

function drawSoundRings(): Drawing {
  return [
    fillPath(
      createEllipse(0, -40, 340),
      createRadialGradient([
        [0.3, '#58A8E8'],
        [1, '#1C2C70'],
      ]),
    ),
    clipToPath(
      createEllipse(0, -40, 340),
      strokePath(
        range(60, 700, 46)
          .map((radius) => createEllipse(-232, -190, radius))
          .join(''),
        RIM,
        2.5,
        0.5,
      ),
    ),
    strokePath(createEllipse(0, -40, 340), RIM, 4),
  ];
}

function drawPlates(): Drawing {
  const plate = drawForm('M-60-16Q0-30 60-16L66 16Q0 2-66 16Z', ARMOUR, 7, {
    pattern: strokePath('M-36-18V8M0-22V4M36-18V8', CRIMSON.base, 6),
  });
  return drawCopies('0 72 0 1.15, 0 48 0 1.1, 0 24 0 1.05, 0 0 0 1', plate);
}

function drawBody(): Drawing {
  return [
    drawForm('M-30 130L150 120Q260 180 296 290L180 330H-20Z', ROBE, 36, {
      lines: 'M120 180Q200 220 230 300',
    }),
    drawForm('M-130-90L170-100Q190 30 140 160H-70Q-130 40-130-90Z', SKIN, 34, {
      lines:
        'M6-40L14 130M-90 20Q-40 60 8 26M12 26Q70 56 130 10M-40 80Q10 70 70 76M-34 114Q14 106 66 110',
      shadows: 'M-90 20Q-40 60 8 26Q70 56 130 10Q80 76 12 44Q-50 76-90 20Z',
      pattern: drawLines('M-80-16L-20 6M-76 2L-40 18M110-22L44 2M106-4L66 14', 8, '#FFFFFF'),
    }),
    drawForm('M30 140Q20 230-90 250L-100 330H-230Q-260 220-226 150Q-140 110 30 140Z', ROBE, 36, {
      lines: 'M-30 180Q-110 170-170 200M-92 250Q-110 226-140 224',
    }),
    drawCopies('120 176 -18 1, -6 182 6 1', drawPlates()),
    drawWrappedLimb('-74 140 30, 34 156 38, 150 132 30', STRAW),
  ];
}

function drawMantle(): Drawing {
  return drawForm(
    'M-60-170L100-186Q170-170 214-120L184-118L216-76L172-84L176-40L136-64L120-20L92-50L60-20L40-50L0-40L-40-66L-70-26L-92-62L-134-24L-140-66L-196-50L-176-90L-216-96Q-160-166-60-170Z',
    PELT,
    24,
    {
      lines:
        'M-120-130Q-146-100-140-66M-80-120Q-98-90-92-62M110-130Q136-100 136-64M150-136Q172-110 172-84',
    },
  );
}

function drawListeningArm(): Drawing {
  return [
    drawForm('M140-100Q200-116 240-74Q290-70 322-30Q330 14 286 22Q220 30 150-6Z', SKIN, 24, {
      lines: 'M240-74Q236-44 206-30M200-6Q240 6 270-6',
    }),
    drawForms(listSpikes('M276-120L316-40', 3, 50, 24, -76, 6), ICE, 8),
    drawAt(228, -170, -24, 1.16, drawHand('open', SKIN)),
    drawWrappedLimb('292 -20 68, 266 -90 70, 230 -162 46', ARMOUR),
  ];
}

function drawSwordArm(): Drawing {
  return [
    drawForm('M-130-90Q-96-60-116-16Q-150 40-216 50Q-270 30-256-20Q-210-90-130-90Z', SKIN, 24),
    drawAt(-186, -86, 34, 0.95, drawPlates()),
    drawWrappedLimb('-240 20 70, -228 66 70, -204 110 54', ARMOUR),
    drawAt(-186, 168, -10, 1, [
      drawForm('M60-22Q330-10 560-56Q540-6 490 6Q280 40 60 24Z', ICE, 14, {
        lights: 'M60 8Q300 22 540-30L490 6Q280 40 60 24Z',
        glints: 'M90 0Q300 8 500-26',
      }),
      drawForm(
        'M110-20Q130-44 170-34Q220-54 270-38Q330-58 380-44Q420-56 450-38Q400-20 370-24L362-4L352-20Q290-10 250-16L242 6L232-14Z',
        FUR,
        6,
      ),
      drawWrappedLimb('-160 0 34, -50 0 34, 50 0 34', CRIMSON),
      drawForm(createEllipse(60, 0, 13, 48), BRASS, 6),
    ]),
    drawAt(-200, 100, 170, 1.4, drawHand('grip', SKIN)),
  ];
}

function drawHead(): Drawing {
  return [
    drawLimbs(
      [
        '-50 -16 14, -110 -60 22, -160 -62 8, -204 -96 22, -262 -84 0',
        '-50 -8 14, -100 -84 18, -130 -104 8, -176 -112 0',
      ],
      CRIMSON,
    ),
    drawForm(
      'M-50 70L-104 84L-86 46L-122 34L-90 6L-116-30L-80-36L-92-82L-52-74L-44-122L-14-96L18-136L34-98L84-118L72-76L108-70L76-40L84 70Z',
      FUR,
      16,
      {
        lines:
          'M-50-50L-80-74M-20-70L-40-110M16-76L18-124M44-66L74-106M-64-10L-100-24M-64 30L-106 34',
      },
    ),
    drawFace(SKIN, drawLines('M46 24Q24 32 22 50M-50 26L-40 46', 3, SKIN.line)),
    drawForm('M54-6Q84-30 130-48Q108 24 54 34Z', SKIN, 7, {
      shadows: 'M64 6Q84-14 110-30Q96 12 64 22Z',
    }),
    drawForm(
      'M-52 34L-36 62Q-10 78 24 60L58 24Q66 70 44 104L38 88Q30 130 4 150L2 130L-20 172Q-40 136-36 108L-46 118Q-60 76-52 34Z',
      FUR,
      12,
      { lines: 'M-14 84Q-20 120-18 150M14 82Q14 110 2 132M38 66L38 90' },
    ),
    drawLines('M-34 58Q-10 46 22 56', 5),
    drawTeeth('M-28 57L15 56', 2, -16, 7),
    drawForm('M-58-24Q-16-12 62-32L62 4Q20 20-14 10Q-36 20-58 12Z', CRIMSON, 8),
    drawNeon('M0 4L22 2L46-12M-26 4L-38 2L-50-8', '#80E8FF', 3),
    drawForm(
      'M-60-36L-58-74Q0-108 62-72L68-34L46-62L40-46L20-66L-10-36L-24-62L-38-46L-46-60Z',
      FUR,
      5,
    ),
    drawLimbs(['-6 -20 6, 24 -36 13, 62 -56 0', '-22 -20 6, -46 -32 12, -72 -50 0'], FUR, 4),
    strokePath(createEllipse(76, 34, 9), BRASS.base, 4),
  ];
}

function drawPass(): Drawing {
  const peak = drawForm('M-110 60L-50-10L-30 0L0-60L40-6L56-14L116 60Q0 76-110 60Z', FUR, 8, {
    shadows: 'M0-60L-6-10L16 14L4 70H120L56-14L40-6ZM-50-10L-54 30L-30 0Z',
  });
  return [
    drawCopies('-262 296 0 1.05, 270 306 0 0.95, -110 322 0 0.85, 130 326 0 0.8', peak),
    drawForm('M-330 358Q0 318 340 360Q0 410-330 358Z', FUR, 8),
    drawCopies('-230 364 0 0.3, -180 370 0 0.22, 220 366 0 0.28', drawPine('#2C5878', '#FFFFFF')),
    drawAt(70, 362, 0, 0.24, drawKeep('#34407C', '#FFFFFF')),
    drawCopies('-50 370 0 0.55, -24 372 0 0.55', drawTraveller(CRIMSON.base)),
  ];
}

export default function drawSnowListener(): Drawing {
  return [
    drawSoundRings(),
    addContour([
      drawListeningArm(),
      drawBody(),
      drawSwordArm(),
      drawMantle(),
      drawAt(0, -206, 8, 1.26, drawHead()),
      drawPass(),
    ]),
    drawGlow(-232, -190, 80, 80, RIM),
    drawCopies(
      '-232 -190 10 1.1, -340 -40 0 0.4, 346 200 20 0.45, 190 -340 0 0.35',
      drawSnowflake(),
    ),
  ];
}
