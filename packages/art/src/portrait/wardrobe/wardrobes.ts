import type { CLASS_TITLES } from '@tokkun/contract';

import type { Wardrobe } from './wardrobeTypes';
import { BEACON_CITY } from './worlds/beaconCity';
import { INKBOUND } from './worlds/inkbound';
import { IRON_FRONT } from './worlds/ironFront';
import { LANTERN_ROAD } from './worlds/lanternRoad';
import { RIFTFALL } from './worlds/riftfall';
import { STARFORGE_ARENA } from './worlds/starforgeArena';
import { THOUSAND_TIDES } from './worlds/thousandTides';
import { UNCHARTED_WILDS } from './worlds/unchartedWilds';
import { VEILED_PEAKS } from './worlds/veiledPeaks';

type ClassTitle = (typeof CLASS_TITLES)[number];

export interface HeroWorld {
  id: string;
  classTitle: ClassTitle;
}

export const WARDROBES: ReadonlyMap<string, Wardrobe> = new Map([
  ['beacon-city', BEACON_CITY],
  ['inkbound', INKBOUND],
  ['iron-front', IRON_FRONT],
  ['lantern-road', LANTERN_ROAD],
  ['riftfall', RIFTFALL],
  ['starforge-arena', STARFORGE_ARENA],
  ['thousand-tides', THOUSAND_TIDES],
  ['uncharted-wilds', UNCHARTED_WILDS],
  ['veiled-peaks', VEILED_PEAKS],
]);

const CLASS_WARDROBES: Record<ClassTitle, Wardrobe> = {
  Hero: BEACON_CITY,
  Hunter: RIFTFALL,
  Ninja: VEILED_PEAKS,
  Pirate: THOUSAND_TIDES,
  Soldier: IRON_FRONT,
  Sorcerer: INKBOUND,
  Warrior: LANTERN_ROAD,
};

/** A world that was published after this release gets the wardrobe of its class. */
export function getWardrobe({ id, classTitle }: HeroWorld): Wardrobe {
  return WARDROBES.get(id) ?? CLASS_WARDROBES[classTitle];
}
