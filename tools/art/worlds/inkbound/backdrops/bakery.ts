import {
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

import { drawRays } from '../../../parts/beams';
import { drawFlames } from '../../../parts/flames';
import { createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { parsePoints } from '../../../parts/parsing';
import { drawMotes } from '../../../parts/particles';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawFlagstones, drawMasonry } from '../parts/architecture';
import { CANDLELIGHT } from '../parts/stationery';
import { createLancet, drawChurch } from '../parts/town';

const FIRE = '#FF9838';
const OAK = '#6C4038';
const CRUST = createMaterial('#E09C50', '#FFE0A0');
const FLOOR = 680;
const camera = createCamera(400, 660);

function drawLoaf(isRound: boolean): Drawing {
  const outline = isRound ? 'M-34 0C-52-56 52-56 34 0Z' : 'M-44 0C-62-42 62-42 44 0Z';
  return drawForm(outline, CRUST, 9, {
    pattern: drawLines('M-24-12L-12-32M-6-10L6-34M12-10L24-28', 6, '#FFF0C8'),
  });
}

function drawOven(): Drawing {
  const chimney = 'M230 1020V540L300 380V150H500V380L570 540V1020Z';
  const mouth = 'M300 760V670C300 550 500 550 500 670V760Z';
  return [
    drawGlow(400, 700, 300, 560, INK, 0.7),
    outlinePath(
      chimney,
      createLinearGradient([
        [0, '#582C44'],
        [0.6, '#C06848'],
        [1, '#683440'],
      ]),
      '#381C30',
      3,
    ),
    clipToPath(chimney, drawMasonry([230, 150, 570, 1020], 48, '#301428')),
    strokePath(mouth, '#E0A878', 50),
    range(-90, 91, 18).map((angle) => drawAt(400, 676, angle, 1, strokePath('M0-96V-123', OAK, 3))),
    fillPath(
      mouth,
      createLinearGradient([
        [0, '#601820'],
        [1, '#FF8030'],
      ]),
    ),
    clipToPath(mouth, drawFlames('M310 756L490 756', 5, 150, '#FFB040')),
    drawGlow(400, 740, 100, 70, '#FFFCE0', 1),
    drawForms(
      ['M250 760H550V790H250Z', 'M236 500H564V524H236Z'],
      createMaterial('#986048', '#FFD090'),
      8,
    ),
    fillPath('M320 1000V900Q400 830 480 900V1000Z', '#281428'),
    parsePoints('346 978, 398 980, 452 978, 372 936, 426 936').map((point) =>
      outlinePath(createEllipse(...point, 24) + createEllipse(...point, 11), '#A87050', OAK, 3),
    ),
    [340, 400, 460].map((x, index) =>
      drawForm(
        `M${x - 4} 340h8v70h-8Z${createEllipse(x, 430, 28 - index * 4)}`,
        createMaterial('#D88050', '#FFE0B0'),
        7,
      ),
    ),
  ];
}

function drawBreadShelves(): Drawing {
  return range(430, 960, 104).map((y, shelf) => [
    fillPath(
      createRectangle(580, y, 220, 50),
      createLinearGradient([
        [0, INK, 0.5],
        [1, INK, 0],
      ]),
    ),
    [626, 702, 778].map((x, index) => drawAt(x, y, 0, 0.86, drawLoaf((index + shelf) % 2 === 0))),
    outlinePath(createRectangle(576, y, 230, 14), '#A06848', '#381C30', 2),
  ]);
}

function drawWindow(): Drawing {
  const opening = createLancet(118, 760, 150, 350);
  const leading = range(240, 900, 56)
    .map((y) => `M40 ${y}l160 160M200 ${y}l-160 160`)
    .join('');
  return [
    fillPath(
      opening,
      createLinearGradient([
        [0, '#28348C'],
        [0.7, '#8890E0'],
        [1, '#F0B8C8'],
      ]),
    ),
    clipToPath(opening, [
      drawAt(130, 770, 0, 1.5, drawChurch('#484890')),
      strokePath(leading, '#201C48', 2, 0.6),
    ]),
    strokePath(`${opening}M30 766H206`, '#48283C', 14),
    drawGlow(118, 620, 170, 260, '#90A8FF', 0.3),
  ];
}

function drawKneadingTable(): Drawing {
  return [
    fillPath(camera.createFloor(FLOOR, [-560, -90], [0.9, 1.4]), INK, 0.34),
    [1.4, 1.06].map((depth) =>
      camera.drawBox([-170, -134], [460, FLOOR], [depth, depth + 0.04], OAK),
    ),
    camera.drawBox([-620, -110], [430, 470], [1.02, 1.48], '#B87C54'),
    drawGlow(150, 1016, 140, 44, '#FFFFFF', 0.9),
    drawAt(90, 1010, 0, 1.4, drawLoaf(true)),
    drawAt(210, 990, 0, 1.2, drawLoaf(false)),
    drawForms(
      ['110 1060 9, 270 1036 9', '136 1056 22, 244 1040 22'].map(createLimb),
      createMaterial('#D8A878'),
      6,
    ),
  ];
}

function drawHangingLamp(x: number): Drawing {
  return drawAt(x, 300, 0, 1, [
    strokePath('M0-300V-60', INK, 4),
    drawGlow(0, 0, 190, 190, CANDLELIGHT, 0.6),
    outlinePath('M-16-34C-50 40 50 40 16-34Z', '#FFF0C0', OAK, 2),
    drawForm('M-54-24Q-40-52-10-56V-68H10V-56Q40-52 54-24Z', createMaterial('#386058'), 8),
  ]);
}

function drawFlourSack(): Drawing {
  return [
    drawGlow(0, 0, 130, 34, INK),
    drawForm(
      'M-74 0Q-96-110-30-160L-46-196Q0-180 44-198L28-160Q96-110 76 0Q0 16-74 0Z',
      createMaterial('#D0B090'),
      30,
      {
        lines: 'M-32-160L30-160M-16-154Q-40-120-44-90M14-154Q30-130 34-104',
        pattern: strokePath('M-90-56Q0-36 90-56', '#485898', 14),
      },
    ),
  ];
}

export default function drawBakery(): Drawing {
  return [
    drawBand(0, 1000, [
      [0, '#281830'],
      [0.35, '#885858'],
      [0.7, '#B88060'],
      [1, '#684048'],
    ]),
    strokePath(
      'M10 240V1000M222 240V1000M578 240V1000M0 850H222M10 390L130 260M790 380L680 260',
      '#48283C',
      20,
    ),
    drawBand(1000, 1600, [
      [0, '#B07058'],
      [1, '#281830'],
    ]),
    drawFlagstones(camera, FLOOR, 170, [0.6, 1.9]),
    drawWindow(),
    drawBreadShelves(),
    drawOven(),
    drawBand(0, 250, [
      [0, '#1C1028'],
      [1, '#50303C'],
    ]),
    [-760, -420, 360, 700, -30].map((x) =>
      camera.drawBox([x, x + 60], [-860, -800], [1.1, 2], OAK),
    ),
    camera.drawBox([-900, 900], [-830, -750], [1.94, 2], OAK),
    drawAt(
      560,
      1050,
      5,
      1,
      drawForm(
        'M-5 0V-330Q-34-340-32-430Q0-450 32-430Q34-340 5-330V0Z',
        createMaterial('#D8A068'),
        7,
      ),
    ),
    drawGlow(400, 700, 400, 400, FIRE, 0.42),
    drawGlow(420, 1150, 280, 150, FIRE, 0.5),
    drawKneadingTable(),
    [150, 660].map(drawHangingLamp),
    [drawAt(740, 1130, 4, 1, drawFlourSack()), drawAt(650, 1200, -5, 0.9, drawFlourSack())],
    drawRays([400, 700], 700, [40, 62, 84, 108, 130], '#FFD090', 0.36),
    drawMotes(70, [60, 420, 740, 1200], '#FFF0D8'),
    drawVignette(),
  ];
}
