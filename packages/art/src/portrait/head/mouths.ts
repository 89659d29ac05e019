import { mixColors, type Tones } from '../../color';
import { fillPath, strokePath, type Drawing } from '../../drawing';
import { createEllipse } from '../../paths';
import { taperLines } from '../pathData';

interface Mouth {
  /** A closed mouth has only `line`. */
  line?: string;
  opening?: string;
  teeth?: string;
  tongue?: string;
  lowerLipY: number;
}

/** The origin is the middle of the lips. */
const MOUTHS = {
  smile: { line: 'M-12 -1C-5 4 8 3 17 -4', lowerLipY: 7 },
  flat: { line: 'M-12 1C-4 0 8 0 17 1', lowerLipY: 6 },
  smirk: { line: 'M-12 2C-2 4 12 1 21 -7M18 -9Q22 -8 23 -4', lowerLipY: 8 },
  frown: { line: 'M-11 4C-5 -2 7 -2 15 5', lowerLipY: 7 },
  laugh: {
    opening: 'M-17 -6Q1 -2 23 -8C22 8 12 19 1 19C-9 19 -16 8 -17 -6Z',
    teeth: 'M-17 -6Q1 -2 23 -8L22 -2Q2 4 -16 0Z',
    tongue: 'M-10 13C-4 5 10 4 17 9C13 15 7 19 1 19Q-6 19 -10 13Z',
    lowerLipY: 23,
  },
  grin: {
    opening: 'M-16 -2Q3 1 24 -8C21 4 12 11 2 11C-7 11 -13 6 -16 -2Z',
    teeth: 'M-16 -2Q3 1 24 -8Q22 -1 18 3Q2 11 -12 5Z',
    lowerLipY: 15,
  },
  snarl: {
    opening: 'M-15 1Q2 -4 20 -3Q25 3 22 10Q2 7 -14 10Q-18 6 -15 1Z',
    teeth: 'M-14 1Q2 -4 18 -3Q21 3 19 9Q2 7 -13 10Z',
    lowerLipY: 14,
  },
  gasp: {
    opening: 'M1 -4C9 -4 12 2 11 8C10 14 6 17 1 17C-5 17 -8 12 -8 6C-8 0 -5 -4 1 -4Z',
    tongue: 'M-7 11Q2 5 10 11Q7 17 1 17Q-4 17 -7 11Z',
    lowerLipY: 21,
  },
  sigh: {
    opening: 'M-10 3C-6 -2 8 -2 14 3C15 8 9 9 2 9C-5 10 -11 8 -10 3Z',
    tongue: 'M-6 8Q3 2 12 7Q3 10 -6 8Z',
    lowerLipY: 14,
  },
  shout: {
    opening: 'M-17 -7Q2 -13 24 -8C27 4 20 20 11 23Q2 25 -6 23C-14 18 -19 4 -17 -7Z',
    teeth: 'M-17 -7Q2 -13 24 -8L24 -2Q2 -7 -17 -1Z',
    tongue: 'M-11 17C-4 8 10 8 18 16Q15 22 11 23Q2 25 -6 23Z',
    lowerLipY: 27,
  },
} satisfies Record<string, Mouth>;

export type MouthId = keyof typeof MOUTHS;

export function drawMouth(mouthId: MouthId, skin: Tones): Drawing {
  const { line, opening, teeth, tongue, lowerLipY }: Mouth = MOUTHS[mouthId];
  return [
    fillPath(createEllipse(2, lowerLipY, 7, 2.2), mixColors(skin.light, '#D9566A', 0.36), 0.55),
    opening !== undefined && fillPath(opening, '#5E1730'),
    tongue !== undefined && fillPath(tongue, '#EE8088'),
    teeth !== undefined && fillPath(teeth, '#FFFDFA'),
    opening !== undefined && strokePath(opening, skin.line, 1.7),
    line !== undefined && fillPath(taperLines(line, 3.8, 0.4), skin.line),
  ];
}
