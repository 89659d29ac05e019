import {
  addContour,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createRectangle,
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
import { drawRays } from '../../../parts/beams';
import { createMaterial, drawForm, drawForms, type Material } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawMist } from '../../../parts/haze';
import { listSpikes } from '../../../parts/outlines';
import { drawAt, drawCopies } from '../../../parts/placement';
import { scatterAlongCurve } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';
import { drawClaw, drawHorn, drawScales, SLIT_PUPIL } from '../parts/creatures';
import { CANVAS, drawBirds, drawCottage, drawExplorer, TIMBER } from '../parts/miniatures';
import { drawTree } from '../parts/terrain';

const RIM = '#FFE08A';
const SCALES = createMaterial('#3FB88C', RIM);
const DARK_SCALES = createMaterial('#2A7480', RIM);

/** The view that the skin imitates, in canvas coordinates so that it runs on from head to flank. */
function drawView(): Drawing {
  const sky = createLinearGradient([
    [0, '#5A44B8'],
    [0.35, '#E8569C'],
    [0.68, '#FF9450'],
    [1, '#FFE88A'],
  ]);
  return [
    fillPath(createRectangle(-380, -320, 760, 270), sky),
    drawRays([-140, -126], 420, range(-190, 20, 21), '#FFF6C0', 0.9),
    drawCopies(
      '130 -200 0 0.62, 240 -150 0 0.45, -50 -226 0 0.36',
      drawMist({ ...createMaterial('#FFD6C8'), line: '#D8588C' }),
    ),
    fillPath(
      'M-380 -60L-280 -92L-220 -70L-60 -76L0 -104L60 -84L110 -124L170 -82L230 -110L340 -60V140H-380Z',
      '#9458B0',
    ),
    fillPath('M-380 -50Q-200 -84 -60 -50Q60 -84 170 -50Q260 -80 350 -40V140H-380Z', '#3C9080'),
    fillPath('M-380 40Q-100 -20 60 -10Q200 -50 350 10V140H-380Z', '#6CC466'),
    fillPath(
      'M196 -36C120 -20 210 10 110 34Q40 50 -20 40V80Q90 84 160 46C230 10 150 -16 206 -36Z',
      '#FFE2A0',
    ),
    scatterAlongCurve('M40 -24L130 -40', 4, 0.6, drawTree('#3C9C60')),
    scatterAlongCurve('M256 -30L310 -6', 3, 0.7, drawTree('#3C9C60')),
    drawGlow(204, -54, 70, 56, '#FFF0A0'),
    drawAt(200, -32, 0, 1.4, drawCottage()),
    drawScales([-350, -320, 340, 130], 21, '#5A2060'),
  ];
}

function drawPaintedForm(path: string, shadows: string, lines: string): Drawing {
  return drawForm(path, SCALES, 20, {
    pattern: [drawView(), strokePath(path, SCALES.base, 13)],
    shadows,
    lines,
  });
}

function drawLeg(material: Material): Drawing {
  return [
    drawCopies('-88 226 30 0.4, -66 232 10 0.4, 30 228 -50 0.4', drawClaw()),
    drawForm(
      'M-36 -10Q0 -44 36 -10Q70 40 76 92Q70 116 44 134L2 180Q40 196 42 228Q10 236 -20 208Q-50 240 -96 228Q-84 190 -44 170Q-24 116 10 86Q-30 50 -36 -10Z',
      material,
      18,
      {
        pattern: [
          strokePath('M-20 50L60 20M10 90L80 70M-20 124L30 154', '#F4E060', 12, 0.7),
          drawScales([-100, -40, 80, 240], 13, INK),
        ],
        lines: 'M-20 206L-22 180M14 88Q34 84 48 96',
      },
    ),
  ];
}

function drawSunEye(): Drawing {
  const ball = createEllipse(0, 0, 54);
  return [
    drawGlow(0, 0, 130, 130, '#FFF0A0', 1),
    drawForm(createStar(0, 0, 84, 64, 16), createMaterial('#FF9A3C', RIM), 6),
    outlinePath(
      ball,
      createRadialGradient([
        [0.3, '#FFFFFF'],
        [0.7, '#FFE64A'],
        [1, '#FF9A20'],
      ]),
      INK,
      5,
    ),
    clipToPath(ball, [
      drawAt(-14, 12, 0, 1.6, fillPath(SLIT_PUPIL, INK)),
      drawForm('M-64 6Q0 -8 64 -34V-70H-64Z', createMaterial('#F0605C'), 8, {
        lines: 'M-50 -16Q0 -28 44 -44M-36 -34Q-6 -44 22 -52',
      }),
      drawLines('M-70 8Q0 -8 70 -36', 10),
    ]),
    drawFlare(24, 10, 22, '#FFFFFF'),
  ];
}

function drawTongue(): Drawing {
  const outline =
    'M-70 -14C-200 -10 -350 50 -356 140C-360 220 -240 230 -250 270Q-262 306 -330 330C-300 392 -120 392 -70 350C-40 290 -100 230 -190 196C-270 168 -310 150 -290 110C-260 60 -150 50 -70 -14Z';
  const signpost = [
    strokePath('M0 0V-54', TIMBER.base, 6),
    drawForm('M-18 -58H20L32 -47L20 -36H-18Z', CANVAS, 4, { lines: 'M-12 -47L20 -47' }),
  ];
  return [
    drawForm(outline, createMaterial('#F8688C', RIM), 14, {
      pattern: drawAt(
        -4,
        -10,
        0,
        1,
        fillPath(
          outline,
          createLinearGradient([
            [0.2, '#FFDFA0', 0],
            [0.55, '#FFDFA0'],
          ]),
        ),
      ),
      lines:
        'M-130 14C-230 30 -320 80 -324 134M-300 180C-200 220 -170 270 -250 346M-250 190C-130 240 -110 290 -140 356',
      glints: 'M-230 34Q-310 66 -336 116',
    }),
    drawAt(-110, 296, 6, 1, signpost),
    drawAt(-186, 330, 0, 1.3, drawExplorer('#3F80D8')),
  ];
}

export default function drawFalseHorizon(): Drawing {
  return [
    addContour([
      drawHorn(
        '270 -30 110, 330 90 78, 336 220 60, 262 306 50, 184 270 42, 192 196 34, 254 190 27, 266 240 20, 230 248 10',
        SCALES,
        30,
      ),
      drawAt(-70, 70, 20, 0.66, drawLeg(DARK_SCALES)),
      drawAt(200, 50, 14, 0.62, drawLeg(DARK_SCALES)),
      drawForms(
        listSpikes('M10 -236C110 -320 290 -260 316 -60', 14, 42, 28, -80, 4),
        createMaterial('#FF9A50', RIM),
        7,
      ),
      drawPaintedForm(
        'M-60 -150C-10 -330 220 -330 300 -140C330 -70 330 0 300 50C220 110 60 120 -60 50Z',
        'M-20 -310Q90 -160 40 10Q20 60 0 70Q200 90 300 0Q320 -60 300 -140L360 -100V140H-80Z',
        'M80 -250Q100 -220 100 -190M230 -210Q256 -180 262 -150',
      ),
      drawAt(70, 84, -4, 1.08, drawLeg(SCALES)),
      drawMouth('M-322 -54L-40 -50L-40 20L-296 70Q-262 10 -322 -54Z'),
      drawTeeth('M-288 62Q-170 56 -80 6', 9, -22, 14),
      drawPaintedForm(
        'M-50 -20L8 -70C24 40 -60 124 -170 120Q-262 110 -308 56Q-160 62 -50 -20Z',
        'M-300 70Q-100 130 10 -30V140H-300Z',
        'M-230 86Q-120 86 -50 24',
      ),
      drawTongue(),
      drawTeeth('M-316 -50Q-190 -50 -80 -18', 11, 26, 15),
      drawPaintedForm(
        'M-340 -48C-330 -130 -256 -196 -186 -214Q-120 -310 -14 -330C24 -250 32 -150 12 -80Q0 -20 -46 0Q-190 -52 -340 -48Z',
        'M-14 -330Q10 -150 -46 -30L-46 10L40 -20V-330Z',
        'M-176 -214Q-80 -230 -26 -310M-310 -92L-292 -102M-70 -30Q-40 -30 -30 -12',
      ),
    ]),
    drawAt(-146, -130, 0, 1, drawSunEye()),
    drawBirds('M-330 -210L-220 -300', 4, 1, '#FFD0A0'),
  ];
}
