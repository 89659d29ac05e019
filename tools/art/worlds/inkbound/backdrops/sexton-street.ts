import {
  applyBlur,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createPolygon,
  drawGlow,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { drawMotes } from '../../../parts/particles';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { drawCloud, drawRain, drawReflection, drawRipples } from '../../../parts/weather';
import { drawFlagstones, drawMasonry, drawRoseWindow } from '../parts/architecture';
import { CANDLELIGHT } from '../parts/stationery';
import { drawChurch, drawTown } from '../parts/town';

const DUSK = '#B880C0';
const GROUND = 520;
const PLASTERS = ['#685090', '#485888', '#885078'];
const camera = createCamera(400, 880);

function drawHouse(side: number, depth: number, index: number): Drawing {
  const addHaze = (color: string): string => mixColors(color, DUSK, (depth - 1) / 8);
  const plaster = PLASTERS[(index + side + 1) % 3] ?? INK;
  const timber = addHaze('#1C1438');
  const eaves = -480 - ((index + side + 1) % 3) * 110;
  const x = side * 430;
  const end = depth * 1.36;
  const gable = createPolygon([
    camera.projectPoint(x, eaves, depth),
    camera.projectPoint(x * 0.9, eaves - 400, depth * 1.17),
    camera.projectPoint(x, eaves, end),
  ]);
  const windows = [-400, -110, 200].map((top, storey) =>
    (storey < 2 ? [1.05, 1.21] : [1.05]).map((ratio, column) => {
      const isLit = (storey + column * 2 + index + side + 1) % 3 > 0;
      const panes = [0, 0.045].flatMap((offset) =>
        [0, 84].map((drop) =>
          camera.createWall(
            x,
            [top + drop, top + drop + 84],
            [depth * (ratio + offset), depth * (ratio + offset + 0.045)],
          ),
        ),
      );
      return [
        outlinePath(panes.join(''), isLit ? '#FFD080' : addHaze('#303068'), timber, 6 / depth),
        isLit &&
          camera.drawUpright(
            x,
            top + 84,
            depth * (ratio + 0.04),
            drawGlow(0, 0, 110, 190, CANDLELIGHT, 0.4),
          ),
      ];
    }),
  );
  return [
    camera.drawBox(
      [x + side * 130 - 36, x + side * 130 + 36],
      [eaves - 520, eaves],
      [depth * 1.2, depth * 1.24],
      addHaze('#382450'),
    ),
    fillPath(
      createPolygon([
        camera.projectPoint(x, eaves, depth),
        camera.projectPoint(x * 0.9, eaves - 400, depth * 1.17),
        camera.projectPoint(x * 4, eaves - 400, depth * 1.17),
        camera.projectPoint(x * 4, GROUND, depth),
        camera.projectPoint(x, GROUND, depth),
      ]),
      addHaze('#241C4C'),
    ),
    outlinePath(gable, addHaze(plaster), timber, 18 / depth),
    outlinePath(
      camera.createWall(x, [eaves, GROUND], [depth, end]),
      createLinearGradient([
        [0, addHaze(plaster)],
        [1, addHaze('#281C48')],
      ]),
      timber,
      12 / depth,
    ),
    fillPath(
      [-190, 110].map((y) => camera.createWall(x, [y, y + 30], [depth, end])).join('') +
        camera.createWall(x, [eaves - 200, GROUND], [depth * 1.165, depth * 1.185]),
      timber,
    ),
    windows,
    outlinePath(
      camera.createWall(x, [190, GROUND], [depth * 1.2, depth * 1.31]),
      addHaze(index % 2 ? '#782C48' : '#24586C'),
      timber,
      10 / depth,
    ),
  ];
}

function drawGasLamp(x: number, depth: number): Drawing {
  return [
    drawReflection(...camera.projectPoint(x, GROUND, depth), 560 / depth, 90 / depth, CANDLELIGHT),
    camera.drawUpright(x, GROUND, depth, [
      fillPath('M-26 0L-14-40V-150L-7-170V-620H7V-170L14-150V-40L26 0ZM-44-590H44V-582H-44Z', INK),
      drawGlow(0, -670, 230, 230, CANDLELIGHT),
      outlinePath('M-24-620L-42-716H42L24-620ZM-9-620L-15-716H15L9-620Z', '#FFF0C0', INK, 5),
      fillPath('M-54-714L-12-750L0-786L12-750L54-714Z', INK),
    ]),
  ];
}

function drawBookshopSign(): Drawing {
  return drawAt(690, 520, 0, 1, [
    strokePath('M110-70H-70Q-90-84-72-94M110-130Q60-70 10-72M-40-70V-36M40-70V-36', INK, 6),
    outlinePath('M-62-38H62V34Q30 40 0 60Q-30 40-62 34Z', '#283C58', '#C09050', 4),
    outlinePath('M0-8Q-18-22-40-16V20Q-18 14 0 28Q18 14 40 20V-16Q18-22 0-8V28', '#E8CC98', INK, 2),
  ]);
}

export default function drawSextonStreet(): Drawing {
  return [
    drawBand(0, 980, [
      [0, '#181450'],
      [0.4, '#5840A0'],
      [0.75, '#D080B8'],
      [1, '#FFC8A8'],
    ]),
    drawMotes(60, [100, 0, 700, 400], '#FFFFFF'),
    drawGlow(330, 330, 300, 300, '#E0C8FF', 0.7),
    fillPath(
      createEllipse(330, 330, 104),
      createLinearGradient([
        [0, '#FFFCF0'],
        [1, '#E8C8F0'],
      ]),
    ),
    applyBlur(
      4,
      fillPath(
        createEllipse(296, 296, 30, 24) +
          createEllipse(346, 352, 24, 18) +
          createEllipse(272, 356, 13),
        '#C8B0E8',
        0.4,
      ),
    ),
    drawCloud('M60 450Q260 390 470 450', 34, '#7850A8', '#FFD0E0', [0, -7]),
    drawCloud('M400 230Q600 150 820 210', 44, '#40308C', '#C8A0E8', [-6, 6]),
    drawBand(960, 1600, [
      [0, '#D8A0C8'],
      [0.25, '#68509C'],
      [1, '#181438'],
    ]),
    drawFlagstones(camera, GROUND, 84, [0.7, 4]),
    drawTown('M250 966L550 966', 7, 2, '#A078B8'),
    drawAt(410, 972, 0, 4.3, drawChurch('#6854A4')),
    clipToPath(
      'M342 854V704H478V854ZM342 596V576H368L410 244L452 576H478V596Z',
      drawMasonry([340, 244, 480, 972], 26, '#302468'),
    ),
    drawAt(410, 787, 0, 0.4, drawRoseWindow('#FFE0A0', '#483880')),
    strokePath('M410 862V972', '#483880', 3),
    drawGlow(410, 720, 130, 200, CANDLELIGHT, 0.4),
    drawHaze(740, 1040, DUSK, 0.6),
    [-1, 1].map((side) => [
      outlinePath(
        camera.createFloor(GROUND, [side * 320, side * 440], [0.6, 4.7]),
        createLinearGradient([
          [0, '#9878B0'],
          [0.5, '#30244C'],
        ]),
        '#282048',
        2,
      ),
      [3.42, 2.52, 1.85, 1.36, 1].map((depth, index) => drawHouse(side, depth, index)),
    ]),
    drawReflection(410, 980, 420, 60, '#FFD8C0'),
    [drawGasLamp(-330, 3.2), drawGasLamp(330, 2.2), drawGasLamp(-340, 1.3)],
    drawBookshopSign(),
    drawRipples(1100),
    drawRain(60),
    drawVignette(),
  ];
}
