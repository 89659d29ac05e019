import {
  addContour,
  createEllipse,
  createLinearGradient,
  createStar,
  fillPath,
  getPolarPoint,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { BRASS, createMaterial, drawForm, drawLimbs } from '../../../parts/form';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { createRandom } from '../../../random';
import { createSkin, drawEyePair, drawFace } from '../parts/face';
import { drawClaw, drawSandalledFoot, drawWrappedLimb } from '../parts/limbs';
import { CRIMSON, drawFeathers, drawLetter } from '../parts/props';

const RIM = '#8CF0FF';
const PLUMAGE = createMaterial('#39357E', RIM);
const SHEEN = createMaterial('#5C62C4', RIM);
const DRESS = createMaterial('#A8307C', '#FF9CD8');
const SKIN = createSkin('#F2E2F0', RIM);
const HAIR = createMaterial('#DCE0FA', RIM);

function drawCrow(): Drawing {
  return [
    drawForm('M-12-4Q-30-36-6-84L-4-62L6-72L4-48L14-52L12-4Z', SHEEN, 3),
    drawForm(
      'M-76 2L-46-8Q-32-16-14-6Q0-50 84-72L62-52L80-52L54-36L66-32L40-20L46-14L24-2L84 6L68 13L78 24L20 14Q-20 22-42 8L-68 14L-50 3Z',
      PLUMAGE,
      7,
      { lights: 'M-76 2L-46-8L-42 8L-68 14Z', glints: 'M-6-12Q8-42 50-58' },
    ),
    fillPath('M-40-2L-26-8L-29 2Z', '#FFD23C'),
  ];
}

/** The shoulder is at the origin, and the wing opens to the right. */
function drawWing(): Drawing {
  return [
    drawFeathers('M20 30Q110 10 150-130', 11, [74, -52], [120, 200], PLUMAGE),
    drawFeathers('M14 14Q96-10 140-130', 9, [74, -44], [76, 110], SHEEN),
    drawForm(
      'M-10-24Q60-40 96-110Q116-156 164-160L150-136L172-126L144-108L156-84L124-76L130-44L96-42L94-8L62-12L52 24L24 10L0 36Z',
      PLUMAGE,
      12,
      { glints: 'M60-52Q96-90 116-132' },
    ),
  ];
}

function drawLegs(): Drawing {
  const clog = [drawForm('M-36 44H-18L-20 84H-34Z', CRIMSON, 5), drawSandalledFoot(PLUMAGE)];
  return [
    drawAt(116, 262, -66, 0.86, clog),
    drawWrappedLimb('34 170 42, 72 208 38, 116 264 22', HAIR),
    drawForm(createLimb('40 60 70, 28 120 58, 32 168 42'), SHEEN, 16),
    drawAt(-84, 246, -36, 1, clog),
    drawWrappedLimb('-104 122 44, -90 180 40, -84 246 26', HAIR),
    drawForm('M0 30L56 86Q-10 136-80 146Q-118 156-128 120Q-110 70 0 30Z', SHEEN, 18, {
      glints: 'M-112 112Q-80 76-30 58',
    }),
  ];
}

function drawTorso(): Drawing {
  return [
    drawForm('M-10 6L48-10Q110 30 150 130L108 116L110 176L56 126L30 160Q14 90-36 60Z', DRESS, 22, {
      lines: 'M20 30Q56 70 56 126M46 20Q90 60 108 116',
    }),
    drawForm('M-90-110L40-130Q50-60 48-6L-12 14Q-30-20-62-34Q-94-56-90-110Z', DRESS, 22, {
      pattern: strokePath('M0-110Q-10-50-36-16', BRASS.base, 7),
    }),
    drawForm('M-30-14L50-34L60 6L-18 32Z', BRASS, 8, {
      pattern: strokePath('M-26 10L58-14', PLUMAGE.base, 9),
    }),
    drawCopies('10 52 -6 0.5, 46 46 -24 0.5, 76 28 -44 0.5', drawLetter()),
    drawForm('M-70-110L-50-64Q-110-20-150-10L-164-44Q-120-70-70-110Z', SKIN, 11),
    drawWrappedLimb('-152 -28 40, -196 -10 40, -240 6 30', PLUMAGE),
    drawAt(-236, 6, -116, 0.76, flipHorizontally(drawClaw(SKIN, DRESS))),
    drawFeathers('M40-140Q-20-104-84-126', 9, [-6, 176], [84, 66], PLUMAGE),
    drawFeathers('M26-150Q-26-124-76-140', 7, [-30, 190], [56, 46], SHEEN),
  ];
}

function drawHead(): Drawing {
  return [
    drawLimbs(
      [
        '50 10 30, 100 50 34, 150 44 22, 204 76 0',
        '40 -30 40, 110 -6 44, 170 -20 26, 232 6 0',
        '20 -60 44, 90 -62 44, 146 -74 22, 196 -58 0',
      ],
      HAIR,
      12,
    ),
    drawForm('M-62-30Q-66-96 8-96Q84-90 78-6L60 56Z', HAIR, 14),
    drawFace(SKIN),
    outlinePath('M-22 62Q2 64 24 50Q12 72-8 72Z', '#FFFFFF', '#8C1858', 3.5),
    drawForm('M-60-48Q0-76 60-52L88-70L68-16L76-6L52 22Q10 40-56 26Z', PLUMAGE, 9),
    drawAt(2, -12, -4, 1.08, drawEyePair({ iris: '#FF3C5C', sclera: '#FFE070', openness: 0.85 })),
    drawForm('M-22-14Q-8 14 22 26Q-6 48-40 46Q-110 50-166 90Q-134 2-22-14Z', BRASS, 13, {
      lines: 'M14 28Q-90 20-162 86M-62 8L-40 4',
      glints: 'M-66 0Q-116 18-140 52',
    }),
    drawLimbs(
      ['10 -80 28, -40 -66 26, -70 -22 0', '0 -80 26, 44 -64 26, 68 -10 18, 62 56 0'],
      HAIR,
    ),
    drawFeathers('M30-84L-4-88', 3, [-36, -86], [86, 60], PLUMAGE),
    drawForm(createStar(6, -84, 17, 11), CRIMSON, 4),
  ];
}

function drawFlock(): Drawing {
  const random = createRandom(5);
  return times(46, (index) =>
    drawAt(
      ...getPolarPoint([0, 20], random(190, 285), index * 8),
      random(-40, 30),
      random(0.5, 1.1),
      fillPath('M-22-12Q-6-12 0-2Q10-18 26-16Q12-8 6 4L12 10L-8 6Q-10-6-22-12Z', '#2A1848'),
    ),
  );
}

export default function drawRookeryKeeper(): Drawing {
  return [
    fillPath(
      createEllipse(0, 20, 300),
      createLinearGradient([
        [0, '#FFE29A'],
        [0.55, '#FF8C50'],
        [1, '#C8386C'],
      ]),
    ),
    drawFlock(),
    addContour([
      drawAt(40, -84, 4, 0.98, drawWing()),
      drawAt(-80, -96, 4, 0.84, flipHorizontally(drawWing())),
      drawFeathers('M80 30L60 90', 5, [16, 56], [200, 270], PLUMAGE),
      drawLegs(),
      drawTorso(),
      drawAt(-44, -206, -6, 1.06, drawHead()),
      drawCopies('-276 250 -16 1.2, 290 310 10 1', drawCrow()),
    ]),
  ];
}
