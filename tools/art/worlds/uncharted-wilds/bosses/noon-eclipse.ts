import {
  addContour,
  addMirror,
  applyTransform,
  clipToPath,
  createEllipse,
  createRadialGradient,
  createStar,
  createSymmetricPath,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { createMaterial, drawForm } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawLightning } from '../../../parts/lightning';
import { drawAt, drawCopies } from '../../../parts/placement';
import { scatterAlongCurve } from '../../../parts/scattering';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { drawBeastEye, drawHorn } from '../parts/creatures';
import { drawCottage } from '../parts/miniatures';
import { drawBillow, drawGround, drawPeak, drawPine, TURF } from '../parts/terrain';

const RIM = '#FFE2A0';
const NIGHT = createMaterial('#4450B8', RIM);
const BELLY = { ...createMaterial('#E4ECFF', '#FFFFFF'), shadow: '#8C94D8' };
const STORM = createMaterial('#7C78B0', '#B8F0FF');
const WINGS =
  'M0 -150Q60 -152 100 -130C200 -130 330 -120 420 -220C430 -20 300 110 170 160Q100 186 70 226Q30 250 0 216Q-30 250 -66 224Q-96 176 -160 150C-250 110 -340 90 -424 130C-400 -90 -230 -140 -100 -130Q-60 -152 0 -150Z';

function drawEclipse(): Drawing {
  const corona = createRadialGradient([
    [0.62, '#FFFFFF'],
    [0.74, '#FFD060'],
    [1, '#FF6A30'],
  ]);
  return [
    fillPath(createStar(0, 0, 258, 176, 18), corona),
    drawAt(0, 0, 10, 0.9, fillPath(createStar(0, 0, 258, 190, 36), corona)),
    outlinePath(createEllipse(0, 0, 172), '#0E0A26', '#FFFFFF', 7),
    drawFlare(-112, -132, 84, '#FFE8A0'),
  ];
}

function drawWings(): Drawing {
  return drawForm(WINGS, NIGHT, 34, {
    pattern: [
      drawGlow(250, -40, 170, 90, '#C060F0'),
      drawGlow(-240, -20, 170, 90, '#30C8F0'),
      fillPath(
        'M100 -130C200 -130 330 -120 420 -220C360 -80 200 -94 100 -94ZM-100 -130C-230 -140 -400 -90 -424 130C-370 -70 -230 -104 -100 -94Z',
        BELLY.base,
        0.9,
      ),
      drawSparks(2, 70, [-390, -80, 390, 150], '#FFFFFF'),
      strokePath(
        'M170 -50L214 -20L262 -48L310 -56M214 -20L196 34M-170 -50L-220 -30L-250 6L-310 0M-220 -30L-190 30',
        '#FFFFFF',
        1.5,
        0.7,
      ),
    ],
    lines:
      'M130 10Q290 0 386 -100M130 80Q250 70 336 0M-130 0Q-280 -20 -386 80M-130 70Q-220 40 -310 76',
  });
}

function drawBelly(): Drawing {
  const gills = range(5)
    .map(
      (index) =>
        `M${30 - index * 2} ${8 + index * 25}Q${70 - index * 7} ${16 + index * 24} ${108 - index * 13} ${-10 + index * 27}`,
    )
    .join('');
  return drawForm(
    createSymmetricPath(
      'M0 -120L110 -110Q200 -70 214 -30Q160 -34 150 0L176 30Q126 36 116 80L130 110Q60 130 0 210',
    ),
    BELLY,
    26,
    {
      pattern: [
        drawGlow(0, 60, 110, 110, '#60E0FF', 0.7),
        addMirror([drawLines(gills, 15, NIGHT.deep), drawLines(gills, 6, '#80F4FF')]),
      ],
    },
  );
}

function drawHead(): Drawing {
  const mouth = createSymmetricPath('M0 -104Q50 -108 84 -88Q90 -36 50 -22Q24 -16 0 -16');
  return [
    drawForm(
      createSymmetricPath('M0 -166Q70 -172 122 -140Q150 -110 136 -70L90 -86Q50 -108 0 -102'),
      NIGHT,
      12,
      { glints: 'M-60 -154Q0 -164 50 -156' },
    ),
    drawMouth(mouth, '#3C50D8'),
    clipToPath(mouth, [
      [70, 52, 34].map((radius) =>
        strokePath(createEllipse(0, -50, radius, radius * 0.62), '#8CDCFF', 3, 0.6),
      ),
      drawFlare(0, -52, 60, '#70F0FF'),
      drawTeeth('M-76 -96Q0 -118 76 -96', 11, 20, 11),
      drawTeeth('M-62 -22Q0 -6 62 -22', 9, -15, 10),
    ]),
    addMirror([
      drawForm('M92 -150C84 -200 76 -230 36 -262C110 -262 160 -200 140 -120Z', NIGHT, 14, {
        lights: 'M92 -150C84 -200 76 -230 36 -262Q116 -230 112 -146Z',
      }),
      drawAt(92, -124, 4, 0.88, drawBeastEye('#FFD23C')),
    ]),
  ];
}

function drawOwl(): Drawing {
  const feathers = createMaterial('#F0D8B0');
  return [
    addMirror(drawForm('M4 -2Q20 -24 44 -18L36 -10L38 -6L28 -2L28 3L18 4L6 12Z', feathers, 3)),
    drawForm('M-10 -16L-4 -12H4L10 -16Q14 8 0 22Q-14 8 -10 -16Z', feathers, 3),
    addMirror(outlinePath(createEllipse(4.5, -5, 3), '#FFB020', INK, 1.5)),
  ];
}

function drawLand(): Drawing {
  return [
    drawCopies('-190 338 0 0.24, -140 332 0 0.32, 190 334 0 0.24', drawPeak(STORM)),
    applyTransform('translate(0 196) scale(0.96 0.49)', drawGround(TURF)),
    scatterAlongCurve('M-70 352L70 358', 7, 0.3, drawCottage()),
    scatterAlongCurve('M-290 356L-120 366', 10, 0.24, drawPine('#2C7C58')),
  ];
}

export default function drawNoonEclipse(): Drawing {
  return [
    drawAt(-40, -126, 0, 1, drawEclipse()),
    addContour(drawLand(), 2),
    drawLightning('M280 230Q296 280 260 340', '#70D8FF', 8),
    drawBillow('M60 220Q160 90 280 70Q360 90 350 210Q240 270 60 230Z', 50, STORM),
    drawBillow('M-350 262Q-300 160 -170 150Q-40 170 -20 250Q-200 290 -350 268Z', 46, STORM),
    drawAt(
      2,
      -30,
      -17,
      0.98,
      addContour([
        drawHorn('0 190 40, 0 270 22, 50 326 14, 150 346 9, 230 392 1', NIGHT),
        drawWings(),
        drawBelly(),
        drawHead(),
      ]),
    ),
    drawLightning('M-220 230Q-190 20 -24 -76', '#70D8FF', 15),
    drawLightning('M280 150Q190 -30 0 -82', '#70D8FF', 13),
    drawFlare(-216, 232, 46, '#70D8FF'),
    drawFlare(278, 152, 44, '#70D8FF'),
    drawCopies(
      '-60 262 -14 0.9, 200 200 12 0.75, 10 300 8 0.55, -290 250 -10 0.6, -330 -170 14 0.7',
      drawOwl(),
    ),
  ];
}
