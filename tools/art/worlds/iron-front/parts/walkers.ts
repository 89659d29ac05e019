import {
  applyBlur,
  createEllipse,
  createTones,
  drawGlow,
  drawStrokes,
  fillPath,
  INK,
  mixColors,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawBeam } from '../../../parts/beams';
import { drawLensFlare } from '../../../parts/glows';
import { createLampGradient, drawClock } from './features';
import { createFrame, nestFrame, projectPoint, type Anchor } from './frames';
import { createMaterial, type Material } from './materials';
import { drawHose, drawLattice } from './mechanisms';
import { drawColumn, drawLathe, drawLimb, drawPlate } from './solids';

const LAMP_COLOR = '#FFE9A8';

/** The Inspector stands on the origin, and is about 730 units tall. */
export function drawInspector(color: string, rim: string): Drawing {
  const { tones } = createMaterial(color);
  const plating: Material = { tones: { ...tones, line: tones.shadow }, rim, isMatte: true };
  const drawStrut = (from: Anchor, to: Anchor, radius: number): Drawing =>
    drawLimb(from, to, radius, {
      ...plating,
      sideCount: 6,
      profile: '-0.12 0.2, 0.06 1.15, 0.5 0.8, 0.5 0.5, 1 0.45',
    });
  const chest = createFrame([0, -560, 0], [-8, 20], 0.84);
  const head = createFrame([-8, -624, 30], [-12, 34, -7], 0.66);
  const folds = drawStrokes(
    [
      [70, -590, 190, -300, 16, -14],
      [40, -520, 110, -270, 14, -6],
      [-70, -560, -96, -290, 14],
      [0, -480, 10, -310, 30],
    ],
    tones.deep,
  );
  const coatTones = createTones(mixColors(color, INK, 0.34));
  return [
    shadePath(
      'M-100 -632L100 -632Q150 -470 262 -340L214 -346L232 -270L172 -306L160 -226L112 -286L70 -236L40 -310L-8 -256L-40 -316L-84 -240L-100 -300L-136 -256Q-112 -440 -100 -632Z',
      coatTones,
      { depth: 18, rim: mixColors(color, rim, 0.5), lineWidth: 0, detail: folds },
    ),
    [-1, 1].map((side) => [
      drawLattice(`${side * 104} -262 20, ${side * 150} 0 46`, 8, plating),
      drawStrut([side * 28, -452, 0], [side * 104, -262, 10], 22),
      drawPlate(
        createFrame([side * 104, -262, 20]),
        'M0 -40L20 -6 14 30 -14 30 -20 -6Z',
        20,
        plating,
      ),
    ]),
    drawHose('0 -520 30, 0 -470 26, 0 -446 54', plating, 7),
    drawStrut([132, -470, 0], [140, -330, 20], 14),
    drawStrut([96, -612, 0], [132, -470, 0], 17),
    drawStrokes(
      [
        [138, -346, 116, -268, 9, 10],
        [140, -346, 140, -252, 9, -7],
        [140, -346, 164, -264, 9, -10],
      ],
      tones.base,
    ),
    drawStrut([-140, -476, 0], [-226, -440, 30], 14),
    drawStrut([-96, -612, 0], [-140, -476, 0], 17),
    drawLimb([-250, 0, 30], [-216, -670, 30], 4.5, plating),
    drawLimb([-262, -678, 30], [-166, -670, 30], 17, {
      ...plating,
      sideCount: 8,
      profile: '0 1.1, 0.2 1.1, 0.26 0.8, 0.6 0.9, 1 0.15',
    }),
    strokePath('M-216 -454h-22M-216 -442h-24M-216 -430h-22', tones.base, 9),
    drawPlate(
      chest,
      'M-40 -76L40 -76 70 -126 86 -92 150 -70 124 -44 84 -30 34 74 -34 74 -84 -30 -124 -44 -150 -70 -86 -92 -70 -126Z',
      50,
      {
        ...plating,
        bevel: 7,
        decal: [drawGlow(0, 0, 100, 100, LAMP_COLOR, 0.7), drawClock(0, 0, 40)],
      },
    ),
    drawColumn(head, [0, 0, 0], '-14 30, 4 54, 76 54', plating),
    drawColumn(head, [0, 0, 0], '72 84, 78 84, 104 30, 110 2', plating),
    drawLathe(nestFrame(head, [0, -30, 46]), '0 29, 18 33', {
      ...plating,
      decal: fillPath(createEllipse(0, 0, 27), createLampGradient(LAMP_COLOR)),
    }),
    applyBlur(4, drawBeam(projectPoint(head([0, -30, 64])), [-170, -60], 230, LAMP_COLOR, 0.3)),
    drawLensFlare(...projectPoint(head([0, -30, 64])), 110, LAMP_COLOR),
  ];
}

/** A small machine in silhouette, 100 units tall, with its lamp lowered to the right. */
export function drawWalker(color: string, hasCutters: boolean): Drawing {
  const hull = 'M-34 -62L-28 -88L-16 -92V-104H-8V-94L10 -96L26 -82L22 -58L-4 -48Z';
  return [
    drawGlow(56, 2, 44, 9, '#FFC46A', 0.9),
    fillPath(
      'M-18 -62L-44 -40L-42 0H-50V2H-32L-35 -36L-8 -52ZM4 -58L18 -32L8 0H24L15 -3L27 -34L16 -62ZM-8 -56L-18 -28L-12 0H-5L-10 -28L2 -52Z',
      color,
    ),
    fillPath(`${hull}M18 -84L36 -82L48 -66L34 -54L24 -66Z`, color),
    hasCutters &&
      fillPath(
        'M-22 -86L-36 -112Q-48 -130 -36 -150L-32 -120L-16 -144Q-12 -124 -28 -112L-14 -90Z',
        color,
      ),
    strokePath(
      'M-27 -87L-16 -91M-7 -94L10 -95L24 -83L36 -81M22 -58L-3 -49M26 -34L16 -5',
      mixColors(color, '#FFC48A', 0.5),
      1,
    ),
    strokePath(
      `M-30 -74L18 -78M-6 -92V-77${createEllipse(-8, -63, 6)}`,
      mixColors(color, '#9BB0FF', 0.22),
      1,
    ),
    drawBeam([41, -60], [60, 12], 54, LAMP_COLOR, 0.7),
    drawGlow(41, -60, 18, 18, '#FFC46A'),
    fillPath(createEllipse(41, -60, 5.5, 4.5), '#FFF8DC'),
  ];
}
