import {
  addContour,
  createEllipse,
  createTube,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  mixColors,
  outlinePath,
  sampleSpine,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawMouth } from '../../../parts/anatomy';
import { createMaterial, drawForm } from '../../../parts/form';
import { createLobes } from '../../../parts/outlines';
import { parseSpine } from '../../../parts/parsing';
import { drawShards } from '../../../parts/particles';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawClaw, drawHorn } from '../parts/creatures';
import { drawExplorer } from '../parts/miniatures';
import { drawBillow, drawPine } from '../parts/terrain';

const RIM = '#FFC27A';
const SKIN = createMaterial('#E8B48E', '#FFF0D0');
const SLATE = createMaterial('#8496B8', RIM);
const DUST = createMaterial('#E6CDB0');
const CURL = parseSpine(
  '-60 -170 100, 60 -214 150, 186 -130 170, 218 20 166, 136 150 146, -4 196 116, -140 166 84, -226 104 40',
);

function drawSlate(color: string, hasLichen: boolean): Drawing {
  return drawForm(
    'M-30 -30L22 -34L50 -18L54 -10L72 2L44 26L16 34L-30 28Z',
    createMaterial(color, RIM),
    9,
    {
      lights: 'M-30 -30L22 -34L50 -18L72 2L-30 -4Z',
      shadows: 'M-30 -34H6L-4 0L6 34H-30Z',
      pattern: hasLichen && fillPath(createLobes('M10 0L44 -6L36 26L10 26Z', 9), '#B8D050'),
    },
  );
}

/** Rows run from the tail to the head, so that each slate overlaps the one behind it. */
function drawArmor(): Drawing {
  const random = createRandom(5);
  const rows = times(23, (rowIndex) => {
    const { x, y, width, angle } = sampleSpine(CURL, 1 - rowIndex / 22);
    const offsets = rowIndex % 2 ? [-0.36, 0.46, 0.04] : [-0.18, 0.26];
    return offsets.map((offset) =>
      drawAt(
        ...getPolarPoint([x, y], width * offset, angle - 90),
        angle - offset * 64 + random(-6, 6),
        0.4 + width / 210,
        drawSlate(mixColors('#4E5C8C', '#92A8C0', random(0, 1)), random(0, 1) > 0.8),
      ),
    );
  });
  return [drawForm(createTube(CURL), createMaterial(SLATE.deep), 10), rows];
}

function drawBelly(): Drawing {
  const foot = [
    drawCopies('-24 -30 160 0.5, 0 -40 180 0.55, 24 -32 200 0.5', drawClaw()),
    drawForm('M-36 -20Q0 -56 36 -20Q40 30 14 52Q-30 56 -36 -20Z', SKIN, 12, {
      shadows: createEllipse(0, 12, 18, 22),
    }),
  ];
  return [
    drawForm(createEllipse(40, -10, 160, 176), createMaterial('#C4826E'), 40, {
      lines: 'M-60 40Q20 80 110 30M-50 76Q20 110 100 70',
      shadows: 'M-100 -200H200V80Q120 -40 -100 20Z',
    }),
    drawCopies('-110 84 -64 0.85, 30 104 -40 0.9', foot),
  ];
}

function drawArm(): Drawing {
  return [
    drawCopies('-104 -22 116 0.85, -114 2 86 1, -104 24 56 0.85', drawClaw()),
    drawForm('M20 -34Q-30 -14 -70 -26Q-116 -46 -120 0Q-116 44 -70 32Q-10 54 34 22Z', SKIN, 16, {
      lines: 'M-116 -10L-86 -6M-114 14L-86 10',
    }),
    drawCopies('-26 8 176 0.6, 4 -8 176 0.62, 12 18 160 0.62', drawSlate(SLATE.base, false)),
  ];
}

function drawStartledEye(): Drawing {
  return [
    outlinePath('M-32 14C-40 -30 -6 -46 14 -36Q42 -16 34 18Q0 36 -32 14Z', '#FFFDF0', INK, 6),
    drawGlow(-6, -2, 36, 36, '#FF9A20'),
    outlinePath(createEllipse(-8, -2, 14, 17), '#FFA51F', INK, 2.5),
    fillPath(createEllipse(-8, -2, 5, 7), INK),
    fillPath(createEllipse(-14, -11, 4), '#FFFFFF'),
    drawLines('M-26 -60Q6 -44 46 -34M-26 34Q6 46 36 30', 7),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm('M-20 -80Q-10 -10 -90 14Q-160 44 -214 34Q-226 20 -206 8L-120 -70Z', SKIN, 12),
    drawMouth('M-250 -44L-60 -70Q-40 -26 -100 -6Q-160 22 -206 16Q-190 -20 -250 -44Z'),
    drawHorn(
      '-100 -24 24, -190 -6 22, -270 16 19, -326 -10 16, -326 -66 13, -356 -104 9, -340 -140 2',
      createMaterial('#FF6E8E'),
    ),
    drawForm(
      'M-284 -70Q-200 -104 -160 -160C-110 -220 -10 -206 14 -130Q24 -70 -30 -36Q-44 -66 -84 -58Q-180 -34 -266 -34Q-292 -44 -284 -70Z',
      SKIN,
      20,
      {
        lines: 'M-222 -88Q-206 -76 -208 -58M-200 -102Q-182 -88 -184 -66',
        glints: 'M-256 -72Q-210 -92 -184 -118',
      },
    ),
    drawForm(
      'M-292 -72Q-270 -88 -254 -70Q-250 -44 -272 -36Q-298 -44 -292 -72Z',
      createMaterial('#70405A'),
      6,
      { glints: 'M-286 -66L-268 -74' },
    ),
    drawCopies(
      '6 -130 10 0.8, -14 -186 -20 0.9, -66 -204 -34 0.8, -108 -194 -34 0.62, -142 -172 -44 0.48, -168 -142 -46 0.34',
      drawSlate(SLATE.base, false),
    ),
    drawAt(-90, -112, 0, 1.08, drawStartledEye()),
  ];
}

function drawSlope(): Drawing {
  return [
    drawForm(
      'M-370 350L-200 300L-40 290L160 240L372 160L350 260L270 290L230 344L80 350L10 384L-150 366L-250 380Z',
      createMaterial('#7A6C8C', RIM),
      24,
      {
        shadows: 'M-40 320L10 384L80 350L150 280L60 316ZM230 344L250 250L350 210L350 300Z',
        lines: 'M-200 310L-150 360M150 280L250 250',
      },
    ),
    drawCopies('-330 346 -24 1, -210 310 -50 1.2, -150 306 -70 1', drawPine('#4CB070')),
    drawAt(-274, 334, -18, 1.1, drawExplorer('#E8504A')),
  ];
}

export default function drawRollingScree(): Drawing {
  return flipHorizontally([
    drawLines(
      'M-130 -300Q60 -420 250 -300M170 -350Q370 -250 376 -50M-230 -230Q-180 -310 -90 -346',
      8,
      '#FFE6C0',
      0.8,
    ),
    addContour(drawSlope()),
    drawBillow('M60 270Q180 150 300 90Q360 70 352 150Q330 240 60 280Z', 40, DUST),
    addContour([
      drawBelly(),
      drawAt(-150, -176, 44, 0.9, drawArm()),
      drawArmor(),
      drawAt(84, -4, -10, 0.8, drawArm()),
      drawHead(),
      drawAt(150, -262, 34, 1.4, drawPine('#4CB070')),
    ]),
    drawShards(3, 9, [-360, 150, -250, 280], SLATE),
    drawSparks(3, 14, [-120, 250, 140, 310], '#FFE08A'),
  ]);
}
