import bossPool from './bosses.json';
import drawings from './drawings.json';
import chapters from './story.json';
import world from './world.json';

export const inkbound = { ...world, chapters, bossPool, drawings };
