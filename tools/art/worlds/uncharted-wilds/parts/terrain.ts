import {
  clipToPath,
  createLinearGradient,
  createStar,
  createTones,
  fillPath,
  mixColors,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { createMaterial, drawForm, type Material } from '../../../parts/form';
import { createLobes } from '../../../parts/outlines';
import { drawAt } from '../../../parts/placement';
import { scatterAlongCurve } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';

export const TURF = createMaterial('#62B850', '#E2FF9A');
export const WATER = createMaterial('#35BEDC', '#D5FFFA');
export const FOAM = { ...createMaterial('#F2FDFF'), shadow: '#9CD5F0', line: '#2A6FA8' };

/** The foot is at the origin, and the tree is 64 high. */
export function drawPine(color: string): Drawing {
  const { shadow, base } = createTones(color);
  return [
    fillPath(
      'M0 -64L10 -42L6 -43L16 -23L10 -25L21 -5L3 -7V3H-3V-7L-21 -5L-10 -25L-16 -23L-6 -43L-10 -42Z',
      shadow,
    ),
    fillPath('M0 -64L2 -44L-2 -41L3 -26L-3 -23L1 -9L-21 -5L-10 -25L-16 -23L-6 -43L-10 -42Z', base),
  ];
}

/** A broadleaf tree. The foot is at the origin, and the tree is 50 high. */
export function drawTree(color: string): Drawing {
  const { deep, shadow, base } = createTones(color);
  return [
    fillPath('M-3 2L-2 -16H2L4 2Z', deep),
    fillPath(createLobes('M-26 -12C-34 -52 30 -58 27 -12Z', 11), shadow),
    fillPath(createLobes('M-25 -21C-26 -52 20 -54 18 -27Z', 9), base),
    fillPath(createLobes('M-19 -32Q-8 -52 8 -39Z', 7), mixColors(base, '#FFF6A8', 0.4)),
  ];
}

/** A snowy mountain, 200 wide and 200 high, standing on the origin. */
export function drawPeak(rock: Material): Drawing {
  const outline =
    'M-100 0L-72 -52L-60 -58L-40 -116L-28 -124L0 -200L20 -158L30 -152L46 -98L60 -86L100 0Q0 30 -100 0Z';
  return [
    fillPath(outline, rock.base),
    clipToPath(outline, [
      fillPath('M-60 -58L-44 -40L-62 6L-84 4ZM-24 -80L-14 -40L-34 12L-36 -36Z', rock.light, 0.6),
      fillPath(
        'M-70 -60L-40 -88L-38 -62L-18 -96L-6 -64L12 -92L30 -58L36 -86L70 -56L40 -210H-40Z',
        '#FFFFFF',
      ),
      fillPath(
        'M0 -200L-6 -150L8 -124L-4 -84L16 -48L4 20H110V-200ZM-28 -124L-22 -96L-34 -70L-32 -100Z',
        '#33308C',
        0.42,
      ),
      fillPath('M30 -152L26 -110L44 -60L38 -30L62 14L52 -34L56 -62L36 -112Z', rock.deep, 0.6),
    ]),
  ];
}

/** Dust, cloud or foam that fills a clockwise `outline` with lobes about `size` wide. */
export function drawBillow(outline: string, size: number, material: Material): Drawing {
  const lobes = createLobes(outline, size);
  const pattern = drawAt(size * 0.3, size * 0.8, 0, 1, [
    fillPath(lobes, material.shadow, 0.4),
    strokePath(lobes, material.light, 2.5, 0.7),
  ]);
  return shadePath(lobes, material, {
    depth: size * 0.3,
    rim: material.rim,
    detail: pattern,
    lineWidth: 2,
  });
}

/** Falls 100 from the origin. */
export function drawWaterfall(): Drawing {
  return [
    fillPath(
      'M-6 0Q0 -3 6 0Q11 40 12 100H-12Q-11 40 -6 0Z',
      createLinearGradient([
        [0, '#8FE4FF'],
        [0.7, '#F0FDFF'],
        [1, '#F0FDFF', 0],
      ]),
      0.95,
    ),
    drawLines('M-2 2L-6 70M3 10L6 84', 2, '#3F9ED8', 0.7),
  ];
}

export function drawGrass(curve: string, count: number, height: number, color: string): Drawing {
  const blades =
    'M-8 0Q-12 -30 -34 -52Q-8 -38 -2 -14Q-6 -60 8 -100Q2 -54 6 -18Q16 -50 40 -64Q16 -38 10 0Z';
  return scatterAlongCurve(curve, count, height / 100, fillPath(blades, color));
}

export function drawFlower(color: string): Drawing {
  const petal = outlinePath(
    'M0 0C-13 -8 -9 -20 0 -24C9 -20 13 -8 0 0Z',
    color,
    createTones(color).shadow,
    1.4,
  );
  return [
    times(5, (index) => drawAt(0, 0, index * 72, 1, petal)),
    fillPath(createStar(0, 0, 10, 4, 5), '#FFF3B0'),
  ];
}

/** A ragged strip of land or sea along the bottom of a boss's canvas. */
export function drawGround(material: Material): Drawing {
  return drawForm(
    'M-380 318L-318 298L-336 286L-200 270L-90 276L40 258L210 262L330 274L308 288L382 306L330 326L352 342L236 352L200 372L70 368L10 384L-120 372L-226 376L-250 354L-352 346L-326 330Z',
    material,
    14,
    {
      shadows: 'M-260 300L-60 280L280 276L320 300L160 320L200 334L-40 336L-120 318Z',
      lights: 'M-320 338L-200 332L-110 346L-230 346ZM60 354L220 338L300 340L180 352Z',
    },
  );
}
