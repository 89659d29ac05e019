import { addContour, createEllipse, fillPath, INK, strokePath, type Drawing } from '@tokkun/art';

import { drawMouth } from '../../../parts/anatomy';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawFlare, drawNeon } from '../../../parts/glows';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawFeathers, drawWing } from '../parts/creatures';
import { drawBeastEye } from '../parts/faces';
import { CRIMSON, drawCandle } from '../parts/stationery';
import { drawScript } from '../parts/writing';

const RIM = '#9CE4FF';
const RED_INK = '#FF4A62';
const PLUMAGE = createMaterial('#6870CC', RIM);
const DARK_PLUMAGE = createMaterial('#484498', RIM);
const HORN = createMaterial('#D8C08C', '#FFF6D8');
const GRANITE = createMaterial('#A4AEC4', RIM);

function drawHeadstone(): Drawing {
  return drawAt(60, 290, 4, 1, [
    drawForm('M-120 70V-50Q-116-76-90-78Q0-130 90-78Q116-76 120-50V70Z', GRANITE, 22, {
      lines: 'M84-80L66-44M66-46L82-20',
      pattern: [
        ['M-76-24L56-24', 'M-84 14L80 14', 'M-60 48L60 48'].map((line) =>
          drawScript(line, 7, 1.7, GRANITE.deep),
        ),
        strokePath(
          'M-98 18L20 8M24-46C-20-40 0 0 50-4C90-14 70-52 16-40M56 64L68 36L80 64',
          RED_INK,
          6,
        ),
      ],
    }),
    drawForm('M-150 66H150L158 84H-158Z', GRANITE, 6),
    drawAt(-180, 86, 0, 1, drawCandle(46)),
  ]);
}

function drawBody(): Drawing {
  return [
    drawFeathers(
      { roots: 'M110 110L140 70', count: 5, angles: [58, 14], lengths: [170, 230] },
      DARK_PLUMAGE,
      RED_INK,
    ),
    drawForms(
      [
        '80 120 26, 90 160 16, 70 192 16',
        '70 190 16, 36 194 14, 22 222 0',
        '70 190 16, 66 208 14, 70 236 0',
        '70 190 16, 102 196 13, 116 222 0',
      ].map(createLimb),
      HORN,
    ),
    drawForm(
      'M-70-110L60-140C130-90 160 0 150 90L126 80L120 132L102 118L80 152L60 120L36 130C-50 100-110 0-70-110Z',
      PLUMAGE,
      36,
      {
        lines:
          'M-10 40Q4 66 20 72M30 30Q44 60 60 66M20 80Q36 102 52 106M70 20Q84 50 98 56M70 76Q80 98 94 102',
      },
    ),
    drawFeathers(
      { roots: 'M-64-60Q0-10 90-70', count: 8, angles: [100, 56], lengths: [84, 92] },
      PLUMAGE,
    ),
    drawFeathers(
      { roots: 'M-70-116Q0-70 70-140', count: 9, angles: [124, 30], lengths: [84, 92] },
      DARK_PLUMAGE,
    ),
    drawForms(['M-44-92L-20-88L-34-4L-72-14Z', 'M-24-88L-2-92L14-12L-24-4Z'], BONE, 7),
    drawForm(createEllipse(-22, -90, 14), CRIMSON, 5, { glints: 'M-30-92L-20-99' }),
  ];
}

function drawPenTalon(): Drawing {
  const pen = [
    drawForm('M-17-90L-14-300Q0-322 14-300L17-90Z', CRIMSON, 11, {
      glints: 'M-7-110L-6-280',
      pattern: strokePath('M-20-104H20M-20-250H20M-20-264H20', BRASS.base, 8),
    }),
    drawForm('M0 0Q-10-34-27-56L-15-94H15L27-56Q10-34 0 0Z', BRASS, 9, {
      lines: 'M0 4L0-60',
      pattern: fillPath(createEllipse(0, -58, 5), INK),
    }),
  ];
  return [
    drawForm(createLimb('-30 80 26, -84 116 18, -150 100 17'), HORN, 6, {
      lines: 'M-100 104L-104 124M-116 100L-120 120M-132 94L-136 114',
    }),
    drawForm('M-40 20Q20 30 10 84L-20 94L-26 112L-44 98L-66 104L-60 82Q-66 44-40 20Z', PLUMAGE, 14),
    drawAt(-290, 256, 38, 1, pen),
    drawForms(
      [
        '-146 100 17, -156 66 15, -180 66 11, -184 86 0',
        '-146 100 17, -178 90 15, -198 98 11, -196 116 0',
        '-146 102 17, -168 124 14, -190 128 10, -206 146 0',
      ].map(createLimb),
      HORN,
    ),
  ];
}

function drawMortarboard(): Drawing {
  return [
    drawForm('M-46-54L-40-92H62L70-40Q10-66-46-54Z', DARK_PLUMAGE, 10),
    drawForm('M-116-88L4-130L138-84L20-66Z', createMaterial('#4A4470', RIM), 6, {
      lights: 'M-96-89L4-124L30-114L-50-82Z',
    }),
    strokePath('M10-100L112-80V-46', BRASS.base, 4),
    drawForm('M106-50H118L132-4L116-10L104-2Z', BRASS, 4),
  ];
}

function drawHead(): Drawing {
  return [
    drawMouth('M-140 10L-20 0L-16 40L-126 56Q-90 30-140 10Z'),
    drawForm(
      'M-66-24Q-50-70 10-70Q66-66 80-16L108 10L80 10L100 50L70 40L74 80L44 60L30 92L10 66L-16 86L-22 56L-44 60L-20 18Z',
      PLUMAGE,
      20,
      { lines: 'M30 26L50 52M52 6L74 30M6 36L12 62' },
    ),
    drawForm('M-12 22Q-70 48-156 58Q-80 78-18 52Z', HORN, 8),
    drawForm('M-54-36C-120-44-180-10-194 40Q-160 14-110 18L-8 24Q-44 2-54-36Z', HORN, 12, {
      lines: 'M-92-16L-66-12',
      glints: 'M-96-28Q-146-20-172 12',
    }),
    drawAt(2, -18, 2, 0.78, drawBeastEye(RED_INK)),
    strokePath(
      createEllipse(2, -16, 37) + createEllipse(-74, -44, 13, 25) + 'M-34-24Q-46-48-61-42',
      BRASS.base,
      4.5,
    ),
    strokePath('M34 4Q70 80 10 104', BRASS.base, 2.4),
    drawMortarboard(),
    drawFlare(28, -42, 22, RIM),
  ];
}

export default function drawPedant(): Drawing {
  return [
    drawNeon('M-290 258C-330 330-220 350-190 300', RED_INK, 4),
    drawNeon('M-356 60L-312 108M-312 58L-358 110M270 270L294 226L318 270', RED_INK, 4),
    addContour([
      flipHorizontally(
        drawWing(
          { roots: 'M40-30Q170-40 200-160', count: 10, angles: [66, -52], lengths: [100, 210] },
          DARK_PLUMAGE,
          DARK_PLUMAGE,
          RED_INK,
        ),
      ),
      drawWing(
        { roots: 'M90-40Q190-70 170-180', count: 12, angles: [56, -66], lengths: [170, 212] },
        PLUMAGE,
        DARK_PLUMAGE,
        RED_INK,
      ),
      drawHeadstone(),
      drawBody(),
      drawPenTalon(),
      drawAt(-14, -196, -4, 1.16, drawHead()),
    ]),
    drawFlare(-290, 258, 34, RED_INK),
  ];
}
