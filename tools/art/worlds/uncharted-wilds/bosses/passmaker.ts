import {
  addContour,
  clipToPath,
  createRadialGradient,
  createStar,
  fillPath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { createMaterial, drawForm } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawLightning } from '../../../parts/lightning';
import { createTufts } from '../../../parts/outlines';
import { drawShards } from '../../../parts/particles';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { scatterAlongCurve } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';
import { BAR_PUPIL, drawBeastEye, drawHoof, drawHorn, drawLocks } from '../parts/creatures';
import { drawCottage } from '../parts/miniatures';
import { drawBillow, drawGround, drawPeak, drawPine, FOAM } from '../parts/terrain';
import { addFarSide, createTurnedPath } from '../parts/turnedHeads';

const RIM = '#8CE4FF';
const WOOL = { ...createMaterial('#F2EADC', RIM), shadow: '#9C90BC' };
const HIDE = createMaterial('#86585C', RIM);
const HORN = createMaterial('#E0A248', '#FFF0B0');
const ROCK = createMaterial('#7C94C0', RIM);
const STORM = createMaterial('#565C9C', RIM);

function drawBody(): Drawing {
  return [
    drawForm('M190 60L270 40L276 130L296 170L270 230L240 222L250 180L204 140Z', HIDE, 16),
    drawAt(254, 222, 16, 0.6, drawHoof(HORN)),
    drawForm(
      createTufts(
        'M-130 -100C-80 -240 120 -240 200 -130C290 -130 326 -60 304 30Q280 110 180 120Q60 200 -70 150Q-170 60 -130 -100Z',
        34,
        -10,
      ),
      WOOL,
      40,
    ),
    drawLocks('M200 70Q270 10 226 -90', 6, 90, [40, -20], WOOL),
    drawForm(
      'M-60 40L-50 130L-150 126L-146 190L-196 204Q-226 130 -214 88Q-190 56 -60 40Z',
      HIDE,
      20,
      { lines: 'M-196 96Q-176 90 -160 110' },
    ),
    drawAt(-170, 194, -18, 0.85, drawHoof(HORN)),
    drawForm(
      'M60 60L190 50Q190 130 146 186Q150 214 126 230L96 290L24 272L62 206Q56 180 72 164Z',
      HIDE,
      26,
      { lines: 'M78 196Q104 214 132 200M130 120L108 176', glints: 'M70 214L46 260' },
    ),
    drawAt(58, 278, 18, 1.3, drawHoof(HORN)),
    drawLocks('M-80 90Q50 150 180 50', 10, 108, [110, 40], WOOL),
    drawLocks('M-110 20Q20 130 160 -10', 11, 112, [130, 20], WOOL),
    drawLocks('M-120 -40Q0 80 110 -60', 10, 104, [150, 10], WOOL),
  ];
}

function drawHead(): Drawing {
  return [
    addFarSide(drawForm('M70 -44Q120 -60 164 -26Q120 0 80 -10Z', HIDE, 8)),
    drawLocks('M-34 130L20 130', 4, 104, [100, 70], HIDE),
    drawForm(
      createTurnedPath('M0 -110Q54 -112 82 -70L100 -16Q92 34 58 70L44 120Q30 146 0 148'),
      HIDE,
      24,
      {
        pattern: fillPath('M-30 -90H40Q14 -20 22 40L36 90H-46L-26 40Q-14 -20 -30 -90Z', WOOL.base),
        lines: 'M80 20Q50 36 44 76M-60 20Q-40 36 -38 70M-22 28Q-4 18 18 28M-26 44Q-4 32 22 44',
      },
    ),
    drawAt(-8, 0, 0, 1, [
      drawForm(createTurnedPath('M0 56Q44 56 54 96Q56 146 0 156'), WOOL, 12),
      drawLines('M-36 136Q-22 112 2 116M-2 116Q30 110 48 136', 7),
      addFarSide(drawBillow('M34 92Q80 84 120 104Q160 130 130 150Q90 140 34 96Z', 17, FOAM)),
      drawForm(createTurnedPath('M0 80L34 68Q36 92 6 102L0 114'), createMaterial('#3A2C50'), 3),
    ]),
    addFarSide([
      drawAt(56, -12, -12, 0.88, drawBeastEye('#5CE0FF', BAR_PUPIL)),
      drawHorn(
        '44 -86 80, 96 -160 100, 186 -168 98, 248 -92 86, 238 4 70, 172 44 54, 130 4 38, 150 -48 22, 186 -64 2',
        HORN,
        26,
      ),
    ]),
    drawLocks('M-20 -112L26 -112', 4, 84, [100, 76], WOOL),
  ];
}

function drawSplitMountain(): Drawing {
  const fracture = 'M0 -200L-8 -160L6 -130L-8 -92L8 -56L-4 -24L6 14';
  const half = [
    drawForm(`${fracture}L30 8L18 -28L28 -60L10 -96L20 -132L6 -164Z`, createMaterial('#F0B070'), 5),
    clipToPath(`${fracture}H-110V-200Z`, addContour(drawPeak(ROCK), 2)),
    strokePath(fracture, '#FFF4D0', 2),
  ];
  return [drawAt(-222, 312, -11, 1.46, half), drawAt(232, 316, 13, 1.36, flipHorizontally(half))];
}

function drawFoothills(): Drawing {
  return [
    drawBillow(
      'M-190 330Q-130 280 -40 326Q100 340 170 306Q230 316 220 340Q0 364 -190 336Z',
      36,
      createMaterial('#D8CCD8'),
    ),
    scatterAlongCurve('M-220 368L-110 368', 6, 0.4, drawPine('#4CB080')),
    drawCopies('-30 376 0 0.46, 4 380 0 0.4, 150 366 0 0.4', drawCottage()),
  ];
}

export default function drawPassmaker(): Drawing {
  return flipHorizontally([
    drawBillow(
      'M-300 -170C-300 -290 -160 -330 20 -322C200 -340 330 -280 326 -160Q0 -40 -300 -170Z',
      66,
      STORM,
    ),
    addContour([
      fillPath(
        createStar(0, 160, 200, 130, 11),
        createRadialGradient([
          [0.3, '#FFFFFF'],
          [1, '#FFB040'],
        ]),
      ),
      drawGround(ROCK),
      drawBody(),
      drawSplitMountain(),
      drawFoothills(),
      drawAt(-66, -92, 13, 1.06, drawHead()),
    ]),
    drawLightning('M-230 -250Q-370 -140 -330 40', '#5CD0FF', 13),
    drawLightning('M170 -200Q260 -250 350 -340', '#5CD0FF', 12),
    drawLightning('M-20 -260Q-10 -320 -60 -352', '#5CD0FF', 8),
    drawShards(2, 6, [-360, 20, -310, 150], ROCK),
    drawShards(6, 5, [-130, 230, 0, 330], ROCK),
    drawFlare(-226, -250, 52, RIM),
    drawFlare(172, -200, 44, RIM),
  ]);
}
