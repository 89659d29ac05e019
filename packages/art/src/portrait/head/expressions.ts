import { EXPRESSIONS } from '@tokkun/contract';

import type { MouthId } from './mouths';

export const PORTRAIT_EXPRESSIONS = [...EXPRESSIONS, 'tired', 'shouting'] as const;
export type PortraitExpression = (typeof PORTRAIT_EXPRESSIONS)[number];

export interface FacePose {
  /** A line from the inner end outwards, in the eye's coordinates. */
  brow: string;
  mouth: MouthId;
  /** How far each end of the upper lid closes, as a ratio of the eye's height. */
  lidDrop: readonly [inner: number, outer: number];
  irisScale: number;
  /** Degrees added to the head's tilt. */
  tilt: number;
  closedEyes?: 'smiling' | 'resting';
  mouthScale?: number;
  hasSweat?: boolean;
  hasTears?: boolean;
  isFlushed?: boolean;
}

export const FACE_POSES: Record<PortraitExpression, FacePose> = {
  calm: {
    brow: 'M-22 -28C-8 -34 12 -38 30 -31',
    mouth: 'smile',
    lidDrop: [0, 0],
    irisScale: 1,
    tilt: 0,
  },
  happy: {
    brow: 'M-21 -33C-8 -41 14 -41 29 -31',
    mouth: 'laugh',
    lidDrop: [0, 0],
    irisScale: 1,
    tilt: 3,
    closedEyes: 'smiling',
  },
  fierce: {
    brow: 'M-26 -14C-12 -22 8 -33 30 -35',
    mouth: 'grin',
    lidDrop: [0.26, 0],
    irisScale: 0.92,
    tilt: -4,
  },
  sad: {
    brow: 'M-23 -37C-12 -30 10 -27 30 -22',
    mouth: 'frown',
    lidDrop: [0.04, 0.26],
    irisScale: 1.02,
    tilt: -7,
  },
  surprised: {
    brow: 'M-21 -38C-8 -48 14 -48 29 -37',
    mouth: 'gasp',
    lidDrop: [-0.16, -0.16],
    irisScale: 0.76,
    tilt: 1,
  },
  tired: {
    brow: 'M-22 -31C-8 -28 12 -28 30 -22',
    mouth: 'sigh',
    lidDrop: [0.4, 0.44],
    irisScale: 1,
    tilt: 5,
    hasSweat: true,
  },
  shouting: {
    brow: 'M-27 -11C-14 -20 6 -35 30 -39',
    mouth: 'shout',
    lidDrop: [0.2, -0.12],
    irisScale: 0.76,
    tilt: -6,
  },
};
