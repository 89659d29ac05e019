import { mixColors } from '../../color';
import { createLinearGradient, fillPath, strokePath, type Drawing } from '../../drawing';
import { drawGlow } from '../../shading';
import { drawParts } from '../item';
import { placePath } from '../pathData';
import { WHITE } from '../tones';
import type { Wardrobe } from '../wardrobe/wardrobeTypes';

export type AuraLevel = 'embers' | 'flames' | 'blaze';

type Placement = readonly [x: number, y: number, angle: number, scale: number];

// Both tongues wind clockwise, so that overlapping copies fill as one shape.
const FORKED_TONGUE =
  'M-34 0C-56 -40 -38 -70 -40 -104C-28 -92 -28 -76 -20 -74C-22 -116 18 -136 -2 -200C42 -166 18 -122 28 -102C36 -104 40 -116 39 -130C64 -84 56 -40 34 0Q0 50 -34 0Z';
const CURLED_TONGUE =
  'M-34 0C-52 -36 -44 -76 -24 -104C-8 -128 -28 -164 14 -206C-2 -166 30 -146 24 -108Q22 -88 28 -82C36 -88 36 -100 47 -110C40 -76 60 -40 34 0Q0 50 -34 0Z';
const WISP = 'M0 0C-14 -16 6 -30 -2 -60C18 -34 -2 -20 0 0Z';
const SPARK = 'M0 -15Q1 -1 10 0Q1 1 0 15Q-1 1 -10 0Q-1 -1 0 -15Z';
const HALO_GLOW_WIDTH = 14;

/** The roots of the tongues, round the figure's outline. */
const TONGUES: Placement[] = [
  [-196, 500, -12, 1.3],
  [212, 500, 9, 1.25],
  [-190, 370, -15, 1.25],
  [204, 360, 13, 1.2],
  [-160, 250, -19, 1.3],
  [180, 240, 17, 1.3],
  [-110, 150, -22, 1.3],
  [130, 140, 21, 1.35],
  [-92, 30, -17, 1.15],
  [112, 20, 16, 1.15],
  [-50, -40, -10, 1.05],
  [70, -44, 9, 1.05],
  [10, -64, 0, 1.05],
  [-110, 460, 0, 1.5],
  [120, 460, 0, 1.5],
];

const EMBERS: Placement[] = [
  [-250, 60, -14, 1],
  [262, 20, 12, 1.2],
  [-206, -110, -10, 1.1],
  [226, -130, 14, 0.9],
  [-130, -206, -8, 0.8],
  [160, -214, 10, 1],
  [-280, 210, -10, 0.7],
  [288, 170, 8, 0.7],
  [206, 110, 8, 0.5],
  [-170, 20, -6, 0.5],
];

/** `scale` shrinks the fire towards the waist. */
function createFlames(scaleX: number, scaleY: number, firstIndex: number): string {
  return TONGUES.map(([x, y, angle, scale], index) =>
    placePath(
      (index + firstIndex) % 3 ? CURLED_TONGUE : FORKED_TONGUE,
      [x * scaleX, 500 + (y - 500) * scaleY],
      angle,
      scale * scaleX,
    ),
  ).join('');
}

function drawFlames({ accent, flameColor }: Wardrobe, width: number, height: number): Drawing {
  const core = mixColors(accent, WHITE, 0.7);
  return [
    fillPath(
      createFlames(width, height, 0),
      createLinearGradient([
        [0, flameColor, 0.55],
        [0.5, flameColor, 0.9],
        [1, flameColor, 0.4],
      ]),
    ),
    fillPath(
      createFlames(width * 0.86, height * 0.97, 1),
      createLinearGradient([
        [0, accent, 0.6],
        [0.5, accent, 0.9],
        [1, accent, 0.3],
      ]),
    ),
    fillPath(
      createFlames(width * 0.72, height * 0.93, 2),
      createLinearGradient([
        [0, core, 0.75],
        [0.6, core, 0.35],
      ]),
    ),
  ];
}

function drawHalo({ halo, accent }: Wardrobe): Drawing {
  const glows = halo.map(
    (part) =>
      'stripe' in part && strokePath(part.stripe, accent, part.width + HALO_GLOW_WIDTH, 0.32),
  );
  return [glows, drawParts(halo, mixColors(accent, WHITE, 0.72))];
}

export function drawAura(wardrobe: Wardrobe, level: AuraLevel): Drawing {
  const { accent, flameColor } = wardrobe;
  const wisps = EMBERS.map(([x, y, angle, scale]) =>
    placePath(WISP, [x * 0.94, y + 30], angle, scale),
  );
  const sparks = EMBERS.map(([x, y, , scale]) =>
    placePath(SPARK, [-x * 0.9, y * 1.1 + 70], 0, scale),
  );
  return [
    drawGlow(10, 100, 310, 390, flameColor, 1),
    level === 'embers' && drawGlow(10, 120, 250, 300, accent, 0.7),
    fillPath(wisps.join(''), accent, 0.7),
    level === 'flames' && drawFlames(wardrobe, 0.96, 0.78),
    level === 'blaze' && [drawFlames(wardrobe, 1.04, 1), drawHalo(wardrobe)],
    fillPath(sparks.join(''), mixColors(accent, WHITE, 0.75)),
  ];
}
