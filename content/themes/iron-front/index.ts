import bossPool from './bosses.json';
import cast from './cast.json';
import drawings from './drawings.json';
import scenes from './scenes.json';
import chapters from './story.json';
import world from './world.json';

export const ironFront = { ...world, ...cast, ...scenes, chapters, bossPool, drawings };
