import {
  addContour,
  addMirror,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createPolygon,
  createRectangle,
  createSymmetricPath,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawEye, drawMouth, drawOpenHand, drawTeeth } from '../../../parts/anatomy';
import { BONE, createMaterial, drawForm } from '../../../parts/form';
import { drawFlare, drawNeon } from '../../../parts/glows';
import { drawShards } from '../../../parts/particles';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawOpenDoor } from '../parts/props';

const RIM = '#FF6A4A';
const PLASTER = createMaterial('#E8DCC0', RIM);
const WOOD = createMaterial('#8A4E3C', RIM);
const DOOR_COLORS = ['#2FA56C', '#3C78D8', '#D8444C', '#E0A83C', '#9A5CD0'];

function drawWallpaper(): Drawing {
  const stripes = range(-300, 300, 48)
    .map((x) => `M${x}-320V260`)
    .join('');
  const motifs = range(-276, 300, 48).flatMap((x, column) =>
    range(-300 + (column % 2) * 28, 240, 56).map(
      (y) => `M${x} ${y - 15}q9 9 2 15q12-6 11 5q-8-2-13 10q-5-12-13-10q-1-11 11-5q-7-6 2-15Z`,
    ),
  );
  return [strokePath(stripes, '#5A8A74', 3, 0.3), fillPath(motifs.join(''), '#4A8068', 0.42)];
}

/** Door frames twist as they recede, so the corridor reads as a vortex behind the face. */
function drawFrames(): Drawing {
  return times(5, (index) => {
    const size = 292 - index * 24;
    const color = mixColors('#143454', '#58E0C0', index / 4);
    return drawAt(
      0,
      -20,
      14 - index * 13,
      1,
      outlinePath(
        createRectangle(-size, -size, size * 2, size * 2),
        color,
        mixColors(color, '#E0FFF0', 0.6),
        5,
      ),
    );
  });
}

function drawDoorCrown(): Drawing {
  return range(-78, 79, 26).map((angle, index) => {
    const paint = createMaterial(DOOR_COLORS[index % DOOR_COLORS.length] ?? INK, RIM);
    return drawAt(
      ...getPolarPoint([0, -62], 248, angle - 90),
      angle,
      index % 2 ? 0.54 : 0.44,
      drawOpenDoor(paint, '#FFD870'),
    );
  });
}

function drawFloor(): Drawing {
  const projectCorner = (column: number, row: number): Point => {
    const scale = 1 / (1 + row * 0.3);
    return [column * 82 * scale, 110 + 266 * scale];
  };
  const tiles = range(-4, 4).flatMap((column) =>
    times(5, (row) =>
      fillPath(
        createPolygon([
          projectCorner(column, row),
          projectCorner(column, row + 1),
          projectCorner(column + 1, row + 1),
          projectCorner(column + 1, row),
        ]),
        (column + row) % 2 ? '#3A2450' : '#E8B898',
      ),
    ),
  );
  return [tiles, drawGlow(0, 270, 190, 90, '#FFD060', 0.95)];
}

function drawFace(): Drawing {
  const socket = [
    fillPath('M16-66L60-112L164-150L158-76L118-36L56-34Z', '#1C0820'),
    drawAt(92, -80, -8, 1.24, drawEye('#FF6A1A', false)),
    fillPath(`${createEllipse(96, -84, 8)}M93-82H99L104-60H88Z`, INK),
    drawForm('M4-84L50-132L150-172L206-214L186-150L66-108L16-56Z', PLASTER, 10, {
      lines: 'M30-96Q70-134 180-168',
    }),
    drawForm('M100-22L170-66L214-74L176-10L140 22Z', PLASTER, 12),
  ];
  const laths = [
    fillPath('M40-250L120-240L136-200L96-196L80-208L48-204Z', '#2A1020'),
    strokePath('M48-238L118-228M50-220L126-211', WOOD.light, 9),
  ];
  return [
    drawForm(createSymmetricPath('M0 0L168-10L160 110L120 160L104 206L50 216L0 240'), PLASTER, 22, {
      pattern: drawWallpaper(),
    }),
    drawThroat(),
    drawTeeth('M-104 150Q0 226 104 150', 8, -46, 25),
    drawTeeth('M-104 34Q0 62 104 34', 8, 46, 25),
    addMirror(drawForm('M108 26L146 6Q156 80 118 138Q124 80 108 26Z', BONE, 10)),
    drawForm(
      'M-150-214L-110-222L-96-254L-40-244L-10-270L30-248L96-256L116-226L156-212Q190-120 178-30L146 20Q70 44 0 54Q-70 44-146 20L-178-30Q-188-120-150-214Z',
      PLASTER,
      30,
      {
        pattern: [
          drawWallpaper(),
          laths,
          fillPath(
            'M-200-280H200V60H-200Z',
            createLinearGradient([
              [0, '#241050', 0.7],
              [0.55, '#48206C', 0.1],
              [1, '#FF8A30', 0.55],
            ]),
          ),
        ],
        shadows:
          'M-170-50L-50-40L-70 0L-130 24ZM170-50L130 24L70 0L50-40ZM-40-150L0-70L40-150L0-120Z',
        lines: 'M-70 14L-74 42M-42 22L-44 48M-14 28L-14 52M14 28L14 52M42 22L44 48M70 14L74 42',
      },
    ),
    outlinePath(createSymmetricPath('M0-52L14-30L30 4L14 16L0 4'), '#2A0A20', INK, 3),
    addMirror([socket, drawAt(70, -178, -24, 0.46, drawEye('#FF6A1A'))]),
    drawNeon(
      'M-12-262L-28-220L-4-196L-20-160L0-122M-28-220L-66-214L-90-226M-96-34L-84-8L-100 16',
      RIM,
      3,
    ),
  ];
}

function drawThroat(): Drawing {
  const mouth = createSymmetricPath('M0 10L142 10Q140 110 106 156Q56 192 0 194');
  const frames = times(6, (index) => {
    const size = 130 * 0.7 ** index;
    return outlinePath(
      createRectangle(-size, 122 - size, size * 2, size * 1.8),
      mixColors('#70102C', '#FFE070', index / 5),
      '#3A0A20',
      4 - index * 0.6,
    );
  });
  return [drawMouth(mouth), clipToPath(mouth, frames), drawFlare(0, 120, 44, '#FFE070')];
}

function drawArm(): Drawing {
  return [
    drawForm(
      'M150-30L250-90L300-140L304-80Q346-20 318 110L250 110Q250 40 240 10L160 90Z',
      createMaterial('#B09CA8', RIM),
      24,
      {
        pattern: [drawWallpaper(), drawAt(288, 0, -70, 0.6, drawEye('#FF6A1A'))],
        shadows: 'M150-30L210-60L220 30L160 90Z',
        lines: 'M240 10Q250-20 276-30',
      },
    ),
    drawAt(280, 96, 206, 1, flipHorizontally(drawOpenHand(PLASTER, WOOD))),
    drawForm('M240 70L332 84L326 124L304 114L292 126L276 110L256 114L236 102Z', WOOD, 9, {
      lines: 'M240 84L330 98',
      glints: 'M250 78L316 88',
    }),
  ];
}

function drawHunter(): Drawing {
  return drawAt(-4, 318, 0, 0.7, [
    fillPath('M-12 0H14L44 42H-36Z', INK, 0.6),
    fillPath(
      `${createEllipse(0, -62, 7)}M-9-54H9L14-34L26-20L10-22L14 0H7L1-20L-6 0H-13L-9-24L-14-26Z`,
      INK,
    ),
    strokePath(
      'M-8-48L-24-42M-26 0L-22-84M-40 0L-36-84M-39-14H-26M-38-30H-25M-37-46H-24M-37-62H-23M-36-76H-23',
      INK,
      3,
    ),
  ]);
}

export default function drawEndOfTheCorridor(): Drawing {
  return [
    addContour([
      drawFrames(),
      drawDoorCrown(),
      drawFloor(),
      drawArm(),
      drawAt(14, -4, 5, 1, flipHorizontally(drawArm())),
      drawAt(0, -22, 5, 1, drawFace()),
    ]),
    drawHunter(),
    drawShards(4, 6, [-366, -340, -270, -190], PLASTER),
    drawShards(12, 6, [270, -350, 366, -180], PLASTER),
  ];
}
