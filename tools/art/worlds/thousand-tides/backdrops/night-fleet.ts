import {
  applyBlur,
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
import times from 'lodash/times';

import { sampleCurve } from '../../../parts/curves';
import { createMaterial, type Material } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { parsePoints, parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { createLimb } from '../../../parts/spines';
import { drawCloud, drawReflection } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawOpenSea } from '../parts/seascape';
import { drawShip } from '../parts/ships';

const HORIZON = 800;
const MIST = '#58E8C8';

function drawNightSky(): Drawing {
  const random = createRandom(9);
  const stars = times(260, () => createEllipse(random(0, 800), random(0, 720), random(0.5, 1.7)));
  return [
    drawBand(0, HORIZON + 2, [
      [0, '#080C34'],
      [0.5, '#14306C'],
      [0.82, '#1C7890'],
      [1, '#70E8C8'],
    ]),
    drawAt(260, 280, -50, 1, [
      drawGlow(0, 0, 560, 150, '#8070F0', 0.6),
      drawGlow(0, 0, 420, 54, '#D0E8FF', 0.55),
    ]),
    fillPath(stars.join(''), '#FFFFFF', 0.85),
    drawSparks(5, 12, [20, 100, 600, 500], '#E0F8FF'),
    drawCloud('M-160 700Q140 600 520 740', 50, '#1C5880', '#60D0C0', [0, 8]),
  ];
}

function drawAnchoredShip(x: number, y: number, scale: number): Drawing {
  const hazeRatio = Math.max(0, 0.8 - scale * 0.6);
  const fadeMaterial = (color: string): Material => {
    const material = createMaterial(mixColors(color, '#48B8B8', hazeRatio), MIST);
    return {
      ...material,
      line: material.shadow,
      deep: mixColors(material.deep, '#287890', hazeRatio),
    };
  };
  return [
    drawReflection(x, y, 260 * scale, 80 * scale, '#A0F0E0'),
    drawAt(x, y, 0, scale, [
      drawShip({
        hull: fadeMaterial('#6888B0'),
        sail: fadeMaterial('#C8ECF0'),
        lightColor: '#FFF0B0',
      }),
      drawFlare(-140, -106, 30, '#FFE090'),
    ]),
  ];
}

function drawNearBow(): Drawing {
  const hull = 'M800 170L560 250Q590 330 620 400Q660 800 760 1120H800Z';
  const strakes = range(300, 1100, 56).map((y) => `M560 ${y}Q700 ${y - 10} 800 ${y - 76 + y / 14}`);
  return [
    strokePath('M400 110L800 20M400 110L620 400M470 160L800 90', '#182850', 3),
    fillPath(createLimb('640 270 34, 390 104 12'), '#50709C'),
    fillPath(
      hull,
      createLinearGradient(
        [
          [0, '#B8E0E4'],
          [0.35, '#6080B0'],
          [1, '#202C60'],
        ],
        20,
      ),
    ),
    clipToPath(hull, [
      strokePath(strakes.join(''), '#1C2858', 2.5, 0.6),
      strokePath('M550 264L800 182M600 400Q720 380 800 340', '#D8C078', 14),
      strokePath('M560 250Q590 330 620 400Q660 800 760 1120', MIST, 8, 0.7),
    ]),
    parsePoints('690 300, 764 276, 756 620').map(([x, y]) => [
      outlinePath(createEllipse(x, y, 17, 21), '#FFF0B0', '#584838', 5),
      drawGlow(x, y, 70, 70, '#FFD070', 0.7),
    ]),
    outlinePath(createEllipse(700, 450, 30, 38), '#0C1030', '#8CA8C8', 8),
  ];
}

function drawAnchorChain(): Drawing {
  const links = sampleCurve('M696 460Q660 900 500 1300', 19).map(
    ({ point, angle, ratio }, index) => {
      const path = index % 2 ? 'M-30 0H30' : createRectangle(-34, -18, 68, 36, 18);
      return drawAt(...point, angle, 0.95 + ratio * 0.2, [
        strokePath(path, '#0C1434', 16),
        strokePath(path, '#486490', 10),
        drawAt(0, 3, 0, 1, strokePath(path, '#B0F8E8', 2.5)),
      ]);
    },
  );
  return [
    [0, 1].map((parity) => links.filter((_, index) => index % 2 === parity)),
    strokePath(createEllipse(490, 1336, 60, 12) + createEllipse(490, 1340, 120, 26), MIST, 3, 0.6),
  ];
}

export default function drawNightFleet(): Drawing {
  const drawShips = (placements: string): Drawing =>
    parseSpine(placements).map((placement) => drawAnchoredShip(...placement));
  return [
    drawNightSky(),
    drawOpenSea(
      HORIZON,
      [
        [0, '#38B0B0'],
        [0.2, '#145078'],
        [1, '#080C30'],
      ],
      '#58C8C8',
      '#060C30',
    ),
    drawShips('40 806 0.3, 380 804 0.24, 470 806 0.3, 620 808 0.36, 500 840 0.76'),
    drawHaze(700, 880, MIST, 0.35),
    drawShips('190 890 1.3'),
    drawHaze(800, 980, MIST, 0.4),
    applyBlur(8, drawCloud('M-120 900Q200 916 520 896', 20, '#309CA4', '#88F0D8', [0, -5])),
    drawNearBow(),
    applyBlur(10, drawCloud('M520 1130Q760 1100 980 1120', 30, '#1C6484', '#48B8B8', [0, -6])),
    drawAnchorChain(),
    drawVignette(),
  ];
}
