import {
  addContour,
  applyTransform,
  createEllipse,
  createStar,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { BONE, BRASS, createMaterial, drawForm, STEEL } from '../../../parts/form';
import type { Area } from '../../../parts/geometry';
import { drawFlare } from '../../../parts/glows';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { createLimb, createStripe } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawIrisEye } from '../parts/creatures';
import { drawBeads, SAND, SCARLET } from '../parts/props';

const RIM = '#FFE08C';
const OAK = createMaterial('#B0603A', RIM);
const DARK_OAK = createMaterial('#7C4040', RIM);
const FLESH = createMaterial('#8A54C8', '#F0B8FF');
const TONGUE = createMaterial('#F8588C', '#FFD0E0');

function drawCoins(seed: number, count: number, [left, top, right, bottom]: Area): Drawing {
  const random = createRandom(seed);
  const coin = [
    outlinePath(createEllipse(0, 3, 16, 10), '#C07820', BRASS.line, 2),
    outlinePath(createEllipse(0, 0, 16, 10), '#FFD84C', '#A86418', 1.4),
    fillPath(createStar(0, 0, 8, 3), '#FFFBE0'),
  ];
  return times(count, () =>
    drawAt(random(left, right), random(top, bottom), random(-50, 50), random(0.8, 1.2), coin),
  );
}

/** Three talons and a thumb, closed around a vertical handle through the origin. */
function drawGrip(): Drawing {
  return [
    drawForm('M-6-36Q40-44 46 0Q46 40 0 42Z', FLESH, 12),
    [26, 2, -22].map((y) =>
      drawAt(0, y, 0, 1, [
        drawForm('M-18-8Q-42 2-34 22Q-26 10-12 10Z', BRASS, 3),
        drawForm(createLimb('26 0 24, 2 -5 26, -18 2 19'), FLESH, 7, { glints: 'M-10-8L12-11' }),
      ]),
    ),
  ];
}

function drawArms(): Drawing {
  const fork = drawForm(
    'M-8 90L-6-70Q-36-80-36-110L-30-190L-20-116H-8L0-200L8-116H20L30-190L36-110Q36-80 6-70L8 90Q0 104-8 90Z',
    STEEL,
    7,
    { glints: 'M-24-104Q-18-88 0-86' },
  );
  const knife = [
    drawForm('M-14-56V-290C40-250 52-150 30-70L12-56Z', STEEL, 12, {
      glints: 'M-4-250L-4-90',
      lights: 'M-14-200L46-230V-200L-14-170Z',
    }),
    drawForm('M-24-62H28V-48H12V80Q0 94-12 80V-48H-24Z', BRASS, 5),
  ];
  return [
    drawForm(
      'M-170 150Q-230 150-290 104L-362 116L-326 60L-352 40L-328 24Q-330 10-318-70L-284-66Q-270-10-282 42Q-230 50-180 90Z',
      FLESH,
      16,
      { lines: 'M-282 42Q-296 50-300 66M-304-40Q-298 0-306 30' },
    ),
    drawAt(-314, -96, -6, 1, [fork, drawGrip()]),
    drawForm(
      'M190 110Q250 120 296 156Q284 100 296 50L332 54Q344 90 346 120L372 140L346 158L372 236L308 208Q250 220 186 176Z',
      FLESH,
      18,
      { lines: 'M296 156Q310 170 310 186M318 80Q326 120 318 150' },
    ),
    drawAt(316, 24, 4, 1, [knife, flipHorizontally(drawGrip())]),
  ];
}

function drawBands(curves: string): Drawing {
  return [
    strokePath(curves, BRASS.line, 36),
    strokePath(curves, BRASS.shadow, 30),
    drawAt(-3, -3, 0, 1, strokePath(curves, BRASS.base, 20)),
  ];
}

function drawLid(): Drawing {
  return [
    drawTeeth('M92-108L196 4', 4, 44, 26),
    drawTeeth('M-236-156L54-130', 8, 70, 34),
    drawForm('M70-124C70-200 100-270 160-290C260-284 290-110 220 30Z', DARK_OAK, 26, {
      pattern: drawBands('M70-124C70-200 100-270 160-290C260-284 290-110 220 30Z'),
      lines: 'M110-180L236-50M134-234L246-126',
    }),
    drawForm('M-256-150C-256-240-210-300-140-312L160-290C100-270 70-200 70-124Z', OAK, 18, {
      pattern: [
        strokePath('M-240-230L90-206M-200-280L120-256', OAK.line, 3),
        fillPath('M-226-262L-112-206L-84-204L76-256L50-170L-90-168L-220-184Z', OAK.deep, 0.85),
        drawBands('M-140-312C-210-300-256-240-256-152L66-128C66-200 96-270 156-290'),
      ],
      lines: 'M-104-270L-100-216M-80-266L-88-216',
    }),
    drawBeads('M-236-160L50-138', 9, 5, BRASS),
    drawIrisEye({
      outline: 'M-118-196L-212-244Q-222-190-172-184Q-140-182-118-196Z',
      lash: 'M-106-190L-226-252',
      iris: [-170, -206, 19],
      color: '#38FFB0',
      scleraColor: '#221038',
    }),
    drawIrisEye({
      outline: 'M-72-192L56-240Q52-176-4-172Q-44-172-72-192Z',
      lash: 'M-86-186L72-248',
      iris: [-6, -198, 23],
      color: '#38FFB0',
      scleraColor: '#221038',
    }),
    drawForm('M-122-172L-70-168L-74-122L-100-100L-124-126Z', BRASS, 6, {
      shadows: 'M-98-154C-84-154-86-140-93-137L-91-120H-105L-102-137C-110-140-110-154-98-154Z',
    }),
    drawForm(
      'M-176-298Q-120-340-50-338Q30-362 100-322Q170-320 204-276Q180-280 176-250Q164-284 130-280Q100-270 70-286Q40-268 10-290Q-40-280-70-296Q-130-284-176-298Z',
      SAND,
      10,
      { pattern: drawLines('M-50-336L70-292M60-340L-44-296', 15, SCARLET.base) },
    ),
  ];
}

function drawBox(): Drawing {
  const front = 'M-214 60L90 110L80 290L-190 230Z';
  const side = 'M90 110L222 28L206 200L80 290Z';
  return [
    drawTeeth('M106 104L196 48', 4, -44, 24),
    drawTeeth('M-198 68L70 112', 8, -58, 32),
    drawForm(side, DARK_OAK, 20, {
      pattern: drawBands(side),
      lines: 'M104 160L200 98M100 214L196 150',
    }),
    drawForm(front, OAK, 20, {
      pattern: [strokePath('M-206 124L86 176M-200 176L84 230', OAK.line, 3), drawBands(front)],
    }),
    drawBeads('M80 124L72 260', 5, 5, BRASS),
  ];
}

function drawNapkin(): Drawing {
  const checks = range(-200, 200, 36).map(
    (offset) => `M${offset} 60l-40 260M-200 ${offset + 200}l300 50`,
  );
  return drawForm('M-170 84Q-60 130 58 122Q40 220-44 304Q-130 220-170 84Z', BONE, 16, {
    pattern: checks.map((path) => strokePath(path, SCARLET.base, 16, 0.5)),
    lines: 'M-140 110Q-90 190-60 210M36 140Q10 190-20 214',
  });
}

function drawTongue(): Drawing {
  const spine =
    '96 50 10, 50 10 70, -26 -10 86, -110 30 76, -170 120 62, -236 190 48, -306 180 32, -316 140 4';
  const map = drawForm(
    'M-64-50L-20-44L-10-52L62-46L56-10L66 0L60 50L10 44L-4 52L-62 46L-54 6Z',
    SAND,
    8,
    {
      lines: 'M-44-26L-26-30M-18-28L-4-18M-4-10L-10 4M-6 14L8 20',
      pattern: drawLines('M14 0L52 36M52-2L14 38', 10, SCARLET.base),
    },
  );
  return [
    drawAt(-284, 238, -16, 1.05, map),
    drawForm(createLimb(spine), TONGUE, 20, {
      shadows: createStripe(spine, 0, 0.06),
      pattern: drawGlow(96, 50, 120, 100, '#FFC040', 1),
      glints: 'M-40-32Q-100-14-136 22M-176 90Q-196 130-226 164',
    }),
  ];
}

export default function drawBuriedTreasure(): Drawing {
  return [
    addContour([
      drawArms(),
      drawMouth(
        'M-218-196L84-146L222 28L90 114L-210 64Q-130 20-130-40Q-140-130-218-196Z',
        '#FF7A30',
      ),
      drawGlow(20, 40, 160, 130, '#FFD050', 1),
      drawCoins(2, 70, [-120, 36, 160, 90]),
      drawBox(),
      drawForm(
        'M-330 330Q-250 290-200 232Q-140 262-70 262Q20 262 80 276Q150 250 210 196Q250 280 360 318Q240 366 20 370Q-200 372-330 330Z',
        SAND,
        20,
        {
          shadows: 'M-200 232Q-140 262 80 276L210 196L232 250L100 308Q-100 310-230 264Z',
          lines: 'M110 310Q180 296 220 260M-200 300Q-150 320-100 316',
        },
      ),
      drawNapkin(),
      drawTongue(),
      applyTransform('rotate(5 220 30)', drawLid()),
    ]),
    drawCoins(8, 12, [0, 300, 260, 346]),
    drawCoins(5, 4, [-130, -90, -40, -40]),
    drawSparks(4, 9, [-110, -90, 150, 20], '#FFF4B0'),
    drawFlare(330, -230, 40, RIM),
  ];
}
