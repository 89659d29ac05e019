import {
  addMirror,
  applyBlur,
  applyTransform,
  createEllipse,
  createLinearGradient,
  createRectangle,
  drawGlow,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawLadder } from '../../../parts/buildings';
import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { drawReflection } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawPaving } from '../parts/architecture';
import { drawSlip } from '../parts/streetProps';

const CAMERA = createCamera(400, 660);
const FLOOR_Y = 680;
const FOG = '#4898A8';
const TORCHLIGHT = '#FFE0A0';
const BAY_DEPTHS = [8, 6.4, 5.1, 4.1, 3.3, 2.65, 2.1, 1.68, 1.34];

function drawLabel(): Drawing {
  return [
    fillPath('M0 26H190V33H0Z', INK, 0.35),
    fillPath(createRectangle(22, 56, 74, 44), '#FFF0D0', 0.7),
    strokePath('M32 70H84M32 86H66', INK, 3, 0.6),
    fillPath(createRectangle(118, 58, 48, 15, 7), INK, 0.7),
  ];
}

function drawCarton(x: number, y: number, depth: number, color: string): Drawing {
  return [
    CAMERA.drawBox([x, x + 190], [y, y + 140], [depth, depth * 1.17], color),
    CAMERA.drawUpright(x, y, depth, drawLabel()),
  ];
}

function drawBay(depth: number, index: number): Drawing {
  const random = createRandom(index + 20);
  const fogRatio = Math.min(0.85, (depth - 1.2) / 6);
  const arch = 'M-560-420C-560-1010 560-1010 560-420';
  const stacks = [-1, 1].map((side) =>
    [546, 406, 266, 126, -714, -574, -434, -294, -154, -14].map((y) => {
      const cardboard = y > 200 ? '#68442C' : mixColors('#C89458', '#A06850', random(0, 1));
      return [590, 400].map((offset) =>
        drawCarton(
          side * offset - 95 + random(-20, 20),
          y,
          depth,
          mixColors(cardboard, FOG, fogRatio),
        ),
      );
    }),
  );
  return [
    CAMERA.drawUpright(0, 0, depth, [
      strokePath(arch, mixColors('#201C40', FOG, fogRatio), 190),
      strokePath(arch, mixColors('#604868', FOG, fogRatio), 84),
      sampleCurve(arch, 27).map(({ point, angle }) =>
        drawAt(...point, angle, 1, strokePath('M0-40V40', INK, 4, 0.4)),
      ),
    ]),
    stacks,
    CAMERA.drawUpright(
      0,
      250,
      depth,
      addMirror(
        fillPath('M320 0q40-22 90-6t100-4t180 0V22H320Z', '#50301C', 0.75 - fogRatio * 0.7),
      ),
    ),
  ];
}

function drawStreetGrating(depth: number): Drawing {
  const slots = range(-100, 100, 36).map((x) =>
    CAMERA.createFloor(-800, [x, x + 22], [depth * 0.95, depth * 1.05]),
  );
  return [
    CAMERA.drawUpright(0, -800, depth, [
      applyBlur(
        8,
        fillPath(
          'M-100 0H100L300 1400H-200Z',
          createLinearGradient([
            [0, '#B8F0F0', 0.42],
            [1, '#B8F0F0', 0],
          ]),
        ),
      ),
      drawGlow(0, 0, 260, 150, '#B8F0F0', 0.6),
    ]),
    outlinePath(slots.join(''), '#E8FFFC', INK, 2),
  ];
}

function drawLooseSlips(): Drawing {
  const random = createRandom(40);
  return times(24, () =>
    CAMERA.drawUpright(
      random(-280, 280),
      FLOOR_Y,
      random(0.8, 3),
      applyTransform('scale(1.2 0.5)', drawAt(0, 0, random(0, 360), 1, drawSlip('#D878A8'))),
    ),
  );
}

function drawTorch(): Drawing {
  return drawAt(590, 1050, -146, 1, [
    applyBlur(
      5,
      fillPath(
        'M40-20L640-170V170L40 20Z',
        createLinearGradient(
          [
            [0, '#FFF8D8', 0.8],
            [1, TORCHLIGHT, 0],
          ],
          0,
        ),
      ),
    ),
    drawForm('M-70-14H14L44-26V26L14 14H-70Z', createMaterial('#E04858', TORCHLIGHT), 8),
    drawFlare(46, 0, 60, TORCHLIGHT),
  ]);
}

export default function drawBasement(): Drawing {
  const random = createRandom(9);
  const dust = times(80, () =>
    createEllipse(random(160, 640), random(300, 1100), random(0.8, 2.4)),
  );
  return [
    drawBand(0, 740, [
      [0, '#14102C'],
      [0.6, '#284868'],
      [1, '#78C8C8'],
    ]),
    drawBand(740, 1600, [
      [0, '#68B0B8'],
      [0.25, '#485070'],
      [1, '#1C1430'],
    ]),
    drawPaving(CAMERA, FLOOR_Y, 5, INK),
    applyBlur(
      10,
      [-700, 250].map((x) =>
        fillPath(CAMERA.createFloor(FLOOR_Y, [x, x + 450], [1.15, 8]), INK, 0.6),
      ),
    ),
    BAY_DEPTHS.map(drawBay),
    drawGlow(400, 660, 150, 220, '#A8F0E8', 0.8),
    drawReflection(400, 800, 560, 70, '#B8E8D8'),
    drawLooseSlips(),
    drawAt(262, 1040, -8, 1, drawLadder(560, '#C8A078')),
    fillPath(
      createRectangle(0, 0, 800, 1600),
      createLinearGradient(
        [
          [0, '#100C38', 0.5],
          [0.35, '#100C38', 0],
          [0.6, '#100C38', 0],
          [1, '#100C38', 0.6],
        ],
        0,
      ),
    ),
    [3.7, 2.4, 1.55].map(drawStreetGrating),
    drawGlow(170, 770, 190, 210, TORCHLIGHT, 0.7),
    drawGlow(620, 1220, 200, 50, INK, 1),
    drawCarton(170, 546, 1.22, '#B88050'),
    drawTorch(),
    fillPath(dust.join(''), TORCHLIGHT, 0.6),
    drawVignette(),
  ];
}
