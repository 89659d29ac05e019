import type { Point } from '../../paths';
import type { Piece } from '../piece';

/** A mass of straight or wavy hair. It costs one clip, so `shape` must not overlap itself. */
export interface LockLayer {
  kind: 'locks';
  shape: string;
  /** Lines that part the locks. Each starts at a notch of `shape`, and fades towards the roots. */
  strands: string;
  shadow?: string;
  /** Moves the shine band from its position on the crown. There is no band without it. */
  shineOffset?: Point;
  /** Lines drawn as highlights, for hair that hangs. */
  highlights?: string;
  /** Lines drawn as loose hairs outside `shape`. */
  flyaways?: string;
}

/** Hair in shadow, behind the neck. */
export interface InnerLayer {
  kind: 'inner';
  shape: string;
  strands: string;
}

/** A mass whose clockwise `outline` is scalloped into curls of `curlSize`. It costs one clip. */
export interface CurlLayer {
  kind: 'curls';
  outline: string;
  curlSize: number;
  /** Scalloped like `outline`. */
  shadow?: string;
  /** Lines along which lit curls are drawn. */
  highlights: string;
  /** Lines along which shaded curls are drawn. */
  strands: string;
}

/** A braid or a loc along each of `lines`. Those of one layer should not cross. */
export interface RopeLayer {
  kind: 'braids' | 'locs';
  lines: string;
  width: number;
  isShaded?: boolean;
}

/** Hair so short that the scalp shows through it. */
export interface ShavedLayer {
  kind: 'shaved';
  shape: string;
  /** Lines shaved down to the skin. */
  partings?: string;
  /** Lines along which bristles catch the light. */
  highlights?: string;
}

/** A tie, a bead or a scarf. The default `color` is the hair's. */
export interface PieceLayer extends Piece {
  kind: 'piece';
  color?: string;
}

export type HairLayer = LockLayer | InnerLayer | CurlLayer | RopeLayer | ShavedLayer | PieceLayer;

export interface HairStyle {
  label: string;
  /** Behind the body. */
  back?: HairLayer[];
  /** Over the face. */
  front: HairLayer[];
  /** The width at the forehead and the y of the top, to which gear is fitted. */
  size?: { width: number; top: number };
  /** A necklace is worn over it. */
  coversNeck?: boolean;
}
