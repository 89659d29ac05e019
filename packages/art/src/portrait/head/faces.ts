export interface Face {
  label: string;
  /** Continues the skull from the far temple (-78 4), round the chin, to below the ear (74 36). */
  jaw: string;
  /** How far the chin is below the oval face's. The mouth and facial hair follow it. */
  chinOffset: number;
}

const SKULL =
  'M74 36C88 18 96 -10 94 -36C90 -88 52 -114 4 -114C-46 -114 -79 -82 -80 -34C-80 -18 -80 -6 -78 4';

export const HERO_FACES = {
  oval: {
    label: 'Oval',
    jaw: 'C-76 16 -78 28 -76 40C-72 68 -46 91 -23 104Q-14 109 -4 106C20 99 45 86 59 66Q69 52 74 36',
    chinOffset: 0,
  },
  round: {
    label: 'Round',
    jaw: 'C-76 16 -81 30 -80 44C-78 74 -52 94 -26 102Q-13 106 2 104C26 101 52 88 64 68Q72 54 74 36',
    chinOffset: -3,
  },
  sharp: {
    label: 'Sharp',
    jaw: 'C-76 14 -78 24 -76 34C-74 52 -69 65 -61 75Q-43 96 -22 110Q-14 114 -5 111Q28 99 54 77Q68 58 74 36',
    chinOffset: 4,
  },
  square: {
    label: 'Square',
    jaw: 'C-76 14 -79 24 -77 36C-75 54 -72 70 -66 81Q-52 100 -31 112Q-14 116 4 113Q36 104 61 83Q71 62 74 36',
    chinOffset: 7,
  },
} satisfies Record<string, Face>;

export const FACES = {
  ...HERO_FACES,
  heavy: {
    label: 'Heavy',
    jaw: 'C-77 16 -86 32 -86 54C-86 86 -62 110 -34 118Q-12 124 12 120C44 114 70 98 76 70Q78 52 74 36',
    chinOffset: 9,
  },
  gaunt: {
    label: 'Gaunt',
    jaw: 'C-75 14 -80 28 -77 40C-70 52 -64 62 -61 78Q-48 106 -31 123Q-20 128 -7 124Q26 106 52 80Q66 58 74 36',
    chinOffset: 14,
  },
  massive: {
    label: 'Massive',
    jaw: 'C-76 14 -80 24 -79 36L-76 88Q-66 112 -46 127Q-18 133 10 128Q48 116 72 92Q76 62 74 36',
    chinOffset: 17,
  },
} satisfies Record<string, Face>;

export type FaceId = keyof typeof FACES;

export function createHeadOutline(face: Face): string {
  return `${SKULL}${face.jaw}Z`;
}
