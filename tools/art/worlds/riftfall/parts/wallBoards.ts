import { createEllipse, fillPath, INK, outlinePath, strokePath, type Drawing } from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { BRASS, createMaterial, drawForm, type Material } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';

export function drawMap(): Drawing {
  const random = createRandom(6);
  const streets = range(-90, 100, 26).map(
    (offset) =>
      `M${offset}-130L${offset + random(-14, 14)} 130M-98 ${offset * 1.3}L98 ${offset * 1.3 + random(-14, 14)}`,
  );
  const pins = times(26, (index) =>
    outlinePath(
      createEllipse(random(-88, 88), random(-116, 116), 4.5),
      index % 4 ? '#241C38' : '#E83048',
      '#FFF0D0',
      0.8,
    ),
  );
  return drawAt(136, 490, -2, 1, [
    fillPath('M-104-134h228v290h-228Z', '#0C0820', 0.5),
    outlinePath('M-108-140h216v280h-216Z', '#D8C498', '#6C402C', 10),
    strokePath(streets.join(''), '#9C8468', 2),
    fillPath(createLimb('-96 -60 14, -30 -30 18, 10 40 20, 94 70 20'), '#68A0B0'),
    pins,
    drawAt(70, 140, 9, 1, [
      fillPath('M-26-24h52v62h-52Z', '#F8E070'),
      drawLines('M-18-6L18-6M-18 8L18 8M-18 22L8 22', 2),
    ]),
  ]);
}

export function drawTagBoard(): Drawing {
  const hooks = [-38, 48].flatMap((y) => [-60, -20, 20, 60].map((x) => `M${x} ${y}v8`));
  const drawTag = (x: number, y: number, material: Material): Drawing =>
    drawForm(createEllipse(x, y, 13, 16), material, 4);
  return drawAt(690, 540, 1, 1, [
    outlinePath('M-88-96h176v200h-176Z', '#7C5038', '#38202C', 8),
    fillPath('M-74-80h148v22h-148Z', '#C04848'),
    fillPath('M-74 8h148v22h-148Z', '#48A078'),
    strokePath(
      `${createEllipse(-18, -69, 6)}M-6-75v7c0 7 11 7 11 0v-7M12-75h12m-6 0v12M-32 13v12m0-6h10m0-6v12${createEllipse(-9, 19, 6)}M4 25v-12l6 8l6-8v12M32 13h-9v12h9m-9-6h7`,
      '#FFF4DC',
      2.4,
    ),
    drawTag(60, -16, createMaterial('#383040')),
    drawTag(-60, 70, BRASS),
    drawTag(-20, 70, BRASS),
    strokePath(hooks.join(''), '#F0D8A0', 5),
    outlinePath(createEllipse(0, -190, 52), '#E0DCC8', '#201830', 9),
    strokePath('M0-190L34-210M0-190L24-200M0-232v6M0-154v6M-42-190h6M36-190h6', INK, 4),
  ]);
}
