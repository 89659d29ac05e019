import {
  addContour,
  addMirror,
  applyTransform,
  clipToPath,
  createEllipse,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawGlint } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { drawShockRing } from '../parts/effects';
import { drawMouth } from '../parts/face';
import { drawGlove } from '../parts/hands';
import { createPainter } from '../parts/painter';

const RIM = '#E8FF9A';
const GLOVE_COLOR = '#EE3340';
const paintChitin = createPainter('#6CCB45', RIM);
const paintPlate = createPainter('#E4EE9A', RIM);
const paintCloth = createPainter('#F8F2E6', RIM);
const paintGold = createPainter('#F2B632', RIM);

function drawWing(): Drawing {
  const outline = 'M0 0C60-70 220-96 310-50C280 20 120 50 0 0Z';
  return [
    fillPath(outline, createEvenGradient(['#E4FFFF', '#6FD8F0', '#8C6CE0'])),
    clipToPath(
      outline,
      strokePath(
        'M0 0Q160-60 310-50M0 0Q160-20 290-20M0 0Q130 16 240 10M90-60L110-28L96-8L116 30M160-80L180-44L164-16L184 24M230-80L246-50L228-20L246 10',
        '#23507A',
        2,
      ),
    ),
    strokePath(outline, '#E4FFFF', 3.5),
  ];
}

function drawLowerBody(): Drawing {
  return [
    drawTaperedArcs(
      'M290 130Q370 110 372 10M290 134Q360 140 384 84M290 130Q340 80 326 0',
      '#E4EE9A',
      7,
    ),
    paintChitin('M110 70C180 50 270 80 312 130C270 190 170 190 110 140Z', {
      depth: 22,
      gloss: 5,
      detail: drawTaperedArcs(
        'M170 50Q204 120 164 190M214 60Q244 124 210 190M258 80Q278 130 254 180',
        '#1F5A3C',
        18,
      ),
    }),
    paintChitin('M190 236L222 226L246 256L264 250L260 274L300 322L278 338Q220 290 190 236Z', {
      depth: 10,
    }),
    paintChitin('M96 160L146 134Q206 176 226 230Q216 254 190 246Q130 220 96 160Z', { gloss: 4 }),
    paintCloth('M262 316L296 296L326 338L352 352Q362 374 336 376L290 370Z', {
      depth: 10,
      lines: 'M280 322Q292 318 302 312M288 336Q300 332 310 324',
      detail: strokePath('M288 368L352 372', GLOVE_COLOR, 10),
    }),
    paintChitin('M-72 200L-36 208L-38 244L-22 254L-40 266L-44 320H-72Q-84 250-72 200Z', {
      depth: 10,
    }),
    paintChitin('M40 120L66 176Q10 216-50 226Q-80 216-72 190Q-30 136 40 120Z', {
      gloss: 4,
      lines: 'M-46 176Q-34 196-40 222',
    }),
    paintCloth('M-80 302H-36L-30 372H-130Q-142 350-112 344L-84 334Z', {
      depth: 10,
      lines: 'M-80 316Q-68 320-56 316M-84 330Q-72 336-58 332',
      detail: strokePath('M-136 368H-30', GLOVE_COLOR, 10),
    }),
    createPainter('#2C58C8', RIM)('M34 86L122 66Q156 104 172 156L118 190L84 156L56 196L0 138Z', {
      detail: [
        strokePath(
          'M50 80L20 170M84 76L56 190M110 70L150 180M10 130L160 110M20 166L170 146',
          '#FF5A5A',
          7,
          0.7,
        ),
        strokePath('M30 94L126 74', '#F8F2E6', 20),
      ],
      lines: 'M84 156Q86 136 80 118',
    }),
  ];
}

function drawThorax(): Drawing {
  return [
    paintChitin('M96-104Q160-124 226-86Q240-62 216-50Q150-50 100-60Z', { gloss: 4 }),
    paintChitin('M236-72L262-50L226-48L170-104L194-128Z', { depth: 8 }),
    paintChitin('M-44-90C-10-130 90-136 124-96C146-50 120 10 112 70L46 88C20 40-50-10-44-90Z', {
      depth: 28,
    }),
    paintPlate('M30 40L100 26L100 62L48 78Z', { depth: 9 }),
    paintPlate('M6 4L104-10L102 30Q66 54 28 48Z', { depth: 10, lines: 'M56 0Q60 24 66 46' }),
    paintPlate('M-34-76Q30-110 104-86Q120-40 102-8Q70 8 48-8Q24 18-4 8Q-34-26-34-76Z', {
      shadow: 'M-40-110H120V-76Q30-30-40-60Z',
      lines: 'M30-70Q42-40 48-8',
    }),
    applyTransform('translate(160 -150) rotate(-24) scale(-.5 .5)', drawGlove(GLOVE_COLOR, RIM)),
    paintChitin('M110-24Q160-26 206 14L226 22L204 38L150 52L142 26L170 18L108 8Z', { depth: 9 }),
    applyTransform('translate(124 36) rotate(-84) scale(.42)', drawGlove(GLOVE_COLOR, RIM)),
    paintChitin('M10 10Q-20 60-50 74L-96 92L-106 64L-62 46L-14-14Z', { depth: 9 }),
    applyTransform('translate(-134 104) rotate(-120) scale(.46)', drawGlove(GLOVE_COLOR, RIM)),
  ];
}

function drawJab(): Drawing {
  return [
    paintChitin('M-20-108Q-70-116-116-92L-112-44Q-60-40-14-56Q0-84-20-108Z', { gloss: 4 }),
    paintChitin(
      'M-92-98L-96-128L-118-104L-128-132L-146-104L-180-104L-170-20Q-120-24-92-46Q-80-72-92-98Z',
      { gloss: 4 },
    ),
    applyTransform('translate(-254 -44) rotate(-100) scale(1.18 1.1)', drawGlove(GLOVE_COLOR, RIM)),
  ];
}

function drawCompoundEye(): Drawing {
  const outline = 'M14 4L84-46C116-30 112 24 76 36C50 42 24 28 14 4Z';
  return [
    createPainter('#FFB02E', '#FFF3C4')(outline, {
      depth: 12,
      detail: [
        strokePath(
          'M30-20L80 40M50-36L100 24M70-46L110 2M30 30L100-36M54 40L110-14',
          '#C9501A',
          1.4,
        ),
        drawGlow(56, 6, 32, 28, '#FFFFFF', 1),
        fillPath(createEllipse(54, 4, 6, 15), INK),
      ],
    }),
    drawTaperedArcs('M2 12Q46-26 98-54', INK, 13),
  ];
}

function drawHead(): Drawing {
  return [
    drawTaperedArcs('M-14-64Q-40-160 60-172M20-66Q40-140 140-140', '#B6E85A', 10),
    paintChitin('M-88-44Q-60-84 0-84Q66-84 92-44Q84 30 44 62L20 96H-24L-46 60Q-84 24-88-44Z', {
      depth: 18,
      lines: 'M-10-20Q-6 0-12 16M6-20Q2 0 8 16',
    }),
    paintCloth('M-92-48Q-70-76-56-74Q0-62 60-76Q84-68 96-48Q0-14-92-48Z', {
      depth: 7,
      detail: strokePath('M-86-62Q0-38 90-62', GLOVE_COLOR, 9),
    }),
    applyTransforms(['translate(0 2)', 'translate(-6 2) scale(-.86 .95)'], drawCompoundEye()),
    drawMouth(
      'M-32 42Q-2 28 32 42L20 84H-22Z',
      'M-34 30H34V46L20 54L12 46L0 54L-12 46L-22 54L-34 46Z',
      createEllipse(0, 86, 18, 16),
    ),
    addMirror(paintPlate('M40 36Q66 74 14 112Q34 80 24 70L32 62Z', { depth: 6 })),
  ];
}

function drawFatherPortrait(): Drawing {
  return [
    strokePath('M30-100Q150-30 272-84M80-112Q180-70 272-84', '#F2B632', 3.5),
    applyTransform('translate(316 -96) rotate(18)', [
      paintGold(createEllipse(0, 0, 48, 58), { depth: 8, gloss: 3 }),
      outlinePath(createEllipse(0, 0, 36, 46), '#F3DDB0', INK),
      applyTransform('translate(-1 4) scale(.27)', [
        drawHead(),
        paintCloth('M0 36Q60 20 104 80Q40 96 0 64Q-40 96-104 80Q-60 20 0 36Z'),
      ]),
      strokePath('M12-54L46-16', INK, 9),
    ]),
  ];
}

export default function drawJabsMcThorax(): Drawing {
  const afterimage = [
    drawTaperedArcs('M-34 70Q-28 200-10 330M0 70Q0 200 0 280M32 70Q24 200 10 310', '#B6E85A', 20),
    drawGlove('#FF7A70', RIM),
    drawTaperedArcs(
      'M-70 0Q-64 80-50 170M80 10Q70 80 54 180M-20 0Q-20 60-16 140M20 30Q20 80 16 150',
      '#FFF3E0',
      7,
    ),
  ];
  return [
    applyTransforms(
      ['translate(90 -100) rotate(-44)', 'translate(96 -90) rotate(-16) scale(.92)'],
      drawWing(),
    ),
    applyTransforms(
      [
        'translate(-270 -224) rotate(-64) scale(.72)',
        'translate(-290 150) rotate(-124) scale(.72)',
        'translate(-170 -306) rotate(-40) scale(.5)',
        'translate(-200 250) rotate(-146) scale(.52)',
      ],
      afterimage,
    ),
    applyTransform('translate(-280 -40) rotate(-10)', drawShockRing(104, 140, 16, '#FFFBE0')),
    addContour(
      [
        paintCloth(
          'M80-250Q140-310 210-296L250-330L240-280Q170-262 100-232Q170-250 226-226L190-206Q140-224 84-222Z',
          { depth: 8 },
        ),
        applyTransform('translate(-14 0) skewX(6)', drawLowerBody()),
        drawThorax(),
        drawFatherPortrait(),
        drawJab(),
        applyTransform('translate(0 -186) rotate(-10) scale(1.04)', drawHead()),
      ],
      4,
    ),
    drawGlint(-330, -96, 36),
  ];
}
