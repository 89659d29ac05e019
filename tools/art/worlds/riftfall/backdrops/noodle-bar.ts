import {
  applyBlur,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createRectangle,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawSkyline } from '../../../parts/buildings';
import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm, STEEL } from '../../../parts/form';
import { drawNeon } from '../../../parts/glows';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { parseSpine } from '../../../parts/parsing';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawRain, drawReflection, drawRipples } from '../../../parts/weather';
import { drawAwning, drawLantern, drawStool, LANTERN_LIGHT } from '../parts/stallFurniture';

const KITCHEN_LIGHT = '#FFC868';
const camera = createCamera(90, 800);

function drawAlley(): Drawing {
  const windows = range(-1500, 0, 300).flatMap((top) =>
    [2.4, 3.2, 4.4].map((depth) =>
      camera.createWall(-210, [top, top + 150], [depth, depth * 1.16]),
    ),
  );
  return [
    drawBand(0, 1000, [
      [0, '#0C1240'],
      [0.5, '#2840A8'],
      [0.86, '#68B8E8'],
    ]),
    applyBlur(2, drawSkyline(2, [20, 440, 260, 900], 50, '#3450B0', '#C8F0FF')),
    drawBand(860, 1600, [
      [0, '#4878C8'],
      [0.25, '#20245C'],
      [1, '#100E2C'],
    ]),
    fillPath(camera.createWall(-210, [-3200, 480], [1, 7]), '#161C54'),
    fillPath(windows.join(''), '#80B8F0', 0.6),
    fillPath(camera.createWall(150, [-3200, 480], [1.5, 7]), '#20286C'),
    drawGlow(90, 820, 130, 220, '#88D8FF', 0.6),
    drawNeon(
      'M128 200v170h36v-170ZM138 226c2-14 20-10 14 4l-14 18h17M151 296v-32l-14 22h19M138 322l8 10l8-10M138 340l8 10l8-10',
      '#48E0FF',
      2.4,
    ),
  ];
}

function drawUpperStorey(): Drawing {
  const bowl = 'M-80 0H80Q74 58 30 70V82H-30V70Q-74 58-80 0Z';
  return [
    fillPath(
      'M190 0H800V1120H190Z',
      createLinearGradient([
        [0, '#14143C'],
        [0.4, '#40285C'],
        [1, '#281838'],
      ]),
    ),
    strokePath(
      range(20, 440, 30)
        .map((y) => `M190 ${y}H800`)
        .join(''),
      '#0C0C2C',
      2,
      0.45,
    ),
    outlinePath('M650 130h110v170h-110ZM705 130v170M650 200h110', '#D89060', '#100E2C', 9),
    outlinePath('M226 250h100v76h-100Z', '#485088', '#100E2C', 3),
    outlinePath(
      `${[27, 18, 8].map((radius) => createEllipse(264, 288, radius)).join('')}M302 266v44M312 266v44`,
      '#282C5C',
      '#100E2C',
      2,
    ),
    drawGlow(480, 270, 250, 220, '#FF48A8', 0.55),
    drawAt(480, 270, -5, 1, [
      drawNeon(bowl, '#FF48A8', 6),
      drawNeon(
        'M-30-6C-50-40-10-50-26-84M0-6C-20-40 20-50 4-88M30-6C10-40 50-50 34-92',
        '#FFD048',
        4,
      ),
      drawNeon('M-60-84L110-112M-58-98L106-134', '#48E0FF', 4),
    ]),
    strokePath('M0 90Q300 190 800 50M0 150Q200 170 420 0', '#080820', 3),
  ];
}

function drawKitchen(): Drawing {
  const menu = range(250, 780, 46).map((x, index) => [
    fillPath(createRectangle(x, 590, 34, 84), index % 4 === 1 ? '#E85840' : '#FFF4D8'),
    strokePath(
      `M${x + 8} 606h18q-2 11-9 11t-9-11m0 26h18m-18 11h${8 + (index % 3) * 5}M${x + 14} 660h12`,
      '#6C3428',
      2.6,
    ),
  ]);
  const bowls = [520, 580, 730].map((x) =>
    [0, 12, 24].map((lift) =>
      outlinePath(
        `M${x - 24} ${726 - lift}h48q-4 18-24 18t-24-18Z`,
        lift === 12 ? '#D84838' : '#FFF8E8',
        '#8C4830',
        1.5,
      ),
    ),
  );
  const pots = [310, 430].map((x, index) =>
    drawAt(
      x,
      880,
      0,
      1 - index * 0.2,
      drawForm('M-52 0V-84H-64V-94H-52V-108H52V-94H64V-84H52V0Z', STEEL, 26, {
        glints: 'M-34-100L-34-8',
        lines: 'M-52-96L52-96',
      }),
    ),
  );
  return [
    fillPath(
      'M210 520H800V900H210Z',
      createRadialGradient([
        [0, '#FFF0B8'],
        [0.7, '#F8B058'],
        [1, '#D07840'],
      ]),
    ),
    strokePath(
      range(770, 900, 30)
        .map((y) => `M210 ${y}H800`)
        .join('') +
        range(230, 800, 40)
          .map((x) => `M${x} 760V900`)
          .join(''),
      '#B86838',
      1.5,
      0.5,
    ),
    menu,
    bowls,
    fillPath('M634 744v-36l6-8v-16h8v16l6 8v36ZM666 744v-30l6-8v-14h8v14l6 8v30Z', '#3C7848'),
    fillPath('M470 744H800V756H470Z', '#7C4028'),
    pots,
    applyBlur(
      9,
      fillPath(
        [
          '310 770 60, 286 700 70, 330 630 56, 300 540 0',
          '430 790 44, 450 730 50, 420 670 36, 446 600 0',
        ]
          .map(createLimb)
          .join(''),
        '#FFFFFF',
        0.62,
      ),
    ),
  ];
}

function drawCounter(): Drawing {
  return [
    fillPath(
      'M200 900H800V1124H200Z',
      createLinearGradient([
        [0, '#30182C'],
        [0.3, '#74403C'],
        [1, '#341C34'],
      ]),
    ),
    strokePath(
      range(240, 800, 44)
        .map((x) => `M${x} 910V1122`)
        .join(''),
      '#201024',
      2.5,
    ),
    fillPath('M190 520h26v604h-26Z', '#54282C'),
    fillPath(
      'M180 876H800V918H196L180 896Z',
      createLinearGradient([
        [0, '#FFD898'],
        [0.5, '#E09850'],
        [0.55, '#8C4830'],
        [1, '#6C3428'],
      ]),
    ),
    drawForm('M552 850H632Q626 884 606 890H578Q558 884 552 850Z', createMaterial('#E04040'), 9, {
      glints: 'M562 858L620 858',
    }),
    strokePath('M580 848L650 822M586 850L654 832', '#5C2C24', 3),
    drawLines('M584 842C566 816 604 804 586 772', 8, '#FFFFFF', 0.7),
  ];
}

export default function drawNoodleBar(): Drawing {
  return [
    drawAlley(),
    drawUpperStorey(),
    drawKitchen(),
    drawCounter(),
    drawAwning(),
    drawGlow(500, 740, 460, 320, KITCHEN_LIGHT, 0.3),
    drawReflection(510, 1130, 460, 240, KITCHEN_LIGHT),
    drawReflection(180, 1130, 380, 60, LANTERN_LIGHT),
    drawReflection(80, 900, 460, 50, '#68D8FF'),
    drawRipples(1180),
    parseSpine('290 1190 0, 440 1190 -4, 590 1190 0, 740 1190 0').map(([x, y, angle]) =>
      drawAt(x, y, angle, 1, drawStool()),
    ),
    parseSpine('84 640 0.3, 116 630 0.5, 186 640 1.05, 748 640 1.05').map(([x, y, scale]) =>
      drawAt(x, y, 0, scale, drawLantern()),
    ),
    sampleCurve('M0 90Q300 190 800 50', 9).map(({ point: [x, y] }) =>
      drawAt(x, y + 26, 0, 0.3, drawLantern()),
    ),
    drawRain(130),
    drawVignette(),
  ];
}
