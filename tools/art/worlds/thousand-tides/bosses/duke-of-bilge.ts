import {
  addContour,
  applyTransform,
  createSpike,
  createStar,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import {
  BONE,
  BRASS,
  createMaterial,
  drawForm,
  drawForms,
  drawJoinedLimbs,
} from '../../../parts/form';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawFin, drawIrisEye, drawScales } from '../parts/creatures';
import { drawBeads, drawBucket, drawPlank, SCARLET } from '../parts/props';
import { drawSeaPatch, drawWave } from '../parts/water';

const RIM = '#C8FF9C';
const SKIN = createMaterial('#48B088', RIM);
const PALE_SKIN = createMaterial('#D8ECB0');
const FIN = createMaterial('#E8603C');
const VELVET = createMaterial('#8438B0', '#F0B8FF');
const BILGE = createMaterial('#1C9CA8', RIM);
const LACE = { ...createMaterial('#FFFDF4'), shadow: '#A8B4D0' };

/** His cloak is the bilge itself, and his palace windows shine in it. */
function drawCloak(): Drawing {
  const archedWindow = [
    drawGlow(0, 0, 50, 64, '#FFE880', 0.8),
    outlinePath('M-17 32V-12Q-16-30 0-40Q16-30 17-12V32Z', '#FFF0A0', BILGE.deep, 4),
    strokePath('M0-38V32M-17-8H17M-17 12H17', BILGE.deep, 2.5),
  ];
  const crests = parseSpine('216 50 20, 216 170 30').map(([x, y, angle]) =>
    drawAt(x, y, angle, 0.7, drawWave(BILGE)),
  );
  const cloak = drawForm(
    'M-90-130C40-190 150-130 190-40C220 30 320 70 310 170C304 250 240 280 210 330H-170C-150 260-200 220-186 140C-200 60-170-70-90-130Z',
    BILGE,
    30,
    {
      pattern: [
        drawLines(
          'M140-60C160 40 330 90 270 240M116 20C120 130 250 170 180 310M110 150Q150 240 110 320M-160 100Q-170 200-140 300M-70 130Q-60 220-80 310',
          12,
          BILGE.light,
          0.8,
        ),
        parseSpine('160 50 1, 222 100 0.9, 160 170 1.1, 236 196 0.9, -106 176 0.9').map(
          ([x, y, scale]) => drawAt(x, y, -6, scale, archedWindow),
        ),
      ],
    },
  );
  return [crests, cloak];
}

function drawTorso(): Drawing {
  return [
    drawForm(createLimb('30 70 130, 56 170 124, 24 240 112, 8 290 100'), SKIN, 30, {
      pattern: [
        drawScales([-60, 90, 130, 340], 26, SKIN.deep),
        strokePath('M0 90Q40 190-30 310', PALE_SKIN.base, 44),
      ],
      lines: 'M-10 150L38 146M-10 184L38 188M-16 216L28 228M-30 246L16 262',
    }),
    drawForm(
      'M-110-110Q10-160 140-110C140-30 100 20 96 70L130 126L76 116L56 146L10 122L-30 140L-36 108L-70 110L-40 60C-70 10-110-30-110-110Z',
      VELVET,
      32,
      {
        pattern: [
          drawLines('M-70-70Q-56 0-22 50M50-70Q56-10 44 56M96-70Q90-10 70 50', 15, BRASS.base),
          strokePath('M-46 62Q20 104 100 68', BRASS.base, 15),
        ],
        lines: 'M-14-80Q-14 10 10 84',
      },
    ),
    drawBeads('M-12-40Q-8 20 6 60', 5, 8, BONE),
    drawForm(createStar(12, 84, 24, 16, 8), BRASS, 5),
  ];
}

function drawPuffedSleeve(): Drawing {
  return drawForm('M-56-20Q-40-62 0-58Q44-62 58-18Q64 30 34 46H-34Q-64 30-56-20Z', VELVET, 18, {
    pattern: drawLines('M-22-54Q-54-4-26 44M0-58L0 46M22-54Q54-4 26 44', 14, BRASS.base),
  });
}

function drawRaisedArm(): Drawing {
  return [
    drawFin('M262-226Q280-180 268-130', 'M316-240Q356-170 322-96', 5, FIN, '#FFD868'),
    drawForm(
      'M150-140Q190-160 222-150Q216-200 234-262L266-260Q292-180 274-112Q220-76 160-84Z',
      SKIN,
      18,
      { lines: 'M222-150Q236-142 240-126' },
    ),
    drawAt(142, -104, -100, 0.95, drawPuffedSleeve()),
    drawAt(246, -314, -72, 0.95, drawBucket()),
    drawJoinedLimbs(
      [
        '250 -256 34, 254 -280 46',
        '236 -284 17, 224 -308 14, 230 -336 0',
        '254 -290 17, 252 -320 14, 260 -348 0',
        '270 -284 16, 282 -310 13, 284 -338 0',
      ],
      SKIN,
    ),
  ];
}

function drawReachingArm(): Drawing {
  const fingers = [
    '10 -30 34, 34 -76 24, 26 -112 17',
    '-20 -30 32, -58 -80 24, -94 -96 17',
    '-30 -6 32, -92 -16 24, -128 0 17',
    '-22 20 30, -72 52 22, -90 86 16',
  ];
  const claws: Segment[] = [
    [26, -108, 0, -148, 17, 8],
    [-90, -95, -136, -90, 17, 9],
    [-124, -2, -150, 38, 17, 9],
    [-88, 82, -78, 126, 16, 9],
  ];
  return [
    drawFin('M-160 0L-210 56', 'M-106 40Q-120 110-186 124', 5, FIN, '#FFD868'),
    drawForm(createLimb('-110 -80 66, -156 -30 62, -190 10 78, -226 44 58'), SKIN, 20, {
      lines: 'M-180-30Q-160-30-142-14',
    }),
    drawAt(-108, -88, 40, 1, drawPuffedSleeve()),
    drawAt(-222, 52, -4, 1, [
      drawForm('M26-104Q-16-60-88-92Q-74-46-122-2Q-70 20-86 80L0 20Z', FIN, 7, {
        pattern: drawGlow(-10, 0, 110, 110, '#FFD868', 1),
      }),
      drawJoinedLimbs(['10 0 74, -14 -4 80', ...fingers], SKIN, 7, {
        pattern: drawGlow(-6, 0, 44, 44, PALE_SKIN.base, 1),
        lines:
          'M-30-24Q-6 0-24 28M4-28Q8-4 30 6M-68-70L-50-88M-92-28L-92-4M-80 44L-64 60M22-76L46-76',
      }),
      drawForms(
        claws.map((claw) => createSpike(claw)),
        BONE,
      ),
    ]),
  ];
}

function drawHead(): Drawing {
  return [
    drawFin('M-50-20L-50 24', 'M-120-84Q-150-20-116 36', 5, FIN, '#FFD868'),
    drawFin('M54-36L60 26', 'M130-110Q176-30 136 44', 6, FIN, '#FFD868'),
    drawForm(
      'M-66-20C-66-76-20-96 20-90C66-80 82-36 76 10L84 30L66 40Q40 96-24 104Q-70 92-82 50Q-92 20-66-20Z',
      SKIN,
      18,
      {
        pattern: fillPath('M-92 34Q-30 4 60 26Q40 110-30 110Q-90 100-92 34Z', PALE_SKIN.base, 0.85),
        shadows: 'M-70-36L-28-8L-14-8L60-48L56 0L10 12L-20 2L-60 8Z',
        lines: 'M-26-50L-22-14M-10-52L-14-16M-38 14L-32 22M-14 14L-20 22',
        glints: 'M-50-50Q-40-72-20-78',
      },
    ),
    drawMouth('M-74 46Q-30 18 46 38Q40 70 20 80Q-24 68-60 84Q-74 68-74 46Z'),
    drawTeeth('M-62 42Q-24 24 34 38', 7, 22, 11),
    drawTeeth('M-52 80Q-22 70 16 78', 5, -15, 10),
    drawIrisEye({
      outline: 'M-6-6L54-36Q56 2 24 4Q6 4-6-6Z',
      lash: 'M-14-2L66-42',
      iris: [24, -12, 14],
      color: '#FF4828',
      scleraColor: '#FFF070',
    }),
    drawIrisEye({
      outline: 'M-34-6L-68-28Q-74 2-52 3Z',
      lash: 'M-28-2L-76-34',
      iris: [-54, -9, 10],
      color: '#FF4828',
      scleraColor: '#FFF070',
    }),
    drawForms(
      [
        '-44 26 12, -96 34 12, -136 70 9, -170 56 6, -164 30 0',
        '0 24 12, 60 26 12, 104 64 9, 144 60 6, 144 32 0',
      ].map(createLimb),
      PALE_SKIN,
    ),
    drawForm(
      'M-44-76L-60-128L-28-106L-16-146L8-110L36-144L42-104L74-118L54-68Q4-88-44-76Z',
      BRASS,
      9,
      { pattern: fillPath(createStar(6, -94, 11, 7), SCARLET.base) },
    ),
    drawBeads('M-60-130Q10-170 74-120', 4, 8, BONE),
  ];
}

function drawBurstPlanks(): Drawing {
  const planks = parseSpine('-330 350 -12, -240 356 -30, -150 362 -52, 330 350 -168, 240 358 -150');
  return [
    drawAt(-170, 316, 0, 0.66, flipHorizontally(drawWave(BILGE))),
    drawAt(0, 326, 0, 0.74, drawSeaPatch(BILGE)),
    planks.map(([x, y, angle]) => drawAt(x, y, angle, 1, drawPlank())),
  ];
}

export default function drawDukeOfBilge(): Drawing {
  return addContour([
    drawCloak(),
    applyTransform('translate(22 20) rotate(-7 0 200)', [
      drawTorso(),
      drawRaisedArm(),
      drawReachingArm(),
      drawFin('M-30-150Q0-110 40-150', 'M-130-170C-170-10 170 0 140-180', 14, LACE),
      drawAt(-4, -200, -2, 1.14, drawHead()),
    ]),
    drawBurstPlanks(),
  ]);
}
