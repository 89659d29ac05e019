import {
  clipToPath,
  createEllipse,
  createPolygon,
  createRadialGradient,
  createRectangle,
  createTones,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawGradientFlames } from '../../../parts/flames';
import { createEvenGradient } from '../../../parts/gradients';
import { drawParticles } from '../../../parts/particles';
import { drawDebris, drawPlume } from '../parts/effects';
import { drawGlowingEyes } from '../parts/features';
import { createFrame, nestFrame, type Anchor } from '../parts/frames';
import { BRASS, createMaterial, createMatteMaterial, FIRE_LIGHT, STEEL } from '../parts/materials';
import { drawArmoredLimb, drawBall, drawHand, drawJoint, SPIKE_PROFILE } from '../parts/mechanisms';
import { drawSnowbank, drawSoldiers } from '../parts/scenery';
import { assembleMachine, drawColumn, drawLimb, drawPlate } from '../parts/solids';

const CAST_IRON = createMaterial('#756C90', FIRE_LIGHT);
const RUST = createMaterial('#D2603A', FIRE_LIGHT);
const SLAG = createMatteMaterial('#E0D8DC', FIRE_LIGHT);
const BODY = createFrame([50, 50, -80], [-18, 2, -7]);
const MOLTEN = createEvenGradient(['#FFF6B8', '#FFB62E', '#FF5A1E']);

function drawLeg(hip: Anchor, knee: Anchor, ankle: Anchor): Drawing {
  const [x, y, z] = ankle;
  return [
    drawArmoredLimb(hip, knee, 52, CAST_IRON),
    drawLimb(knee, ankle, 48, {
      ...RUST,
      sideCount: 8,
      hasRivets: true,
      profile: '0 0.8, 0.3 1, 1 1.2, 1.15 1.2',
    }),
    [34, -44, -6].map((offset) =>
      drawLimb([x + offset, y - 4, z + 40], [x + offset * 1.8 - 10, y + 40, z + 90], 22, {
        ...CAST_IRON,
        sideCount: 5,
        profile: SPIKE_PROFILE,
      }),
    ),
    drawJoint([knee[0], knee[1], knee[2] + 40], 36, undefined, CAST_IRON),
  ];
}

function drawFurnace(): Drawing {
  const door = nestFrame(BODY, [0, 26, 176]);
  const archPath = 'M-76 82V-20Q-72 -84 0 -86Q72 -84 76 -20V82Z';
  const bricks = range(180, 361, 20).map((angle) =>
    strokePath(
      createPolygon([[0, -10], getPolarPoint([0, -10], 130, angle)]),
      RUST.tones.line,
      2.4,
    ),
  );
  const fire = [
    fillPath(archPath, createEvenGradient(['#7A1420', '#FF5A1E'])),
    clipToPath(
      archPath,
      drawGradientFlames([
        [-48, 90, -60, -70, 56, -16],
        [48, 90, 56, -80, 56, 16],
        [0, 90, 6, -130, 84, 20],
      ]),
    ),
    strokePath(`${archPath}M-50 82V44M-25 82V44M0 82V44M25 82V44M50 82V44`, INK, 7),
  ];
  const doorGlow = fillPath(
    createRectangle(-90, -90, 180, 180),
    createRadialGradient([
      [0, '#FFE07A'],
      [0.6, '#FF6A22'],
      [1, '#B8202A'],
    ]),
    0.7,
  );
  return [
    drawColumn(BODY, [0, 0, 0], '-176 70, -150 128, -100 168', CAST_IRON),
    drawColumn(BODY, [0, 0, 0], '80 168, 150 130, 190 84', { ...CAST_IRON, hasRivets: true }),
    drawColumn(BODY, [0, 0, 0], '-104 170, -50 188, 20 190, 84 170', { ...RUST, hasRivets: true }),
    ['-116 174, -94 182', '72 182, 94 174'].map((profile) =>
      drawColumn(BODY, [0, 0, 0], profile, BRASS),
    ),
    drawPlate(door, 'M-102 100L-102 -24Q-98 -110 0 -112Q98 -110 102 -24L102 100Z', 36, {
      ...createMatteMaterial('#F0A05C', FIRE_LIGHT),
      decal: [bricks, strokePath('M-110 24H110M-110 58H110', RUST.tones.line, 2.4), fire],
    }),
    drawPlate(nestFrame(door, [-98, 0, 4], [50]), 'M0 -40L0 84 -76 84 -76 -84Q-16 -84 0 -40Z', 12, {
      ...CAST_IRON,
      hasRivets: true,
      decal: doorGlow,
    }),
    drawPlate(nestFrame(door, [98, 0, 4], [-20]), 'M0 -40L0 84 76 84 76 -84Q16 -84 0 -40Z', 12, {
      ...CAST_IRON,
      hasRivets: true,
      decal: doorGlow,
    }),
  ];
}

function drawHead(): Drawing {
  const head = createFrame([-14, -176, 110], [-16, 8, -8]);
  const grin = [
    outlinePath('M-54 22Q0 44 54 20Q40 68 0 68Q-40 68 -54 22Z', MOLTEN, INK, 4),
    fillPath(
      'M-34 28h13v18h-13ZM-6 32h13v18h-13ZM22 28h13v18h-13ZM-20 56h12v12h-12ZM9 56h12v12h-12Z',
      INK,
    ),
  ];
  return [
    [-74, 74, -52, 52, -26, 26, 0].map((x) =>
      drawPlate(
        nestFrame(head, [x, 62 - Math.abs(x) * 0.55, -6], [0, 0, -x * 0.6]),
        'M-22 -10L22 -10 24 26 10 34 2 66 -12 38 -24 30Z',
        26,
        { ...SLAG, bevel: 8 },
      ),
    ),
    drawPlate(head, 'M-62 -62L62 -62 78 -10 66 48 30 78 -30 78 -66 48 -78 -10Z', 90, {
      ...CAST_IRON,
      bevel: 9,
      decal: [grin, drawGlowingEyes('M18 2Q34 -30 62 -8Q40 -8 18 2Z', '#FFA020')],
    }),
    drawPlate(nestFrame(head, [0, 0, 22]), 'M-6 -14L6 -14 17 22 0 28 -17 22Z', 22, RUST),
    drawColumn(head, [0, -56, -44], '0 104, 12 104, 14 62, 70 56, 72 68, 86 72', {
      ...RUST,
      hasRivets: true,
    }),
    drawPlate(
      nestFrame(head, [0, 0, 18]),
      'M-4 -16L-14 -40 -40 -46 -46 -58 -64 -54 -98 -70 -78 -36Z',
      16,
      SLAG,
    ),
    drawPlate(
      nestFrame(head, [0, 0, 18]),
      'M4 -16L14 -40 40 -46 46 -58 64 -54 98 -70 78 -36Z',
      16,
      SLAG,
    ),
  ];
}

function drawLadleArm(): Drawing {
  return [
    drawArmoredLimb([196, -80, -20], [312, 0, 20], 46, CAST_IRON),
    drawBall([196, -84, 20], 62, RUST),
    drawJoint([204, -82, 80], 30, [14], CAST_IRON),
    drawLimb([334, 340, 60], [306, -150, 60], 10, STEEL),
    drawLimb([314, -136, 60], [292, -206, 110], 52, {
      ...CAST_IRON,
      profile: '0 0.4, 0.3 0.82, 0.9 1, 0.9 1.1, 1 1.1',
      decal: outlinePath(createEllipse(0, 0, 47), MOLTEN, INK),
    }),
    drawGradientFlames([
      [276, -200, 262, -290, 30, -12],
      [310, -204, 336, -296, 30, 12],
      [292, -196, 300, -340, 44, 20],
    ]),
    drawHand(
      createFrame([312, 24, 70], [0, 0, -92], 0.66),
      { curls: [40, 66, 66, 66, 66], thumbSide: 1 },
      CAST_IRON,
    ),
  ];
}

export default function drawOldClinker(): Drawing {
  return [
    fillPath(
      'M-230 330Q-350 250 -330 130Q-310 190 -270 200Q-340 20 -300 -170Q-280 -90 -236 -70Q-260 -150 -224 -220L0 -200L200 -200Q250 -230 244 -290Q300 -180 280 -110Q350 -110 366 -170Q392 0 344 130Q370 120 378 90Q390 250 300 330Z',
      createEvenGradient(['#C42032', '#E8402A', '#FF8A2A']),
    ),
    drawPlume('130 -220 40, 140 -290 90, 210 -320 100', createTones('#7A6A88'), 6),
    drawGradientFlames([
      [-44, -300, -150, -384, 70, -14],
      [-30, -300, -20, -388, 70, 16],
      [-160, -200, -270, -340, 56, -22],
    ]),
    drawSnowbank(0, 340, 750, 76),
    assembleMachine([
      drawLimb([-80, -70, -120], [-164, -206, -120], 32, {
        ...CAST_IRON,
        profile: '0 1, 0.84 0.9, 0.84 1.25, 1 1.3',
      }),
      drawLimb([110, -80, -140], [134, -226, -140], 32, {
        ...CAST_IRON,
        profile: '0 1, 0.84 0.9, 0.84 1.25, 1 1.3',
      }),
      drawLeg([10, 160, -120], [-76, 216, -80], [-70, 306, -80]),
      drawLeg([130, 160, -70], [212, 216, -30], [204, 312, -30]),
      drawArmoredLimb([-100, -50, -60], [-184, 54, 20], 46, CAST_IRON),
      drawBall([-108, -52, -50], 60, RUST),
      drawFurnace(),
      drawLadleArm(),
      drawHead(),
      drawArmoredLimb([-176, 50, 30], [-214, 104, 170], 40, RUST),
      drawHand(
        createFrame([-236, 110, 220], [-26, 0, -84], 0.78),
        { curls: [16, 20, 26, 32, 38], thumbSide: 1 },
        SLAG,
      ),
    ]),
    drawDebris(
      '-40 176 30, 50 166 28, 4 180 36, -110 290 16, 60 330 22, 96 340 14',
      createMaterial('#FF8A2A', '#FFF0A0'),
    ),
    drawGlow(0, 90, 170, 160, '#FFB040', 0.45),
    drawSoldiers('-210 352 76, -280 346 68'),
    drawParticles([-340, -300, 360, 260], 16, 5, '#FFC04A'),
  ];
}
