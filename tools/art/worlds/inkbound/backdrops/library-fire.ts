import {
  addMirror,
  applyBlur,
  applyOpacity,
  applyTransform,
  clipToPath,
  createLinearGradient,
  createRadialGradient,
  createRectangle,
  createTube,
  drawGlow,
  drawSilhouette,
  fillPath,
  mixColors,
  outlinePath,
  sampleSpine,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawRays } from '../../../parts/beams';
import { drawFlames } from '../../../parts/flames';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { parseSpine } from '../../../parts/parsing';
import { createCamera } from '../../../parts/perspective';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawCloud } from '../../../parts/weather';
import { createRandom } from '../../../random';
import {
  drawFlagstones,
  drawLancetWindow,
  drawMasonry,
  drawRoseWindow,
} from '../parts/architecture';
import { drawBook } from '../parts/stationery';
import { createLancet } from '../parts/town';

const FIRE = '#FF8A30';
const SOOT = '#1A1030';
const FIRELIT_GLASS = createLinearGradient([
  [0, '#F05A28'],
  [0.6, '#FFC050'],
  [1, '#FFF4C0'],
]);
const ESCAPING_CURSES = [
  '380 520 70, 270 380 60, 150 340 34, 110 250 50, 70 200 62',
  '400 500 80, 350 330 56, 270 240 36, 290 160 56, 250 120 66',
  '420 500 80, 450 330 60, 520 260 34, 490 180 46, 520 130 54',
  '440 520 70, 560 400 50, 680 370 30, 700 280 46, 736 230 58',
];

function drawEscapingCurse(spineText: string): Drawing {
  const spine = parseSpine(spineText);
  const head = sampleSpine(spine, 1);
  const wisps = times(12, (index) => {
    const { x, y, angle, width } = sampleSpine(spine, (index + 1) / 12);
    const wisp = fillPath(createLimb('0 0 40, 34 20 20, 62 14 10, 70 -10 6, 52 -16 0'), '#20104C');
    return drawAt(x, y, angle + 90, width / 54, index % 2 ? wisp : flipHorizontally(wisp));
  });
  const body = [fillPath(createTube(spine), '#20104C'), wisps];
  return [
    applyBlur(7, drawSilhouette(body, '#B080FF', 5)),
    body,
    drawAt(
      head.x,
      head.y,
      (head.angle + 90) / 2,
      1,
      addMirror([drawGlow(12, -4, 22, 18, '#C8A0FF'), fillPath('M4 2L22-12Q22 6 4 2Z', '#FFFFFF')]),
    ),
  ];
}

function drawFacadePart(outline: string, color: string): Drawing {
  return [
    outlinePath(
      outline,
      createLinearGradient([
        [0.1, color],
        [1, mixColors(color, FIRE, 0.42)],
      ]),
      '#F09058',
      2,
    ),
    clipToPath(outline, drawMasonry([-420, -560, 420, 0], 38, SOOT)),
  ];
}

function drawLibrary(): Drawing {
  return drawAt(400, 980, 0, 1, [
    addMirror([
      drawFacadePart('M200 0V-350H370L420-280V0Z', '#2C1C48'),
      [300, 372].map((x) => drawAt(x, -70, 0, 0.8, drawLancetWindow(210, FIRELIT_GLASS, SOOT))),
    ]),
    drawFacadePart('M-160 0V-400L-50-530L-30-496L0-516L22-480L60-510L160-400V0Z', '#40285C'),
    addMirror([
      drawFacadePart(
        'M146 0V-450L152-510L162-460L200-660L238-460L248-510L254-450V-200L272-160V0Z',
        '#281844',
      ),
      fillPath('M200-660L238-460L254-450V-200L272-160V0H232V-450Z', SOOT, 0.5),
      strokePath('M144-450H256M0-240H420M144-40H420', SOOT, 7, 0.8),
      [-280, -80].map((y) => drawAt(192, y, 0, 0.66, drawLancetWindow(200, FIRELIT_GLASS, SOOT))),
    ]),
    drawAt(
      0,
      -356,
      0,
      0.92,
      drawRoseWindow(
        createRadialGradient([
          [0.1, '#FFFFFF'],
          [0.6, '#FFC850'],
          [1, '#F0602C'],
        ]),
        SOOT,
      ),
    ),
    [190, 160].map((width) =>
      outlinePath(createLancet(0, 0, width, width + 36), '#6C3448', SOOT, 4),
    ),
    fillPath(createLancet(0, 0, 124, 168), FIRELIT_GLASS),
    drawFlames('M-32-12L32-12', 3, 110, '#FFC050'),
    range(4).map((step) =>
      outlinePath(
        createRectangle(-110 - step * 22, step * 13, 220 + step * 44, 13),
        mixColors('#F0A060', SOOT, 0.2 + step * 0.12),
        SOOT,
        1.5,
      ),
    ),
    drawGlow(0, -350, 230, 230, FIRE, 0.55),
    drawGlow(0, -50, 260, 190, FIRE, 0.7),
  ]);
}

function drawRailings(): Drawing {
  const bars = range(170, 420, 46).map((x) => {
    const top = 1090 - x * 0.44;
    return `M${x - 5} 1500V${top}l-9-10l14-44l14 44l-9 10V1500Z`;
  });
  const iron = `${bars.join('')}M156 1064L410 966V980L156 1076ZM156 1330L410 1370V1386L156 1344Z`;
  return drawAt(
    400,
    0,
    0,
    1,
    addMirror([
      drawAt(
        -3,
        0,
        0,
        1,
        fillPath(
          iron,
          createLinearGradient([
            [0, '#FFB060'],
            [1, SOOT],
          ]),
        ),
      ),
      fillPath(iron, '#120A24'),
    ]),
  );
}

function drawFallingCommas(): Drawing {
  const random = createRandom(3);
  const comma = 'M0-5C7-5 7 6-2 11Q2 6 1 4C-6 5-6-5 0-5Z';
  return times(70, (index) =>
    drawAt(
      random(0, 800),
      random(200, 1500),
      random(-50, 50),
      random(0.5, 1.5),
      fillPath(comma, index % 3 ? '#FFC070' : '#FFF0D0', random(0.5, 1)),
    ),
  );
}

export default function drawLibraryFire(): Drawing {
  return [
    drawBand(0, 1000, [
      [0, '#1C1448'],
      [0.35, '#58287C'],
      [0.65, '#D0484C'],
      [1, '#FFA048'],
    ]),
    drawCloud('M-100 420Q140 300 380 400', 80, '#482468', '#F07858', [0, 12]),
    drawCloud('M420 250Q660 150 900 250', 70, '#38205C', '#C05878', [0, 12]),
    drawGlow(400, 540, 460, 320, FIRE),
    applyOpacity(
      0.5,
      applyBlur(
        4,
        applyTransform(
          'translate(920 130) scale(-1.3 0.9)',
          ESCAPING_CURSES.map((spine) => fillPath(createLimb(spine), '#20104C')),
        ),
      ),
    ),
    ESCAPING_CURSES.map(drawEscapingCurse),
    drawGlow(400, 500, 260, 170, FIRE),
    applyBlur(
      1.6,
      ['M0 660L160 640', 'M270 570Q400 470 530 570', 'M640 640L800 660'].map((roof) =>
        drawFlames(roof, 4, 190, FIRE),
      ),
    ),
    drawBand(976, 1600, [
      [0, '#84384C'],
      [0.4, '#301C40'],
      [1, '#100C24'],
    ]),
    fillPath(
      'M250 1030H550L760 1600H40Z',
      createLinearGradient([
        [0, '#FFB060', 0.7],
        [1, '#803858', 0.1],
      ]),
    ),
    clipToPath(
      'M250 1030H550L760 1600H40Z',
      drawFlagstones(createCamera(400, 760), 800, 130, [0.9, 3]),
    ),
    drawLibrary(),
    drawRays([400, 900], 640, [48, 66, 84, 102, 122], '#FFC070', 0.5),
    drawGlow(410, 1136, 110, 40, '#FFE8B0', 1),
    drawAt(410, 1130, -6, 0.56, drawBook('#9898A8')),
    drawRailings(),
    drawBand(1300, 1600, [
      [0, '#100C24', 0],
      [0.66, '#100C24'],
    ]),
    drawFallingCommas(),
    drawVignette(),
  ];
}
