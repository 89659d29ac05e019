import { addMirror, fillPath, formatPoint, strokePath, type Drawing } from '@tokkun/art';

import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm } from '../../../parts/form';
import { drawLines } from '../../../parts/taperedLines';

const GIRDER = createMaterial('#C8584C');

export function drawBridge(waterColor: string): Drawing {
  const cables = [
    'M-376 318Q-230 310-130 226',
    'M-130 226Q0 380 130 226',
    'M130 226Q230 310 376 318',
  ];
  const hangers = cables
    .flatMap((cable) => sampleCurve(cable, 9))
    .map(({ point }) => `M${formatPoint(point)}V324`);
  const cars = [-330, -270, -214, -60, 20, 200, 262, 320].map((x) =>
    fillPath(`M${x} 322v-6h4l3-5h9l3 5h4v6Z`, Math.abs(x) > 150 ? '#FFE070' : '#6A64A0'),
  );
  return [
    strokePath(hangers.join(''), GIRDER.light, 1.5, 1),
    strokePath(cables.join(''), GIRDER.light, 3),
    addMirror(
      drawForm('M110 226H150L156 368H104Z', GIRDER, 10, {
        shadows: 'M122 316V286Q130 272 138 286V316Z',
      }),
    ),
    cars,
    drawForm('M-378 322H378L366 336H-366Z', GIRDER, 5),
    drawLines(
      'M-330 356L-170 356M170 358L340 358M-80 364L80 364M-250 374L-60 376M70 378L260 374',
      5,
      waterColor,
      0.7,
    ),
  ];
}
