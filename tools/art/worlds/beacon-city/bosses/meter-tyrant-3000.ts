import {
  addContour,
  applyTransform,
  clipToPath,
  createEllipse,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { sampleCurve } from '../../../parts/curves';
import {
  BONE,
  createMaterial,
  createTintedMaterial,
  drawForm,
  drawForms,
  STEEL,
} from '../../../parts/form';
import { drawNeon } from '../../../parts/glows';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawSlip } from '../parts/streetProps';
import { drawPosedHand } from '../parts/villainHands';

const RIM = '#7CE8FF';
const ARMOR = createMaterial('#4C7CD8', RIM);
const FRAME = createMaterial('#4C4C70', RIM);
const CLAMP = createTintedMaterial('#FFD428', '#E07820', '#FFF6C0');
const CONE = createMaterial('#FF7030', '#FFE0B0');
const ALERT = '#FF3850';

function drawHazardStripes(x: number, y: number, angle: number): Drawing {
  return drawAt(
    x,
    y,
    angle,
    1,
    fillPath(
      range(-90, 90, 34)
        .map((left) => `M${left}-16h17l-20 32h-17Z`)
        .join(''),
      INK,
      0.9,
    ),
  );
}

function drawJoint(x: number, y: number, radius: number): Drawing {
  return [
    drawForm(createEllipse(x, y, radius), FRAME, radius / 3),
    drawForm(createStar(x, y, radius * 0.55, radius * 0.55, 3), STEEL, 3),
  ];
}

function drawLegs(): Drawing {
  return [
    drawForm('M96 96L160 60L250 176L186 222Z', STEEL, 22, {
      lines: 'M140 104L204 190',
      glints: 'M116 110L176 192',
    }),
    drawForm('M186 204L254 168L318 214L340 290L274 322L222 276Z', ARMOR, 26, {
      shadows: 'M254 168L320 210L344 292L312 304L286 232Z',
      lines: 'M240 256L274 238M250 274L282 256',
      glints: 'M208 244L270 308',
    }),
    drawJoint(218, 198, 32),
    drawForm('M266 306L334 276L356 330L346 350H258Z', CLAMP, 12, {
      pattern: drawHazardStripes(310, 338, 0),
    }),
    drawForm('M30 60L90 124L-10 206L-64 140Z', STEEL, 22, { lines: 'M40 110L-20 164' }),
    drawForm('M-72 170L20 176L48 240L22 310H-76L-96 240Z', ARMOR, 24, {
      shadows: 'M0 176H24L52 240L24 312H-8L14 240Z',
      pattern: drawNeon('M-56 250H-14M-52 272H-18', RIM, 4),
    }),
    drawForm('M-86 150L-58 100L-2 140L6 200L-40 228L-84 204Z', CLAMP, 16, {
      lines: 'M-58 104L-42 224',
    }),
    drawForm('M-76 294H22L46 346H-140L-122 316Z', CLAMP, 12, {
      pattern: drawHazardStripes(-44, 336, 0),
    }),
  ];
}

function drawBarrierWings(): Drawing {
  const bands = range(60, 340, 56).map((x) => `M${x}-20h28l-14 40h-28Z`);
  const barrier = drawForm('M0-19L290-13L326 0L290 13L0 19Z', BONE, 7, {
    pattern: fillPath(bands.join(''), ALERT),
  });
  return [-172, -153, -134].map((angle) => drawAt(-30, -130, angle, 1, barrier));
}

function drawTorso(): Drawing {
  return [
    drawForm('M20-20H150L134 80H40Z', FRAME, 18, {
      lines: 'M30 20Q84 34 144 16M34 42Q84 56 140 38',
    }),
    drawForms(['M30 56L62 70L44 136L-8 108Z', 'M110 66L150 46L200 100L140 134Z'], ARMOR, 12),
    drawForm('M54 60H116L108 118L82 142L60 118Z', CLAMP, 10, { lines: 'M84 80L84 116' }),
    drawForm('M-66-140L40-170L186-154L196-70L150 4L66 26L-10 0L-60-60Z', ARMOR, 30, {
      lights: 'M-66-140L40-170L186-154L160-124L46-112L-40-112Z',
      shadows: 'M160-124L190-156L200-70L150 6L120 10L156-66Z',
      lines: 'M-50-112L46-112M46-112L164-124M-30-40L10-20M156-66L110-24',
    }),
    drawNeon('M-40-90L-8-84M-34-70L-6-64M110-90L146-98M110-70L142-78', RIM, 4),
    drawForm(createEllipse(50, -58, 50, 54), STEEL, 8),
    outlinePath(createEllipse(50, -58, 35, 39), '#2040C0', ALERT, 12),
    strokePath('M27-84L73-32', ALERT, 10),
    drawLines('M14-70Q22-98 50-102', 5, '#FFFFFF'),
  ];
}

function drawCone(): Drawing {
  return drawForm('M-36 0V-10H-26L-6-96H6L26-10H36V0Z', CONE, 10, {
    pattern: fillPath('M-30-32H30V-48H-30ZM-30-60H30V-72H-30Z', '#FFFFFF', 0.9),
  });
}

function drawSignArm(): Drawing {
  return [
    drawForm('M206-110L250-124L292-30L250-10Z', STEEL, 14),
    drawJoint(268, -16, 28),
    drawAt(318, -40, 2, 1, [
      drawForm('M-7-230H7V220L0 250L-7 220Z', STEEL, 5),
      drawForm(createRectangle(-50, -326, 100, 106, 14), createMaterial('#2868F0', RIM), 10, {
        pattern: [
          strokePath(createRectangle(-42, -318, 84, 90, 9), '#FFFFFF', 4),
          strokePath('M-14-244V-300H4C30-300 30-268 4-268H-14', '#FFFFFF', 13),
        ],
      }),
    ]),
    drawForm('M240-10L280-44L318 0L306 50L262 44Z', ARMOR, 16, { glints: 'M252-10L278-32' }),
    drawAt(272, 24, 84, 0.72, drawPosedHand('fist', STEEL)),
    drawAt(214, -180, 18, 0.9, drawCone()),
    drawForm('M146-176L214-194L278-156L290-90L220-76L166-112Z', CLAMP, 22, {
      pattern: drawHazardStripes(240, -98, -8),
      glints: 'M160-170L212-184',
      lines: 'M214-192L226-120',
    }),
  ];
}

function drawLibrary(): Drawing {
  return [
    drawForm('M-62-30H62V44H-62Z', createMaterial('#8C6C70'), 6, {
      pattern: fillPath('M-44-14H44V26H-44Z', '#FFD878'),
    }),
    drawForms(
      range(-62, 60, 28).map((x) => createRectangle(x, -28, 13, 70)),
      BONE,
      4,
    ),
    drawForms(['M-74-26V-36L0-72L74-36V-26Z', 'M-70 40H70V48H80V58H-80V48H-70Z'], BONE, 5),
    outlinePath('M0-50Q-8-56-16-52V-38Q-8-42 0-36Q8-42 16-38V-52Q8-56 0-50V-36', '#FFFFFF', INK, 2),
  ];
}

function drawClampArm(): Drawing {
  const jaw = [
    drawForm(
      'M-10-30L10-120L-70-176L-176-150L-214-84L-168-106L-156-88L-138-114L-120-98L-104-120L-76-118L-48-94L-56-36Z',
      CLAMP,
      18,
      {
        pattern: drawHazardStripes(-110, -152, -14),
        lines: 'M-70-170L-76-120',
        glints: 'M-60-160L0-118',
      },
    ),
    drawJoint(-22, -104, 20),
  ];
  return [
    drawForm('M-100-120L-44-90L-84-6L-140-40Z', STEEL, 16),
    drawAt(-108, -176, -28, 0.9, drawCone()),
    drawForm('M-166-140L-104-192L-40-176L-34-118L-84-80L-160-84Z', CLAMP, 20, {
      pattern: drawHazardStripes(-100, -98, -6),
      glints: 'M-154-138L-104-180',
    }),
    drawForm('M-150-56L-84-60L-46-6L-70 70L-150 90L-200 10Z', ARMOR, 26, {
      lights: 'M-150-56L-84-60L-100-30L-170-10Z',
      lines: 'M-100-30L-66 20',
    }),
    drawAt(-140, 36, -14, 1.04, [
      drawAt(-134, 4, 0, 1.1, drawLibrary()),
      applyTransform('rotate(-13)', jaw),
      applyTransform('scale(1 -1) rotate(-11)', jaw),
      drawJoint(0, 0, 56),
      drawNeon(createEllipse(0, 0, 43), ALERT, 4),
    ]),
  ];
}

function drawHead(): Drawing {
  const dial = 'M-66-18C-70-108 66-108 62-18Z';
  const ticks = range(-70, 71, 20).map((angle) =>
    drawAt(-2, -18, angle, 1, strokePath('M0-52V-62', INK, 3)),
  );
  return [
    drawForm('M-28 60H38V106H-28Z', FRAME, 10),
    drawForm('M-82-14C-92-134 104-138 98-14L84 40L40 88H-34L-72 40Z', STEEL, 20, {
      shadows: 'M70-80Q100-50 98-14L84 40L40 88H24L66 34Q88-30 70-80Z',
      glints: 'M-68-60Q-48-96-8-100',
    }),
    outlinePath(dial, '#FFF4D0', INK, 4),
    clipToPath(dial, [
      fillPath('M-2-18L20-100H80V-18Z', ALERT),
      ticks,
      fillPath('M-60-20L-10-96H8L-42-20Z', '#FFFFFF', 0.5),
    ]),
    fillPath('M-10-18L44-66L4-14Z', INK),
    fillPath('M-74-8L-4 4L74-10L62 32L-4 40L-64 32Z', INK),
    [-38, 34].map((x) => drawGlow(x, 16, 52, 32, ALERT, 0.9)),
    outlinePath('M-62 3L-14 18L-22 28L-54 23ZM62 1L6 18L14 28L52 23Z', '#FFF0E8', ALERT, 4),
    drawForm('M-40 44L-4 34L38 44L26 90L-4 100L-30 90Z', ARMOR, 8, {
      pattern: strokePath('M-4 50V84M-20 54V78M14 54V78', INK, 6),
    }),
    drawForm('M94-10H112V-30H126V34H112V14H90Z', CLAMP, 5),
  ];
}

export default function drawMeterTyrant(): Drawing {
  const tickets = sampleCurve('M-170 250Q-260 290-330 250', 3).map(({ point, ratio }) =>
    drawAt(...point, ratio * 70 - 30, 0.7 + ratio * 0.3, drawSlip(ALERT)),
  );
  return [
    drawLines('M-370 340L376 310M-370 372L376 334', 16, CLAMP.base),
    addContour([
      tickets,
      drawLegs(),
      drawAt(4, 14, -5, 0.97, [
        drawBarrierWings(),
        drawTorso(),
        drawSignArm(),
        drawAt(38, -232, -7, 1.04, drawHead()),
        drawClampArm(),
      ]),
    ]),
  ];
}
