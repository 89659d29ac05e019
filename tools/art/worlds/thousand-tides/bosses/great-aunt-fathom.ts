import {
  addContour,
  addMirror,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createStar,
  createSymmetricPath,
  drawGlow,
  fillPath,
  getPolarPoint,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { sampleCurve } from '../../../parts/curves';
import { BRASS, createMaterial, drawForm, type Material } from '../../../parts/form';
import { parsePoints } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { createLimb, createStripe, repeatAlongSpine } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawFin, drawIrisEye } from '../parts/creatures';
import { drawBeads, drawCottage, drawPalm, IRON, SAND, SCARLET } from '../parts/props';
import { drawShip } from '../parts/ships';
import { FOAM, SEA } from '../parts/water';

const RIM = '#8CF8FF';
const SKIN = createMaterial('#B058D0', RIM);
const DARK_SKIN = createMaterial('#6C40B0', RIM);
const SUCKER = createMaterial('#FFC0D8');
const LACE = { ...createMaterial('#FFF8F4'), shadow: '#B8A8DC' };

/** A positive `side` puts the suckers on the right of the direction of travel. */
function drawTentacle(spine: string, side: 1 | -1, skin: Material): Drawing {
  const sucker = [
    outlinePath(createEllipse(0, side * 34, 17, 14), SUCKER.base, skin.line, 3),
    fillPath(createEllipse(0, side * 36, 8, 6), SUCKER.shadow),
  ];
  return [
    drawForm(createLimb(spine), skin, 20, {
      pattern: [
        fillPath(createStripe(spine, side * 0.36, 0.42), '#F888B8', 0.85),
        fillPath(createStripe(spine, side * -0.24, 0.07), RIM, 0.7),
      ],
    }),
    repeatAlongSpine(spine, 19, sucker).slice(2),
  ];
}

function drawMoon(): Drawing {
  const phases = range(-170, 0, 20).map((angle, index) => {
    const [x, y] = getPolarPoint([0, -80], 280, angle);
    return clipToPath(createEllipse(x, y, 15), [
      fillPath(createEllipse(x, y, 15), '#5860B8'),
      fillPath(createEllipse(x + (index - 4) * 6, y, 15), '#FFF8D0'),
    ]);
  });
  return [
    outlinePath(createEllipse(0, -80, 304), '#242C80', BRASS.base, 5),
    outlinePath(
      createEllipse(0, -80, 256),
      createRadialGradient([
        [0.5, '#FFFFF0'],
        [0.85, '#C8F0FF'],
        [1, '#78B8F0'],
      ]),
      BRASS.base,
      4,
    ),
    phases,
  ];
}

function drawNightcap(): Drawing {
  return [
    drawForm(
      'M-104-100C-100-190-40-262 50-258C130-254 190-200 206-130Q160-176 110-176Q116-140 112-100Z',
      createMaterial('#28B8C8', RIM),
      24,
      {
        lines: 'M110-176Q90-200 60-206M-50-150Q-40-200 0-230',
        pattern: strokePath(
          'M-100-156Q0-206 116-156M-60-226Q30-244 104-186M60-266Q120-240 130-170',
          LACE.base,
          20,
          0.85,
        ),
      },
    ),
    drawForm(createStar(208, -112, 32, 14, 5), BRASS, 6),
    drawFin('M-104-112Q0-166 112-112', 'M-136-70Q0-128 144-70', 12, LACE),
    drawBeads('M-106-114Q0-168 114-114', 15, 9, BRASS),
  ];
}

function drawFace(): Drawing {
  const lens = 'M26 26L122 14Q116 66 72 66Q34 62 26 26ZM26 26Q12 12 0 12';
  const photophores = sampleCurve('M16-40Q50-84 112-64', 5).map(({ point, ratio }) =>
    createEllipse(...point, 6 - ratio * 3),
  );
  return [
    drawForm(
      createSymmetricPath(
        'M0-140L100-116C110-70 150-66 190-84Q176-40 150-22L170-10C130 30 110 60 96 90Q60 130 0 150',
      ),
      SKIN,
      34,
      {
        pattern: [
          drawGlow(0, 70, 120, 110, '#FFC0E0', 0.9),
          addMirror([
            fillPath('M14 4Q50-60 160-62L130 10L60 30Z', '#381878', 0.75),
            outlinePath(photophores.join(''), '#FFFFFF', RIM, 3),
          ]),
        ],
        lines: 'M-12 0Q-6 40-12 60M12 0Q6 40 12 60M-60 78Q-66 94-56 108M60 78Q66 94 56 108',
      },
    ),
    drawForm(
      'M-50 86Q-26 90-10 80L0 85L10 80Q26 88 52 82Q30 120 0 120Q-28 120-50 86Z',
      createMaterial('#D81C60'),
      6,
      { lines: 'M-56 84Q0 112 58 80', glints: 'M-16 108L8 110' },
    ),
    addMirror([
      drawIrisEye({
        outline: 'M26 8Q64-20 132-30Q120 22 74 24Q44 24 26 8Z',
        lash: 'M16 14Q62-22 152-36',
        iris: [74, -4, 24],
        color: '#FFC020',
        scleraColor: '#C8FFFF',
        pupilRatio: 0.16,
      }),
      drawLines('M100-24Q126-36 134-56M116-26Q146-36 160-54', 7),
      outlinePath(
        lens,
        createLinearGradient([
          [0, '#FFFFFF', 0.1],
          [1, RIM, 0.7],
        ]),
        BRASS.base,
        4,
      ),
    ]),
  ];
}

function drawTeacup(): Drawing {
  return [
    drawAt(0, -30, 10, 0.22, drawShip()),
    strokePath('M44-18C90-34 84 26 30 22', BRASS.base, 9),
    drawForm('M-56-32Q0-20 56-32Q54 24 20 36L28 46H-28L-20 36Q-54 24-56-32Z', LACE, 14, {
      pattern: strokePath('M-56-18Q0-4 56-18', SEA.base, 10),
    }),
  ];
}

/** She wears the sea as a patchwork quilt. */
function drawQuilt(): Drawing {
  const hem = 'M-370 290Q-290 260-220 226Q-110 190 0 206Q120 186 220 222Q290 260 372 290';
  const patches = range(0, 4).flatMap((row) =>
    range(-4, 5).map((column) => {
      const width = 36 + row * 12;
      return `M${column * width * 2} ${200 + row * 44}l${width} 22l${-width} 22l${-width}-22Z`;
    }),
  );
  return drawForm(
    `${hem}Q330 340 230 344Q130 380 0 370Q-130 380-230 344Q-330 340-370 290Z`,
    SEA,
    20,
    {
      pattern: [
        outlinePath(patches.join(''), '#1870C4', SEA.light, 1.5),
        strokePath(hem, FOAM.base, 22),
        drawGlow(30, 300, 130, 70, '#FFF8C8', 1),
      ],
    },
  );
}

function drawTinyPort(): Drawing {
  return [
    drawForm('M-70 8Q-30-22 10-18Q50-20 76 8Q0 24-70 8Z', SAND, 6),
    parsePoints('-6 -12, -34 0, 24 -2, -4 8').map((point) =>
      drawAt(...point, 0, 0.36, drawCottage('#FFFFFF', SCARLET.base, IRON.deep)),
    ),
    drawAt(46, 2, 0, 0.26, drawPalm()),
    parsePoints('-84 36, 70 40').map((point) => drawAt(...point, -6, 0.14, drawShip())),
  ];
}

export default function drawGreatAuntFathom(): Drawing {
  return addContour([
    drawMoon(),
    drawTentacle(
      '-100 140 80, -220 40 70, -250 -80 54, -310 -150 34, -290 -206 20, -246 -200 0',
      1,
      DARK_SKIN,
    ),
    drawTentacle(
      '100 140 80, 226 30 70, 256 -80 54, 320 -170 38, 326 -260 24, 280 -290 12, 266 -260 0',
      -1,
      DARK_SKIN,
    ),
    drawTentacle(
      '-90 200 90, -250 170 80, -340 70 58, -346 -30 38, -306 -60 20, -290 -24 0',
      1,
      DARK_SKIN,
    ),
    drawTentacle(
      '90 200 90, 260 180 80, 344 90 58, 350 -10 38, 312 -44 20, 294 -8 0',
      -1,
      DARK_SKIN,
    ),
    drawAt(-270, -256, -14, 1, drawTeacup()),
    drawAt(0, -100, -9, 1, [
      addMirror(drawFin('M90 30L40 170', 'M226-40Q260 100 150 190', 8, LACE, RIM)),
      drawForm('M-70 80H70Q80 170 200 230L190 380H-260L-220 220Q-80 170-70 80Z', DARK_SKIN, 30, {
        pattern: drawGlow(-10, 320, 170, 110, RIM, 0.9),
        lines: 'M-40 190Q-50 260-90 320M0 200L-10 330M40 190Q50 260 80 330',
      }),
    ]),
    drawQuilt(),
    drawTentacle(
      '80 70 50, 180 110 80, 256 190 84, 240 274 66, 170 292 42, 134 256 22, 152 232 0',
      1,
      SKIN,
    ),
    drawTentacle(
      '-50 90 50, -170 120 92, -280 206 112, -250 306 92, -150 320 58, -96 270 30, -122 238 0',
      -1,
      SKIN,
    ),
    drawAt(0, -100, -9, 1, [
      drawBeads('M-84 130Q0 230 84 130', 11, 11, LACE),
      drawBeads('M-96 160Q0 310 96 160', 13, 12, LACE),
      drawFace(),
      drawNightcap(),
    ]),
    drawAt(26, 304, 0, 1, drawTinyPort()),
  ]);
}
