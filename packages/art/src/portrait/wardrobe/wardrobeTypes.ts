import type { GestureId, Top } from '../characterTypes';
import type { ColoredItem, Part } from '../item';

/** An outfit is worn for two ranks. The second adds `upgrades`, and puts `prop` in the hand. */
export interface Outfit {
  name: string;
  top: Top;
  items: ColoredItem[];
  upgrades: ColoredItem[];
  /** Its parts take the world's accent unless they have a color. */
  prop: Part[];
  /** The default is `grip`. */
  propGesture?: GestureId;
}

export interface Wardrobe {
  accent: string;
  /** The aura's outer flames. */
  flameColor: string;
  /** For ranks E and D, C and B, and A and S. */
  outfits: readonly [Outfit, Outfit, Outfit];
  /** The sign that shines behind the head at rank S. */
  halo: Part[];
}
