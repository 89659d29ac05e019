import {
  addContour,
  addMirror,
  createEllipse,
  createRadialGradient,
  createRectangle,
  createStar,
  createSymmetricPath,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  sampleSpine,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { sampleCurve } from '../../../parts/curves';
import {
  BRASS,
  createMaterial,
  createTintedMaterial,
  drawForm,
  drawForms,
} from '../../../parts/form';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawTowerBlock } from '../parts/streetProps';

const RIM = '#90FFE0';
const BRAIN = createTintedMaterial('#FFA0CC', '#C848A0', RIM);
const FLESH = createMaterial('#9858D0', RIM);
const FAR_FLESH = createMaterial('#583898', RIM);
const PORCELAIN = createTintedMaterial('#FFFFFF', '#A8B8E0', RIM);
const SUIT = createMaterial('#3C4478', RIM);
const WOOD = createMaterial('#B86840', '#FFD8A0');
const RED = createMaterial('#F03048', '#FFC0B0');
const STONE = createMaterial('#88A0B8', RIM);

function drawTentacle(spine: string, material = FLESH): Drawing {
  const suckers = range(0.12, 0.94, 0.06).map((ratio) => {
    const { x, y, width, angle } = sampleSpine(parseSpine(spine), ratio);
    return drawAt(
      x,
      y,
      angle,
      width / 50,
      outlinePath(createEllipse(0, 15, 8, 6), FLESH.deep, '#FFC8E8', 4),
    );
  });
  return drawForm(createLimb(spine), material, 15, { pattern: material === FLESH && suckers });
}

function drawBrain(): Drawing {
  const outline = createSymmetricPath(
    'M0-336Q24-372 66-354Q106-366 130-334Q174-334 186-294Q226-280 222-238Q252-210 234-174Q246-130 200-110L200-20L0 40',
  );
  const folds =
    'M66-354C50-330 90-320 76-296S30-310 28-280M130-334C110-316 140-296 120-276S84-270 84-246M186-294C160-296 150-270 164-252S150-216 126-230M222-238C196-244 184-222 196-204S176-170 156-186M234-174Q212-176 204-152M84-246C60-256 44-240 50-220M126-230C104-216 126-190 104-176M26-330Q44-326 44-312M156-186Q140-170 150-146';
  return drawForm(outline, BRAIN, 30, {
    pattern: [
      drawAt(-4, -6, 0, 1, addMirror(strokePath(folds, BRAIN.shadow, 16))),
      drawAt(5, 7, 0, 1, addMirror(strokePath(folds, '#FFE0F0', 5))),
      addMirror(strokePath(`${folds}M0-336V-200`, '#581058', 6)),
      drawGlow(0, -80, 330, 150, '#30F0C0', 1),
    ],
  });
}

function drawCouncillor(hair: string): Drawing {
  return [
    drawForm('M-30 60L-92 92L-104 170H104L92 92L30 60Z', SUIT, 18, {
      lines: 'M-50 76L-10 168M50 76L10 168',
    }),
    drawForm('M-34 56H34L0 160Z', PORCELAIN, 6),
    drawForm('M-9 90H9L13 144L0 164L-13 144Z', RED, 4),
    drawForm('M-54-50Q0-96 54-50Q66 0 50 34L20 84Q0 96-20 84L-50 34Q-66 0-54-50Z', PORCELAIN, 13, {
      pattern: addMirror([
        fillPath('M54 14L30 34L24 70L50 34Z', PORCELAIN.shadow),
        fillPath('M6 0L56-28L50 6L34 16L31 50L26 16Z', '#241448'),
      ]),
      lines: 'M0-2L-5 32M-9 34L7 36M-8-12L-10-34M8-12L10-34',
    }),
    addMirror([
      drawGlow(30, -2, 32, 22, '#40FFC8', 0.9),
      fillPath('M14 1L48-15Q44 8 14 1Z', '#F0FFF8'),
    ]),
    outlinePath('M-20 64Q0 44 20 64Q0 58-20 64Z', INK, INK, 3),
    drawForm(hair, SUIT, 7),
  ];
}

function drawCouncil(): Drawing {
  const hairStyles = [
    'M-62-10Q-76-84 0-86Q76-84 62-10L46-46Q0-40-24-62Z',
    'M-70 40Q-90-86 0-86Q90-86 70 40L56 30L50-40H-50L-56 30Z',
    'M-80-40L-54-52Q-54-112 0-112Q54-112 54-52L80-40Q0-30-80-40Z',
  ];
  const members = parseSpine(
    '-252 -98 0.56, 252 -98 0.56, -188 -84 0.66, 188 -84 0.66, -112 -74 0.76, 112 -74 0.76',
  ).map(([x, y, scale], index) =>
    drawAt(x, y, x / 22, scale, drawCouncillor(hairStyles[index % 3] ?? '')),
  );
  const chain = sampleCurve('M-74 88Q0 190 74 88', 9).map(({ point }) =>
    createEllipse(...point, 8),
  );
  return [
    members,
    drawAt(0, -130, 0, 1.14, [
      drawCouncillor('M-62-20L-74-76L-36-66L0-116L36-66L74-76L62-20L40-48L0-36L-40-48Z'),
      drawForms([...chain, createStar(0, 146, 22, 15, 8), createStar(0, -68, 18, 8)], BRASS, 3),
    ]),
  ];
}

function drawTable(): Drawing {
  const papers = sampleCurve('M-250 16Q0 124 250 16', 7).map(({ point, angle }) =>
    drawAt(...point, angle, 1, outlinePath('M-17-8H17L21 8H-21Z', '#FFFFFF', INK, 1.4)),
  );
  return [
    drawForm('M-316-20Q0 130 316-20V16Q0 194-316 16Z', createMaterial('#703840', RIM), 8),
    drawForm('M-290-36Q0 136 290-36L322-6Q0 180-322-6Z', WOOD, 5),
    papers,
  ];
}

function drawHourglass(): Drawing {
  return drawAt(-312, -236, -10, 1, [
    outlinePath('M-44-76H44Q52-20 8 4Q46 24 42 60H-42Q-46 24-8 4Q-52-20-44-76Z', '#286878', RIM, 4),
    drawForm('M0-6C-60-44-24-82 0-54C24-82 60-44 0-6Z', RED, 7, {
      pattern: strokePath('M-7-46V-28M7-46V-28', '#FFFFFF', 6),
    }),
    strokePath('M-32 42H-16L-10 26L-2 52L4 42H32', RIM, 3),
    drawForms(
      [createRectangle(-54, -90, 108, 16, 5), createRectangle(-54, 58, 108, 16, 5)],
      BRASS,
      5,
    ),
  ]);
}

function drawStamp(): Drawing {
  return drawAt(306, -250, -150, 0.92, [
    drawForm('M-12 20L-10-30C-50-80 50-80 10-30L12 20Z', WOOD, 8),
    drawForm(createRectangle(-56, 50, 112, 18), RED, 4),
    drawForm(createRectangle(-62, 16, 124, 38, 6), BRASS, 9, { glints: 'M-50 28L20 28' }),
  ]);
}

function drawReservoir(): Drawing {
  const arches = sampleCurve('M-210 326Q0 376 210 326', 11).map(
    ({ point: [x, y] }) => `M${x - 10} ${y + 20}v-18q10-16 20 0v18Z`,
  );
  return [
    drawForm('M-240 296Q0 356 240 296V346Q0 408-240 346Z', STONE, 8, {
      pattern: fillPath(arches.join(''), '#48F0C8'),
    }),
    [
      [-336, 90],
      [-276, 120],
      [276, 130],
      [336, 80],
    ].map(([x = 0, height = 0]) =>
      drawAt(x, 352, 0, 0.7, drawTowerBlock(height, STONE, '#FFE090')),
    ),
  ];
}

export default function drawSubcommittee(): Drawing {
  return [
    addContour([
      outlinePath(
        createEllipse(0, 296, 240, 44),
        createRadialGradient([
          [0.3, '#C8FFF0'],
          [1, '#189898'],
        ]),
        STONE.base,
        8,
      ),
      addMirror(
        [
          '30 40 70, 40 170 60, 16 240 50, 40 310 40',
          '150 20 60, 250 90 50, 340 130 36, 356 200 24, 336 280 14',
          '100 40 70, 130 160 56, 190 230 40, 180 300 30',
        ].map((spine) => drawTentacle(spine, FAR_FLESH)),
      ),
      drawTentacle('-180 30 64, -296 50 54, -356 -30 42, -330 -120 32, -296 -170 22'),
      drawTentacle('180 30 64, 300 44 54, 356 -40 42, 320 -130 32, 270 -190 24'),
      drawTentacle('-110 50 80, -160 140 68, -260 140 52, -300 196 36, -276 270 20'),
      drawTentacle('110 50 80, 170 130 68, 246 150 50, 286 200 34, 276 260 20'),
      drawReservoir(),
      drawTentacle('40 60 84, 84 170 72, 70 260 56, 130 320 40, 196 300 24, 176 264 4'),
      drawTentacle(
        '-40 60 92, -40 180 84, -100 280 70, -180 290 50, -200 230 32, -160 214 18, -150 244 3',
      ),
      drawAt(6, 0, -5, 1, [drawBrain(), drawCouncil(), drawTable()]),
      drawHourglass(),
      drawStamp(),
      drawTentacle('296 -160 28, 268 -204 24, 288 -232 18, 322 -214 4'),
    ]),
  ];
}
