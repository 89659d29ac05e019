import {
  createSpike,
  createTube,
  drawGlow,
  fillPath,
  getPolarPoint,
  mixColors,
  type Drawing,
  type Segment,
  type SpinePoint,
} from '@tokkun/art';

import { sampleCurve } from './curves';
import { getDirection, getDistance } from './geometry';
import { createEvenGradient } from './gradients';
import { drawAt, drawCopies } from './placement';

const FLAME =
  'M0 0C-26-2-30-30-16-48C-12-38-8-38-8-46C-8-62 8-70 4-92C24-72 14-56 22-42C32-22 22-2 0 0Z';

const FIRE_COLORS = ['#E8341C', '#FF8A1E', '#FFD447', '#FFFBE0'];

/** About 90 tall, standing on the origin. */
export function drawFlame(color: string): Drawing {
  return [
    drawGlow(0, -32, 56, 66, color, 0.6),
    fillPath(FLAME, color),
    drawCopies('0 -3 0 0.68', fillPath(FLAME, mixColors(color, '#FFFFFF', 0.55))),
    drawCopies('0 -5 0 0.38', fillPath(FLAME, '#FFFFFF')),
  ];
}

/** Tongues of fire in three tones, rising to the left of the direction of `curve`. */
export function drawFlames(curve: string, count: number, height: number, color: string): Drawing {
  const tongue =
    'M-26 14C-40-20-14-34-22-58Q-8-50-6-38C6-58-10-76 10-100C8-74 30-60 20-34Q30-38 32-50C42-24 34-6 26 14Z';
  const tones = [mixColors(color, '#40208C', 0.5), color, mixColors(color, '#FFFFFF', 0.7)];
  return tones.map((tone, layer) =>
    sampleCurve(curve, count).map(({ point, angle }, index) => {
      const scale = (height / 100) * (0.8 + 0.2 * Math.cos(index * 2.4)) * (1 - layer * 0.28);
      return drawAt(...point, angle, scale, fillPath(tongue, tone));
    }),
  );
}

export function drawGradientFlames(tongues: readonly Segment[]): Drawing {
  const drawLayer = (scale: number, colors: string[]): Drawing =>
    tongues.map(([x, y, endX, endY, width, bend = 0]) => {
      const [deltaX, deltaY, half, sway] = [
        (endX - x) * scale,
        (endY - y) * scale,
        (width * scale) / 2,
        bend * scale,
      ];
      const formatEdgePoint = (ratio: number, offset: number): string =>
        `${x + deltaX * ratio + offset} ${y + deltaY * ratio}`;
      const tongue = `M${formatEdgePoint(0, -half)}C${formatEdgePoint(0.4, sway - half * 2)} ${formatEdgePoint(0.65, -sway - half * 0.2)} ${formatEdgePoint(1, 0)}C${formatEdgePoint(0.7, half * 0.5 - sway)} ${formatEdgePoint(0.4, sway + half * 2.2)} ${formatEdgePoint(0, half)}Z`;
      const lick = createSpike([
        x,
        y,
        x + deltaX * 0.5 + sway * 1.6,
        y + deltaY * 0.62,
        half,
        sway / 3,
      ]);
      return [
        fillPath(lick, createEvenGradient(colors)),
        fillPath(tongue, createEvenGradient(colors)),
      ];
    });
  return [
    drawLayer(1, ['#E5301E', '#FF7A1E']),
    drawLayer(0.72, ['#FF9A22', '#FFD23E']),
    drawLayer(0.42, ['#FFEE9A', '#FFFFFF']),
  ];
}

function createWavyFlame(
  [startX, startY, endX, endY, width, bend = 0]: Segment,
  scale: number,
): string {
  const angle = getDirection([startX, startY], [endX, endY]);
  const length = getDistance([startX, startY], [endX, endY]);
  const reach = 0.35 + 0.65 * scale;
  const spine = [0.8, 1, 0.8, 0.45, 0.2, 0].map((widthRatio, index): SpinePoint => {
    const ratio = (index / 5) * reach;
    const axisPoint = getPolarPoint([startX, startY], length * ratio, angle);
    return [
      ...getPolarPoint(axisPoint, bend * Math.sin(ratio * Math.PI * 2), angle + 90),
      width * widthRatio * scale,
    ];
  });
  return createTube(spine);
}

/** S-curved tongues that merge into one fire. `colors` run from its edge to its core. */
export function drawWavyFlames(tongues: readonly Segment[], colors = FIRE_COLORS): Drawing {
  return colors.map((color, index) =>
    tongues.map((tongue) => fillPath(createWavyFlame(tongue, 1 - index / colors.length), color)),
  );
}
