import {
  addContour,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createStar,
  createTones,
  drawGlow,
  fillPath,
  formatPoint,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawMouth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm } from '../../../parts/form';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { scatterAlongCurve } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';
import { drawHorn } from '../parts/creatures';
import { drawExplorer, TIMBER } from '../parts/miniatures';
import { drawBillow, FOAM, WATER } from '../parts/terrain';

const SKIN = { ...createMaterial('#FFC4CE', '#A8FFF4'), shadow: '#D478AC' };
const FIN = createMaterial('#FF8FB8', '#A8FFF4');

function drawCoralGill(color: string): Drawing {
  const coral = createTones(color);
  const stalk = 'M0 0Q-18 -80 10 -156';
  const branches = sampleCurve(stalk, 7)
    .slice(2)
    .flatMap(({ point, angle, ratio }) =>
      [-1, 1].map((side) => {
        const fork = getPolarPoint(point, 44 - ratio * 26, angle + side * (70 - ratio * 36));
        const tips = [4, 70].map((turn) =>
          formatPoint(getPolarPoint(fork, 17, angle + side * turn)),
        );
        return `M${formatPoint(point)}L${formatPoint(fork)}L${tips.join(`M${formatPoint(fork)}L`)}`;
      }),
    )
    .join('');
  return [
    strokePath(branches, coral.line, 15),
    strokePath(stalk, coral.line, 27),
    strokePath(branches, coral.base, 10.5),
    strokePath(stalk, coral.base, 22),
    drawAt(5, 0, 0, 1, drawLines(stalk, 11, coral.shadow)),
    drawAt(-2, -2, 0, 1, strokePath(branches, coral.light, 3)),
  ];
}

function drawSparklingEye(): Drawing {
  const outline = 'M-34 22C-44 -24 -10 -44 14 -38C40 -30 42 4 34 24Q0 12 -34 22Z';
  return [
    outlinePath(
      outline,
      createLinearGradient([
        [0.2, '#1C1450'],
        [0.65, '#1E9AD0'],
        [1, '#9CFFF0'],
      ]),
      INK,
      5,
    ),
    fillPath(createEllipse(-4, -6, 14, 18), INK),
    fillPath(createStar(-12, -16, 19, 6) + createEllipse(18, 4, 5), '#FFFFFF'),
    drawLines('M-42 4C-40 -50 30 -56 46 -8', 10),
    drawLines('M-34 32Q2 20 38 34', 4, SKIN.deep),
  ];
}

function drawHead(): Drawing {
  const mouth =
    'M-146 20Q-90 48 -30 34Q50 48 122 12C108 84 40 114 -22 114C-84 114 -134 78 -146 20Z';
  return [
    drawCopies('-140 30 -104 0.85, 146 26 104 0.95', drawCoralGill('#FF8A66')),
    drawCopies('-84 -92 -26 0.92, 96 -88 26 1', drawCoralGill('#FF6FB0')),
    drawCopies('-136 -44 -66 1, 144 -44 64 1.1', drawCoralGill('#F8467E')),
    drawForm(
      'M-180 22C-182 -20 -168 -50 -146 -72C-116 -122 -50 -130 0 -128C104 -128 158 -84 172 -24C204 70 106 140 -14 138C-110 136 -176 96 -180 22Z',
      SKIN,
      28,
      {
        pattern: [
          drawGlow(10, -120, 170, 80, '#FF7FB0'),
          drawGlow(134, 14, 50, 34, '#FF4F86'),
          drawGlow(-160, 14, 36, 30, '#FF4F86'),
          scatterAlongCurve(
            'M-60 -90Q30 -124 120 -76',
            9,
            1,
            fillPath(createEllipse(0, 0, 7, 5), SKIN.shadow),
          ),
        ],
        lines:
          'M-56 6L-46 12M-14 12L-2 6M112 0Q132 4 136 24M-140 10Q-156 14 -156 30M40 -80Q70 -102 104 -84M-136 -66Q-116 -88 -92 -76',
        glints: 'M-110 -92Q-76 -118 -30 -116M-50 -12Q-30 -20 -8 -12',
      },
    ),
    drawMouth(mouth),
    clipToPath(
      mouth,
      drawForm('M-90 120C-84 66 -30 70 -18 80C10 60 66 70 66 116Z', FIN, 8, {
        glints: 'M-64 92Q-50 80 -32 84',
      }),
    ),
    drawForm('M12 38L42 38Q44 62 28 62Q12 62 12 38Z', BONE, 4),
    drawAt(72, -32, 4, 1.05, drawSparklingEye()),
    applyTransform('translate(-114 -26) scale(0.76 0.96)', drawSparklingEye()),
    drawAt(0, -112, 20, 1, drawForm(createStar(0, 0, 30, 13, 5), BRASS, 6)),
  ];
}

/** The shoulder is at the origin, and the fingers spread to the left. */
function drawArm(): Drawing {
  return drawForm(
    'M10 -34Q-40 -20 -70 6Q-100 4 -122 -14Q-126 -62 -146 -62Q-160 -54 -150 -26Q-186 -62 -200 -46Q-202 -30 -168 -8Q-216 -16 -216 4Q-208 20 -170 18Q-198 40 -184 54Q-166 56 -140 34Q-100 66 -56 64Q0 54 28 20Q34 -20 10 -34Z',
    SKIN,
    15,
    {
      lines: 'M-72 6Q-62 14 -62 28M-136 -6Q-146 8 -138 22',
      glints: 'M-190 -44L-168 -26M-20 -14L-52 4',
      pattern: drawGlow(-200, -10, 70, 80, '#FF6FA0'),
    },
  );
}

function drawBody(): Drawing {
  return [
    drawForm(
      'M110 290C160 200 260 230 270 150Q270 100 332 66Q326 100 354 124C400 200 360 300 250 320Z',
      FIN,
      16,
      { lines: 'M330 170L366 160M320 220L362 230M290 260L322 290' },
    ),
    drawHorn('130 300 100, 250 262 70, 314 190 42, 316 110 2', SKIN),
    drawAt(-50, 96, -6, 0.92, drawArm()),
    drawForm('M-90 10L100 -10C120 80 240 160 216 320L-30 330C-110 260 -120 140 -90 10Z', SKIN, 40, {
      pattern: [
        fillPath('M-74 10C-96 150 -80 250 0 330L120 320C130 220 40 140 30 10Z', '#FFF1E4'),
        drawLines(
          'M-72 170Q-10 186 60 146M-56 220Q20 236 92 196M-30 266Q40 282 110 246',
          4,
          SKIN.shadow,
        ),
        scatterAlongCurve(
          'M130 140Q180 200 176 280',
          7,
          1,
          fillPath(createEllipse(0, 0, 8, 6), FIN.base),
        ),
      ],
      shadows: 'M-110 0H140Q110 80 -10 74Q-70 70 -110 40Z',
    }),
    drawAt(112, 110, 22, 0.92, flipHorizontally(drawArm())),
  ];
}

function drawWave(): Drawing {
  const crest =
    'M-150 320C-300 290 -384 170 -370 30Q-352 70 -336 78C-364 -20 -340 -100 -290 -150Q-300 -90 -276 -60C-270 60 -200 160 -60 200Z';
  const foam = drawBillow(
    'M-340 -50Q-340 -150 -280 -176Q-230 -176 -226 -136Q-290 -140 -310 -40Z',
    20,
    FOAM,
  );
  return [
    drawForm(crest, WATER, 26, {
      glints: 'M-316 -90Q-340 0 -300 110M-356 90Q-330 220 -220 280M-260 140Q-210 220 -130 250',
      lights:
        'M-290 -150Q-300 -90 -276 -60C-270 60 -200 160 -60 200L-80 230C-260 190 -330 20 -290 -150Z',
    }),
    foam,
  ];
}

function drawCanoe(): Drawing {
  return [
    drawForm('M-130 -30Q0 10 130 -30Q120 36 60 40H-60Q-120 36 -130 -30Z', TIMBER, 14, {
      lines: 'M-120 0Q0 34 120 0M-100 22Q0 44 100 22',
      pattern: strokePath('M-130 -18Q0 20 130 -18', '#2CB5A8', 9),
    }),
    drawForm('M-130 -30Q0 -44 130 -30Q0 10 -130 -30Z', createMaterial('#6A3C34'), 4, {
      pattern: strokePath('M-50 -40L-56 0M44 -40L50 0', TIMBER.light, 10),
    }),
  ];
}

function drawSplash(): Drawing {
  const droplet = drawForm('M0 -20Q14 2 8 10Q0 18 -8 10Q-14 2 0 -20Z', FOAM, 4);
  return [
    drawForm(
      'M-360 310Q-300 310 -290 280Q-250 316 -200 290Q-190 260 -214 226Q-150 240 -124 286Q-104 276 -102 250Q-60 300 0 292Q20 280 16 258Q60 310 130 304Q200 290 222 230Q236 270 226 296Q280 300 322 268Q316 310 366 316C300 396 -280 400 -360 310Z',
      WATER,
      20,
      {
        glints:
          'M-290 326Q-210 356 -130 352M110 358Q220 356 296 326M-190 248Q-160 270 -156 300M216 256Q206 296 176 314',
      },
    ),
    drawBillow('M210 290Q220 230 270 246Q330 216 340 270Q300 320 210 296Z', 20, FOAM),
    drawBillow('M-140 306Q20 280 200 308Q30 366 -140 306Z', 24, FOAM),
    drawCopies(
      '236 196 -150 1, 204 214 -170 0.6, -150 214 150 0.8, -356 270 130 0.8, 352 282 -130 0.7, -14 236 160 0.7',
      droplet,
    ),
  ];
}

export default function drawLagoonSmiler(): Drawing {
  return addContour([
    drawWave(),
    drawAt(-256, 84, -52, 0.95, drawCanoe()),
    drawBody(),
    drawAt(4, -84, 14, 1.02, drawHead()),
    drawCopies('-322 70 -60 1.2, -330 196 -150 1.15', drawExplorer('#FFD04A')),
    drawSplash(),
    drawAt(-254, 300, -16, 1.15, drawExplorer('#E8504A')),
  ]);
}
