import {
  createEllipse,
  createLinearGradient,
  createRectangle,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { createWindows } from '../../../parts/buildings';
import {
  BONE,
  createMaterial,
  createTintedMaterial,
  drawForm,
  STEEL,
  type Material,
} from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';

function drawWheels(): Drawing {
  return [-58, 58].map((x) => [
    outlinePath(createEllipse(x, 28, 19), '#2C2844', INK, 3),
    outlinePath(createEllipse(x, 28, 9), STEEL.base, INK, 2),
  ]);
}

/** 200 wide, centered on the origin and facing left. */
export function drawTaxi(): Drawing {
  const checks = range(-70, 96, 7).map((x, index) => createRectangle(x, (index % 2) * 6 - 6, 7, 6));
  return [
    drawForm(createRectangle(-6, -62, 32, 16, 4), BONE, 3),
    drawForm(
      'M-98 26Q-104-8-84-12L-48-16L-28-46Q14-54 52-44L72-16Q102-12 98 26Z',
      createTintedMaterial('#FFD430', '#E08020', '#FFF8C0'),
      11,
      {
        pattern: fillPath(checks.join(''), INK),
        lines: 'M8-14L8 24M-42-12L-38 24',
      },
    ),
    outlinePath('M-38-17L-23-40H4V-17ZM12-17V-40H46L60-17Z', '#7CD4F4', INK, 2.5),
    strokePath('M-102 22H-84M84 22H102', STEEL.base, 8),
    drawWheels(),
    drawFlare(-96, -2, 22, '#FFF0A0'),
  ];
}

/** 200 wide, centered on the origin and facing left. */
export function drawAmbulance(): Drawing {
  return [
    drawForm(createRectangle(-40, -78, 24, 20, 7), createMaterial('#38A0FF'), 4),
    drawForm('M-100 26V-6L-76-20L-56-62H98V26Z', BONE, 12, {
      pattern: fillPath(
        'M-100-2H100V10H-100ZM30-54H44V-40H58V-26H44V-12H30V-26H16V-40H30Z',
        '#20A860',
      ),
      lines: 'M-20-60L-20 26',
    }),
    outlinePath('M-66-22L-51-52H-28V-22Z', '#58A8DC', INK, 2.5),
    drawWheels(),
    drawFlare(-28, -72, 44, '#48B0FF'),
  ];
}

/** 100 tall, with the feet at the origin. */
export function drawCitizen(color: string): Drawing {
  return fillPath(
    `${createEllipse(1, -90, 8, 10)}M-5-80H6L16-74L20-42L14-40L15-30H10L9-3L14 0H3L0-30L-4 0H-14L-10-4V-30H-16L-14-42L-19-44L-15-74Z`,
    color,
  );
}

/** 80 tall, hanging from the origin. */
export function drawLatchKey(metal: Material): Drawing {
  return drawForm(
    `${createEllipse(0, 10, 17)}M-6 22H8V44L15 48L8 54L15 60L8 66L13 72L1 82L-6 74Z`,
    metal,
    4,
    {
      pattern: fillPath(createEllipse(0, 5, 6), INK),
      lines: 'M0 30L0 74',
    },
  );
}

/** 44 × 58, centered on the origin. */
export function drawSlip(headerColor: string): Drawing {
  return drawForm('M-20-30Q2-26 24-30Q18 0 22 26Q0 32-22 28Q-26 0-20-30Z', BONE, 4, {
    pattern: [
      fillPath('M-30-34H30V-16H-30Z', headerColor),
      strokePath('M-14-6H12M-15 4H12M-15 14H2', BONE.deep, 2),
    ],
  });
}

/** A stepped tower block, 80 wide, that stands on the origin. */
export function drawTowerBlock(height: number, wall: Material, windowColor: string): Drawing {
  const top = -height;
  return [
    drawForm(`M-24 ${top}v-20h14v-14h8l2-28l2 28h8v14h14v20Z`, wall, 5),
    drawForm(createRectangle(-40, top, 80, height), wall, 4, {
      shadows: createRectangle(20, top, 20, height),
      pattern: [
        fillPath(createWindows(1, [-33, top + 16, 22, 0], 7, 1), wall.deep),
        fillPath(createWindows(height, [-33, top + 16, 22, 0], 7, 0.55), windowColor),
        strokePath(`M-40 ${top + 6}H40`, wall.light, 4),
      ],
    }),
  ];
}

/** A lit kiosk, 100 × 250, that stands on the origin. */
export function drawPayphone(): Drawing {
  const paint = createMaterial('#E03850', '#FFB0A0');
  return [
    drawForm('M-50 0V-222Q0-268 50-222V0Z', paint, 9),
    fillPath(
      'M-36-196H36V-40H-36ZM-30-220H30V-207H-30Z',
      createLinearGradient([
        [0, '#FFF8D0'],
        [1, '#F8A850'],
      ]),
    ),
    fillPath('M-8-168H18V-122H-8ZM-22-170H-11V-160H-16V-138H-11V-128H-22Z', '#483050'),
    strokePath('M-18-128Q-16-88 4-122', '#483050', 2),
    strokePath('M-26-196V-40M26-196V-40M-36-176H36M-36-110H36M-36-74H36', paint.shadow, 3),
  ];
}
