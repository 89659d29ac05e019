import {
  addContour,
  applyTransform,
  createEllipse,
  createPolygon,
  createRadialGradient,
  drawGlow,
  formatPoint,
  getPolarPoint,
  INK,
  mixColors,
  outlinePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { createMaterial, drawForm } from '../../../parts/form';
import { drawNeon } from '../../../parts/glows';
import { drawMist } from '../../../parts/haze';
import { drawAt, drawCopies } from '../../../parts/placement';
import { scatterAlongCurve } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawBeastEye, drawScales } from '../parts/creatures';
import { drawBirds, drawCottage, drawShip } from '../parts/miniatures';
import { drawGround, drawPeak, drawPine, drawWaterfall, FOAM, TURF } from '../parts/terrain';

const RIM = '#FFD890';
const ROCK = createMaterial('#8A88AC', RIM);
const DARK_ROCK = createMaterial('#565080', RIM);
const SANDSTONE = createMaterial('#D8764C', RIM);
const MAGMA = '#FF8A28';
const FRILL_CENTER: Point = [40, -40];

function drawFrill(): Drawing {
  const angles = range(-206, 40, 17.5);
  const createTier = (radius: number): string =>
    createPolygon(
      angles.flatMap((angle) => [
        getPolarPoint(FRILL_CENTER, radius, angle),
        getPolarPoint(FRILL_CENTER, radius * 0.94, angle + 9),
      ]),
    );
  const ribs = angles
    .map(
      (angle) =>
        `M${formatPoint(getPolarPoint(FRILL_CENTER, 90, angle))}L${formatPoint(getPolarPoint(FRILL_CENTER, 262, angle))}`,
    )
    .join('');
  const strata = ['#F0A860', '#B8504C', '#FFD080', '#D8684C', '#7C3C64'].map((color, index) =>
    outlinePath(createTier(236 - index * 20), color, SANDSTONE.deep, 1.5),
  );
  return [
    outlinePath(
      createEllipse(...FRILL_CENTER, 332),
      createRadialGradient([
        [0.72, '#FFFFFF'],
        [0.86, '#FFE070'],
        [1, MAGMA],
      ]),
      '#FFF4C0',
      4,
    ),
    angles.map((angle) =>
      drawAt(...getPolarPoint(FRILL_CENTER, 246, angle), angle + 90, 0.38, drawPeak(DARK_ROCK)),
    ),
    drawForm(createTier(262), SANDSTONE, 24, {
      pattern: [strata, drawLines(ribs, 12, SANDSTONE.deep, 0.7), drawLines(ribs, 3, '#FFE8A0')],
      shadows: 'M60 -170Q220 -120 220 60L300 140H0Z',
    }),
  ];
}

function drawSummitHorn(
  x: number,
  y: number,
  angle: number,
  width: number,
  height: number,
): Drawing {
  return applyTransform(
    `translate(${x} ${y}) rotate(${angle}) scale(${width / 200} ${height / 200})`,
    addContour(drawPeak(ROCK), 2.5),
  );
}

function drawHead(): Drawing {
  return [
    drawSummitHorn(-116, -100, -24, 144, 250),
    drawForm('M130 40Q126 150 30 186L-90 232Q-160 250 -206 196L-130 150Z', ROCK, 24, {
      lines: 'M-100 196L-90 230M-20 170L-4 198M56 140L74 164',
    }),
    drawMouth(
      'M-220 60L60 40L78 100Q30 140 -50 164L-124 198L-192 196Q-150 130 -220 60Z',
      '#FFB030',
    ),
    drawGlow(-70, 140, 130, 56, '#FFF0A0'),
    drawForm(
      'M50 110Q-20 96 -70 126Q-120 130 -150 170Q-60 190 50 130Z',
      createMaterial('#F0582C', '#FFF0A0'),
      10,
      { glints: 'M-120 150Q-60 130 0 116' },
    ),
    drawTeeth('M-124 198Q-30 162 44 126', 7, -22, 18),
    drawTeeth('M-156 88Q-40 56 40 62', 8, 24, 18),
    drawForm(
      'M-140 -104Q-50 -170 70 -134Q146 -96 156 -10L204 84L116 72L76 96Q40 50 -30 66Q-100 92 -160 92L-236 60Q-250 10 -216 -18Q-164 -44 -140 -104Z',
      ROCK,
      32,
      {
        pattern: [
          drawScales([-240, -150, 200, 100], 26, INK),
          drawNeon(
            'M60 -40L92 -22L98 8L128 26M92 -22L122 -34M-20 -10L-34 20L-70 34L-80 60M-34 20L-10 44',
            MAGMA,
            3,
          ),
        ],
        lights: 'M-110 -100L-60 -110L-80 -40L-150 10L-190 -20Z',
        shadows: 'M-56 -36L90 -110L100 -50L50 -4L-10 0ZM76 96L110 10L204 84L116 70Z',
        lines: 'M-40 4Q20 24 70 -10M-150 40Q-130 20 -112 44M-150 42L-114 46',
      },
    ),
    drawForm(
      'M-220 -6Q-176 20 -168 92Q-216 94 -250 158C-296 100 -282 30 -220 -6Z',
      createMaterial('#D8AC68', RIM),
      18,
      { glints: 'M-232 18Q-266 56 -260 106', lines: 'M-210 30Q-236 70 -240 116' },
    ),
    drawAt(16, -44, -2, 1.3, drawBeastEye('#FFA820')),
    applyTransform('translate(-146 -66) scale(-0.4 0.85)', drawBeastEye('#FFA820')),
    drawSummitHorn(22, -104, -8, 170, 270),
    drawSummitHorn(-186, -8, -30, 104, 160),
    scatterAlongCurve('M-54 -84Q20 -84 100 -110', 16, 0.36, drawPine('#4CB868')),
    scatterAlongCurve('M-170 -76L-70 -116', 9, 0.3, drawPine('#4CB868')),
    scatterAlongCurve('M-222 20L-140 -24', 9, 0.28, drawPine('#4CB868')),
    drawCopies('-170 198 0 0.9, 150 74 0 0.8', drawWaterfall()),
  ];
}

function drawBlanket(): Drawing {
  const random = createRandom(3);
  const fields = range(-400, 400, 44).flatMap((x) =>
    range(40, 360, 26).map((y) => {
      const corners: Point[] = [
        [x, y],
        [x + 44, y],
        [x + 44, y + 26],
        [x, y + 26],
      ];
      const draped = corners.map(([cornerX, cornerY]): Point => [
        cornerX,
        cornerY + 20 * Math.sin(cornerX / 62),
      ]);
      return outlinePath(
        createPolygon(draped),
        mixColors('#38985C', '#D0E070', random(0, 1) ** 2),
        '#2C7050',
        1.4,
      );
    }),
  );
  return [
    drawForm(
      'M-368 300Q-350 190 -270 170Q-170 250 -40 226Q120 200 200 100Q260 30 330 70Q380 160 372 300Q320 344 250 316Q170 366 80 330Q-10 366 -110 330Q-240 356 -368 300Z',
      TURF,
      24,
      {
        pattern: [
          fields,
          drawLines('M300 70C220 160 330 200 240 330M130 190C60 250 150 280 70 340', 12, '#7CE0FF'),
        ],
        shadows:
          'M240 100Q210 240 130 350L190 350Q240 240 240 100ZM330 90Q350 220 310 340H390V100ZM-200 220Q-40 280 160 160L100 160ZM20 250Q-10 300 -70 340L-10 350Z',
      },
    ),
    scatterAlongCurve('M210 104Q270 30 336 84', 14, 0.36, drawPine('#38A060')),
    scatterAlongCurve('M-60 290L50 280', 6, 0.36, drawCottage()),
    scatterAlongCurve('M280 220L340 200', 4, 0.34, drawCottage()),
    drawCopies('246 312 0 0.5, 78 326 0 0.45', drawWaterfall()),
  ];
}

function drawForefoot(): Drawing {
  return [
    drawForm(
      'M-170 120L-250 70L-312 84L-352 140L-340 190L-316 226Q-346 250 -342 290L-140 290Q-146 246 -200 222L-226 180L-160 190Z',
      ROCK,
      26,
      {
        pattern: [
          drawScales([-350, 70, -130, 300], 22, INK),
          drawNeon('M-330 130L-296 150L-290 186L-262 204', MAGMA, 2.5),
        ],
        lights: 'M-250 70L-312 84L-352 140L-296 120Z',
        lines: 'M-286 244L-294 290M-240 240L-236 290M-200 246L-184 290',
      },
    ),
    scatterAlongCurve('M-336 120Q-316 76 -270 78', 7, 0.32, drawPine('#4CB868')),
    drawCopies(
      '-318 282 10 1, -264 288 2 1.15, -210 288 -6 1.1, -162 282 -14 0.9',
      drawForm('M-22 0Q0 -28 22 0Q22 30 0 48Q-22 30 -22 0Z', createMaterial('#D8AC68', RIM), 9),
    ),
  ];
}

export default function drawThreePeaksWaking(): Drawing {
  return [
    addContour([
      drawFrill(),
      drawGround(createMaterial('#2C8CD0', '#D5FFFA')),
      drawForm('M-260 220Q-200 60 0 40L300 80L300 260H-200Z', DARK_ROCK, 40, {
        pattern: drawScales([-260, 40, 300, 260], 28, INK),
      }),
      drawBlanket(),
      drawAt(-16, 10, 0, 1, drawForefoot()),
      drawHead(),
      drawCopies('-70 368 -8 0.42, 160 366 8 0.36', drawShip()),
    ]),
    drawCopies('50 -214 0 0.62, -190 -180 0 0.55, 300 -20 0 0.6, -300 -40 0 0.5', drawMist(FOAM)),
    drawBirds('M-350 -220L-270 -310', 6, 0.7, '#FFF0D0'),
  ];
}
