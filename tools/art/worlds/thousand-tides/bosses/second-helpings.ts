import {
  addContour,
  createEllipse,
  createLinearGradient,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawMouth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawMist } from '../../../parts/haze';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawIrisEye } from '../parts/creatures';
import { drawRope, IRON, SCARLET } from '../parts/props';
import { drawShip } from '../parts/ships';
import { drawSeaPatch, drawWave } from '../parts/water';

const RIM = '#9CFFF4';
const HIDE = createMaterial('#4C84C4', RIM);
const DARK_HIDE = createMaterial('#3C5CA4', RIM);
const BELLY = '#EEF4FA';
const GUMS = createMaterial('#E85C78');

function drawRearFins(): Drawing {
  return [
    drawForm(
      'M70-250C130-320 220-356 310-346Q270-310 262-276L240-268L258-254Q250-200 240-120Z',
      DARK_HIDE,
      22,
      { glints: 'M130-286Q190-330 260-338' },
    ),
    drawForm(
      'M220 250Q290 240 310 170Q330 120 378 96Q366 190 330 256Q360 290 366 330Q290 316 210 300Z',
      DARK_HIDE,
      16,
    ),
    drawForm('M-130 110Q-170 190-250 236Q-110 240-20 150Z', DARK_HIDE, 18),
  ];
}

/** The windows of the people who live inside him. */
function drawLodgings(): Drawing {
  const porthole = [
    drawGlow(0, 0, 56, 56, '#FFC040', 0.9),
    drawForm(createEllipse(0, 0, 30), BRASS, 4),
    outlinePath(createEllipse(0, 0, 22), '#FFF0A0', BRASS.line),
    fillPath(`${createEllipse(-4, -7, 7)}M-17 14Q-14 0-4 0Q8 0 10 19Q-6 26-17 14Z`, '#5C3048'),
    outlinePath('M2 2L10 4L18 0V13L10 17L2 15Z', '#FFFFFF', '#5C3048', 1.5),
  ];
  return parseSpine('-10 112 1.1, 66 132 1, 130 172 0.86').map(([x, y, scale]) =>
    drawAt(x, y, 0, scale, porthole),
  );
}

function drawBody(): Drawing {
  const underside =
    'M-320-226C-220-196-90-226-10-160L-20-148L20-120L10-104C50-60 40 0 90 30L110 24L116 48C190 90 230 180 190 320H-320Z';
  return drawForm(
    'M-312-246C-220-322-30-326 100-246C230-166 306-20 288 120C280 200 256 260 226 310L130 310C140 240 100 200 30 184C-70 170-190 150-262 70Q-284 36-256 26C-150 70-50 20-36-70C-70-150-170-158-252-160Q-306-196-312-246Z',
    HIDE,
    40,
    {
      pattern: [
        fillPath(
          underside,
          createLinearGradient([
            [0.3, BELLY],
            [1, '#A8B8E0'],
          ]),
        ),
        fillPath('M-270 70C-130 150 0 110 40 40C60 120 200 150 180 320H-270Z', '#7880C0', 0.45),
        drawLines(
          'M110-246Q130-200 110-160M170-196Q184-150 160-116M224-130Q230-90 204-60M268-50Q268-14 240 10M290 50Q284 80 256 96',
          20,
          HIDE.deep,
          0.5,
        ),
        drawLines('M-150-304L-124-232M-176-300L-148-222M-200-290L-176-230', 7, '#FFC8D0'),
        drawGlow(-170, -290, 220, 90, '#C8F8FF', 0.7),
        fillPath(
          'M30-290C190-210 250-60 236 60L216 40C230 140 210 230 180 320H320V-290Z',
          HIDE.deep,
          0.4,
        ),
        drawLodgings(),
      ],
      shadows: 'M-120-222L10-276L16-216L-50-192Z',
      lines:
        'M44-150Q80-100 66-40M74-140Q110-90 96-30M104-124Q136-80 124-22M-276-226Q-258-232-244-218M-30-120Q-4-84-12-40',
      glints: 'M-270-262Q-230-288-200-294M-110-302Q-40-300 20-280',
    },
  );
}

function drawJaws(): Drawing {
  const tooth = drawForm('M-19-4L-14 16L-10 16L0 50L10 16L14 16L19-4Z', BONE, 7);
  const drawRow = (curve: string, count: number): Drawing =>
    sampleCurve(curve, count).map(({ point, angle, ratio }) =>
      drawAt(...point, angle, 0.7 + 0.45 * Math.sin(ratio * Math.PI), tooth),
    );
  return [
    drawRow('M-238-156C-170-158-90-146-52-96', 6),
    drawRow('M-44-40C-70 20-150 56-246 30', 7),
    drawForms(
      [
        '-254 -162 10, -160 -158 18, -80 -132 18, -36 -72 12',
        '-36 -72 12, -68 2 16, -150 42 18, -258 28 10',
      ].map(createLimb),
      GUMS,
      5,
    ),
  ];
}

function drawNewspaper(): Drawing {
  const masthead =
    'M-28-26V-40L-19-26V-40M-6-40H-14V-26H-6M-14-33H-8M-2-40L2-26L6-37L10-26L14-40M28-39C14-44 16-34 23-33S30-23 18-27';
  return drawForm('M-38-50Q0-54 38-48Q32 0 44 46Q6 56-34 50Q-44 0-38-50Z', BONE, 5, {
    pattern: [
      strokePath(masthead, INK, 3),
      strokePath('M-29-18H28M4-8H28M4 1H28M4 10H29M-28 22H30M-28 31H32M-26 40H14', IRON.base, 2.4),
    ],
    shadows: 'M-29-10H-3V14H-29Z',
  });
}

export default function drawSecondHelpings(): Drawing {
  return [
    addContour([
      drawRearFins(),
      drawAt(276, -60, 0, 1, [
        drawForm('M-20 20L34 0V-56H56V16L-10 44Z', IRON, 8),
        drawForm('M22-54L45-78L68-54Z', SCARLET, 5),
        drawAt(50, -104, -20, 0.4, drawMist(BONE)),
      ]),
      drawMouth('M-248-162C-170-170-60-170-26-74C-40 30-140 80-254 30Q-180-50-248-162Z'),
      drawLines('M-170-130Q-110-60-160 20M-130-120Q-76-60-116 6', 8, GUMS.shadow),
      drawBody(),
      drawAt(-244, 14, -10, 0.6, flipHorizontally(drawShip())),
      drawJaws(),
      drawRope('M-70-30C-60 170-300 60-340 130', 9, 30),
      drawIrisEye({
        outline: 'M-104-222L-8-260Q-6-210-50-204Q-82-204-104-222Z',
        lash: 'M-120-216L8-268',
        iris: [-52, -228, 19],
        color: '#FF4838',
        scleraColor: '#1C1030',
      }),
      drawForm(
        'M112 4C200-30 320-10 380 56Q320 56 270 74L254 62L250 80Q190 94 160 70Q150 30 112 4Z',
        HIDE,
        20,
        { glints: 'M160 4Q260-6 326 28', lines: 'M176 50Q220 50 256 72' },
      ),
      drawAt(-110, 310, 0, 0.7, flipHorizontally(drawWave())),
      drawAt(50, 320, 0, 0.8, flipHorizontally(drawWave())),
      drawAt(60, 318, 0, 0.88, drawSeaPatch()),
      drawAt(-230, 272, -18, 1.15, drawNewspaper()),
      drawAt(-110, 168, 16, 0.8, drawNewspaper()),
    ]),
    drawFlare(-176, -116, 30, RIM),
  ];
}
