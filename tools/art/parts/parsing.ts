import type { Point, SpinePoint } from '@tokkun/art';
import chunk from 'lodash/chunk';

export function parseNumbers(text: string): number[] {
  return (text.match(/-?[\d.]+(e-?\d+)?/g) ?? []).map(Number);
}

/** `text` lists "x y" pairs. */
export function parsePoints(text: string): Point[] {
  return chunk(parseNumbers(text), 2).map(([x = 0, y = 0]) => [x, y]);
}

/** `text` lists "x y width" triples. */
export function parseSpine(text: string): SpinePoint[] {
  return chunk(parseNumbers(text), 3).map(([x = 0, y = 0, width = 0]) => [x, y, width]);
}
