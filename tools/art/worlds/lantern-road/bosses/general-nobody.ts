import {
  addContour,
  addMirror,
  createEllipse,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawFlame } from '../../../parts/flames';
import { createEvenGradient } from '../../../parts/gradients';
import { drawCopies } from '../../../parts/placement';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawEye, drawFist, drawTeeth } from '../parts/anatomy';
import { createShader } from '../parts/painting';

const GHOST = '#5CE8FF';
const shadeForm = createShader(GHOST);
const LACQUER = '#D83A3C';
const IRON = '#5A5878';
const GOLD = '#F5C451';
const VOID = '#0C0A24';

/** Rows of laced plates, about 100 wide, hanging from the origin. */
function drawLamellarPanel(rowCount: number): Drawing {
  const row = shadeForm('M-48 0Q0 10 48 0L52 28Q0 40-52 28Z', LACQUER, {
    depth: 8,
    pattern: [
      strokePath('M-52 28Q0 40 52 28', GOLD, 6),
      strokePath('M-28 9V24M0 12V26M28 9V24', '#3A1848', 6),
    ],
  });
  return times(rowCount, (index) =>
    drawCopies(`0 ${index * 24} 0 ${1 + index * 0.06} 1`, row),
  ).reverse();
}

function drawOpening(): Drawing {
  return [
    outlinePath(createEllipse(0, 0, 32, 13), VOID, GOLD, 4),
    drawCopies('0 6 0 0.9 0.7', drawFlame(GHOST)),
  ];
}

function drawGhostFire(): Drawing {
  const outline =
    'M-190 300C-290 230-250 150-310 90Q-250 100-230 60C-210-20-240-80-200-150Q-190-110-166-110C-190-200-140-230-150-300Q-110-250-60-270C20-300 60-290 96-360C140-280 90-230 150-190C220-150 270-110 320-130Q310-70 270-40Q320-30 356-70C360 20 290 50 290 100Q320 110 350 84C350 190 280 200 250 300Z';
  return [
    outlinePath(outline, createEvenGradient(['#7FF0FF', '#2EA0E0', '#2A58B8']), '#C8FAFF', 3),
    drawCopies('4 36 0 0.86', fillPath(outline, createEvenGradient(['#2E88D8', '#1E3890']))),
    drawCopies('8 84 0 0.68', fillPath(outline, '#141A54')),
  ];
}

function drawBridge(): Drawing {
  const post = [
    shadeForm('M-11 0V-76H11V0Z', '#B8323C', { depth: 7 }),
    shadeForm('M-12-76V-86Q-22-102 0-120Q22-102 12-86V-76Z', GOLD, { depth: 6 }),
  ];
  return [
    shadeForm('M-340 280Q0 196 340 280L340 294Q0 212-340 294Z', '#8A2A40', { depth: 5 }),
    drawCopies('-336 340 -6, 336 340 6, -20 300 0 0.7', post),
    shadeForm('M-366 336Q0 250 366 336L350 372Q0 312-350 372Z', '#9A7058', {
      lines:
        'M-270 318L-280 360M-180 304L-188 348M-90 296L-94 344M0 294L0 342M90 296L94 344M180 304L188 348M270 318L280 360',
    }),
  ];
}

function drawBanner(): Drawing {
  return [
    shadeForm(
      'M186-340C250-350 290-310 366-322L336-286L368-262L322-244L350-196L300-204L310-150L262-176L240-128Q200-160 142-150Z',
      '#8A48B8',
      {
        depth: 20,
        pattern: strokePath('M254-292L290-240L238-202L204-254Z', GOLD, 9),
        lines: 'M196-320Q190-240 166-170',
      },
    ),
    shadeForm(createLimbs('100 -10 11, 190 -356 9'), IRON, { depth: 4 }),
  ];
}

function drawLegs(): Drawing {
  const greave = [
    shadeForm('M-24 84L22 84L28 122L-66 124Q-62 102-24 84Z', IRON, {
      depth: 9,
      lines: 'M-30 90L-18 122M-46 100L-38 122',
    }),
    shadeForm('M-34 0L34 0Q38 40 22 92L-24 92Q-36 50-34 0Z', IRON, {
      pattern: strokePath('M-14 0L-10 92M14 0L10 92M-36 66H36', GOLD, 4),
      highlights: 'M-26 14L-20 62',
    }),
    drawOpening(),
  ];
  return [
    drawCopies('-150 186 4, 196 208 -34 -1', greave),
    drawCopies('-40 84 52 0.92', drawLamellarPanel(5)),
    drawCopies('92 76 -42 0.92', drawLamellarPanel(5)),
    drawCopies('30 96 -4', drawLamellarPanel(4)),
  ];
}

function drawCuirass(): Drawing {
  const arrow = [
    strokePath('M0 0H120', '#D8B880', 4),
    outlinePath('M88 0L102-12H132L120 0L132 12H102Z', '#F4F0F8', INK, 1.6),
  ];
  return drawCopies('10 0 -14', [
    shadeForm('M-92-90L-44-108L50-108L96-88Q104 0 70 86Q0 106-68 86Q-104 0-92-90Z', LACQUER, {
      depth: 32,
      pattern: [
        strokePath('M-100-14Q0 16 100-14M-100 14Q0 44 100 14M-100 42Q0 72 100 42', '#4A1030', 4),
        outlinePath('M-100-110H100V-48Q0-16-100-48Z', IRON, GOLD, 6),
        outlinePath(
          'M-6-20L20-12L30-22L52-10L66-14L60 14L68 30L52 40L46 62L28 50L8 56L6 36L-10 22L0 6Z',
          VOID,
          GHOST,
          3,
        ),
        drawCopies('30 46 0 0.6', drawFlame(GHOST)),
      ],
      highlights: 'M-76-30Q-74 20-56 66',
    }),
    drawCopies('2 -98 0 1.7 1.4', drawOpening()),
    shadeForm(
      createLimbs('-72 82 20, 0 98 22, 74 82 20', '60 88 16, 130 84 18, 190 110 16, 260 92 0'),
      '#E8E0F4',
      { depth: 7, lines: 'M-44 80L-34 102M-14 86L-4 108M18 86L28 106M46 80L56 98' },
    ),
    drawCopies('80 -10 -6 1.1, 74 40 14 1.2', arrow),
  ]);
}

function drawHelmet(): Drawing {
  const neckGuard = shadeForm('M-70-20L74-20L112 18Q0-6-106 18Z', LACQUER, {
    depth: 8,
    pattern: strokePath('M112 18Q0-6-106 18', GOLD, 7),
  });
  return [
    drawCopies('0 50 0 1.16, 0 28 0 1.06, 0 6 0 0.96', neckGuard),
    fillPath('M-62-14H62L56 62H-56Z', VOID),
    drawCopies('26 14 4 0.68, -32 14 -4 -0.6 0.68', drawEye(GHOST, 0)),
    shadeForm('M-58 34L-22 40L-6 26L12 40L54 32Q52 80 16 102L-26 102Q-56 78-58 34Z', IRON, {
      depth: 11,
      highlights: 'M-50 44L-24 50',
      lines: 'M-20 92L10 92',
    }),
    outlinePath('M-38 60Q-6 50 32 58L20 82Q-6 74-28 82Z', VOID, GOLD, 3),
    drawTeeth('M-30 59Q-6 52 30 58', 10, 12),
    shadeForm('M-72-14C-76-104 76-104 74-14Z', IRON, {
      depth: 18,
      lines: 'M-40-16Q-42-60-14-82M42-16Q44-60 16-82',
      highlights: 'M-60-30Q-56-62-30-74',
    }),
    shadeForm('M-80-22Q0-44 80-22L66-4L-4 6L-68-4Z', LACQUER, {
      depth: 7,
      pattern: strokePath('M66-4L-4 6L-68-4', GOLD, 7),
    }),
    addMirror([
      shadeForm('M66-24L106-44Q122-16 108 12L70 6Z', LACQUER, {
        depth: 7,
        pattern: fillPath(createEllipse(94, -14, 9), GOLD),
      }),
      shadeForm('M4-34C24-70 50-80 54-150L44-176L70-160L86-180C94-90 66-40 10-20Z', GOLD, {
        depth: 8,
        highlights: 'M34-56Q66-90 70-150',
      }),
    ]),
    outlinePath(createEllipse(-2, -36, 17), VOID, GOLD, 8),
  ];
}

function drawSwordArms(): Drawing {
  const bracer = [
    shadeForm('M-30 0L30 0L22 92L-22 92Z', IRON, {
      pattern: [
        outlinePath('M-13 16H13L10 78H-10Z', LACQUER, GOLD, 3),
        strokePath('M-24 88H24', GOLD, 7),
      ],
    }),
    drawOpening(),
  ];
  return [
    drawCopies('-112 -12 74 0.92, -64 62 88 1', bracer),
    drawCopies('-232 -20 -17', [
      shadeForm('M-15 0C-18-130-8-250 22-336L40-356C20-250 12-130 14 0Z', '#C8DCF0', {
        depth: 9,
        pattern: drawInk('M-12 0C-15-130-5-250 30-346', '#FFFFFF', 14),
      }),
      shadeForm('M-12 0H12V138H-12Z', '#34285E', {
        depth: 5,
        pattern: strokePath('M-12 112L12 126M12 112L-12 126M-12 134H12', GOLD, 4),
      }),
      shadeForm(createEllipse(0, 0, 40, 12), GOLD, { depth: 6 }),
      drawCopies('4 42, 4 98', drawFist('#7A789A')),
    ]),
  ];
}

export default function drawGeneralNobody(): Drawing {
  return [
    addContour([
      drawGhostFire(),
      drawBridge(),
      drawBanner(),
      drawLegs(),
      drawCopies('-104 -92 44 0.9', drawLamellarPanel(4)),
      drawCuirass(),
      drawCopies('104 -124 -48 1.08', drawLamellarPanel(5)),
      drawSwordArms(),
      drawCopies('-44 -222 -14 0.86', drawHelmet()),
    ]),
  ];
}
