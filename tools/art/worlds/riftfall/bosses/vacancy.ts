import {
  addContour,
  addMirror,
  clipToPath,
  createRadialGradient,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawEye, drawOpenHand, drawTeeth } from '../../../parts/anatomy';
import { createWindows } from '../../../parts/buildings';
import { drawFlames } from '../../../parts/flames';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import type { Area } from '../../../parts/geometry';
import { drawShards } from '../../../parts/particles';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';

const RIM = '#FF8AF0';
const VOID = createMaterial('#5A3CC8', RIM);
const STONE = createMaterial('#C4BCDC', RIM);
const BRICK = createMaterial('#C8664C', RIM);
const SLATE = createMaterial('#50608E', RIM);

function drawStarField(): Drawing {
  return [
    drawGlow(-60, -40, 260, 200, '#E04AD8', 0.5),
    drawGlow(120, 120, 240, 240, '#30B8FF', 0.45),
    drawSparks(14, 70, [-380, -300, 380, 340], '#F0E4FF'),
  ];
}

function drawNeighbor(seed: number, digit: string): Drawing {
  const area: Area = [-48, -250, 66, -70];
  const courses = range(-270, 0, 15)
    .map((y) => `M-70 ${y}H70`)
    .join('');
  return [
    drawForm('M14-340H40V-290H14Z', BRICK, 6),
    drawForm('M-66-270H66V0H-66Z', BRICK, 20, { pattern: strokePath(courses, BRICK.shadow, 1.5) }),
    drawForm('M-76-266L-52-312H52L76-266Z', SLATE, 9),
    outlinePath(createWindows(seed, area, 20, 1), '#2A2450', BONE.base, 3),
    fillPath(createWindows(seed, area, 20, 0.6), '#FFD470'),
    outlinePath(createRectangle(-34, -58, 68, 46, 8), '#1E48A0', BONE.base, 3),
    strokePath(`M-21-43L-13-49V-21${digit}`, '#FFFFFF', 5),
  ];
}

function drawArm(): Drawing {
  return drawForm(
    'M-90-130Q-150-190-214-196L-280-262L-276-206Q-330-200-344-160Q-350-90-308-20L-252-30Q-268-80-264-122Q-220-60-110-20Z',
    VOID,
    22,
    {
      pattern: drawStarField(),
      lights:
        'M-214-196Q-160-186-120-146Q-170-170-230-172ZM-276-206Q-326-196-336-160L-322-110Q-320-170-276-206Z',
      shadows:
        'M-264-122Q-200-110-130-70L-110-20Q-220-50-264-122ZM-264-122L-252-30L-280-26Q-290-80-264-122Z',
      lines: 'M-264-122Q-270-146-290-156M-220-160Q-180-150-150-110',
    },
  );
}

function drawLobby(): Drawing {
  const mouth = 'M-118-30Q0-70 122-36Q130 100 84 216H-76Q-128 100-118-30Z';
  const stairs = times(
    7,
    (index) => `M${-22 - index * 9} ${128 + index * 12}H${26 + index * 9}`,
  ).join('');
  const chandelier = [12, 30, 48].map((radius) => {
    const y = 56 - radius;
    const crystals = range(-radius, radius + 1, 12).map((x) => createStar(x, y + 11, 12, 5, 2));
    return [
      outlinePath(crystals.join(''), '#FFFFFF', '#A85828', 1.2),
      strokePath(`M${-radius - 3} ${y}H${radius + 3}`, '#8A4818', 5),
    ];
  });
  return [
    outlinePath(
      mouth,
      createRadialGradient([
        [0, '#FFE9A8'],
        [0.55, '#E8783C'],
        [1, '#5A1038'],
      ]),
      INK,
      5,
    ),
    clipToPath(mouth, [
      strokePath('M-88-40V200M92-40V200M-58-40V160M62-40V160', '#7A2238', 11, 0.7),
      outlinePath('M-20 124V90Q2 62 24 90V124Z', '#120828', BRASS.base, 4),
      strokePath(stairs, '#8A2C34', 5),
      strokePath('M-46 8L0-40L46 8', '#6A3018', 3),
      chandelier,
    ]),
  ];
}

function drawHead(): Drawing {
  const dormers = [-66, 0, 66].map((x) =>
    drawAt(x, -196, 0, 1, [
      drawForm('M-22 20V-16L0-38L22-16V20Z', STONE, 5),
      outlinePath('M-12 14V-8Q0-24 12-8V14Z', '#8CF4FF', INK),
      drawLines('M0-16L0 16', 7),
    ]),
  );
  const eye = [
    drawAt(66, -102, 0, 1.16, drawEye('#5CE8FF')),
    strokePath('M44-104V-82M92-120V-92M36-96L104-106', INK, 2.4),
    drawForm('M6-112L134-168L152-158L138-140L10-94Z', STONE, 7, {
      lines: 'M44-130L50-108M78-146L84-120M110-158L116-132',
    }),
  ];
  return [
    drawForms(
      [
        'M-122-190L-150-262L-160-264L-164-280L-116-292L-112-276L-118-272L-84-210Z',
        'M86-210L116-262L110-268L118-282L162-262L156-248L146-250L124-186Z',
      ],
      BRICK,
      9,
    ),
    drawForm(
      'M-136-170H138L146-80L170-40L152-20Q160 120 104 240H-98Q-156 120-150-16L-168-36L-144-80Z',
      VOID,
      24,
      { pattern: drawStarField(), shadows: 'M-140-170H140V-110L0-70L-140-110Z' },
    ),
    drawForm('M-152-164L-104-242H104L154-164L0-146Z', SLATE, 16, {
      lines: 'M-120-222L120-222M-134-202L134-202M-146-182L146-182',
    }),
    dormers,
    drawLobby(),
    drawTeeth('M-76-46Q0-64 80-50', 6, 42, 25, STONE),
    addMirror([
      drawForm('M88-50L126-42Q130 20 100 70Q104 10 88-50Z', BONE, 9),
      drawForm('M72 216Q92 160 86 104Q128 160 104 222Z', BONE, 9),
      eye,
    ]),
    drawTeeth('M-66 220Q0 230 66 220', 5, -40, 24, STONE),
  ];
}

function drawCarpetTongue(): Drawing {
  const outline =
    'M-32 66L12 70C40 190 20 220 50 254C90 300 40 352-30 364Q-110 376-170 340Q-100 340-76 310C-50 280-110 250-78 196Q-56 140-32 66Z';
  return drawForm(outline, createMaterial('#E62E52', RIM), 16, {
    pattern: strokePath(outline, BRASS.base, 15),
    lines: 'M-8 140C-50 230 30 270-40 336',
    glints: 'M-52 196Q-66 224-50 250M10 280Q16 306-4 326',
  });
}

export default function drawVacancy(): Drawing {
  const hand = [
    drawOpenHand(createMaterial('#8468E8', RIM), BONE),
    drawForm('M-40-8H40L48 34H-48Z', STONE, 9, {
      lines: 'M-46 13L46 13M0-10L0 14M-22 12L-24 36M22 12L24 36',
    }),
  ];
  return [
    drawFlames('M-260-160Q0-340 280-120', 10, 136, '#D060FF'),
    addContour([
      drawForm(
        'M-190-80H190Q150 150 176 330H-176Q-150 150-190-80Z',
        createMaterial(VOID.deep, RIM),
        20,
        {
          pattern: [
            drawStarField(),
            strokePath(createWindows(1, [-164, -20, 190, 320], 22, 1), RIM, 2, 0.6),
          ],
        },
      ),
      drawArm(),
      drawAt(0, 16, 8, 1, flipHorizontally(drawArm())),
      drawAt(-214, 326, -13, 1, drawNeighbor(2, 'M2-42C6-56 28-48 18-36L3-21H23')),
      drawAt(206, 334, 16, 0.96, drawNeighbor(7, 'M20-49C-2-48-2-20 13-21C28-22 24-44 4-34')),
      drawForm('M-330 330L-150 312L0 326L150 314L326 342L290 366L-300 360Z', SLATE, 12, {
        lines: 'M-230 320L-250 362M130 314L150 366M230 326L250 366',
      }),
      drawAt(-282, -46, 176, 0.78, hand),
      drawAt(282, -52, 186, 0.76, flipHorizontally(hand)),
      drawAt(2, -56, 6, 1, drawHead()),
      drawCarpetTongue(),
    ]),
    drawShards(3, 5, [-360, -350, -240, -270], BRICK),
    drawShards(9, 4, [290, -360, 360, -290], BRICK),
  ];
}
