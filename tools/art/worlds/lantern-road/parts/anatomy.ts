import {
  clipToPath,
  createEllipse,
  createRadialGradient,
  createSpike,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  sampleSpine,
  type Drawing,
  type Segment,
} from '@tokkun/art';

import { createEvenGradient } from '../../../parts/gradients';
import { parseSpine } from '../../../parts/parsing';
import { drawCopies } from '../../../parts/placement';
import { scatterAlongPath } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { createShader } from './painting';

const shadeForm = createShader('#FFE9D6');
const PALM = 'M-17 8Q-20-14-30-36L-28-72Q0-84 32-62Q36-28 17 8Q0 22-17 8Z';
const FINGER_POSES = {
  open: [
    '-12 -14 28, -42 -38 20, -58 -58 16, -74 -70 12',
    '-19 -66 18, -29 -104 16, -35 -128 13, -38 -148 11',
    '-2 -70 18, -3 -112 16, -2 -140 13, 0 -160 11',
    '13 -66 17, 20 -106 15, 25 -130 13, 31 -148 10',
    '25 -54 16, 43 -82 13, 53 -100 11, 62 -114 9',
  ],
  grasping: [
    '-12 -14 28, -48 -30 21, -70 -54 17, -66 -78 12',
    '-19 -66 18, -30 -108 17, -50 -128 14, -68 -128 11',
    '-2 -70 18, 0 -118 17, -16 -146 14, -36 -154 11',
    '13 -66 17, 28 -110 16, 22 -138 13, 6 -152 10',
    '25 -54 16, 50 -82 14, 55 -106 12, 47 -124 9',
  ],
};

function drawNail(finger: string, color: string): Drawing {
  const { x, y, angle } = sampleSpine(parseSpine(finger), 1);
  return drawCopies(
    `${x} ${y} ${angle}`,
    outlinePath('M-6-4Q10-8 26-2Q10 6-6 5Q-11 0-6-4Z', color, INK, 1.6),
  );
}

/** The wrist is at the origin, with the fingers up and the thumb on the left. */
export function drawHand(
  pose: keyof typeof FINGER_POSES,
  color: string,
  nailColor?: string,
): Drawing {
  const fingers = FINGER_POSES[pose];
  const creases = fingers.map((finger) => {
    const { x, y, angle } = sampleSpine(parseSpine(finger), 0.35);
    return drawCopies(`${x} ${y} ${angle}`, drawInk('M0-7Q4 0 0 7', INK, 2, 0.5));
  });
  return [
    shadeForm(PALM + createLimbs(...fingers), color, {
      depth: 6,
      lineWidth: 2,
      pattern: [creases, drawInk('M-6-10L-17-62M2-14L0-66M9-12L16-60', INK, 2, 0.3)],
    }),
    nailColor !== undefined && fingers.map((finger) => drawNail(finger, nailColor)),
  ];
}

/** Closed round a vertical handle through the origin, with the wrist on the right. */
export function drawFist(color: string): Drawing {
  const fingers = [
    '12 24 14, -8 27 15, -17 22 12',
    '14 10 16, -12 12 17, -22 7 13',
    '14 -5 16, -13 -4 17, -24 -9 13',
    '14 -20 16, -11 -20 17, -21 -25 13',
  ];
  return [
    shadeForm('M0-30Q28-36 46-16L46 18Q26 36 2 30Z', color, { depth: 7 }),
    fingers.map((finger) => shadeForm(createLimbs(finger), color, { depth: 4, lineWidth: 1.6 })),
    shadeForm(createLimbs('32 -16 20, 14 -32 17, -8 -34 12'), color, { depth: 4, lineWidth: 1.6 }),
  ];
}

/** A glowing, slanted eye about 70 wide, with its inner corner on the left. */
export function drawEye(color: string, pupilWidth = 4): Drawing {
  const outline = 'M-30 10Q-10-16 36-17Q28 20-30 10Z';
  return [
    drawGlow(2, -2, 62, 42, color, 0.7),
    outlinePath(
      outline,
      createRadialGradient([
        [0.3, '#FFFFFF'],
        [0.85, color],
      ]),
      INK,
      3,
    ),
    clipToPath(outline, [
      fillPath(createEllipse(0, -2, pupilWidth, 12), INK),
      fillPath(createEllipse(-4, -4, 2.6), '#FFFFFF'),
    ]),
    fillPath('M-38 15Q-14-25 50-23L34-13Q-8-13-38 15Z', INK),
  ];
}

/** Teeth that point to the right of the direction of travel: down, if `gumLine` runs left to right. */
export function drawTeeth(gumLine: string, width: number, length: number): Drawing {
  const tooth = outlinePath(
    `${createSpike([0, -2, 1, length, width, 1])}Z`,
    createEvenGradient(['#FFFFFF', '#FFF6E4', '#B9A9C4'], 0),
    INK,
    1.8,
  );
  return scatterAlongPath(gumLine, width, tooth, 0.2);
}

export function drawFangs(fangs: Segment[]): Drawing {
  return fangs.map((fang) => shadeForm(createSpike(fang), '#FFF8EA', { depth: 5, lineWidth: 1.8 }));
}
