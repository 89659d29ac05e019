import {
  addMirror,
  applyBlur,
  clipToPath,
  createCurve,
  createEllipse,
  createPolygon,
  createRectangle,
  createTones,
  drawGlow,
  drawStrokes,
  fillPath,
  getPolarPoint,
  INK,
  mixColors,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawBeam } from '../../../parts/beams';
import { createEvenGradient, drawEvenBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { parseSpine } from '../../../parts/parsing';
import { drawParticles } from '../../../parts/particles';
import { repeatInDepth } from '../../../parts/placement';
import { drawSpineSegments } from '../../../parts/spines';
import { drawClock } from '../parts/features';
import { createFloorTiles, drawHangingLamps } from '../parts/interiors';

const VANISHING_POINT: Point = [400, 820];
const IRONWORK = '#1C2438';
const WINDOW_PATH = 'M236 760V430A164 164 0 0 1 564 430V760Z';

function drawEndWall(): Drawing {
  const fanBars = range(180, 361, 22.5).map((angle) =>
    createPolygon([getPolarPoint([400, 430], 70, angle), getPolarPoint([400, 430], 164, angle)]),
  );
  return [
    drawEvenBand(0, 1600, ['#14162E', '#3A3048', '#6A4A44', '#2A2034']),
    fillPath(
      'M190 940V420A210 210 0 0 1 610 420V940Z',
      createEvenGradient(['#38406A', '#6A5E78', '#7A5C58']),
    ),
    fillPath(WINDOW_PATH, createEvenGradient(['#2C5498', '#78B0DC', '#D8F0FA'])),
    clipToPath(WINDOW_PATH, [
      fillPath(
        'M230 760V700h30v-14h22v14h30v-14h22v14h90V620l22 -34l22 34v80h30v-14h22v14h50V760Z',
        '#5C88BC',
      ),
      drawParticles([236, 270, 564, 760], 70, 3),
    ]),
    strokePath(
      `${fanBars.join('')}M282 430A118 118 0 0 1 518 430M302 430V760M367 500V760M433 500V760M498 430V760M236 430H564M236 540H564M236 650H564`,
      IRONWORK,
      5,
    ),
    strokePath(WINDOW_PATH, IRONWORK, 14),
    drawGlow(400, 560, 320, 380, '#A8D8FF', 0.35),
    drawClock(400, 430, 66),
    outlinePath(
      'M330 940V800H470V940ZM400 800V940M344 816h42v50h-42ZM414 816h42v50h-42Z',
      '#4A3440',
      IRONWORK,
      4,
    ),
  ];
}

function drawFloor(): Drawing {
  const floorPath = 'M190 940H610L800 1050V1600H0V1050Z';
  const panes = range(5).flatMap((column) =>
    [
      [1.5, 1.9],
      [1.96, 2.55],
      [2.63, 3.5],
    ].map(([near = 0, far = 0]) => {
      const [left, right] = [column * 50 - 122, column * 50 - 78];
      return createPolygon([
        [400 + left * near, 820 + near * 150],
        [400 + right * near, 820 + near * 150],
        [400 + right * far, 820 + far * 150],
        [400 + left * far, 820 + far * 150],
      ]);
    }),
  );
  return clipToPath(floorPath, [
    drawEvenBand(940, 1600, ['#A08C8C', '#7A5E60', '#33263E']),
    fillPath(createFloorTiles(VANISHING_POINT, 940), '#2E2038', 0.55),
    applyBlur(4, fillPath(panes.join(''), '#B8E0FF', 0.3)),
    drawGlow(110, 1160, 200, 150, '#FFB04A', 0.6),
  ]);
}

function drawRoofRibs(): Drawing {
  return repeatInDepth(VANISHING_POINT, [1, 1.18, 1.44, 1.84], (scale) => {
    const color = mixColors('#34485E', '#121A2A', scale - 1);
    const rings = range(186, 360, 12).map((angle) =>
      createEllipse(...getPolarPoint([0, -400], 213, angle), 8),
    );
    return [
      strokePath(`M-202 -400A202 202 0 0 1 202 -400M-224 -400A224 224 0 0 1 224 -400`, color, 6),
      strokePath(rings.join(''), color, 2.5),
      addMirror([
        fillPath('M194 -408H232L220 -376V90L228 120H198L206 90V-376Z', color),
        strokePath('M207 -372V88', '#C89868', 1.5, 0.7),
      ]),
    ];
  });
}

function drawTicketOffice(): Drawing {
  const wicket = 'M44 850V716Q96 640 150 730V846Z';
  return [
    outlinePath(
      'M-10 560L196 636V1040L-10 1140Z',
      createEvenGradient(['#8E5636', '#4A2A2C']),
      INK,
      3,
    ),
    outlinePath('M-10 530L210 618V650L-10 580Z', '#2E5A4C', INK, 3),
    strokePath('M16 920L88 908V1062L16 1094ZM108 904L176 892V1022L108 1052Z', '#2E1A22', 4),
    outlinePath(wicket, createEvenGradient(['#FFF4C4', '#FFAE48']), '#2E1A22', 8),
    strokePath('M66 694V810M88 684V810M110 688V810M131 704V810M44 810H150', '#8A5A22', 4),
    outlinePath('M20 856L170 846L196 858L40 880Z', '#D89A58', INK, 3),
    drawGlow(98, 770, 150, 170, '#FFC86A', 0.55),
    outlinePath('M6 610L44 622V668L6 660ZM150 664L184 676V716L150 708Z', '#E8D8B4', '#4A2A2C', 2),
    strokePath('M13 626l24 6M13 638l24 6M13 650l16 4M156 680l22 7M156 692l22 6', '#6A4230', 2),
    drawGlow(176, 1134, 110, 24, INK, 1),
    shadePath(
      'M150 990L132 956L196 950L184 990Q250 1050 236 1116Q170 1150 104 1120Q92 1046 150 990Z',
      createTones('#B8986A'),
      {
        depth: 26,
        detail: [
          drawStrokes(
            [
              [160, 996, 130, 1070, 5, 6],
              [176, 996, 200, 1060, 5, -6],
              [140, 990, 194, 988, 10],
            ],
            '#4A2A2C',
          ),
          strokePath('M140 1072h54v36h-54Zl27 20l27 -20', '#A8302E', 3.5),
        ],
      },
    ),
  ];
}

function drawBunks(): Drawing {
  return repeatInDepth(VANISHING_POINT, [1.15, 1.6, 2.25], (scale) => [
    [-50, 30, 100].map((y, index) => [
      outlinePath(createRectangle(122, y, 120, 9), '#6A4230', INK, 1.2),
      shadePath(createRectangle(126, y - 15, 34, 15, 7), createTones('#D8C8B8'), {
        depth: 4,
        lineWidth: 1,
      }),
      shadePath(
        `M152 ${y - 14}Q190 ${y - 24} 242 ${y - 14}V${y + 14}Q200 ${y + 24} 156 ${y + 12}Z`,
        createTones((index + Math.round(scale * 2)) % 2 ? '#8E3E44' : '#5A6E4C'),
        { depth: 7, lineWidth: 1 },
      ),
    ]),
    outlinePath('M118 -84h7V126h-7Z', '#8E5E3C', INK, 1.2),
  ]);
}

function drawBunting(spine: string): Drawing {
  const colors = ['#C8504A', '#E8D8B4', '#4E8E78'];
  return [
    strokePath(createCurve(parseSpine(spine).map(([x, y]) => [x, y])), INK, 2),
    drawSpineSegments(spine, 14, (width, index) =>
      fillPath(
        `M${-width / 2} 0H${width / 2}L2 ${width * 1.3}Z`,
        colors[index % colors.length] ?? INK,
      ),
    ),
  ];
}

export default function drawBookingHall(): Drawing {
  return [
    drawEndWall(),
    drawFloor(),
    drawRoofRibs(),
    applyBlur(
      7,
      [290, 400, 510].map((x) => drawBeam([x, 500], [x * 2.6 - 640, 1400], 260, '#C4E6FF', 0.3)),
    ),
    drawBunks(),
    drawTicketOffice(),
    drawBunting('-20 130 38, 190 216 36, 420 232 34, 640 190 32, 820 110 30'),
    drawHangingLamps('120 400 96, 680 400 96, 596 590 52'),
    drawParticles([200, 500, 620, 1150], 40, 2, '#E6F0FF'),
    drawVignette(),
  ];
}
