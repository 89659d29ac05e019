import {
  createEllipse,
  createLinearGradient,
  createPolygon,
  createStar,
  createTones,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawRays } from '../../../parts/beams';
import { createMaterial, drawForm, drawForms, type Material } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { drawLightning } from '../../../parts/lightning';
import { parseSpine } from '../../../parts/parsing';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud, drawRain, drawReflection, drawRipples } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawPaving } from '../parts/architecture';

const CAMERA = createCamera(960, 800);
const RUST = createMaterial('#B85C3C', '#A8E8F0');
const IRON = createMaterial('#585878', '#A8E8F0');
const LAMPLIGHT = '#FFCC80';
const GATE_X = -900;

function drawStorm(): Drawing {
  return [
    drawBand(0, 840, [
      [0, '#100E34'],
      [0.5, '#344080'],
      [0.85, '#68A0B8'],
      [1, '#C0E8D8'],
    ]),
    drawGlow(640, 340, 340, 300, '#C0C8FF', 0.7),
    drawCloud('M380 560Q640 470 920 540', 50, '#3C5088', '#B8E0E8', [0, 8]),
    drawLightning('M650 260Q760 500 730 790', '#A8B8FF', 8),
    drawCloud('M200 300Q560 170 940 280', 84, '#242860', '#A0A8E8', [4, 11]),
    drawCloud('M-140 150Q300 10 900 80', 100, '#14143C', '#505CA8', [4, 11]),
    drawBand(800, 1260, [
      [0, '#68A8B8'],
      [0.3, '#20587C'],
      [1, '#102448'],
    ]),
  ];
}

function drawGatePanel(near: number, index: number): Drawing {
  const far = near + 0.3;
  const color = mixColors(index % 2 ? '#B05838' : '#984830', '#6088A8', (near - 1.1) / 3);
  const { light, deep, shadow } = createTones(color);
  const random = createRandom(index + 4);
  const streaks = times(9, () => {
    const [depth, y] = [random(near, far), random(-520, 0)];
    return CAMERA.createWall(GATE_X, [y, y + random(80, 260)], [depth, depth + 0.016]);
  });
  const braces = [-520, -240, 40]
    .map((y) =>
      createPolygon([
        CAMERA.projectPoint(GATE_X, y, near),
        CAMERA.projectPoint(GATE_X, y, far),
        CAMERA.projectPoint(GATE_X, y + 280, near),
        CAMERA.projectPoint(GATE_X, y + 280, far),
      ]),
    )
    .join('');
  return [
    fillPath(
      CAMERA.createWall(GATE_X, [-540, 380], [near, far]),
      createLinearGradient([
        [0, color],
        [0.7, shadow],
        [1, '#183840'],
      ]),
    ),
    fillPath(streaks.join(''), '#E89048', 0.35),
    drawAt(3, 6, 0, 1, strokePath(braces, deep, 18 / near)),
    strokePath(braces, mixColors(color, light, 0.4), 13 / near),
    outlinePath(CAMERA.createWall(GATE_X, [-560, 380], [near, near + 0.045]), color, deep, 2),
    fillPath(
      range(-530, 360, 44)
        .map((y) => createEllipse(...CAMERA.projectPoint(GATE_X, y, near + 0.022), 5 / near))
        .join(''),
      light,
    ),
    strokePath(
      CAMERA.createWall(GATE_X, [-590, -540], [near, far]) +
        CAMERA.createWall(GATE_X, [-590, -564], [near, near + 0.15]),
      '#181838',
      4 / near,
    ),
    CAMERA.drawUpright(GATE_X, -600, near, drawFlare(0, 0, 30, '#FF6058')),
  ];
}

function drawCog(radius: number, material: Material): Drawing {
  const toothAngle = 360 / Math.round(radius / 8);
  const teeth = range(0, 359, toothAngle).flatMap((angle) =>
    [
      [0, 0],
      [0.14, 20],
      [0.44, 20],
      [0.58, 0],
    ].map(([ratio = 0, height = 0]) =>
      getPolarPoint([0, 0], radius + height, angle + toothAngle * ratio),
    ),
  );
  return [
    drawAt(12, 6, 0, 1, fillPath(createPolygon(teeth), material.line)),
    drawForm(createPolygon(teeth), material, 9),
    range(10, 370, 60).map((angle) =>
      drawAt(
        0,
        0,
        angle,
        radius / 100,
        outlinePath('M32-9L72-30Q84 0 72 30L32 9Z', '#1C1430', material.shadow, 3),
      ),
    ),
    drawForms(
      [createEllipse(0, 0, radius / 5), createStar(0, 0, radius / 9, radius / 9, 3)],
      IRON,
      6,
    ),
  ];
}

function drawGearHouse(): Drawing {
  const courses = range(240, 1200, 54).map(
    (y, row) => `M0 ${y}H170M${50 + (row % 2) * 60} ${y}v54`,
  );
  return [
    drawForm('M-20 220H150L176 1220H-20Z', IRON, 30, {
      pattern: strokePath(courses.join(''), IRON.deep, 3),
    }),
    drawForm('M-20 190H170V230H-20Z', IRON, 10),
    drawAt(70, 420, 8, 1, drawCog(84, IRON)),
    drawAt(110, 690, 0, 1, drawCog(168, RUST)),
    drawAt(150, 950, 4, 1, drawCog(76, IRON)),
  ];
}

function drawWave(seed: number): Drawing {
  const random = createRandom(seed);
  const spray = times(50, () =>
    createEllipse(random(-90, 30) + random(-30, 30), -70 - random(0, 9) ** 2, random(1, 4)),
  );
  return [
    fillPath(
      'M-220 60Q-90 30-50-30Q-60-52-90-40Q-60-96 10-70Q90-10 260 20V120H-220Z',
      createLinearGradient([
        [0, '#88E0D8'],
        [0.45, '#28789C'],
        [1, '#143458', 0],
      ]),
    ),
    fillPath(
      'M-96-36Q-66-102 12-74Q70-26 170 0Q90-4 60-22L54-8Q30-40 16-38L10-20Q-4-54-20-50L-30-34Q-46-66-96-36Z',
      '#E8FCFF',
    ),
    drawLines('M-24-24Q-50 24-130 46M10-6Q0 30-50 56M70 10Q110 30 180 32', 4, '#B8F0F0', 0.7),
    fillPath(spray.join(''), '#E8FCFF', 0.8),
  ];
}

function drawFloodlight(): Drawing {
  return drawAt(170, 250, 44, 1, [
    drawForm('M0-34Q-56-30-56 0Q-56 30 0 34Z', IRON, 9),
    outlinePath(createEllipse(0, 0, 13, 33), '#FFFCE8', INK, 4),
    drawGlow(10, 0, 110, 110, LAMPLIGHT),
  ]);
}

function drawQuay(): Drawing {
  return [
    drawBand(1130, 1600, [
      [0, '#A8C8D8'],
      [0.02, '#485078'],
      [1, '#14142C'],
    ]),
    drawPaving(createCamera(400, 800), 600, 1.78, INK),
    drawGlow(420, 1230, 340, 50, INK, 1),
    drawForm('M340 1220L366 1180V1080H454V1180L480 1220Q410 1246 340 1220Z', RUST, 22, {
      lines: 'M390 1110L388 1200M430 1110L432 1200',
    }),
    drawForm('M60 1096L780 1050V1074L60 1114Z', IRON, 7, {
      glints: 'M90 1098L340 1083M490 1073L760 1056',
    }),
    drawForm('M344 1056Q410 1030 476 1056V1102Q410 1126 344 1102Z', RUST, 14, {
      lines: 'M344 1058Q410 1082 476 1058',
    }),
    strokePath('M690 1066V1100', INK, 4),
    outlinePath('M674 1104H706L712 1152H668Z', '#FFF4C8', INK, 5),
    drawGlow(690, 1128, 170, 170, LAMPLIGHT, 0.75),
    drawReflection(690, 1190, 340, 60, LAMPLIGHT),
    drawReflection(240, 1200, 320, 80, '#A8D8F0'),
    drawRipples(1220),
  ];
}

export default function drawHarbourGate(): Drawing {
  return [
    drawStorm(),
    range(2.9, 1, -0.3).map(drawGatePanel),
    drawHaze(760, 1060, '#88C8D8', 0.35),
    parseSpine(
      '760 880 0.4, 660 930 0.6, 520 990 0.8, 740 1020 1, 400 1050 1, 260 1110 1.1, 600 1120 0.9',
    ).map(([x, y, scale]) => drawAt(x, y, 0, scale, drawWave(x))),
    drawGearHouse(),
    drawRays([170, 250], 820, [30, 42, 54, 66], LAMPLIGHT, 0.7),
    drawFloodlight(),
    drawQuay(),
    drawRain(90),
    drawVignette(),
  ];
}
