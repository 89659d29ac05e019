import {
  clipToPath,
  createEllipse,
  createRadialGradient,
  createTones,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import type { Area } from '../../../parts/geometry';
import { drawSparkle } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { drawCopies } from '../../../parts/placement';
import { scatterCopies } from '../../../parts/scattering';
import { drawInk } from '../../../parts/taperedLines';

export function drawStars(count: number, area: Area): Drawing {
  return [
    scatterCopies(count, area, fillPath(createEllipse(0, 0, 1.9), '#E6ECFF', 0.9)),
    scatterCopies(Math.ceil(count / 10), area, drawSparkle(10, '#FFF6D8'), 0),
  ];
}

/** About 60 tall, standing on the origin. */
export function drawCedar(color: string, litColor = mixColors(color, '#FFFFFF', 0.25)): Drawing {
  return [
    fillPath(
      'M0-62Q4-48 10-41L5-42Q9-30 15-25L8-26Q13-13 21-7L3-9V2H-3V-9L-21-7Q-13-13-8-26L-15-25Q-9-30-5-42L-10-41Q-4-48 0-62Z',
      color,
    ),
    fillPath('M0-62L1-45L-10-41ZM-2-41L2-30L-15-25ZM-4-26L1-14L-21-7Z', litColor),
  ];
}

/** About 90 tall, standing on the origin. */
export function drawPagoda(wallColor: string, roofColor: string): Drawing {
  const storey = [
    outlinePath('M-15 0V-18H15V0Z', wallColor, INK, 1.4),
    fillPath('M-4 0V-11H4V0Z', INK),
    outlinePath('M-31-18Q-14-19-9-28H9Q14-19 31-18L24-13H-24Z', roofColor, INK, 1.4),
  ];
  return [
    strokePath('M0-60V-90M-3-76H3M-3-81H3', wallColor, 2),
    drawCopies('0 0, 0 -25 0 0.86, 0 -47 0 0.72', storey),
  ];
}

/** About 35 tall, standing on the origin. */
export function drawCottage(wallColor: string, roofColor: string): Drawing {
  return [
    outlinePath('M-20 0V-16H22V0Z', wallColor, INK, 1.4),
    fillPath('M-12 0V-10H-5V0ZM4-5V-11H14V-5Z', INK),
    outlinePath('M-27-13L-14-34H15L29-13Z', roofColor, INK, 1.4),
  ];
}

/** A scroll-shaped cloud about 200 wide, with its tail on the right. */
export function drawCloud(color: string): Drawing {
  const { light, shadow, deep } = createTones(color);
  const outline =
    'M-70 18C-100 16-98-18-72-18C-72-46-34-52-22-30C-8-46 24-38 24-14C50-22 60 0 112-4C84 20 50 12 30 20C0 32-40 18-70 18Z';
  return [
    outlinePath(outline, createEvenGradient([light, color, shadow]), deep, 2),
    drawInk(
      'M-22-30C-14-10-40 0-48-12C-52-22-40-26-36-20M24-14C22 4 0 6-4-6M-72-18C-58-14-60 4-74 2',
      deep,
      3,
      0.7,
    ),
  ];
}

/** About 90 tall, hanging from the origin. */
export function drawLantern(): Drawing {
  const paper = 'M-16 14C-42 24-42 72-16 82H16C42 72 42 24 16 14Z';
  const ribs = times(
    7,
    (index) => `M-40 ${19 + index * 9}Q0 ${26 + index * 9} 40 ${19 + index * 9}`,
  );
  return [
    strokePath('M0-14V4M-12 10Q0-6 12 10M0 86V104', '#2A1420', 2.4),
    fillPath(
      paper,
      createRadialGradient([
        [0, '#FFFBE0'],
        [0.3, '#FFC466'],
        [0.7, '#FF5A3C'],
        [1, '#C81E3A'],
      ]),
    ),
    clipToPath(paper, strokePath(ribs.join(''), '#8E1228', 1, 0.5)),
    fillPath('M-17 8H17V16H-17ZM-17 80H17V88H-17Z', '#2A1420'),
  ];
}

/** About 55 tall, breaking to the left. */
export function drawWaveCrest(): Drawing {
  return outlinePath(
    'M30 6C30-30 4-56-28-50Q-44-44-44-30Q-34-38-28-32Q-34-24-28-16Q-22-28-12-24Q-4-12-26 6Q0 12 30 6Z',
    createEvenGradient(['#FFFFFF', '#C8F4FF', '#48A8E8']),
    '#24488A',
    2.4,
  );
}
