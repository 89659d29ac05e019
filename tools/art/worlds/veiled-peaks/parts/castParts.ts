import { CHARCOAL, createEllipse, GOLD } from '@tokkun/art';

import type { FigurePart } from '../../../parts/figureParts';

export const RIM_COLOR = '#FFB070';

const COLLAR_SPACING = 13;

/** Crossed collars for a neck 60 wide. `colors` run from the innermost outwards. */
export function createWrapCollars(colors: string[]): FigurePart[] {
  return colors.flatMap((color, index) => {
    const offset = index * COLLAR_SPACING;
    const [left, right, top, bottom] = [
      -18 - offset,
      48 + offset,
      112 + offset * 0.8,
      192 + offset * 2,
    ];
    const tail =
      index === colors.length - 1
        ? `Q-44 ${bottom + 56} -66 390L-40 390Q-18 ${bottom + 64} 12 ${bottom + 16}`
        : `L6 ${bottom + 22}`;
    return [
      `M${left} ${top + 6}Q${left - 4} ${bottom - 36} 12 ${bottom}L-4 ${bottom + 20}Q${left - 30} ${bottom - 30} ${left - 20} ${top + 22}Z`,
      `M${right} ${top - 6}Q${right - 6} ${bottom - 44} -6 ${bottom + 4}${tail}Q${right + 22} ${bottom - 44} ${right + 22} ${top + 14}Z`,
    ].map((shape) => ({ shape, color, depth: 5 }));
  });
}

/** A folded letter with a wax seal, centred on the origin. */
export const SEALED_LETTER: FigurePart[] = [
  {
    shape: 'M-26 -48L26 -48L26 48L-26 48Z',
    lines: 'M-26 -30L0 -4L26 -30',
    depth: 6,
    color: '#FFF3DA',
  },
  { shape: createEllipse(0, -6, 11), color: '#D8383C' },
  { stripe: 'M-4 14q10 2 0 8t6 8t-4 10', width: 2.4, color: CHARCOAL },
];

export function createChain(along: string): FigurePart {
  return {
    motif: 'M-17 0C-17 -15 17 -15 17 0C17 15 -17 15 -17 0ZM-8 0Q0 7 8 0Q0 -7 -8 0Z',
    along,
    spacing: 28,
    color: '#CAD4E6',
  };
}

/** It hangs from the origin. */
export const CHAIN_WEIGHT: FigurePart[] = [
  {
    shape: 'M-9 0L9 0L20 44L0 62L-20 44Z',
    shadow: 'M2 0L9 0L20 44L0 62L5 44Z',
    finish: 'metal',
    color: GOLD,
  },
];
