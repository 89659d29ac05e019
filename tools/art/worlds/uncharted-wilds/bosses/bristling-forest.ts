import {
  addContour,
  applyTransform,
  createEllipse,
  createLinearGradient,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import { BRASS, createMaterial, drawForm, drawForms, type Material } from '../../../parts/form';
import { drawMist } from '../../../parts/haze';
import { createTufts } from '../../../parts/outlines';
import { drawAt, drawCopies } from '../../../parts/placement';
import { scatterAlongCurve } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';
import { drawBeastEye, drawClaw, drawLocks } from '../parts/creatures';
import { CANVAS, drawExplorer, TIMBER } from '../parts/miniatures';
import { drawGround, drawPine } from '../parts/terrain';

const RIM = '#B4FFE0';
const FUR = createMaterial('#8C7898', RIM);
const DARK_FUR = createMaterial('#453C66', RIM);
const MOSS = createMaterial('#68B0A0', RIM);
const PALE_FUR = createMaterial('#DDE8DC', RIM);

/** A bare pine, 200 high, with the point of a quill. */
function drawQuill(color: string): Drawing {
  const boughs = range(48, 170, 23).map((height) => {
    const reach = (204 - height) * 0.27;
    return `M${-reach} ${22 - height}Q-8 ${6 - height} 0 ${-height - 14}Q8 ${4 - height} ${reach} ${18 - height}L0 ${8 - height}Z`;
  });
  return [
    outlinePath(`M0 24L-7 -10L-3 -170L3 -170L7 -10Z${boughs.join('')}`, color, color, 1),
    outlinePath('M-3 -170L0 -222L3 -170Z', color, color, 1.5),
  ];
}

function drawQuillRow(curve: string, count: number, scale: number, color: string): Drawing {
  return sampleCurve(curve, count).map(({ point, ratio }, index) =>
    drawAt(
      ...point,
      -6 + ratio * 56,
      scale * (1 - ratio ** 2 * 0.3 + 0.08 * Math.cos(index * 2.4)),
      drawQuill(color),
    ),
  );
}

function drawPaw(material: Material): Drawing {
  return [
    drawForm(
      createTufts(
        'M-30 -150C30 -190 90 -130 70 -60L40 0Q60 30 40 52L-70 52Q-84 20 -44 -4Q-60 -80 -30 -150Z',
        32,
        80,
      ),
      material,
      26,
      {
        pattern: drawLocks('M-24 -100L44 -110', 4, 70, [100, 80], material),
        lines: 'M-40 18L-46 50M-10 16L-14 52M20 18L18 52',
      },
    ),
    drawCopies('-62 40 26 0.7, -32 46 16 0.8, 0 48 6 0.8, 32 44 -6 0.7', drawClaw()),
  ];
}

function drawBody(): Drawing {
  const moonlight = createLinearGradient([
    [0, '#F8FFE0'],
    [0.5, '#A4ECC8'],
    [1, '#3C9C9C'],
  ]);
  return [
    fillPath(createEllipse(70, -76, 308), moonlight),
    drawQuillRow('M-120 -120C0 -210 190 -170 250 60', 17, 0.88, '#4C8C94'),
    drawAt(250, 250, -10, 0.8, drawPaw(DARK_FUR)),
    drawAt(-160, 250, 24, 0.9, drawPaw(DARK_FUR)),
    drawForm(
      'M-150 -40C-120 -200 160 -200 260 0C310 100 290 200 200 220L-60 220Q-170 140 -150 -40Z',
      MOSS,
      30,
    ),
    drawQuillRow('M-90 -110C30 -160 190 -100 236 130', 13, 0.98, '#243C60'),
    drawLocks('M-40 -90C60 -110 170 -50 216 160', 12, 76, [-84, -24], MOSS),
    drawQuillRow('M-40 -70C50 -70 130 0 166 170', 8, 1.1, '#120F26'),
    drawLocks('M0 -30Q110 20 140 186', 8, 84, [-70, -20], DARK_FUR),
    drawCopies('236 -110 0 0.56, 310 130 0 0.5', drawMist(PALE_FUR)),
    drawLocks('M-60 170Q80 200 240 160', 9, 92, [90, 40], DARK_FUR),
    drawAt(70, 268, -6, 1.05, drawPaw(FUR)),
  ];
}

function drawHead(): Drawing {
  const ear = drawForm('M-24 14C-40 -30 10 -54 30 -24Q38 6 14 24Z', FUR, 8, {
    shadows: 'M-10 12Q-16 -26 14 -20Q22 0 -10 12Z',
  });
  return [
    drawLocks('M-80 130C50 110 40 -90 -150 -90', 13, 88, [70, -100], PALE_FUR),
    drawAt(-176, -84, -40, 0.8, ear),
    drawForm(createTufts('M-210 80L-30 40Q-30 130 -110 166Q-170 190 -204 160Z', 26, 80), FUR, 14),
    drawMouth('M-226 60L-70 50Q-80 120 -140 150Q-176 164 -196 146Z'),
    drawTeeth('M-182 154L-160 152', 2, -38, 20, BRASS),
    drawTeeth('M-134 146L-92 112', 3, -18, 13),
    drawForms(
      ['M-232 56H-200L-198 122L-224 116Z', 'M-202 56H-166L-172 118L-198 124Z'],
      createMaterial('#FF9C30', '#FFF0B0'),
      8,
    ),
    drawForm(
      'M-190 -70Q-130 -120 -50 -96Q14 -60 6 16Q0 70 -44 96L-72 62Q-120 60 -150 78Q-186 88 -204 66Q-240 84 -260 50Q-274 10 -240 -14Q-210 -36 -190 -70Z',
      FUR,
      24,
      {
        lights: 'M-260 0Q-200 -30 -160 10Q-130 40 -150 80L-270 80Z',
        shadows: 'M-156 -10L-40 -74Q-16 -10 -70 14Q-120 20 -156 -10Z',
        lines:
          'M-216 -26Q-186 -34 -164 -8M-204 -42Q-180 -48 -160 -28M-130 44Q-84 30 -56 60M-206 66L-216 36',
        pattern: [drawLocks('M-56 44L-36 0', 3, 54, [30, 0], FUR)],
      },
    ),
    drawAt(-20, -76, 20, 1, ear),
    drawForm('M-258 4Q-226 -14 -188 6Q-194 32 -220 42Q-252 32 -258 4Z', DARK_FUR, 8, {
      glints: 'M-244 6L-208 4',
    }),
    drawAt(-100, -22, -6, 1, drawBeastEye('#FF5A3C')),
    applyTransform('translate(-198 -46) scale(-0.36 0.7)', drawBeastEye('#FF5A3C')),
    drawLines(
      'M-160 36Q-80 10 -6 40M-160 48Q-80 44 -20 90M-254 36Q-300 20 -340 40M-252 48Q-296 50 -324 84',
      3,
      '#FFFFFF',
      0.9,
    ),
  ];
}

function drawPinnedWagon(): Drawing {
  const wheel = [
    strokePath(`${createEllipse(0, 0, 13)}M-13 0H13M0 -13V13M-9 -9L9 9M9 -9L-9 9`, TIMBER.light, 3),
  ];
  return [
    drawForm(
      'M-378 320L-370 150L-382 120L-372 10L-382 -110L-366 -170L-370 -270L-330 -320L-290 -280L-296 -200L-280 -140L-318 -70L-306 20L-322 90L-296 170L-300 230L-256 324Z',
      createMaterial('#B8907C', RIM),
      20,
      {
        shadows:
          'M-330 -320L-338 -180L-322 -130L-346 -60L-334 20L-350 100L-322 190L-330 324H-250V-320Z',
        lights: 'M-382 -110L-322 -130L-376 -84ZM-382 120L-350 100L-370 150Z',
      },
    ),
    drawAt(-300, -206, 28, 1, [
      drawForm('M-42 -6C-54 -60 54 -60 42 -6Z', CANVAS, 9, {
        lines: 'M-16 -46L-16 -6M16 -46L16 -6',
      }),
      drawForm('M-48 -8H48L42 18H-42Z', TIMBER, 6),
      drawCopies('-26 24 0 1, 28 24 20 1, 50 84 0 0.9', wheel),
    ]),
    drawAt(-168, -276, -114, 0.72, addContour(drawQuill('#120F26'), 2.5, RIM)),
  ];
}

export default function drawBristlingForest(): Drawing {
  return addContour(
    [
      drawGround(createMaterial('#3C8468', RIM)),
      drawBody(),
      drawPinnedWagon(),
      drawAt(14, -10, -5, 1, drawHead()),
      scatterAlongCurve('M-330 336L-100 364', 8, 0.5, drawPine('#5CC080')),
      scatterAlongCurve('M160 358L330 326', 6, 0.5, drawPine('#5CC080')),
      drawCopies('-60 364 -10 0.6, -34 370 10 0.6', drawExplorer('#E8504A')),
    ],
    2,
  );
}
