import {
  addMirror,
  applyBlur,
  clipToPath,
  createLinearGradient,
  drawGlow,
  drawStrokes,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawRays } from '../../../parts/beams';
import { drawLadder, drawSkyline } from '../../../parts/buildings';
import { BRASS, createMaterial, drawForm, STEEL } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { drawLightning } from '../../../parts/lightning';
import { parseSpine } from '../../../parts/parsing';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { drawCloud, drawRain, drawReflection, drawRipples } from '../../../parts/weather';
import { createRandom } from '../../../random';

const RIFT_LIGHT = '#FFD890';
const DOOR = 'M206 150H594L690 800H110Z';
const camera = createCamera(400, 900);

function drawStorm(): Drawing {
  return [
    drawBand(0, 1100, [
      [0, '#100828'],
      [0.4, '#38206C'],
      [0.72, '#582C84'],
      [0.95, '#B05890'],
    ]),
    drawGlow(400, 500, 560, 600, '#F078A0', 0.6),
    drawCloud('M60 760Q-90 300 220 40', 110, '#241450', '#C868A8', [10, 4]),
    drawCloud('M560 20Q900 260 770 720', 120, '#241450', '#E888A0', [-10, 4]),
    drawCloud('M-80 130Q400-50 880 120', 100, '#140C34', '#8850A8', [0, 10]),
    drawLightning('M120 190Q60 300 50 470', '#B8A8FF'),
    drawLightning('M700 250Q750 340 760 480', '#B8A8FF', 5),
  ];
}

function drawGreatDoor(): Drawing {
  const paint = createLinearGradient([
    [0, '#44446C'],
    [0.6, '#787CA0'],
    [1, '#A898B0'],
  ]);
  const panels = 'M30 200H150L174 410H34ZM36 480H182L216 736H42Z';
  const random = createRandom(3);
  const stains = times(34, (): Segment => {
    const [x, y] = [random(130, 670), random(100, 700)];
    return [x, y, x + (x - 400) * 0.1, y + 170, random(2, 7)];
  });
  return [
    outlinePath('M180 124H620L728 822H72Z', '#282448', '#14102C', 4),
    applyBlur(16, strokePath(DOOR, '#FFA860', 30)),
    fillPath(DOOR, paint),
    drawAt(
      400,
      0,
      0,
      1,
      addMirror([
        fillPath(panels, '#24204C', 0.4),
        strokePath('M30 200H150M36 480H182', '#D8B8B8', 6, 0.7),
        strokePath('M150 200L174 410H34L30 200M182 480L216 736H42L36 480', '#24204C', 4),
        fillPath('M50 226H132L150 388H53ZM58 510H162L188 710H63Z', '#A8A8C8', 0.3),
      ]),
    ),
    clipToPath(DOOR, drawStrokes(stains, '#24204C', 0.2)),
    strokePath(DOOR, '#FFF8E0', 3.5),
    parseSpine('192 240 0.7, 158 470 0.85, 124 700 1').map(([x, y, scale]) =>
      drawAt(
        x,
        y,
        8.4,
        scale,
        drawForm('M-13-46L0-62L13-46V46L0 62L-13 46Z', createMaterial('#C04830', RIFT_LIGHT), 9, {
          lines: 'M-14-22L14-22M-14 0L14 0M-14 22L14 22',
        }),
      ),
    ),
    drawForm('M598 420H626L640 520H610Z', STEEL, 8),
    drawForm('M536 440H620V458H544Q532 454 536 440Z', STEEL, 8),
    drawFlare(622, 494, 34, RIFT_LIGHT),
    drawFlare(688, 798, 80, RIFT_LIGHT),
  ];
}

function drawRoof(): Drawing {
  const balusters = range(8, 800, 34).map(
    (x) => `M${x} 1000h14q-6 14 2 34q2 12-4 22h-10q-6-10-4-22q8-20 2-34Z`,
  );
  const joints = [
    ...range(-1800, 1900, 300).map((x) => camera.createFloor(700, [x, x + 6], [1, 4.2])),
    ...[1.2, 1.5, 1.9, 2.4, 3.1].map((depth) =>
      camera.createFloor(700, [-2000, 2000], [depth, depth * 1.008]),
    ),
  ];
  return [
    drawBand(1064, 1600, [
      [0, '#7C4878'],
      [0.3, '#34245C'],
      [1, '#120C2C'],
    ]),
    fillPath(joints.join(''), '#100A28', 0.6),
    fillPath(`M0 986H800V1002H0ZM0 1054H800V1072H0Z${balusters.join('')}`, '#201440'),
    strokePath('M0 986H800', RIFT_LIGHT, 2.5, 0.8),
    drawReflection(410, 1080, 500, 210, RIFT_LIGHT),
    drawRipples(1110),
  ];
}

function drawLiftHouse(): Drawing {
  return [
    fillPath('M0 1190H130L60 1380H0Z', '#0A0620', 0.5),
    camera.drawBox([-1100, -660], [-40, 700], [2.4, 3], '#54346C'),
    camera.drawBox([-1120, -630], [-90, -40], [2.36, 3.04], '#84588C'),
    outlinePath(
      'M10 970h92v220h-92Z',
      createLinearGradient([
        [0, '#FFE8A8'],
        [1, '#D07848'],
      ]),
      '#1C1234',
      6,
    ),
    strokePath(
      range(970, 1190, 44)
        .map((y) => `M10 ${y}l46 44l46-44M10 ${y + 44}l46-44l46 44`)
        .join(''),
      '#4C2838',
      2.5,
    ),
    outlinePath('M30 950a26 26 0 0 1 52 0ZM56 950l16-14', BRASS.base, '#1C1234', 3),
    drawGlow(56, 1060, 130, 190, RIFT_LIGHT, 0.35),
  ];
}

export default function drawMeridian(): Drawing {
  return [
    drawStorm(),
    drawRays([400, 480], 760, range(0, 360, 24), RIFT_LIGHT, 0.7),
    applyBlur(1.2, [
      drawSkyline(7, [-10, 880, 820, 1070], 30, '#8C4884'),
      drawSkyline(15, [-10, 930, 830, 1080], 46, '#48286C'),
    ]),
    drawGreatDoor(),
    drawCloud('M-120 700Q40 800 280 850', 44, '#5C2C74', '#FFB098', [4, -6]),
    drawCloud('M480 150Q660 130 900 230', 50, '#20124A', '#A868B0', [-4, 7]),
    applyBlur(
      10,
      fillPath(
        'M110 802H690L800 1100H0Z',
        createLinearGradient([
          [0, RIFT_LIGHT, 0.45],
          [1, RIFT_LIGHT, 0],
        ]),
      ),
    ),
    drawRoof(),
    drawAt(650, 1130, -5, 0.5, drawLadder(630, RIFT_LIGHT)),
    drawLiftHouse(),
    drawRain(200),
    drawVignette(),
  ];
}
