import {
  addContour,
  createEllipse,
  createRadialGradient,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawEye, drawMouth, drawTeeth } from '../../../parts/anatomy';
import { BONE, createMaterial, drawForm, drawForms, type Material } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { createTufts, listSpikes } from '../../../parts/outlines';
import { drawAt, drawCopies } from '../../../parts/placement';
import { scatterAlongCurve } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';
import { drawClaw, drawLocks } from '../parts/creatures';
import { CANVAS } from '../parts/miniatures';
import { drawGround, drawPine } from '../parts/terrain';
import { addFarSide, createTurnedPath } from '../parts/turnedHeads';

const RIM = '#8CFFEA';
const FUR = createMaterial('#665CB8', RIM);
const DARK_FUR = createMaterial('#3C3480', RIM);
const PALE_FUR = createMaterial('#C4C4F0', RIM);
const FANG = { ...createMaterial('#FFFFFF', RIM), shadow: '#9CC4E0' };
const STONE = createMaterial('#9498A8', RIM);

function drawStripes(curves: string): Drawing {
  return [drawLines(curves, 19, '#120C30'), drawLines(curves, 4, RIM, 0.9)];
}

function drawMoon(): Drawing {
  return [
    range(-200, 30, 15).map((angle) =>
      drawAt(...getPolarPoint([0, -36], 298, angle), angle - 104, 0.54, drawClaw(FANG)),
    ),
    fillPath(
      createEllipse(0, -36, 302),
      createRadialGradient([
        [0.5, '#FFFFFF'],
        [0.85, '#C4FFF0'],
        [1, '#5CD0D0'],
      ]),
    ),
    fillPath(
      createEllipse(-190, -200, 30, 38) +
        createEllipse(110, -290, 36, 20) +
        createEllipse(-236, -90, 16, 24),
      '#7CCCD0',
      0.5,
    ),
  ];
}

function drawForeleg(material: Material): Drawing {
  return [
    drawForm(
      'M-70 -330C0 -400 110 -340 106 -250L122 -214L102 -214L112 -160L88 -166L84 -112L64 -120Q50 -80 62 -56Q98 -26 92 16Q76 40 52 26Q34 54 4 34Q-24 54 -46 28Q-76 38 -90 12Q-88 -34 -50 -60Q-44 -130 -70 -190Z',
      material,
      32,
      {
        pattern: drawStripes(
          'M110 -300Q50 -310 0 -260M110 -240Q60 -250 10 -200M96 -176Q50 -184 0 -146M62 -110Q30 -120 -20 -96',
        ),
        lines: 'M-36 -30Q-54 0 -46 28M2 -28Q-4 4 4 34M40 -30Q58 0 52 26M-30 -190Q-10 -130 -24 -70',
        lights:
          'M-76 0Q-70 -26 -50 -34L-60 4ZM-34 10Q-32 -20 -12 -28L-16 12ZM14 10Q12 -18 26 -28L34 10Z',
      },
    ),
    drawCopies('-72 12 14 0.62, -22 26 0 0.72, 28 26 -14 0.72, 74 14 -28 0.62', drawClaw(FANG)),
  ];
}

function drawBody(): Drawing {
  return [
    drawForm(
      'M250 -70C340 -110 330 -170 300 -210C260 -260 280 -320 330 -350Q310 -300 336 -280Q338 -304 356 -316C346 -260 382 -220 372 -150Q366 -60 300 -10Z',
      FUR,
      16,
      { pattern: drawStripes('M310 -180L380 -200M310 -130L380 -120M290 -236L356 -256') },
    ),
    drawAt(296, 236, -6, 0.66, drawForeleg(DARK_FUR)),
    drawForm(
      createTufts(
        'M-170 -80C-100 -230 80 -260 170 -170C260 -160 320 -90 312 10Q290 110 190 120Q0 220 -140 120Z',
        40,
        0,
      ),
      DARK_FUR,
      40,
      {
        pattern: drawStripes(
          'M200 -170Q250 -100 236 -10M256 -140Q300 -80 286 10M140 -200Q190 -150 190 -90',
        ),
      },
    ),
    drawAt(-266, 232, 22, 0.86, drawForeleg(DARK_FUR)),
    drawLocks('M-140 80Q-40 170 80 90', 9, 110, [110, 70], DARK_FUR),
    drawAt(176, 244, -8, 1.12, drawForeleg(FUR)),
  ];
}

function drawHead(): Drawing {
  return [
    addFarSide([
      drawLocks('M50 110Q150 60 110 -70', 9, 104, [70, -24], PALE_FUR),
      drawForm('M70 -110Q120 -156 164 -140Q180 -90 130 -52Z', FUR, 12, {
        shadows: 'M100 -100Q126 -130 152 -124Q156 -96 126 -74Z',
      }),
    ]),
    drawForm(
      createTurnedPath(
        'M0 -126Q56 -134 100 -102Q136 -64 144 -10L158 14L138 20L144 48L120 50Q110 90 80 104L0 110',
      ),
      FUR,
      26,
      {
        pattern: addFarSide([
          fillPath('M16 -10L126 -76Q126 -10 70 6Z', FUR.deep),
          drawStripes(
            'M6 -66Q30 -96 70 -96M4 -98Q20 -120 50 -122M146 -14Q120 20 84 22M134 34Q116 54 92 52',
          ),
        ]),
      },
    ),
    addFarSide([
      drawAt(70, -32, -12, 1, drawEye('#30FFD0')),
      drawLines('M10 -20Q16 -50 8 -76M22 -22Q50 -66 118 -82', 7),
    ]),
    drawAt(-12, 0, 0, 1, [
      drawForm(createTurnedPath('M0 60L84 60Q82 150 48 204Q26 226 0 226'), PALE_FUR, 14),
      drawMouth(createTurnedPath('M0 60L72 60Q68 146 38 190Q20 202 0 202'), '#B02870'),
      drawForm(
        createTurnedPath('M0 128Q30 130 38 166Q28 192 0 194'),
        createMaterial('#C04888'),
        8,
        { lines: 'M0 132L0 176' },
      ),
      drawTeeth('M-26 194Q4 210 36 192', 6, -24, 11, FANG),
      drawTeeth('M-26 84Q4 78 36 86', 6, 28, 12, FANG),
      addFarSide([
        drawGlow(66, 200, 64, 170, RIM, 0.6),
        drawForm('M42 76L90 62C112 160 96 270 44 350C60 260 56 170 42 76Z', FANG, 15, {
          lines: 'M68 96Q80 150 78 210',
        }),
      ]),
      drawForm(
        createTurnedPath('M0 -30Q22 -30 34 0Q70 0 88 26L104 70Q76 56 56 76Q20 86 0 68'),
        PALE_FUR,
        14,
        {
          lines:
            'M-16 -18Q0 -28 22 -18M-22 -4Q0 -16 28 -4M42 22Q66 18 80 36M40 42Q66 34 88 52M-32 22Q-50 18 -60 36M-30 42Q-50 34 -66 52M0 46L0 76',
        },
      ),
      drawForm(createTurnedPath('M0 16L36 10Q36 34 10 44L0 54'), DARK_FUR, 5, {
        glints: 'M-16 20L16 20',
      }),
    ]),
  ];
}

/** A naturalist's page that shows two fangs and a question mark. */
function drawPage(): Drawing {
  return drawForm('M-28 -36Q0 -30 28 -38Q24 0 32 34Q0 42 -26 36Q-32 0 -28 -36Z', CANVAS, 5, {
    pattern: strokePath(
      'M-16 2Q-18 18 -10 30L-7 2ZM8 2L11 30Q19 18 17 2ZM-6 -22C-4 -32 12 -26 4 -18L0 -13M0 -7V-6',
      INK,
      2,
    ),
  });
}

function drawValley(): Drawing {
  const hidingBeast = [
    drawForms(listSpikes('M-30 -30Q10 -66 50 -16', 5, 16, 13, -90), STONE),
    drawForm('M-66 4Q-70 -24 -42 -24C-20 -60 50 -56 58 4Z', STONE, 12, {
      lines: 'M-40 -22Q-30 -10 -34 4M14 4Q10 -20 36 -18',
    }),
    [-56, -44].map((x) => [
      outlinePath(createEllipse(x, -11, 5, 6), '#FFFFFF', INK, 1.5),
      fillPath(createEllipse(x, -14, 2), INK),
    ]),
  ];
  return [
    drawGround(createMaterial('#2C7484', RIM)),
    scatterAlongCurve('M-320 300Q0 250 320 290', 26, 0.42, drawPine('#3C9498')),
    drawCopies('-220 346 0 0.9, 60 364 0 0.8, 290 336 0 0.6', hidingBeast),
    drawAt(
      -80,
      366,
      0,
      0.8,
      drawForm(
        'M-40 0V-50L-30 -84L-20 -50V-36L-8 -50L4 -36V-50L14 -84L24 -50V-28H56L64 0Z',
        BONE,
        6,
        {
          pattern: fillPath(
            'M-14 0V-16Q-8 -28 -2 -16V0ZM-33 -46H-27V-30H-33ZM11 -46H17V-30H11Z',
            '#E88420',
          ),
        },
      ),
    ),
  ];
}

export default function drawSuddenQuiet(): Drawing {
  return [
    drawMoon(),
    addContour([drawValley(), drawBody(), drawAt(-66, -140, 8, 1.12, drawHead())]),
    drawFlare(-18, 50, 46, RIM),
    drawCopies('-330 -290 -24 0.95, -346 60 16 0.8, 226 -336 24 0.75', drawPage()),
  ];
}
