import { createEllipse, createSpike, fillPath, strokePath, type Drawing } from '@tokkun/art';
import range from 'lodash/range';

import { sampleCurve } from '../../../parts/curves';
import { BRASS, createMaterial, drawForm, type Material } from '../../../parts/form';
import type { Interval } from '../../../parts/geometry';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';

export const STRAW = createMaterial('#E6BC6A', '#FFEFB8');
export const PAPER = createMaterial('#FFF3DA');
export const CRIMSON = createMaterial('#E5383F', '#FFB080');
export const TIMBER = createMaterial('#A96C42', '#FFC98A');

/** Repeating units for `drawTextile`, in relative path commands. */
export const MOTIFS = {
  waves: 'm-20 0a20 20 0 0 1 40 0m-7 0a13 13 0 0 0-26 0m7 0a6 6 0 0 1 12 0',
  crosses: 'm-7-2h14m-14 5h14m-9-10v14m5-14v14',
  chevrons: 'm-12-6l12 10l12-10m-24 7l12 10l12-10',
  diamonds: 'm-20 0l20-20l20 20l-20 20zm13 0l7-7l7 7l-7 7z',
};

/** Covers a boss's canvas with `motif` in staggered rows, for use as a form's `pattern`. */
export function drawTextile(motif: string, color: string, opacity = 0.45): Drawing {
  const units = range(-400, 400, 20).flatMap((y, row) =>
    range(-400, 400, 40).map((x) => `M${x + (row % 2) * 20} ${y}${motif}`),
  );
  return strokePath(units.join(''), color, 1.8, opacity);
}

/** A column of illegible cursive, 60 tall. */
export function drawHandwriting(): Drawing {
  return drawLines(
    'M-5-28L6-30M1-34C8-16-12-20 2-12M-5-8Q12-10-3 4M0 2C-10 18 12 8 4 20M2 18Q-3 26 2 32',
    2.8,
  );
}

export function drawLetter(): Drawing {
  return drawForm('M-28-42Q0-36 30-44Q22 0 32 40Q0 48-26 42Q-36 0-28-42Z', PAPER, 6, {
    pattern: [
      drawCopies('15 0 0 1, -1 2 180 1, -16 -12 0 0.7', drawHandwriting()),
      fillPath('M-22 22h12v12h-12Z', CRIMSON.base),
    ],
  });
}

/** Feathers rooted along `curve`, whose direction and length change evenly from first to last. */
export function drawFeathers(
  curve: string,
  count: number,
  [firstAngle, lastAngle]: Interval,
  [firstLength, lastLength]: Interval,
  material: Material,
): Drawing {
  return sampleCurve(curve, count).map(({ point, ratio }) => {
    const length = firstLength + (lastLength - firstLength) * ratio;
    const feather = drawForm(
      `${createSpike([0, 0, length, 0, 16 + length / 9, -length / 14])}Z`,
      material,
      7,
      {
        pattern: drawLines(`M0 0Q${length / 2} ${-length / 9} ${length} 0`, 2.4, material.light),
      },
    );
    return drawAt(...point, firstAngle + (lastAngle - firstAngle) * ratio, 1, feather);
  });
}

/** A scroll of smoke or mist, 220 wide, whose tail streams to the right. */
export function drawCloudCurl(material: Material): Drawing {
  return drawForm(
    'M-58 30C-96 28-96-20-62-22C-64-60-12-70 2-40C26-58 58-38 52-12Q84 8 132-14Q108 34 50 30Q24 52-6 38Q-36 54-58 30Z',
    material,
    13,
    {
      pattern: drawLines(
        'M2-42C16-8-30 4-34-20M-35-16Q-34-36-16-28M-64-22C-36-18-40 18-62 8M52-14C46 16 10 14 16-8M-10 38Q10 22 50 30',
        4,
        material.deep,
        0.7,
      ),
    },
  );
}

export function drawCoin(): Drawing {
  return drawForm(createEllipse(0, 0, 17), BRASS, 4, {
    pattern: [
      fillPath('M-5-5H5V5H-5Z', BRASS.line),
      strokePath(createEllipse(0, 0, 12.5), BRASS.shadow, 1.5),
    ],
  });
}
