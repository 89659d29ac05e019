import { createCastShadow, GOLD, IVORY, STEEL, type Item } from '../item';

/** The shirt that shows between `LAPELS`. */
export const SHIRT_FRONT: Item = {
  pattern: [{ shape: 'M-44 120L76 110L50 260L-6 390L-40 270Z', lines: 'M-6 380Q-8 440 -4 500' }],
};

/** The shirt that shows under an open coat, such as one with a `HIGH_COLLAR`. */
export const OPEN_FRONT: Item = {
  pattern: [
    {
      shape: 'M-50 120L80 110C62 220 38 330 36 510L-42 510C-38 330 -42 220 -50 120Z',
      shadow: 'M-50 120L-28 120Q-20 330 -28 510L-42 510Z',
    },
  ],
};

export const WAISTCOAT: Item = {
  pattern: [
    {
      shape:
        'M-48 140C-46 220 -30 280 -8 322C30 270 66 210 80 130L200 150L200 510L-180 510L-180 160Z',
      lines: 'M-8 320Q-8 420 -4 500M34 404Q56 406 78 400M-72 402Q-56 406 -40 406',
      trim: 'M-54 150C-52 222 -34 286 -8 332C34 276 72 212 86 140',
    },
    { cord: 'M2 350h.1M2 386h.1M3 422h.1M4 458h.1', width: 8, color: GOLD },
  ],
};

export const OPEN_VEST: Item = {
  pattern: [
    {
      shape:
        'M-44 130C-50 250 -44 380 -56 510L-180 510L-180 160ZM76 120C66 250 46 380 56 510L200 510L200 150Z',
      trim: 'M-51 140C-57 250 -51 380 -63 510M83 130C73 250 53 380 63 510',
    },
  ],
};

export const REFLECTIVE_BANDS: Item = {
  pattern: [
    {
      shape:
        'M-88 160L-68 154L-68 360L-48 362L-49 386L-170 376L-170 352L-88 358ZM98 146L120 154L92 358L190 348L190 372L54 386L55 362L70 360Z',
    },
  ],
};

export const APRON: Item = {
  pattern: [
    { cord: 'M-56 256L-36 140M52 254L68 130', width: 9 },
    {
      shape:
        'M-66 250Q0 260 62 248C62 330 80 390 170 410L170 510L-160 510L-160 410C-80 390 -68 330 -66 250Z',
      lines: 'M-36 318L-34 366L-4 374M-36 318Q-2 324 30 318M30 318L28 366L-4 374',
    },
    { cord: 'M-54 266h.1M50 264h.1', width: 8, color: GOLD },
  ],
};

export const STRIPES: Item = {
  pattern: [
    {
      stripe:
        'M-150 196Q0 236 180 186M-150 240Q0 282 180 230M-150 286Q0 328 180 276M-150 334Q0 372 180 324M-150 382Q0 416 180 372M-150 428Q0 462 180 418',
      width: 17,
    },
  ],
};

export const CHEVRON: Item = {
  pattern: [
    { shape: 'M-150 130L190 120L190 210L-8 312L-150 224Z', trim: 'M-150 238L-8 326L190 224' },
  ],
};

export const SIDE_PANELS: Item = {
  pattern: [
    {
      shape:
        'M-170 250L-104 270C-60 330 -50 420 -54 510L-170 510ZM190 240L116 264C64 330 48 420 54 510L190 510Z',
      trim: 'M-104 270C-60 330 -50 420 -54 510M116 264C64 330 48 420 54 510',
    },
  ],
};

export const POCKETS: Item = {
  pattern: [
    {
      shape: 'M-88 250L-34 254L-35 312Q-62 320 -86 308ZM26 254L90 248L87 308Q56 320 26 312Z',
      shadow:
        'M-88 268L-60 280L-34 272L-34 280L-60 288L-88 276ZM26 272L58 280L89 266L89 274L58 288L26 280Z',
      lines: 'M-89 267L-60 280L-33 271M25 271L58 280L91 265M2 180C-8 270 -8 400 -4 500',
    },
    { cord: 'M-60 270h.1M58 269h.1M5 226h.1M2 290h.1M1 354h.1', width: 7, color: 'accent' },
  ],
};

export const DOUBLE_BREAST: Item = {
  pattern: [
    {
      shape: 'M-62 196Q0 212 72 190C64 290 46 390 42 510L-44 510C-46 390 -60 290 -62 196Z',
      trim: 'M-44 232Q0 244 50 228M-42 282Q0 294 42 280M-36 332Q0 342 34 330M-32 382Q0 390 28 380',
    },
    {
      cord: 'M-44 232h.1M50 228h.1M-42 282h.1M42 280h.1M-36 332h.1M34 330h.1M-32 382h.1M28 380h.1',
      width: 11,
      color: 'accent',
    },
  ],
};

export const BRACES: Item = {
  pattern: [
    { cord: 'M-74 160C-78 260 -66 380 -58 510M102 150C84 260 66 380 62 510', width: 17 },
    { shape: 'M-86 290L-60 289L-59 306L-85 307ZM67 286L93 289L91 306L65 303Z', color: STEEL },
  ],
};

export const CROSS_STRAP: Item = {
  pattern: [
    createCastShadow('M128 170C70 290 -20 390 -150 470L-150 440L110 160Z'),
    {
      shape: 'M92 146L122 158C66 270 -24 370 -160 452L-160 418C-40 342 42 254 92 146Z',
      highlights: 'M92 166Q70 210 44 244',
    },
    { cord: 'M22 262L46 282L24 308L0 287Z', width: 4, color: 'accent' },
  ],
};

export const BELT: Item = {
  pattern: [
    { shape: 'M-160 408Q0 442 180 404L180 434Q0 472 -160 438Z' },
    {
      shape: 'M-26 420L18 420L18 460L-26 460Z',
      lines: 'M-14 431L7 431L7 449M7 449L-14 449L-14 431',
      finish: 'metal',
      color: 'accent',
    },
  ],
};

export const SASH: Item = {
  pattern: [
    {
      shape: 'M-160 388Q0 424 180 380L180 446Q0 484 -160 452Z',
      lines: 'M-90 420Q0 442 80 416M-50 448Q30 454 104 430',
      trim: 'M-160 420Q0 456 180 412',
    },
  ],
};

export const BACKPACK: Item = {
  back: [
    {
      shape: 'M-122 96Q10 70 160 84C186 92 188 160 160 172L-122 180C-148 168 -148 106 -122 96Z',
      shadow: 'M-140 150L180 134Q178 164 160 172L-122 180Z',
      lines: 'M160 86C136 96 136 160 160 170M162 110C150 116 152 146 166 140',
      trim: 'M-92 93Q-104 130 -94 170M116 83Q106 120 114 160',
    },
  ],
};

export const LANYARD: Item = {
  clothes: [
    { cord: 'M-30 200L-6 300L36 198', width: 4 },
    { shape: 'M-28 300L16 300L16 356L-28 356Z', lines: 'M-20 344L-6 344L8 344', color: IVORY },
    { patch: 'M-18 310L6 310L6 336L-18 336Z' },
  ],
};

export const CHAIN: Item = {
  clothes: [
    {
      motif: 'M-9 0C-9 -8 9 -8 9 0C9 8 -9 8 -9 0ZM-4 0Q0 3 4 0Q0 -3 -4 0Z',
      along: 'M108 236C80 330 0 400 -88 410M108 250C104 340 70 410 10 440',
      spacing: 17,
    },
  ],
};
