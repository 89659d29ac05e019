import { fillPath, strokePath, type Drawing } from '../drawing';
import { drawGlow } from '../shading';
import type { CharacterLayers } from './characterTypes';
import { repeatAlongPath } from './pathData';
import { drawPiece, type Piece } from './piece';
import { createCelTones } from './tones';

/** An outlined line: a cord, a shaft or a ring. Zero-length lines make beads and buttons. */
interface Cord {
  cord: string;
  width: number;
}

/** A line with no outline: a stripe or a beam of light. */
interface Stripe {
  stripe: string;
  width: number;
  opacity?: number;
}

/** A shape with no outline: a print, paint or a cast shadow. */
interface Patch {
  patch: string;
  opacity?: number;
}

interface Glow {
  glow: readonly [x: number, y: number, radiusX: number, radiusY: number];
}

/** Outlined copies of `motif`: links, leaves or teeth. */
interface Repeat {
  motif: string;
  along: string;
  spacing: number;
}

/** `color` is `#RRGGBB` or `accent`. The default is the item's main color. */
export type Part = (Piece | Cord | Stripe | Patch | Glow | Repeat) & { color?: string };

/** A garment, a prop or a piece of gear: its parts in each layer, from back to front. */
export type Item = Partial<Record<keyof CharacterLayers, Part[]>>;

/** `accent` also colors the piping. Without it there is none, and accent parts are gold. */
export type ColoredItem = readonly [item: Item, color: string, accent?: string];

export const GOLD = '#F0BE4C';
export const STEEL = '#BCC8DE';
export const LEATHER = '#7E4E32';
export const WOOD = '#B07C48';
export const IVORY = '#F6F0E4';
export const CHARCOAL = '#33324A';

export function createCastShadow(patch: string): Part {
  return { patch, color: '#1C1040', opacity: 0.3 };
}

function drawPart(part: Part, color: string, accent?: string): Drawing {
  if ('shape' in part) return drawPiece(part, color, accent);
  if ('patch' in part) return fillPath(part.patch, color, part.opacity);
  if ('stripe' in part) return strokePath(part.stripe, color, part.width, part.opacity);
  if ('glow' in part) return drawGlow(...part.glow, color);
  if ('motif' in part)
    return drawPiece({ shape: repeatAlongPath(part.motif, part.along, part.spacing) }, color);
  return [
    strokePath(part.cord, createCelTones(color).line, part.width + 4),
    strokePath(part.cord, color, part.width),
  ];
}

export function drawParts(parts: readonly Part[], mainColor: string, accent?: string): Drawing {
  return parts.map((part) =>
    drawPart(part, part.color === 'accent' ? (accent ?? GOLD) : (part.color ?? mainColor), accent),
  );
}

/** Within each layer, later items are drawn over earlier ones. */
export function createLayers(items: readonly ColoredItem[]): CharacterLayers {
  const layers: Record<string, Drawing[]> = {};
  for (const [item, color, accent] of items) {
    for (const [layerName, parts] of Object.entries(item)) {
      (layers[layerName] ??= []).push(drawParts(parts, color, accent));
    }
  }
  return layers;
}
