import {
  createEllipse,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm, STEEL, type Material } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawPrint } from './writing';

export const PAPER = createMaterial('#F6E9CC', '#FFFFFF');
const WAX = createMaterial('#FFF0CE', '#FFFFFF');
export const CRIMSON = createMaterial('#D42F4E', '#FFB0A0');
export const CANDLELIGHT = '#FFB852';

export function drawPage(): Drawing {
  return drawForm('M-24-34Q2-26 28-36Q20 0 30 28Q4 40-22 32Q-32 0-24-34Z', PAPER, 5, {
    pattern: drawPrint([-18, -18, 18, 26], 8, PAPER.deep),
  });
}

export function drawEnvelope(): Drawing {
  return drawForm(createRectangle(-34, -21, 68, 42), PAPER, 5, {
    lines: 'M-36-23L2 8M36-23L-2 8M-34 21L-8 0M34 21L8 0',
    pattern: fillPath(createStar(0, 6, 11, 8, 7), CRIMSON.base),
  });
}

/** Copies of `sheet` tumbling along `curve`, and growing towards its end. */
export function drawPaperTrail(curve: string, count: number, sheet = drawPage()): Drawing {
  return sampleCurve(curve, count).map(({ point, angle, ratio }, index) =>
    drawAt(...point, angle + index * 47, 0.4 + ratio * 0.5, sheet),
  );
}

/** A closed book, 150 wide, lying with its spine towards the viewer. */
export function drawBook(color: string): Drawing {
  const leather = createMaterial(color);
  return [
    drawForm('M44-12L74-30V-4L44 16Z', PAPER, 3, { lines: 'M46-2L74-20M46 7L74-12' }),
    drawForm('M-70-14L-36-34H78L46-14Z', leather, 2, { lights: 'M-48-18L-32-29H58L40-18Z' }),
    drawForm('M-70-14H46Q52 2 46 18H-70Q-77 2-70-14Z', leather, 7, {
      pattern: strokePath('M-54-14V18M-46-14V18M24-14V18M32-14V18M-28 2H6', BRASS.base, 3.5),
    }),
  ];
}

/** The nib's point is at the origin, and the feather rises 330 above it. */
export function drawQuill(vane: Material): Drawing {
  return [
    drawForm(
      'M0-96Q-34-120-36-170L-20-160L-36-190Q-30-240-8-268L-2-250L2-280Q24-314 62-332Q50-300 54-270L38-256L52-250Q52-210 42-184L24-176L38-166Q28-120 0-96Z',
      vane,
      14,
      {
        lines: 'M2-130L-24-156M6-180L-20-216M14-220L0-252M6-140L28-160M14-200L42-228M26-260L46-290',
      },
    ),
    drawForm(createLimb('0 -40 10, 2 -130 7, 16 -230 5, 52 -318 0'), BONE, 2),
    drawForm('M0 0Q-6-20-15-34L-8-60H8L15-34Q6-20 0 0Z', BRASS, 6, { lines: 'M0 2L0-44' }),
  ];
}

/** The wick is at the origin, and the flame is 50 high. */
export function drawCandleFlame(color = CANDLELIGHT): Drawing {
  const flame = 'M0 2C-20-4-10-26-3-34Q2-42 1-52C16-34 20-4 0 2Z';
  return [
    drawGlow(0, -18, 54, 60, color, 0.7),
    fillPath(flame, color, 1),
    drawAt(0, 0, 0, 0.66, fillPath(flame, '#FFFFFF', 1)),
  ];
}

/** Stands on the origin. */
export function drawCandle(height: number, flameColor = CANDLELIGHT): Drawing {
  return [
    drawForm(`M-10 ${-height}q10 5 20-2V-8Q22-4 20 1H-20Q-22-4-10-8Z`, WAX, 6, {
      lines: `M-3 ${4 - height}L-4 ${-height / 2}`,
    }),
    drawAt(0, -height - 3, 0, 0.8, drawCandleFlame(flameColor)),
  ];
}

/** Links are about 20 apart at a `scale` of 1. */
export function drawBookChain(curve: string, count: number, scale: number, metal = STEEL): Drawing {
  return sampleCurve(curve, count).map(({ point, angle }, index) => {
    const link = index % 2 ? 'M-13 0H13' : createEllipse(0, 0, 14, 8);
    return drawAt(...point, angle, scale, [
      strokePath(link, metal.line, 8),
      strokePath(link, index % 2 ? metal.light : metal.base, 4),
    ]);
  });
}
