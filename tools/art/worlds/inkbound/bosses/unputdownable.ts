import {
  addContour,
  applyTransform,
  createEllipse,
  createStar,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawTeeth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm, drawForms, STEEL } from '../../../parts/form';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawBeastEye } from '../parts/faces';
import { CRIMSON, drawBookChain, PAPER } from '../parts/stationery';
import { drawScript } from '../parts/writing';

const RIM = '#FFC878';
const LEATHER = createMaterial('#9A44B4', RIM);
const LEG = createMaterial('#5A4898', RIM);
const VELVET = createMaterial('#38A080', RIM);

/** A hinged blade, like a paper knife, that hangs from the origin. */
function drawLeg(): Drawing {
  return [
    drawForm('M-16-14Q20-44 70-36L78-6Q30-10 0 22Z', LEG, 9),
    drawForm(
      'M62-30L96-72L94-24Q122 20 104 84L116 92L98 110Q80 180 34 226Q70 130 62 60L48 48L60 34Z',
      LEG,
      15,
      {
        glints: 'M78 10Q88 60 78 120',
        pattern: fillPath('M20 160L70 140L110 100V240H20Z', BRASS.base),
      },
    ),
    drawForm(createEllipse(74, -18, 17), BRASS, 6, { lines: 'M64-26L84-10' }),
  ];
}

function drawLowerJaw(): Drawing {
  return [
    drawForm(
      'M-230-160L230-40L200 90L-150 180L-130 40Q-120-60-230-160Z',
      createMaterial('#6A1440'),
      20,
      { pattern: drawGlow(-10, 0, 190, 130, '#FF7A3A', 1) },
    ),
    drawForm('M-160 176L-104 56Q20 20 150 36L170 66Z', PAPER, 8, {
      pattern: ['M-90 74L110 46', 'M-104 104L80 64'].map((line) =>
        drawScript(line, 12, 1.3, CRIMSON.deep),
      ),
    }),
    drawTeeth('M-150 160L-104 60', 4, -40, 20, PAPER),
    drawForm('M-172 212L186 96L190 120L-166 238Z', LEATHER, 7),
    drawForm('M-160 176L164 62Q180 82 172 102L-156 210Q-148 192-160 176Z', PAPER, 7, {
      lines: 'M-150 186L168 74M-150 198L170 88',
    }),
    drawForm('M-176 208L-124 192L-118 226L-168 244Z', BRASS, 5),
  ];
}

function drawUpperJaw(): Drawing {
  return [
    drawTeeth('M-236-150L110-2', 9, 66, 30),
    drawForm('M-262-190L156-30Q172-8 156 14L-258-146Q-248-168-262-190Z', PAPER, 8, {
      lines: 'M-250-174L160-16M-250-160L160-2',
    }),
    drawForm('M160-46L240-176Q318-130 290-10L196 122L172 104Q226 30 154-22Z', LEATHER, 20, {
      pattern: strokePath('M178-68Q250-10 216 96M226-150Q300-90 274 16', BRASS.base, 10),
    }),
    drawForm('M-284-212L-140-326L244-180L162-22L-280-188Z', LEATHER, 16, {
      pattern: [
        strokePath('M-232-216L-134-298L206-170L146-70Z', BRASS.base, 4),
        drawScript('M-110-270L176-162', 14, 1.3, BRASS.base),
      ],
      shadows: 'M-284-212L162-46V-20L-284-186Z',
      lines: 'M-84-190Q-70-220-50-236M-100-196Q-96-226-104-250M-60-196Q10-232 90-206',
    }),
    drawForms(
      [
        'M-290-212L-242-250Q-238-214-208-184L-210-156L-286-184Z',
        'M-176-300L-140-332L-84-308Q-136-306-176-300Z',
      ],
      BRASS,
      7,
    ),
    drawAt(8, -166, 10, 1.5, drawBeastEye('#FFB02E')),
    applyTransform('translate(-152 -218) rotate(14) scale(-1 1.15)', drawBeastEye('#FFB02E')),
    drawForm(createLimb('-250 -146 36, -256 -96 24, -234 -36 0'), BONE, 9),
  ];
}

function drawCobwebbedReader(): Drawing {
  const web =
    'M-60-96L-104 70M-60-96L-30 60M-60-96L70-10M-70-58Q-62-66-52-56Q-48-70-32-78M-82-16Q-62-30-44-14Q-36-48 0-56M-94 30Q-66 8-36 28Q-20-26 36-32';
  return [
    drawForms(['M-50 60h16l-8 34h-10Z', 'M34 60h16l2 34h-10Z'], BRASS),
    drawForm('M-54 30L-64-76Q-60-104-34-98Q0-120 34-98Q60-104 64-76L54 30Z', VELVET, 14),
    drawForm('M-30 30Q-36-30 0-34Q36-30 30 30Z', STEEL, 8),
    drawForm(createEllipse(0, -50, 21, 24), BONE, 6, {
      pattern: outlinePath(
        createEllipse(-9, -48, 7) + createEllipse(9, -48, 7),
        '#FFE070',
        LEATHER.shadow,
        3,
      ),
    }),
    drawForm('M-22-60Q-10-92 20-80L44-52L18-62Z', CRIMSON, 4),
    drawForm('M-72 4Q-56-14-38 4V26H38V4Q56-14 72 4L62 66H-62Z', VELVET, 10),
    drawForms(['-12 24 20, -14 76 14', '12 24 20, 16 76 14'].map(createLimb), STEEL),
    drawForm('M-32-26L0-16L32-26V8L0 18L-32 8Z', LEATHER, 5, { lines: 'M0-18L0 20' }),
    strokePath(web, '#FFFFFF', 2, 0.9),
  ];
}

function drawRibbonTongue(): Drawing {
  return [
    drawForm(
      'M90 20C-20 40-70-20-180-6C-300 10-370 90-346 190L-322 216C-340 110-270 62-180 52C-90 44-40 110 100 50Z',
      CRIMSON,
      14,
      { lines: 'M80 36C-40 70-80 10-200 26', glints: 'M-200 6Q-290 30-324 90' },
    ),
    drawAt(-256, 222, -12, 1.16, drawCobwebbedReader()),
    drawForm(
      'M-348 184Q-320 262-170 232Q-120 226-80 280L-112 278L-110 312Q-140 262-176 268Q-340 300-348 184Z',
      CRIMSON,
      9,
      { glints: 'M-320 240Q-280 262-220 250' },
    ),
  ];
}

export default function drawUnputdownable(): Drawing {
  const reviewStars = sampleCurve('M-10-346Q200-340 316-210', 5).map(({ point }) =>
    createStar(...point, 32, 14, 5),
  );
  return [
    drawBookChain('M280-90Q350-100 366-170', 7, 1),
    addContour([
      drawAt(262, 0, 0, 0.96, drawLeg()),
      drawAt(40, 164, -14, 0.84, flipHorizontally(drawLeg())),
      drawAt(190, 96, 0, 1.16, drawLeg()),
      drawAt(90, 142, 14, 1.02, drawLeg()),
      drawLowerJaw(),
      drawRibbonTongue(),
      drawTeeth('M-144 172L120 80', 8, -56, 28),
      drawUpperJaw(),

      drawForms(reviewStars, BRASS, 7),
    ]),
  ];
}
