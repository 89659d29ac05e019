import {
  applyBlur,
  createEllipse,
  createLinearGradient,
  createRectangle,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { drawLadder, drawSkyline } from '../../../parts/buildings';
import { createMaterial } from '../../../parts/form';
import { drawFlare, drawNeon } from '../../../parts/glows';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawCloud, drawRain, drawReflection, drawRipples } from '../../../parts/weather';
import { drawOpenDoor } from '../parts/props';

const RIFT_LIGHT = '#A8FFB8';
const LAMPLIGHT = '#FFC070';
const camera = createCamera(400, 860);

function drawSky(): Drawing {
  return [
    drawBand(0, 1000, [
      [0, '#080C30'],
      [0.4, '#17287C'],
      [0.75, '#3C48B0'],
      [1, '#C070B8'],
    ]),
    drawGlow(300, 350, 460, 420, '#30D0B0', 0.6),
    drawCloud('M-100 300Q120-10 560 60', 110, '#0E164A', '#3C9CA8', [6, 10]),
    drawCloud('M440 60Q780 150 880 460', 120, '#111A56', '#3C84B4', [-10, 8]),
    drawCloud('M380 600Q620 560 900 440', 60, '#25308C', '#68A8D4', [-6, -8]),
    drawCloud('M-120 500Q40 620 300 640', 54, '#25388C', '#70D0C4', [6, -8]),
  ];
}

function drawCity(): Drawing {
  return [
    applyBlur(1.5, drawSkyline(3, [-20, 640, 840, 960], 52, '#484CA8', '#C8C8FF')),
    drawHaze(680, 1000, '#B078D0', 0.6),
    applyBlur(0.8, [
      drawSkyline(8, [-30, 750, 860, 1000], 84, '#252A70'),
      drawSkyline(21, [690, 560, 900, 1000], 76, '#1A2060'),
    ]),
    drawHaze(820, 1010, '#7868D0', 0.45),
    drawNeon('M700 700v110h26v-110ZM708 720h10M708 742h10M708 764h10M708 786h10', '#FF5AB4', 2.4),
  ];
}

function drawDeck(): Drawing {
  const bays = [-1300, -850, -400, 400, 850, 1300].map((x) =>
    camera.createFloor(700, [x - 10, x + 10], [1, 3.6]),
  );
  const posts = range(20, 800, 76).map((x) => `M${x} 940V896`);
  return [
    drawBand(990, 1600, [
      [0, '#3A4498'],
      [0.35, '#1C2462'],
      [1, '#0C1030'],
    ]),
    strokePath(`M0 896H800M0 918H800${posts.join('')}`, '#141844', 5),
    drawBand(938, 1000, [
      [0, '#8CA8D8'],
      [0.12, '#343C7C'],
      [1, '#1A1E50'],
    ]),
    fillPath(
      range(0, 800, 56)
        .map((x) => `M${x} 990l16-24h26l-16 24Z`)
        .join(''),
      '#D8B048',
      0.55,
    ),
    fillPath(bays.join(''), '#C8D4F8', 0.45),
    fillPath('M400 1170L474 1204H426L436 1290H364L374 1204H326Z', '#C8D4F8', 0.28),
    fillPath(
      'M170 1130Q260 1096 390 1116Q470 1140 380 1156Q300 1160 310 1190Q200 1210 190 1170Q120 1156 170 1130ZM470 1330Q600 1290 740 1330Q780 1380 640 1390Q480 1400 470 1330Z',
      '#68C8D8',
      0.16,
    ),
    drawReflection(300, 1010, 520, 110, RIFT_LIGHT),
    drawReflection(590, 1080, 440, 70, LAMPLIGHT),
    drawReflection(116, 1140, 300, 46, '#68D8FF'),
    drawRipples(1030),
  ];
}

function drawTicketMachine(): Drawing {
  return [
    fillPath('M60 1140H176L130 1250H-30Z', '#080A28', 0.5),
    camera.drawBox([-850, -580], [-130, 700], [2.5, 2.85], '#D8A838'),
    outlinePath('M36 806L56 776H200L222 812Z', '#1C2458', '#70C8B8', 2),
    outlinePath(createRectangle(76, 836, 76, 44, 4), '#A8F0FF', INK, 4),
    strokePath('M88 852h40M88 866h24', '#2878A8', 4),
    strokePath('M82 910h4M102 910h4M82 930h4M102 930h4M142 904v28M88 1000h52', '#2A2040', 10),
    drawGlow(114, 858, 110, 90, '#68D8FF', 0.55),
    strokePath('M96 776V720', '#141844', 6),
    outlinePath(createRectangle(62, 660, 68, 68, 8), '#2868E8', '#D8E8FF', 3),
    strokePath('M86 712V676H100C116 676 116 698 100 698H86', '#FFFFFF', 7),
  ];
}

function drawVan(): Drawing {
  const paint = createLinearGradient(
    [
      [0, '#8CA0C8'],
      [0.5, '#40568C'],
      [1, '#1A2050'],
    ],
    70,
  );
  return drawAt(560, 1090, 0, 1, [
    drawGlow(150, 6, 230, 36, '#04041C', 1),
    outlinePath('M0-26V-82Q4-98 40-106L78-170Q84-180 104-180H300V-26Z', paint, '#10143A', 3),
    fillPath(
      'M58-108L90-162H148V-108Z',
      createLinearGradient(
        [
          [0, '#F0C080'],
          [0.6, '#1C2860'],
        ],
        50,
      ),
    ),
    fillPath('M2-76H300V-62H2Z', '#E09838'),
    strokePath('M160-170V-30M132-92h16M110-180v-14H300M200-180v-14M-4-30H20', '#10143A', 4),
    outlinePath(createEllipse(70, -24, 22), '#6070A0', '#0A0C28', 16),
    drawFlare(6, -86, 54, '#FFE8B0'),
    fillPath('M88-180q0-20 10-20t10 20Z', '#FFB040'),
    drawGlow(98, -190, 60, 50, '#FF9830'),
  ]);
}

function drawLampPost(): Drawing {
  return [
    fillPath(
      'M572 548H606L760 1080H420Z',
      createLinearGradient([
        [0, LAMPLIGHT, 0.4],
        [1, LAMPLIGHT, 0],
      ]),
    ),
    strokePath('M664 1000V580Q664 536 612 538', '#10143A', 9),
    fillPath('M558 548Q566 526 620 530V548Z', '#10143A'),
    drawGlow(588, 552, 110, 90, LAMPLIGHT),
    fillPath(createEllipse(588, 550, 24, 6), '#FFF8E0'),
  ];
}

export default function drawCarPark(): Drawing {
  return [
    drawSky(),
    drawCity(),
    drawDeck(),
    drawLampPost(),
    drawVan(),
    drawRays([330, 350], 820, [-48, -20, 4, 26, 48, 66, 84, 104], RIFT_LIGHT, 0.6),
    drawAt(236, 1110, 2, 1, drawLadder(590, '#A0E0C8')),
    drawAt(270, 350, -6, 1.62, drawOpenDoor(createMaterial('#2A9C66'), RIFT_LIGHT)),
    drawSparks(5, 18, [340, 190, 520, 560], '#E0FFE0'),
    drawTicketMachine(),
    drawRain(190),
    drawVignette(),
  ];
}
