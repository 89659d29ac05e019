import {
  applyOpacity,
  applyTransform,
  clipToPath,
  createLinearGradient,
  createRadialGradient,
  createRectangle,
  createTones,
  drawGlow,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { drawMotes } from '../../../parts/particles';
import { createCamera } from '../../../parts/perspective';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawCloud } from '../../../parts/weather';
import { createRandom } from '../../../random';
import {
  drawBookStack,
  drawFlagstones,
  drawLancetWindow,
  drawMasonry,
  drawRoseWindow,
} from '../parts/architecture';
import { drawPaperTrail } from '../parts/stationery';
import { drawTown } from '../parts/town';

const SUNLIGHT = '#FFE4A8';
const CHARCOAL = createMaterial('#3C2C48', '#FFC088');
const camera = createCamera(400, 800);

function drawGable(): Drawing {
  const wall =
    'M170 980V470L210 450V400L260 380L400 190L440 246L432 290L486 300L470 370L540 440L530 500L590 520V590L630 610V980Z';
  const glass = createRadialGradient([
    [0.15, '#FFFFFF'],
    [0.6, SUNLIGHT],
    [1, '#F0A0B0'],
  ]);
  return [
    outlinePath(
      wall,
      createLinearGradient([
        [0, '#7868A8'],
        [1, '#B088A8'],
      ]),
      SUNLIGHT,
      3,
    ),
    clipToPath(wall, [
      drawMasonry([170, 190, 630, 980], 46, '#403068'),
      drawAt(390, 480, 0, 1.36, drawRoseWindow(glass, '#605090')),
      [270, 390, 510].map((x) => [
        drawGlow(x, 680, 60, 90, INK, 0.4),
        drawAt(x, 890, 0, 1.1, drawLancetWindow(190, '#FFE8C0', '#706098')),
      ]),
    ]),
  ];
}

/** A pier, with the stump of the arch that it carried. */
function drawBrokenPier(depth: number): Drawing {
  const outline =
    'M420 560V500L440 480V-380L416-410V-440H436Q420-600 300-730L350-750L346-800L410-790L450-860L500-830L520-900L600-860V560Z';
  const color = mixColors('#30244C', '#A884B0', (depth - 1) / 2.2);
  return drawAt(0, 0, 0, 1 / depth, [
    outlinePath(outline, color, '#FFD0A0', 5),
    clipToPath(outline, [
      drawMasonry([290, -900, 610, 560], 110, INK),
      strokePath('M466 480V-440Q450-620 330-750', SUNLIGHT, 14, 0.26),
      fillPath('M500-900H610V560H500Z', INK, 0.26),
    ]),
  ]);
}

function drawRubble(curve: string, scale: number, color: string): Drawing {
  const random = createRandom(curve.length);
  const { base, shadow, deep } = createTones(color);
  const block = [
    outlinePath('M-34-12L-14-26L36-20L38 12L18 24L-32 18Z', shadow, deep, 1.4),
    fillPath('M-34-12L16-6L18 24L-32 18Z', base),
    fillPath('M-34-12L-14-26L36-20L16-6Z', mixColors(color, '#FFC8A0', 0.5 / scale)),
  ];
  return [0, 26, 52].map((drop) =>
    sampleCurve(curve, 8).map(({ point: [x, y] }) =>
      drawAt(x + random(-16, 16), y + drop * scale, 0, scale * random(0.6, 1.2), [
        drawGlow(0, 24, 64, 20, INK, 0.5),
        drawAt(0, 0, random(-30, 30), 1, block),
      ]),
    ),
  );
}

function drawIvy(curve: string): Drawing {
  const random = createRandom(curve.length);
  return sampleCurve(curve, 60).map(({ point: [x, y], ratio }) =>
    drawAt(
      x + random(-34, 34) * (1.1 - ratio),
      y,
      random(-40, 40),
      random(0.6, 1.2),
      fillPath('M0-5L9-8L7 3L0 12L-7 3L-9-8Z', mixColors('#285058', '#A0B870', random(0, 1) ** 2)),
    ),
  );
}

function drawBurntBookcase(): Drawing {
  return drawAt(620, 1070, 11, 1, [
    drawForm('M-80 0V-300L-56-270L-30-290L-6-236L30-250L50-196L80-214V0Z', CHARCOAL, 10),
    [-150, -80, -10].map((y, shelf) => [
      ['#884858', '#486878', '#A07850', '#605088']
        .slice(0, shelf + 2)
        .map((color, index) =>
          drawAt(
            index * 24 - 60,
            y,
            index * 4,
            1,
            outlinePath(createRectangle(0, -50, 19, 50), color, INK, 2),
          ),
        ),
      strokePath(`M-76 ${y}H76`, '#80586C', 8),
    ]),
  ]);
}

export default function drawRuins(): Drawing {
  return [
    drawBand(0, 980, [
      [0, '#4868C0'],
      [0.35, '#B0A0E0'],
      [0.65, '#FFC0B0'],
      [1, '#FFF0C0'],
    ]),
    drawCloud('M360 300Q600 200 860 280', 54, '#C0A0D8', '#FFF0D8', [0, 10]),
    drawCloud('M-60 190Q160 110 380 170', 44, '#9890D8', '#FFE0D8', [0, 10]),
    drawBand(960, 1600, [
      [0, '#E8B8B0'],
      [0.35, '#886890'],
      [1, '#282044'],
    ]),
    drawFlagstones(camera, 560, 190, [0.66, 3.3]),
    drawTown('M0 970L800 970', 14, 2.2, '#D0A8C8'),
    drawGable(),
    drawRubble('M170 960Q400 930 640 966', 0.7, '#A888B0'),
    drawHaze(760, 1060, '#FFD8C0', 0.5),
    drawAt(400, 800, 0, 1, [drawBrokenPier(2.1), flipHorizontally(drawBrokenPier(1.9))]),
    drawGlow(400, 1190, 280, 120, SUNLIGHT, 0.7),
    applyOpacity(
      0.34,
      applyTransform('translate(400 1200) scale(2.1 0.8)', drawRoseWindow(SUNLIGHT, '#584070')),
    ),
    drawBurntBookcase(),
    drawForms(
      ['M20 660L34 630L44 650L56 640L300 1070L262 1090Z', 'M30 860L50 830L230 1060L190 1076Z'],
      CHARCOAL,
      12,
    ),
    drawRubble('M-20 1020Q120 1020 250 1090', 1.1, '#786090'),
    drawRubble('M560 1090Q700 1050 820 1050', 1.15, '#786090'),
    drawAt(400, 800, 0, 1, [drawBrokenPier(1.3), flipHorizontally(drawBrokenPier(1.2))]),
    [
      'M110 170Q60 300 70 440',
      'M30 130Q20 400 40 620',
      'M680 220Q730 330 720 500',
      'M200 390Q170 470 180 560',
    ].map(drawIvy),
    drawAt(640, 1330, -4, 0.9, drawBookStack(['#683850', '#385868'])),
    drawRubble('M-40 1330Q100 1380 220 1500', 1.9, '#40345C'),
    drawGlow(390, 480, 320, 320, SUNLIGHT, 0.7),
    drawRays([390, 480], 1000, [56, 70, 84, 98, 112, 124], SUNLIGHT, 0.7),
    drawFlare(390, 480, 110, SUNLIGHT),
    drawAt(200, 180, 0, 0.6, drawPaperTrail('M520 100C900 300 500 600 700 860', 6)),
    drawMotes(80, [140, 500, 680, 1300], '#FFF8E0'),
    drawVignette(),
  ];
}
