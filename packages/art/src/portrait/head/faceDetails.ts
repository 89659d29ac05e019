import { mixColors, type Tones } from '../../color';
import { fillPath, outlinePath, strokePath, type Drawing } from '../../drawing';
import { createEllipse } from '../../paths';
import { drawGlow } from '../../shading';
import { taperLines } from '../pathData';
import type { Piece } from '../piece';
import { placeOnEyes } from './eyes';

export const EAR: Piece = {
  shape: 'M72 16C78 2 93 0 95 15C96 31 86 49 74 53Q68 54 66 49',
  shadow: 'M76 20C80 9 89 8 90 17C90 28 84 40 74 45Q80 32 76 20Z',
  lines: 'M76 21C80 8 91 7 89 22M78 24Q85 30 75 42',
};

const NOSES = {
  small: {
    shadow: 'M-21 44Q-21 52 -15 56L-20 59L-24 55Z',
    line: 'M-21 47Q-22 52 -25 55Q-23 58 -19 59',
  },
  straight: {
    shadow: 'M-19 22Q-20 46 -10 58L-21 63L-29 56Q-22 42 -19 22Z',
    line: 'M-20 30Q-23 46 -30 56Q-27 60 -20 62M-14 59Q-11 57 -8 59',
  },
  broad: {
    shadow: 'M-32 57Q-18 62 -4 56Q-8 65 -20 65Q-28 64 -32 57Z',
    line: 'M-23 42C-27 48 -36 54 -30 61M-27 60Q-20 65 -12 60M-7 51Q-1 57 -7 61',
  },
  hooked: {
    shadow: 'M-19 16Q-20 44 -8 59L-26 67L-37 59Q-30 34 -19 16Z',
    line: 'M-20 18C-30 32 -39 48 -38 60Q-30 67 -21 64M-17 61Q-12 58 -7 61',
  },
};

export type NoseId = keyof typeof NOSES;

const FRECKLES =
  'M-62 49h.1M-54 53h.1M-47 48h.1M-41 53h.1M-58 58h.1M-32 45h.1M-10 44h.1M3 48h.1M13 53h.1M22 48h.1M30 55h.1M38 49h.1M45 54h.1M21 59h.1';
const EYE_WRINKLES = 'M-15 21Q0 30 18 22M29 6L34 9L38 13';
const FACE_WRINKLES =
  'M0 58C10 64 17 74 17 88M-36 60C-42 66 -44 74 -42 84M-46 -40Q-14 -48 26 -41M-36 -51Q-12 -57 16 -52';
const SWEAT_DROP = 'M48 46C52 56 57 61 55 67C53 73 43 73 42 66C41 60 46 55 48 46Z';
const TEARS = 'M-8 14Q8 18 22 9Q32 12 28 21Q24 27 26 34C32 46 14 48 17 35Q20 28 17 22Q2 22 -8 14Z';
const FLUSH_HATCHING = 'M-8 35L-2 25M2 36L8 25M12 36L18 25M22 34L26 26';

export function drawNose(noseId: NoseId, skin: Tones): Drawing {
  const { shadow, line } = NOSES[noseId];
  return [
    fillPath(shadow, skin.shadow),
    fillPath(taperLines(line, 2), skin.line),
    fillPath(createEllipse(-18.5, 48, 1.8, 3.2), skin.light),
  ];
}

export function drawBlush(skin: Tones, opacity: number): Drawing {
  const color = mixColors(skin.base, '#FF5468', 0.38);
  return [drawGlow(36, 49, 34, 17, color, opacity), drawGlow(-58, 49, 26, 16, color, opacity)];
}

export function drawFreckles(skin: Tones): Drawing {
  return strokePath(FRECKLES, mixColors(skin.deep, skin.line, 0.35), 2.8, 0.8);
}

export function drawWrinkles(skin: Tones): Drawing {
  return fillPath(taperLines(placeOnEyes(EYE_WRINKLES) + FACE_WRINKLES, 2.6), skin.line, 0.6);
}

export function drawFlush(skin: Tones): Drawing {
  const color = mixColors(skin.deep, '#F0304C', 0.5);
  return [
    drawBlush(skin, 1),
    drawBlush(skin, 1),
    strokePath(placeOnEyes(FLUSH_HATCHING), color, 1.8),
  ];
}

export function drawTears(): Drawing {
  return outlinePath(placeOnEyes(TEARS), '#DDF3FF', '#5B93C9', 1.2);
}

export function drawSweatDrop(): Drawing {
  return outlinePath(SWEAT_DROP, '#DDF3FF', '#5B93C9', 1.4);
}
