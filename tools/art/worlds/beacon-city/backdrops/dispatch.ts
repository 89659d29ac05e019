import {
  addMirror,
  applyBlur,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRectangle,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawRays } from '../../../parts/beams';
import { drawSkyline } from '../../../parts/buildings';
import { BRASS, createMaterial, drawForm, drawForms, STEEL } from '../../../parts/form';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawCloud, drawReflection } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawBeaconLight, drawBeaconTower, drawPaving } from '../parts/architecture';
import { drawSlip } from '../parts/streetProps';

const CAMERA = createCamera(400, 700);
const WINDOW = 'M160 800V380A240 240 0 0 1 640 380V800Z';
const FRAME_COLOR = '#241438';
const LAMPLIGHT = '#FFC878';

function drawRoom(): Drawing {
  const bricks = range(0, 1060, 26).map(
    (y, row) =>
      `M0 ${y}H800${range((row % 2) * 30, 800, 60)
        .map((x) => `M${x} ${y}v26`)
        .join('')}`,
  );
  return [
    drawBand(0, 1060, [
      [0, '#20123C'],
      [0.7, '#583064'],
      [1, '#3C2450'],
    ]),
    strokePath(bricks.join(''), FRAME_COLOR, 1.5, 0.35),
    drawBand(1050, 1600, [
      [0, '#68386C'],
      [1, '#201434'],
    ]),
    drawPaving(CAMERA, 700, 2, FRAME_COLOR),
    [-570, 570].map((x) =>
      fillPath(
        CAMERA.createWall(x, [-1500, 700], [1, 2]),
        createLinearGradient([
          [0.3, '#180E30'],
          [0.8, '#40244C'],
        ]),
      ),
    ),
    applyBlur(
      5,
      range(-480, 480, 250).map((x) =>
        fillPath(CAMERA.createFloor(700, [x, x + 210], [0.85, 1.3]), '#FF98D8', 0.2),
      ),
    ),
  ];
}

function drawWindow(): Drawing {
  const view = [
    drawBand(130, 810, [
      [0, '#241C70'],
      [0.45, '#8038A8'],
      [0.75, '#F870B0'],
      [1, '#FFC8A0'],
    ]),
    drawSparks(3, 12, [170, 150, 630, 340], '#E8D8FF'),
    drawCloud('M100 540Q280 470 460 540', 40, '#8840A0', '#FFB0C8', [0, 7]),
    drawSkyline(3, [150, 570, 660, 810], 34, '#A050A8', '#FFE0C8'),
    drawAt(400, 400, 0, 0.72, [drawBeaconTower('#583090', '#FFC0C8'), drawBeaconLight()]),
    drawHaze(620, 840, '#FFA0B8', 0.6),
    drawSkyline(8, [140, 660, 680, 820], 58, '#38206C'),
  ];
  return [
    drawGlow(400, 520, 480, 560, '#F060C8', 0.5),
    strokePath(WINDOW, '#8C5488', 44),
    clipToPath(WINDOW, view),
    strokePath(WINDOW, FRAME_COLOR, 16),
    strokePath(
      'M280 174V800M520 174V800M160 480H280M520 480H640M170 320H630M160 640H640',
      FRAME_COLOR,
      7,
    ),
    drawRays([400, 400], 900, [58, 74, 98, 114], '#FFC8E0', 0.4),
  ];
}

function drawMessageTubes(): Drawing {
  const tubes =
    'M-380 290V150Q-380 110-340 110H-250Q-210 110-210 70V0M-330 340V190Q-330 150-290 150H-220Q-170 150-170 100V0';
  return drawAt(
    400,
    0,
    0,
    1,
    addMirror([
      strokePath(tubes, FRAME_COLOR, 26),
      strokePath(tubes, '#A06860', 18),
      drawAt(3, 3, 0, 1, strokePath(tubes, '#FFC0A8', 4)),
    ]),
  );
}

function drawClock(): Drawing {
  return drawAt(400, 204, 0, 1, [
    drawForm(createEllipse(0, 0, 68), BRASS, 8),
    outlinePath(createEllipse(0, 0, 56), '#FFF0D0', FRAME_COLOR, 3),
    range(0, 360, 30).map((angle) =>
      drawAt(0, 0, angle, 1, strokePath('M0-43V-51', FRAME_COLOR, 3)),
    ),
    strokePath('M-34-31L0 0L2 31', FRAME_COLOR, 5),
  ]);
}

function drawHeroBoards(): Drawing {
  const random = createRandom(6);
  const colors = ['#68F0B8', '#FFD060', '#FF78C8', '#50406C', '#50406C', '#70C8FF'];
  return [-566, 566].map((x) => [
    outlinePath(CAMERA.createWall(x, [-660, 120], [1.3, 1.94]), '#18102C', BRASS.shadow, 5),
    range(-610, 100, 56).map((y) =>
      range(1.45, 1.9, 0.1).map((depth) => {
        const color = colors[Math.floor(random(0, colors.length))] ?? LAMPLIGHT;
        return CAMERA.drawUpright(x, y, depth, [
          drawGlow(0, 0, 22, 30, color, 0.6),
          fillPath(createEllipse(0, 0, 7, 12), color),
        ]);
      }),
    ),
  ]);
}

function drawSwitchboard(): Drawing {
  const sockets = range(3).flatMap((row) =>
    range(9).map((column) => createEllipse(-96 + column * 24, -66 + row * 20, 4)),
  );
  return drawAt(570, 900, 0, 1, [
    drawForm(createRectangle(-124, -140, 248, 146, 12), createMaterial('#487C88', '#FFB0E0'), 12),
    outlinePath(sockets.join(''), INK, BRASS.base, 2),
    range(6).map((index) =>
      outlinePath(
        createEllipse(-95 + index * 38, -108, 10),
        index === 5 ? '#FF4050' : '#D8C898',
        INK,
        2,
      ),
    ),
    strokePath('M-72-66C-80 40-10 40 0-46', '#E85878', 4),
    strokePath('M-24-26C-20 30 60 40 72-66', '#F8D070', 4),
    drawGlow(95, -108, 84, 84, '#FF1838', 1),
    outlinePath(createEllipse(95, -108, 12), '#FFB0A0', '#FF2038', 7),
    fillPath('M76-99L112-109L115-100L79-90Z', '#F0DCA8', 0.85),
  ]);
}

function drawDeskClutter(): Drawing {
  const squares = range(25).map((index) =>
    outlinePath(
      createRectangle((index % 5) * 18, Math.floor(index / 5) * 18, 18, 18),
      index % 4 === 1 ? INK : '#FFF4DC',
      INK,
      1,
    ),
  );
  return [
    drawGlow(250, 920, 220, 60, LAMPLIGHT, 0.9),
    applyTransform('translate(250 902) skewX(-30) scale(1 0.42)', squares),
    strokePath('M392 924C380 860 462 860 452 924M452 924Q450 946 424 944', INK, 6),
    drawForms([createEllipse(392, 920, 10, 15), createEllipse(452, 920, 10, 15)], STEEL, 4),
    strokePath('M690 906q24 10 0 24', '#FF98D8', 6),
    drawForm(createRectangle(650, 896, 40, 46, 6), createMaterial('#FF98D8'), 8),
    strokePath('M100 916H156M128 912L100 820L170 756', INK, 9),
    fillPath(
      'M160 796L226 756L380 920H170Z',
      createLinearGradient([
        [0, LAMPLIGHT, 0.7],
        [1, LAMPLIGHT, 0.05],
      ]),
    ),
    drawForm('M152 802Q136 750 168 738Q200 724 232 756Z', createMaterial('#38A890'), 8),
    drawGlow(196, 782, 90, 80, LAMPLIGHT, 0.9),
  ];
}

function drawBasket(): Drawing {
  const random = createRandom(5);
  const weave = range(-10, 140, 14).flatMap((y, row) =>
    range(-110 + (row % 2) * 14, 110, 28).map((x) => `M${x} ${y}q10 5 20 0`),
  );
  const wicker = createMaterial('#C89058', '#FFB0E0');
  return drawAt(140, 1080, 0, 1, [
    drawGlow(0, 140, 170, 40, INK, 1),
    times(20, (index) =>
      drawAt(
        random(-3.6, 3.6) * (index + 4),
        -66 + index * 3.4,
        random(-60, 60),
        0.8,
        drawSlip('#F888C8'),
      ),
    ),
    drawForm('M-104 0H104L84 130Q0 150-84 130Z', wicker, 22, {
      pattern: strokePath(weave.join(''), wicker.deep, 3),
    }),
    drawForm(createRectangle(-112, -8, 224, 20, 10), wicker, 6),
  ]);
}

export default function drawDispatch(): Drawing {
  return [
    drawRoom(),
    drawWindow(),
    drawClock(),
    drawMessageTubes(),
    drawHeroBoards(),
    drawGlow(400, 1170, 460, 90, INK, 1),
    CAMERA.drawBox([-480, -230], [400, 700], [1.5, 1.95], '#7C4858'),
    CAMERA.drawBox([230, 480], [400, 700], [1.5, 1.95], '#7C4858'),
    [990, 1046, 1102].map((y) => [
      strokePath(createRectangle(566, y, 142, 48), FRAME_COLOR, 2),
      strokePath(`M620 ${y + 22}h34`, BRASS.base, 5),
    ]),
    CAMERA.drawBox([-510, 510], [370, 404], [1.46, 2], '#A86058'),
    drawSwitchboard(),
    drawDeskClutter(),
    drawBasket(),
    drawReflection(420, 1200, 340, 90, '#FFA8E0'),
    drawVignette(),
  ];
}
