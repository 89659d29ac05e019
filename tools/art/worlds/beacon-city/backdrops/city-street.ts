import {
  addMirror,
  createEllipse,
  createLinearGradient,
  createPolygon,
  createRectangle,
  drawGlow,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawSkyline } from '../../../parts/buildings';
import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm, drawForms } from '../../../parts/form';
import type { Interval } from '../../../parts/geometry';
import { drawFlare, drawNeon } from '../../../parts/glows';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud, drawReflection } from '../../../parts/weather';
import { drawBeaconLight, drawBeaconTower, drawFacade, drawPaving } from '../parts/architecture';
import { drawPayphone } from '../parts/streetProps';

const CAMERA = createCamera(400, 900);
const STREET_Y = 340;
const HAZE = '#C868C0';
const LAMPLIGHT = '#FFD088';

function drawSky(): Drawing {
  return [
    drawBand(0, 1000, [
      [0, '#120E48'],
      [0.35, '#44248C'],
      [0.65, '#B048B0'],
      [0.9, '#FF9CB0'],
    ]),
    drawSparks(2, 22, [140, 20, 680, 400], '#E0D8FF'),
    drawCloud('M20 170Q260 70 520 130', 50, '#2C1C70', '#9860C8', [2, 8]),
    drawCloud('M380 520Q560 430 780 470', 46, '#70349C', '#FFA8D0', [-4, -7]),
    drawSkyline(4, [180, 560, 640, 960], 36, '#9850B0', '#FFE0D0'),
    drawAt(410, 290, 0, 0.95, [drawBeaconTower('#301C74', '#FFC0D8'), drawBeaconLight()]),
    drawLines('M200 520Q300 400 560 400', 6, '#FFB0E8'),
    drawFlare(552, 400, 20, '#FF8BE0'),
    drawHaze(620, 980, '#FF98C0', 0.7),
    drawSkyline(11, [220, 730, 600, 970], 44, '#643C9C'),
  ];
}

function drawHillSteps(): Drawing {
  const treads = range(800, 960, 7).map(
    (y) => `M${390 - (y - 800) / 4} ${y}H${410 + (y - 800) / 4}`,
  );
  return [
    fillPath('M390 800H410L452 962H348Z', '#F0A8C0'),
    strokePath(treads.join(''), '#70409C', 2.4),
  ];
}

function drawBuildings(): Drawing {
  const blocks: Interval[] = [
    [4.2, 6],
    [3, 4.2],
    [2.1, 3],
    [1.2, 2.1],
  ];
  return [-1, 1].map((side) =>
    blocks.map((depths, index) => {
      const shopColor = ['#FF98D0', '#78E8E0', LAMPLIGHT][(index + side + 3) % 3] ?? LAMPLIGHT;
      const shopDepths: Interval = [depths[0] + 0.08, depths[1] - 0.1];
      const x = side * 500;
      return [
        drawFacade(CAMERA, {
          x,
          top: -880 - ((index + (side > 0 ? 1 : 0)) % 2) * 190,
          bottom: STREET_Y,
          depths,
          color: mixColors(index % 2 ? '#68305C' : '#3C3884', HAZE, 0.45 - index * 0.15),
          windowColors: [LAMPLIGHT, '#282060', '#383080', '#FFB070'],
        }),
        outlinePath(
          CAMERA.createWall(x, [110, 310], shopDepths),
          createLinearGradient([
            [0, shopColor],
            [1, mixColors(shopColor, '#482060', 0.6)],
          ]),
          '#281848',
          4,
        ),
        strokePath(
          range(shopDepths[0], shopDepths[1] - 0.2, 0.22)
            .map((depth) => CAMERA.createWall(x, [150, 310], [depth, depth + 0.22]))
            .join(''),
          '#281848',
          3,
        ),
        CAMERA.drawUpright(x, 220, depths[0] + 0.4, drawGlow(0, 0, 260, 260, shopColor, 0.5)),
      ];
    }),
  );
}

function drawMattressShop(): Drawing {
  const awning = range(1.2, 2.05, 0.085).map((depth, index) =>
    fillPath(
      createPolygon([
        CAMERA.projectPoint(-500, 10, depth),
        CAMERA.projectPoint(-500, 10, depth + 0.085),
        CAMERA.projectPoint(-430, 80, depth + 0.085),
        CAMERA.projectPoint(-430, 104, depth + 0.085),
        CAMERA.projectPoint(-430, 104, depth),
        CAMERA.projectPoint(-430, 80, depth),
      ]),
      index % 2 ? '#FFE0D8' : '#D84878',
    ),
  );
  return [
    range(4).map((index) =>
      drawForm(
        createRectangle(-20 + (index % 2) * 8, 1130 - index * 30, 130, 29, 12),
        createMaterial(index % 2 ? '#A8C8F8' : '#F8E0E8'),
        7,
      ),
    ),
    awning,
    strokePath('M40 560H210M90 560V580M190 560V580', INK, 5),
    outlinePath(createRectangle(66, 578, 148, 120, 12), '#20143C', INK, 4),
    drawGlow(140, 640, 150, 130, '#FF60C8', 0.5),
    drawNeon('M86 630V682M86 668H194V682M194 668V650H122V668M96 654H112', '#FF60C8', 4),
    drawNeon('M128 618h14l-14 16h14M158 596h22l-22 26h22', '#60E0FF', 3),
  ];
}

function drawStreetLamp(): Drawing {
  return [
    strokePath('M0 0V-640Q0-700-70-690', '#1C1238', 12),
    fillPath('M-104-664Q-70-716-36-664ZM0-520L-60-548V-484L0-506Z', '#1C1238'),
    drawGlow(-70, -650, 150, 150, LAMPLIGHT, 0.8),
    fillPath('M-96-664Q-70-620-44-664Z', '#FFFCE8'),
  ];
}

function drawNightBus(): Drawing {
  const paint = createMaterial('#D83858', '#FFB0D0');
  const routeNumber = [-15, 15]
    .map((x) => createEllipse(x, -226, 8, 7) + createEllipse(x, -211, 9, 8))
    .join('');
  return [
    fillPath(CAMERA.createWall(124, [-40, 316], [1.84, 2.9]), paint.shadow),
    range(1.9, 2.8, 0.24).map((depth) =>
      [-16, 150].map((y) =>
        fillPath(CAMERA.createWall(124, [y, y + 84], [depth, depth + 0.18]), LAMPLIGHT),
      ),
    ),
    CAMERA.drawUpright(240, STREET_Y, 1.8, [
      drawGlow(0, 0, 220, 40, INK, 1),
      fillPath('M-108-40h44V4h-44ZM64-40h44V4H64Z', INK),
      drawForm(createRectangle(-122, -392, 244, 370, 26), paint, 16),
      outlinePath(
        createRectangle(-102, -360, 204, 92, 12) + createRectangle(-102, -184, 204, 90, 10),
        createLinearGradient([
          [0, '#FFF0C0'],
          [1, '#F8A860'],
        ]),
        INK,
        5,
      ),
      strokePath('M0-360V-268M0-184V-94M-36-70H36M-36-56H36M-116-28H116M30-96L70-130', INK, 6),
      fillPath(createRectangle(-56, -244, 112, 52, 6), INK),
      strokePath(routeNumber, '#FFD848', 5),
      [-80, 80].map((x) => drawFlare(x, -62, 70, '#FFF0B0')),
    ]),
  ];
}

function drawFountain(): Drawing {
  const stone = createMaterial('#A888C8', '#FFC8E8');
  return CAMERA.drawUpright(-130, STREET_Y, 2.7, [
    drawGlow(0, -130, 240, 200, '#88E8FF', 0.6),
    drawForms(
      ['M-16-40V-140H16V-40Z', 'M-80-160H80Q0-90-80-160Z', 'M-170-50H170L156 0H-156Z'],
      stone,
      12,
    ),
    addMirror(
      drawLines(
        'M0-160C10-360 110-260 140-50M0-160C10-290 60-240 70-160M76-160Q100-130 100-50',
        10,
        '#D8F8FF',
        0.9,
      ),
    ),
  ]);
}

export default function drawCityStreet(): Drawing {
  return [
    drawSky(),
    drawHillSteps(),
    drawBand(956, 1600, [
      [0, '#C870B8'],
      [0.2, '#543080'],
      [1, '#181038'],
    ]),
    drawPaving(CAMERA, STREET_Y, 3, '#201444'),
    [-520, 380].map((x) =>
      CAMERA.drawBox([x, x + 140], [STREET_Y - 10, STREET_Y], [0.45, 6], '#503078'),
    ),
    drawBuildings(),
    [4, 2.7, 1.6].map((depth) => CAMERA.drawUpright(440, STREET_Y, depth, drawStreetLamp())),
    strokePath('M160 690Q400 810 640 680', INK, 2),
    sampleCurve('M160 694Q400 814 640 684', 15).map(({ point }) => [
      drawGlow(...point, 16, 16, LAMPLIGHT),
      fillPath(createEllipse(...point, 3.5), '#FFFCE8'),
    ]),
    drawReflection(488, 1100, 420, 40, '#FFE8B0'),
    drawReflection(580, 1100, 420, 40, '#FFE8B0'),
    drawReflection(170, 1130, 400, 70, '#FF70C8'),
    drawReflection(350, 1034, 240, 44, '#98E8FF'),
    drawReflection(730, 1200, 320, 50, '#FF9070'),
    drawFountain(),
    drawNightBus(),
    drawMattressShop(),
    drawAt(732, 1196, 0, 1.05, drawPayphone()),
    drawVignette(),
  ];
}
