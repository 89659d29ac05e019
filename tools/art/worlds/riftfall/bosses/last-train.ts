import {
  addContour,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createRectangle,
  fillPath,
  INK,
  outlinePath,
  sampleSpine,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawEye, drawTeeth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import {
  BRASS,
  createMaterial,
  drawForm,
  drawForms,
  STEEL,
  type Material,
} from '../../../parts/form';
import { drawFlare, drawNeon } from '../../../parts/glows';
import { drawLightning } from '../../../parts/lightning';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';

const RIM = '#8CF0FF';
const LIVERY = createMaterial('#1FA598', RIM);
const CREAM = createMaterial('#F2E4C2', RIM);
const CHITIN = createMaterial('#F0683C', '#FFD08A');
const IRON = createMaterial('#4C4874', RIM);
const LAMPLIGHT = createLinearGradient([
  [0, '#FFF8D2'],
  [1, '#FFA62E'],
]);
const SPINE =
  '-340 210 26, -250 274 42, -110 292 58, 50 276 76, 196 210 96, 250 70 118, 186 -76 140, 30 -150 164';

function drawLeg(material: Material): Drawing {
  return [
    drawForm('M-12 36L4 32Q16 62-2 100Q-2 64-12 36Z', material, 4),
    drawForm('M-6-4H8L6 34L-4 44L-14 34Z', material, 4),
  ];
}

/** 100 high, with the direction of travel to the left. */
function drawCarriage(): Drawing {
  const windows = [-42, -12, 18].map((left) => createRectangle(left, -26, 24, 30, 4)).join('');
  return [
    [-30, 22].map((x) =>
      drawAt(x, -40, 196 + x / 3, 0.62, drawLeg(createMaterial(CHITIN.shadow, RIM))),
    ),
    [-38, 0, 38].map((x) => drawAt(x, 42, 12 - x / 5, 0.8, drawLeg(CHITIN))),
    drawForm('M-54-38Q-52-52-36-53H36Q52-52 54-38L50 48H-50Z', LIVERY, 12, {
      pattern: [
        fillPath('M-60-34H60V12H-60Z', CREAM.base),
        fillPath('M-60 20H60V26H-60Z', CHITIN.base),
        outlinePath(windows, LAMPLIGHT, INK, 2.4),
        fillPath(`${createEllipse(0, -11, 5)}M-9 4Q0-14 9 4Z`, '#7A3A2A'),
      ],
      shadows: 'M-60 36H60V60H-60Z',
      glints: 'M-42-44L30-45',
    }),
  ];
}

function drawCarriages(): Drawing {
  return [
    drawForm(
      createLimb(
        '-340 210 14, -250 274 26, -110 292 40, 50 276 54, 196 210 70, 250 70 88, 186 -76 104, 30 -150 120',
      ),
      IRON,
      12,
    ),
    [0.01, 0.065, 0.12, 0.175, 0.235, 0.3, 0.37, 0.45, 0.545, 0.665, 0.81, 0.94].map((ratio) => {
      const { x, y, angle, width } = sampleSpine(parseSpine(SPINE), ratio);
      // The body twists as it rears, so the rear carriages still run on their legs.
      return drawAt(x, y, ratio < 0.5 ? angle : angle + 180, width / 100, drawCarriage());
    }),
  ];
}

function drawInterior(): Drawing {
  const mouth = 'M-124 10H84L70 150L-20 176L-104 150Z';
  const straps = [-62, -22, 18].map((x) => `M${x} 30V78${createEllipse(x, 86, 8)}`).join('');
  return [
    outlinePath(
      mouth,
      createRadialGradient([
        [0.1, '#FFFBE0'],
        [0.6, '#FFB030'],
        [1, '#B8302A'],
      ]),
      INK,
      5,
    ),
    fillPath('M-104 100L-58 108V126L-100 150ZM72 100L16 108V126L68 150Z', '#A01E3C'),
    strokePath(straps, '#6A2420', 3.5),
  ];
}

function drawMandible(): Drawing {
  return drawForm(
    'M0-20Q56-10 66 50Q68 130-24 176Q14 134 16 108L-6 106L18 82L-4 66L16 50Q10 26-14 20Z',
    CHITIN,
    14,
    { glints: 'M22-4Q52 14 54 56', lines: 'M16 50Q40 52 64 40' },
  );
}

function drawHeadlamp(x: number): Drawing {
  return [
    drawForm(createEllipse(x, -2, 21), BRASS, 5),
    fillPath(createEllipse(x, -2, 14), '#FFFFFF'),
    drawFlare(x, -2, 50, '#FFE9A0'),
  ];
}

function drawCab(): Drawing {
  return [
    drawForms(
      [
        createLimb('-70 -130 14, -110 -186 10, -170 -196 7, -220 -160 0'),
        createLimb('30 -140 14, 60 -196 10, 130 -206 7, 200 -180 0'),
      ],
      CHITIN,
    ),
    drawForm('M40-150Q120-150 156-108L164 60L84 120Z', LIVERY, 26, {
      pattern: [
        fillPath('M60-90L170-76V-6L60 6Z', CREAM.shadow),
        outlinePath('M112-72L146-68V-14L114-10Z', LAMPLIGHT, INK, 3),
      ],
    }),
    drawInterior(),
    drawTeeth('M-98 150Q-20 186 64 150', 7, -36, 20, STEEL),
    drawForm('M-116 138L-20 166L82 138L66 186L-26 232L-104 184Z', IRON, 10, {
      glints:
        'M-96 152L-88 186M-70 160L-66 198M-44 168L-44 210M-20 172L-24 222M8 166L2 208M34 160L26 196M60 152L50 184',
    }),
    drawTeeth('M-110 24Q-22 52 74 24', 8, 38, 21, STEEL),
    drawForm('M-128-96Q-120-150-30-158Q70-160 94-104L104 22L-24 46L-138 22Z', LIVERY, 20, {
      pattern: [
        fillPath('M-140-104Q-24-120 104-104V-40L-24 34L-140-40Z', CREAM.base),
        strokePath('M-140-36L-24 36L104-36', CHITIN.base, 9),
      ],
      shadows: 'M74-120L110-110V30L80 30Z',
      lines: 'M-26-100L-24 44',
      glints: 'M-112-116Q-96-142-60-147',
    }),
    outlinePath('M-124-98L-34-62V-28L-120-42ZM84-100L-16-62V-28L82-42Z', '#241838', INK, 4),
    drawAt(32, -58, 2, 1.02, drawEye('#FFB52B')),
    drawAt(-78, -58, -2, 0.9, flipHorizontally(drawEye('#FFB52B'))),
    outlinePath(createRectangle(-72, -142, 98, 36, 6), '#1C1430', BRASS.base, 3),
    drawNeon(
      'M-61-133h11v18h-11ZM-42-133h11v18h-11ZM-23-128v1M-23-120v1M-15-133h11v18h-11ZM4-133v10h11m0-10v18',
      '#FF8A2B',
      2,
    ),
    drawAt(94, 30, -4, 1, drawMandible()),
    drawAt(-130, 30, 8, 0.9, flipHorizontally(drawMandible())),
    [-104, 66].map(drawHeadlamp),
  ];
}

function drawRails(): Drawing {
  const sleepers = sampleCurve('M-356 230C-240 380 140 400 320 200', 26).map(
    ({ point, angle, ratio }) =>
      drawAt(
        ...point,
        angle,
        0.4 + Math.sin(ratio * Math.PI) * 0.6,
        fillPath('M-5-26H5V26H-5Z', '#4C78B8'),
      ),
  );
  return [
    drawLines('M-376 206C-250 390 150 410 346 170', 62, '#222C68'),
    sleepers,
    drawLines('M-376 206C-250 370 150 386 346 170M-376 206C-250 412 160 434 346 170', 6, RIM),
  ];
}

export default function drawLastTrain(): Drawing {
  return [
    drawRails(),
    addContour([drawCarriages(), drawAt(-96, -122, 11, 1.06, drawCab())]),
    drawLightning('M146-270Q250-340 350-270', RIM),
    drawLightning('M-292-330Q-330-280-330-170', RIM),
    drawSparks(6, 8, [-280, 140, 60, 210], '#FFD98A'),
  ];
}
