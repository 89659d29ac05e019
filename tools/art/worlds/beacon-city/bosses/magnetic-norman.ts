import {
  addContour,
  addMirror,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import {
  BRASS,
  createMaterial,
  createTintedMaterial,
  drawForm,
  drawForms,
  STEEL,
} from '../../../parts/form';
import { drawNeon } from '../../../parts/glows';
import { drawLightning } from '../../../parts/lightning';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawLatchKey } from '../parts/streetProps';
import { drawGrin, drawTurnedEyes, drawVillainEye } from '../parts/villainFaces';
import { drawPosedHand } from '../parts/villainHands';

const RIM = '#88E4FF';
const MAGNET = createMaterial('#F03444', '#FFC0A8');
const SKIN = createTintedMaterial('#FFDCC0', '#D88898', RIM);
const SUIT = createMaterial('#4468C8', RIM);
const KNIT = createTintedMaterial('#FFCC50', '#C86830', RIM);
const HAIR = createTintedMaterial('#F0F4FF', '#8898E0', RIM);
const GIRDER = createMaterial('#48A890', RIM);

function drawSpoon(): Drawing {
  return [
    outlinePath(
      'M-5 0L-2-58C-22-66-16-104 0-106C16-104 22-66 2-58L5 0Q0 6-5 0Z',
      STEEL.light,
      INK,
      2.4,
    ),
    fillPath('M-2-98C-14-90-12-70 0-66C-6-76-6-88-2-98Z', STEEL.shadow),
  ];
}

function drawMagneticField(): Drawing {
  const disc = createEllipse(0, 0, 300);
  const fieldLines = [60, 100, 150, 220, 340].map((radius) =>
    createEllipse(radius + 20, 0, radius, radius * 1.1),
  );
  const spoons = range(-190, 1, 10).map((angle, index) =>
    drawAt(...getPolarPoint([0, 0], index % 2 ? 160 : 196, angle), angle + 90, 1.25, drawSpoon()),
  );
  return drawAt(0, -50, 0, 1, [
    outlinePath(
      disc,
      createRadialGradient([
        [0.2, '#58C8FF'],
        [0.6, '#2840B0'],
        [1, '#1C1860'],
      ]),
      RIM,
      4,
    ),
    clipToPath(disc, addMirror(strokePath(fieldLines.join(''), RIM, 3, 0.5))),
    spoons,
  ]);
}

function drawMagnet(): Drawing {
  return [
    drawForm(
      'M-152-318L-92-306Q-140-130 0-122Q140-130 92-306L152-318Q236-60 0-50Q-236-60-152-318Z',
      MAGNET,
      20,
      {
        pattern: [
          outlinePath(
            'M-200-340H200V-254L100-246H-100L-200-254Z',
            createLinearGradient([
              [0, '#FFFFFF'],
              [1, STEEL.base],
            ]),
            INK,
            3,
          ),
        ],
        glints: 'M-158-230Q-160-130-90-92',
        shadows: 'M-106-308Q-156-116 0-110V-124Q-140-130-92-306Z',
      },
    ),
    drawAt(-70, -92, 20, 0.7, drawLatchKey(BRASS)),
    drawAt(54, -84, -14, 0.7, drawLatchKey(STEEL)),
    drawAt(112, -116, -40, 0.7, drawLatchKey(BRASS)),
  ];
}

function drawLegs(): Drawing {
  return [
    drawForm('M106 236L140 218L170 262L166 316Q140 312 130 276Z', STEEL, 9),
    drawForm('M0 70L70 52Q112 110 108 166L54 190Q10 140 0 70Z', SUIT, 22, {
      shadows: 'M0 60H90L96 104L20 130Z',
    }),
    drawForm('M52 180L76 146L112 158Q146 190 146 232L108 254Q66 226 52 180Z', MAGNET, 14, {
      glints: 'M70 182Q80 214 106 234',
    }),
    drawForm('M-66 204L-26 196L-14 246L-48 296Q-70 280-62 246Z', STEEL, 9),
    drawForm('M-62 48L24 78Q-4 134-76 150L-122 104Q-106 64-62 48Z', SUIT, 20, {
      lines: 'M-30 90Q-56 100-76 120',
    }),
    drawForm('M-130 112L-104 78L-62 104Q-20 146-22 208L-70 220Q-118 176-130 112Z', MAGNET, 18, {
      glints: 'M-112 114Q-104 164-72 200',
      lines: 'M-124 134Q-90 146-60 112',
    }),
  ];
}

function drawBody(): Drawing {
  const argyle = range(-100, 120, 44)
    .map((x) => `M${x}-40l22 36l-22 36l-22-36Z`)
    .join('');
  return [
    applyTransform('translate(0 -12) scale(1 1.22)', drawLegs()),
    drawForm('M-112-130H112Q116-30 66 30L72 66Q0 92-66 66L-62 30Q-116-30-112-130Z', KNIT, 26, {
      pattern: fillPath(argyle, '#A85830'),
    }),
    drawForm('M-68 52Q0 74 72 52L74 74Q0 98-70 74Z', STEEL, 6),
  ];
}

function drawTrolley(): Drawing {
  const bars = range(0, 7)
    .map((index) => `M${-70 + index * 23} ${-44 + index * 2}L${-52 + index * 18} 34`)
    .join('');
  const frame = 'M-100-64H-78L-52 34H58L70-32L-72-44M-52 34L-62 66H60';
  return [
    strokePath(`${bars}M-64-18L66-10M-58 8L62 12`, STEEL.base, 3),
    strokePath(frame, INK, 11),
    strokePath(frame, STEEL.light, 6),
    drawForms([createEllipse(-50, 80, 11), createEllipse(50, 80, 11)], MAGNET, 4),
  ];
}

function drawArms(): Drawing {
  return [
    drawForm('M96-96Q150-110 172-56L196-24L160 16Q110-14 92-50Z', SUIT, 16),
    drawAt(282, 126, 36, 0.95, drawTrolley()),
    drawAt(210, -2, 116, 0.6, drawPosedHand('fist', STEEL)),
    drawForm('M168-56L226-24L206 26L140 6Z', MAGNET, 12, { glints: 'M172-42L212-20' }),
    drawForm('M-96-100Q-156-108-180-50L-200 0L-136 34Q-100-10-88-50Z', SUIT, 18, {
      lines: 'M-160-50Q-136-48-116-26',
    }),
    drawForm('M-186-34Q-130-30-122 30L-170 96Q-240 86-246 20Z', MAGNET, 20, {
      glints: 'M-226 14L-186-20',
    }),
    drawAt(-200, 48, -112, 1.08, flipHorizontally(drawPosedHand('clutch', STEEL))),
    drawNeon(createEllipse(-254, 70, 17), RIM, 5),
  ];
}

function drawHead(): Drawing {
  const spectacles = 'M-6-6V14Q22 26 52 12V-12M-24-4V14Q-44 24-66 12V-10M-24 0H-6M52-8L66-12';
  return [
    drawForm(
      'M-60 20Q-100-10-104-56L-82-44Q-100-90-74-124L-60-96Q-50-140-4-150L-12-120Q30-146 78-126L50-108Q92-100 108-62L80-66Q96-30 66 20Z',
      HAIR,
      16,
      { lines: 'M-60-96Q-54-76-44-64M-12-120Q-22-100-20-80M50-108Q30-100 18-82' },
    ),
    drawForm('M-20 60H44L50 120H-24Z', SKIN, 8, { shadows: 'M-30 60H50V80L-30 120Z' }),
    drawForm(
      'M-58-46Q-66-20-61 0Q-66 20-58 38Q-48 72-24 92Q-10 96 4 90Q40 72 54 38Q72 34 74 4Q72-10 62-6L54-66H-50Z',
      SKIN,
      10,
      {
        pattern: fillPath('M-70-70H70V-4Q20 30-14 6Q-40 26-70 10Z', '#8060B8', 0.5),
        lines: 'M-18 16L-28 36M-28 36L-16 40M58 22Q68 14 66 2',
      },
    ),
    drawTurnedEyes(drawAt(0, 0, -6, 1.05, drawVillainEye('sly', '#50E8FF', '#141848'))),
    drawLines('M-8-10L50-32M-24-10L-62-28', 8),
    drawGrin(
      'M-40 54Q-4 56 38 40Q28 72-8 74Q-30 72-40 54Z',
      'M-36 62Q-4 68 14 58L20 64L24 54L32 50',
    ),
    drawLines('M34 10Q46 30 44 52', 6, '#A8F0FF'),
    strokePath(spectacles, '#B82038', 4),
    drawForm(
      'M-66-20Q-76-84-10-90Q66-92 66-10L48-48L40-30L22-56Q10-30-18-14L-14-52Q-34-46-42-28L-48-48Z',
      HAIR,
      7,
    ),
  ];
}

function drawBridgeHalf(): Drawing {
  const truss = `M0 0H230M20-40H210${range(0, 200, 46)
    .map((x) => `M${x} 0l23-40l23 40`)
    .join('')}M20-40L-6-56`;
  return [
    strokePath(truss, GIRDER.base, 8),
    drawAt(-1, -2, 0, 1, strokePath(truss, GIRDER.light, 2)),
    drawForm('M-14-4H236V20H4L-6 12L4 6Z', GIRDER, 7),
  ];
}

function drawBridge(): Drawing {
  return addMirror([
    drawAt(110, 272, 15, 1, drawBridgeHalf()),
    drawForm(
      'M312 376V290L304 284L336 246L368 284L360 290V376Z',
      createMaterial('#C8B8B0', RIM),
      12,
      { shadows: 'M328 330V306Q336 292 344 306V330Z' },
    ),
  ]);
}

export default function drawMagneticNorman(): Drawing {
  const figure = [drawBody(), drawArms(), drawAt(4, -224, 4, 1, drawHead()), drawMagnet()];
  return [
    addContour([drawMagneticField(), drawBridge()]),
    addContour(drawAt(14, 4, -12, 0.98, figure)),
    drawLightning('M-170-280Q-270-210-270-60', RIM, 10),
    drawLightning('M90-320Q220-280 250-140', RIM, 10),
  ];
}
