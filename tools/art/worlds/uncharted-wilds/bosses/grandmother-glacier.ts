import {
  addContour,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { BONE, createMaterial, drawForm, drawForms, type Material } from '../../../parts/form';
import { createTufts, listSpikes } from '../../../parts/outlines';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawBeastEye, drawHorn, drawLocks, ROUND_PUPIL } from '../parts/creatures';
import { drawHarpoon, drawShip } from '../parts/miniatures';
import { drawBillow, drawGround, FOAM } from '../parts/terrain';

const RIM = '#9CFFF0';
const FUR = createMaterial('#A87868', RIM);
const DARK_FUR = createMaterial('#6C4C68', RIM);
const WHITE_HAIR = { ...createMaterial('#EEF4FF', RIM), shadow: '#94A4D8' };
const ICE = { ...createMaterial('#7CD8F8', '#FFFFFF'), shadow: '#3C84D0', line: '#1C3C80' };

/** A tower of ice, 150 high, standing on the origin. */
function drawSerac(): Drawing {
  return drawForm('M-40 10L-44 -84L-26 -126L6 -150L36 -112L44 -60L38 10L0 24Z', ICE, 8, {
    pattern: [
      fillPath('M6 -150L0 -96L10 -50L0 24H50V-150Z', ICE.shadow, 0.8),
      strokePath(
        'M-44 -56L4 -44L44 -58M-44 -30L4 -18L44 -32M-44 -8L4 4L44 -10',
        '#E0FAFF',
        2,
        0.55,
      ),
      fillPath(
        'M-46 -80L-26 -130L6 -154L38 -110L22 -98L14 -110L0 -84L-14 -100L-28 -72Z',
        '#FFFFFF',
      ),
    ],
  });
}

function drawAurora(): Drawing {
  const sky = createEllipse(-30, -50, 336);
  const drawCurtain = (path: string, color: string): Drawing =>
    fillPath(
      path,
      createLinearGradient(
        [
          [0, color, 0],
          [0.8, color],
          [1, '#F0FFF8'],
        ],
        70,
      ),
    );
  return [
    outlinePath(
      sky,
      createLinearGradient([
        [0, '#1C2470'],
        [1, '#2C88B0'],
      ]),
      RIM,
      3,
    ),
    clipToPath(sky, [
      drawCurtain(
        'M-380 -400H300V-300C100 -380 -40 -290 -150 -310S-260 -220 -380 -220Z',
        '#C080FF',
      ),
      drawCurtain(
        'M-380 -320L340 -340V-160C100 -260 -120 -200 -220 -170S-280 -70 -380 -60Z',
        '#50FFC0',
      ),
    ]),
  ];
}

function drawLeg(material: Material): Drawing {
  return [
    drawForm('M-60 -190H60Q66 -100 48 -50L60 10Q0 34 -62 10L-48 -60Z', material, 28, {
      lines: 'M-44 -30Q0 -16 44 -30',
    }),
    drawCopies(
      '-40 10 10 1, -6 16 0 1.1, 30 12 -10 1',
      drawForm('M-14 4Q-14 -22 0 -22Q14 -22 14 4Z', BONE, 5),
    ),
    drawLocks('M-44 -120L48 -120', 5, 86, [96, 76], material),
  ];
}

function drawBody(): Drawing {
  return [
    drawCopies('190 300 0 0.85, -110 290 14 0.95', drawLeg(DARK_FUR)),
    drawAt(300, 304, -8, 0.9, drawLeg(FUR)),
    drawForm(
      'M-140 -100C-60 -240 180 -200 290 -80C350 -20 352 80 330 150Q100 220 -130 130Z',
      DARK_FUR,
      40,
    ),
    drawLocks('M-110 110Q120 170 316 110', 11, 120, [96, 76], DARK_FUR),
    drawAt(64, 322, 2, 1.15, drawLeg(FUR)),
    drawLocks('M-4 54Q160 80 316 50', 9, 126, [92, 72], FUR),
    drawLocks('M10 10Q160 30 316 -20', 9, 126, [88, 68], FUR),
    drawLocks('M20 -60Q160 -40 290 -70', 8, 112, [86, 60], DARK_FUR),
    drawCopies('110 120 40 1.15, 200 100 36 1, 230 170 56 1.05', drawHarpoon()),
  ];
}

function drawGlacier(): Drawing {
  return [
    drawCopies(
      '20 -180 -8 1.15, 170 -150 12 1.2, 96 -156 3 1.42, 240 -110 22 1.05, 290 -66 34 0.8',
      drawSerac(),
    ),
    drawForms(listSpikes('M30 -76Q180 -60 330 -44', 15, 46, 15, 84), ICE),
    drawCopies('60 -100 0 0.85, 134 -86 8 0.95, 204 -72 14 0.75, 262 -56 24 0.55', drawSerac()),
    drawBillow('M10 -104Q170 -90 336 -60L330 -40Q170 -50 10 -70Z', 24, WHITE_HAIR),
  ];
}

function drawHead(): Drawing {
  return [
    drawHorn('-176 -10 42, -236 66 42, -322 50 36, -362 -50 25, -322 -170 1', BONE, 5),
    drawLocks('M-180 -190Q-204 -130 -190 -70', 5, 104, [130, 100], WHITE_HAIR),
    drawForm(createTufts('M-10 -180Q70 -200 84 -120Q84 -40 10 -20Z', 30, 70), FUR, 18, {
      shadows: 'M10 -150Q60 -160 56 -110Q50 -60 10 -50Z',
    }),
    drawLocks('M-110 20Q-10 10 6 -110', 9, 124, [96, 60], WHITE_HAIR),
    drawForm(
      'M-198 -130C-208 -220 -150 -275 -90 -262C-20 -255 22 -190 20 -120C24 -50 -10 10 -56 36L-170 24Q-210 -40 -198 -130Z',
      FUR,
      30,
      {
        shadows: 'M-108 -104L-6 -156Q10 -96 -40 -74Q-84 -70 -108 -104Z',
        lines:
          'M-84 -70Q-46 -52 -12 -80M-74 -54Q-40 -38 -10 -60M-10 -114L14 -120M-10 -102L14 -96M-170 -164Q-130 -180 -84 -166M-164 -148Q-132 -162 -100 -150',
      },
    ),
    drawForm(
      'M-186 -110C-200 -40 -204 30 -196 100C-192 170 -210 226 -250 232Q-284 230 -280 196L-268 176L-300 172L-316 160C-346 230 -300 286 -240 282C-150 272 -122 170 -112 90Q-104 10 -84 -60Q-130 -150 -186 -110Z',
      FUR,
      24,
      {
        lines:
          'M-186 -84Q-140 -106 -98 -72M-192 -54Q-146 -74 -98 -42M-196 -22Q-150 -40 -104 -10M-198 12Q-156 -4 -110 22M-198 46Q-158 32 -114 56M-196 82Q-158 70 -118 92M-196 120Q-160 112 -124 132M-210 200Q-180 204 -162 228M-236 232L-222 276M-270 228L-290 262',
      },
    ),
    drawHorn('-62 6 50, -62 110 54, -140 186 50, -256 166 36, -316 70 1', BONE, 6),
    drawLocks('M-84 -30L-38 -30', 3, 66, [96, 76], FUR),
    drawAt(-54, -108, 2, 0.9, drawBeastEye('#58E8FF', ROUND_PUPIL)),
    applyTransform('translate(-188 -118) scale(-0.34 0.7)', drawBeastEye('#58E8FF', ROUND_PUPIL)),
    drawLocks('M-44 -142L-100 -126', 3, 70, [0, -22], WHITE_HAIR),
    drawCopies('-150 -240 -24 0.42, -56 -246 16 0.46, -104 -250 -4 0.66', drawSerac()),
    drawLocks('M-16 -206Q-50 -256 -112 -246', 7, 96, [60, 44], WHITE_HAIR),
    drawLocks('M-176 -216L-120 -248', 4, 80, [116, 112], WHITE_HAIR),
  ];
}

export default function drawGrandmotherGlacier(): Drawing {
  return [
    drawAurora(),
    addContour([
      drawGround(createMaterial('#2C78BC', RIM)),
      drawBody(),
      drawGlacier(),
      drawHead(),
      drawCopies('340 330 8 0.4, 220 346 -10 0.3, -330 336 -8 0.26, -40 360 6 0.22', drawSerac()),
      drawCopies('-220 352 -5 0.7, -130 368 4 0.5', drawShip()),
    ]),
    drawBillow('M-14 340Q60 322 146 338Q60 366 -14 340Z', 16, FOAM),
    drawSparks(4, 8, [-290, -280, -200, -100], '#FFFFFF'),
  ];
}
