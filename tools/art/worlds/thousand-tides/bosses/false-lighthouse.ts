import {
  addContour,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createStar,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawFin, drawIrisEye, drawScales } from '../parts/creatures';
import { drawCottage, SCARLET } from '../parts/props';
import { drawShip } from '../parts/ships';

const RIM = '#7CFFE8';
const LAMPLIGHT = '#FFE890';
const HIDE = createMaterial('#5A62C4', RIM);
const JAW = createMaterial('#7C80D8', RIM);
const FIN = createMaterial('#8C44B8');
const BOLLARD = createMaterial('#FFFFFF');

function drawLighthouse(): Drawing {
  return [
    fillPath(
      'M0-158L210-212L160-182L290-178L176-156L236-130L0-146L-100-120L-76-146L-104-158L-78-166L-96-190Z',
      createLinearGradient(
        [
          [0, '#FFB840'],
          [0.26, '#FFFFF0'],
          [1, '#FFB840'],
        ],
        0,
      ),
    ),
    drawForm('M-34 0L-19-130H19L34 0Z', BOLLARD, 13, {
      pattern: [
        strokePath('M-40-16L40-38M-40-68L40-90M-40-118L40-138', SCARLET.base, 24),
        fillPath('M-7 0V-18Q0-28 7-18V0ZM-4-62h8v14h-8Z', INK),
      ],
      shadows: 'M10-130H20L34 0H16Z',
    }),
    drawForm('M-52 10L-40-6L-10-2L14-8L46-2L52 14L22 34L-24 32Z', HIDE, 9),
    outlinePath('M-17-134V-170H17V-134Z', '#FFFCE0', BRASS.deep),
    drawForms(['M-29-138H29L22-126H-22Z', 'M-27-168L0-198L27-168Z'], SCARLET),
  ];
}

function drawHarbour(): Drawing {
  const mouth = 'M-190-70C-100-100 50-50 120 40C100 170-100 250-306 130Q-190 90-190-70Z';
  const cottages = parseSpine(
    '-130 70 0.6, -84 52 0.66, -30 44 0.66, 24 60 0.66, -156 106 0.7, -100 104 0.8, -42 100 0.86, 20 104 0.8, 70 100 0.66',
  );
  return [
    drawMouth(mouth, '#FF6850'),
    clipToPath(mouth, [
      drawGlow(-50, 70, 220, 130, '#FFC860', 1),
      drawLines('M-170 60C-160-60 40-40 80 70M-130 30C-100-24 0-14 40 40', 9, '#701C48', 0.6),
      cottages.map(([x, y, scale], index) =>
        drawAt(
          x,
          y,
          0,
          scale,
          drawCottage(index < 4 ? '#9C4C70' : '#6C3468', '#401C50', '#FFF4A0'),
        ),
      ),
      fillPath('M-320 104H130V240H-320Z', '#28A8C0'),
      drawLines('M-150 114L-40 114M-20 118L60 118M-120 128L10 128M-80 144L-10 144', 6, LAMPLIGHT),
      drawForm('M110 80Q40 100-40 150Q-50 176 0 170Q80 150 110 80Z', createMaterial('#F8688C'), 9),
    ]),
  ];
}

function drawBody(): Drawing {
  return drawForm(
    'M-206-76C-190-170-70-226 60-204C160-190 210-130 236-50Q266-46 282-80L318-44Q310 40 266 100C240 210 140 296 0 300L60 150L116 40C50-50-100-92-206-76Z',
    HIDE,
    38,
    {
      pattern: [
        clipToPath(
          'M90-220Q190-40 130 300H340V-220Z',
          drawScales([80, -200, 330, 290], 34, HIDE.deep),
        ),
        drawGlow(-170, -170, 190, 120, LAMPLIGHT, 0.7),
      ],
      shadows: 'M-70-110Q-20-186 96-184Q120-100 60-66Q-10-66-70-110Z',
      lines: 'M150-70Q190-10 176 60M180-70Q216-14 204 44',
      glints: 'M-150-150Q-100-190-40-198',
    },
  );
}

function drawJaws(): Drawing {
  const bollard = drawForm(
    'M-15 12L-12-30L-19-36Q-16-52-6-58L0-84L6-58Q16-52 19-36L12-30L15 12Z',
    BOLLARD,
    7,
    { lines: 'M-16-32L16-32' },
  );
  return [
    drawTeeth('M-186-70C-100-84 10-50 84 10', 8, 68, 19, BOLLARD),
    drawForm(createLimb('-206 -78 24, -120 -86 32, 0 -56 32, 90 2 28, 128 50 20'), JAW, 10, {
      glints: 'M-190-86Q-130-100-70-88',
    }),
    sampleCurve('M90 116C20 210-150 226-292 140', 8).map(({ point, ratio }) =>
      drawAt(...point, ratio * 36 - 24, 0.7 + ratio * 0.5, bollard),
    ),
    drawForm(
      'M-326 112C-200 216 50 226 116 36Q150 24 160 60C170 200 90 304-30 306L-50 346L-84 304L-130 352L-146 292L-214 328L-210 268L-284 290L-266 230L-340 226L-306 178Z',
      JAW,
      34,
      {
        lines:
          'M-306 160C-170 262 90 250 138 70M-180 250L-164 282M-110 262L-100 298M-40 262L-36 300M30 246L44 288',
        glints: 'M-280 158Q-200 204-110 210',
      },
    ),
    sampleCurve('M-250 216C-120 300 110 270 148 120', 9).map(({ point }) => [
      drawGlow(...point, 18, 18, RIM, 1),
      fillPath(createEllipse(...point, 5), '#FFFFFF'),
    ]),
  ];
}

function drawEyes(): Drawing {
  return [
    drawForms(
      [
        'M-112-124L-150-160L-206-204L-186-150Z',
        'M-74-120L-40-176L-26-206L-6-186L30-224L40-192L126-214L88-168Q-10-186-74-120Z',
      ],
      JAW,
      8,
    ),
    drawIrisEye({
      outline: 'M-122-116L-176-144Q-184-110-156-106Z',
      lash: 'M-114-112L-190-154',
      iris: [-156, -122, 13],
      color: '#FF3C78',
      scleraColor: LAMPLIGHT,
    }),
    drawForm('M-56-116Q-10-190 86-166Z', createMaterial('#F070C8'), 3),
    drawIrisEye({
      outline: 'M-54-116Q10-140 84-162Q90-90 26-84Q-24-84-54-116Z',
      lash: 'M-68-110Q10-138 104-170',
      iris: [10, -122, 28],
      color: '#FF3C78',
      scleraColor: LAMPLIGHT,
    }),
    drawLines('M40-148Q66-168 70-196M60-154Q90-168 100-194M74-158Q104-160 124-180', 8),
  ];
}

function drawReview(): Drawing {
  return drawForm('M-44-30H44V30H-44Z', BONE, 5, {
    pattern: [
      fillPath(
        range(-32, 33, 16)
          .map((x) => createStar(x, -14, 9, 4, 5))
          .join(''),
        '#F08818',
      ),
      strokePath('M-32 6q5-9 9 0t9 0t9 0t9 0t9 0t9 0M-32 19q5-9 9 0t9 0t9 0t9 0', HIDE.deep, 2),
    ],
  });
}

export default function drawFalseLighthouse(): Drawing {
  return [
    addContour([
      drawFin('M284-70L310-40', 'M276-230C370-210 400-90 372 20', 7, FIN, '#FF88D0'),
      drawFin('M50-196Q160-180 210-100', 'M70-340Q200-330 256-200', 6, FIN, '#FF88D0'),
      drawFin('M90 270L30 290', 'M220 320Q150 380 70 366', 5, FIN, '#FF88D0'),
      drawForm(
        createLimb(
          '-10 -190 40, -40 -262 24, -110 -268 18, -180 -196 16, -236 -126 16, -276 -140 22',
        ),
        HIDE,
        8,
      ),
      drawAt(-278, -166, 2, 1, drawLighthouse()),
      drawHarbour(),
      drawBody(),
      drawAt(-216, 122, 6, 0.34, drawShip()),
      drawJaws(),
      drawEyes(),
      [-30, 0].map((angle) => drawAt(292 + angle, 262 - angle, angle + 10, 1.1, drawReview())),
      drawFin('M204 86L178 130', 'M330 150Q310 230 216 262', 6, FIN, '#FF88D0'),
    ]),
    drawFlare(-273, -318, 62, LAMPLIGHT),
  ];
}
