import {
  addContour,
  applyTransform,
  createEllipse,
  createRadialGradient,
  createStar,
  fillPath,
  INK,
  sampleSpine,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawMouth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawSerpent } from '../parts/creatures';
import { drawBeastEye, drawFace, drawLashedEye, drawLips } from '../parts/faces';
import { BECKONING_HAND, drawCurseHand, PINCHING_HAND } from '../parts/hands';
import { CRIMSON, PAPER } from '../parts/stationery';
import { drawTown } from '../parts/town';

const RIM = '#C4FF9C';
const SCALES = createMaterial('#38B484', RIM);
const DARK_SCALES = createMaterial('#2A8088', RIM);
const SILK = createMaterial('#A03CA8', '#FFB8E8');
const LACE = createMaterial('#46307C', '#FFB8E8');
const SKIN = createMaterial('#E0F0D8', RIM);
const STONE = createMaterial('#E0E0EC');

const LOST_CROWN = drawForm('M-14-20L-20-52L-4-38L6-58L14-38L30-50L24-18Z', BRASS, 5);
const BRIDAL_VEIL = [
  drawForm('M0-26Q60-36 74 44L54 36L44 52Q34 0 0-26Z', BONE, 7),
  drawForm(createStar(6, -26, 15, 9, 6), CRIMSON, 3),
];
const EYE_PATCH = [
  strokePath('M-22-20L24 6', INK, 4),
  fillPath(createEllipse(-4, -8, 14, 12), INK),
];
const MOURNING_HAT = drawForm('M-24-18L-10-26L-12-62H26L22-26L38-18Z', LACE, 6, {
  pattern: strokePath('M-12-32H24', CRIMSON.base, 7),
});
const SAILOR_CAP = drawForm('M-14-20L-24-38Q6-52 36-36L26-16Z', BONE, 5, {
  pattern: strokePath('M-16-22L28-19', '#3464D8', 9),
});

/** Each serpent's spine, and the relic of its troubled past. */
const SERPENTS: [spine: string, relic: Drawing][] = [
  ['-30 -160 34, -120 -140 36, -196 -150 32, -246 -100 30, -298 -100 26', SAILOR_CAP],
  ['40 -160 34, 130 -130 36, 200 -136 32, 256 -110 30, 306 -108 24', null],
  ['-30 -190 34, -120 -180 36, -170 -220 32, -230 -196 30, -286 -216 26', BRIDAL_VEIL],
  ['40 -190 34, 130 -170 36, 190 -214 32, 250 -186 30, 300 -204 26', MOURNING_HAT],
  ['-20 -210 34, -90 -240 36, -120 -290 30, -190 -304 26', LOST_CROWN],
  ['30 -210 34, 110 -230 36, 160 -280 30, 226 -290 26', EYE_PATCH],
  ['0 -210 32, 10 -280 30, -10 -326 26, -50 -338 24', null],
  ['20 -210 32, 56 -270 30, 66 -324 26, 106 -340 24', null],
  ['-40 -170 30, -76 -116 28, -130 -100 24, -176 -54 22', null],
];

function drawHairSerpent([spineText, relic]: [string, Drawing], index: number): Drawing {
  const spine = parseSpine(spineText);
  const { x, y, width } = sampleSpine(spine, 1);
  const skin = index % 4 < 2 ? DARK_SCALES : SCALES;
  const head = [
    drawMouth('M-46 2L8 0L-34 28Z'),
    drawLines('M-14 12Q-50 12-62 26M-46 16L-66 12', 4, CRIMSON.light),
    fillPath('M-44 2L-38 20L-33 2Z', BONE.base),
    drawForm(
      'M-52-2Q-44-18-18-22Q14-32 30-8Q34 14 12 22L-30 36L-38 28Q-10 20 0 4Q-24 8-52-2Z',
      skin,
      7,
      { glints: 'M-42-8L-24-16' },
    ),
    drawAt(-4, -9, 0, 0.32, drawBeastEye('#FFE04A')),
    relic,
  ];
  return [
    drawSerpent(spine, skin, PAPER, 12),
    drawAt(x, y, 0, width / 24, x > 0 ? flipHorizontally(head) : head),
  ];
}

function drawGown(): Drawing {
  const leftHem = 'M40 90Q-10 170-110 190Q-180 230-270 180';
  const rightHem = 'M40 90Q60 190 170 206Q240 236 310 180';
  return [
    drawSerpent(
      parseSpine('-352 130 0, -326 190 36, -290 270 66, -180 290 96, 0 250 120, 200 230 110'),
      DARK_SCALES,
      LACE,
      20,
    ),
    drawSerpent(
      parseSpine(
        '-60 180 124, -30 280 120, 110 312 108, 260 280 88, 336 196 60, 326 110 36, 354 50 0',
      ),
      SCALES,
      LACE,
      28,
    ),
    drawForm(
      'M0 60H80L300 200L270 236L230 226L196 258L150 236L110 246L80 206L40 220L0 200L-40 230L-90 222L-140 250L-180 228L-236 236L-256 186Z',
      LACE,
      20,
    ),
    drawForm(`${leftHem}C-160 160-150 60 4 50Z`, SILK, 26, {
      shadows: 'M10 80Q-70 170-190 206Q-80 140 10 80Z',
      glints: 'M-40 68Q-100 86-140 134',
      pattern: strokePath(leftHem, BRASS.base, 14),
    }),
    drawForm(`${rightHem}C240 150 210 30 76 40Z`, SILK, 34, {
      shadows: 'M64 80Q110 180 230 214Q120 200 64 80ZM90 66Q180 110 250 190Q160 130 90 66Z',
      glints: 'M110 52Q170 62 204 104',
      pattern: strokePath(rightHem, BRASS.base, 14),
    }),
  ];
}

function drawBodice(): Drawing {
  return [
    drawForm('M-70-64Q-20-76-12-92V-130H26V-96Q44-82 88-84L80-10H-50Z', SKIN, 12, {
      shadows: 'M-14-130H30V-104L-12-88Z',
      lines: 'M-40-62L-4-58M18-60L56-70',
    }),
    drawForm(
      'M-74-52Q-30-56 0-32Q36-66 92-68Q86-14 66 16L84 46L42 100L-4 58L2 28Q-60 0-74-52Z',
      SILK,
      20,
      {
        pattern: [
          fillPath('M-20-40L28-46L48 24L44 100L22 30Z', LACE.base),
          strokePath(
            'M-4-18L32-6L14 16L42 26L28 50M26-24L4 0L38 10L22 32L44 46M-74-50Q-30-54 0-30Q36-64 92-66',
            BRASS.base,
            3.4,
          ),
        ],
        glints: 'M-52-32Q-40-10-20 0',
      },
    ),
    drawForm('M-14-96Q8-88 28-102V-90Q8-76-14-84Z', LACE, 3),
    drawForm(createStar(6, -76, 13, 7), CRIMSON, 3),
  ];
}

function drawArms(): Drawing {
  const fanLeaf = drawForm('M0 0L-15-92Q0-108 15-92Z', PAPER, 5, {
    pattern: strokePath('M-20-90H20', SILK.base, 22),
  });
  return [
    drawAt(-186, 34, -104, 0.92, flipHorizontally(drawCurseHand(BECKONING_HAND, SKIN, SILK))),
    drawForm(
      'M-76-56L-54-20Q-80 20-104 40Q-130 90-176 124L-178 96L-198 100L-188 70L-200 20Q-150 20-122 4Q-104-36-76-56Z',
      LACE,
      14,
      {
        lines: 'M-122 4L-108 24M-136 44Q-150 76-176 96',
        pattern: strokePath('M-200 20L-188 70L-198 100', BRASS.base, 12),
      },
    ),
    drawForm('M88-74Q124-50 140 4L178-22L200 2Q180 50 136 54Q100 20 78-36Z', LACE, 14, {
      lines: 'M140 2L134 28',
    }),
    drawForms(
      [
        'M-58-66Q-104-80-118-28Q-92-4-58-16Q-72-40-58-66Z',
        'M78-82Q126-98 138-48Q114-22 82-30Q92-56 78-82Z',
      ],
      SILK,
      12,
    ),
    range(-10, 120, 18).map((angle) => drawAt(206, 6, angle, 1, fanLeaf)),
    drawAt(176, 14, 70, 0.42, drawCurseHand(PINCHING_HAND, SKIN, SILK)),
  ];
}

function drawHead(): Drawing {
  return [
    drawFace({
      skin: SKIN,
      eye: applyTransform('rotate(-7) scale(1.1 0.82)', drawLashedEye('#FFD22E', '#301848')),
      brows: 'M2-14Q24-34 54-36M-22-14Q-40-30-58-32',
      mouth: drawLips(SILK.shadow, 10),
      markings: strokePath(
        'M34 28q5 8 10 0q5 8 10 0M30 38q5 8 10 0q5 8 10 0M-58 26q4 7 8 0',
        SCALES.base,
        2,
      ),
    }),
    drawForm(
      'M-14-92Q-84-96-80-20Q-80 20-64 46Q-70-10-50-34Q-24-44-14-66Q6-40 50-36Q66-6 56 50Q92 10 84-44Q70-110-14-92Z',
      SCALES,
      11,
      { lines: 'M-14-88Q-56-70-70-20M-8-84Q50-76 72-24', glints: 'M-60-62L-38-82M20-86L52-74' },
    ),
    drawForm(createStar(-14, -62, 15, 7), BRASS, 3),
  ];
}

function drawRootedListener(): Drawing {
  return drawForm(
    'M-8-62V-78H8V-62H14L7-58Q10-50 5-46L14-42L17-20L10-22L8-8Q14 0 28 2L8 3L0-2L-8 4L-28 2Q-12-2-8-8L-10-30L-22-38L-18-52L-14-42L-5-46Q-10-50-7-58L-14-62Z',
    STONE,
    5,
  );
}

export default function drawMadamSubplot(): Drawing {
  return [
    fillPath(
      createEllipse(6, -160, 200),
      createRadialGradient([
        [0.3, '#F4FFC8'],
        [1, '#8C78C8'],
      ]),
    ),
    addContour([
      drawGown(),
      drawBodice(),
      drawArms(),
      SERPENTS.map(drawHairSerpent),
      drawAt(4, -186, 9, 0.96, drawHead()),
      drawTown('M-340 370L-210 376', 5, 1, '#7C74B8'),
      drawTown('M230 376L356 366', 5, 1, '#7C74B8'),
      sampleCurve('M-130 374L150 374', 4).map(({ point }, index) =>
        drawAt(...point, index * 3 - 6, 0.9, drawRootedListener()),
      ),
    ]),
  ];
}
