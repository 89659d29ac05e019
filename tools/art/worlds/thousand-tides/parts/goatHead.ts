import {
  clipToPath,
  createEllipse,
  createRectangle,
  fillPath,
  GOLD,
  INK,
  mapPath,
  taperLines,
  type Drawing,
} from '@tokkun/art';

import { drawFigureParts, placeParts, type FigurePart } from '../../../parts/figureParts';
import { createLimb, repeatAlongSpine } from '../../../parts/spines';
import { RIM_COLOR } from './castParts';
import { drawIrisEye } from './creatures';

export const GOAT_FUR = '#FAF5EC';
const HORN = '#C8A070';
const PINK = '#EE9CA0';

export interface GoatFace {
  /** The y of the upper lid's inner and outer control points. The eyes are closed without it. */
  lid?: readonly [inner: number, outer: number];
  irisRadius?: number;
  /** In the eye's coordinates, from the inner end outwards. */
  brow: string;
  mouthCornerY: number;
  /** The mouth is closed at 0. */
  jawDrop: number;
  /** Degrees below the horizontal. */
  earAngle: number;
}

const EYES = [
  { x: 16, y: -8, scaleX: 1 },
  { x: -63, y: -16, scaleX: -0.46 },
];

const PLAIN_EAR = 'M0 -16C30 -36 80 -26 112 2C80 30 30 32 0 16Z';
const NOTCHED_EAR = 'M0 -16Q26 -32 58 -26L66 -6L78 -21Q98 -12 112 2C80 30 30 32 0 16Z';

const FORELOCK: FigurePart = {
  shape:
    'M50 -78C44 -116 4 -132 -30 -122Q-52 -118 -72 -132Q-70 -112 -58 -104Q-84 -98 -108 -104Q-96 -80 -68 -78Q-76 -64 -92 -58Q-60 -50 -38 -68Q-36 -52 -44 -36Q-14 -46 -2 -70Q8 -62 8 -54Q22 -64 24 -78Q36 -70 50 -78Z',
  lines: 'M-58 -104Q-24 -100 6 -112M-68 -78Q-30 -82 -4 -100M-2 -70Q6 -84 8 -98',
  depth: 8,
};

const BEARD: FigurePart = {
  shape:
    'M-108 108C-112 140 -134 152 -168 152Q-152 168 -130 164Q-148 190 -188 196C-146 214 -116 200 -100 186Q-104 204 -120 220C-70 206 -44 166 -38 112Z',
  lines: 'M-130 164Q-104 152 -94 128M-100 186Q-76 164 -72 132',
  depth: 12,
  color: '#E4DCD8',
};

function drawHorn(spine: string): Drawing {
  const ridge = fillPath(taperLines('M0 -50Q20 0 0 50', 14), '#6A4434', 0.8);
  return [
    drawFigureParts([{ shape: createLimb(spine), depth: 14 }], HORN, RIM_COLOR),
    repeatAlongSpine(spine, 15, ridge),
  ];
}

function createEar(shape: string): FigurePart {
  return {
    shape,
    pattern: [{ patch: 'M10 2C36 -8 70 -4 96 4C70 20 36 18 10 2Z', color: PINK }],
    depth: 7,
  };
}

function drawEyes({ lid, irisRadius = 21, brow }: GoatFace): Drawing {
  return EYES.map((eye) => {
    const placeOnEye = (path: string): string =>
      mapPath(path, ([x, y]) => [eye.x + x * eye.scaleX, eye.y + y]);
    const drawLine = (path: string, width: number, color: string): Drawing =>
      fillPath(placeOnEye(taperLines(path, width, 0.6)), color);
    const eyebrow = drawLine(brow, 13, '#686080');
    if (!lid) return [drawLine('M-28 12C-18 -18 20 -20 34 10', 10, INK), eyebrow];
    const lash = `M-30 10C-24 ${lid[0]} 22 ${lid[1]} 35 -2`;
    const outline = placeOnEye(`${lash}C32 30 -16 32 -30 10Z`);
    const iris = [eye.x + 1, eye.y + 3, irisRadius * Math.sqrt(Math.abs(eye.scaleX))] as const;
    return [
      // The clip removes the glow that a boss's eye has.
      clipToPath(
        outline,
        drawIrisEye({
          outline,
          lash: placeOnEye(lash),
          iris,
          color: '#FFAE1C',
          scleraColor: '#FFFFFF',
          pupilRatio: 0.6,
        }),
      ),
      drawLine(`${lash}L44 -7`, 8, INK),
      eyebrow,
    ];
  });
}

function createMouth({ mouthCornerY, jawDrop }: GoatFace): FigurePart[] {
  const upperLip = `M-114 88C-90 102 -54 ${96 - (mouthCornerY - 70) / 3} -24 ${mouthCornerY}`;
  const lips: FigurePart = {
    stripe: `M-112 72L-114 88Q-122 92 -129 86${upperLip}`,
    width: 3.4,
    color: '#4A3450',
  };
  if (jawDrop === 0) return [lips];
  const bottom = 114 + jawDrop;
  const opening: FigurePart = {
    shape: `${upperLip}C-26 ${bottom - 26} -56 ${bottom} -84 ${bottom}Q-108 ${bottom - 4} -114 88Z`,
    pattern: [
      { patch: createEllipse(-66, bottom - 8, 34, 20), color: '#EE8088' },
      {
        shape:
          createRectangle(-102, bottom - 15, 14, 20, 3) +
          createRectangle(-88, bottom - 13, 15, 20, 3),
        color: '#FFFFFF',
      },
    ],
    depth: 2,
    color: '#5E1730',
  };
  return [opening, lips];
}

function createSkull(jawDrop: number): FigurePart {
  const chinY = 128 + jawDrop;
  return {
    shape: `M4 -98C-40 -100 -72 -80 -80 -46C-88 -26 -84 -10 -90 6C-100 26 -124 38 -132 60C-138 80 -130 94 -120 100C-118 ${chinY - 10} -102 ${chinY + 2} -76 ${chinY}C-34 ${chinY - 2} 20 112 50 90L70 96L68 78L94 76L82 58L104 46L90 34C102 -30 76 -96 4 -98Z`,
    shadow: 'M-90 -56Q-50 -36 -34 -52L-42 -24Q0 -36 4 -50L60 -66L60 -100L-90 -100Z',
    lines: 'M-30 4Q-42 28 -66 42M-98 30Q-86 26 -74 32M10 96Q36 82 46 60',
    pattern: [
      { glow: [-108, 66, 56, 46], color: '#F6C0B4' },
      { glow: [22, 44, 40, 22], color: '#FAB4A8' },
    ],
    depth: 15,
  };
}

/** The head faces left. The origin is between the eyes, and the mouth is near (-70, 96). */
export function drawGoatHead(face: GoatFace): Drawing {
  const { earAngle, jawDrop } = face;
  const earring: FigurePart = {
    cord: 'M72 16C52 34 68 54 82 48C94 42 92 28 86 22',
    width: 5,
    color: GOLD,
  };
  const parts: FigurePart[] = [
    {
      transform: `translate(-68 -50) scale(-0.86 0.92) rotate(${earAngle})`,
      parts: [createEar(PLAIN_EAR)],
    },
    placeParts([BEARD], [0, jawDrop]),
    createSkull(jawDrop),
    placeParts([createEar(NOTCHED_EAR), earring], [76, -40], earAngle),
    ...createMouth(face),
    {
      shape: 'M-131 52Q-112 40 -86 52Q-92 68 -112 76Q-128 68 -131 52Z',
      lines: 'M-108 64Q-102 56 -92 56M-117 64Q-120 57 -127 56',
      depth: 5,
      color: PINK,
    },
    FORELOCK,
  ];
  return [
    drawHorn('-30 -80 42 -14 -150 38 40 -200 30 110 -212 18 172 -192 0'),
    drawHorn('34 -74 52 66 -138 46 132 -170 36 200 -148 22 244 -84 0'),
    drawFigureParts(parts, GOAT_FUR, RIM_COLOR),
    drawEyes(face),
  ];
}
