import {
  addMirror,
  applyBlur,
  clipToPath,
  createEllipse,
  createLinearGradient,
  drawGlow,
  fillPath,
  formatPoint,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import zipWith from 'lodash/zipWith';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm } from '../../../parts/form';
import type { Interval } from '../../../parts/geometry';
import { drawBand } from '../../../parts/gradients';
import { parseSpine } from '../../../parts/parsing';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawBucket, drawRope, IRON, TIMBER } from '../parts/props';
import {
  drawBarrel,
  drawGulls,
  drawLeak,
  drawMountain,
  drawSummerSea,
  drawSummerSky,
} from '../parts/seascape';

const HORIZON = 740;
const DECK = 'M400 900Q130 960-120 1260V1600H920V1260Q670 960 400 900Z';

function drawSail(): Drawing {
  const outline = 'M110 190L700 150Q770 380 720 580Q420 440 80 610Q40 400 110 190Z';
  const patches = [
    { path: 'M130 260L250 246L244 370L116 388Z', color: '#F08878' },
    { path: 'M560 330L690 340L694 470L566 440Z', color: '#68C0D8' },
    { path: 'M540 196L620 190L630 264L546 268Z', color: '#F8CC58' },
    { path: 'M190 430L290 410L296 490L194 520Z', color: '#98D090' },
  ];
  const spoon = fillPath(
    `${createLimb('0 -100 12, 0 110 15')}${createEllipse(0, -116, 20, 30)}`,
    '#38407C',
  );
  return [
    fillPath(
      outline,
      createLinearGradient(
        [
          [0, '#FFFFF4'],
          [0.55, '#FCE8C4'],
          [1, '#C8A8B0'],
        ],
        70,
      ),
    ),
    clipToPath(outline, [
      patches.map(({ path, color }) => outlinePath(path, color, '#8C6870', 2)),
      strokePath(
        'M150 250v16M180 246v16M210 242v16M240 280h16M238 310h16M238 340h16M590 324v16M620 328v16M654 330v16M554 370h16M556 404h16',
        '#6C4860',
        2.5,
      ),
      drawAt(406, 344, -3, 1, [
        addMirror(drawAt(0, 30, 64, 1, spoon)),
        strokePath('M-52-44C-50-130 50-130 52-44', '#38407C', 8),
        outlinePath('M-60-50H60L46 62Q0 76-46 62Z', '#38407C', '#FFF4DC', 6),
        fillPath(
          'M-40-20L-8-6Q-30 22-40-20ZM40-20L8-6Q30 22 40-20ZM-30 26Q0 38 30 26Q0 72-30 26Z',
          '#FFF4DC',
        ),
      ]),
      drawLines(
        'M200 180Q150 380 180 570M310 176Q286 340 300 530M500 160Q530 340 510 520M610 156Q664 340 630 550',
        3,
        '#B09090',
        0.7,
      ),
      drawLines(
        'M80 610Q130 500 230 450M720 580Q680 470 590 410M720 580Q736 400 690 250M110 196Q400 250 700 156',
        26,
        '#7060A8',
        0.22,
      ),
    ]),
    strokePath(outline, '#9C7058', 4),
    drawForm(createLimb('60 192 14, 400 168 26, 750 146 14'), TIMBER, 8),
  ];
}

function drawPlanking(): Drawing {
  const camera = createCamera(400, HORIZON);
  const random = createRandom(5);
  const planks = range(-1400, 1400, 100).flatMap((x) => {
    const joint = random(1.1, 2.6);
    const lengths: Interval[] = [
      [0.95, joint],
      [joint, 6],
    ];
    return lengths.map((depths) =>
      outlinePath(
        camera.createFloor(860, [x, x + 100], depths),
        mixColors('#F4C484', '#C88450', random(0, 1)),
        '#84503C',
        2,
      ),
    );
  });
  return clipToPath(DECK, [
    planks,
    applyBlur(
      5,
      fillPath(
        'M380 1040H430L640 1260L860 1230V1500Q560 1420 330 1560L250 1320L560 1270Z',
        '#402870',
        0.3,
      ),
    ),
  ]);
}

function drawBulwark(): Drawing {
  const rail = 'M400 820Q130 850-120 1060';
  const posts = zipWith(
    sampleCurve(rail, 9),
    sampleCurve('M400 900Q130 960-120 1260', 9),
    (top, foot) =>
      strokePath(
        `M${formatPoint(top.point)}L${formatPoint(foot.point)}`,
        '#5C3838',
        5 + top.ratio * 16,
      ),
  );
  const ratlines = range(0.24, 0.96, 0.1).map(
    (ratio) => `M${60 - 100 * ratio} ${100 + 900 * ratio}L${80 + 50 * ratio} ${100 + 800 * ratio}`,
  );
  return [
    strokePath(
      `M60 100L-40 1000M70 100L46 946M80 100L130 900M60 100L66 0M80 100L72 0${ratlines.join('')}`,
      '#584050',
      3.5,
    ),
    fillPath(
      `${rail}V1260Q130 960 400 900Z`,
      createLinearGradient([
        [0, '#28989C'],
        [1, '#185878'],
      ]),
    ),
    strokePath('M400 860Q130 905-120 1160', '#144868', 2),
    posts,
    strokePath(rail, TIMBER.deep, 24),
    drawAt(0, -4, 0, 1, strokePath(rail, '#E8AC68', 14)),
  ];
}

function drawMast(): Drawing {
  const wood = createLinearGradient(
    [
      [0, '#F0B878'],
      [0.4, '#B87444'],
      [1, '#5C3848'],
    ],
    0,
  );
  return [
    fillPath('M384 0H416L430 1040Q400 1054 370 1040Z', wood),
    range(900, 950, 11).map((y) => drawRope(`M372 ${y}Q400 ${y + 12} 428 ${y}`, 8, 7)),
    strokePath('M424 610H560V636M424 660Q440 616 500 612', IRON.deep, 6),
    drawAt(560, 636, -10, 0.9, [
      drawForm('M-7 0H7L9 64H-9Z', IRON, 4),
      drawForm(createEllipse(0, 102, 44), createMaterial('#F09050'), 10, {
        pattern: strokePath(createEllipse(2, 104, 33), '#A04830', 3),
        glints: 'M-26 100Q-22 80-4 76',
        lines: 'M8 110Q20 108 20 96',
      }),
    ]),
  ];
}

export default function drawDeck(): Drawing {
  return [
    drawSummerSky(HORIZON),
    drawCloud('M-200 740Q60 480 380 740', 100, '#B8D4F8', '#FFFFFF', [-8, -14]),
    drawCloud('M440 740Q760 460 1000 700', 110, '#B8D4F8', '#FFFFFF', [-8, -14]),
    drawSummerSea(HORIZON),
    drawAt(250, HORIZON, 0, 0.2, drawMountain()),
    drawPlanking(),
    drawAt(400, 0, 0, 1, addMirror(drawAt(-400, 0, 0, 1, drawBulwark()))),
    drawMast(),
    drawSail(),
    drawAt(690, 1130, 0, 0.9, drawBarrel()),
    parseSpine('200 1040 0.56, 60 1230 1.3').map(([x, y, scale]) =>
      drawAt(x, y, 0, scale, drawLeak()),
    ),
    parseSpine('590 1130 0.7, 500 1380 1.2').map(([x, y, scale]) =>
      drawAt(x, y, 0, scale, [
        fillPath(createEllipse(24, 52, 60, 12), '#402870', 0.3),
        drawBucket(),
      ]),
    ),
    drawGulls('640 90 0.8, 540 60 0.5, 180 660 0.5', '#FFFFFF'),
    drawGlow(70, 110, 320, 320, '#FFFFE8', 1),
    drawRays([70, 110], 1300, [30, 46, 60, 74], '#FFFFE0', 0.45),
    drawBand(1200, 1600, [
      [0, '#301850', 0],
      [1, '#301850', 0.6],
    ]),
  ];
}
