import {
  addContour,
  applyTransform,
  clipToPath,
  createEllipse,
  createStar,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { listSpikes } from '../../../parts/outlines';
import { parseSpine } from '../../../parts/parsing';
import { drawShards } from '../../../parts/particles';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { repeatAlongSpine } from '../../../parts/spines';
import { drawBeastEye } from '../parts/faces';
import { BECKONING_HAND, drawCurseHand, PINCHING_HAND } from '../parts/hands';
import { CRIMSON, drawPage, PAPER } from '../parts/stationery';
import { drawPrint, drawScript } from '../parts/writing';

const RIM = '#E6FFB0';
const CHITIN = createMaterial('#58C49A', RIM);
const UNDERSIDE = createMaterial('#F2E6A8', RIM);
const DIARY = createMaterial('#E8608E', '#FFD0E0');
const LINEN = createMaterial('#D4D8F8', '#FFFFFF');
const NIGHTCAP = createMaterial('#5A58C8', '#C8D0FF');

function drawBedding(): Drawing {
  return [
    drawForm(
      'M-326 170Q-300 184-270 180Q0 110 250 166Q290 168 316 150Q316 180 330 214Q346 270 332 310L352 344Q310 336 280 348Q0 400-270 356Q-300 354-338 368L-324 326Q-352 260-324 206Z',
      LINEN,
      26,
      {
        lines:
          'M-316 190Q-280 220-236 226M-320 344Q-280 306-220 300M334 326Q296 290 246 290M308 170Q290 210 246 226',
        pattern: strokePath(
          range(-280, 320, 56)
            .map((x) => `M${x} 120q${x / 5} 130 0 270`)
            .join(''),
          NIGHTCAP.base,
          16,
          0.35,
        ),
      },
    ),
    drawForm('M-224 236L-150 326L226 284L150 200Z', DIARY, 6),
    drawForm('M-214 200L214 236L216 276L-146 314L-214 236Z', PAPER, 6, {
      lines: 'M-140 290L210 254M-140 302L210 266M-146 276L-146 314',
    }),
    drawForm('M-226 190L120 150L228 240L-150 280Z', DIARY, 10, {
      pattern: strokePath('M-194 200L114 164L194 232L-142 266Z', BRASS.base, 4),
    }),
    drawForm('M70 268C40 232 14 282 74 318C124 270 92 230 70 268Z', BRASS, 7, {
      pattern: fillPath('M66 298L68 286A7 7 0 1 1 76 286L78 298Z', INK),
    }),
    drawForms(listSpikes('M-84 214Q0 160 96 200', 7, 44, 30, -90, 5), PAPER),
    fillPath(createEllipse(4, 212, 90, 27), INK),
  ];
}

function drawSegments(spineText: string, count: number): Drawing {
  const spine = parseSpine(spineText);
  const segment = [
    drawForm('M-14 44Q-18 70-36 84Q4 76 14 44Z', DIARY, 5),
    drawForm('M-22-46Q4-58 30-46Q40 0 30 48Q0 60-26 50Q-44 0-22-46Z', CHITIN, 11, {
      pattern: [
        fillPath('M-50-60H50V-16Q0-6-50-16Z', UNDERSIDE.base),
        outlinePath(createEllipse(-14, 14, 6, 8), '#FFE86A', CHITIN.line, 2),
      ],
      shadows: 'M0-60Q-16 0-2 60H50V-60Z',
      glints: 'M-26 24Q-24 36-18 44',
    }),
  ];
  return repeatAlongSpine(spine, count, segment);
}

function drawLastPage(): Drawing {
  return drawForm('M-62-80H10Q8-56 30-58Q28-34 50-38Q48-20 64-22V80H-62Z', PAPER, 9, {
    pattern: [
      drawPrint([-48, -60, 20, -10], 12, PAPER.deep),
      strokePath(
        'M-26 10H-46V48H-26M-46 28H-30M-12 48V10L10 48V10M24 10V48C56 48 56 10 24 10',
        CRIMSON.shadow,
        6.5,
      ),
    ],
  });
}

function drawArms(): Drawing {
  return [
    drawForms(
      [
        'M120-90L188-46Q206-76 238-90L254-78Q236-44 206-24L204 0L184-16L110-52Z',
        'M20-90L40-50Q-20 10-62 26L-54 54L-88 36Q-150 30-198-12L-182-30Q-130-22-88 0Z',
      ],
      CHITIN,
      10,
    ),
    drawAt(290, -222, 12, 1, drawLastPage()),
    drawAt(244, -82, 6, 0.46, flipHorizontally(drawCurseHand(PINCHING_HAND, CHITIN, DIARY))),
    drawAt(-192, -26, -24, 0.84, flipHorizontally(drawCurseHand(BECKONING_HAND, CHITIN, DIARY))),
  ];
}

function drawNightcap(): Drawing {
  return [
    drawForm(
      'M-70-66Q-40-150 50-146Q130-140 168-70L156-64Q126-96 96-94Q110-60 100-24Z',
      NIGHTCAP,
      18,
      {
        pattern: strokePath(
          'M-40-120Q40-120 104-66M30-150Q80-130 96-96M120-130L112-90',
          LINEN.base,
          13,
          0.8,
        ),
      },
    ),
    drawForm(createStar(166, -54, 24, 17, 9), LINEN, 7),
    drawForm('M-84-54Q-84-78-62-82Q30-94 108-42Q116-22 98-12Q20-64-84-54Z', LINEN, 9),
  ];
}

function drawHead(): Drawing {
  const grin = 'M-106 30Q-30 62 62 14Q40 88-36 92Q-88 84-106 30Z';
  return [
    drawForms(listSpikes('M84-30Q110 20 66 76', 4, 62, 34, -80, -8), DIARY, 7),
    drawForm(
      'M-78-60Q20-100 94-30Q112 40 54 90Q0 124-60 104Q-108 84-124 24Q-124 0-100-14Z',
      CHITIN,
      22,
      {
        pattern: fillPath('M-130 30Q-30 60 66 10Q70 90-20 130H-130Z', UNDERSIDE.base, 0.9),
        lines: 'M52 4Q72 8 74 28M-104 10L-96 18M-78 16L-68 22',
        shadows: 'M-100-50Q20-70 100-20L96 0Q10-50-100-30Z',
      },
    ),
    drawMouth(grin),
    clipToPath(grin, [
      drawTeeth('M-90 78Q-30 112 40 66', 7, -24, 18),
      drawTeeth('M-98 28Q-30 58 54 14', 9, 24, 18),
    ]),
    drawAt(-74, 92, 30, 0.6, drawPage()),
    drawAt(10, -16, 4, 0.94, drawBeastEye('#FF6AB0')),
    applyTransform('translate(-80 -20) scale(-0.5 0.8)', drawBeastEye('#FF6AB0')),
    drawNightcap(),
  ];
}

export default function drawSpoilerWorm(): Drawing {
  return [
    drawScript('M-356 110C-270 120-310 20-230 10', 7, 2, RIM),

    addContour([
      drawSegments('330 20 22, 300 50 40, 296 110 54, 250 180 64', 13),
      drawBedding(),
      drawArms(),
      drawSegments('4 186 112, 40 116 122, 116 40 128, 104 -60 126, 20 -140 116', 12),
      drawForms(listSpikes('M-76 228Q4 252 88 218', 6, 30, 30, -90, -4), PAPER),
      drawAt(-50, -168, -10, 1.22, drawHead()),
    ]),
    drawShards(4, 7, [-190, 80, -70, 170], PAPER),
  ];
}
