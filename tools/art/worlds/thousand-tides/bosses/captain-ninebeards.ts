import {
  addContour,
  addMirror,
  createRadialGradient,
  createRectangle,
  createStar,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawMouth } from '../../../parts/anatomy';
import { BONE, BRASS, createMaterial, drawForm, drawForms, STEEL } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawBraidedBeard, drawCurlyBeard, drawFlowingBeard } from '../parts/beards';
import { drawIrisEye, drawPlumes } from '../parts/creatures';
import { drawPalm, SAND, SCARLET } from '../parts/props';
import { drawShip } from '../parts/ships';
import { drawSeaPatch } from '../parts/water';

const RIM = '#FFD890';
const SKIN = { ...createMaterial('#F8C098', RIM), shadow: '#A05C60' };
const COAT = createMaterial('#B82848', RIM);
const FELT = createMaterial('#443C78', RIM);

function drawCutlass(): Drawing {
  return [
    drawForm('M-9-30C-14-90-10-150 22-214Q26-180 44-164C22-120 14-80 11-30Z', STEEL, 9, {
      glints: 'M-3-50Q-6-130 16-186',
    }),
    drawForm('M-26-36H28C48-10 36 30 4 36H-7V-24H-26ZM7-24V24C28 16 32-10 20-24Z', BRASS, 4),
  ];
}

function drawCapturedBeards(): Drawing {
  return [
    drawFlowingBeard(
      '-50 -80 60, -150 -90 70, -230 -130 50, -296 -180 82, -272 -256 60, -300 -318 30, -356 -326 0',
      createMaterial('#F4F0F8'),
    ),
    drawFlowingBeard(
      '50 -80 60, 150 -100 70, 236 -126 50, 310 -176 80, 296 -252 58, 320 -306 28, 370 -306 0',
      createMaterial('#F0702C'),
    ),
    drawBraidedBeard(
      '-50 -70 70, -160 -24 80, -260 -44 66, -326 -100 40',
      createMaterial('#FFD050'),
    ),
    drawCurlyBeard('50 -70 70, 160 -30 84, 266 -36 72, 346 -90 46', createMaterial('#F888B8')),
    drawCurlyBeard('-40 -60 70, -116 24 76, -210 50 66, -320 24 46', createMaterial('#9CA8C4')),
    drawBraidedBeard('40 -60 70, 120 26 76, 210 60 64, 310 44 40', createMaterial('#58C070')),
    drawFlowingBeard('-30 -50 70, -70 50 76, -76 130 52, -126 220 0', createMaterial('#4890F0')),
    drawFlowingBeard('20 -50 70, 70 50 72, 96 120 50, 160 170 0', createMaterial('#B888F0')),
  ];
}

function drawCoat(): Drawing {
  return [
    drawForm(
      'M-150-130H150C210-40 220 100 330 190L280 196L310 262L240 240L226 320H-210L-236 246L-300 262L-270 196L-316 180C-220 90-210-40-150-130Z',
      COAT,
      36,
      {
        pattern: [
          outlinePath('M-70 0H70L120 340H-120Z', BONE.shadow, BRASS.base, 14),
          strokePath('M-88 226H88', FELT.base, 50),
        ],
        shadows: 'M-240-40H240V110L120 150L0 190L-130 150L-240 110Z',
      },
    ),
    drawForm(createRectangle(-38, 194, 76, 62, 10), BRASS, 7, {
      shadows: createRectangle(-22, 208, 44, 34, 4),
    }),
  ];
}

function drawSwordArm(): Drawing {
  return [
    drawForm('M190 20Q290 50 350 140Q340 200 280 226L220 160L250 132L180 110Z', COAT, 22, {
      lines: 'M250 132Q280 126 300 140',
    }),
    drawForm('M226 132L322 206L290 246L196 176Z', BRASS, 10),
    drawAt(216, 208, -104, 1.5, drawCutlass()),
    drawForms(
      [0, 20, 40, 58].map((x) =>
        createLimb(`${192 + x} ${190 - x / 4} 24, ${198 + x} ${230 - x / 4} 21`),
      ),
      SKIN,
      7,
    ),
  ];
}

/** His fingers are crossed. */
function drawOathHand(): Drawing {
  return [
    drawForm('M-46 40L46 30L60 50L130 20L140 90Q80 140 10 146Q-44 110-46 40Z', COAT, 18, {
      lines: 'M60 50Q50 76 56 100',
    }),
    drawForm('M-56 34L52 22L58 62L-50 78Z', BRASS, 9),
    drawForm(createLimb('-22 -30 28, -8 -84 25, 20 -130 21'), SKIN, 8),
    drawForm(createLimb('10 -30 28, 6 -86 26, -26 -134 22'), SKIN, 8, { lines: 'M-6-82L18-90' }),
    drawForm('M-40-40Q0-54 50-30Q56 20 30 42H-28Q-50 10-40-40Z', SKIN, 14),
    drawForms(
      ['46 -34 24, 36 4 21', '22 -44 26, 14 0 23', '-38 18 32, -32 -12 27, 4 -16 22'].map(
        createLimb,
      ),
      SKIN,
      7,
    ),
  ];
}

function drawFace(): Drawing {
  return [
    drawForm('M-74-70H78Q88 20 50 70H-50Q-86 20-74-70Z', SKIN, 18, {
      shadows: 'M-80-70H84V-36L10-12H-14L-80-30Z',
    }),
    drawForm(
      'M-78-14Q-60 26-40 24L40 22Q66 20 82-20L104 20L92 22L116 76L92 70Q104 130 66 176L60 150Q50 220-10 276Q0 230-22 200L-32 220Q-66 180-64 140L-82 156Q-100 110-90 72L-112 78L-90 24L-102 22Z',
      FELT,
      24,
      {
        lines: 'M-56 90Q-56 130-40 170M0 120Q14 170 4 220M60 84Q64 120 52 156',
        lights: 'M-70 70Q-70 110-56 130L-50 100L-30 150L-24 112L0 160L4 110Q-40 104-70 70Z',
      },
    ),
    drawMouth('M-56 38Q0 52 60 28Q48 92-4 94Q-46 88-56 38Z'),
    drawForm('M-54 40Q0 52 58 30L50 58Q0 78-48 62Z', BONE, 3, {
      pattern: [
        fillPath('M14 40H32V76H14Z', BRASS.base),
        strokePath('M-36 44V68M-20 46V72M-4 46V72M14 44V72M32 40V68', BONE.line, 2),
      ],
    }),
    drawForms(
      [
        'M-4 22C-40 8-70 40-116 0C-104 56-40 56-4 38Z',
        'M-4 22C36 4 70 30 118-14C110 44 40 52-4 38Z',
      ],
      FELT,
      8,
    ),
    drawForm('M-8-26L-26 16L-8 34L16 18L6-26Z', SKIN, 7),
    drawIrisEye({
      outline: 'M14-16L66-38Q68-6 42-4Q24-4 14-16Z',
      lash: 'M6-12L76-42',
      iris: [40, -19, 12],
      color: '#FF3828',
    }),
    drawIrisEye({
      outline: 'M-18-16L-64-32Q-64-6-42-5Q-28-6-18-16Z',
      lash: 'M-10-12L-74-36',
      iris: [-41, -17, 11],
      color: '#FF3828',
    }),
    drawLines('M54-60L34 14', 5, '#FFD0C0'),
  ];
}

function drawHat(): Drawing {
  const brim = 'M-190-86Q-130-90-100-140Q-50-176 0-166Q60-180 104-142Q136-96 196-100';
  return [
    drawPlumes('M70-130L90-110', 'M170-190Q236-176 236-116', 4, 38, -20, SCARLET),
    drawForm(`${brim}Q130-36 70-58L0-38L-70-56Q-130-30-190-86Z`, FELT, 20, {
      pattern: strokePath(brim, BRASS.base, 20),
    }),
    drawAt(0, -84, 0, 0.36, addMirror(drawAt(-70, 0, 40, 1, drawCutlass()))),
  ];
}

/** The two islands on which he marooned himself. */
function drawIslets(): Drawing {
  return addMirror(
    drawAt(270, 340, 0, 0.9, [
      drawAt(0, -16, 0, 0.4, drawPalm()),
      drawForm('M-56 6Q0-46 60 6Q0 18-56 6Z', SAND, 8),
    ]),
  );
}

export default function drawCaptainNinebeards(): Drawing {
  const blaze = createRadialGradient([
    [0.3, '#FFE890'],
    [0.7, '#F05838'],
    [1, '#88205C'],
  ]);
  return [
    outlinePath(createStar(0, -60, 326, 290, 24), blaze, BRASS.base, 4),
    addContour([
      drawCoat(),
      drawSwordArm(),
      drawCapturedBeards(),
      drawAt(0, -150, -7, 1.06, [drawFace(), drawHat()]),
      drawAt(-270, 150, -16, 1, drawOathHand()),
      drawAt(0, 318, 0, 1, drawSeaPatch()),
      drawIslets(),
      drawAt(-130, 352, -6, 0.24, drawShip()),
    ]),
    drawFlare(32, -94, 26, RIM),
  ];
}
