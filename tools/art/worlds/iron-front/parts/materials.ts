import { createTones, mixColors, type Tones } from '@tokkun/art';

export interface Material {
  tones: Tones;
  /** The color of the back light. */
  rim: string;
  /** A matte material has no specular highlight, rust or scratches. */
  isMatte?: boolean;
}

export const FROST_LIGHT = '#9BE8FF';
export const FIRE_LIGHT = '#FFA23E';

export function createMaterial(color: string, rim = FROST_LIGHT): Material {
  const shadow = mixColors(color, '#241A52', 0.48);
  return { tones: { ...createTones(color), shadow, deep: mixColors(color, '#120C2C', 0.72) }, rim };
}

export function createMatteMaterial(color: string, rim = FROST_LIGHT): Material {
  return { ...createMaterial(color, rim), isMatte: true };
}

export const STEEL = createMaterial('#B9C9DE');
export const IRON = createMaterial('#59607A', '#7C9CC8');
export const BRASS = createMaterial('#F4B93E', '#FFF0B0');
export const SIGNAL_RED = createMaterial('#DB3B36');
export const ENAMEL = createMaterial('#F1E9D6');
export const WOOD = createMatteMaterial('#A9713F');
export const ROCK = createMatteMaterial('#8A86A0');
export const SNOW: Tones = {
  base: '#E6F0FF',
  shadow: '#9CADDC',
  deep: '#6672AE',
  light: '#FFFFFF',
  line: '#3B4278',
};
