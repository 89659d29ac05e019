import {
  createCurve,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createRectangle,
  createTones,
  drawGlow,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { drawMotes } from '../../../parts/particles';
import { drawAt } from '../../../parts/placement';
import { drawMasonry } from '../parts/architecture';
import { CANDLELIGHT, drawBookChain } from '../parts/stationery';
import { createLancet } from '../parts/town';

const MOONLIGHT = '#C0E8FF';
const IRON = '#182048';

const NUMERALS = 'XII I II III IIII V VI VII VIII IX X XI'.split(' ');
const NUMERAL_STROKES: Record<string, string> = {
  I: 'M0-214V-170',
  V: 'M-8-214L0-170L8-214',
  X: 'M-8-214L8-170M8-214L-8-170',
};

/** Mirrored, because the dial is seen from behind. */
function drawNumeral(numeral: string): Drawing {
  return [...numeral].map((letter, index) =>
    drawAt(
      ((numeral.length - 1) / 2 - index) * 15,
      0,
      0,
      1,
      strokePath(NUMERAL_STROKES[letter] ?? '', IRON, 5.5),
    ),
  );
}

function drawClockFace(): Drawing {
  return drawAt(400, 440, 0, 1, [
    outlinePath(createEllipse(0, 0, 282), '#506098', IRON, 5),
    range(0, 360, 15).map((angle) => drawAt(0, 0, angle, 1, strokePath('M0-282V-240', IRON, 3))),
    outlinePath(
      createEllipse(0, 0, 240),
      createRadialGradient([
        [0.1, '#FFFFFF'],
        [0.6, '#D0F0F8'],
        [1, '#80B0E8'],
      ]),
      IRON,
      14,
    ),
    strokePath(createEllipse(0, 0, 158) + createEllipse(0, 0, 224), IRON, 5),
    NUMERALS.map((numeral, hour) =>
      drawAt(0, 0, -hour * 30, 1, [
        drawNumeral(numeral),
        strokePath('M0-30Q44-100 0-158Q-44-100 0-30', '#5878B0', 2),
      ]),
    ),
    [
      drawAt(0, 0, 54, 1, fillPath('M-8 50L-5-150L-16-166L0-222L16-166L5-150L8 50Z', IRON)),
      fillPath('M-9 30L-6-90L-22-108L0-152L22-108L6-90L9 30Z', IRON),
    ],
    fillPath(createEllipse(0, 0, 24), IRON),
    drawGlow(0, 0, 400, 400, MOONLIGHT, 0.5),
  ]);
}

function drawCog(radius: number, color: string): Drawing {
  const toothCount = Math.round(radius / 7);
  const drawBody = (paint: string): Drawing => [
    strokePath(createEllipse(0, 0, radius * 0.88), paint, radius * 0.2),
    times(toothCount, (index) =>
      drawAt(
        0,
        0,
        (index * 360) / toothCount,
        1,
        fillPath(`M-13 ${6 - radius}l5-26h16l5 26Z`, paint),
      ),
    ),
    range(10, 190, 60).map((angle) =>
      drawAt(
        0,
        0,
        angle,
        1,
        strokePath(`M0 ${-radius * 0.85}V${radius * 0.85}`, paint, radius * 0.12),
      ),
    ),
    fillPath(createEllipse(0, 0, radius * 0.24), paint),
  ];
  const { base, deep, light } = createTones(color);
  return [
    drawAt(6, 12, 0, 1, drawBody(deep)),
    drawAt(0, -3, 0, 1, drawBody(light)),
    drawBody(base),
    strokePath(createEllipse(0, 0, radius * 0.88) + createEllipse(0, 0, radius * 0.1), deep, 3),
  ];
}

/** The flight curves up from the lower left, and narrows with distance. */
function drawStairs(): Drawing {
  const steps = sampleCurve('M600 880C660 960 370 1020 440 1560', 19).map(
    ({ point: [x, y], ratio }) => ({
      x,
      y,
      halfWidth: 64 + ratio ** 1.4 * 440,
      rise: 14 + ratio * 66,
      ratio,
    }),
  );
  const rails = [-1, 1]
    .map((side) =>
      createCurve(
        steps.map(({ x, y, halfWidth, rise }) => [x + side * (halfWidth - 8), y - 40 - rise * 2.8]),
      ),
    )
    .join('');
  return [
    steps.map(({ x, y, halfWidth, rise, ratio }) => [
      fillPath(
        createRectangle(x - halfWidth, y, halfWidth * 2, 700),
        mixColors('#384478', '#141430', ratio),
      ),
      outlinePath(
        `M${x - halfWidth} ${y}l${rise * 0.5} ${-rise * 0.5}H${x + halfWidth}V${y}Z`,
        createLinearGradient(
          [
            [0, mixColors('#C0D8F8', '#485088', ratio)],
            [1, mixColors('#8890C0', '#202048', ratio)],
          ],
          0,
        ),
        IRON,
        1.5,
      ),
      [-1, 1].map((side) =>
        strokePath(`M${x + side * (halfWidth - 8)} ${y}v${-40 - rise * 2.8}`, IRON, 4 + ratio * 9),
      ),
    ]),
    strokePath(rails, IRON, 16),
    drawAt(0, -4, 0, 1, strokePath(rails, '#C09878', 6)),
  ];
}

function drawTopDoor(): Drawing {
  return [
    outlinePath(createLancet(600, 876, 112, 190), '#684048', '#7080B0', 12),
    strokePath('M574 710V872M600 692V872M626 710V872M548 760H620M548 836H620', IRON, 3),
    strokePath('M552 872H650V780', '#FFE0A0', 4),
    drawGlow(620, 860, 130, 100, CANDLELIGHT, 0.6),
  ];
}

export default function drawClockTower(): Drawing {
  return [
    drawBand(0, 1600, [
      [0, '#202858'],
      [0.3, '#405088'],
      [0.7, '#242C60'],
      [1, '#0C0C28'],
    ]),
    drawMasonry([0, 0, 800, 1400], 96, '#101030'),
    drawClockFace(),
    drawAt(250, 690, 9, 1, [
      strokePath('M0 0V270', '#A08050', 8),
      drawForm(createEllipse(0, 300, 50), createMaterial('#B89050', MOONLIGHT), 16),
    ]),
    drawAt(216, 730, 8, 1, drawCog(84, '#887058')),
    drawAt(30, 640, 0, 1, drawCog(136, '#B08848')),
    drawAt(770, 400, 0, 1, drawCog(92, '#786050')),
    drawAt(730, 170, 0, 1, drawCog(130, '#A07C48')),
    drawForms(
      ['M-20 250L160 100H220L-20 310Z', 'M-20 70H820V122H-20Z'],
      createMaterial('#40304C', '#8098D0'),
      14,
    ),
    drawBookChain('M96 124L96 520', 20, 1.05, createMaterial('#6878A8')),
    drawTopDoor(),
    drawStairs(),
    drawRays([400, 440], 1100, [62, 76, 88, 102, 114], MOONLIGHT, 0.6),
    drawMotes(70, [120, 640, 700, 1300], MOONLIGHT),
    drawVignette(),
  ];
}
