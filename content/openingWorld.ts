import type { World } from '@tokkun/contract';

import bossPool from './themes/riftfall/bosses.json';
import cast from './themes/riftfall/cast.json';
import drawings from './themes/riftfall/drawings.json';
import world from './themes/riftfall/world.json';

/** The world shown until an account is open. It has no chapters, so that launch loads no story. */
export const openingWorld = {
  ...world,
  ...cast,
  bossPool,
  drawings,
  chapters: [],
} as unknown as World;
