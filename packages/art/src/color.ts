export const INK = '#1A1226';

export interface Tones {
  base: string;
  shadow: string;
  deep: string;
  light: string;
  line: string;
}

/** Both colors are `#RRGGBB`. A `ratio` of 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Shadows shift to violet and highlights to cream, because black and white desaturate `base`. */
export function createTones(base: string): Tones {
  return {
    base,
    shadow: mixColors(base, '#2B1B5E', 0.38),
    deep: mixColors(base, '#150D33', 0.64),
    light: mixColors(base, '#FFF8EE', 0.42),
    line: mixColors(base, INK, 0.84),
  };
}
