import {
  createEllipse,
  createSpike,
  createTones,
  drawStrokes,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm, type Material } from '../../../parts/form';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawPlumes } from './creatures';

export const TIMBER = createMaterial('#B9763E', '#FFD9A0');
export const SAND = { ...createMaterial('#F6D48A', '#FFF4CC'), shadow: '#C48C62' };
export const IRON = createMaterial('#66739C', '#C8E4FF');
export const SCARLET = createMaterial('#E03448', '#FFB0A0');

/** About 100 wide, centred on the origin. */
export function drawBucket(): Drawing {
  return [
    strokePath('M-48-36C-50-116 50-116 48-36', IRON.line, 8),
    strokePath('M-48-36C-50-116 50-116 48-36', IRON.light, 4),
    drawForm('M-50-40H50L38 46Q0 62-38 46Z', TIMBER, 14, {
      pattern: [
        strokePath('M-28-30L-21 56M0-30V58M28-30L21 56', TIMBER.deep, 2),
        strokePath('M-52-16Q0 4 52-16M-44 26Q0 46 44 26', IRON.base, 9),
      ],
      glints: 'M-42-13Q-24-7-6-7',
    }),
    outlinePath(createEllipse(0, -40, 50, 14), TIMBER.light, TIMBER.line),
    outlinePath(createEllipse(0, -39, 42, 9), '#48D0E8', TIMBER.deep),
  ];
}

/** A splintered board, 160 long, that starts at the origin and points right. */
export function drawPlank(material = TIMBER): Drawing {
  return drawForm('M0-20H138L122-10L162-4L128 4L146 14L120 20H0Z', material, 8, {
    lines: 'M10-8Q60-14 112-6M24 8Q70 2 116 10',
    pattern: fillPath(createEllipse(14, -10, 3) + createEllipse(14, 10, 3), material.line),
  });
}

export function drawBeads(
  curve: string,
  count: number,
  radius: number,
  material: Material,
): Drawing {
  const bead = [
    outlinePath(createEllipse(0, 0, 10), material.shadow, material.line, 2),
    fillPath(createEllipse(-1.5, -2, 7), material.base),
    fillPath(createEllipse(-3, -4, 2.6), '#FFFFFF'),
  ];
  return sampleCurve(curve, count).map(({ point }) => drawAt(...point, 0, radius / 10, bead));
}

export function drawRope(curve: string, width: number, twistCount: number): Drawing {
  const twist = strokePath('M-3-4L3 4', SAND.deep, 1.6);
  return [
    strokePath(curve, SAND.line, width + 4),
    strokePath(curve, '#E4BC78', width),
    sampleCurve(curve, twistCount).map(({ point, angle }) =>
      drawAt(...point, angle, width / 9, twist),
    ),
  ];
}

/** `placements` lists "x y radius" triples. */
export function drawBarnacles(placements: string): Drawing {
  const barnacle = [
    drawForm('M-11 5L-7-7L0-10L8-6L11 6L1 11Z', BONE, 4),
    fillPath(createEllipse(0, -2, 4, 3), BONE.line),
  ];
  return parseSpine(placements).map(([x, y, radius]) => drawAt(x, y, x, radius / 10, barnacle));
}

/** About 110 wide, centred on the origin. */
export function drawEpaulette(): Drawing {
  return [
    drawPlumes('M-44 4Q0 20 44 4', 'M-58 56Q0 80 58 56', 9, 14, 0, BRASS),
    drawForm('M-54 6C-50-30 50-30 54 6Q0 32-54 6Z', BRASS, 8, {
      lines: 'M-40 2Q0 18 40 2',
      glints: 'M-34-6Q-10-18 16-13',
    }),
  ];
}

/** About 170 high, rooted at the origin and blown to the right. */
export function drawPalm(leafColor = '#3CC06C', trunkColor = '#9A6440'): Drawing {
  const { shadow, base, light } = createTones(leafColor);
  const fronds = parseSpine(
    '-34 -100 22, 84 -84 -20, -42 -146 18, 110 -120 -22, -6 -186 14, 104 -164 -18, 56 -190 -12',
  );
  return [
    fillPath(createLimb('0 0 13, 4 -70 9, 26 -136 7'), trunkColor),
    fronds.map(([x, y, bend], index) => [
      fillPath(createSpike([26, -136, x, y, 20, bend], 0.2), index < 2 ? shadow : base),
      drawStrokes([[26, -138, x, y, 4, bend]], light, 0.8),
    ]),
  ];
}

/** About 60 wide and 80 high, standing on the origin. */
export function drawCottage(wallColor: string, roofColor: string, windowColor: string): Drawing {
  return [
    fillPath('M-30 0V-50L-8-72L14-50V0Z', wallColor),
    fillPath('M14 0V-50H36V0Z', createTones(wallColor).shadow),
    fillPath('M-8-76H18L41-48H14Z', roofColor),
    strokePath('M-33-48L-8-74L14-49', createTones(roofColor).shadow, 4),
    fillPath(
      'M-22-44h9v13h-9ZM-3-44h9v13h-9ZM-22-22h9v13h-9ZM-3-20h10v20h-10ZM21-38h8v12h-8Z',
      windowColor,
    ),
  ];
}

export function drawMusicNote(): Drawing {
  return drawForm(
    'M-8-44L14-40L20-48L26-38L44-36V22C44 44 8 46 10 26Q16 12 36 14V-18L0-24V18C0 40-36 42-34 22Q-28 8-8 10Z',
    BRASS,
    5,
  );
}
