import {
  addMirror,
  applyBlur,
  createEllipse,
  createLinearGradient,
  createStar,
  drawGlow,
  fillPath,
  mixColors,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { createWindows, drawSkyline } from '../../../parts/buildings';
import { createMaterial } from '../../../parts/form';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { parsePoints } from '../../../parts/parsing';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { drawCloud, drawRain, drawReflection, drawRipples } from '../../../parts/weather';
import { drawOpenDoor } from '../parts/props';

const MOONLIGHT = '#B4D8FF';
const DOORS = [
  { x: 130, y: 300, angle: -14, scale: 0.74, paint: '#C8445C', light: '#FFB0D8' },
  { x: 706, y: 520, angle: 12, scale: 0.5, paint: '#3C70D0', light: '#90F0FF' },
  { x: 300, y: 190, angle: 9, scale: 0.34, paint: '#B88040', light: '#FFE090' },
  { x: 70, y: 560, angle: 8, scale: 0.28, paint: '#8858C8', light: '#D8B0FF' },
  { x: 232, y: 500, angle: -7, scale: 0.2, paint: '#38A078', light: '#B0FFC8' },
  { x: 730, y: 190, angle: -16, scale: 0.24, paint: '#B88040', light: '#FFE090' },
];

function drawSky(): Drawing {
  return [
    drawBand(0, 1100, [
      [0, '#0A0C38'],
      [0.35, '#222C8C'],
      [0.65, '#5854C0'],
      [0.9, '#F090B8'],
    ]),
    drawGlow(490, 370, 440, 440, MOONLIGHT, 0.85),
    fillPath(
      createEllipse(490, 370, 186),
      createLinearGradient(
        [
          [0, '#FFFFF0'],
          [1, '#A8C4F8'],
        ],
        60,
      ),
    ),
    applyBlur(
      4,
      fillPath(
        'M500 230q60-10 80 40q-10 40-50 30q-50-20-30-70ZM580 340q50-10 56 40q-20 50-60 20ZM370 300q40-30 56 10q0 50-50 60q-30-30-6-70Z',
        '#8CA4E4',
        0.4,
      ),
    ),
    drawCloud('M-140 190Q200 20 640 60', 90, '#121650', '#5870C8', [4, 10]),
    drawCloud('M500 470Q700 400 940 330', 46, '#34389C', '#C4D8FF', [-4, -8]),
    drawCloud('M-120 420Q140 440 420 560', 56, '#363A9C', '#A8B8F8', [6, -8]),
  ];
}

function drawCathedral(): Drawing {
  const stone = createLinearGradient([
    [0, '#1E2264'],
    [1, '#40409C'],
  ]);
  const glass = createLinearGradient([
    [0, '#FFE8A0'],
    [1, '#F07860'],
  ]);
  const tower = [
    fillPath(
      'M0-330L52-260V-350L58-410L66-356L88-560L110-356L118-410L124-350V-200L170-140L176-210L184-140L220-90V60H0Z',
      stone,
    ),
    strokePath(
      'M88-560L110-356M52-346H124M52-250H124M0-330L52-260M124-340V-200L170-140M0-150H124',
      '#8CA0F0',
      2,
      0.6,
    ),
    fillPath(
      'M70-266v-46l7-14l7 14v46ZM93-266v-46l7-14l7 14v46ZM78-166v-48l10-18l10 18v48ZM8-96v-30l6-12l6 12v30ZM32-96v-30l6-12l6 12v30ZM80-80v-40l8-16l8 16v40ZM140-76v-34l7-14l7 14v34ZM180-56v-24l6-12l6 12v24Z',
      glass,
    ),
  ];
  return drawAt(470, 860, 0, 1, [
    addMirror(tower),
    fillPath(createEllipse(0, -214, 38), glass),
    strokePath(createStar(0, -214, 38, 13, 10), '#30287C', 3),
    drawGlow(0, -214, 100, 100, '#FFB070', 0.5),
  ]);
}

function drawHouse(color: string): Drawing {
  const slates = range(-80, 0, 16)
    .map((y) => `M${-130 - y / 2} ${y}H${130 + y / 2}`)
    .join('');
  return [
    fillPath('M-120 0H120V400H-120ZM40-90V-140H46V-160H56V-140H66V-164H76V-140H82V-90Z', color),
    fillPath(
      'M-134 0L-86-96H86L134 0Z',
      createLinearGradient(
        [
          [0, mixColors(color, MOONLIGHT, 0.55)],
          [1, mixColors(color, '#4858C8', 0.4)],
        ],
        110,
      ),
    ),
    strokePath(slates, color, 2, 0.6),
    fillPath('M-56-10V-52L-32-76L-8-52V-10Z', color),
    fillPath(
      `M-44-18v-30h24v30Z${createWindows(color.charCodeAt(2), [-96, 26, 110, 200], 22, 0.45)}`,
      '#FFCC78',
    ),
    drawGlow(-32, -34, 54, 54, '#FFB060', 0.5),
  ];
}

function drawWaterTower(): Drawing {
  const barrel = createLinearGradient(
    [
      [0, '#0E1036'],
      [0.75, '#282C70'],
      [1, '#7890E0'],
    ],
    0,
  );
  return [
    strokePath(
      'M30 850L10 1130M130 850L150 1130M26 900L140 1000L14 1100M134 900L20 1000L146 1100',
      '#0E1036',
      8,
    ),
    fillPath('M14 730H146V850Q80 868 14 850ZM0 732L80 668L160 732Z', barrel),
    strokePath('M14 764Q80 778 146 764M14 818Q80 834 146 818', '#080A28', 4),
  ];
}

function drawNearRoof(): Drawing {
  const camera = createCamera(400, 820);
  const seams = range(-1500, 1600, 250).map((x) =>
    camera.createFloor(780, [x - 4, x + 4], [1, 2.5]),
  );
  return [
    drawBand(1090, 1600, [
      [0, '#A0B8F8'],
      [0.015, '#222868'],
      [0.08, '#101440'],
      [0.085, '#343E94'],
      [1, '#0C0E30'],
    ]),
    fillPath(seams.join(''), '#0A0C30', 0.7),
    drawReflection(490, 1140, 440, 130, MOONLIGHT),
    fillPath('M650 1210H800V1400H740Z', '#080A28', 0.5),
    camera.drawBox([560, 900], [220, 780], [2, 2.3], '#5C3468'),
    [600, 720].map((x) => camera.drawBox([x, x + 60], [60, 220], [2.1, 2.18], '#A05868')),
    camera.drawBox([540, 920], [200, 240], [1.97, 2.33], '#6C64A8'),
    strokePath(
      range(970, 1200, 28)
        .map((y) => `M680 ${y}H800`)
        .join(''),
      '#201444',
      2,
      0.6,
    ),
    drawRipples(1150),
  ];
}

export default function drawRooftops(): Drawing {
  return [
    drawSky(),
    applyBlur(1.5, drawSkyline(12, [-20, 670, 840, 980], 44, '#6860C0', '#FFE0E0')),
    drawHaze(700, 1020, '#E890C8', 0.6),
    drawCathedral(),
    drawRays([160, 300], 640, [24, 44, 62], '#FFB0D8', 0.5),
    DOORS.map(({ x, y, angle, scale, paint, light }) =>
      drawAt(x, y, angle, scale, [
        drawGlow(20, 0, 200, 240, light, 0.45),
        drawOpenDoor(createMaterial(paint), light),
      ]),
    ),
    drawHaze(740, 980, '#A080E0', 0.6),
    parsePoints('200 900, 330 920, 480 930, 620 900, 750 870').map(([x, y]) =>
      drawAt(x, y, 0, 0.56, drawHouse('#34348C')),
    ),
    drawHaze(880, 1080, '#8070D8', 0.55),
    parsePoints('110 1010, 370 1040, 650 1000').map(([x, y]) =>
      drawAt(x, y, 0, 1, drawHouse('#1A1C58')),
    ),
    drawWaterTower(),
    strokePath(
      'M146 800Q400 930 700 860M146 830Q380 980 700 880M560 910V800M536 816H584M542 834H578',
      '#10123C',
      2.5,
    ),
    drawNearRoof(),
    drawRain(150),
    drawVignette(),
  ];
}
