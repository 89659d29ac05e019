import {
  clipToPath,
  createLinearGradient,
  createStar,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { sampleCurve } from '../../../parts/curves';
import { drawForm, type Material } from '../../../parts/form';
import { drawAt, drawCopies } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { STRAW } from './props';

/** A wind-bent pine, 200 tall, rooted at the origin. */
export function drawPine(color: string, lightColor: string): Drawing {
  const needles = sampleCurve('M-50 0Q0-30 50 0', 9)
    .map(({ point: [x, y] }, index) => createStar(x, y, 15 + (index % 3) * 3, 9, 11))
    .join('');
  const bough = [
    drawAt(-2, -5, 0, 1, fillPath(needles, lightColor)),
    fillPath(`${needles}M-62 6Q0-30 62 6Q0 20-62 6Z`, color),
  ];
  const trunk = mixColors(color, '#3A1C20', 0.55);
  return [
    fillPath(createLimb('0 0 26, 18 -50 18, -12 -104 14, 10 -176 5'), trunk),
    drawLines('M8-44Q50-84 84-74M0-92Q-40-96-70-116M-8-120Q30-130 56-138', 9, trunk),
    drawCopies('76 -84 4 0.85, -62 -120 -4 0.85, 50 -142 2 0.7, 0 -182 0 0.9', bough),
  ];
}

/** A tiled roof with upturned eaves, 300 wide, above a wall of lit paper screens. */
export function drawStorey(color: string, edgeColor: string): Drawing {
  const roof = 'M-154-22Q-100-16-66-66H66Q100-16 154-22Q140 2 104 4H-104Q-140 2-154-22Z';
  const tiles = range(-150, 151, 12).map((x) => `M${x * 0.46}-66Q${x * 0.62}-24 ${x} 2`);
  const lattice = range(-84, 85, 12).map((x) => `M${x} 4V52`);
  const frame = mixColors(color, INK, 0.6);
  return [
    fillPath(
      'M-96 0H96V70H-96Z',
      createLinearGradient([
        [0, '#B04A30'],
        [0.4, '#FFC070'],
        [1, '#FFEEC0'],
      ]),
    ),
    strokePath(`${lattice.join('')}M-96 24H96M-96 38H96`, frame, 1, 0.6),
    strokePath(
      'M-96 0V70M-48 0V70M0 0V70M48 0V70M96 0V70M-110 54H110M-110 68H110M-104 8H104',
      frame,
      6,
    ),
    fillPath(
      roof,
      createLinearGradient([
        [0, mixColors(color, edgeColor, 0.45)],
        [1, color],
      ]),
    ),
    clipToPath(roof, strokePath(tiles.join(''), frame, 2.4, 0.7)),
    strokePath('M-154-22Q-140 2-104 4H104Q140 2 154-22', frame, 5),
    strokePath('M-154-22Q-100-16-66-66L-74-80M-66-66H66M74-80L66-66Q100-16 154-22', edgeColor, 3),
  ];
}

/** Three storeys, 330 tall, standing on the origin. */
export function drawKeep(color: string, edgeColor: string): Drawing {
  return drawCopies('0 -252 0 0.56, 0 -174 0 0.76, 0 -70 0 1', drawStorey(color, edgeColor));
}

/** A pillar of rock, 240 tall, with its flat top at the origin. */
export function drawCrag(rock: Material): Drawing {
  return drawForm(
    'M-42 0H38L50 46L64 54L70 116L88 132L104 226Q0 250-104 226L-88 150L-70 136L-66 70L-50 56Z',
    rock,
    26,
    {
      shadows: 'M8 0L20 60L8 100L34 150L24 240H110V0ZM-50 56L-36 110L-52 200L-54 120Z',
      lights: 'M-42 0H4L-8 30L-18 18L-30 60L-36 30L-50 56ZM-70 136L-62 170L-92 200Z',
      lines: 'M-14 50L-22 130M-22 128L-4 200M-60 90L-24 80M-40 170L20 158',
    },
  );
}

/** A walker in a straw hat, 50 tall, who gives a boss its scale. */
export function drawTraveller(color: string): Drawing {
  return [
    strokePath('M-2-14L-9 0M3-14L9-1M-16 0L-13-36', INK, 3.5),
    outlinePath('M-6-36H6L13-12H-10Z', color, INK, 2),
    outlinePath('M-17-35L0-49L17-35Z', STRAW.base, INK, 2),
  ];
}
