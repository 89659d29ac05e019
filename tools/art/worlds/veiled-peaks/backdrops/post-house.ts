import {
  applyBlur,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createTones,
  drawGlow,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { createCamera } from '../../../parts/perspective';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawReflection } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawHandwriting } from '../parts/props';
import { drawPeak } from '../parts/terrain';

const CAMERA = createCamera(400, 680);
const DAWN = '#FFD8A0';
const BEAM = '#4C2C28';
const WRAPPER_COLORS = [DAWN, '#489060', '#808CB0', '#C89058'];
const FAR_DEPTH = 2.4;

function drawRoom(): Drawing {
  const boards = range(-520, 521, 104).map((x) =>
    CAMERA.createFloor(720, [x - 2, x + 2], [0.7, FAR_DEPTH]),
  );
  return [
    drawBand(0, 1600, [
      [0, '#1C1020'],
      [0.2, '#48282C'],
      [0.4, '#B88458'],
      [0.6, '#8C5840'],
    ]),
    drawBand(980, 1600, [
      [0, '#A86840'],
      [1, '#301824'],
    ]),
    fillPath(boards.join(''), '#301820', 0.6),
    strokePath('M180 330H620M180 800H620M180 976H620M300 800V976M500 800V976', BEAM, 12),
  ];
}

function drawRoundWindow(): Drawing {
  const opening = createEllipse(400, 560, 176);
  return [
    clipToPath(opening, [
      drawBand(380, 740, [
        [0, '#7C8CD8'],
        [0.5, '#FFC0B0'],
        [0.8, '#FFF0C0'],
      ]),
      drawGlow(320, 590, 150, 150, '#FFFFFF', 1),
      drawPeak([460, 490], 260, ['#FFE0D0', '#8878B8', '#FFD8C0']),
      drawPeak([280, 620], 160, ['#D8A8C0', '#7868A8', '#F0C0B8']),
      strokePath('M510 380V740M540 380V740M220 680H580M220 704H580', BEAM, 4),
    ]),
    strokePath(opening, BEAM, 16),
    strokePath(createEllipse(400, 560, 168), DAWN, 2.5),
    drawGlow(380, 580, 330, 330, DAWN, 0.4),
  ];
}

/** The scroll lies along the x axis, with its open end at the origin. */
function drawRolledScroll(wrapperColor: string): Drawing {
  return [
    fillPath('M-16-5H4V5H-16Z', '#C8903C'),
    fillPath(
      'M0-13H110V13H0Q-6 0 0-13Z',
      createLinearGradient([
        [0, mixColors(wrapperColor, DAWN, 0.4)],
        [1, mixColors(wrapperColor, INK, 0.4)],
      ]),
    ),
    strokePath('M40-13V13l-6 20m6-20l7 16', INK, 3.5),
  ];
}

function drawPigeonholes(side: number): Drawing {
  const random = createRandom(side + 4);
  const x = side * 520;
  const cells = range(FAR_DEPTH, 1.2, -0.2).map((depth) =>
    range(-860, 640, 130).map((y) => [
      fillPath(CAMERA.createWall(x, [y, y + 112], [depth - 0.18, depth - 0.02]), '#24121C'),
      fillPath(CAMERA.createWall(x, [y + 20, y + 112], [depth - 0.09, depth - 0.02]), '#54302C'),
      times(Math.floor(random(0.5, 3)), (index) =>
        CAMERA.drawUpright(
          x - side * random(36, 60),
          y + 98 - index * 27,
          depth - 0.11,
          applyTransform(
            `scale(${side * 0.85} 1)`,
            drawRolledScroll(WRAPPER_COLORS[Math.floor(random(0, WRAPPER_COLORS.length))] ?? DAWN),
          ),
        ),
      ),
    ]),
  );
  return [fillPath(CAMERA.createWall(x, [-900, 720], [1, FAR_DEPTH]), '#8C5434'), cells];
}

function drawDesk(): Drawing {
  return [
    fillPath(CAMERA.createFloor(720, [-400, 400], [1.3, 2.1]), '#A89858'),
    strokePath(CAMERA.createFloor(720, [-400, 400], [1.3, 2.1]), '#2C3C38', 7),
    applyBlur(8, fillPath(CAMERA.createFloor(720, [-300, 300], [1.36, 1.8]), '#24121C', 0.6)),
    [-270, 246].map((x) => CAMERA.drawBox([x, x + 24], [560, 720], [1.54, 1.86], BEAM)),
    CAMERA.drawBox([-300, 300], [540, 566], [1.5, 1.9], '#7C3024'),
    fillPath(CAMERA.createFloor(538, [-130, 90], [1.54, 1.82]), '#FFF6E0'),
    applyTransform(
      'translate(400 1002) scale(1 0.6)',
      drawCopies('34 0 0 1, 12 0 180 1, -12 0 0 1', drawHandwriting()),
    ),
    CAMERA.drawBox([140, 220], [520, 540], [1.58, 1.76], '#181428'),
    strokePath('M466 1026L458 984', INK, 4),
    drawCopies('240 1014 0 0.7, 250 992 -4 0.7', drawRolledScroll('#489060')),
  ];
}

function drawUpturnedBucket(): Drawing {
  return drawAt(700, 1290, 0, 1, [
    drawGlow(20, 14, 110, 36, INK),
    shadePath('M-44-84H44L56 0Q0 26-56 0Z', createTones('#A86C42'), {
      depth: 30,
      lineWidth: 1.5,
      detail: [
        strokePath('M-22-80L-28 14M2-80V16M24-80L30 14', BEAM, 1.5),
        strokePath('M-50-58Q0-38 50-58M-56-18Q0 6 56-18', BEAM, 6),
      ],
    }),
    outlinePath(createEllipse(0, -84, 44, 13), '#D8A068', BEAM, 2),
  ]);
}

function drawHangingLetters(): Drawing {
  const cord = 'M110 220Q400 380 690 220';
  return [
    strokePath(cord, '#C8A070', 2),
    sampleCurve(cord, 9)
      .slice(1, -1)
      .map(({ point, angle }) =>
        drawAt(...point, angle / 5, 1, [
          fillPath(
            'M-20 0H20L22 84H-18Z',
            createLinearGradient([
              [0, '#B88C70'],
              [1, '#FFECC8'],
            ]),
          ),
          drawCopies('9 42 0 1, -7 38 180 0.8', drawHandwriting()),
        ]),
      ),
  ];
}

export default function drawPostHouse(): Drawing {
  return [
    drawRoom(),
    drawRoundWindow(),
    [-1, 1].map(drawPigeonholes),
    [2.2, 1.8, 1.45].map((depth) =>
      CAMERA.drawBox([-700, 700], [-960, -900], [depth, depth + 0.08], BEAM),
    ),
    drawHangingLetters(),
    drawDesk(),
    drawUpturnedBucket(),
    drawReflection(400, 1250, 300, 130, '#E0985C'),
    drawRays([340, 560], 900, [48, 64, 80, 98], DAWN, 0.55),
    drawAt(0, 0, 0, 0.4, drawSparks(5, 40, [600, 1500, 1600, 2700], DAWN)),
    drawVignette(),
  ];
}
