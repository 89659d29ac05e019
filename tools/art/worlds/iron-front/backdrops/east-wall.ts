import {
  applyBlur,
  applyTransform,
  clipToPath,
  createEllipse,
  createTones,
  drawGlow,
  drawStrokes,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawBeam } from '../../../parts/beams';
import { createEvenGradient, drawEvenBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { drawParticles } from '../../../parts/particles';
import { drawSizedCopies } from '../../../parts/placement';
import { createRandom } from '../../../random';
import { drawClouds, drawRidge, drawSnowfall } from '../parts/atmosphere';
import { drawPlume } from '../parts/effects';
import { createFrame, type Anchor } from '../parts/frames';
import { drawBrickwork, drawLanterns } from '../parts/interiors';
import { createMaterial, createMatteMaterial, SNOW } from '../parts/materials';
import { assembleMachine, drawLimb, drawPlate } from '../parts/solids';
import { drawInspector, drawWalker } from '../parts/walkers';

const STONE = createMatteMaterial('#4C5E86');
const GUN_METAL = createMaterial('#4E6A66');

function drawPlain(): Drawing {
  return [
    drawEvenBand(0, 800, ['#060E28', '#11284E', '#26547A', '#6EA2B4']),
    drawParticles([0, 0, 800, 460], 60, 1.6),
    drawGlow(610, 290, 330, 330, '#A8DCF0', 0.7),
    fillPath(createEllipse(610, 290, 124), createEvenGradient(['#FBFDF0', '#B4DCEC'])),
    fillPath(
      createEllipse(660, 240, 30, 22) +
        createEllipse(690, 320, 18, 26) +
        createEllipse(600, 200, 16, 10),
      '#9CC4DC',
      0.4,
    ),
    drawClouds('260 190 440, 770 420 360, 300 540 460, 740 620 380', '#1C3A62', '#6CA0BE'),
    drawRidge(780, 120, ['#8CB8D0', '#4E7E9E'], '#2A4E7A'),
    drawEvenBand(780, 1200, ['#86B2C8', '#41668E', '#22365E']),
    drawParticles([200, 764, 800, 812], 110, 1.9, '#FFC46A'),
    strokePath('M250 1000Q380 860 420 782M300 1000Q400 860 424 782', '#22365E', 2.5),
    applyTransform('translate(606 812) scale(0.8)', drawInspector('#2E4A74', '#BDEBFF')),
    drawHaze(622, 886, '#8CBCD0', 0.6),
    applyTransform('translate(800 0) scale(-1 1)', [
      drawSizedCopies(
        '60 850 44, 190 846 40, 330 850 46, 480 842 38',
        drawWalker('#365680', false),
      ),
      drawSizedCopies('110 920 80, 270 906 66, 440 916 76', drawWalker('#1E3258', true)),
    ]),
  ];
}

function drawTower(): Drawing {
  const outline =
    'M-10 1100V470H26V500H62V470H104V500H140V474H178V500H204V478H226V560L196 604L214 1100Z';
  const windows = 'M70 720V664Q88 634 106 664V720ZM76 900V850Q92 822 108 850V900Z';
  return [
    strokePath('M36 480V210', '#101A36', 5),
    shadePath(
      'M38 216Q90 196 130 226Q160 244 196 230L166 262L190 286Q140 300 108 274Q76 256 38 280Z',
      createTones('#8A9A58'),
      { lineWidth: 0 },
    ),
    applyBlur(4, drawBeam([160, 424], [860, 640], 300, '#F2FBFF', 0.75)),
    strokePath('M120 480L132 424L150 480', '#101A36', 8),
    applyTransform(
      'translate(136 418)',
      drawLimb([-36, -10, 0], [28, 8, 30], 32, {
        ...STONE,
        profile: '0 0.5, 0.2 0.95, 0.9 1, 0.9 1.12, 1 1.12',
        decal: fillPath(createEllipse(0, 0, 30), '#FFFFFF'),
      }),
    ),
    drawGlow(168, 426, 90, 90, '#E6F8FF'),
    fillPath(outline, createEvenGradient(['#141E3E', '#22325A', '#3A5680', '#7CA6C4'], 0)),
    clipToPath(outline, [
      drawBrickwork([0, 500, 230, 1100], ['#0C1430', '#5C7CA8']),
      fillPath('M0 560H230L196 620H0Z', '#0C1430', 0.55),
    ]),
    strokePath('M0 470H24M64 470H102M142 474H176M206 478H224M0 558H224', SNOW.base, 7),
    drawGlow(88, 690, 90, 100, '#FF9E3E', 0.6),
    outlinePath(windows, createEvenGradient(['#FFE9A0', '#FF9E3E']), '#101A36', 5),
  ];
}

function drawGun(): Drawing {
  const [breech, muzzle]: [Anchor, Anchor] = [
    [400, 190, 200],
    [170, 40, -150],
  ];
  return applyTransform('translate(400 780)', [
    drawPlume('380 90 20, 372 10 50, 400 -70 80', createTones('#A8C4DC'), 6),
    assembleMachine([
      drawLimb(breech, muzzle, 34, {
        ...GUN_METAL,
        profile: '0.3 1.1, 0.6 1, 0.6 0.75, 0.94 0.65, 0.94 0.95, 1 0.95',
      }),
      drawPlate(createFrame([340, 190, 90], [22]), 'M-60 -90L70 -90 96 90 -90 90Z', 10, {
        ...GUN_METAL,
        hasRivets: true,
      }),
      drawLimb(breech, muzzle, 44, {
        ...GUN_METAL,
        hasRivets: true,
        profile: '0 0.7, 0.04 1, 0.28 1',
      }),
    ]),
  ]);
}

function drawSandbags(): Drawing {
  const random = createRandom(4);
  const bag =
    'M-70 -14Q-66 -36 -30 -34Q20 -40 62 -30L76 -36L72 -14Q80 20 56 28Q0 36 -58 28Q-78 18 -70 -14Z';
  return [3, 2, 1, 0].map((row) =>
    range(-20 - (row % 2) * 66, 880, 136).map((x) => {
      const tones = createTones(
        mixColors('#B48E62', '#3E4A72', Math.min(1, Math.abs(x - 150) / 620 + row * 0.14)),
      );
      return applyTransform(
        `translate(${x} ${1030 + row * 54 + x * 0.05}) rotate(${random(-2, 7)})`,
        [
          shadePath(bag, tones, {
            depth: 16,
            lineWidth: 2,
            detail: drawStrokes(
              [
                [68, -20, 30, -4, 4, 4],
                [-66, -6, -36, 8, 3],
              ],
              tones.deep,
            ),
          }),
          row === 0 &&
            shadePath(
              'M-72 -16Q-66 -50 -20 -46Q40 -54 76 -30Q60 -10 36 -20Q10 -6 -16 -20Q-44 -8 -72 -16Z',
              SNOW,
              { lineWidth: 0 },
            ),
        ],
      );
    }),
  );
}

export default function drawEastWall(): Drawing {
  return [
    drawPlain(),
    drawTower(),
    drawGun(),
    drawEvenBand(1060, 1600, ['#101836', '#2C3C6A', '#6480B0', '#3A4C80']),
    drawGlow(170, 1340, 320, 110, '#FFB060', 0.4),
    drawSizedCopies(
      '330 1540 100, 420 1480 92, 350 1420 82, 430 1370 72, 376 1326 62',
      fillPath(createEllipse(0, 0, 26, 17) + createEllipse(-4, 28, 19, 9), '#26345E', 0.7),
    ),
    drawSandbags(),
    drawStrokes(
      [
        [-60, 1230, 420, 1256, 34],
        [340, 1256, 880, 1276, 38],
      ],
      SNOW.shadow,
    ),
    drawLanterns('110 1000 110'),
    outlinePath('M186 962H222V1000H186Z', createEvenGradient(['#FFE2B0', '#8E8CB0'], 0), INK, 2.5),
    strokePath('M222 970q20 8 0 22M198 950q-10 -14 2 -26t0 -26', '#DDE6F4', 3.5, 0.8),
    drawSnowfall(),
    drawVignette(),
  ];
}
