import { INK, mixColors, type Tones } from '../color';

export const WHITE = '#FFFFFF';

function blendColors(
  first: string,
  second: string,
  blend: (a: number, b: number) => number,
): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number =>
      parseInt(color.slice(offset, offset + 2), 16) / 255;
    return Math.round(255 * blend(readChannel(first), readChannel(second)));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function multiplyColors(first: string, second: string): string {
  return blendColors(first, second, (a, b) => a * b);
}

function screenColors(first: string, second: string): string {
  return blendColors(first, second, (a, b) => a + b - a * b);
}

/** Blending `base` with itself keeps it saturated: blond shades to amber, and white to lavender. */
export function createCelTones(base: string): Tones {
  const shadow = multiplyColors(base, mixColors(base, '#C2B0E2', 0.66));
  const deep = multiplyColors(shadow, '#9486B8');
  return {
    base,
    shadow,
    deep,
    light: mixColors(screenColors(base, base), '#FFFAF2', 0.26),
    line: mixColors(deep, INK, 0.76),
  };
}

/** Multiplying gives dark skin the same contrast between light, shadow and line as light skin. */
export function createSkinTones(base: string): Tones {
  return {
    base,
    shadow: multiplyColors(base, mixColors(base, '#EDB8BE', 0.78)),
    deep: multiplyColors(base, '#CC7A78'),
    light: screenColors(base, '#6A5648'),
    line: multiplyColors(base, mixColors(base, '#3A1220', 0.78)),
  };
}
