import {
  addMirror,
  createRadialGradient,
  fillPath,
  formatPoint,
  getPolarPoint,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { createMaterial, drawForm } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';

export function drawWeb(): Drawing {
  const angles = range(15, 375, 30);
  const formatNode = (radius: number, angle: number): string =>
    formatPoint(getPolarPoint([0, -50], radius, angle));
  const createRing = (radius: number): string =>
    `M${formatNode(radius, 15)}${angles.map((angle) => `Q${formatNode(radius * 0.88, angle + 15)} ${formatNode(radius, angle + 30)}`).join('')}`;
  const spokes = angles.map((angle) => `M0-50L${formatNode(330, angle)}`);
  const mast = drawForm('M322-290H328L352 150L326 250L298 150Z', createMaterial('#343868'), 3, {
    pattern: strokePath(
      'M325-240L334-170L312-100L342-30L304 50L350 130L310 200M325-240L316-170L338-100L308-30L346 50L300 130L340 200',
      '#A0A8D8',
      3,
    ),
  });
  return [
    addMirror([
      mast,
      strokePath('M306-260H344M302-230H348M325-260Q280-250 233-283', '#A0A8D8', 4),
      drawFlare(325, -296, 26, '#FF4A5A'),
    ]),
    fillPath(
      createRing(330),
      createRadialGradient([
        [0.2, '#A0F8E0'],
        [0.7, '#2C9CA8'],
        [1, '#1C4870'],
      ]),
    ),
    strokePath([...spokes, ...[110, 165, 220, 275, 330].map(createRing)].join(''), '#B0FFF4', 2),
  ];
}
