import { addContour, applyTransform, createEllipse, strokePath, type Drawing } from '@tokkun/art';

import { drawWavyFlames } from '../../../parts/flames';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawBillows, drawShockRing } from '../parts/effects';
import { drawGlowingEye, drawMouth } from '../parts/face';
import { drawFist } from '../parts/hands';
import { drawGalaxy, drawOrrery, drawPlanet } from '../parts/homeworld';
import { createPainter } from '../parts/painter';
import { drawTug } from '../parts/props';

const RIM = '#8FE9FF';
const paintSkin = createPainter('#E0A050', RIM, '#6A3058');
const paintCloud = createPainter('#F8FAFF', RIM, '#9C9CD8');
const paintRobe = createPainter('#2C8C8C', RIM);

function drawRiverTattoo(path: string): Drawing {
  return [strokePath(path, '#1EB8FF', 10, 0.5), strokePath(path, '#E8FFFF', 3.5)];
}

function drawLegs(): Drawing {
  return [
    paintSkin('M200 260L250 236Q280 280 290 310L336 330Q340 346 316 346H252Q230 300 200 260Z', {
      lines: 'M310 328Q314 336 312 346M294 326Q298 336 296 346',
    }),
    paintSkin('M-130 250H-60Q-56 300-76 330L-70 360H-170Q-176 342-150 336L-120 322Z', {
      lines: 'M-150 342Q-154 350-152 360M-134 340Q-138 350-136 360',
    }),
    paintRobe(
      'M-10 140L160 120C210 150 260 200 268 246L200 290C160 260 120 240 80 236C30 250-20 256-48 284L-146 268C-150 200-80 160-10 140Z',
      {
        depth: 26,
        shadow: 'M60 160Q90 200 80 240L30 250Q70 210 60 160Z',
        lines: 'M-110 240Q-60 190 10 180M130 170Q190 200 220 256M-70 250Q-30 216 20 210',
      },
    ),
    createPainter('#D8344C', RIM)(
      'M-14 132Q80 150 164 108L176 136C240 120 290 170 366 130L346 170L372 190C290 210 240 150 172 152Q80 190-18 166Z',
      { depth: 10, lines: 'M10 152Q90 164 160 130M220 146Q280 176 336 168' },
    ),
  ];
}

function drawTorso(): Drawing {
  return [
    paintSkin(
      'M-160-30C-120-110 80-120 170-50C196 10 170 70 160 124Q80 160-10 140C-50 90-150 60-160-30Z',
      {
        depth: 34,
        shadow: 'M-60-100H40Q60 0 120 60Q130 110 110 150H-60Z',
        detail: drawRiverTattoo('M60-80L80-40L70-10L104 20M80-40L104-34'),
        lines: 'M50 40Q110 60 160 10M90 84Q120 86 146 70M96 114Q120 114 144 102',
      },
    ),
    paintSkin('M190-50C230-50 270-10 290 10L344 20Q356 70 316 86C260 90 200 60 160 24Z', {
      depth: 22,
      lines: 'M206 30Q250 50 286 20',
      detail: drawRiverTattoo('M216-16L240 6L268 8L290 40'),
    }),
    paintSkin('M284 40C270-10 300-60 306-104L346-100C366-50 372 20 346 70Q304 84 284 40Z', {
      depth: 20,
      lines: 'M326-60Q334-10 318 30',
      detail: strokePath('M296-78L360-72', '#F7BE3A', 20),
    }),
    paintSkin(
      'M304-88C280-96 250-104 236-126Q240-144 262-134L280-128L244-176Q246-198 266-186L286-164L262-214Q268-234 286-218L308-178L294-226Q304-242 318-222L330-180L328-208Q342-218 348-196C360-160 360-124 350-88Z',
      {
        depth: 14,
        lines:
          'M286-164Q294-152 300-144M308-178Q314-164 318-152M330-180Q334-168 334-156M306-124Q316-108 320-94',
      },
    ),
    paintSkin('M100-70C140-104 206-86 222-36Q216 14 172 28Q112-4 100-70Z', {
      depth: 22,
      light: 'M124-66Q160-90 192-62Q160-68 138-44Z',
      detail: strokePath(
        `${createEllipse(166, -30, 24)}${createEllipse(166, -30, 8)}M130-14L204-48`,
        RIM,
        3.5,
      ),
    }),
  ];
}

function drawPunch(): Drawing {
  return [
    paintSkin('M-110-60C-180-80-250-20-290 70L-160 150C-120 100-80 30-110-60Z', {
      depth: 30,
      shadow: 'M-140-70Q-170 20-130 120L-60 60V-70Z',
      lines: 'M-220-10Q-170-14-136 26',
      detail: drawRiverTattoo('M-150-56L-176-30L-204-24L-230 14M-176-30L-172 4'),
    }),
    paintRobe(createEllipse(-226, 104, 98, 96), { gloss: 4 }),
    applyTransform('translate(-240 126) rotate(-12) scale(1.14)', [
      drawFist(paintSkin),
      drawRiverTattoo(
        'M-34-76L-26-52L-36-30L-28-6M22-84L14-60L26-36L18-10M14-60L0-48M72-70L64-46L72-22',
      ),
    ]),
  ];
}

function drawHead(): Drawing {
  return [
    paintSkin('M-58-30C-66-110 56-120 66-36Q86-40 80-10Q76 10 62 12L40 60H-44L-60 10Z', {
      depth: 14,
      light: 'M-40-66Q-20-94 16-86Q-14-80-28-56Z',
      shadow: 'M-60-26L-10-8L64-34V0L-10 8L-60 4Z',
      lines:
        'M-36-56Q-4-66 32-58M-30-44Q-4-52 26-46M-14-36Q-12-26-14-16M-2-36Q-4-26-2-16M18 12Q36 16 50 6',
    }),
    paintCloud(
      'M-58 10L-30 36H30L64 6C84 50 80 90 110 120C130 140 160 140 180 130C170 166 130 170 110 164Q124 196 156 206C100 216 70 196 50 176Q50 206 66 228C0 206-20 160-30 136L-44 156C-70 110-70 60-58 10Z',
      { depth: 16, lines: 'M-34 84Q-20 160 30 196M10 96Q20 140 50 176M44 70Q60 140 110 164' },
    ),
    drawMouth(
      'M-48 44H40Q30 96-8 98Q-42 92-48 44Z',
      'M-50 40H42V62Q-8 82-50 64Z',
      createEllipse(-8, 98, 20, 13),
    ),
    paintCloud(
      'M-10 26C30 16 50 50 104 46C80 80 20 70-10 46C-34 72-80 80-108 52C-60 52-46 18-10 26Z',
      { depth: 8, lines: 'M6 36Q40 60 76 58M-24 38Q-50 62-80 62' },
    ),
    paintSkin('M-16-10H-2L12 22Q-8 40-32 24Z', { depth: 7 }),
    applyTransforms(
      ['translate(26 -8) scale(.68 .6)', 'translate(-38 -6) scale(-.52 .56)'],
      drawGlowingEye('#4DE4FF'),
    ),
    paintCloud(
      'M-2-14Q20-48 60-48L104-66L84-40L104-36Q50-30-2-14ZM-18-12Q-34-42-62-42L-100-58L-84-34L-102-28Q-56-28-18-12Z',
      { depth: 5 },
    ),
  ];
}

export default function drawOldManHomeworld(): Drawing {
  const moon = createPainter('#D8D4F0', RIM)(createEllipse(0, 0, 34), {
    depth: 14,
    shadow: createEllipse(-10, -8, 8) + createEllipse(8, 12, 5),
  });
  return [
    drawOrrery(),
    drawGalaxy(),
    applyTransform('translate(10 -200) rotate(12)', [
      drawShockRing(376, 90, 40, '#FFE0A0'),
      drawShockRing(322, 68, 14, RIM),
    ]),
    applyTransform('translate(96 -142)', drawPlanet()),
    drawWavyFlames(
      [
        [-300, 100, -340, -110, 120, 18],
        [-230, 60, -200, -170, 130, -18],
        [-270, 190, -90, 250, 110, 12],
        [-310, 160, -372, 10, 90, 8],
      ],
      ['#2C3CC8', '#2CA8FF', '#DFFFFF'],
    ),
    addContour([drawLegs(), drawTorso(), drawPunch()], 4),
    drawBillows(
      9,
      40,
      [
        [-340, 310, 44],
        [-170, 322, 104],
        [0, 340, 64],
        [170, 326, 84],
        [290, 312, 116],
        [344, 300, 56],
      ],
      ['#3C2CA0', '#8C5CE8', '#E8B0FF'],
    ),
    drawSpecks(14, 60, [-300, 300, 340, 360], '#FFFFFF', 2.6),
    addContour(applyTransform('translate(-50 -92) rotate(-4) scale(1.1)', drawHead()), 3),
    addContour(applyTransforms(['translate(-230 -330)', 'translate(330 -310) scale(.6)'], moon), 2),
    applyTransforms(
      [
        'translate(40 296) rotate(-8) scale(.6)',
        'translate(120 326) rotate(-8) scale(.36)',
        'translate(-270 -160) rotate(-14) scale(.36)',
      ],
      drawTug(),
    ),
  ];
}
