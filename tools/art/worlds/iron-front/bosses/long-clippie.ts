import {
  addContour,
  applyTransform,
  createEllipse,
  createRectangle,
  createTones,
  fillPath,
  INK,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawLensFlare } from '../../../parts/glows';
import { drawImpact } from '../../../parts/sparks';
import { drawSpineSegments } from '../../../parts/spines';
import { drawLens } from '../parts/features';
import { createFrame, getAnchor, nestFrame, type Anchor } from '../parts/frames';
import {
  BRASS,
  createMaterial,
  createMatteMaterial,
  FROST_LIGHT,
  IRON,
  SIGNAL_RED,
  STEEL,
} from '../parts/materials';
import {
  drawArmoredLimb,
  drawBadge,
  drawBall,
  drawHose,
  drawJoint,
  drawPiston,
  SPIKE_PROFILE,
} from '../parts/mechanisms';
import { drawSnowbank } from '../parts/scenery';
import { assembleMachine, drawColumn, drawLathe, drawLimb, drawPlate } from '../parts/solids';

const BLUE = createMaterial('#5A9CF0');
const NAVY = createMaterial('#39468C');
const HEAD = createFrame([20, -218, 60], [20, 0, -20], 1.06);

function drawLeg(hip: Anchor, knee: Anchor, ankle: Anchor): Drawing {
  const [x, y, z] = ankle;
  return [
    drawPiston(knee, ankle, 15, NAVY),
    drawArmoredLimb(hip, knee, 30, BLUE),
    drawLimb(knee, ankle, 27, {
      ...BLUE,
      sideCount: 5,
      profile: '-0.36 0.05, 0 1, 0.2 1, 0.5 0.6',
    }),
    drawJoint(knee, 23),
    [52, -84, -44].map((reach, index) =>
      drawLimb(ankle, [x + reach, y + 26 + index * 7, z + index * 20], 13, {
        ...STEEL,
        sideCount: 5,
        profile: SPIKE_PROFILE,
      }),
    ),
    drawBall(ankle, 15, BRASS),
  ];
}

function drawBody(): Drawing {
  const body = createFrame([170, 10, 0], [-22, -8, 10]);
  const ticketRoll = [
    range(14, 52, 7).map((radius) => strokePath(createEllipse(0, 0, radius), '#C08A5A', 1.6)),
    outlinePath(createEllipse(0, 0, 11), BRASS.tones.base, INK),
  ];
  return [
    [-84, -68, -50, -30].map((roll, index) =>
      drawPlate(
        nestFrame(body, [24, -20, -30], [0, 0, roll], 1 - index * 0.17),
        'M0 -16L170 -30Q260 -22 320 22L210 14 200 26 186 14 166 26 152 14 132 26 118 14 0 16Z',
        14,
        {
          ...STEEL,
          decal: outlinePath('M0 -30L190 -40L150 -8L0 2Z', BLUE.tones.base, INK, 2),
        },
      ),
    ),
    drawHose('110 0 46, 66 -56 38, 128 -130 34, 84 -206 36', STEEL, 20),
    drawPiston([150, -50, -10], [120, -150, 0], 10),
    drawPlate(body, 'M-112 -20L-60 -66 40 -70 124 -30 70 44 -10 72 -84 44Z', 90, {
      ...BLUE,
      bevel: 18,
      hasRivets: true,
    }),
    drawLathe(nestFrame(body, [-6, 0, 0]), '0 62, 8 62', BRASS),
    drawLathe(nestFrame(body, [-6, 0, 8]), '0 54, 30 54', {
      ...createMatteMaterial('#FFE3B0'),
      decal: ticketRoll,
    }),
  ];
}

function drawHead(): Drawing {
  const cap = nestFrame(HEAD, [14, -44, -36], [0, 8, 4]);
  const reticle = [drawLens(0, 0, 30, '#FF4A3A'), strokePath('M-30 0H30M0 -30V30', INK, 2)];
  return [
    drawPlate(
      nestFrame(HEAD, [-30, 26, -14], [0, 0, -15]),
      'M0 -8L-70 -4 -80 -18 -92 -4 -116 -4 -126 -18 -138 -4 -212 -4 -212 -20 -256 -20 -250 12 -90 34 10 30Z',
      36,
      STEEL,
    ),
    drawLimb(getAnchor(HEAD, [-40, 16, -30]), getAnchor(HEAD, [-296, 30, -30]), 11, {
      ...BRASS,
      profile: '0 1.4, 0.4 1.4, 0.4 0.9, 0.88 0.9, 0.88 1.5, 1 1.5',
    }),
    drawPlate(
      nestFrame(HEAD, [-30, -6, -12], [0, 0, 3]),
      'M10 -36L-100 -40Q-220 -42 -272 -12L-246 -10 -246 14 -226 14 -226 -10 -150 -6 -138 10 -128 -4 -104 -2 -92 14 -82 0 10 6Z',
      40,
      { ...STEEL, bevel: 6 },
    ),
    drawPlate(HEAD, 'M-66 -44L70 -50 100 -6 76 46 10 66 -58 40Z', 76, {
      ...BLUE,
      bevel: 12,
      hasRivets: true,
    }),
    drawLathe(nestFrame(HEAD, [0, 6, 0], [-34]), '0 43, 12 43, 12 36, 28 39, 31 34', {
      ...BRASS,
      decal: reticle,
    }),
    drawColumn(cap, [0, 0, 0], '0 68, 20 68', SIGNAL_RED),
    drawColumn(cap, [0, 0, 0], '20 68, 48 92, 58 88, 66 40', NAVY),
    drawPlate(
      nestFrame(HEAD, [0, 0, 40]),
      'M-128 -24Q-100 -54 -50 -52L50 -54 40 -38 -50 -16Z',
      60,
      IRON,
    ),
    drawBadge(nestFrame(cap, [-44, -30, 74], [-30], 0.8)),
  ];
}

function drawTickets(): Drawing {
  return drawSpineSegments(
    '176 66 0, 262 96 0, 334 150 0, 344 226 0, 300 282 0, 340 340 0',
    10,
    (_, index) => [
      outlinePath(
        createRectangle(-23, -17, 46, 34, 3),
        index % 2 ? '#FFE3B0' : '#FFB9B0',
        INK,
        2.6,
      ),
      strokePath('M-14 -8H2M-14 0H-2M-14 8H2', '#B8493E', 2.4),
      fillPath(createEllipse(12, 0, 5), INK),
    ],
  );
}

function drawPunchedHelmet(): Drawing {
  const olive = createTones('#8FA552');
  return applyTransform(
    'translate(-286 120) rotate(-28)',
    addContour([
      shadePath('M-86 22Q-60 0 0 0Q60 0 86 22Q0 56 -86 22Z', olive, { rim: FROST_LIGHT }),
      shadePath('M-56 14Q-54 -52 0 -54Q54 -52 56 14Q0 34 -56 14Z', olive, {
        depth: 18,
        rim: FROST_LIGHT,
      }),
      outlinePath(createEllipse(6, -14, 17), INK, '#FFB347', 5),
      strokePath('M-40 38Q-20 100 30 80', '#A9713F', 6),
    ]),
  );
}

export default function drawLongClippie(): Drawing {
  const [muzzleX, muzzleY] = getAnchor(HEAD, [-306, 31, -30]);
  return [
    drawSnowbank(50, 346, 640, 60),
    drawImpact([muzzleX, muzzleY], 66),
    assembleMachine([
      drawLeg([130, 40, -70], [-44, 118, -30], [-120, 306, -20]),
      drawLeg([170, 56, 0], [262, 196, 0], [190, 314, 30]),
      drawBody(),
      drawHead(),
    ]),
    drawTickets(),
    drawPunchedHelmet(),
    strokePath(
      `${createEllipse(-286, 106, 78)}M-286 12V48M-286 164V200M-380 106H-344M-228 106H-192`,
      '#FF5A48',
      4,
    ),
    drawLensFlare(4, -222, 70, '#FF4A3A'),
  ];
}
