import {
  addMirror,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRectangle,
  drawGlow,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { drawLadder } from '../../../parts/buildings';
import { BONE, BRASS, createMaterial, drawForm } from '../../../parts/form';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { createCamera } from '../../../parts/perspective';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { drawReflection, drawRipples } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawBeads, drawBucket, IRON, SAND } from '../parts/props';
import { drawBarrel, drawLeak, drawOpenSea } from '../parts/seascape';

const LAMPLIGHT = '#FFC060';
const CAMERA = createCamera(400, 620);

function drawHull(): Drawing {
  const random = createRandom(2);
  const pickWood = (): string => mixColors('#8C5438', '#5C3438', random(0, 1));
  const rib = 'M-900-780H0V-660H-380Q-500-650-530-500Q-620 60-480 720H-580Q-720 60-640-600H-900Z';
  return [
    drawBand(0, 1600, [
      [0, '#301C30'],
      [1, '#301C30'],
    ]),
    range(-640, 640, 128).map((x) =>
      outlinePath(CAMERA.createFloor(-740, [x, x + 128], [0.9, 2.6]), '#48282C', '#201024'),
    ),
    [-640, 640].map((x) =>
      range(-740, 720, 122).map((y) =>
        outlinePath(CAMERA.createWall(x, [y, y + 122], [1, 2.6]), pickWood(), '#301828'),
      ),
    ),
    CAMERA.drawUpright(
      0,
      0,
      2.6,
      range(-640, 640, 128).map((x) =>
        outlinePath(
          createRectangle(x, -740, 128, 1470),
          mixColors(pickWood(), '#C08048', 0.35),
          '#482430',
          6,
        ),
      ),
    ),
    [2.4, 1.85, 1.4].map((depth) => [
      CAMERA.drawUpright(0, 0, depth * 1.04, addMirror(fillPath(rib, '#A86C40'))),
      CAMERA.drawUpright(
        0,
        0,
        depth,
        addMirror(fillPath(rib, mixColors('#100818', '#402028', depth / 2.6))),
      ),
    ]),
  ];
}

function drawArticles(): Drawing {
  const clauses = range(0, 8).map(
    (index) =>
      `M-52 ${-58 + index * 16}h4m8 0q6-6 10 0t10 0t10 0t10 0t10 0t10 0${index % 3 ? 't10 0t10 0' : ''}`,
  );
  return drawAt(424, 500, -3, 1, [
    fillPath('M-40 80L-60 112L-30 106L-10 128L14 108L44 118L40 80Z', '#10284C'),
    drawLines('M-12 90Q-26 240-30 420M8 90Q-4 240-10 420', 9, '#90E4F8', 0.8),
    drawForm('M-70-104H68L72-20L64-10L72 0L70 102L10 98L0 106L-72 100Z', SAND, 7, {
      pattern: [
        strokePath(clauses.join(''), '#7C5040', 2),
        strokePath(
          'M-36-82H36M-52 78h4m10 0q6-8 11 0t11 0t11 0t11 0t11 0t11 0t11 0t11 0',
          '#301830',
          5,
        ),
      ],
    }),
    drawBeads('M-58-92L56-92', 2, 5, IRON),
  ]);
}

function drawStove(): Drawing {
  const iron = createMaterial('#484868', LAMPLIGHT);
  return drawAt(176, 1010, 0, 1, [
    drawForm('M-50-200V-560L-10-610V-1020H26V-596L-14-546V-200Z', iron, 12, {
      lines: 'M-54-330L-10-330M-54-470L-10-470',
    }),
    drawForm(
      'M-74-190H74Q98-110 70-40L84 10H60L46-26H-46L-60 10H-84L-70-40Q-98-110-74-190Z',
      iron,
      20,
    ),
    drawForm(createRectangle(-92, -208, 184, 22, 6), iron, 6),
    outlinePath(
      createRectangle(-42, -150, 90, 76, 14),
      createLinearGradient([
        [0, '#F85820'],
        [1, '#FFF090'],
      ]),
      iron.line,
      6,
    ),
    strokePath('M-20-150v76M3-150v76M26-150v76', iron.line, 6),
    drawGlow(4, -106, 160, 140, '#FF9030', 0.7),
    strokePath('M14-256C10-306 70-306 66-256', iron.line, 5),
    drawForm('M4-210Q-4-264 40-266Q68-266 76-240L98-264L104-258L80-210Z', BRASS, 10, {
      glints: 'M14-230Q16-252 34-256',
    }),
  ]);
}

function drawHammock(color: string): Drawing {
  return [
    strokePath('M-150-70L-110 0M-150-70L-90 10M150-90L110-10M150-90L90 4', SAND.shadow, 3),
    drawForm('M-114-6Q0 50 114-16Q80 96 0 96Q-80 92-114-6Z', createMaterial(color, LAMPLIGHT), 16, {
      pattern: strokePath('M-110 16Q0 90 110 6M-96 50Q0 112 96 44', BONE.base, 8, 0.7),
    }),
  ];
}

function drawLantern(): Drawing {
  return drawAt(580, 360, 2, 1, [
    strokePath('M0-370V-56', '#201428', 5),
    drawGlow(0, 0, 400, 400, LAMPLIGHT, 0.55),
    outlinePath('M-24-36H24L32 36H-32Z', '#FFF4C0', '#583020', 5),
    fillPath('M-32-36L0-64L32-36ZM-38 34H38V46H-38Z', '#583020'),
    drawGlow(0, 4, 90, 90, '#FFF8D8', 1),
  ]);
}

function drawBilgeWater(): Drawing {
  return clipToPath('M150 896H650L800 1060V1600H0V1060Z', [
    drawOpenSea(
      890,
      [
        [0, '#28949C'],
        [0.4, '#146078'],
        [1, '#0C2040'],
      ],
      '#68C8D0',
      '#082040',
    ),
    drawReflection(570, 910, 520, 80, LAMPLIGHT),
    drawReflection(180, 1020, 300, 60, '#FF9848'),
    drawRipples(920),
  ]);
}

export default function drawHold(): Drawing {
  return [
    drawHull(),
    drawBilgeWater(),
    drawAt(290, 910, 0, 0.9, drawLadder(620, '#C88850')),
    drawArticles(),
    drawAt(540, 930, 0, 0.7, drawBarrel()),
    drawAt(680, 560, 6, 0.9, drawHammock('#D85060')),
    drawAt(690, 770, 12, 1, drawHammock('#3878C0')),
    drawAt(240, 950, 0, 0.9, drawLeak()),
    drawStove(),
    [0, 50].map((offset) =>
      drawAt(750 + offset, 1060 + offset * 1.6, 0, 1.1, flipHorizontally(drawLeak())),
    ),
    strokePath(
      createEllipse(466, 1250, 76, 16) + createEllipse(466, 1252, 120, 28),
      '#90E4F8',
      2.5,
      0.6,
    ),
    clipToPath('M380 1080H560V1240Q470 1280 380 1240Z', drawAt(470, 1230, 16, 1.1, drawBucket())),
    drawLantern(),
    drawRays([580, 360], 800, [84, 106, 128, 152, 176], LAMPLIGHT, 0.35),
    drawSparks(3, 10, [300, 260, 740, 700], '#FFE8B0'),
    drawVignette(),
  ];
}
