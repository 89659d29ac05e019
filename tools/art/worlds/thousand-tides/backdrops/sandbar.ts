import {
  applyBlur,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createStar,
  drawGlow,
  fillPath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { BONE, createMaterial, drawForm } from '../../../parts/form';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud, drawReflection } from '../../../parts/weather';
import { drawPlank, IRON, SCARLET } from '../parts/props';
import { drawGulls, drawOpenSea } from '../parts/seascape';

const HORIZON = 680;
const SUNLIGHT = '#FFE0A0';
const SHORE =
  'M60 1010Q90 966 230 962Q330 930 470 944Q580 920 700 936Q620 960 660 990Q770 1020 700 1080Q620 1120 650 1180Q640 1260 470 1270Q360 1330 200 1310Q60 1300 110 1220Q130 1170 40 1130Q-10 1070 60 1010Z';

function drawSunset(): Drawing {
  return [
    drawBand(0, HORIZON + 2, [
      [0, '#302C88'],
      [0.35, '#9850A8'],
      [0.68, '#FC7C78'],
      [1, '#FFDC88'],
    ]),
    drawGlow(500, 610, 460, 380, SUNLIGHT, 1),
    drawRays([500, 630], 760, [-160, -136, -112, -90, -66, -40], SUNLIGHT, 0.6),
    fillPath(createEllipse(500, 620, 92), '#FFFCE4'),
    drawCloud('M-180 420Q80 220 420 380', 84, '#8848A0', '#FFC090', [10, 14]),
    drawCloud('M380 220Q680 100 980 280', 70, '#60409C', '#FF9C90', [-4, 12]),
    drawCloud('M540 540Q740 470 940 500', 30, '#D86888', '#FFECB0', [-6, 6]),
    drawCloud('M-80 640Q120 580 340 650', 30, '#D87088', '#FFE0A0', [8, 4]),
    drawGulls('560 400 0.7, 630 370 0.45, 680 420 0.35', '#582868'),
  ];
}

function drawSand(): Drawing {
  const shell = drawForm('M0 12L-20-6Q-16-24 0-22Q16-24 20-6Z', BONE, 5, {
    lines: 'M0 10L-10-18M0 10L10-18',
  });
  return [
    applyBlur(14, strokePath(SHORE, '#68D8C8', 130, 0.5)),
    drawLines(
      'M-10 1150Q90 1180 60 1250M60 1310Q240 1400 480 1310M480 1310Q720 1290 700 1160M700 1130Q820 1060 760 990M100 1400Q340 1460 600 1360',
      9,
      '#FFE8E0',
      0.6,
    ),
    applyBlur(1.5, [
      drawAt(6, 12, 0, 1, strokePath(SHORE, '#FFF4EC', 14)),
      drawAt(-14, 4, 0, 1, strokePath(SHORE, '#FFF4EC', 6)),
    ]),
    fillPath(
      SHORE,
      createLinearGradient([
        [0, '#FFDCA0'],
        [0.5, '#F0A880'],
        [1, '#A86C88'],
      ]),
    ),
    clipToPath(SHORE, [
      applyBlur(8, strokePath(SHORE, '#985C88', 44, 0.5)),
      drawGlow(500, 960, 200, 90, '#FFF8D0', 0.9),
    ]),
    drawLines(
      'M380 980Q480 960 600 990M420 1030Q540 1010 660 1050M300 1160Q440 1190 580 1140M240 1210Q380 1240 500 1210',
      6,
      '#A86078',
      0.4,
    ),
    applyBlur(3, fillPath('M150 1000H240L170 1200L60 1130Z', '#583078', 0.4)),
    parseSpine('590 1100 20, 300 1040 -30, 556 1116 -50').map(([x, y, angle]) =>
      drawAt(x, y, angle, 0.7, shell),
    ),
    applyTransform(
      'translate(260 1220) scale(1 0.55) rotate(20)',
      drawForm(createStar(0, 0, 36, 14, 5), SCARLET, 6),
    ),
    parseSpine('500 1030 -8, 520 986 14').map(([x, y, angle]) =>
      drawAt(x, y, angle, 0.9, drawPlank()),
    ),
  ];
}

/** Only the last Article is still legible. */
function drawArticlesPlank(): Drawing {
  return drawAt(196, 1004, -6, 1, [
    drawForm(
      'M-46 0V-500L-26-470L-14-540L8-486L24-516L46-460V0Z',
      createMaterial('#8C5450', SUNLIGHT),
      16,
      { lines: 'M-20-230Q-30-120-18-10M16-220Q8-120 20-30M-10-480L-14-420' },
    ),
    drawForm(
      'M-56-420H54Q58-340 80-284L40-272L26-284L-38-264Q-58-330-56-420Z',
      createMaterial('#FFE4C0', '#FFFFFF'),
      8,
      {
        pattern: [
          strokePath(
            range(-392, -320, 12)
              .map((y) => `M-36 ${y}h70`)
              .join(''),
            '#B890A0',
            5,
            0.3,
          ),
          strokePath('M-30-298q6-9 11-1t11-1t11-1t11-1t11-1t11-1t11-1', '#301830', 5),
        ],
      },
    ),
    fillPath(createEllipse(0, -408, 5), IRON.deep),
    fillPath('M-80 10Q0-34 84 14Z', '#F8C490'),
  ]);
}

export default function drawSandbar(): Drawing {
  return [
    drawSunset(),
    drawOpenSea(
      HORIZON,
      [
        [0, '#F8A088'],
        [0.14, '#A860A0'],
        [0.5, '#404C9C'],
        [1, '#182058'],
      ],
      '#FFC8B0',
      '#302870',
    ),
    drawReflection(500, HORIZON, 300, 110, '#FFF4C0'),
    drawHaze(610, 720, SUNLIGHT, 0.5),
    drawSand(),
    drawArticlesPlank(),
    drawSparks(4, 16, [380, 690, 640, 900], '#FFFFFF'),
    drawVignette(),
  ];
}
