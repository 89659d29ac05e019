import type { Athlete } from '../athletes';

/** Each material's colour in the light and in the shade. */
export const PALETTE = {
  skin: [0xf2cdae, 0xcf9f87],
  face: [0xf8dabf, 0xe0b398],
  shirt: [0x8497bf, 0x5a6a94],
  trousers: [0x4f5f8b, 0x364264],
  trim: [0x4fd8ee, 0x2c9ab8],
  hair: [0xe8effc, 0x9dabd6],
  shoe: [0xf2f4f8, 0xa9b2c8],
  ink: [0x1a1420, 0x1a1420],
  white: [0xffffff, 0xe6e9f4],
  iris: [0x1f9fdc, 0x1f8acb],
  brow: [0x59648c, 0x4b557a],
  lips: [0x9c5c52, 0x8a4f48],
  primaryMuscle: [0xff4a3a, 0xd02a30],
  helperMuscle: [0xc9737f, 0x985066],
  steel: [0xc5cedb, 0x8490a4],
  iron: [0x64779c, 0x414f6e],
  frame: [0x525c70, 0x384050],
  pad: [0x33708a, 0x244e61],
  mat: [0x204a59, 0x183843],
  wall: [0x2a3242, 0x222938],
  wood: [0xa07c54, 0x765a3e],
  rubber: [0x6fe08a, 0x43b068],
} as const;
export type Material = keyof typeof PALETTE;
export type Palette = Record<Material, readonly [light: number, shade: number]>;

/** No outfit is red or pink, which are reserved for lit muscles. */
export const ATHLETE_PALETTES: Record<Athlete, Palette> = {
  man: PALETTE,
  woman: {
    ...PALETTE,
    skin: [0xebbf96, 0xc49270],
    face: [0xf2cba5, 0xd8a581],
    shirt: [0x62c4b2, 0x3b8f8a],
    trousers: [0x5b5391, 0x3e3869],
    trim: [0xffd166, 0xcf9c3c],
    hair: [0xb08cf5, 0x7757c4],
    iris: [0x1fa583, 0x1b9173],
    brow: [0x5d429e, 0x4f3888],
    lips: [0xbd5f5c, 0xa5504f],
  },
};

/** 0xRRGGBB as the integer whose bytes, low to high, are R, G and B. */
export function pixelOf(hex: number): number {
  return ((hex & 0xff) << 16) | (hex & 0xff00) | (hex >> 16);
}

/** The app's card colour. */
export const BACKGROUND = pixelOf(0x141820);

/** Red and blue are mixed in one multiplication, and green in another. */
export function mixPixels(from: number, to: number, share: number): number {
  const taken = (share * 256) | 0;
  const kept = 256 - taken;
  const redBlue = (Math.imul(from & 0xff00ff, kept) + Math.imul(to & 0xff00ff, taken)) >>> 8;
  const green = ((from & 0xff00) * kept + (to & 0xff00) * taken) >>> 8;
  return (redBlue & 0xff00ff) | (green & 0xff00);
}
