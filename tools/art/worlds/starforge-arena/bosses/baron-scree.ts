import {
  addContour,
  applyTransform,
  clipToPath,
  createEllipse,
  createPolygon,
  createStar,
  createTones,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
  type Tones,
} from '@tokkun/art';
import meanBy from 'lodash/meanBy';

import { drawGlint } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { parsePoints } from '../../../parts/parsing';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { drawGlowingEye } from '../parts/face';
import { createPainter } from '../parts/painter';

const RIM = '#FFC98A';
const STONE = createTones('#CDB8A2');
const SLATE = createTones('#7C76A8');
const paintMoss = createPainter('#74B04A', RIM);
const paintGold = createPainter('#F7BE3A', '#FFF3C4');
const paintSnow = createPainter('#F2F6FF', RIM);

/** Bevels a clockwise polygon into facets, each lit by the way that its edge faces. */
function drawFacets(outline: string, tones: Tones, detail?: Drawing): Drawing {
  const points = parsePoints(outline);
  const centerX = meanBy(points, ([x]) => x) - 18;
  const centerY = meanBy(points, ([, y]) => y) - 20;
  const getInset = ([x, y]: Point): Point => [x + (centerX - x) * 0.38, y + (centerY - y) * 0.38];
  const facets = points.map((end, index) => {
    const start = points.at(index - 1) ?? end;
    const lighting = Math.cos(Math.atan2(end[1] - start[1], end[0] - start[0]) + 0.7);
    const color = mixColors(
      tones.base,
      lighting > 0 ? tones.light : tones.deep,
      Math.abs(lighting),
    );
    return fillPath(createPolygon([start, end, getInset(end), getInset(start)]), color);
  });
  const grain = drawSpecks(
    points.length,
    16,
    [centerX - 60, centerY - 60, centerX + 80, centerY + 80],
    tones.shadow,
    3,
  );
  const rim = applyTransform('translate(-3 -2)', strokePath(outline, RIM, 3));
  return [
    fillPath(outline, tones.base),
    clipToPath(outline, [facets, grain, detail, rim]),
    strokePath(outline, tones.line, 3.5),
  ];
}

function drawRock(outline: string, detail?: Drawing): Drawing {
  return drawFacets(outline, STONE, detail);
}

function drawShadedRock(outline: string, detail?: Drawing): Drawing {
  return drawFacets(outline, SLATE, detail);
}

function drawMagmaCracks(path: string): Drawing {
  return [
    strokePath(path, '#FF5A1E', 13, 0.35),
    strokePath(path, '#5A1420', 7),
    strokePath(path, '#FFC23D', 3),
  ];
}

function drawEstate(): Drawing {
  const pine = paintMoss('M0-46L12-24H6L17-6H9L20 10H-20L-9-6H-17L-6-24H-12Z', { depth: 8 });
  return [
    drawShadedRock(
      'M-270-120L-236-230L-208-206L-166-320L-110-226L-60-130Z',
      paintSnow('M-166-330L-120-246L-146-258L-160-232L-178-260L-204-236Z'),
    ),
    drawShadedRock(
      'M20-150L84-290L108-262L150-366L206-262L250-150Z',
      paintSnow('M150-376L200-280L170-296L154-266L136-298L108-276Z'),
    ),
    paintSnow('M212-180V-246H230V-226H250V-270H272V-226H288V-160Z', {
      depth: 8,
      detail: fillPath(
        'M257-256H264V-242H257ZM218-234H224V-222H218ZM238-212H246V-198H238Z',
        '#E8801E',
      ),
    }),
    outlinePath('M207-246L221-276L235-246ZM245-270L261-306L277-270Z', '#D8384A', INK),
    applyTransforms(
      ['translate(-270 -150)', 'translate(-298 -120) scale(.8)', 'translate(308 -168) scale(.9)'],
      pine,
    ),
  ];
}

function drawBody(): Drawing {
  return [
    drawShadedRock('M-300-60L-220-40L-250 70L-310 90L-346 30Z'),
    drawShadedRock(
      'M-350 50L-290 20L-226 60L-222 140L-280 176L-346 140Z',
      strokePath('M-320 110L-312 160M-286 116L-280 172M-252 108L-248 156', STONE.line, 4),
    ),
    drawShadedRock('M40 150L140 140L214 240L170 290L80 250Z'),
    drawShadedRock('M150 260L220 230L276 320L310 366L160 370Z'),
    drawShadedRock('M-110 130L10 170L-60 260L-150 280L-186 216Z'),
    drawShadedRock('M-180 246L-90 250L-70 366L-250 372L-226 326L-196 312Z'),
    drawShadedRock(
      'M-150 10L150 0L130 160L10 214L-116 160Z',
      drawMagmaCracks('M-120 80L-70 100L-50 150L0 170M-70 100L-30 80'),
    ),
    drawShadedRock(
      'M-220-140L-40-190L-10-20L-70 56L-190 20Z',
      drawMagmaCracks('M-200-20L-160-40L-130-10L-90-20M-160-40L-150-80'),
    ),
    drawShadedRock('M-40-190L170-180L190-20L90 50L-20 20Z'),
    drawShadedRock(
      'M-320-100L-250-162L-170-140L-160-60L-230-14L-306-34Z',
      paintMoss('M-330-100L-250-172L-160-144L-190-120L-210-132L-236-104L-262-118L-290-84Z', {
        depth: 6,
      }),
    ),
  ];
}

function drawWaterfall(): Drawing {
  return [
    outlinePath(
      'M-186-150L-160-144Q-190-90-186 10Q-186 90-176 170L-192 150L-204 184L-218 146Q-228-70-186-150Z',
      createEvenGradient(['#FFFFFF', '#7FDCFF', '#3C94E8']),
      '#DFFFFF',
    ),
    drawTaperedArcs('M-190-110Q-212 0-208 130M-196-20Q-198 60-190 130', '#FFFFFF', 5),
    drawSpecks(5, 24, [-240, 140, -160, 200], '#DFFFFF', 7),
  ];
}

function drawHead(): Drawing {
  return [
    drawRock(
      'M-80-70L-30-96L60-90L92-40L84 50L40 104L-46 104L-88 40Z',
      fillPath('M-84-40L-10-14L88-48L84 6L-10 14L-84 8Z', STONE.deep),
    ),
    paintGold('M-58-84L-72-142L-38-116L-22-156L2-118L30-154L40-114L72-136L60-80Q0-98-58-84Z', {
      depth: 9,
      gloss: 3,
      detail: outlinePath(createStar(0, -104, 11, 8), '#E8304A', INK),
    }),
    applyTransforms(
      ['translate(36 -12) scale(.95)', 'translate(-50 -8) scale(-.78 .9)'],
      drawGlowingEye('#FF9A1E'),
    ),
    drawRock('M-98-56L-14-30L-12-10L-92-30Z'),
    drawRock('M-4-30L88-72L98-46L-2-10Z'),
    outlinePath('M-42 60L30 56L22 86L-34 88Z', createEvenGradient(['#FFE27A', '#FF5A1E']), INK, 4),
    strokePath('M-22 60V86M-4 60V86M12 60V86', INK, 3),
    paintMoss(
      'M-10 30C30 14 60 54 96 40Q116 30 114 8C140 50 104 84 60 76Q14 72-10 52Q-34 74-72 76C-116 78-140 46-122 14Q-118 38-98 42C-66 48-48 16-10 30Z',
      { depth: 10, lines: 'M10 42Q50 66 90 60M-28 44Q-60 66-96 58' },
    ),
    drawRock('M-16-18L2-18L16 32L-12 44L-36 32Z'),
    fillPath(createEllipse(40, -8, 36), '#BFF3FF', 0.25),
    strokePath(createEllipse(40, -8, 36), INK, 10),
    strokePath(`${createEllipse(40, -8, 36)}M76 0Q112 70 80 128`, '#FFD35E', 5),
  ];
}

function drawHook(): Drawing {
  return [
    drawShadedRock('M250-110L330-110L376 0L340 70L260 30Z'),
    drawRock('M130-170L220-200L316-160L336-84L250-36L150-70Z', [
      drawMagmaCracks('M200-60L220-100L270-110L290-140'),
      paintMoss('M120-176L220-210L326-164L300-140L270-156L240-138L210-160L170-142Z', { depth: 6 }),
    ]),
    drawRock(
      'M200 30L310-14L378 30L360 130L250 206L180 170Z',
      drawMagmaCracks('M280 60L320 70L340 40M320 70L316 130'),
    ),
    drawRock('M20 30L120-20L230 10L272 110L236 214L110 240L20 190Z'),
    drawRock('M30 186L130 176L166 204L146 248L56 254L22 226Z'),
    drawRock(
      'M-4 126L126 116L168 148L148 196L20 202L-16 168Z',
      drawMagmaCracks('M60 200L76 166L120 156'),
    ),
    drawRock(
      'M-14 62L120 46L168 82L150 132L8 140L-30 104Z',
      drawMagmaCracks('M-26 100L20 92L44 108L90 84M20 92L34 64'),
    ),
    drawRock(
      'M8 4L116-18L164 14L150 62L16 76L-14 44Z',
      paintGold('M62-14L90-20Q108 24 98 72L70 76Q80 30 62-14Z', { depth: 7, gloss: 3 }),
    ),
    drawRock('M120-34L190-30L240 30L216 104L170 100L168 40L118 10Z'),
  ];
}

/** The hook has been under way for so long that it needs props, and a bird has nested on it. */
function drawScaffold(): Drawing {
  const beams =
    'M262 190V366M350 130V366M250 240H364M250 306H364M262 240L350 306L262 364M350 240L262 306';
  return [strokePath(beams, INK, 11), strokePath(beams, '#D99A54', 6)];
}

function drawNest(): Drawing {
  return applyTransform('translate(132 -34)', [
    createPainter('#5AB4FF', RIM)('M-22-28Q-20-48-4-44Q6-40 6-28L36-34Q26 0-4-2Q-24-8-22-28Z', {
      depth: 6,
    }),
    fillPath('M-21-38L-36-32L-21-28Z', '#FFC23D'),
    fillPath(createEllipse(-13, -35, 2.5), INK),
    createPainter('#B57A3C', RIM)('M-40-12Q0-4 42-14Q32 16 0 16Q-32 14-40-12Z', {
      depth: 6,
      lines: 'M-34-4Q0 10 30-6M-20 10Q6 0 36-2',
    }),
  ]);
}

export default function drawBaronScree(): Drawing {
  const rubble = applyTransforms(
    [
      'translate(-320 250)',
      'translate(-290 340) scale(1.3)',
      'translate(20 310) scale(.8)',
      'translate(70 354)',
      'translate(-350 310) scale(.6)',
    ],
    drawRock('M-20-10L2-22L22-6L14 18L-14 18Z'),
  );
  return [
    addContour([drawEstate(), drawBody(), rubble, drawScaffold()], 4),
    drawWaterfall(),
    addContour(applyTransform('translate(-40 -176) rotate(-7) scale(1.12)', drawHead()), 4),
    addContour([drawHook(), drawNest()], 5),
    drawGlint(26, -216, 30),
  ];
}
