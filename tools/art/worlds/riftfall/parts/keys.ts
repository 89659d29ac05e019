import {
  createEllipse,
  createRadialGradient,
  createStar,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { BRASS, drawForm } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';

export function drawKey(gemColor: string): Drawing {
  return [
    drawForm(
      'M-5-150L0-160L5-150V-144H36V-132H28V-126H18V-118H28V-112H36V-100H5V-90H9V-84H5V60H-5V-84H-9V-90H-5Z',
      BRASS,
      3,
      { glints: 'M-2-140L-2 40' },
    ),
    drawForm(
      `${createEllipse(0, 70, 17)}${createEllipse(-19, 92, 17)}${createEllipse(19, 92, 17)}${createEllipse(0, 112, 17)}M-12 36H12V46H-12Z`,
      BRASS,
      4,
    ),
    outlinePath(createStar(0, 91, 22, 11), gemColor, BRASS.line, 2),
  ];
}

export function drawKeyHalo(): Drawing {
  const key = `${createEllipse(0, -252, 11)}M0-241V-196M0-200H10M0-211H8`;
  const keys = range(0, 360, 15).map((angle) =>
    drawAt(0, 0, angle, 1, strokePath(key, BRASS.base, 5)),
  );
  return drawAt(6, -90, 0, 1, [
    fillPath(createStar(0, 0, 298, 266, 24), BRASS.base),
    outlinePath(
      createEllipse(0, 0, 274),
      createRadialGradient([
        [0.6, '#208C98'],
        [1, '#182460'],
      ]),
      BRASS.light,
      4,
    ),
    keys,
    outlinePath(
      createEllipse(0, 0, 186),
      createRadialGradient([
        [0.5, '#FFFFF0'],
        [1, '#48D8C0'],
      ]),
      BRASS.base,
      6,
    ),
  ]);
}
