import {
  addContour,
  addMirror,
  applyTransform,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createSymmetricPath,
  fillPath,
  getPolarPoint,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { BRASS, createMaterial, drawForm, STEEL } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawMist } from '../../../parts/haze';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { drawFeathers, drawWing } from '../parts/creatures';
import { drawFace, drawLashedEye, drawLips } from '../parts/faces';
import { BECKONING_HAND, drawCurseHand, type HandPose } from '../parts/hands';
import { drawChurch, drawTown } from '../parts/town';
import { drawScript, drawSigil } from '../parts/writing';

const RIM = '#B8F4FF';
const VEIL = createMaterial('#5660B8', RIM);
const SNOW = createMaterial('#E8EEFF', RIM);
const DUSK = createMaterial('#9CA4E4', RIM);
const SKIN = createMaterial('#EAE6FA', '#FFFFFF');

const SHUSHING_HAND: HandPose = {
  palm: 'M-15 14L-17-14Q-30-36-22-60L-18-84Q10-98 34-74Q36-36 16-12L15 14Z',
  fingers: ['-10 -80 18, -12 -124 15, -12 -158 9'],
  creases:
    'M0-88Q-4-64 4-50M14-88Q10-64 16-48M26-80Q22-62 27-48M2-50L32-48M-24-44Q-10-62 4-62M-14-26Q-4-44 6-48',
};

function drawGaggedBell(): Drawing {
  return drawForm(
    createSymmetricPath('M0-36Q6-36 6-28Q18-24 19-4Q20 14 32 24L8 26Q8 35 0 35'),
    BRASS,
    8,
    {
      pattern: strokePath('M-26 0L28 10', SNOW.base, 10),
    },
  );
}

function drawHalo(): Drawing {
  return drawAt(0, -176, 0, 1, [
    fillPath(
      createEllipse(0, 0, 168),
      createRadialGradient([
        [0.45, '#FFFFFF'],
        [0.75, '#A8DCFF'],
        [1, '#4C54B0'],
      ]),
    ),
    drawSigil(168, '#FFFFFF'),
    range(-162, -10, 24).map((angle) =>
      drawAt(...getPolarPoint([0, 0], 172, angle), (angle + 90) / 3, 0.86, drawGaggedBell()),
    ),
  ]);
}

function drawWings(): Drawing {
  return addMirror([
    drawFeathers(
      { roots: 'M100 150L190 60', count: 7, angles: [70, 14], lengths: [170, 196] },
      DUSK,
      VEIL.base,
    ),
    drawWing(
      { roots: 'M90 10Q230-20 220-170', count: 9, angles: [40, -58], lengths: [160, 206] },
      SNOW,
      SNOW,
      '#7CA8F0',
    ),
  ]);
}

function drawRobe(): Drawing {
  return [
    drawForm(
      'M0-296C80-296 96-220 100-160C110-90 170-60 180 40C190 160 250 260 340 320Q0 390-340 320C-250 260-190 160-180 40C-170-60-106-90-98-160C-96-220-80-296 0-296Z',
      VEIL,
      30,
      {
        pattern: [
          drawSparks(5, 40, [-300, -100, 300, 330], RIM),
          fillPath('M-70-200H76L96-60H-90Z', VEIL.deep),
        ],
        lines: 'M150 100Q170 230 250 320M-150 100Q-170 230-250 320',
      },
    ),
    drawForm('M-40-120H44L112-56Q100 60 70 110L120 330H-120L-70 110Q-100 60-108-56Z', VEIL, 30, {
      pattern: drawSparks(2, 14, [-90, 10, 90, 120], RIM),
    }),
    drawForm(
      'M-42-130H48Q60-86 116-60Q80 0 0 24Q-80 0-112-60Q-56-86-42-130Z',
      createMaterial('#3C3C8C', RIM),
      18,
      {
        pattern: [
          strokePath('M116-60Q80 0 0 24Q-80 0-112-60', BRASS.base, 12),
          drawScript('M-84-56Q0 44 88-56', 13, 1.1, RIM),
        ],
      },
    ),
  ];
}

function drawBird(): Drawing {
  return fillPath(
    'M0 0Q-10-18-30-14Q-16-8-8 6L-14 14L2 8L14 4L8 0Q14-14 26-22Q6-20 0 0Z',
    '#FFFFFF',
  );
}

function drawBellJar(): Drawing {
  const glass = 'M-150 326V220C-150 70 150 70 150 220V326Z';
  return [
    drawForm(createEllipse(0, 96, 17), BRASS, 5),
    outlinePath(
      glass,
      createLinearGradient([
        [0, '#241C64'],
        [0.6, '#8060C0'],
        [1, '#FFC898'],
      ]),
      RIM,
      4,
    ),
    drawAt(6, 316, 0, 1.06, drawChurch('#6C68B4')),
    drawTown('M-130 316L130 316', 11, 0.8, '#7870B8'),
    drawTown('M-134 332L134 332', 14, 0.66, '#4C4890'),
    parseSpine('-70 190 -20, 64 170 30, 96 216 160').map(([x, y, angle]) =>
      drawAt(x, y, angle, 0.6, drawBird()),
    ),
    drawLines('M-130 250Q-140 150-56 126M134 230L134 290', 11, '#FFFFFF', 0.7),
    drawForm('M-164 326H164L176 350Q0 372-176 350Z', BRASS, 8),
  ];
}

function drawArms(): Drawing {
  return [
    drawForm(
      'M-104-62Q-170-40-214 50Q-240 130-216 240Q-190 170-150 130L-120 76L-146 50Q-110 20-90-10Z',
      SNOW,
      22,
      {
        shadows: 'M-146 50Q-200 90-216 240L-120 80Z',
        lines: 'M-130-30Q-170 10-186 66',
        pattern: strokePath('M-216 240Q-190 170-150 130L-120 76', BRASS.base, 14),
      },
    ),
    drawAt(-146, 86, 112, 0.86, drawCurseHand(BECKONING_HAND, SKIN)),
    drawForm(
      'M108-62Q170-30 196 60Q220 150 200 250Q170 150 110 110Q40 80 4 12L46-14L116 36Q96-10 108-62Z',
      SNOW,
      24,
      {
        shadows: 'M50 40Q170 100 200 250L100 120Z',
        lines: 'M116 30Q140 44 150 70M50 20Q100 90 160 120M176 90Q196 150 196 200',
        pattern: strokePath('M4 12L46-14', BRASS.base, 18),
      },
    ),
    drawAt(24, -6, -11, 0.72, drawCurseHand(SHUSHING_HAND, SKIN)),
  ];
}

function drawHead(): Drawing {
  return [
    drawFace({
      skin: SKIN,
      eye: applyTransform('scale(1.05 0.8)', drawLashedEye('#7CE8FF', '#282060')),
      brows: 'M4-22Q26-24 52-24M-22-22Q-40-22-58-20',
      mouth: drawLips(VEIL.base, 0),
      markings: drawLines('M28 12L28 66M-42 12L-38 56', 5, '#58B8F0'),
    }),
    drawForm(
      'M-4-104Q-84-100-86-10Q-86 50-58 92Q-72 20-60-30Q-20-40-8-56Q14-38 60-34Q76 30 46 92Q92 50 90-16Q84-104-4-104Z',
      SNOW,
      12,
    ),
    drawForm(
      'M-70-44L-78-92L-50-72L-42-116L-22-82L-6-142L12-82L36-116L44-72L78-92L72-46Q20-52-8-68Q-30-50-70-44Z',
      STEEL,
      7,
    ),
    drawFlare(-7, -86, 26, RIM),
  ];
}

export default function drawGreatHush(): Drawing {
  return [
    addContour(drawWings()),
    drawHalo(),
    addContour([drawRobe(), drawBellJar(), drawAt(2, -194, -4, 1.08, drawHead()), drawArms()]),
    addMirror([
      drawAt(262, 312, 0, 0.96, drawMist(DUSK)),
      drawAt(200, 356, 0, 0.9, drawMist(SNOW)),
    ]),
  ];
}
