import { fillPath, strokePath, type Drawing } from '@tokkun/art';
import range from 'lodash/range';

import { BONE, drawForm, type Material } from '../../../parts/form';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { TIMBER } from './props';

const FULL_SAIL = 'M-40 0L42 6Q64 42 40 76Q4 58-42 72Q-20 36-40 0Z';
const TORN_SAIL =
  'M-40 0L42 6Q62 40 44 78L32 52L24 68L12 38L2 64L-10 52L-22 76L-26 50L-40 62Q-22 34-40 0Z';

export interface ShipStyle {
  hull: Material;
  sail: Material;
  lightColor: string;
  isTorn?: boolean;
}

const MERCHANT_SHIP: ShipStyle = { hull: TIMBER, sail: BONE, lightColor: '#FFD868' };

function drawRigging({ hull, sail, lightColor, isTorn }: ShipStyle): Drawing {
  const canvas = [
    drawForm(isTorn ? TORN_SAIL : FULL_SAIL, sail, 11, {
      pattern: strokePath('M-16 2Q2 34-14 66M6 4Q24 34 10 66M26 5Q44 36 28 70', sail.shadow, 1),
    }),
    strokePath('M-46-1L48 6', hull.deep, 3.5),
  ];
  const sails = parseSpine(
    '-84 -212 0.56, -84 -164 0.8, -4 -284 0.56, -4 -236 0.84, -4 -164 1.14, 76 -222 0.6, 76 -168 0.92',
  );
  return [
    strokePath(
      'M-84-226L-138-88M-4-296L-84-226M-4-296L76-238L190-104M-4-170L-44-54M-4-170L-32-54M-4-170L-20-54M76-170L48-54M76-170L60-54',
      hull.shadow,
      1.4,
    ),
    strokePath('M-84-70V-232M-4-50V-312M76-60V-244M116-66L192-104', hull.deep, 5),
    fillPath('M-2-314Q16-320 28-310Q40-304 54-310Q40-294 22-298Q10-302-2-298Z', lightColor),
    drawForm('M96-208L180-108Q150-112 124-92Q130-150 96-208Z', sail, 7),
    sails.map(([x, y, scale]) => drawAt(x, y, 0, scale, canvas)),
  ];
}

export function drawShipHull({ hull, lightColor } = MERCHANT_SHIP): Drawing {
  const gunports = range(-84, 90, 21).map((x) => `M${x} ${-34 - (x * x) / 900}h9v8h-9Z`);
  return drawForm(
    'M-144-94L-88-84L-84-60Q0-46 72-56L78-72L132-78Q124-16 84 14H-104Q-134-24-144-94Z',
    hull,
    12,
    {
      pattern: [
        strokePath('M-140-52Q0-10 130-50', hull.deep, 15),
        strokePath('M-140-62Q0-20 130-60M-140-42Q0 0 130-40M-144-88L-86-78', lightColor, 2),
        strokePath('M-140-30Q0 10 130-28M-140-18Q0 22 130-16', hull.deep, 1.2),
        fillPath(
          `${gunports.join('')}M-130-78h8v12h-8ZM-117-75h8v12h-8ZM-104-72h8v12h-8Z`,
          lightColor,
        ),
      ],
    },
  );
}

/** A galleon, 330 long and 330 high, that faces right with its waterline on the origin. */
export function drawShip(style = MERCHANT_SHIP): Drawing {
  return [drawRigging(style), drawShipHull(style)];
}
